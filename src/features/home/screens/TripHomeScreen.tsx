import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { preferredMapsApp } from '../../../core/mapsApps';
import type { RunningState, RunningTrip } from '../../../core/model';
import { destinationOf } from '../../../core/trip';
import { useCommands, useRuntimeState } from '../../../store';
import { phaseStyles } from '../../../theme';
import type { RouteProps } from '../../routes';
import { noticesFor } from '../../shared/notices';
import { type HomeAction, TripHomeView } from './TripHomeScreen.view';

function useAnnouncedPhase(state: RunningState | undefined) {
  const announced = useRef(state);
  useEffect(() => {
    if (state && state !== announced.current) {
      AccessibilityInfo.announceForAccessibility(phaseStyles[state].label);
    }
    announced.current = state;
  }, [state]);
}

export function TripHomeScreen({ navigation }: RouteProps<'Home'>) {
  const commands = useCommands();
  const trip = useRuntimeState('trip');
  const settings = useRuntimeState('settings');
  const notices = noticesFor({
    trip,
    permissionStatus: useRuntimeState('permissionStatus'),
    isAlertRefused: useRuntimeState('isAlertRefused'),
    isWriteFailing: useRuntimeState('isWriteFailing'),
    hasDamagedRecords: useRuntimeState('hasDamagedRecords'),
  });
  const [tripIdToCancel, setTripIdToCancel] = useState<string>();
  useAnnouncedPhase(trip?.state);

  async function openInMaps(running: RunningTrip) {
    const app = preferredMapsApp(settings, await commands.installedMapsApps());
    if (!app) {
      navigation.navigate('MapsPicker', {});
    } else if (!(await commands.openDirections(app, destinationOf(running)))) {
      navigation.navigate('MapsPicker', { failedApp: app });
    }
  }

  const actions: Record<HomeAction, () => unknown> = {
    newTrip: () => navigation.navigate('TripForm', {}),
    edit: () => navigation.navigate('TripForm', { editsTripId: trip?.id }),
    history: () => navigation.navigate('History'),
    settings: () => navigation.navigate('Settings'),
    openInMaps: () => trip && openInMaps(trip),
    onMyWay: () => commands.markOnMyWay(trip?.id),
    arrived: () => commands.markArrived(trip?.id),
    requestCancel: () => setTripIdToCancel(trip?.id),
    keepTrip: () => setTripIdToCancel(undefined),
    cancel: () => commands.cancelTrip(tripIdToCancel),
    openSettings: commands.openSystemSettings,
    requestPermissions: commands.requestOpenPermissions,
    retry: commands.catchUp,
    acceptDamage: commands.acceptDamage,
  };

  return (
    <TripHomeView
      storageStatus={useRuntimeState('storageStatus')}
      trip={trip}
      failure={useRuntimeState('trafficFailure')}
      lastTrip={useRuntimeState('history')[0]}
      notices={notices}
      regional={useRuntimeState('regional')}
      isConfirmingCancel={trip !== null && trip.id === tripIdToCancel}
      onAction={action => actions[action]()}
    />
  );
}
