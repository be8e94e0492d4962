import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { RunningState, RunningTrip } from '../../../core/model';
import { SECOND } from '../../../core/time/units';
import { destinationOf } from '../../../core/trip';
import { useTimeSource } from '../../../components/ticking';
import { useCommands, useMirror } from '../../../store';
import { phaseLooks } from '../../../theme';
import type { RouteProps } from '../../routes';
import { noticesFor } from '../../shared/notices';
import { type HomeAction, TripHomeView } from './TripHome.view';

/** "I'm here" appears where "On my way" was, so a double tap must not end the trip. */
const DOUBLE_TAP = SECOND;

function useAnnouncedPhase(state: RunningState | undefined) {
  const announced = useRef(state);
  useEffect(() => {
    if (state && state !== announced.current) {
      AccessibilityInfo.announceForAccessibility(phaseLooks[state].word);
    }
    announced.current = state;
  }, [state]);
}

export function TripHome({ navigation }: RouteProps<'Home'>) {
  const commands = useCommands();
  const { now } = useTimeSource();
  const trip = useMirror('trip');
  const settings = useMirror('settings');
  const notices = noticesFor({
    trip,
    permissionStatus: useMirror('permissionStatus'),
    isAlertRefused: useMirror('isAlertRefused'),
    isWriteFailing: useMirror('isWriteFailing'),
    hasDamagedRecords: useMirror('hasDamagedRecords'),
  });
  const [tripIdToCancel, setTripIdToCancel] = useState<string>();
  useAnnouncedPhase(trip?.state);

  async function openInMaps(running: RunningTrip) {
    const app = settings.alwaysUsePreferred ? settings.preferredMapsApp : null;
    if (!app || !(await commands.installedMapsApps()).includes(app)) {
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
    arrived: () =>
      Math.abs(now() - (trip?.departedAt ?? 0)) >= DOUBLE_TAP &&
      commands.markArrived(trip?.id),
    askToCancel: () => setTripIdToCancel(trip?.id),
    keep: () => setTripIdToCancel(undefined),
    cancel: () => commands.cancelTrip(tripIdToCancel),
    openSettings: commands.openSystemSettings,
    askPermissions: commands.requestOpenPermissions,
    retry: commands.catchUp,
    acceptDamage: commands.acceptDamage,
  };

  return (
    <TripHomeView
      storageStatus={useMirror('storageStatus')}
      trip={trip}
      failure={useMirror('trafficFailure')}
      lastTrip={useMirror('history')[0]}
      notices={notices}
      regional={useMirror('regional')}
      isAskingToCancel={trip !== null && trip.id === tripIdToCancel}
      onAction={action => actions[action]()}
    />
  );
}
