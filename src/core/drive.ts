import { metresBetween } from './geo';
import type { Drive, DriveSource, GeoPoint } from './model';

/** It has a name only if the user picked it. */
export interface Origin extends GeoPoint {
  name?: string | null;
}

export const driveOrigin = (drive: Drive): Origin => ({
  lat: drive.originLat,
  lng: drive.originLng,
  name: drive.originName,
});

export const driveFrom = (
  origin: Origin,
  driveSec: number,
  driveSource: DriveSource,
  trafficComputedAt: number | null,
): Drive => ({
  driveSec,
  driveSource,
  trafficComputedAt,
  originLat: origin.lat,
  originLng: origin.lng,
  originName: origin.name ?? null,
  estimatedFrom: null,
});

/** A trip's drive without the rest of the trip, so that it can be spread over another. */
export const driveOf = (trip: Drive): Drive => ({
  ...driveFrom(
    driveOrigin(trip),
    trip.driveSec,
    trip.driveSource,
    trip.trafficComputedAt,
  ),
  estimatedFrom: trip.estimatedFrom,
});

/** The drive itself, or for an estimate the one that it started from. */
export const lastRealDrive = (drive: Drive, destination: GeoPoint) =>
  drive.estimatedFrom ?? {
    driveSec: drive.driveSec,
    distanceM: metresBetween(driveOrigin(drive), destination),
    outwardSec: 0,
  };
