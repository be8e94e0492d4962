import { driving, opened, SAVE, saved } from '../support/trips';

const onMyWay = async app =>
  (await app.outcomeOf(app.phone.say({ kind: 'onMyWay' }))).speech;
const locked = (...steps) => saved({ at: 0, app: 'background' }, ...steps);

test.each([
  [57, 10, '10:27, on time with your 10-minute buffer'],
  [67, 10, '10:37, 7 minutes late with your 10-minute buffer'],
  [61.2, 10, '10:32, 2 minutes late with your 10-minute buffer'],
  [57, 0, '10:27, on time'],
  [71, 0, '10:41, 1 minute late'],
])('at minute %d with a buffer of %d', async (at, buffer, outcome) => {
  const app = await opened({ ...SAVE, save: { ...SAVE.save, buffer } }, { at });
  expect(await onMyWay(app)).toBe(
    `You should reach Riverton Airport at ${outcome}.`,
  );
});

describe('after a change since the last result', () => {
  test.each([
    ['a jam', {}],
    ['a move', { away: 20250 }],
  ])('it waits for the recalculation of %s', async (_, change) => {
    const app = await locked({ at: 57, drive: 51.9, delaySec: 2, ...change });
    const speech = await onMyWay(app);
    app.phone.setMode('killed');
    expect(speech).toBe(
      'You should reach Riverton Airport at 10:49, 19 minutes late with your 10-minute buffer.',
    );
    expect(app.phone.liveActivity.running.state.lateMin).toBe(19);
  });

  test.each([
    ['Maps is slow', { at: 57, delaySec: 9 }],
    ['it is too soon to ask again', { at: 56.2 }],
    ['a much faster answer needs a second', { at: 57, drive: 10 }],
  ])('it calls the figure old when %s', async (_, step) => {
    const app = await locked({ drive: 52, ...step });
    expect(await onMyWay(app)).toMatch(
      /at 10:27, on time.* That uses the traffic from 09:56; I have nothing newer\.$/,
    );
    expect((app.minute - step.at) * 60).toBeLessThan(6);
  });

  test('the alerts go at once, however long the wait', async () => {
    const app = await locked({ at: 59.95, maps: 'hang' });
    await onMyWay(app);
    expect(app.minute).toBeGreaterThan(60);
    expect(app.rung).toEqual(['ready 50']);
  });

  test('a cold launch gives the new figure', async () => {
    const app = await saved(
      { at: 1, app: 'kill' },
      { at: 57, drive: 52, delaySec: 1 },
    );
    expect(await onMyWay(app)).toMatch(/at 10:50, 20 minutes late/);
  });

  test('a cancel during the wait is what it reports', async () => {
    const app = await locked({ at: 57, delaySec: 3 });
    const reply = app.phone.say({ kind: 'onMyWay' });
    await app.steps({ at: 57.02, do: 'cancel' });
    expect((await app.outcomeOf(reply)).speech).toBe(
      "I've cancelled your trip to Riverton Airport.",
    );
  });
});

describe('said again mid-drive', () => {
  const halfWay = () =>
    locked(
      { at: 57, do: 'onMyWay' },
      ...driving(57, 72, 20000, 10000),
      { at: 72, maps: 'offline' },
      ...driving(72, 75, 10000, 8000),
    );

  test('with no signal, the ETA stays and is called an estimate', async () => {
    const app = await halfWay();
    const { etaAt, departedAt } = app.seen.trip;
    expect(await onMyWay(app)).toBe(
      'You should reach Riverton Airport at 10:27, on time with your 10-minute buffer. ' +
        'Estimated from the distance. Traffic not updated since 10:12.',
    );
    expect(app.seen.trip).toMatchObject({ etaAt, departedAt });
  });

  test('with no position either, there is no verdict', async () => {
    const app = await halfWay();
    app.phone.positioning.hasReception = false;
    await app.advanceTo(85);
    const speech = await onMyWay(app);
    expect(speech).toMatch(
      /^You're on your way to Riverton Airport, but I can't tell when you'll arrive\. Can't find your position\./,
    );
    expect(speech).not.toMatch(/on time|late|Estimated/);
  });
});

test('at the destination, it says that the trip has ended', async () => {
  const app = await locked(...driving(0, 30, 20000, 0), { at: 35 });
  expect(await onMyWay(app)).toBe(
    'You are already at Riverton Airport, so the trip has ended.',
  );
  expect(app.look.history).toEqual(['arrived']);
});

test('at the destination with no position, it says only what it last saw', async () => {
  const app = await locked(...driving(0, 30, 20000, 0));
  app.phone.positioning.hasReception = false;
  await app.advanceTo(42);
  expect(await onMyWay(app)).toMatch(
    /^You were last seen at Riverton Airport\. Can't find your position\./,
  );
});

test('the way back from a walk is said to be by car', async () => {
  const app = await opened({ at: 0, away: 0 });
  await app.outcomeOf(
    app.phone.say({ kind: 'returnHere', deadline: app.instantAt(100) }),
  );
  await app.steps(...driving(0, 20, 0, 1500, { everySec: 60 }), {
    at: 32,
    drive: 2,
  });
  expect(await onMyWay(app)).toBe(
    'You should reach 1 Terminal Drive at 09:34 by car, on time.',
  );
});

describe("the alert's button", () => {
  const pressOn = (app, alert) => app.outcomeOf(app.phone.pressOnMyWay(alert));
  const leaveAlertOf = app =>
    app.phone.alerts.delivered.find(({ kind }) => kind === 'leave');

  test('sets off from a cold launch, and that is stored by the reply', async () => {
    const app = await saved({ at: 1, app: 'kill' }, { at: 61 });
    await pressOn(app, leaveAlertOf(app));
    expect(app.look.activity).toBe('onMyWay');
    expect((await app.relaunch()).look.state).toBe('onMyWay');
  });

  test('leaves a newer trip alone', async () => {
    const app = await saved({ at: 61, save: { ...SAVE.save, deadline: 200 } });
    expect((await pressOn(app, leaveAlertOf(app))).speech).toBe(
      'No trip is running',
    );
    expect(app.look).toMatchObject({ state: 'relax', leaveAlertAt: 160 });
  });
});
