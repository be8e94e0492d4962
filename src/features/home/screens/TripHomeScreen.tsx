import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useClock, useClockSelector } from '../../../components/clock';
import { preferredMapsApp } from '../../../core/mapsApps';
import type { RunningTrip } from '../../../core/model';
import { isLocationAllowed } from '../../../core/permissions';
import { destinationOf } from '../../../core/trip';
import { useCommands, useRuntimeState } from '../../../store';
import type { RouteProps } from '../../routes';
import { isAlarmSet, noticesFor } from '../../shared/notices';
import { cardStyleOf } from '../cardStyle';
import {
  type EndAction,
  type HomeAction,
  needsArrivalConfirmed,
} from '../homeActions';
import { TripHomeView } from './TripHomeScreen.view';

function useAnnouncedPhase(label: string | null) {
  const announced = useRef(label);
  useEffect(() => {
    if (label && label !== announced.current) {
      AccessibilityInfo.announceForAccessibility(label);
    }
    announced.current = label;
  }, [label]);
}

function useNotices() {
  const clock = useClock();
  const inputs = {
    trip: useRuntimeState('trip'),
    permissionStatus: useRuntimeState('permissionStatus'),
    isAlertRefused: useRuntimeState('isAlertRefused'),
    isAlarmRefused: useRuntimeState('isAlarmRefused'),
    isWriteFailing: useRuntimeState('isWriteFailing'),
    hasDamagedRecords: useRuntimeState('hasDamagedRecords'),
  };
  // The last alert's time can pass with no change to the trip.
  useClockSelector(now => noticesFor(inputs, now).join());
  return {
    notices: noticesFor(inputs, clock.now()),
    isAlarmSet: useClockSelector(now => isAlarmSet(inputs, now)),
  };
}

export function TripHomeScreen({ navigation }: RouteProps<'Home'>) {
  const commands = useCommands();
  const trip = useRuntimeState('trip');
  const failure = useRuntimeState('trafficFailure');
  const isLocationOn = isLocationAllowed(useRuntimeState('permissionStatus'));
  const settings = useRuntimeState('settings');
  const [lastTrip] = useRuntimeState('history');
  // It names its trip, so that the question lapses if Siri replaces that one.
  const [question, setQuestion] = useState<{
    action: EndAction;
    tripId: string;
  }>();
  useAnnouncedPhase(trip && cardStyleOf({ trip, failure, isLocationOn }).label);

  const askFirst = (action: EndAction) =>
    trip && setQuestion({ action, tripId: trip.id });
  const arrive = () => commands.markArrived(trip?.id);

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
    repeat: () =>
      navigation.navigate('TripForm', { repeatsTripId: lastTrip?.id }),
    edit: () => navigation.navigate('TripForm', { editsTripId: trip?.id }),
    history: () => navigation.navigate('History'),
    settings: () => navigation.navigate('Settings'),
    openInMaps: () => trip && openInMaps(trip),
    onMyWay: () => commands.markOnMyWay(trip?.id),
    notLeft: () => commands.markNotLeft(trip?.id),
    requestArrival: () =>
      trip && needsArrivalConfirmed(trip) ? askFirst('arrive') : arrive(),
    requestCancel: () => askFirst('cancel'),
    keepTrip: () => setQuestion(undefined),
    arrive,
    cancel: () => commands.cancelTrip(trip?.id),
    openSettings: commands.openSystemSettings,
    requestPermissions: commands.requestOpenPermissions,
    retry: commands.catchUp,
    acceptDamage: commands.acceptDamage,
  };

  return (
    <TripHomeView
      storageStatus={useRuntimeState('storageStatus')}
      trip={trip}
      failure={failure}
      isLocationOn={isLocationOn}
      lastTrip={lastTrip}
      {...useNotices()}
      regional={useRuntimeState('regional')}
      actionToConfirm={
        question?.tripId === trip?.id ? question?.action : undefined
      }
      onAction={action => actions[action]()}
    />
  );
}
