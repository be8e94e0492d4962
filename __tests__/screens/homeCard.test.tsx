import { screen, within } from '@testing-library/react-native';
import {
  expectCardColour,
  expectNoText,
  expectText,
  GREEN,
  RED,
  shown,
} from '../support/screens';
import { driving, SAVE } from '../support/trips';

const BUFFER = 'with your 10 min buffer';

const saveWith = changes => ({ ...SAVE, save: { ...SAVE.save, ...changes } });
const card = () => screen.getByTestId('phase-card');
const expectPhase = name =>
  expect(within(card()).getByRole('heading')).toHaveTextContent(name);
const expectRow = label =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
const expectLastLines = lines =>
  expect(card()).toHaveTextContent(new RegExp(`${lines.join('')}$`));

describe('early at the destination', () => {
  const arrivedEarly = () =>
    shown(saveWith({ warning: 30 }), ...driving(0, 30, 20000, 0), { at: 40 });

  test('it says so, and stays green past the get-ready time', async () => {
    const app = await arrivedEarly();
    expectPhase("You're there");
    await app.live({ at: 65 });
    expect([app.look.state, app.rung]).toEqual(['getReady', []]);
    expectPhase("You're there");
    expectCardColour(GREEN);
    expectRow("35 minutes until you're due");
    expectNoText(/Get ready|Leave at/);
  });

  test('driving off again brings the leave time back', async () => {
    const app = await arrivedEarly();
    await app.live(...driving(40, 46, 0, 4000), { at: 47 });
    expectPhase('Relax');
    expectText('Leave at 10:24');
  });

  test('with no position, it no longer claims to know', async () => {
    const app = await arrivedEarly();
    app.phone.positioning.hasReception = false;
    await app.live({ at: 50 });
    expectPhase('Last seen there');
  });

  test('a trip that starts there has not arrived', async () => {
    await shown({ ...SAVE, away: 0, drive: 0 });
    expectPhase('Relax');
  });
});

test('an estimate is marked in every phase, until Maps answers', async () => {
  const app = await shown(
    SAVE,
    { at: 1, maps: 'offline' },
    ...driving(1, 16, 20000, 30000),
  );
  for (const [at, phase] of [
    [17, 'Relax'],
    [app.look.readyAlertAt, 'Get ready'],
    [app.look.leaveAlertAt, 'Leave'],
  ]) {
    await app.live({ at });
    expectPhase(phase);
    expectText('Estimated from the distance Traffic not updated since 09:00');
    expectRow(/^Drive, about 4\d min$/);
  }
  await app.press('On my way');
  expectRow(/^10:3\d estimated arrival$/);
  expectText(/^Estimated from the distance/);

  await app.live({ at: 50, maps: 'ok' }, { at: 55 });
  expectText('expected arrival');
  expectNoText(/estimate/i);
});

describe('half an answer', () => {
  test('is not called "not updated" when it has just moved the leave time', async () => {
    await shown(SAVE, { at: 1, maps: 'noExpected', drive: 32 }, { at: 5 });
    expectText('Leave at 09:58');
    expectText('Traffic only partly updated The drive may take longer');
  });

  test('that cannot be used leaves the old figure called old', async () => {
    await shown(SAVE, { at: 1, maps: 'noExpected', drive: 28 }, { at: 12 });
    expectText('Leave at 10:00');
    expectText('Traffic only partly updated Traffic not updated since 09:00');
  });
});

test.each([
  ['always', 'No traffic yet, using your 45 min'],
  ['denied', 'Traffic not checked, using your 45 min'],
])('a manual drive with location %s', async (location, note) => {
  await shown(
    { ...saveWith({ manualDrive: 45 }), maps: 'offline', location },
    { at: 20 },
  );
  expectText(note);
});

describe('in red', () => {
  test.each([
    [10, 60.5, ['Arrive at 10:30', 'if you leave now']],
    [
      10,
      63.5,
      ['You are 3 min late', BUFFER, 'Arrive at 10:33 if you leave now'],
    ],
    [0, 73.5, ['You are 3 min late', 'Arrive at 10:43 if you leave now']],
  ])(
    'with a buffer of %d at minute %d, the arrival adds up',
    async (buffer, at, lines) => {
      await shown(saveWith({ buffer }), { at });
      expectLastLines(lines);
    },
  );

  test('easing traffic puts no leave time ahead, and claims no move', async () => {
    const app = await shown(
      SAVE,
      { at: 60.5, drive: 27, app: 'background' },
      { at: 61, app: 'open' },
    );
    expect(app.look.leaveAt).toBe(63);
    expectCardColour(RED);
    expectRow('Leave, 10:00');
    expectText('Arrive at 10:28');
    expectNoText(/10:03|moved/);
  });
});

describe('on the way', () => {
  test.each([
    [10, 45, ['On time', BUFFER, 'Due 10:40 · 15 min to spare']],
    [10, 60, ['On time', BUFFER, 'Due 10:40']],
    [10, 67, ['7 min late', BUFFER, 'Due 10:40']],
    [0, 72, ['2 min late', 'Due 10:40']],
  ])(
    'a buffer of %d is named at minute %d if it counts',
    async (buffer, at, lines) => {
      await shown(saveWith({ buffer }), { at, do: 'onMyWay' });
      expectLastLines(lines);
    },
  );

  test('with no ETA there is no verdict, until a position brings one', async () => {
    const app = await shown(SAVE, { at: 57, do: 'onMyWay' });
    app.phone.positioning.hasReception = false;
    await app.live({ at: 63 });
    expectText('On time');
    await app.live({ at: 63.1 });
    expectText('Arrival unknown');
    expectRow('Drive left, Unknown');
    expectNoText(/On time|late|spare|10:27/);

    app.phone.positioning.hasReception = true;
    await app.live({ at: 64, away: 19000, drive: 28 }, { at: 64.1 });
    expectText('2 min late');
  });
});

test('the shift line tells the latest move', async () => {
  const app = await shown(SAVE, { at: 1, drive: 42 }, { at: 10 });
  expectText('Leave time moved 12 min earlier');
  await app.live({ at: 11, drive: 34 }, { at: 30 });
  expectText('Leave time moved 8 min later');
});

describe('the card names the minute of the pending alert', () => {
  test('after a shift too small to move it', async () => {
    const app = await shown(SAVE, { at: 1, drive: 30.5 }, { at: 6 });
    expect(app.look).toMatchObject({ leaveAt: 59.5, leaveAlertAt: 60 });
    expectText('Leave at 10:00');
    for (const row of ['Get ready, 09:50', 'Leave, 10:00', 'Drive, 30 min'])
      expectRow(row);
    expectNoText(/moved/);
  });

  test('while a surprise waits for its second answer', async () => {
    const app = await shown(SAVE, { at: 1, drive: 300 }, { at: 5 });
    expect(app.look.leaveAlertAt).toBe(5.75);
    expectText('Leave at 09:05');
    expectRow('Leave, 09:05');
  });
});

test('Siri and the card give the same minutes', async () => {
  const app = await shown(SAVE, { at: 61.4, drive: 32.3 });
  let reply;
  await app.after(async () => {
    reply = await app.outcomeOf(app.phone.say({ kind: 'onMyWay' }));
  });
  expect(reply.speech).toMatch('at 10:34, 4 minutes late');
  expectRow('10:34 expected arrival');
  expectText('4 min late');
});

test('an arrival that nobody saw has no figure, here or in History', async () => {
  const app = await shown(
    { ...SAVE, location: 'whileInUse' },
    { at: 55, do: 'onMyWay' },
    { at: 56, app: 'background' },
    { at: 85, away: 0, drive: 0 },
    { at: 141, app: 'open' },
  );
  expectText('Arrived');
  await app.press('History');
  expect(
    screen.getByRole('button', {
      name: 'Repeat Riverton Airport, due 10:40, Arrived',
    }),
  ).toBeOnTheScreen();
});
