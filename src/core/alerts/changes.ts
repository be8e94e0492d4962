import type { ListedAlert, ScheduledAlert, WantedAlert } from '../model';
import type { PlannerState } from '../state';
import { LATE_RING_LIMIT } from '../thresholds';
import { isAlarmFor, isAlertOf, UNSAVED_TRIP_ID } from './ids';

export interface AlertChanges {
  schedule: WantedAlert[];
  /** Alarms at their old times, to cancel once the new ones are set. */
  replaced: string[];
  cancel: string[];
  /** The ids of trips that have ended. */
  cancelAll: string[];
}

function needsScheduling(
  alert: WantedAlert,
  listed: readonly ListedAlert[],
  accepted: readonly ScheduledAlert[],
  now: number,
) {
  const { id, fireAt, body } = alert;
  const onPhone = listed.filter(other => other.id === id);
  const pending = onPhone.find(other => other.isPending);
  if (alert.urgency === 'alarm') {
    if (onPhone.length > 0 || now - fireAt > LATE_RING_LIMIT) return false;
  } else if (pending) {
    return pending.fireAt !== fireAt || (fireAt > now && pending.body !== body);
  }
  // It may have rung at the time that it had before a kill kept the phone from hearing of this one.
  const hasRung = ({ fireAt: at = Infinity }) => fireAt <= at && at <= now;
  return ![...onPhone, ...accepted.filter(other => other.id === id)].some(
    hasRung,
  );
}

/** The alerts of a trip that storage has lost are kept, until the user saves another. */
const mayBeOfLostTrip = ({ running, hasSavedTrip }: PlannerState, id: string) =>
  !hasSavedTrip &&
  !isAlertOf(UNSAVED_TRIP_ID, id) &&
  !(running && isAlertOf(running.trip.id, id));

/** The difference between the wanted alerts and what the phone lists or has accepted. */
export function alertChanges(
  state: PlannerState,
  wanted: readonly WantedAlert[],
  listed: readonly ListedAlert[],
  now: number,
): AlertChanges {
  const { history, alerts } = state;
  const schedule = wanted.filter(alert =>
    needsScheduling(alert, listed, alerts, now),
  );
  const changes: AlertChanges = {
    schedule,
    replaced: [],
    cancel: [],
    cancelAll: [],
  };
  for (const id of new Set(listed.map(alert => alert.id))) {
    if (wanted.some(alert => alert.id === id)) continue;
    const ended = history.find(trip => isAlertOf(trip.id, id));
    if (ended) {
      if (!changes.cancelAll.includes(ended.id))
        changes.cancelAll.push(ended.id);
    } else if (schedule.some(alert => isAlarmFor(alert, id))) {
      changes.replaced.push(id);
    } else if (!mayBeOfLostTrip(state, id)) {
      changes.cancel.push(id);
    }
  }
  return changes;
}

export const withScheduled = (
  accepted: readonly ScheduledAlert[],
  { id, tripId, kind, fireAt }: ScheduledAlert,
) => [
  ...accepted.filter(other => other.id !== id),
  { id, tripId, kind, fireAt },
];

/** One that has rung stays on record, or wanting it again would ring it again. */
export const withCancelled = (
  accepted: readonly ScheduledAlert[],
  id: string,
  now: number,
) => accepted.filter(other => other.id !== id || other.fireAt <= now);
