import { driving, opened, SAVE, saved } from '../support/trips';

const offline = (...steps) =>
  saved({ at: 1, maps: 'offline', app: 'background' }, ...steps);

// From 20 km to 40 km adds 4.7 × (40^0.7 − 20^0.7) = 23.9 minutes.
const FURTHER_OUT = driving(2, 17, 20000, 40000);

test('driving away moves the alerts, and the drive is called an estimate', async () => {
  const app = await offline(...FURTHER_OUT, { at: 40 });
  expect(app.seen.trip.driveSource).toBe('estimate');
  expect(app.look.leaveAt).toBeCloseTo(36.1, 0);
  expect(app.alerts.map(({ kind }) => kind).slice(0, 2)).toEqual([
    'ready',
    'leave',
  ]);
  expect(Math.abs(app.alerts[1].at - 36.1)).toBeLessThan(1);
});

test('so it does on a return trip, which starts with no drive', async () => {
  const app = await opened(
    { ...SAVE, drive: 0, away: 0 },
    { at: 1, maps: 'offline' },
    ...driving(2, 17, 0, 20000),
    { at: 18 },
  );
  expect(app.look.leaveAt).toBeCloseTo(90 - 38.3, 0);
});

test('a way out that proves slow counts for as long as it took', async () => {
  const app = await offline(...driving(5, 15, 20000, 25000), { at: 16 });
  expect(Math.abs(app.look.leaveAt - 50)).toBeLessThan(1);
});

test('a relaunch does not add the estimate twice', async () => {
  const app = await offline(...FURTHER_OUT, { at: 18 });
  const { leaveAt } = app.look;
  await app.relaunch();
  await app.advanceTo(24);
  expect(app.look).toMatchObject({ leaveAt, stale: true });
});

test("the estimate gives way to Maps' next answer", async () => {
  const app = await offline(
    ...FURTHER_OUT,
    { at: 18, maps: 'ok', drive: 42 },
    { at: 24 },
  );
  expect(app.look).toMatchObject({ leaveAlertAt: 48, stale: false });
});

test('coming closer buys no time', async () => {
  const app = await offline(...driving(2, 17, 20000, 5000), { at: 61 });
  expect(app.rung).toEqual(['ready 50', 'leave 60']);
});

test('stuck on the way past the deadline, the ETA is ahead and late', async () => {
  const app = await offline(...driving(60, 75, 20000, 10000), { at: 105 });
  expect(app.look).toMatchObject({ state: 'onMyWay', stale: true });
  expect(app.look.etaAt).toBeGreaterThan(115);
  expect(app.look.lateMin).toBeGreaterThan(25);
});

test('saved before a flight, the alert rings after landing', async () => {
  const app = await opened(
    { ...SAVE, drive: 900, away: 1200000 },
    { at: 1, maps: 'offline', app: 'background' },
    { at: 56, maps: 'ok', drive: 30, away: 20000 },
    { at: 61 },
  );
  expect(app.rung).toEqual(['leave 60']);
});

test('getting there early rings nothing, and going home again restores the alerts', async () => {
  const there = driving(2, 17, 20000, 40);
  const stayed = await offline(...there, { at: 120 });
  expect([stayed.rung, stayed.look.history]).toEqual([[], ['arrived']]);
  const left = await offline(...there, ...driving(22, 37, 40, 20000), {
    at: 61,
  });
  expect(left.alerts.map(({ at }) => Math.floor(at))).toEqual([50, 60]);
});
