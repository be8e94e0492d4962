import { arrivalDueAt } from './arrival';
import { nextRecalculationAt } from './cadence';
import type { FixAccuracy, PermissionStatus, RunningTrip } from './model';
import type { PlannerState } from './state';
import { LIVE_TRAFFIC_HORIZON } from './thresholds';
import { isLeavingFarOff } from './traffic';
import { expiryOf } from './trip';

export const isLocationAllowed = (permissionStatus: PermissionStatus | null) =>
  permissionStatus?.location === 'always' ||
  permissionStatus?.location === 'whileInUse';

const mayFollow = ({ permissionStatus, isForeground }: PlannerState) =>
  permissionStatus?.location === 'always' ||
  (isForeground && isLocationAllowed(permissionStatus));

/** Days of precise location would drain the battery for nothing. */
export function accuracyFor(trip: RunningTrip, now: number): FixAccuracy {
  if (trip.state === 'onMyWay') return 'exact';
  return isLeavingFarOff(trip.leaveAt, now) ? 'coarse' : 'near';
}

export const wantedWatch = (
  state: PlannerState,
  now: number,
): FixAccuracy | null =>
  state.running && mayFollow(state)
    ? accuracyFor(state.running.trip, now)
    : null;

/** Stays on while the grants are unknown: that relaunch may be what is running now. */
export const wantsRelaunchOnMove = ({
  running,
  permissionStatus,
}: PlannerState) =>
  running !== null &&
  (permissionStatus === null || permissionStatus.location === 'always');

export const recalculationDueAt = (state: PlannerState) =>
  state.running && mayFollow(state)
    ? nextRecalculationAt(state.running.trip, state.running.tracking)
    : Infinity;

/** The next instant at which time alone changes something, or Infinity. */
export function nextWakeAt(state: PlannerState, now: number): number {
  if (!state.running) return Infinity;
  const { trip, tracking } = state.running;
  const ahead = (instant: number | null) =>
    instant !== null && instant > now ? instant : Infinity;
  return Math.min(
    ahead(recalculationDueAt(state)),
    ahead(trip.leaveAt - LIVE_TRAFFIC_HORIZON),
    ahead(trip.readyAt),
    ahead(trip.leaveAt),
    ahead(arrivalDueAt(trip, tracking)),
    expiryOf(trip),
  );
}
