import fc from 'fast-check';
import { MINUTE } from '../../src/core/time/units';
import { driving, NOTHING_LEFT, saved } from '../support/trips';

// A longer hunt: TRIPS=2500 SEED=2 npm test -- properties
const numRuns = Number(process.env.TRIPS ?? 150);
const seed = Number(process.env.SEED ?? 1);

const whole = (min, max) => fc.integer({ min, max });
const oneOf = fc.constantFrom;
const fields = fc.record({
  dueIn: whole(1, 240),
  buffer: whole(0, 30),
  warning: whole(1, 40),
  alarm: fc.boolean(),
});
const step = shape => fc.record(shape).map(values => ({ step: values }));

const happening = fc.oneof(
  {
    weight: 4,
    arbitrary: step({
      drive: whole(0, 90),
      away: oneOf(0, 100, 400, 5000, 30000),
      accuracy: oneOf(10, 10, 2000),
    }),
  },
  {
    weight: 3,
    arbitrary: step({
      app: oneOf('open', 'open', 'background', 'suspend', 'kill'),
    }),
  },
  step({ expected: whole(0, 90) }),
  step({
    maps: oneOf(
      'ok',
      'ok',
      'offline',
      'hang',
      'noRoute',
      'noLive',
      'noExpected',
    ),
    delaySec: oneOf(0, 4, 12),
  }),
  step({ location: oneOf('always', 'always', 'whileInUse', 'denied') }),
  step({ do: oneOf('onMyWay', 'notLeft', 'cancel') }),
  fc.record({ save: fields }),
  fc.record({ edit: fields }),
  {
    weight: 2,
    arbitrary: fc.record({
      port: oneOf(
        'alerts',
        'alarms',
        'liveActivity',
        'positioning',
        'permissions',
        'storage',
      ),
      fault: oneOf(undefined, 'fail', 'hang', 2000, 9000),
    }),
  },
  fc.record({
    fixes: fc.record({
      firstFixDelayMs: oneOf(0, 6000, 20000),
      oneOffDelayMs: oneOf(0, 10000),
      fixAgeMs: oneOf(0, 0, 3 * MINUTE),
      hasReception: oneOf(true, true, false),
    }),
  }),
  fc.record({ isLocationPrecise: fc.boolean() }),
  fc.record({ killAfterCalls: whole(0, 12) }),
  fc.record({ clockBy: oneOf(-60, -3, 3, 60) }),
  fc.record({ timeZone: oneOf('Asia/Kathmandu', 'America/St_Johns') }),
  fc.record({ notifications: oneOf('granted', 'denied') }),
);
const day = fc.array(fc.tuple(oneOf(0, 0.02, 0.1, 1, 7, 25), happening), {
  minLength: 5,
  maxLength: 40,
  size: 'max',
});

async function actOut(
  app,
  wait,
  {
    step: values,
    save,
    edit,
    port,
    fault,
    killAfterCalls,
    clockBy,
    timeZone,
    notifications,
    fixes,
    isLocationPrecise,
  },
) {
  const { phone } = app;
  const at = app.minute + wait;
  const due = plan => plan && { ...plan, deadline: Math.ceil(at) + plan.dueIn };
  await app.play({ at, ...values, save: due(save), edit: due(edit) });
  if (port) phone.faults[port] = fault;
  Object.assign(phone.positioning, fixes);
  if (isLocationPrecise !== undefined)
    phone.permissions.set({ isLocationPrecise });
  if (clockBy) phone.setWallClockBy(clockBy * MINUTE);
  if (timeZone) phone.setRegional({ timeZone });
  if (notifications) phone.permissions.set({ notifications });
  if (killAfterCalls !== undefined) {
    let left = killAfterCalls;
    phone.onCall = () => left-- === 0 && phone.setMode('killed');
  }
}

function expectSoundState({ trip, history }) {
  const ids = [trip?.id, ...history.map(({ id }) => id)];
  expect(new Set(ids).size).toBe(ids.length);
  if (!trip) return;
  expect(trip.leaveAt).toBe(
    trip.deadline - trip.driveSec * 1000 - trip.bufferMin * MINUTE,
  );
  expect(trip.readyAt).toBe(trip.leaveAt - trip.warningMin * MINUTE);
}

async function mend(app) {
  app.phone.faults = {};
  app.phone.onCall = call => app.calls.push(call);
  Object.assign(app.phone.positioning, { fixAgeMs: 0, hasReception: true });
  app.phone.permissions.set({
    notifications: 'granted',
    isLocationPrecise: true,
  });
  await app.steps(
    {
      at: app.minute,
      maps: 'ok',
      delaySec: 0,
      location: 'always',
      app: 'open',
    },
    { at: app.minute + 1 },
  );
}

/** Judged by the road, whatever the app believes: it takes 25 minutes from now on. */
async function expectLeaveAlertOnTime(app, trip) {
  if (trip.state !== 'relax' && trip.state !== 'getReady') return;
  const from = app.minute;
  const dueAt = Math.max(
    from,
    app.minuteAt(trip.deadline) - trip.bufferMin - 25,
  );
  const pendingAt = app.look.leaveAlertAt;
  const ringsBefore = app.alerts.length;
  await app.steps(
    { at: from, away: 20000, drive: 25, expected: 25 },
    { at: dueAt + 1.5 },
  );
  const rings = app.alerts
    .slice(ringsBefore)
    .filter(({ kind }) => kind === 'leave');
  expect(rings).not.toEqual([]);
  // One that was about to ring anyway does so before two results can move it.
  if (pendingAt > from + 1.5)
    expect(rings.map(({ at }) => at > dueAt - 1)).toEqual([true]);
}

test('any order of events, faults and relaunches ends with the phone in order', async () => {
  const property = fc.asyncProperty(day, async happenings => {
    const app = await saved();
    for (const [wait, what] of happenings) {
      await actOut(app, wait, what);
      expectSoundState(app.seen);
    }
    await mend(app);

    app.calls.length = 0;
    await app.commands.catchUp();
    expect(app.calls.filter(call => !call.startsWith('lifecycle'))).toEqual([]);

    const { trip } = app.seen;
    const hadStorageFault = happenings.some(
      ([, what]) => what.port === 'storage',
    );
    expect(app.seen).toMatchObject({
      storageStatus: 'ready',
      isWriteFailing: false,
      isAlertRefused: false,
      isAlarmRefused: false,
    });
    expect(app.look.tracking).toBe(trip !== null);
    expect([null, trip?.state]).toContain(app.look.activity);

    if (trip) await expectLeaveAlertOnTime(app, trip);

    await app.steps({ at: app.minute, do: 'cancel' });
    // The alerts of a trip that storage lost are kept on purpose.
    const ended = app.seen.history.map(({ id }) => id);
    const leftOver = app.alertedTripIds.filter(
      id => ended.includes(id) || !hadStorageFault,
    );
    expect(leftOver).toEqual([]);
    expect({
      ...app.look,
      readyAlertAt: null,
      leaveAlertAt: null,
    }).toMatchObject(NOTHING_LEFT);
    expect(app.phone.positioning.relaunchesOnMove).toBe(false);
    expect((await app.relaunch()).seen.history.map(({ id }) => id)).toEqual(
      ended,
    );
  });
  await fc.assert(property, { seed, numRuns });
}, 3_600_000);

test('whatever the traffic does, the first leave alert is pending for the true minute, or has rung', async () => {
  const traffic = fc.array(
    fc.record({ drive: whole(0, 900), away: whole(1, 40) }),
    { minLength: 14, maxLength: 14 },
  );
  const property = fc.asyncProperty(traffic, async changes => {
    const app = await saved({ at: 0, app: 'background' });
    let trueLeaveAt = 60;
    for (const [index, { drive, away }] of changes.entries()) {
      const earliest = Math.min(trueLeaveAt, 90 - drive / 10);
      trueLeaveAt = 90 - drive / 10;
      await app.steps(
        { at: 7 * index, drive: drive / 10, away: away * 1000 },
        { at: 7 * index + 7 },
      );
      const rangAt = app.alerts.find(({ kind }) => kind === 'leave')?.at;
      if (rangAt !== undefined)
        return expect(rangAt).toBeGreaterThan(earliest - 1);
      expect(Math.abs(app.look.leaveAlertAt - trueLeaveAt)).toBeLessThan(1);
    }
    throw new Error('The leave alert never rang');
  });
  await fc.assert(property, { seed, numRuns: Math.ceil(numRuns / 3) });
}, 3_600_000);

test("whenever a moving driver's app is killed, a leave alert still owed is pending and soon", async () => {
  const leg = fc.record({
    minutes: whole(1, 6),
    metresAMinute: oneOf(-1800, -700, -700, -200, -80, 0, 0, 80, 700),
    minPerKm: oneOf(1.5, 1.5, 1.2, 2.5),
    maps: oneOf('ok', 'ok', 'ok', 'offline'),
  });
  const journey = fc.record({
    setsOffAt: whole(35, 59),
    everySec: oneOf(5, 15, 60),
    legs: fc.array(leg, { minLength: 1, maxLength: 8 }),
  });
  const property = fc.asyncProperty(
    journey,
    async ({ setsOffAt, everySec, legs }) => {
      const app = await saved({ at: 1, app: 'background' }, { at: setsOffAt });
      const hasRung = () => app.alerts.some(({ kind }) => kind === 'leave');
      let away = 20000;
      for (const { minutes, metresAMinute, minPerKm, maps } of legs) {
        const steps = driving(
          app.minute,
          app.minute + minutes,
          away,
          away + minutes * metresAMinute,
          { everySec, minPerKm },
        );
        for (const each of steps) {
          await app.play({ ...each, maps });
          away = each.away;
          if (!app.seen.trip || hasRung()) return;
          const { leaveAt, leaveAlertAt } = app.look;
          expect(leaveAlertAt).not.toBeNull();
          expect(leaveAlertAt).toBeLessThan(
            Math.max(leaveAt + 3, app.minute + 0.75) + 1e-6,
          );
        }
      }
      await app.steps(
        { at: app.minute, app: 'kill' },
        { at: app.look.leaveAlertAt },
      );
      expect(hasRung()).toBe(true);
    },
  );
  await fc.assert(property, { seed, numRuns });
}, 3_600_000);
