import { isAccurate, isJump, metresMoved } from './fixes';
import type { Fix, Proximity } from './model';
import { OVERDUE_AFTER, STANDSTILL, STANDSTILL_RADIUS_M } from './thresholds';
import { SECOND } from './time/units';

export interface Stay {
  firstFix: Fix;
  /** The app saw the phone come, so it knows when the stay began. */
  isTimed: boolean;
}

export interface Stays {
  /** In the arrival circle. */
  inside: Stay | null;
  /** On one spot, wherever that is. */
  standing: Stay | null;
}

export const NO_STAYS: Stays = { inside: null, standing: null };

export function staysWith(
  stays: Stays,
  previous: Fix | null,
  fix: Fix,
  proximity: Proximity,
): Stays {
  // The phone may have been anywhere while no fixes came.
  const wasSeen = previous !== null && fix.at - previous.at <= OVERDUE_AFTER;
  // A wild fix restarts nothing; if the move was real, the next fix will.
  if (wasSeen && proximity === 'away' && isJump(previous, fix)) return stays;

  const { inside, standing } = wasSeen ? stays : NO_STAYS;
  const isTimed =
    wasSeen && (isAccurate(previous) || metresMoved(fix, previous) > 0);
  const begun = isAccurate(fix) ? { firstFix: fix, isTimed } : null;
  const isStanding =
    standing && metresMoved(standing.firstFix, fix) <= STANDSTILL_RADIUS_M;
  return {
    inside: proximity === 'there' ? (inside ?? begun) : null,
    standing: isStanding ? standing : begun,
  };
}

/** From one spot to the next. A red light counts, and an errand does not. */
export function secondsMoving(from: Stay | null, to: Stay | null): number {
  const time = from && to ? to.firstFix.at - from.firstFix.at : 0;
  return time > 0 && time <= STANDSTILL ? time / SECOND : 0;
}

export const isParked = ({ standing }: Stays, now: number) =>
  standing !== null && now - standing.firstFix.at >= STANDSTILL;
