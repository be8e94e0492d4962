import fc from 'fast-check';
import { MINUTE } from '../../src/core/time/units';
import { NOTHING_LEFT, saved } from '../support/trips';

// A longer hunt: TRIPS=10000 SEED=2 npm test -- properties
const numRuns = Number(process.env.TRIPS ?? 150);
const seed = Number(process.env.SEED ?? 1);

const whole = (min, max) => fc.integer({ min, max });
const oneOf = fc.constantFrom;
const fields = fc.record({
  dueIn: whole(1, 240),
  buffer: whole(0, 30),
  warning: whole(1, 40),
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
    maps: oneOf('ok', 'ok', 'offline', 'hang', 'noRoute'),
    delaySec: oneOf(0, 4, 12),
  }),
  step({ location: oneOf('always', 'always', 'whileInUse', 'denied') }),
  step({ do: oneOf('onMyWay', 'cancel') }),
  fc.record({ save: fields }),
  fc.record({ edit: fields }),
  {
    weight: 2,
    arbitrary: fc.record({
      port: oneOf(
        'alerts',
        'liveActivity',
        'positioning',
        'permissions',
        'storage',
      ),
      fault: oneOf(undefined, 'fail', 'hang', 2000, 9000),
    }),
  },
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
  },
) {
  const { phone } = app;
  const at = app.minute + wait;
  const due = plan => plan && { ...plan, deadline: Math.ceil(at) + plan.dueIn };
  await app.play({ at, ...values, save: due(save), edit: due(edit) });
  if (port) phone.faults[port] = fault;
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
  app.phone.permissions.set({ notifications: 'granted' });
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

test('any order of events, faults and relaunches ends with the phone in order', async () => {
  const property = fc.asyncProperty(day, async happenings => {
    const app = await saved();
    const withdrawals = ['cancel', 'cancelAll'].map(method =>
      jest.spyOn(app.phone.alerts, method),
    );
    for (const [wait, what] of happenings) {
      await actOut(app, wait, what);
      expectSoundState(app.seen);
    }
    await mend(app);

    app.calls.length = 0;
    await app.commands.catchUp();
    expect(app.calls).toEqual([]);

    const { trip } = app.seen;
    const hadStorageFault = happenings.some(
      ([, what]) => what.port === 'storage',
    );
    expect(app.seen).toMatchObject({
      storageStatus: 'ready',
      isWriteFailing: false,
      isAlertRefused: false,
    });
    expect(app.look.tracking).toBe(trip !== null);
    expect([null, trip?.state]).toContain(app.look.activity);

    if (trip && trip.state !== 'onMyWay') {
      await app.steps({ at: app.minute, away: 20000 });
      while (app.seen.trip && app.seen.trip.state !== 'leave')
        await app.advanceTo(app.minute + 1);
      // A shift of under a minute is not rescheduled.
      await app.advanceTo(app.minute + 1);
      const wasSavedLate = trip.savedLeaveAt <= trip.savedAt;
      const wasSilenced = happenings.some(
        ([, what]) => what.notifications === 'denied',
      );
      // The user called the alert off, and storage lost that.
      const wasCalledOff =
        hadStorageFault &&
        withdrawals.some(spy =>
          spy.mock.calls.some(([id]) =>
            [trip.id, `${trip.id}/leave`].includes(id),
          ),
        );
      const hasRung = app.phone.alerts.delivered.some(
        ({ tripId, kind }) => tripId === trip.id && kind === 'leave',
      );
      expect(
        hasRung ||
          wasSavedLate ||
          wasSilenced ||
          wasCalledOff ||
          !app.seen.trip,
      ).toBe(true);
    }

    await app.steps({ at: app.minute, do: 'cancel' });
    // The alerts of a trip that storage lost are kept on purpose.
    const ended = app.seen.history.map(({ id }) => id);
    const leftOver = (await app.phone.alerts.listTripIds()).filter(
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

test('whatever the traffic does, the leave alert is pending for the right minute or has rung', async () => {
  const traffic = fc.array(
    fc.record({ drive: whole(0, 900), away: whole(1000, 40000) }),
    { minLength: 40, maxLength: 40 },
  );
  const property = fc.asyncProperty(traffic, async changes => {
    const app = await saved({ at: 0, app: 'background' });
    for (const [index, { drive, away }] of changes.entries()) {
      await app.steps({ at: 10 + 2 * index, drive: drive / 10, away });
      const { leaveAt, leaveAlertAt } = app.look;
      const hasRung = app.alerts.some(({ kind }) => kind === 'leave');
      const isRight =
        leaveAlertAt === null
          ? hasRung && leaveAt - app.minute < 5
          : Math.abs(leaveAlertAt - leaveAt) < 1;
      expect(isRight).toBe(true);
    }
  });
  await fc.assert(property, { seed, numRuns: Math.ceil(numRuns / 3) });
}, 3_600_000);
