import assert from 'node:assert/strict';
import type { Script } from 'node:vm';
import { METRES_PER_DEGREE } from '../../src/core/geo';
import type { Settings } from '../../src/core/model';
import { EMPTY_RECORDS, type Records } from '../../src/core/state';
import { decodeRecord, encodeRecord } from '../../src/runtime/storage/format';
import { keyOf } from '../../src/runtime/storage/load';
import { createDevice, type FakeAlarm } from './device';
import { LockedPhone } from './lockedPhone';

/** On a winter's day in London, where the fake phone is. */
export const at = (time: string) => Date.parse(`2027-01-15T${time}Z`);

const timeOf = (instant: number) =>
  new Date(instant).toISOString().slice(11, 16);

const AIRPORT = {
  name: 'Airport',
  address: '1 Terminal Road',
  lat: 51,
  lng: 0,
};

export const kmFromAirport = (km: number) => ({
  lat: AIRPORT.lat + (km * 1000) / METRES_PER_DEGREE,
  lng: AIRPORT.lng,
});

/** Such as "17:15 Get ready", in order of time. */
export const describeAlerts = (alerts: { values(): Iterable<FakeAlarm> }) =>
  [...alerts.values()]
    .map(({ ringsAt, title }) => `${timeOf(ringsAt)} ${title}`)
    .sort();

/** It is 16:00, the airport is a 30-minute drive away, and the app is not running. */
export function createScenario(bundle: Script, settings: Partial<Settings>) {
  const device = createDevice(at('16:00'), kmFromAirport(18), [AIRPORT]);
  device.storage.set(
    keyOf('settings'),
    encodeRecord({ ...EMPTY_RECORDS.settings, ...settings }),
  );
  const phone = new LockedPhone(bundle, device);
  return {
    device,
    phone,
    stored: <Name extends keyof Records>(name: Name) =>
      decodeRecord(name, device.storage.get(keyOf(name)) ?? null).value,
    startTrip: (deadline = '18:00') =>
      phone.tellSiri({
        kind: 'start',
        place: AIRPORT.name,
        deadline: at(deadline),
      }),
    lastNotification() {
      const alert = device.notifications.rung.at(-1);
      assert.ok(alert, 'No notification has rung');
      return alert;
    },
  };
}

export type Scenario = ReturnType<typeof createScenario>;
