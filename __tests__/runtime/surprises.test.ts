import { saved } from '../support/trips';

test.each([
  [
    'a fix that jumps 20 km for a second',
    [
      { at: 42, drive: 60, away: 40000 },
      { at: 42.02, drive: 30, away: 20000 },
    ],
  ],
  [
    'a fix that jumps to the destination for a second',
    [
      { at: 52, drive: 0, away: 0 },
      { at: 52.02, drive: 30, away: 20000 },
    ],
  ],
  [
    'one answer ten times too long',
    [
      { at: 9.9, drive: 300 },
      { at: 10.1, drive: 30 },
    ],
  ],
  [
    'one answer of zero, and then a kill',
    [
      { at: 9.9, drive: 0 },
      { at: 10.1, app: 'kill' },
    ],
  ],
])('%s leaves the alerts as they were', async (_, steps) => {
  const app = await saved(...steps, { at: 61 });
  expect(app.rung).toEqual(['ready 50', 'leave 60']);
});

test('a real jam rings once it is borne out, and the colour waits with it', async () => {
  const app = await saved({ at: 9.9, drive: 85 }, { at: 10.4 });
  expect([app.look.state, app.rung]).toEqual(['relax', []]);
  await app.advanceTo(11);
  expect([app.look.state, app.rung]).toEqual(['leave', ['leave 10.5']]);
});

test('killed before it can ask again, it rings after 45 seconds', async () => {
  const app = await saved(
    { at: 9.9, drive: 85 },
    { at: 10.1, app: 'kill' },
    { at: 70 },
  );
  expect(app.rung).toEqual(['leave 10.75']);
});

test('a jam that really clears counts with the second answer', async () => {
  const app = await saved({ at: 9.9, drive: 15 }, { at: 10.4 });
  expect(app.look.leaveAlertAt).toBe(60);
  await app.advanceTo(10.5);
  expect(app.look.leaveAlertAt).toBe(75);
});
