import { AccessibilityInfo } from 'react-native';
import { HOME } from '../../src/api/standin/places';
import {
  expectNoText,
  expectText,
  expectValue,
  ScreenPhone,
  shown,
} from '../support/screens';
import { SAVE } from '../support/trips';

test.each([
  ['2027-02-10T09:00:00+01:00', '09:30 today'],
  ['2027-02-10T23:41:00+01:00', '00:00 tomorrow'],
])(
  'at %s the deadline starts at the next full half hour',
  async (start, text) => {
    const app = await new ScreenPhone(start).show();
    await app.press('New trip');
    expectText(text);
  },
);

test('each error names its limit, keeps what was typed, and clears on an edit', async () => {
  const app = await shown();
  await app.press('New trip');
  await app.pickDeadline(-5);
  await app.type('Parking buffer (min)', '121');
  await app.type('Warning (min)', '2.5');
  await app.press('Save');
  [
    'Choose a destination',
    'The deadline must be later than now',
    'Enter whole minutes from 0 to 120',
  ].forEach(expectText);
  expectValue('Warning (min)', '2.5');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Not saved. Check the form.',
  );

  await app.type('Parking buffer (min)', ' 5 min');
  expectNoText('Enter whole minutes from 0 to 120');
  expectText('Enter whole minutes from 1 to 120');
  await app.pickDeadline(7 * 1440 + 1);
  await app.press('Save');
  expectText('The deadline must be within 7 days');
  expect(app.seen.trip).toBeNull();
});

test('replacing a trip asks first, and names it', async () => {
  const app = await shown(SAVE);
  await app.fillForm({ place: 'school' });
  await app.press('Save');
  expectText(/Your trip to Riverton Airport will be cancelled/);
  await app.press('Keep it');
  expect(app.look.history).toEqual([]);
  await app.press('Save');
  await app.press('Replace it');
  expect(app.seen).toMatchObject({
    trip: { destinationName: 'Maple Primary School' },
    history: [{ state: 'cancelled' }],
  });
});

test('Edit starts from the trip and changes it in place', async () => {
  const app = await shown(SAVE);
  await app.press('Edit');
  expectText('Leave at 10:00, get ready at 09:50');
  await app.type('Parking buffer (min)', '25');
  await app.press('Save');
  expectText('Leave at 09:45');
  expect(app.look).toMatchObject({ leaveAlertAt: 45, history: [] });
});

test('going back asks before dropping changes', async () => {
  const app = await shown();
  await app.fillForm();
  await app.press('Back');
  await app.press('Keep editing');
  expectValue('Parking buffer (min)', '10');
  await app.press('Back');
  await app.press('Discard');
  expectText('When must I leave?');
});

describe('the first save', () => {
  async function firstSave(allows) {
    const app = new ScreenPhone();
    app.phone.permissions.set({
      location: 'notAsked',
      notifications: 'notAsked',
    });
    Object.assign(app.phone.permissions.allows, allows);
    await app.show();
    await app.fillForm();
    expectText(/needs your location/);
    await app.press('Save');
    return app;
  }

  async function pass(app, ...titles) {
    for (const title of titles) {
      expectText(title);
      await app.press('Continue');
    }
  }

  test.each([
    [{}, 'Relax'],
    [{ always: false }, /only updates while the app is open/],
    [{ notifications: false }, /no alerts will fire/],
  ])(
    'asks in order, and with %j ends in a saved trip',
    async (allows, text) => {
      const app = await firstSave(allows);
      await pass(
        app,
        'Where are you starting?',
        'Keep up while locked',
        'Hear when to go',
      );
      expectText('Leave at 10:00');
      expectText(text);
    },
  );

  test('with location refused, keeps what was typed and asks for an origin', async () => {
    const app = await firstSave({ whileInUse: false });
    await pass(app, 'Where are you starting?', 'Hear when to go');
    expectText(/choose where you start$/);
    await app.pickPlace('Starting from', 'home');
    await app.press('Save');
    expectText('Leave at 10:00');
    expectText(/Location is off/);
    expect(app.seen.trip.originLat).toBe(HOME.lat);
  });
});
