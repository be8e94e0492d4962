import { isLeaveAlertOwed } from './alerts/times';
import { isAccurate, isFresh, isJump, isRecent } from './fixes';
import { parkBy } from './leaveTime';
import type { Fix } from './model';
import { ARRIVAL_STAY, ARRIVAL_WINDOW, STANDSTILL } from './thresholds';
import type { Running } from './tracking';

function stayOf({ trip, tracking }: Running) {
  if (trip.proximity === 'away') return null;
  return trip.proximity === 'there'
    ? tracking.stays.inside
    : tracking.stays.standing;
}

const hasNeverLeft = ({ trip }: Running) =>
  trip.state !== 'onMyWay' && !trip.hasBeenAway;

/** When staying put will count as having arrived, or Infinity. */
export function arrivalDueAt(running: Running, now: number): number {
  const { trip } = running;
  const since = stayOf(running)?.firstFix.at;
  if (since === undefined) return Infinity;

  if (trip.proximity === 'there') {
    if (trip.state === 'onMyWay') return since;
    if (hasNeverLeft(running)) return trip.deadline;
    return Math.max(since + ARRIVAL_STAY, parkBy(trip) - ARRIVAL_WINDOW);
  }
  if (!trip.hasBeenFar) return Infinity;
  // Someone who has not driven to this spot since setting off may live there.
  if (trip.state !== 'onMyWay' || since < trip.departedAt)
    return Math.max(since + STANDSTILL, trip.deadline);
  return isLeaveAlertOwed(trip, now) ? Infinity : since + STANDSTILL;
}

/** Arriving would withdraw an alert still owed, so after a jump the next fix decides. */
export function mayBeWildArrival(
  { trip, tracking }: Running,
  fix: Fix,
  now: number,
) {
  return (
    isLeaveAlertOwed(trip, now) &&
    [tracking.fix, tracking.stays.standing?.firstFix].every(
      before => before && isJump(before, fix),
    )
  );
}

export function hasArrived(running: Running, now: number): boolean {
  const { fix } = running.tracking;
  if (now < arrivalDueAt(running, now) || !fix || !isAccurate(fix))
    return false;
  // Arriving withdraws the alerts, so while any may be left it never rests on an old fix.
  return hasNeverLeft(running) ? isRecent(fix, now) : isFresh(fix, now);
}

/** When the phone got there, for a trip that ends now as arrived. Null if nobody saw. */
export function arrivedAt(running: Running, now: number): number | null {
  const { trip, tracking } = running;
  const stay = stayOf(running);
  if (!tracking.fix || !isRecent(tracking.fix, now)) return null;
  if (!stay) return tracking.stays.standing?.isTimed ? now : null;
  if (hasNeverLeft(running)) {
    return stay.firstFix.at <= trip.deadline
      ? Math.min(trip.deadline, now)
      : null;
  }
  return stay.isTimed ? stay.firstFix.at : null;
}
