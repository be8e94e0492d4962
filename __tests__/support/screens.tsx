import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { SAVE, TestPhone } from './trips';

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }),
);
afterEach(() => jest.useRealTimers());

/** The whole app on the stand-in phone. Screen timers are Jest's; the phone has its own clock. */
export class ScreenPhone extends TestPhone {
  /** Runs a change, then lets the screens and the runtime come to rest. */
  async after(change) {
    await act(async () => {
      await change();
      await this.settle();
    });
    // A tick of the clock may start a pause of its own.
    for (const ms of [0, 1000, 1000]) {
      await act(async () => {
        jest.advanceTimersByTime(ms);
        await this.settle();
      });
    }
  }

  live(...steps) {
    return this.after(() => this.steps(...steps));
  }

  async press(name, role = 'button') {
    await fireEvent.press(screen.getByRole(role, { name }));
    await this.after(() => {});
  }

  async type(label, text) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
    await this.after(() => {});
  }

  async pickPlace(label, text) {
    await this.type(label, text);
    await this.press(new RegExp(`^[^,]*${text}[^,]*, \\d`, 'i'));
  }

  async pickDeadline(minute) {
    await this.press(/^Arrive by, /);
    await fireEvent(screen.getByTestId('deadline-wheel'), 'change', {
      nativeEvent: { timestamp: this.instantAt(minute) },
    });
    await this.press(/^Arrive by, /);
  }

  async fillForm({
    place = 'airport',
    deadline = 100,
    buffer = '10',
    warning = '10',
  } = {}) {
    await this.press('New trip');
    await this.pickPlace('Destination', place);
    await this.pickDeadline(deadline);
    await this.type('Parking buffer (min)', buffer);
    await this.type('Warning (min)', warning);
  }

  async show(...steps) {
    await this.steps({ at: 0, drive: 30, away: 20000, app: 'open' }, ...steps);
    await render(<App runtime={this.runtime} />);
    await this.after(() => {});
    return this;
  }
}

export const shown = (...steps) => new ScreenPhone().show(...steps);

/** A trip to the airport, cancelled at once, so that History has it. */
export const PAST_TRIP = [SAVE, { at: 0, do: 'cancel' }];

export function shownWith(permissions, ...steps) {
  const app = new ScreenPhone();
  app.phone.permissions.set(permissions);
  return app.show(...steps);
}

/** The places on offer under a field, by name. */
export const listedPlaces = () =>
  screen
    .queryAllByRole('button', { name: /^[^,]+, \d+ .*, Riverton$/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);

export const expectValue = (label, value) =>
  expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
export const expectText = text =>
  expect(screen.getByText(text)).toBeOnTheScreen();
export const expectNoText = text => expect(screen.queryByText(text)).toBeNull();
export const expectCardColour = backgroundColor =>
  expect(screen.getByTestId('phase-card')).toHaveAnimatedStyle({
    backgroundColor,
  });

export const GREEN = 'rgba(21, 128, 61, 1)';
export const YELLOW = 'rgba(250, 204, 21, 1)';
export const RED = 'rgba(220, 38, 38, 1)';
