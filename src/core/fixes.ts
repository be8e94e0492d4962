import { isOnEarth, metresBetween } from './geo';
import type { Fix, GeoPoint } from './model';
import {
  APPROXIMATE_FIX_AGE,
  FRESH_FIX_AGE,
  GOOD_ACCURACY_M,
  TOP_SPEED_M_PER_SEC,
  USABLE_FIX_AGE,
} from './thresholds';
import { SECOND } from './time/units';

/** iOS marks an invalid position with a negative accuracy. */
export const isPossibleFix = (fix: Fix) =>
  isOnEarth(fix) &&
  fix.accuracyM >= 0 &&
  Number.isFinite(fix.accuracyM) &&
  Number.isFinite(fix.at);

/** A fix from the future, after the clock was set back, is as doubtful as an old one. */
const ageOf = (fix: Fix, now: number) => Math.abs(now - fix.at);

export const isFresh = (fix: Fix, now: number) =>
  ageOf(fix, now) <= FRESH_FIX_AGE;

export const isRecent = (fix: Fix, now: number) =>
  ageOf(fix, now) < USABLE_FIX_AGE;

export const isAccurate = (fix: Fix) => fix.accuracyM <= GOOD_ACCURACY_M;

export const servesAsOrigin = (fix: Fix, isPrecise: boolean, now: number) =>
  isPrecise ? isFresh(fix, now) : ageOf(fix, now) <= APPROXIMATE_FIX_AGE;

/** Waiting would not bring a better one. */
export const isGoodOrigin = (fix: Fix, isPrecise: boolean) =>
  !isPrecise || isAccurate(fix);

/** A one-off fix can arrive behind a later one from the watch. */
export const isOutOfOrder = (previous: Fix | null, fix: Fix, now: number) =>
  previous !== null && fix.at < previous.at && previous.at <= now;

/** A move smaller than the fix's own accuracy is no move. */
export function metresMoved(from: GeoPoint, fix: Fix): number {
  const metres = metresBetween(from, fix);
  return metres < fix.accuracyM ? 0 : metres;
}

/** No car could have done it, so one of the two fixes is wrong. */
export const isJump = (from: Fix, to: Fix) =>
  metresMoved(from, to) > (TOP_SPEED_M_PER_SEC * (to.at - from.at)) / SECOND;
