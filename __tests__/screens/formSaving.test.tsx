import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import {
  expectNoText,
  expectText,
  expectValue,
  PAST_TRIP,
  shown,
} from '../support/screens';
import { SAVE } from '../support/trips';

/** The destination comes from History, so that Maps need never have answered. */
async function filledWith(world) {
  const app = await shown(...PAST_TRIP, { at: 0, ...world });
  await app.fillForm();
  return app;
}

describe('manual minutes', () => {
  test.each([
    ['offline', "Can't get a drive time; check connection"],
    ['noRoute', 'No driving route to this place'],
    ['throttled', 'Apple Maps is busy; wait a moment'],
  ])('are offered with Maps %s', async (maps, message) => {
    const app = await filledWith({ maps });
    await app.press('Save');
    expectText(message);
    await app.type('Drive time (min)', '601');
    await app.press('Save');
    expectText('Enter whole minutes from 1 to 600');
    await app.type('Drive time (min)', '45');
    await app.press('Save');
    expectText('Leave at 09:45');
    expectText(/using your 45 min/);
  });

  test('keep their empty field when another field fails', async () => {
    const app = await filledWith({ maps: 'offline' });
    await app.press('Save');
    await app.type('Parking buffer (min)', '500');
    await app.press('Save');
    expectText('Enter whole minutes from 0 to 120');
    expectValue('Drive time (min)', '');
  });

  test.each(['45', '601'])('of %s visibly go once Maps answers', async text => {
    const app = await filledWith({ maps: 'offline' });
    await app.type('Drive time (min)', text);
    await app.live({ at: 1, maps: 'ok' });
    expect(screen.queryByLabelText('Drive time (min)')).toBeNull();
    expectText('Leave at 10:00, get ready at 09:50');
    await app.press('Save');
    expect(app.look.leaveAlertAt).toBe(60);
  });
});

test('replacing a trip with no signal asks once', async () => {
  const app = await shown(...PAST_TRIP, SAVE, { at: 0, maps: 'offline' });
  await app.fillForm();
  await app.press('Save');
  await app.press('Replace it');
  await app.type('Drive time (min)', '45');
  await app.press('Save');
  expectNoText('Replace it');
  expect(app.look.leaveAlertAt).toBe(45);
});

describe('a slow save', () => {
  test('is made once by a double tap', async () => {
    const app = await filledWith({ delaySec: 5 });
    const saveTrip = jest.spyOn(app.commands, 'saveTrip');
    const save = screen.getByRole('button', { name: 'Save' });
    await app.after(() => [save.props.onClick({}), save.props.onClick({})]);
    await app.live({ at: 0.1 });
    expect(saveTrip).toHaveBeenCalledTimes(1);
    expectText('Leave at 10:00');
  });

  test('locks the fields, until it fails', async () => {
    const app = await filledWith({ maps: 'hang' });
    await app.press(/^Arrive by, /);
    await app.press('Save');
    const controls = () =>
      [
        /^Destination/,
        /^Arrive by/,
        /^Parking/,
        /^Warning/,
        /^Ring as/,
        /^Paste/,
      ].map(label => screen.getByLabelText(label));
    controls().forEach(control => expect(control).toBeDisabled());
    expect(screen.queryByTestId('deadline-wheel')).toBeNull();
    await app.live({ at: 0.5 });
    controls().forEach(control => expect(control).toBeEnabled());
  });

  test.each(['always', 'whileInUse'])(
    'starts the trip though the phone is locked, with location %s',
    async location => {
      const app = await shown(...PAST_TRIP, { at: 0, delaySec: 5, location });
      await app.after(() =>
        app.commands.changeSettings({ hasAskedForAlways: true }),
      );
      await app.fillForm();
      await app.press('Save');
      expect(app.seen.trip).toBeNull();
      await app.live({ at: 0, app: 'background' }, { at: 61 });
      expect(app.rung).toEqual(['ready 50', 'leave 60']);
    },
  );
});

test('a save from the preview needs no more time, signal or position', async () => {
  const app = await filledWith({});
  app.phone.positioning.hasReception = false;
  await app.live({ at: 0, maps: 'hang' });
  await app.press('Save');
  await app.live({ at: 0, app: 'kill' }, { at: 61 });
  expect(app.rung).toEqual(['ready 50', 'leave 60']);
});

describe('a message scrolls into view', () => {
  // Jest lays nothing out, so each view is given a place by the label or message in it.
  const TOPS = { Destination: 116, 'Warning (min)': 416 };
  const MESSAGE_TOP = 716;
  const { measureLayout } = View.prototype;
  const lastScroll = () => ScrollView.prototype.scrollTo.mock.lastCall[0].y;

  beforeEach(() => {
    measureLayout.mockImplementation(function (_, report) {
      const [first] = [this.props.children].flat();
      report(0, first.props.text ? MESSAGE_TOP : TOPS[first.props.children]);
    });
  });
  afterEach(() => {
    measureLayout.mockReset();
  });

  test('for the first field that Save refuses', async () => {
    const app = await shown();
    await app.press('New trip');
    await app.type('Warning (min)', '0');
    await app.type('Destination', 'river');
    await app.press('Save');
    expect(lastScroll()).toBe(100);
    await app.press(/^Riverton Airport, /);
    await app.press('Save');
    expect(lastScroll()).toBe(400);
  });

  test('for an empty clipboard', async () => {
    const app = await filledWith({});
    await app.press('Paste confirmation');
    expect(lastScroll()).toBe(700);
  });
});
