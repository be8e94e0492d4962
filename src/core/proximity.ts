import { isAccurate, metresMoved } from './fixes';
import type { Fix, Proximity, RunningTrip } from './model';
import { ARRIVAL_RADIUS_M, FAR_M, MOVE_M, NEAR_RADIUS_M } from './thresholds';
import { destinationOf, metresToGo } from './trip';

/** Coming in takes a good fix. Going out takes one that is outside by more than its own accuracy. */
export function proximityAt(trip: RunningTrip, fix: Fix): Proximity {
  const distanceM = metresToGo(trip, fix);
  const isWithin = (radiusM: number, wasWithin: boolean) =>
    wasWithin
      ? distanceM <= radiusM + fix.accuracyM
      : isAccurate(fix) && distanceM <= radiusM;
  if (isWithin(ARRIVAL_RADIUS_M, trip.proximity === 'there')) return 'there';
  return isWithin(NEAR_RADIUS_M, trip.proximity !== 'away') ? 'near' : 'away';
}

/** Notes how far off the phone has been. The same object if that is no news. */
export function withVisit(trip: RunningTrip, fix: Fix): RunningTrip {
  const distanceM = metresMoved(destinationOf(trip), fix);
  const hasBeenAway = trip.hasBeenAway || distanceM > MOVE_M;
  const hasBeenFar = trip.hasBeenFar || distanceM > FAR_M;
  return hasBeenAway === trip.hasBeenAway && hasBeenFar === trip.hasBeenFar
    ? trip
    : { ...trip, hasBeenAway, hasBeenFar };
}
