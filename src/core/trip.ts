import { alertsAfresh, alertsFollowing, NO_ALERTS } from './alerts';
import { leaveTimes } from './leaveTime';
import type {
  CreatedVia,
  EndedTrip,
  Ending,
  FoundPlace,
  GeoPoint,
  RunningTrip,
} from './model';
import { phaseAt } from './phases';
import { EXPIRY_AFTER_DEADLINE } from './thresholds';
import { MINUTE, SECOND } from './time/units';
import type { Drive, TrafficQuestion } from './traffic';

/** What the user chooses. */
export interface TripPlan {
  destination: FoundPlace;
  deadline: number;
  bufferMin: number;
  warningMin: number;
}

export const destinationOf = (trip: RunningTrip | EndedTrip): FoundPlace => ({
  name: trip.destinationName,
  address: trip.destinationAddress,
  lat: trip.destLat,
  lng: trip.destLng,
});

export const goesTo = (trip: RunningTrip, place: GeoPoint) =>
  trip.destLat === place.lat && trip.destLng === place.lng;

export const expiryOf = (trip: RunningTrip) =>
  trip.deadline + EXPIRY_AFTER_DEADLINE;

export const trafficQuestionOf = (trip: RunningTrip): TrafficQuestion => ({
  deadline: trip.deadline,
  bufferMin: trip.bufferMin,
  isOnTheWay: trip.state === 'onMyWay',
  knownSec: trip.driveSec,
});

export interface SavedPlan {
  id: string;
  createdVia: CreatedVia;
  plan: TripPlan;
  origin: GeoPoint;
  drive: Drive;
}

/** A new trip, or `edited` with its phase and alerts taken afresh. */
export function plannedTrip(
  { id, createdVia, plan, origin, drive }: SavedPlan,
  edited: RunningTrip | null,
  now: number,
): RunningTrip {
  const { destination, deadline, bufferMin, warningMin } = plan;
  const times = leaveTimes(plan, drive.driveSec);
  return {
    id,
    createdVia,
    destinationName: destination.name,
    destinationAddress: destination.address,
    destLat: destination.lat,
    destLng: destination.lng,
    deadline,
    bufferMin,
    warningMin,
    originLat: origin.lat,
    originLng: origin.lng,
    driveSec: drive.driveSec,
    driveSource: drive.driveSource,
    trafficComputedAt: drive.trafficComputedAt,
    ...times,
    ...alertsAfresh(times, now),
    state: phaseAt(times, now),
    etaAt: null,
    departedAt: null,
    savedAt: now,
    savedLeaveAt: times.leaveAt,
    hasBeenAway:
      edited !== null && goesTo(edited, destination) && edited.hasBeenAway,
    activityStartedAt: edited?.activityStartedAt ?? null,
    isActivityDismissed: edited?.isActivityDismissed ?? false,
  };
}

export function recalculatedTrip(
  trip: RunningTrip,
  drive: Drive,
  origin: GeoPoint,
  now: number,
): RunningTrip {
  const times = leaveTimes(trip, drive.driveSec);
  const outlook =
    trip.state === 'onMyWay'
      ? { etaAt: now + drive.driveSec * SECOND }
      : alertsFollowing(trip, times, now);
  return {
    ...trip,
    ...drive,
    ...times,
    ...outlook,
    originLat: origin.lat,
    originLng: origin.lng,
  };
}

export const departedTrip = (trip: RunningTrip, now: number): RunningTrip => ({
  ...trip,
  ...NO_ALERTS,
  state: 'onMyWay',
  departedAt: now,
  etaAt: now + trip.driveSec * SECOND,
});

/** Lists what history keeps, so that the origin is never among it. */
export const endedTrip = (
  trip: RunningTrip,
  state: Ending,
  endedAt: number,
): EndedTrip => ({
  id: trip.id,
  destinationName: trip.destinationName,
  destinationAddress: trip.destinationAddress,
  destLat: trip.destLat,
  destLng: trip.destLng,
  deadline: trip.deadline,
  bufferMin: trip.bufferMin,
  warningMin: trip.warningMin,
  driveSec: trip.driveSec,
  trafficComputedAt: trip.trafficComputedAt,
  leaveAt: trip.leaveAt,
  readyAt: trip.readyAt,
  etaAt: trip.etaAt,
  createdVia: trip.createdVia,
  state,
  endedAt,
  outcomeMinutesEarly:
    state === 'arrived' ? Math.floor((trip.deadline - endedAt) / MINUTE) : null,
});
