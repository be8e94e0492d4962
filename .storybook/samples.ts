import { AIRPORT, HOME, PLACES } from '../src/api/standin/places';
import { driveFrom } from '../src/core/drive';
import type { Ending, Regional, RunningTrip } from '../src/core/model';
import { markOnMyWay } from '../src/core/onTheWay';
import { plannedTrip } from '../src/core/save';
import { MINUTE } from '../src/core/time/units';
import { trackingFor } from '../src/core/tracking';
import { endedTrip } from '../src/core/trip';

export { AIRPORT, HOME, PLACES };

export const NOW = Date.parse('2027-01-06T16:40:00-05:00');
export const REGIONAL: Regional = {
  timeZone: 'America/New_York',
  locale: 'en-US',
  uses24HourClock: true,
};
export const TWELVE_HOUR: Regional = { ...REGIONAL, uses24HourClock: false };
export const LONG_NAMED_PLACE = PLACES.reduce((a, b) =>
  b.name.length > a.name.length ? b : a,
);
export const LIVE_DRIVE = driveFrom(HOME, 28 * 60, 'live', NOW);

export const doNothing = () => {};
export const inMinutes = (minutes: number) => NOW + minutes * MINUTE;
export const minutesInput = (text: string, isInvalid = false) => ({
  text,
  isInvalid,
  onChange: doNothing,
});

/** With the usual drive, leaving is 38 minutes before it is due. */
export function tripDueIn(
  minutes: number,
  destination = AIRPORT,
  drive = LIVE_DRIVE,
) {
  const plan = {
    destination,
    deadline: inMinutes(minutes),
    bufferMin: 10,
    warningMin: 15,
    hasAlarm: false,
    createdVia: 'form',
  } as const;
  const trip = plannedTrip(
    { id: `trip ${minutes}`, plan, drive },
    null,
    true,
    NOW,
  );
  return { ...trip, savedAt: inMinutes(-20) };
}

export const pastTrip = (
  minutesAgo: number,
  ending: Ending,
  minutesEarly = 0,
  destination = AIRPORT,
) => {
  const endedAt = inMinutes(-minutesAgo - minutesEarly);
  return endedTrip(
    tripDueIn(-minutesAgo, destination),
    ending,
    endedAt,
    ending === 'arrived' ? endedAt : null,
  );
};

export const onTheWay = (trip: RunningTrip, departedAt = NOW) =>
  markOnMyWay({ trip, tracking: trackingFor(trip, NOW) }, departedAt).trip;
