import { nextReminderAt } from './alerts/reminders';
import { arrivalDueAt } from './arrival';
import { metresMoved } from './fixes';
import type { RunningTrip } from './model';
import {
  FINAL_CADENCE,
  FINAL_STRETCH,
  MOVE_M,
  SHORTEST_GAP,
  SMALLEST_SHIFT,
  USUAL_CADENCE,
} from './thresholds';
import { firstAfter } from './time/firstAfter';
import type { Running } from './tracking';

function nextByClock(trip: RunningTrip, lastAttemptAt: number): number {
  const usual = lastAttemptAt + USUAL_CADENCE;
  if (trip.state === 'onMyWay') {
    // An ETA that has come without the car needs a new one.
    const isEtaAhead = trip.etaAt >= lastAttemptAt;
    return isEtaAhead
      ? Math.min(usual, Math.max(trip.etaAt, lastAttemptAt + SMALLEST_SHIFT))
      : usual;
  }
  const hurried = Math.max(
    lastAttemptAt + FINAL_CADENCE,
    trip.leaveAt - FINAL_STRETCH,
  );
  return hurried <= trip.leaveAt ? Math.min(usual, hurried) : usual;
}

/** Counts from the last attempt and not the last result, so being offline is no tight loop. */
export function nextRecalculationAt(running: Running, now: number): number {
  const { fix, askedFrom, lastAttemptAt, isRecalculating, isTriggered } =
    running.tracking;
  if (isRecalculating) return Infinity;
  if (lastAttemptAt === null) return -Infinity;

  const earliest = lastAttemptAt + SHORTEST_GAP;
  const hasMoved = fix !== null && metresMoved(askedFrom, fix) >= MOVE_M;
  if (isTriggered || hasMoved) return earliest;

  // A recalculation takes a fresh fix, which is what an arrival and a reminder need.
  const fixNeededAt = firstAfter(lastAttemptAt, [
    arrivalDueAt(running, now),
    nextReminderAt(running, now),
  ]);
  return Math.min(
    nextByClock(running.trip, lastAttemptAt),
    Math.max(fixNeededAt, earliest),
  );
}
