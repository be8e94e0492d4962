import { metresBetween } from './geo';
import type {
  EndedTrip,
  Ending,
  FoundPlace,
  GeoPoint,
  RunningTrip,
} from './model';
import { EXPIRY_AFTER_DEADLINE } from './thresholds';
import { MINUTE } from './time/units';

export const destinationOf = (trip: RunningTrip | EndedTrip): FoundPlace => ({
  name: trip.destinationName,
  address: trip.destinationAddress,
  lat: trip.destLat,
  lng: trip.destLng,
});

export const goesTo = (trip: RunningTrip | EndedTrip, place: GeoPoint) =>
  trip.destLat === place.lat && trip.destLng === place.lng;

/** In a straight line. */
export const metresToGo = (trip: RunningTrip, from: GeoPoint) =>
  metresBetween(from, destinationOf(trip));

export const expiryOf = (trip: RunningTrip) =>
  trip.deadline + EXPIRY_AFTER_DEADLINE;

/** Lists what history keeps, so that the origin is never among it. */
export const endedTrip = (
  trip: RunningTrip,
  state: Ending,
  endedAt: number,
  arrivedAt: number | null = null,
): EndedTrip => ({
  id: trip.id,
  destinationName: trip.destinationName,
  destinationAddress: trip.destinationAddress,
  destLat: trip.destLat,
  destLng: trip.destLng,
  deadline: trip.deadline,
  bufferMin: trip.bufferMin,
  warningMin: trip.warningMin,
  hasAlarm: trip.hasAlarm,
  driveSec: trip.driveSec,
  trafficComputedAt: trip.trafficComputedAt,
  leaveAt: trip.leaveAt,
  readyAt: trip.readyAt,
  etaAt: trip.state === 'onMyWay' ? trip.etaAt : null,
  createdVia: trip.createdVia,
  state,
  endedAt,
  outcomeMinutesEarly:
    arrivedAt === null
      ? null
      : Math.floor((trip.deadline - arrivedAt) / MINUTE),
});
