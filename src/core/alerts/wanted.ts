import type { Regional, RunningTrip, WantedAlert } from '../model';
import type { FailedSave, PlannerState } from '../state';
import { alarmId, notificationId, UNSAVED_TRIP_ID } from './ids';
import { isLeaveAlertOwed, isReadyAlertSkipped } from './times';
import {
  alertBody,
  alertTitle,
  failedSaveWording,
  type TripAlertKind,
} from './wording';

/** The leave alert is first, since the app can be killed between any two calls. */
function alertTimesOf(trip: RunningTrip): [TripAlertKind, number | null][] {
  if (trip.state === 'onMyWay') {
    const wasOwed = isLeaveAlertOwed(trip, trip.departedAt);
    return [['leave', wasOwed ? trip.leaveAlertAt : null]];
  }
  return [
    ['leave', trip.leaveAlertAt],
    ['ready', isReadyAlertSkipped(trip) ? null : trip.readyAlertAt],
    ['reminder', trip.state === 'leave' ? trip.reminderAt : null],
  ];
}

const notificationsOf = (trip: RunningTrip, regional: Regional) =>
  alertTimesOf(trip).flatMap(([kind, fireAt]): WantedAlert[] =>
    fireAt === null
      ? []
      : [
          {
            id: notificationId(trip.id, kind),
            tripId: trip.id,
            kind,
            fireAt,
            title: alertTitle(trip, kind),
            body: alertBody(trip, kind, fireAt, regional),
            urgency: 'timeSensitive',
            hasOnMyWayButton: kind !== 'ready',
          },
        ],
  );

/** An alarm would startle someone who is driving, or already there. */
export const ringsAsAlarm = (trip: RunningTrip) =>
  trip.hasAlarm && trip.state !== 'onMyWay' && trip.proximity === 'away';

const alarmBeside = (alert: WantedAlert, trip: RunningTrip): WantedAlert => ({
  ...alert,
  id: alarmId(trip.id, alert.kind, alert.fireAt),
  title: `${alert.title} for ${trip.destinationName}`,
  urgency: 'alarm',
  hasOnMyWayButton: false,
});

const failedSaveAlert = (save: FailedSave): WantedAlert => ({
  id: notificationId(UNSAVED_TRIP_ID, 'notSaved'),
  tripId: UNSAVED_TRIP_ID,
  kind: 'notSaved',
  fireAt: save.at,
  ...failedSaveWording(save),
  urgency: 'timeSensitive',
  hasOnMyWayButton: false,
});

/** Includes those whose time has passed: none is withdrawn merely because it is due. */
export function wantedAlerts(
  { running, failedSave, permissionStatus }: PlannerState,
  regional: Regional,
): WantedAlert[] {
  const others = failedSave ? [failedSaveAlert(failedSave)] : [];
  if (!running) return others;
  const { trip } = running;
  const notifications = notificationsOf(trip, regional);
  // While consent is still being read at launch, the alarms already set must stay.
  const mayRingAlarm =
    ringsAsAlarm(trip) && (permissionStatus?.alarms ?? 'granted') === 'granted';
  const alarms = notifications
    .filter(({ kind }) => mayRingAlarm && kind !== 'reminder')
    .map(alert => alarmBeside(alert, trip));
  return [...notifications, ...alarms, ...others];
}
