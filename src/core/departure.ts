import { isLeaveAlertOwed } from './alerts/times';
import { driveOrigin } from './drive';
import { isAccurate, isJump } from './fixes';
import { metresBetween } from './geo';
import type { Drive, Fix, RunningTrip } from './model';
import {
  DEPARTURE_HORIZON,
  DEPARTURE_M,
  DEPARTURE_WINDOW,
  STANDSTILL,
  TRAIL_STEP,
} from './thresholds';
import type { Running } from './tracking';
import { hasNoSignal } from './traffic';
import { metresToGo } from './trip';

/** One wild fix can fake one leg, but not two in the same direction. */
const LEGS_NEEDED = 2;
/** Where fixes are few, a stop may lie between the legs that count. */
const LEGS_KEPT = LEGS_NEEDED + 1;
const WALKING_PACE = DEPARTURE_M / DEPARTURE_WINDOW;

/** The good fixes of the last minutes, and older ones where fixes are few. The same array if this adds nothing. */
export function trailWith(trail: readonly Fix[], fix: Fix): readonly Fix[] {
  if (!isAccurate(fix)) return trail;
  const last = trail[trail.length - 1];
  if (last && Math.abs(fix.at - last.at) < TRAIL_STEP) {
    // Of two fixes that cannot both be right, the later has the last word.
    return isJump(last, fix) ? [...trail.slice(0, -1), fix] : trail;
  }
  const kept = trail.filter(
    ({ at }, index) =>
      fix.at - at <= DEPARTURE_WINDOW || index >= trail.length - LEGS_KEPT,
  );
  return [...kept, fix];
}

function isGainingGround(
  trail: readonly Fix[],
  gained: (from: Fix, to: Fix) => number,
) {
  let [metres, fastLegs, isFast] = [0, 0, false];
  for (const [index, to] of trail.entries()) {
    const from = trail[index - 1];
    if (!from || isJump(from, to)) continue;
    const gain = gained(from, to);
    metres += gain;
    isFast = gain > WALKING_PACE * (to.at - from.at);
    if (isFast) fastLegs++;
  }
  return isFast && fastLegs >= LEGS_NEEDED && metres >= DEPARTURE_M;
}

export const isAboutToLeave = ({ state, leaveAt }: RunningTrip, now: number) =>
  (state === 'getReady' || state === 'leave') &&
  leaveAt - now <= DEPARTURE_HORIZON;

export const isClosingIn = (trip: RunningTrip, trail: readonly Fix[]) =>
  isGainingGround(
    trail,
    (from, to) => metresToGo(trip, from) - metresToGo(trip, to),
  );

/** In any direction, since a ring road may first lead away. */
export function isDriving(trail: readonly Fix[]): boolean {
  const [start] = trail;
  return (
    start !== undefined &&
    isGainingGround(
      trail,
      (from, to) => metresBetween(start, to) - metresBetween(start, from),
    )
  );
}

/** With no Maps to ask, a parked car that pulls away after "Leave now" is taken to be leaving. */
export const isAnsweringAlert = ({ trip, tracking }: Running) =>
  trip.state === 'leave' && tracking.wasParked && hasNoSignal(tracking.failure);

export const isFurtherAlong = (before: Drive, after: Drive) =>
  after.driveSec < before.driveSec &&
  metresBetween(driveOrigin(before), driveOrigin(after)) >= DEPARTURE_M;

export const departureStatus = (trip: RunningTrip | null, now: number) => ({
  isOnTheWay: trip?.state === 'onMyWay',
  isLeaveAlertOwed: trip !== null && isLeaveAlertOwed(trip, now),
});

/** When a driver who is still owed the leave alert no longer counts as on the way, or Infinity. */
export function stallsAt({ trip, tracking }: Running, now: number): number {
  const isOwed = trip.state === 'onMyWay' && isLeaveAlertOwed(trip, now);
  return isOwed
    ? Math.max(tracking.progressAt, trip.departedAt) + STANDSTILL
    : Infinity;
}
