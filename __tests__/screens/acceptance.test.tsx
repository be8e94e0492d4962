import { screen } from '@testing-library/react-native';
import {
  expectCardColour,
  expectNoText,
  expectText,
  GREEN,
  RED,
  shown,
  YELLOW,
} from '../support/screens';
import { NOTHING_LEFT, SAVE } from '../support/trips';

async function paste(app, text) {
  app.phone.clipboard = { kind: 'text', text };
  await app.press('New trip');
  await app.press('Paste confirmation');
  await app.press('Use');
}

test('1. a fresh install shows the empty state and no history', async () => {
  const app = await shown();
  expectText('New trip');
  await app.press('History');
  expectText('No trips yet');
});

test('2. the preview and Home show leave = deadline − drive − buffer, in green', async () => {
  const app = await shown();
  await app.fillForm({ deadline: 120, buffer: '10', warning: '15' });
  expectText('Leave at 10:20, get ready at 10:05');
  await app.press('Save');
  expectText('Leave at 10:20');
  expect(screen.getByLabelText('Get ready, 10:05')).toBeOnTheScreen();
  expectCardColour(GREEN);
  expect(app.seen.trip.createdVia).toBe('form');
});

test('3. moving 5 km further makes leave earlier and moves the alerts', async () => {
  const app = await shown();
  app.phone.maps.quote = null;
  await app.live(SAVE);
  expectText('Leave at 09:59');
  await app.live({ at: 1, away: 25000 }, { at: 2 });
  expectText('Leave at 09:52');
  expectText('Leave time moved 7 min earlier');
  expect(app.look.leaveAlertAt).toBeCloseTo(52.1, 1);
  expect(app.look.readyAlertAt).toBeCloseTo(42.1, 1);
});

test('4. the yellow alert fires and the card turns yellow', async () => {
  const app = await shown(SAVE, { at: 49 });
  expectText('1m 00s');
  await app.live({ at: 50 });
  expect(app.rung).toEqual(['ready 50']);
  expectCardColour(YELLOW);
});

test('5. in airplane mode the leave alert still fires, with a stale-traffic note', async () => {
  const app = await shown(SAVE, { at: 6, maps: 'offline' });
  await app.live({ at: 63 });
  expect(app.rung).toEqual(['ready 50', 'leave 60']);
  expectCardColour(RED);
  expectText('Leave now');
  expectText('You are 3 min late');
  expectText('Traffic not updated since 09:05');
  expectText('Live traffic · Updated 58 min ago');
});

test('7. on my way shows the ETA against the deadline, and no more alerts come', async () => {
  const app = await shown(SAVE, { at: 45 });
  await app.press('On my way');
  expectText('10:15');
  expectText('On time');
  expectText('Due 10:40 · 15 min to spare');
  await app.live({ at: 66 });
  expectText('5 min late');
  expectNoText('On time');
  expect([app.rung, app.phone.alerts.pending.size]).toEqual([[], 0]);
});

test('8. a pasted booking for tomorrow fills the address and the time', async () => {
  const app = await shown();
  await paste(
    app,
    'See you tomorrow at 10:30.\r\n1420 Harbour Street, Riverton',
  );
  expectText('1420 Harbour Street, Riverton');
  expectText('10:30 tomorrow');
  await app.press('Save');
  expect(app.seen.trip).toMatchObject({
    createdVia: 'paste',
    deadline: Date.parse('2027-02-11T10:30+01:00'),
  });
});

test('9. a pasted booking for next week fills the address and leaves the time empty', async () => {
  const app = await shown();
  await paste(
    app,
    'See you on 17 February 2027 at 10:30.\n1420 Harbour Street, Riverton',
  );
  expectText('1420 Harbour Street, Riverton');
  expectText('Choose a time');
  await app.press('Save');
  expectText('Choose when you must arrive');
});

test('10. a voice start speaks the leave time, and Home shows the trip', async () => {
  const app = await shown();
  let reply;
  await app.after(async () => {
    reply = await app.phone.say({
      kind: 'start',
      place: 'airport',
      deadline: Date.parse('2027-02-10T18:00+01:00'),
    });
  });
  expect(reply.speech).toBe(
    'Leave at 17:30 to reach Riverton Airport by 18:00.',
  );
  expectText('Leave at 17:30');
});

test('11. a voice cancel ends the activity and location, and history has the trip', async () => {
  const app = await shown(SAVE);
  await app.after(() => app.phone.say({ kind: 'cancel' }));
  expect(app.look).toMatchObject(NOTHING_LEFT);
  expect(app.phone.positioning.relaunchesOnMove).toBe(false);
  await app.press('History');
  expect(
    screen.getByRole('button', {
      name: 'Repeat Riverton Airport, due 10:40, Cancelled',
    }),
  ).toBeOnTheScreen();
});

test('12. choosing Waze opens it with the coordinates', async () => {
  const app = await shown(SAVE);
  await app.press('Open in maps');
  expectNoText('OsmAnd');
  await app.press('Waze');
  expect(app.phone.links.opened).toEqual([
    'waze://?ll=40.620000,-74.930000&navigate=yes',
  ]);
});
