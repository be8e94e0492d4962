import { opened, SAVE, saved } from '../support/trips';

const starts = app =>
  app.calls.filter(call => call === 'liveActivity.start').length;

test('it counts down to leaving, and turns red then with the app closed', async () => {
  const app = await saved({ at: 1, app: 'kill' });
  expect(app.phone.liveActivity.drawn).toEqual({
    phase: 'relax',
    destinationName: 'Riverton Airport',
    targetAt: app.instantAt(60),
    readyAt: app.instantAt(50),
    leaveAt: app.instantAt(60),
    deadline: app.instantAt(100),
    etaAt: null,
    lateMin: null,
    bufferMin: 10,
    isEstimate: false,
    next: { at: app.instantAt(60), phase: 'leave' },
  });
  await app.advanceTo(60);
  expect(app.look.lockScreen).toBe('leave');
});

test('on the way it marks an estimate, and drops its verdict once the app is gone', async () => {
  const app = await saved(
    { at: 55, do: 'onMyWay' },
    { at: 58, maps: 'offline', away: 18000 },
    { at: 59, app: 'kill' },
  );
  expect(app.phone.liveActivity.drawn).toMatchObject({
    isEstimate: true,
    lateMin: 0,
  });
  await app.advanceTo(64);
  expect(app.phone.liveActivity.drawn).toMatchObject({
    phase: 'onMyWay',
    etaAt: null,
    lateMin: null,
  });
});

describe.each([
  ['unnoticed', []],
  [
    'as a dismissal',
    [
      { at: 2, app: 'background' },
      { at: 3, app: 'open' },
    ],
  ],
])('once it has gone early, %s', (_, between) => {
  test.each([
    [{ edit: {} }, 'relax'],
    [{ save: SAVE.save }, 'relax'],
    [{ do: 'onMyWay' }, 'onMyWay'],
    [{ drive: 40, away: 30000 }, null],
  ])('%j leaves it as %s', async (step, activity) => {
    const app = await saved({ at: 1 });
    await app.phone.liveActivity.end();
    await app.steps(...between, { at: 4, ...step });
    expect(app.look.activity).toBe(activity);
  });
});

test('a relaunch adopts it', async () => {
  const app = await saved({ at: 1, app: 'kill' }, { at: 55, app: 'open' });
  expect([app.look.activity, starts(app)]).toEqual(['getReady', 1]);
});

describe('on a trip that is days away', () => {
  const farOff = { ...SAVE, save: { ...SAVE.save, deadline: 3000 } };

  test('it starts again on opening once its 8 hours ran out, and not in the background', async () => {
    const app = await opened(farOff, { at: 1, app: 'background' }, { at: 500 });
    expect(app.look.activity).toBeNull();
    await app.steps({ at: 501, app: 'open' });
    expect(app.look.activity).toBe('relax');
  });

  test('each opening renews it, until it would last to the deadline', async () => {
    const app = await opened(farOff);
    for (const at of [420, 2500, 2600, 2700])
      await app.steps(
        { at: app.minute + 1, app: 'background' },
        { at, app: 'open' },
      );
    expect(starts(app)).toBe(4);
    await app.steps({ at: 2701, app: 'kill' }, { at: 3000 });
    expect(app.look.lockScreen).toBe('leave');
  });

  test('it starts again if the app is open when they run out', async () => {
    const app = await opened(farOff, { at: 486 });
    expect([app.look.activity, starts(app)]).toEqual(['relax', 2]);
  });

  test('a dismissal holds, across relaunches and past 8 hours, and the trip goes on', async () => {
    const app = await opened(farOff, { at: 1, app: 'background' });
    await app.phone.liveActivity.end();
    await app.steps(
      { at: 2, app: 'open' },
      { at: 3, app: 'kill' },
      { at: 600, app: 'open' },
    );
    expect(app.look).toMatchObject({ activity: null, state: 'relax' });
  });
});

test('turning Live Activities on later shows it at the next opening', async () => {
  const app = await opened();
  app.phone.liveActivity.isEnabled = false;
  await app.steps(SAVE, { at: 20, app: 'background' });
  expect(starts(app)).toBe(1);
  app.phone.liveActivity.isEnabled = true;
  await app.steps({ at: 21, app: 'open' });
  expect(app.look.activity).toBe('relax');
});
