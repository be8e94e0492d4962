import { driveFrom, driveOrigin, lastRealDrive } from './drive';
import { metresBetween } from './geo';
import type { Drive } from './model';
import {
  DISTANCE_EXPONENT,
  FIRST_KM_SEC,
  MOVE_M,
  SLOWEST_ROADS,
} from './thresholds';
import type { TrafficQuestion } from './traffic';

const usualDriveSec = (distanceM: number) =>
  FIRST_KM_SEC * (distanceM / 1000) ** DISTANCE_EXPONENT;

/** Going further out adds the time that it took. Coming back takes off its share. */
function outwardSecAfter(
  outwardSec: number,
  [usualBefore, usualNow]: [number, number],
  movingSec: number,
) {
  if (usualNow <= 0) return 0;
  return usualNow < usualBefore
    ? (outwardSec * usualNow) / usualBefore
    : outwardSec + movingSec;
}

/**
 * With no answer from Maps, distance still counts. It always starts from the
 * last real drive, so nothing is added twice. Null leaves the drive as it is.
 */
export function estimateDrive(
  { known, origin, isOriginGuessed, destination, isOnTheWay }: TrafficQuestion,
  { movingSec = 0, isThere = false } = {},
): Drive | null {
  if (!known) return null;
  const knownM = metresBetween(driveOrigin(known), destination);
  const distanceM = metresBetween(origin, destination);
  const real = lastRealDrive(known, destination);
  const addedBy = (metres: number) =>
    usualDriveSec(metres) - usualDriveSec(real.distanceM);
  const usualSec = addedBy(distanceM);
  const outwardSec = outwardSecAfter(
    real.outwardSec,
    [addedBy(knownM), usualSec],
    isOnTheWay ? 0 : movingSec,
  );
  // The way back is likely to be as slow as the way out has proved.
  const estimate =
    real.driveSec +
    Math.max(usualSec, Math.min(outwardSec, usualSec * SLOWEST_ROADS));
  // A fast road must not reach zero with miles to go.
  const shareLeft = distanceM < real.distanceM ? distanceM / real.distanceM : 1;
  // Before setting off a guess buys no time.
  const held = isOnTheWay ? 0 : Math.min(real.driveSec, known.driveSec);
  const guess = Math.max(estimate, real.driveSec * shareLeft, held);
  const driveSec = isThere ? 0 : Math.round(guess);

  // On the way, standing still is news too: it puts the ETA back.
  const isNews = isOnTheWay
    ? !isOriginGuessed
    : driveSec !== known.driveSec &&
      metresBetween(driveOrigin(known), origin) >= MOVE_M;
  return isNews
    ? {
        ...driveFrom(origin, driveSec, 'estimate', known.trafficComputedAt),
        estimatedFrom: { ...real, outwardSec },
      }
    : null;
}
