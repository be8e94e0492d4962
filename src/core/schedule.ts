import { nextReminderAt } from './alerts/reminders';
import { activityEndsAt } from './activity';
import { arrivalDueAt } from './arrival';
import { nextRecalculationAt } from './cadence';
import { stallsAt } from './departure';
import type { FixAccuracy } from './model';
import { isLocationAllowed } from './permissions';
import type { PlannerState } from './state';
import { LIVE_TRAFFIC_HORIZON } from './thresholds';
import { firstAfter } from './time/firstAfter';
import { isLeavingFarOff } from './traffic';
import { expiryOf } from './trip';

/** The running trip, if the app may follow the phone just now. */
function followed({ running, permissionStatus, isForeground }: PlannerState) {
  const mayFollow = isForeground
    ? isLocationAllowed(permissionStatus)
    : permissionStatus?.location === 'always';
  return mayFollow ? running : null;
}

/** Null for no watch. Days of precise location would drain the battery for nothing. */
export function watchAccuracy(
  state: PlannerState,
  now: number,
): FixAccuracy | null {
  const trip = followed(state)?.trip;
  if (!trip) return null;
  if (trip.state === 'onMyWay') return 'exact';
  return isLeavingFarOff(trip, trip.driveSec, now) ? 'coarse' : 'near';
}

/** Stays on while the permissions are unknown: that relaunch may be what is running now. */
export const shouldRelaunchOnMove = ({
  running,
  permissionStatus,
}: PlannerState) =>
  running !== null &&
  (permissionStatus === null || permissionStatus.location === 'always');

export function recalculationDueAt(state: PlannerState, now: number): number {
  const running = followed(state);
  return running ? nextRecalculationAt(running, now) : Infinity;
}

/** The next instant at which time alone changes something, or Infinity. */
export function nextWakeAt(state: PlannerState, now: number): number {
  const { running } = state;
  if (!running) return Infinity;
  const { trip } = running;
  return firstAfter(now, [
    recalculationDueAt(state, now),
    trip.leaveAt - LIVE_TRAFFIC_HORIZON,
    trip.readyAlertAt,
    trip.leaveAlertAt,
    nextReminderAt(running, now),
    stallsAt(running, now),
    arrivalDueAt(running, now),
    activityEndsAt(trip),
    expiryOf(trip),
  ]);
}
