import { NOTHING_LEFT, opened, SAVE, saved } from '../support/trips';

const outcome = app => app.seen.history[0]?.outcomeMinutesEarly;

test.each([
  [149, 100, 15],
  [151, 10, undefined],
  [20, 101, undefined],
])(
  'on the way, a fix %d m off and accurate to %d m',
  async (away, accuracy, minutesEarly) => {
    const app = await saved(
      { at: 60, do: 'onMyWay' },
      { at: 85, away, accuracy },
    );
    expect(outcome(app)).toBe(minutesEarly);
  },
);

test('the ETA leaves out the buffer, and lateness counts it, rounded up', async () => {
  const app = await saved({ at: 60.1, do: 'onMyWay' });
  expect(app.look).toMatchObject({ etaAt: 90.1, lateMin: 1 });
  expect(app.phone.liveActivity.running.state).toMatchObject({
    phase: 'onMyWay',
    etaAt: app.instantAt(91),
    lateMin: 1,
    next: { at: app.instantAt(66.1), phase: 'onMyWay' },
  });
});

test('"I\'m here" ends the trip wherever the phone is', async () => {
  const app = await saved({ at: 60, do: 'onMyWay' }, { at: 103.5 });
  await app.commands.markArrived();
  expect(app.look).toMatchObject({ ...NOTHING_LEFT, history: ['arrived'] });
  expect(outcome(app)).toBe(-4);
});

test('without the tap it takes 2 minutes inside, and counts from getting there', async () => {
  const app = await saved({ at: 88, drive: 0, away: 30 }, { at: 89.9 });
  expect(app.look.history).toEqual([]);
  await app.advanceTo(90);
  expect(outcome(app)).toBe(12);
});

test('driving past is not arriving', async () => {
  const app = await saved(
    { at: 80, away: 30 },
    { at: 81, away: 600 },
    { at: 82, away: 30 },
    { at: 83.9 },
  );
  expect(app.look.history).toEqual([]);
});

test('waiting there from long before arrives only 15 minutes ahead of time', async () => {
  const app = await saved({ at: 10, drive: 0, away: 30 }, { at: 74.9 });
  expect(app.look).toMatchObject({ history: [], leaveAlertAt: 90 });
  await app.advanceTo(75);
  expect(app.look.history).toEqual(['arrived']);
});

test('where the phone was before a suspension never ends a trip', async () => {
  const app = await saved(
    { at: 70, drive: 0, away: 30 },
    { at: 73, app: 'suspend' },
    { at: 74, drive: 5, away: 3000 },
    { at: 76, app: 'open' },
  );
  expect(app.look).toMatchObject({ history: [], leaveAlertAt: 85 });
});

test('a trip that never left keeps its alerts, and arrives at the deadline', async () => {
  const app = await opened({ ...SAVE, drive: 0, away: 0 }, { at: 99.9 });
  expect(app.rung).toEqual(['ready 80', 'leave 90']);
  await app.advanceTo(100);
  expect(outcome(app)).toBe(0);
});
