import { type Goal, minutesPast, parkBy } from './leaveTime';
import type { Drive, RunningTrip, TripOnTheWay } from './model';
import { OVERDUE_AFTER } from './thresholds';
import { MINUTE, SECOND, startOfMinute } from './time/units';

export const etaLeavingAt = ({ driveSec }: Drive, instant: number) =>
  instant + driveSec * SECOND;

/** A result or a position would have renewed it by then. */
export const etaExpiresAt = ({ etaAt, driveSec }: TripOnTheWay) =>
  etaAt - driveSec * SECOND + OVERDUE_AFTER;

/** Never in the past, and null when the app no longer knows. */
export const currentEta = (trip: TripOnTheWay, now: number) =>
  now > etaExpiresAt(trip) ? null : Math.max(trip.etaAt, now);

/** Rounded up, as lateness is, so that the two add up on screen. */
export const shownEta = (etaAt: number) => Math.ceil(etaAt / MINUTE) * MINUTE;

/** Whole minutes between the ETA plus buffer and the deadline; negative when late. */
export const minutesToSpare = (goal: Goal, etaAt: number) =>
  Math.floor((parkBy(goal) - etaAt) / MINUTE);

export const minutesLateFor = (goal: Goal, etaAt: number) =>
  Math.max(0, -minutesToSpare(goal, etaAt));

const etaIfOnTheWay = (trip: RunningTrip, now: number) =>
  trip.state === 'onMyWay' ? currentEta(trip, now) : null;

/** Null where there is no verdict: before the leave phase, and on the way with no ETA. */
export function minutesLate(trip: RunningTrip, now: number): number | null {
  if (trip.state === 'leave') return minutesPast(trip.leaveAt, now);
  const etaAt = etaIfOnTheWay(trip, now);
  return etaAt === null ? null : minutesLateFor(trip, etaAt);
}

/**
 * The arrival to show beside `minutesLate`, and null with it: the ETA, or in the leave
 * phase where leaving now would end. Each is rounded as its lateness is, so the two add up.
 */
export function shownArrival(trip: RunningTrip, now: number): number | null {
  if (trip.state === 'leave') return startOfMinute(etaLeavingAt(trip, now));
  const etaAt = etaIfOnTheWay(trip, now);
  return etaAt === null ? null : shownEta(etaAt);
}
