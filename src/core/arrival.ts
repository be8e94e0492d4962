import { metresBetween, metresMoved } from './geo';
import { parkBy } from './leaveTime';
import type { Fix, RunningTrip } from './model';
import {
  ARRIVAL_ACCURACY_M,
  ARRIVAL_RADIUS_M,
  ARRIVAL_STAY,
  ARRIVAL_WINDOW,
  MOVE_M,
  OVERDUE_AFTER,
  USABLE_FIX_AGE,
} from './thresholds';
import { ageOf, isFresh, type Tracking } from './tracking';
import { destinationOf } from './trip';

export const showsAway = (trip: RunningTrip, fix: Fix) =>
  metresMoved(destinationOf(trip), fix) > MOVE_M;

const showsInside = (trip: RunningTrip, fix: Fix) =>
  fix.accuracyM <= ARRIVAL_ACCURACY_M &&
  metresBetween(destinationOf(trip), fix) <= ARRIVAL_RADIUS_M;

export function insideSinceAfter(
  trip: RunningTrip,
  { fix: previous, insideSince }: Tracking,
  fix: Fix,
  now: number,
): number | null {
  // The phone may have been anywhere while no fixes came.
  const stay =
    previous && ageOf(previous, now) <= OVERDUE_AFTER ? insideSince : null;
  if (showsInside(trip, fix)) return stay ?? now;
  const isOnlyVague =
    fix.accuracyM > ARRIVAL_ACCURACY_M &&
    metresMoved(destinationOf(trip), fix) <= ARRIVAL_RADIUS_M;
  return isOnlyVague ? stay : null;
}

/** When staying put at the destination will count as having arrived. */
export function arrivalDueAt(
  trip: RunningTrip,
  { insideSince }: Tracking,
): number | null {
  if (insideSince === null) return null;
  if (trip.state === 'onMyWay') return insideSince;
  if (!trip.hasBeenAway) return trip.deadline;
  return Math.max(insideSince + ARRIVAL_STAY, parkBy(trip) - ARRIVAL_WINDOW);
}

/** When the phone got there, or null if the trip goes on. */
export function arrivedAt(
  trip: RunningTrip,
  tracking: Tracking,
  now: number,
): number | null {
  const dueAt = arrivalDueAt(trip, tracking);
  const { fix } = tracking;
  if (dueAt === null || now < dueAt || !fix || !showsInside(trip, fix))
    return null;
  if (trip.state !== 'onMyWay' && !trip.hasBeenAway) {
    return ageOf(fix, now) < USABLE_FIX_AGE ? trip.deadline : null;
  }
  // Arriving withdraws the alerts, so it never rests on where the phone was a while ago.
  return isFresh(fix, now) ? tracking.insideSince : null;
}
