import { MINUTE } from '../../src/core/time/units';
import { NOTHING_LEFT, opened, SAVE, saved } from '../support/trips';

test('each phase starts with one alert, and the trip expires an hour after its deadline', async () => {
  const app = await saved();
  expect(app.look).toMatchObject({
    state: 'relax',
    readyAt: 50,
    leaveAt: 60,
    activity: 'relax',
  });
  await app.advanceTo(50);
  expect(app.look).toMatchObject({ state: 'getReady', activity: 'getReady' });
  await app.advanceTo(159.9);
  expect(app.look).toMatchObject({
    state: 'leave',
    activity: 'leave',
    lateMin: 99,
  });
  await app.advanceTo(160);
  expect(app.look).toMatchObject({ ...NOTHING_LEFT, history: ['expired'] });
  expect(app.said).toEqual([
    'Get ready: Leave at 10:00 for Riverton Airport.',
    'Leave now: Riverton Airport by 10:40.',
    'You still need to leave: You would reach Riverton Airport at 10:33, 3 min late with your 10 min buffer.',
    'You still need to leave: You would reach Riverton Airport at 10:38, 8 min late with your 10 min buffer.',
  ]);
});

test.each([
  ['the time to get ready', 45, ['ready 40.5', 'leave 45']],
  ['both times', 55, ['leave 40.5']],
])(
  'a jam that overtakes %s rings as soon as a second result agrees',
  async (_, drive, rung) => {
    const app = await saved({ at: 39, drive }, { at: 99 });
    expect(app.rung).toEqual(rung);
  },
);

test.each([
  [45, 'getReady', ['leave 5']],
  [35, 'leave', []],
])(
  'saving a trip due in %d minutes rings nothing for times past',
  async (deadline, state, rung) => {
    const app = await opened({ ...SAVE, save: { ...SAVE.save, deadline } });
    expect(app.look.state).toBe(state);
    await app.advanceTo(30);
    expect(app.rung).toEqual(rung);
  },
);

test.each([
  [25.1, 'leave', ['ready 50', 'leave 60']],
  [25, 'getReady', ['ready 50', 'leave 60', 'leave 65']],
])(
  'after leave, a drive of %d minutes gives %s',
  async (drive, state, rung) => {
    const app = await saved({ at: 61, drive }, { at: 64 });
    expect(app.look.state).toBe(state);
    await app.advanceTo(99);
    expect(app.rung).toEqual(rung);
  },
);

test('shifts count against the scheduled time, so small ones add up', async () => {
  const app = await saved({ at: 1, drive: 30.6 }, { at: 5 });
  expect(app.look).toMatchObject({ leaveAt: 59.4, leaveAlertAt: 60 });
  await app.steps({ at: 6, drive: 31.2 }, { at: 10 });
  expect(app.look).toMatchObject({ leaveAlertAt: 58.8, readyAlertAt: 48.8 });
  expect(app.calls).not.toContain('alerts.cancel');
});

test('an edit into the past withdraws the alerts without ringing', async () => {
  const app = await saved({ at: 10, edit: { deadline: 45 } }, { at: 70 });
  expect(app.look).toMatchObject({ state: 'leave', leaveAt: 5 });
  expect(app.rung).toEqual([]);
});

test('an edit stays on the way, and "Not left yet" arms the alerts', async () => {
  const app = await saved({ at: 10, do: 'onMyWay' });
  expect(app.look).toMatchObject({ readyAlertAt: null, leaveAlertAt: null });
  await app.steps({ at: 11, edit: {} });
  expect(app.look).toMatchObject({ state: 'onMyWay', leaveAlertAt: null });
  await app.steps({ at: 12, do: 'notLeft' });
  expect(app.look).toMatchObject({
    state: 'relax',
    etaAt: null,
    readyAlertAt: 50,
    leaveAlertAt: 60,
  });
});

test('alerts that rang while the app was dead do not ring again', async () => {
  const app = await saved(
    { at: 1, app: 'kill' },
    { at: 70, app: 'open' },
    { at: 99 },
  );
  expect(app.rung).toEqual(['ready 50', 'leave 60']);
});

test('a refused alert is shown, retried, and rings late rather than never', async () => {
  const app = await opened();
  app.phone.faults.alerts = 'fail';
  await app.steps(SAVE, { at: 62 });
  expect(app.seen.isAlertRefused).toBe(true);
  app.phone.faults = {};
  await app.advanceTo(62.5);
  expect(app.seen.isAlertRefused).toBe(false);
  expect(app.alerts.map(alert => alert.kind)).toEqual(['leave']);
});

test('allowing notifications during a trip sets its alerts at once', async () => {
  const app = await opened();
  app.phone.permissions.set({ notifications: 'denied' });
  await app.steps(SAVE, { at: 10 });
  app.phone.permissions.set({ notifications: 'granted' });
  await app.settle();
  expect(app.look).toMatchObject({ readyAlertAt: 50, leaveAlertAt: 60 });
});

test('an alert that lands after its trip was cancelled is withdrawn', async () => {
  const app = await opened();
  app.phone.faults.alerts = 20000;
  await app.steps(SAVE);
  app.phone.faults = {};
  await app.steps({ at: 0.1, do: 'cancel' }, { at: 1 });
  expect(app.look).toMatchObject(NOTHING_LEFT);
});

test('an alert moved later just before its write was lost is not taken for rung', async () => {
  const app = await saved();
  app.phone.storage.isFull = true;
  await app.steps(
    { at: 1, drive: 10 },
    { at: 6, app: 'kill' },
    { at: 62, drive: 30, app: 'open' },
  );
  expect(app.look).toMatchObject({
    state: 'leave',
    leaveAlertAt: null,
    readyAlertAt: null,
  });
  expect(app.rung).toEqual(['leave 62']);
});

test('a zone change rewords the alerts and keeps their instants', async () => {
  const app = await saved();
  app.phone.setRegional({ timeZone: 'Europe/London', uses24HourClock: false });
  await app.advanceTo(61);
  expect(app.rung).toEqual(['ready 50', 'leave 60']);
  expect(app.phone.alerts.delivered[0].body).toBe(
    'Leave at 9:00\u00a0AM for Riverton Airport.',
  );
});

test('setting the clock forward catches up at once', async () => {
  const app = await saved({ at: 1 });
  app.phone.setWallClockBy(54 * MINUTE);
  await app.advanceTo(60);
  expect(app.look.state).toBe('leave');
  expect(app.rung).toEqual(['ready 55', 'leave 60']);
});

test('setting the clock back steps back, arms the alerts again and keeps recalculating', async () => {
  const app = await saved({ at: 61 });
  app.phone.setWallClockBy(-60 * MINUTE);
  await app.steps({ at: 2, drive: 35 }, { at: 7 });
  expect(app.look).toMatchObject({
    state: 'relax',
    readyAlertAt: 45,
    leaveAlertAt: 55,
  });
});

test('setting the clock back a little sets the alert again without waiting for Maps', async () => {
  const app = await saved({ at: 61, maps: 'hang' });
  app.phone.setWallClockBy(-3 * MINUTE);
  await app.settle();
  expect(app.look).toMatchObject({ state: 'getReady', leaveAlertAt: 60 });
});

test('a relaunch leaves pending alerts alone, and updates the activity once', async () => {
  const app = await saved({ at: 1, app: 'kill' });
  app.calls.length = 0;
  await app.steps({ at: 2, app: 'open' });
  expect(app.calls.filter(call => /schedule|update/.test(call)).sort()).toEqual(
    ['liveActivity.update'],
  );
});
