import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Script } from 'node:vm';
import type { Settings } from '../../src/core/model';
import { MINUTE, SECOND } from '../../src/core/time/units';
import { buildReleaseBundle, RELEASE_BUNDLE } from '../ios/bundle';
import {
  at,
  createScenario,
  describeAlerts,
  kmFromAirport,
  type Scenario,
} from './scenario';

const root = join(__dirname, '../..');
if (!process.env.REUSE_BUNDLE) buildReleaseBundle(root);
const filename = join(root, RELEASE_BUNDLE);
const bundle = new Script(readFileSync(filename, 'utf8'), { filename });

const testWith =
  (settings: Partial<Settings>) =>
  (name: string, play: (scenario: Scenario) => Promise<void>) =>
    test(name, async () => {
      const scenario = createScenario(bundle, settings);
      try {
        await play(scenario);
      } finally {
        // An error in the app explains a failed assertion, so it is the one to show.
        assert.deepEqual(scenario.device.faults, []);
      }
    });
const testTrip = testWith({});
const testAlarm = testWith({ defaultHasAlarm: true });

testTrip(
  'a trip runs from a cold voice start to arrival',
  async ({ device, phone, startTrip, stored }) => {
    const { notifications } = device;
    const shown = () => device.activity?.state;

    assert.match((await startTrip())?.speech ?? '', /leave.*17:30/i);
    assert.deepEqual(describeAlerts(notifications.pending), [
      '17:15 Get ready',
      '17:30 Leave now',
    ]);
    assert.deepEqual(device.alarms.ids, []);
    assert.equal(shown()?.leaveAt, at('17:30'));

    await phone.driveTo(kmFromAirport(23.7));
    await phone.waitUntil(at('17:04'));
    assert.deepEqual(describeAlerts(notifications.pending), [
      '17:05 Get ready',
      '17:20 Leave now',
    ]);
    assert.equal(shown()?.phase, 'relax');
    assert.ok(device.isRelaunchOnMoveOn);

    await phone.waitUntil(at('17:06'));
    assert.equal(shown()?.phase, 'getReady');
    await phone.waitUntil(at('17:21'));
    assert.equal(shown()?.phase, 'leave');
    assert.deepEqual(
      [shown()?.readyAt, shown()?.leaveAt],
      notifications.rung.map(alert => alert.ringsAt),
    );

    await phone.tellSiri({ kind: 'onMyWay' });
    assert.equal(shown()?.phase, 'onMyWay');
    await phone.driveTo(kmFromAirport(10));
    assert.deepEqual([shown()?.etaAt, shown()?.lateMin], [at('18:01'), 1]);

    await phone.driveTo(kmFromAirport(0));
    assert.deepEqual(phone.leftRunning(), []);
    assert.equal(stored('trip'), null);
    assert.deepEqual(
      stored('history').map(trip => trip.state),
      ['arrived'],
    );
    assert.deepEqual(describeAlerts(notifications.rung), [
      '17:05 Get ready',
      '17:20 Leave now',
    ]);
    assert.ok(notifications.rung.every(alert => alert.isTimeSensitive));
  },
);

testTrip(
  'setting off and arriving need no tap',
  async ({ device, phone, startTrip, stored }) => {
    await startTrip();
    await phone.waitUntil(at('17:25'));
    await phone.driveTo(kmFromAirport(16));
    assert.equal(device.activity?.state.phase, 'onMyWay');

    await phone.driveTo(kmFromAirport(0));
    assert.deepEqual(phone.leftRunning(), []);
    assert.equal(stored('history')[0]?.state, 'arrived');
    assert.deepEqual(describeAlerts(device.notifications.rung), [
      '17:15 Get ready',
    ]);
  },
);

testTrip(
  'a still phone, whose watch is silent, is reminded',
  async ({ device, phone, startTrip }) => {
    await startTrip();
    await phone.waitUntil(at('17:45'));
    assert.deepEqual(describeAlerts(device.notifications.rung), [
      '17:15 Get ready',
      '17:30 Leave now',
      '17:33 You still need to leave',
      '17:38 You still need to leave',
    ]);
  },
);

testAlarm(
  'a move relaunches a killed app, which moves the alerts and alarms',
  async ({ device, phone, startTrip }) => {
    await startTrip();
    phone.killApp();
    await phone.driveTo(kmFromAirport(23.7));
    await phone.waitUntil(at('17:00'));
    // To within a minute, since a smaller shift moves nothing.
    for (const { pending } of [device.notifications, device.alarms]) {
      assert.match(
        describeAlerts(pending).join(),
        /^17:0[56] Get ready[^,]*,17:2[01] Leave now[^,]*$/,
      );
    }
  },
);

testAlarm(
  "the alert's button works from a cold launch",
  async ({ device, phone, startTrip, stored, lastNotification }) => {
    await startTrip();
    phone.killApp();
    await phone.waitUntil(at('17:30:20'));
    assert.equal(device.alarms.rung.length, 2);

    assert.equal((await phone.pressOnMyWay(lastNotification()))?.kind, 'done');
    assert.equal(stored('trip')?.state, 'onMyWay');
    await phone.wait(SECOND);
    assert.equal(device.activity?.state.phase, 'onMyWay');
    assert.deepEqual([...device.notifications.ids, ...device.alarms.ids], []);

    await phone.driveTo(kmFromAirport(0));
    assert.deepEqual(phone.leftRunning(), []);
    assert.deepEqual(describeAlerts(device.notifications.rung), [
      '17:15 Get ready',
      '17:30 Leave now',
    ]);
    assert.equal(device.alarms.rung.length, 2);
  },
);

testAlarm(
  'with While Using, the button finishes before the app is suspended',
  async ({ device, phone, startTrip, stored, lastNotification }) => {
    await startTrip();
    phone.killApp();
    device.permissions.location = 'whileInUse';
    await phone.waitUntil(at('17:30:20'));

    await phone.pressOnMyWay(lastNotification());
    await phone.wait(MINUTE);
    assert.equal(stored('trip')?.state, 'onMyWay');
    assert.equal(device.activity?.state.phase, 'onMyWay');
    assert.deepEqual([...device.notifications.ids, ...device.alarms.ids], []);
  },
);

testAlarm(
  "an old trip's button changes nothing",
  async ({ device, phone, startTrip, stored, lastNotification }) => {
    await startTrip();
    await phone.waitUntil(at('17:31'));
    const oldAlert = lastNotification();
    await phone.tellSiri({ kind: 'cancel' });
    await startTrip('19:00');
    phone.killApp();
    const onPhone = () =>
      structuredClone([
        device.notifications.pending,
        device.alarms.pending,
        device.activity,
      ]);
    const before = onPhone();

    assert.equal((await phone.pressOnMyWay(oldAlert))?.kind, 'done');
    await phone.wait(MINUTE);
    assert.equal(stored('trip')?.state, 'relax');
    assert.deepEqual(describeAlerts(device.notifications.pending), [
      '18:15 Get ready',
      '18:30 Leave now',
    ]);
    assert.deepEqual(onPhone(), before);
  },
);

testAlarm(
  'alarms move under new ids, ring once, and none is left',
  async ({ device, phone, startTrip }) => {
    const { alarms } = device;
    await startTrip();
    assert.deepEqual(describeAlerts(alarms.pending), [
      '17:15 Get ready for Airport',
      '17:30 Leave now for Airport',
    ]);
    const firstIds = alarms.ids;

    await phone.driveTo(kmFromAirport(23.7));
    await phone.waitUntil(at('17:00'));
    const moved = [
      '17:05 Get ready for Airport',
      '17:20 Leave now for Airport',
    ];
    assert.deepEqual(describeAlerts(alarms.pending), moved);
    assert.ok(alarms.ids.every(id => !firstIds.includes(id)));

    await phone.waitUntil(at('17:21'));
    await phone.driveTo(kmFromAirport(0));
    assert.deepEqual(describeAlerts(alarms.rung), moved);
    assert.deepEqual(phone.leftRunning(), []);
  },
);

testAlarm(
  'a cold voice cancel leaves nothing',
  async ({ device, phone, startTrip, stored }) => {
    await startTrip();
    assert.equal(device.alarms.pending.size, 2);
    phone.killApp();
    await phone.wait(10 * MINUTE);
    const cancel = async () => {
      const reply = await phone.tellSiri({ kind: 'cancel' });
      await phone.wait(15 * SECOND);
      return reply?.speech ?? '';
    };

    assert.match(await cancel(), /cancel/i);
    assert.equal(stored('history')[0]?.state, 'cancelled');
    // The launch began to wait for a fix, and a suspension freezes that timer.
    assert.deepEqual(
      phone.leftRunning().filter(name => name !== 'timers'),
      [],
    );
    assert.match(await cancel(), /no trip/i);
    assert.deepEqual(phone.leftRunning(), []);
  },
);

testAlarm(
  'a trip that expires leaves nothing',
  async ({ phone, startTrip, stored }) => {
    await startTrip();
    await phone.waitUntil(at('19:01'));
    assert.deepEqual(phone.leftRunning(), []);
    assert.equal(stored('history')[0]?.state, 'expired');
  },
);

testAlarm(
  'a failing AlarmKit costs no notification',
  async ({ device, phone, startTrip }) => {
    device.isAlarmKitFailing = true;
    assert.match((await startTrip())?.speech ?? '', /leave.*17:30/i);
    await phone.driveTo(kmFromAirport(23.7));
    await phone.waitUntil(at('17:21'));
    assert.deepEqual(describeAlerts(device.notifications.rung), [
      '17:05 Get ready',
      '17:20 Leave now',
    ]);
    assert.deepEqual(device.alarms.rung, []);
  },
);
