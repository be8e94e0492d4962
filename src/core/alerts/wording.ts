import { etaLeavingAt } from '../eta';
import { minutesPast, parkBy } from '../leaveTime';
import type { AlertKind, Regional, RunningTrip } from '../model';
import type { FailedSave } from '../state';
import { bufferSuffix, clockText } from '../time/wording';

export type TripAlertKind = Exclude<AlertKind, 'notSaved'>;

const TITLES: Record<TripAlertKind, string> = {
  ready: 'Get ready',
  leave: 'Leave now',
  reminder: 'You still need to leave',
};

export const alertTitle = (trip: RunningTrip, kind: TripAlertKind) =>
  trip.state === 'onMyWay' ? "You're running late" : TITLES[kind];

function timedBody(
  trip: RunningTrip,
  kind: TripAlertKind,
  fireAt: number,
  regional: Regional,
) {
  const name = trip.destinationName;
  switch (kind) {
    case 'ready':
      return `Leave at ${clockText(trip.leaveAlertAt ?? trip.leaveAt, regional)} for ${name}.`;
    case 'leave':
      return `${name} by ${clockText(trip.deadline, regional)}.`;
    case 'reminder': {
      // Rounded down, as on the red card.
      const etaAt = etaLeavingAt(trip, fireAt);
      const lateMin = minutesPast(parkBy(trip), etaAt);
      const buffer = bufferSuffix(trip.bufferMin);
      const lateness = lateMin > 0 ? `, ${lateMin} min late${buffer}` : '';
      return `You would reach ${name} at ${clockText(etaAt, regional)}${lateness}.`;
    }
  }
}

export function alertBody(
  trip: RunningTrip,
  kind: TripAlertKind,
  fireAt: number,
  regional: Regional,
) {
  try {
    return timedBody(trip, kind, fireAt, regional);
  } catch {
    // Intl throws on a zone that it does not know, which must not cost the alert.
    return `For your trip to ${trip.destinationName}.`;
  }
}

export const failedSaveWording = ({ destinationName, isEdit }: FailedSave) =>
  isEdit
    ? {
        title: 'Change not saved',
        body: 'Your trip and its alerts are as they were. Open Leave Time to try again.',
      }
    : {
        title: 'Trip not started',
        body: `No alerts are set for ${destinationName}. Open Leave Time to try again.`,
      };
