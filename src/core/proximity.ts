import { isAccurate, metresMoved } from './fixes';
import type { Fix, Proximity, RunningTrip } from './model';
import { ARRIVAL_RADIUS_M, FAR_M, MOVE_M, NEAR_RADIUS_M } from './thresholds';
import { destinationOf, metresToGo } from './trip';

/** Coming in takes a good fix. Going out takes one that is outside by more than its own accuracy. */
const isWithin = (outsideByM: number, fix: Fix, wasWithin: boolean) =>
  wasWithin ? outsideByM <= fix.accuracyM : isAccurate(fix) && outsideByM <= 0;

export function proximityAt(trip: RunningTrip, fix: Fix): Proximity {
  const { proximity } = trip;
  const distanceM = metresToGo(trip, fix);
  if (isWithin(distanceM - ARRIVAL_RADIUS_M, fix, proximity === 'there'))
    return 'there';
  return isWithin(distanceM - NEAR_RADIUS_M, fix, proximity !== 'away')
    ? 'near'
    : 'away';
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
