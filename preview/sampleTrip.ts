import { AIRPORT, HOME } from '../src/api/standin/places';
import { METRES_PER_DEGREE } from '../src/core/geo';
import { startOfMinute } from '../src/core/time/deadlines';
import { MINUTE } from '../src/core/time/units';
import type { Simulation } from './simulation';

const SPEED = 90;

/** Saves a trip, runs an errand, meets traffic, and slows down again once the card is red. */
export async function playSampleTrip(
  simulation: Simulation,
  narrate: (line: string) => void,
) {
  const { phone } = simulation;
  const until = (isReached: () => boolean) =>
    new Promise<void>(resolve => {
      const stop = simulation.subscribe(() => {
        if (!isReached()) return;
        stop();
        resolve();
      });
    });

  phone.setMode('open');
  phone.permissions.set({ location: 'always', notifications: 'granted' });
  phone.positioning.moveTo(HOME);
  Object.assign(phone.maps, { mode: 'ok', congestion: 1 });
  const trip = () => simulation.runtime?.snapshot().trip;
  const start = startOfMinute(phone.clock.now());
  await simulation.runtime?.commands.catchUp();
  await simulation.runtime?.commands.saveTrip({
    destination: AIRPORT,
    deadline: start + 85 * MINUTE,
    bufferMin: 5,
    warningMin: 15,
    hasAlarm: false,
    createdVia: 'form',
    replacesTripId: trip()?.id,
  });
  const isOver = () =>
    !trip() || trip()?.state === 'leave' || trip()?.state === 'onMyWay';
  const untilMinute = (minute: number) =>
    until(() => isOver() || phone.clock.now() >= start + minute * MINUTE);

  simulation.speed = SPEED;
  narrate('A trip to the airport is saved.');
  await untilMinute(8);
  narrate('An errand takes the phone 4 km further away.');
  phone.positioning.moveTo({
    ...HOME,
    lat: HOME.lat + 4000 / METRES_PER_DEGREE,
  });
  await untilMinute(16);
  narrate('Traffic builds up.');
  phone.maps.congestion = 1.25;
  await until(isOver);
  simulation.speed = 1;
  narrate('Time to leave. Try "On my way".');
}
