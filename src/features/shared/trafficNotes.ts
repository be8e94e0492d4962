import { currentEta } from '../../core/eta';
import { driveMinutes } from '../../core/leaveTime';
import type { Regional, RunningTrip } from '../../core/model';
import { momentText } from '../../core/time/wording';
import { isTrafficStale, type RecalculationFailure } from '../../core/traffic';

export interface TrafficState {
  trip: RunningTrip;
  failure: RecalculationFailure | null;
  /** Without location nothing is recalculated, so no traffic is to come. */
  isLocationOn: boolean;
  regional: Regional;
}

// The form's preview says these too.
export const PARTLY_UPDATED = 'Traffic only partly updated';
export const FROM_LAST_POSITION = 'Timed from where you last were';
export const notUpdatedSince = (moment: string) =>
  `Traffic not updated since ${moment}`;

const CAUSES: Partial<Record<RecalculationFailure, string>> = {
  noRoute: 'No driving route from here',
  noPosition: "Can't find your position",
  partial: PARTLY_UPDATED,
};

type MinutesWording = (minutes: number) => string;

function effectOf(
  { trip, failure, isLocationOn, regional }: TrafficState,
  now: number,
  minutes: MinutesWording,
): string {
  if (trip.trafficComputedAt === null) {
    const none = isLocationOn ? 'No traffic yet' : 'Traffic not checked';
    return trip.driveSource === 'manual'
      ? `${none}, using your ${minutes(driveMinutes(trip.driveSec))}`
      : none;
  }
  // After these two failures Maps may still have answered a moment ago.
  if (!isTrafficStale(trip, null, now)) {
    if (failure === 'partial') return 'The drive may take longer';
    if (failure === 'noPosition' && trip.state !== 'onMyWay')
      return FROM_LAST_POSITION;
  }
  return notUpdatedSince(momentText(trip.trafficComputedAt, now, regional));
}

/** Why the drive time is in doubt, for the card and for Siri. Empty when it is not. */
export function trafficNotes(
  traffic: TrafficState,
  now: number,
  minutes: MinutesWording,
): string[] {
  const { trip, failure } = traffic;
  if (!isTrafficStale(trip, failure, now)) return [];
  const hasFigure = trip.state !== 'onMyWay' || currentEta(trip, now) !== null;
  const isEstimate = hasFigure && trip.driveSource === 'estimate';
  return [
    failure && CAUSES[failure],
    isEstimate && 'Estimated from the distance',
    effectOf(traffic, now, minutes),
  ].filter(note => typeof note === 'string');
}
