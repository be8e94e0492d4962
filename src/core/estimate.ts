import { driveFrom, originOf } from './drive';
import { metresBetween } from './geo';
import type { Drive } from './model';
import { DISTANCE_EXPONENT, FIRST_KM_SEC, MOVE_M } from './thresholds';
import type { TrafficQuestion } from './traffic';

const usualDriveSec = (distanceM: number) =>
  FIRST_KM_SEC * (distanceM / 1000) ** DISTANCE_EXPONENT;

/**
 * With no answer from Maps, distance still counts. It always starts from the
 * last real drive, so nothing is added twice. Null leaves the drive as it is.
 */
export function estimateDrive({
  known,
  origin,
  isOriginGuessed,
  destination,
  isOnTheWay,
}: TrafficQuestion): Drive | null {
  if (!known) return null;
  const real = known.estimatedFrom ?? {
    driveSec: known.driveSec,
    distanceM: metresBetween(originOf(known), destination),
  };
  const distanceM = metresBetween(origin, destination);
  const estimate =
    real.driveSec + usualDriveSec(distanceM) - usualDriveSec(real.distanceM);
  // Before setting off a guess buys no time. After, a fast road must not reach zero with miles to go.
  const shareLeft =
    isOnTheWay && distanceM < real.distanceM ? distanceM / real.distanceM : 1;
  const driveSec = Math.round(Math.max(estimate, real.driveSec * shareLeft));

  // On the way, standing still is news too: it puts the ETA back.
  const isNews = isOnTheWay
    ? !isOriginGuessed
    : driveSec !== known.driveSec &&
      metresBetween(originOf(known), origin) >= MOVE_M;
  return isNews
    ? {
        ...driveFrom(origin, driveSec, 'estimate', known.trafficComputedAt),
        estimatedFrom: real,
      }
    : null;
}
