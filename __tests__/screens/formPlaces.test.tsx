import { fireEvent, screen } from '@testing-library/react-native';
import { PLACES } from '../../src/api/standin/places';
import {
  expectNoText,
  expectText,
  listedPlaces,
  PAST_TRIP,
  shown,
  shownWith,
} from '../support/screens';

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
    expectText("Can't search; a new place needs a signal");
    await app.live({ at: 0, maps: 'ok' });
    await app.press('Try again');
    expectText(/^Nothing found/);
  });
});

test('search does not wait for a position', async () => {
  const app = await shown();
  app.phone.positioning.hasReception = false;
  await app.press('New trip');
  await app.type('Destination', 'airport');
  expect(listedPlaces()).toEqual(['Riverton Airport']);
});

describe('recent places', () => {
  async function formAfterTripsTo(...names) {
    const app = await shown();
    for (const name of names) {
      const destination = PLACES.find(place => place.name.includes(name));
      await app.after(() =>
        app.commands.saveTrip(app.request({ destination })),
      );
      await app.after(() => app.commands.cancelTrip());
    }
    await app.press('New trip');
    return app;
  }

  test('fill an empty field, latest first and each once', async () => {
    const app = await formAfterTripsTo('School', 'Airport', 'School');
    expect(listedPlaces()).toEqual([
      'Maple Primary School',
      'Riverton Airport',
    ]);
    await app.press(/^Riverton Airport, /);
    expectText(/^Leave at /);
  });

  test("match as they are typed, ahead of Maps' results", async () => {
    const app = await formAfterTripsTo('Ferry', 'School');
    await fireEvent.changeText(screen.getByLabelText('Destination'), 'termin');
    expect(listedPlaces()).toEqual(['Riverton Ferry Terminal']);
    await app.after(() => {});
    expect(listedPlaces()).toEqual([
      'Riverton Ferry Terminal',
      'Riverton Airport',
    ]);
  });

  test('and manual minutes make a trip with no signal from the start', async () => {
    const app = await shown(...PAST_TRIP, { at: 0, maps: 'offline' });
    await app.press('New trip');
    await app.pickDeadline(100);
    await app.type('Destination', 'flight');
    await app.press('Save');
    expectText('Choose a place from the list');
    await app.press(/^Riverton Airport, /);
    await app.type('Drive time (min)', '45');
    expectText('Leave at 09:55, get ready at 09:40');
    await app.press('Save');
    expect(app.look.leaveAlertAt).toBe(55);
  });

  test('with none and no signal, no message points at a list', async () => {
    const app = await shown({ at: 0, maps: 'offline' });
    await app.press('New trip');
    await app.type('Destination', 'airport');
    await app.press('Save');
    expectText("Can't search; a new place needs a signal");
    expectNoText(/from the list/);
  });
});

describe('a chosen destination that is tapped with no signal', () => {
  async function reopened() {
    const app = await shown();
    await app.fillForm();
    await app.live({ at: 0, maps: 'offline' });
    await app.press(/^Destination, Riverton Airport/);
    return app;
  }

  test('is still shown, previewed and saved', async () => {
    const app = await reopened();
    expect(listedPlaces()).toEqual(['Riverton Airport']);
    expectText('Leave at 10:00, get ready at 09:50');
    await app.press('Save');
    expect(app.seen.trip.destinationName).toBe('Riverton Airport');
  });

  test('is not saved under another name, and can be chosen again', async () => {
    const app = await reopened();
    await app.type('Destination', 'school');
    await app.press('Save');
    expect(app.seen.trip).toBeNull();
    await app.press(/^Riverton Airport, /);
    await app.press('Save');
    expect(app.look.leaveAlertAt).toBe(60);
  });
});

describe('Back to this spot', () => {
  async function tapped(app) {
    await app.press('New trip');
    await app.pickDeadline(100);
    await app.press('Back to this spot');
    return app;
  }

  test('starts a return trip with no signal', async () => {
    const app = await tapped(await shown({ at: 0, maps: 'offline' }));
    expectText('Saved spot');
    expectText('Leave at 10:40, get ready at 10:25');
    expectText(/timed by car/);
    await app.press('Save');
    expect(app.seen.trip).toMatchObject({
      createdVia: 'returnHere',
      driveSec: 0,
      destLat: app.phone.positioning.place.lat,
    });
  });

  test('is an ordinary trip once another place is chosen', async () => {
    const app = await tapped(await shown());
    await app.press(/^Destination, County Road/);
    await app.pickPlace('Destination', 'airport');
    await app.press('Save');
    expect(app.seen.trip).toMatchObject({ createdVia: 'form', driveSec: 1800 });
  });

  test('does not replace a place chosen while it looked', async () => {
    const app = await shown();
    app.phone.positioning.firstFixDelayMs = 5000;
    await tapped(app);
    expectText('Finding where you are…');
    await app.pickPlace('Destination', 'airport');
    await app.live({ at: 0.2 });
    await app.press('Save');
    expect(app.seen.trip.destinationName).toBe('Riverton Airport');
  });

  test('asks for location on a fresh install', async () => {
    await tapped(await shownWith({ location: 'notAsked' }));
    expectText('0 min drive · You are here');
  });

  test.each([{ isLocationPrecise: false }, { location: 'denied' }])(
    'with %j says what to turn on',
    async permissions => {
      await tapped(await shownWith(permissions));
      expectText(/turn on Precise Location/);
    },
  );

  test('can be tried again when no position came', async () => {
    const app = await shown();
    app.phone.positioning.hasReception = false;
    await tapped(app);
    await app.live({ at: 0.5 });
    expectText("Can't find your position");
    app.phone.positioning.hasReception = true;
    await app.press('Try again');
    expectText('0 min drive · You are here');
  });
});
