import { screen } from '@testing-library/react-native';
import { HOME } from '../../src/api/standin/places';
import { expectText, shown, shownWith } from '../support/screens';
import { SAVE } from '../support/trips';

const expectNoOriginField = () =>
  expect(screen.queryByLabelText(/^Starting from/)).toBeNull();

describe('with no position', () => {
  async function withoutPosition(origin) {
    const app = await shown();
    app.phone.maps.quote = null;
    app.phone.positioning.hasReception = false;
    await app.fillForm();
    await app.live({ at: 0.5 });
    expect(screen.getByLabelText('Starting from')).toBeOnTheScreen();
    if (origin) await app.pickPlace('Starting from', origin);
    return app;
  }

  test('Save asks for an origin', async () => {
    const app = await withoutPosition();
    await app.press('Save');
    await app.live({ at: 0.9 });
    expectText(/choose where you start$/);
  });

  test('the origin shown is the one saved, even as the position returns', async () => {
    const app = await withoutPosition('home');
    expectText('Leave at 10:06, get ready at 09:56');
    app.phone.positioning.hasReception = true;
    await app.press('Save');
    expectText('Leave at 10:06');
    expect(app.seen.trip.originLat).toBe(HOME.lat);
  });

  test.each(['home', ''])(
    'the origin %j visibly goes once the position has returned',
    async origin => {
      const app = await withoutPosition(origin);
      app.phone.positioning.hasReception = true;
      await app.live({ at: 1, away: 20000 });
      expectNoOriginField();
      expectText('Leave at 09:59, get ready at 09:49');
      await app.press('Save');
      expectText('Leave at 09:59');
    },
  );
});

describe('an edit with location denied', () => {
  async function editing() {
    const app = await shownWith({ location: 'denied' });
    await app.fillForm();
    await app.pickPlace('Starting from', 'home');
    await app.press('Save');
    await app.press('Edit');
    return app;
  }

  test('names the origin and keeps it', async () => {
    const app = await editing();
    expect(
      screen.getByLabelText('Starting from, Home. Change'),
    ).toBeOnTheScreen();
    await app.type('Parking buffer (min)', '20');
    await app.press('Save');
    expect(app.seen.trip).toMatchObject({ originName: 'Home', bufferMin: 20 });
  });

  test('refuses an origin that is typed but not chosen', async () => {
    const app = await editing();
    await app.press(/^Starting from, Home/);
    await app.type('Starting from', 'school');
    await app.press('Save');
    expectText('Choose a place from the list');
    await app.press(/^Maple Primary School, /);
    await app.press('Save');
    expect(app.seen.trip.originName).toBe('Maple Primary School');
  });

  test.each(['type', 'pickPlace'])(
    'asks before Back drops a new origin (%s)',
    async enter => {
      const app = await editing();
      await app.press(/^Starting from, Home/);
      await app[enter]('Starting from', 'school');
      await app.press('Back');
      expectText('Discard your changes?');
    },
  );

  test('shows the last position as the origin, if none was ever picked', async () => {
    const app = await shown(SAVE, { at: 1, location: 'denied' });
    await app.press('Edit');
    expectText('Last known position');
    expectText('Leave at 10:00, get ready at 09:50');
  });
});
