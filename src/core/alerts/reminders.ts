import { isAccurate, isFresh, metresMoved } from '../fixes';
import type { Running } from '../tracking';
import { DEPARTURE_M, LATE_RING_LIMIT, REMINDER_DELAYS } from '../thresholds';
import { isAhead } from './times';

/** The next reminder that may still ring, or Infinity. */
export function nextReminderAt({ trip }: Running, now: number): number {
  const { state, leaveAlertAt, reminderAt } = trip;
  if (state !== 'leave' || leaveAlertAt === null) return Infinity;
  const after = Math.max(reminderAt ?? 0, now - LATE_RING_LIMIT);
  return (
    leaveAlertAt +
    (REMINDER_DELAYS.find(delay => leaveAlertAt + delay > after) ?? Infinity)
  );
}

/** A stay that spans the leave alert outlasts edits and wild fixes, which the phase's origin does not. */
function placeAtLeaveAlert({ trip, tracking }: Running) {
  const spot = tracking.stays.standing?.firstFix;
  return spot && isAhead(trip.leaveAlertAt, spot.at)
    ? spot
    : tracking.phaseOrigin;
}

/** Only on evidence that the driver has not left, which is why none is scheduled ahead. */
export function isReminderDue(running: Running, now: number): boolean {
  const { fix } = running.tracking;
  return (
    nextReminderAt(running, now) <= now &&
    running.trip.proximity === 'away' &&
    fix !== null &&
    isFresh(fix, now) &&
    isAccurate(fix) &&
    metresMoved(placeAtLeaveAlert(running), fix) < DEPARTURE_M
  );
}
