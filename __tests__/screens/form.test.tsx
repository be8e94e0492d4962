import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { HOME } from '../../src/api/standin/places';
import {
  expectNoText,
  expectText,
  ScreenPhone,
  shown,
} from '../support/screens';
import { SAVE } from '../support/trips';

const expectValue = (label, value) =>
  expect(screen.getByLabelText(label)).toHaveDisplayValue(value);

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

describe('place search', () => {
  test('waits for a pause in the typing, and searches near the phone', async () => {
    const app = await shown();
    const search = jest.spyOn(app.phone.maps, 'search');
    await app.press('New trip');
    for (const text of ['a', 'ai'])
      await fireEvent.changeText(screen.getByLabelText('Destination'), text);
    await app.type('Destination', '  AIR\u00a0');
    expect(search.mock.calls).toEqual([
      ['AIR', expect.objectContaining(app.phone.positioning.place)],
    ]);
  });

  test('drops an older answer that arrives later', async () => {
    const app = await shown({ at: 0, delaySec: 5 });
    await app.press('New trip');
    await app.type('Destination', 'airport');
    expectText('Searching…');
    await app.live({ at: 0, delaySec: 0 });
    await app.type('Destination', 'school');
    await app.live({ at: 0.2 });
    expectText('Maple Primary School');
    expectNoText('Riverton Airport');
  });

  test('says when there is no connection, and when nothing is found', async () => {
    const app = await shown({ at: 0, maps: 'offline' });
    await app.press('New trip');
    await app.type('Destination', 'zzz');
    expectText("Can't search; check connection");
    await app.live({ at: 0, maps: 'ok' });
    await app.press('Try again');
    expectText(/^Nothing found/);
  });
});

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

test.each([
  ['offline', "Can't get a drive time; check connection"],
  ['noRoute', 'No driving route to this place'],
])('with Maps %s, Save offers manual minutes', async (maps, message) => {
  const app = await shown();
  await app.fillForm();
  await app.live({ at: 0, maps });
  await app.press('Save');
  expectText(message);
  await app.type('Drive time (min)', '601');
  await app.press('Save');
  expectText('Enter whole minutes from 1 to 600');
  await app.type('Drive time (min)', '45');
  await app.press('Save');
  expectText('Leave at 09:45');
  expectText(/No traffic yet, using your 45 min/);
});

test('a double tap saves once', async () => {
  const app = await shown();
  await app.fillForm();
  await app.live({ at: 0, delaySec: 2 });
  const asked = app.requests.length;
  const save = screen.getByRole('button', { name: 'Save' });
  await app.after(() => [save.props.onClick({}), save.props.onClick({})]);
  await app.live({ at: 0.1 });
  expect([app.requests.length - asked, app.look.history]).toEqual([2, []]);
  expectText('Leave at 10:00');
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
