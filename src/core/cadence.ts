import { arrivalDueAt } from './arrival';
import { metresMoved } from './geo';
import type { RunningTrip } from './model';
import {
  FINAL_CADENCE,
  FINAL_STRETCH,
  MOVE_M,
  SHORTEST_GAP,
  USUAL_CADENCE,
} from './thresholds';
import type { Tracking } from './tracking';

function nextByClock(trip: RunningTrip, lastAttemptAt: number): number {
  const usual = lastAttemptAt + USUAL_CADENCE;
  const hurried = Math.max(
    lastAttemptAt + FINAL_CADENCE,
    trip.leaveAt - FINAL_STRETCH,
  );
  const isFinalStretch = trip.state !== 'onMyWay' && hurried <= trip.leaveAt;
  return isFinalStretch ? Math.min(usual, hurried) : usual;
}

/** Counts from the last attempt and not the last result, so being offline is no tight loop. */
export function nextRecalculationAt(
  trip: RunningTrip,
  tracking: Tracking,
): number {
  const { fix, askedFrom, lastAttemptAt } = tracking;
  if (tracking.isAsking) return Infinity;
  if (lastAttemptAt === null) return -Infinity;

  const earliest = lastAttemptAt + SHORTEST_GAP;
  const hasMoved = fix !== null && metresMoved(askedFrom, fix) >= MOVE_M;
  if (tracking.isTriggered || hasMoved) return earliest;

  // A recalculation takes a fresh fix, which is what confirms an arrival.
  const arrival = arrivalDueAt(trip, tracking) ?? Infinity;
  const confirmAt =
    arrival > lastAttemptAt ? Math.max(arrival, earliest) : Infinity;
  return Math.min(nextByClock(trip, lastAttemptAt), confirmAt);
}
