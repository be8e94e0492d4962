import format1 from '../fixtures/stored-v1.json';
import format2 from '../fixtures/stored-v2.json';
import { TestPhone } from '../support/trips';

const withInstants = ({ data }) =>
  JSON.parse(JSON.stringify(data), (_, value) =>
    /^\d{4}-.*Z$/.test(value) ? Date.parse(value) : value,
  );

/** With no signal, so that nothing stored is worked out anew. */
async function openedWith(stored, at = 0) {
  const app = new TestPhone();
  for (const [key, record] of Object.entries(stored))
    app.phone.storage.items.set(key, JSON.stringify(record));
  await app.steps({ at, maps: 'offline', away: 20000, app: 'open' });
  expect(app.seen).toMatchObject({
    storageStatus: 'ready',
    hasDamagedRecords: false,
  });
  return app;
}

const format1With = changes => ({
  ...format1,
  'leaveTime.trip': {
    version: 1,
    data: { ...format1['leaveTime.trip'].data, ...changes },
  },
});

describe('format 1', () => {
  test('opens whole, and again once it is stored anew', async () => {
    const { savedLeaveAt, etaAt, departedAt, ...trip } = withInstants(
      format1['leaveTime.trip'],
    );
    const whole = {
      hasDamagedRecords: false,
      trip: { ...trip, hasAlarm: false, isActivityDismissed: true },
      history: withInstants(format1['leaveTime.history']),
      settings: {
        ...format1['leaveTime.settings'].data,
        defaultHasAlarm: false,
      },
    };
    const app = await openedWith(format1);
    expect(app.seen).toMatchObject(whole);
    expect(app.look.history).toEqual(['expired', 'arrived', 'cancelled']);
    expect((await app.relaunch()).seen).toMatchObject(whole);
  });

  test("a running trip's alerts keep their ids, and ring once", async () => {
    const app = await openedWith(format1);
    expect([...app.phone.alerts.pending.keys()]).toEqual(
      format1['leaveTime.alerts'].data.map(alert => alert.systemRequestId),
    );
    await app.advanceTo(62);
    expect(app.rung).toEqual(['ready 50', 'leave 60']);
  });

  test('alerts that had rung do not ring again', async () => {
    const app = await openedWith(format1With({ state: 'leave' }), 61);
    await app.advanceTo(62);
    expect([app.look.state, app.rung]).toEqual(['leave', []]);
  });

  test('a trip on the way stays on the way', async () => {
    const app = await openedWith(
      format1With({
        state: 'onMyWay',
        readyAlertAt: null,
        leaveAlertAt: null,
        departedAt: '2027-02-10T08:55:00.000Z',
        etaAt: '2027-02-10T09:25:00.000Z',
      }),
      55,
    );
    expect(app.look).toMatchObject({ state: 'onMyWay', etaAt: 85 });
    await app.advanceTo(70);
    expect([app.look.state, app.rung]).toEqual(['onMyWay', []]);
  });

  test('a leave time that had moved still says so', async () => {
    const app = await openedWith(
      format1With({ savedLeaveAt: '2027-02-10T09:08:00.000Z' }),
    );
    expect(app.seen.trip.leaveShiftMin).toBe(-8);
  });
});

test('format 2 opens whole', async () => {
  const app = await openedWith(format2);
  expect(app.seen.trip).toEqual({
    ...withInstants(format2['leaveTime.trip']),
    isActivityDismissed: true,
  });
  expect(app.seen.history).toEqual(withInstants(format2['leaveTime.history']));
  expect(app.seen.settings).toEqual(format2['leaveTime.settings'].data);
  await app.advanceTo(57);
  expect(app.rung).toEqual(['ready 45.75', 'leave 55.75']);
  expect(app.alarmsRung).toEqual(app.rung);
});
