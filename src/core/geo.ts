import type { Fix, GeoPoint, RunningTrip } from './model';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function metresBetween(a: GeoPoint, b: GeoPoint): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing =
    Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = northward ** 2 + narrowing * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const isOnEarth = ({ lat, lng }: GeoPoint) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/** iOS marks an invalid position with a negative accuracy. */
export const isPossibleFix = (fix: Fix) =>
  isOnEarth(fix) &&
  fix.accuracyM >= 0 &&
  Number.isFinite(fix.accuracyM + fix.at);

/** A move smaller than the fix's own accuracy is no move. */
export function metresMoved(from: GeoPoint, fix: Fix): number {
  const metres = metresBetween(from, fix);
  return metres < fix.accuracyM ? 0 : metres;
}

export const tripOrigin = (trip: RunningTrip): GeoPoint => ({
  lat: trip.originLat,
  lng: trip.originLng,
});
