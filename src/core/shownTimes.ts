import { driveMinutes, parkBy } from './leaveTime';
import type { RunningTrip, TripInPhase } from './model';
import { SMALLEST_SHIFT } from './thresholds';
import { MINUTE, SECOND } from './time/units';

/** A shift too small to move the alert does not move the time on screen either. */
const besideAlert = (dueAt: number, alertAt: number | null) =>
  alertAt !== null && Math.abs(dueAt - alertAt) < SMALLEST_SHIFT
    ? alertAt
    : dueAt;

/** Ahead, it is the minute that the alert will ring. Once begun, it is never ahead again. */
function shownStart(dueAt: number, alertAt: number | null, hasBegun: boolean) {
  const startsAt = alertAt ?? dueAt;
  return hasBegun ? Math.min(startsAt, besideAlert(dueAt, alertAt)) : startsAt;
}

/** The times that Home, the Lock Screen, Siri and the alerts all name. */
export function shownTimes(trip: TripInPhase) {
  const leaveAt = shownStart(
    trip.leaveAt,
    trip.leaveAlertAt,
    trip.state === 'leave',
  );
  const readyAt = shownStart(
    trip.readyAt,
    trip.readyAlertAt,
    trip.state !== 'relax',
  );
  return { leaveAt, readyAt: Math.min(readyAt, leaveAt) };
}

const steadyLeaveAt = (trip: RunningTrip) =>
  besideAlert(trip.leaveAt, trip.leaveAlertAt);

/** Adds up with the leave time shown. */
export const shownDriveMinutes = (trip: RunningTrip) =>
  driveMinutes(
    trip.state === 'onMyWay'
      ? trip.driveSec
      : Math.max(0, parkBy(trip) - steadyLeaveAt(trip)) / SECOND,
  );

/** Negative is earlier. */
export const leaveShiftMinutes = (before: RunningTrip, after: RunningTrip) =>
  Math.floor(steadyLeaveAt(after) / MINUTE) -
  Math.floor(steadyLeaveAt(before) / MINUTE);

/** The latest move, or 0 while the leave time shown has not made it. */
export const shownShiftMinutes = (trip: TripInPhase) =>
  shownTimes(trip).leaveAt === steadyLeaveAt(trip) ? trip.leaveShiftMin : 0;
