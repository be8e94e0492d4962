import {
  expectNoText,
  expectText,
  expectValue,
  shown,
  shownWith,
} from '../support/screens';
import { SAVE } from '../support/trips';

describe('the preview', () => {
  test('follows the buffer and the warning without waiting for Maps', async () => {
    const app = await shown();
    await app.fillForm();
    await app.live({ at: 0, maps: 'hang' });
    await app.type('Parking buffer (min)', '20');
    await app.type('Warning (min)', '5');
    expectText('Leave at 09:50, get ready at 09:45');
  });

  test('offers a tenth of the drive as a buffer', async () => {
    const app = await shown({ at: 0, drive: 61 });
    await app.fillForm({ buffer: '0' });
    await app.press('Use a 7 min buffer for delays');
    expectValue('Parking buffer (min)', '7');
    expectNoText(/buffer for delays/);
  });

  test('says when the time to leave has passed', async () => {
    const app = await shown();
    await app.fillForm({ deadline: 33 });
    expectText('The time to leave has already passed. You are 7 min late.');
  });
});

test('a short drive is still offered a 5 minute buffer', async () => {
  const app = await shown({ at: 0, drive: 8 });
  await app.fillForm({ buffer: '0' });
  expectText('Use a 5 min buffer for delays');
});

test('an edit on the way promises no leave time, since no alert will ring', async () => {
  const app = await shown(SAVE, { at: 45, do: 'onMyWay' });
  await app.press('Edit');
  await app.pickDeadline(300);
  expectText(/^You stay on your way/);
  expectNoText(/^Leave at/);
  await app.press('Save');
  expect(app.look).toMatchObject({ state: 'onMyWay', leaveAlertAt: null });
});

describe('on a fresh install the preview offers to ask for location', () => {
  async function asked(isAllowed) {
    const app = await shownWith({ location: 'notAsked' });
    app.phone.permissions.allows.whileInUse = isAllowed;
    await app.fillForm();
    await app.press('Use my location now');
    return app;
  }

  test('then shows the times, and leaves Always to Save', async () => {
    const app = await asked(true);
    expectText('Leave at 10:00, get ready at 09:50');
    await app.press('Save');
    expectText('Keep up while locked');
  });

  test('and its drive outlasts the permission pages with no signal', async () => {
    const app = await asked(true);
    await app.after(() =>
      app.phone.permissions.set({ notifications: 'notAsked' }),
    );
    await app.live({ at: 5, maps: 'offline' });
    for (const label of ['Save', 'Continue', 'Continue'])
      await app.press(label);
    expect(app.look.leaveAlertAt).toBe(60);
  });

  test('and after a refusal asks for an origin', async () => {
    const app = await asked(false);
    await app.pickPlace('Starting from', 'home');
    expectText('Leave at 10:00, get ready at 09:50');
  });
});

describe('a form left open', () => {
  async function leftOpen(...steps) {
    const app = await shown();
    await app.fillForm();
    for (const step of steps) await app.live(step);
    return app;
  }

  test('follows the traffic, and saves what it last showed', async () => {
    const app = await leftOpen({ at: 20, drive: 50 });
    expectText('Leave at 09:40, get ready at 09:30');
    await app.live({ at: 20.5, drive: 52 });
    await app.press('Save');
    expect(app.look.leaveAlertAt).toBe(40);
    await app.live({ at: 22 });
    expect(app.look.leaveAlertAt).toBe(38);
  });

  test('follows the position', async () => {
    const app = await leftOpen();
    app.phone.maps.quote = null;
    await app.live({ at: 20, away: 25000 });
    expectText('Leave at 09:52, get ready at 09:42');
  });

  test.each([
    ['a new trip', []],
    ['an edit', [SAVE]],
  ])(
    'has a move just before Save followed within a minute, for %s',
    async (_, steps) => {
      const app = await shown(...steps);
      if (steps.length > 0) await app.press('Edit');
      else await app.fillForm();
      await app.live({ at: 0.1, away: 21000, drive: 32 });
      await app.press('Save');
      expect(app.look.leaveAlertAt).toBe(60);
      await app.live({ at: 1 });
      expect(app.look.leaveAlertAt).toBe(58);
    },
  );

  test('calls its drive old when the signal goes, and saves it as old', async () => {
    const app = await leftOpen({ at: 10, maps: 'offline' }, { at: 20 });
    expectText('Leave at 10:00, get ready at 09:50');
    expectText('Traffic not updated since 09:00');
    expectNoText(/Live traffic/);
    await app.press('Save');
    expect(app.look).toMatchObject({ leaveAlertAt: 60, stale: true });
  });

  test('counts the distance moved with no signal', async () => {
    const app = await leftOpen({ at: 20, maps: 'offline', away: 30000 });
    expectText('Leave at 09:47, get ready at 09:37');
    expectText('43 min drive · Estimate');
    await app.press('Save');
    expect(Math.floor(app.look.leaveAlertAt)).toBe(47);
  });

  test('says when the position has gone', async () => {
    const app = await leftOpen();
    app.phone.positioning.hasReception = false;
    await app.live({ at: 20 });
    await app.live({ at: 20.5 });
    expectText('Timed from where you last were');
  });

  test('asks nothing in the background, and is old on return until Maps answers', async () => {
    const app = await leftOpen({ at: 0, app: 'background' });
    app.calls.length = 0;
    await app.live({ at: 19, drive: 50, delaySec: 5 });
    expect(app.calls).toEqual([]);
    await app.live({ at: 20, app: 'open' });
    expectText('30 min drive · Old traffic');
    await app.live({ at: 20.2 });
    expectText('50 min drive · Live traffic');
  });

  test('does not pass off the traffic for one deadline as that for another', async () => {
    const app = await leftOpen({ at: 0, expected: 55, delaySec: 2 });
    await app.pickDeadline(1440);
    expectText('30 min drive · Checking traffic…');
    await app.press('Save');
    await app.live({ at: 0.1 });
    expect(app.seen.trip.driveSec).toBe(55 * 60);
  });
});
