import { type Origin, driveOrigin } from './drive';
import { metresMoved } from './fixes';
import type { Drive, Fix, GeoPoint, RunningTrip } from './model';
import { isParked, NO_STAYS, type Stays } from './stays';
import type { Surprise } from './surprise';
import type { RecalculationFailure } from './traffic';
import { metresToGo } from './trip';

/** What is known about a running trip's last minutes. It is never stored. */
export interface Tracking {
  fix: Fix | null;
  trail: readonly Fix[];
  stays: Stays;
  /** The drive as it was when the driver said that they were on their way. */
  driveAtDeparture: Drive | null;
  /** The nearest that the phone has been since setting off, so that pacing about is no progress. */
  nearestM: number;
  /** When the phone last got nearer, or further along the route. */
  progressAt: number;
  /** How long the phone has been on the move since the last result or estimate. */
  movingSec: number;
  /** Where the phone was when the phase began. */
  phaseOrigin: GeoPoint;
  /** Whether it had been standing there. */
  wasParked: boolean;
  /** Where the last attempt was made from. Moves are measured from here. */
  askedFrom: Origin;
  lastAttemptAt: number | null;
  isRecalculating: boolean;
  /** Something other than time or distance calls for a recalculation. */
  isTriggered: boolean;
  failure: RecalculationFailure | null;
  surprise: Surprise | null;
  /** The last save came from Siri. */
  isSpoken: boolean;
  /** The user has just acted on the trip, so a missing Live Activity starts again. */
  isActivityRequested: boolean;
}

export interface Running {
  trip: RunningTrip;
  tracking: Tracking;
}

export const trackingFor = (
  trip: RunningTrip,
  lastAttemptAt: number | null,
): Tracking => ({
  fix: null,
  trail: [],
  stays: NO_STAYS,
  driveAtDeparture: null,
  nearestM: metresToGo(trip, driveOrigin(trip)),
  progressAt: lastAttemptAt ?? 0,
  movingSec: 0,
  phaseOrigin: driveOrigin(trip),
  wasParked: false,
  askedFrom: driveOrigin(trip),
  lastAttemptAt,
  isRecalculating: false,
  isTriggered: false,
  failure: null,
  surprise: null,
  isSpoken: false,
  isActivityRequested: false,
});

export const withTracking = (
  { trip, tracking }: Running,
  changes: Partial<Tracking>,
): Running => ({
  trip,
  tracking: { ...tracking, ...changes },
});

export const bestOrigin = ({ fix, askedFrom }: Tracking): Origin =>
  fix && metresMoved(askedFrom, fix) > 0
    ? { lat: fix.lat, lng: fix.lng }
    : askedFrom;

export const atPhaseStart = (tracking: Tracking, now: number): Tracking => ({
  ...tracking,
  phaseOrigin: bestOrigin(tracking),
  wasParked: isParked(tracking.stays, now),
});
