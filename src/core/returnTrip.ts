import { driveFrom } from './drive';
import { metresBetween } from './geo';
import type {
  CreatedVia,
  Drive,
  Fix,
  FoundPlace,
  GeoPoint,
  PermissionStatus,
} from './model';
import { isLocationAllowed, isLocationPrecise } from './permissions';
import { MOVE_M, SPOT_FIX_AGE } from './thresholds';
import type { TrafficQuestion } from './traffic';

// An approximate, vague or old position can be kilometres off, and would be the destination for good.

export const mayFindSpot = (status: PermissionStatus | null) =>
  isLocationAllowed(status) && isLocationPrecise(status);

export const servesAsSpot = (fix: Fix, askedAt: number) =>
  fix.accuracyM <= MOVE_M && askedAt - fix.at <= SPOT_FIX_AGE;

export const spotAt = (
  { lat, lng }: GeoPoint,
  found: { name: string; address: string } | null,
): FoundPlace => ({
  name: found?.name || 'Saved spot',
  address: found?.address ?? '',
  lat,
  lng,
});

/** A return trip that is still at its spot starts with no drive, and needs no signal. */
export const driveAtSpot = (
  createdVia: CreatedVia,
  { origin, destination }: TrafficQuestion,
  now: number,
): Drive | null =>
  createdVia === 'returnHere' && metresBetween(origin, destination) < MOVE_M
    ? driveFrom(origin, 0, 'here', now)
    : null;
