import { PLACES } from '../../src/api/standin/places';
import { NOTHING_LEFT, SAVE, saved, TestPhone } from '../support/trips';

/** The app is not running, as when Siri is asked on a locked phone. */
const cold = (changes = {}) =>
  new TestPhone().steps({ at: 0, drive: 30, away: 20000, ...changes });
const say = (app, request) => app.outcomeOf(app.phone.say(request));
const start = (app, changes = {}) => ({
  kind: 'start',
  place: 'the Airport',
  deadline: app.instantAt(100),
  ...changes,
});
const speech = async (app, request) => (await say(app, request)).speech;

test('a cold start replies only after the trip, its alerts and its activity are on the phone', async () => {
  const app = await cold();
  const reply = await app.phone.say(start(app));
  app.phone.setMode('killed');
  expect(reply).toEqual({
    kind: 'done',
    speech: 'Leave at 10:10 to reach Riverton Airport by 10:40.',
  });
  expect(app.look).toMatchObject({
    readyAlertAt: 55,
    leaveAlertAt: 70,
    activity: 'relax',
  });
  expect((await app.relaunch()).seen.trip.createdVia).toBe('voice');
});

test.each([
  [
    23,
    'Leave now for Riverton Airport, due at 09:23. You would arrive at 09:30, 7 minutes late.',
  ],
  [
    30,
    'Leave now for Riverton Airport, due at 09:30. You would arrive at 09:30, on time.',
  ],
  [
    1260,
    'Leave at 05:30 tomorrow to reach Riverton Airport by 06:00 tomorrow.',
  ],
])('a deadline in %d minutes', async (minutes, expected) => {
  const app = await cold();
  expect(
    await speech(app, start(app, { deadline: app.instantAt(minutes) })),
  ).toBe(expected);
});

test.each([
  [{ place: 'Atlantis' }, 'place', "I couldn't find Atlantis. Where to?"],
  [
    { place: 'x'.repeat(201) },
    'place',
    'That is too long for a place name. Where to?',
  ],
  [{ deadline: 0 }, 'deadline', 'That time has already passed. By when?'],
  [{ deadline: 4e12 }, 'deadline', 'That is more than 7 days away. By when?'],
])('asks again (%#)', async (changes, field, expected) => {
  const app = await cold();
  expect(await say(app, start(app, changes))).toEqual({
    kind: 'askAgain',
    field,
    speech: expected,
  });
  expect(app.look).toMatchObject(NOTHING_LEFT);
});

test.each([
  [{ maps: 'offline' }, /can't reach Apple Maps/],
  [{ maps: 'noRoute' }, /no driving route/],
  [{ location: 'denied' }, /need your location/],
  [{ location: 'whileInUse' }, /can't find where you are/],
])('with %j it says why no trip started', async (changes, expected) => {
  const app = await cold(changes);
  expect(await speech(app, start(app))).toMatch(expected);
  expect(app.look).toMatchObject(NOTHING_LEFT);
});

test('no trip starts after Siri has stopped waiting', async () => {
  const app = await cold({ delaySec: 9 });
  expect(await speech(app, start(app))).toMatch(/haven't started a trip/);
  expect(app.minute).toBeLessThan(20 / 60);
  await app.steps({ at: 1, app: 'open' }, { at: 2 });
  expect(app.look).toMatchObject(NOTHING_LEFT);
});

test('it warns when no alert will ring', async () => {
  const app = await cold();
  app.phone.permissions.set({ notifications: 'notAsked' });
  expect(await speech(app, start(app))).toMatch(
    /^Leave at 10:10.*no alerts will fire/,
  );
});

test('it asks before replacing a trip', async () => {
  const app = await saved();
  const request = start(app, { place: 'school' });
  const { kind, speech: question, replaceTripId } = await say(app, request);
  expect([kind, question]).toEqual([
    'confirm',
    'You have a trip to Riverton Airport running. Replace it?',
  ]);
  expect(app.look).toMatchObject({ leaveAlertAt: 60, history: [] });
  await say(app, { ...request, replaceTripId });
  expect(app.seen).toMatchObject({
    trip: { destinationName: 'Maple Primary School' },
    history: [{ state: 'cancelled' }],
  });
});

test.each([
  ['ok', '77 Market Street'],
  ['offline', 'Saved spot'],
  ['hang', 'Saved spot'],
])('return here, with Maps %s, is named %s', async (maps, name) => {
  const app = await cold({ maps });
  const { lat, lng } = PLACES.find(place => place.name.startsWith('Lantern'));
  app.phone.positioning.moveTo({ lat, lng });
  expect(
    await speech(app, { kind: 'returnHere', deadline: app.instantAt(100) }),
  ).toBe(
    `Leave at 10:40 to reach ${name} by 10:40. That is timed by car, and moves earlier as you go further away.`,
  );
  expect(app.seen.trip).toMatchObject({
    createdVia: 'returnHere',
    driveSec: 0,
    destLat: lat,
    destLng: lng,
  });
  expect(app.requests).toEqual([]);
});

test('return here refuses a vague fix', async () => {
  const app = await cold({ accuracy: 1500 });
  expect(
    await speech(app, { kind: 'returnHere', deadline: app.instantAt(100) }),
  ).toMatch(/can't find where you are/);
});

test('return here refuses an approximate position', async () => {
  const app = await cold();
  app.phone.permissions.set({ isLocationPrecise: false });
  expect(
    await speech(app, { kind: 'returnHere', deadline: app.instantAt(100) }),
  ).toMatch(/precise location/);
});

test.each(['cancel', 'onMyWay'])(
  '%s with no trip, or one that expired meanwhile',
  async kind => {
    expect(await speech(await cold(), { kind })).toBe('No trip is running');
    expect(
      await speech(await saved({ at: 1, app: 'suspend' }, { at: 500 }), {
        kind,
      }),
    ).toBe('No trip is running');
  },
);

describe('at the same time as something else', () => {
  test('two starts leave one trip, and the other is told', async () => {
    const app = await cold({ delaySec: 2 });
    const both = Promise.all([
      app.phone.say(start(app)),
      app.phone.say(start(app, { place: 'school' })),
    ]);
    const [first, second] = await app.outcomeOf(both);
    expect([first.speech, second.speech]).toEqual([
      expect.stringMatching(/^Another trip/),
      expect.stringMatching(/Maple/),
    ]);
    expect([app.phone.alerts.pending.size, app.look.history]).toEqual([2, []]);
  });

  test('a start overtakes a slow save from the form', async () => {
    const app = await cold({ app: 'open', delaySec: 8 });
    const form = app.commands.saveTrip(app.request());
    await app.steps({ at: 0.01, delaySec: 0 });
    await say(app, start(app, { place: 'school' }));
    expect(await app.outcomeOf(form)).toEqual({ kind: 'overtaken' });
    expect(app.seen.trip.destinationName).toBe('Maple Primary School');
  });

  test('a cancel during a slow edit is not undone by it', async () => {
    const app = await saved({ at: 1, delaySec: 8, edit: { deadline: 150 } });
    await say(app, { kind: 'cancel' });
    await app.advanceTo(2);
    expect(app.look).toMatchObject({ ...NOTHING_LEFT, history: ['cancelled'] });
  });

  test('on my way during a slow edit keeps both', async () => {
    const app = await saved({
      at: 1,
      delaySec: 8,
      edit: { ...SAVE.save, deadline: 150 },
    });
    await say(app, { kind: 'onMyWay' });
    await app.advanceTo(2);
    expect(app.seen.trip).toMatchObject({
      state: 'onMyWay',
      deadline: app.instantAt(150),
    });
    expect(app.look.leaveAlertAt).toBeNull();
  });
});
