import { opened, SAVE, saved } from '../support/trips';

const starts = app =>
  app.calls.filter(call => call === 'liveActivity.start').length;

test('it carries the next phase, for when the app is not running', async () => {
  const app = await saved();
  expect(app.phone.liveActivity.running.state).toEqual({
    phase: 'relax',
    destinationName: 'Riverton Airport',
    targetAt: app.instantAt(50),
    leaveAt: app.instantAt(60),
    etaAt: null,
    lateMin: null,
    next: {
      at: app.instantAt(50),
      phase: 'getReady',
      targetAt: app.instantAt(60),
    },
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
