import { metresMoved, tripOrigin } from './geo';
import type { Fix, GeoPoint, MapsFailure, RunningTrip } from './model';
import { FRESH_FIX_AGE, OVERDUE_AFTER } from './thresholds';
import type { Drive } from './traffic';

export type RecalculationFailure = MapsFailure | 'noPosition';

/** What is known about a running trip's last minutes. It is never stored. */
export interface Tracking {
  fix: Fix | null;
  /** Since when the fixes have been at the destination. */
  insideSince: number | null;
  /** Where the last attempt was made from. Moves are measured from here. */
  askedFrom: GeoPoint;
  lastAttemptAt: number | null;
  isAsking: boolean;
  /** Something other than time or distance calls for a recalculation. */
  isTriggered: boolean;
  failure: RecalculationFailure | null;
}

export const trackingFor = (
  trip: RunningTrip,
  lastAttemptAt: number | null,
): Tracking => ({
  fix: null,
  insideSince: null,
  askedFrom: tripOrigin(trip),
  lastAttemptAt,
  isAsking: false,
  isTriggered: false,
  failure: null,
});

/** A fix from the future, after the clock was set back, is as doubtful as an old one. */
export const ageOf = (fix: Fix, now: number) => Math.abs(now - fix.at);

export const isFresh = (fix: Fix | null, now: number) =>
  fix !== null && ageOf(fix, now) <= FRESH_FIX_AGE;

export const bestOrigin = ({ fix, askedFrom }: Tracking): GeoPoint =>
  fix && metresMoved(askedFrom, fix) > 0
    ? { lat: fix.lat, lng: fix.lng }
    : askedFrom;

/** A drive from a guessed origin is used, but it is not passed off as up to date. */
export const failureAfter = (
  drive: Drive | null,
  mapsFailure: MapsFailure | null,
  isPlaced: boolean,
): RecalculationFailure | null =>
  (drive ? null : mapsFailure) ?? (isPlaced ? null : 'noPosition');

export const isTrafficStale = (
  { trafficComputedAt }: RunningTrip,
  failure: RecalculationFailure | null,
  now: number,
) =>
  failure !== null ||
  trafficComputedAt === null ||
  now - trafficComputedAt > OVERDUE_AFTER;
