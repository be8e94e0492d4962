import { act, screen } from '@testing-library/react-native';
import { expectNoText, expectText, shown } from '../support/screens';
import { SAVE } from '../support/trips';

const SPOT = { pageX: 120, pageY: 630 };
const SAME_SPOT = { pageX: 128, pageY: 621 };
const NEXT_ROW = { pageX: 120, pageY: 586 };

const control = (name, role = 'button') =>
  screen.getAllByRole(role, { name })[0];
const wait = ms => act(async () => jest.advanceTimersByTime(ms));

/** Unlike `app.press`, it has a position and lets no time pass. */
async function tap(app, element, nativeEvent) {
  // `fireEvent.press` would skip the Delete button of a row that no gesture has opened.
  await act(() => element.props.onClick({ nativeEvent }));
  await act(() => app.settle());
}

async function filledForm() {
  const app = await shown();
  await app.fillForm();
  return app;
}

describe.each([120, 250])('a second tap after %i ms', gap => {
  test('on Save misses "On my way", and the alerts stay', async () => {
    const app = await filledForm();
    await tap(app, control('Save'), SPOT);
    await wait(gap);
    await tap(app, control('On my way'), SAME_SPOT);
    expect(app.look).toMatchObject({ state: 'relax', leaveAlertAt: 60 });
  });

  test('on "On my way" misses "I\'m here", and a later one does not', async () => {
    const app = await filledForm();
    await app.press('Save');
    await tap(app, control('On my way'), SPOT);
    await wait(gap);
    await tap(app, control("I'm here"), SAME_SPOT);
    expectNoText('End this trip as arrived?');
    await wait(400);
    await tap(app, control("I'm here"), SAME_SPOT);
    expectText('End this trip as arrived?');
  });

  test("on History's Delete misses the row that moves up", async () => {
    const app = await shown(SAVE, SAVE, { at: 1, do: 'cancel' });
    await app.press('History');
    await tap(app, control('Delete'), SPOT);
    await wait(gap);
    await tap(app, control(/^Repeat/), SAME_SPOT);
    expectNoText('Save');
    await tap(app, control('Delete'), SAME_SPOT);
    expect(app.look.history).toHaveLength(1);
  });
});

test('an impatient tap just as a slow save ends misses "On my way"', async () => {
  const app = await filledForm();
  await app.live({ at: 0, delaySec: 3 });
  await app.type('Parking buffer (min)', '5');
  await tap(app, control('Save'), SPOT);
  await wait(3000);
  expectText('Save');
  await act(() => app.steps({ at: 0.1 }));
  await wait(120);
  await tap(app, control('On my way'), SAME_SPOT);
  expect(app.look.state).toBe('relax');
});

test('quick taps count on a checkbox, and on the control next to it', async () => {
  const app = await shown(SAVE);
  await app.press('Open in maps');
  const always = () => control('Always use the app I choose', 'checkbox');
  await tap(app, always(), SPOT);
  await tap(app, always(), SPOT);
  expect(always()).not.toBeChecked();
  await tap(app, always(), SPOT);
  await tap(app, control('Waze'), NEXT_ROW);
  expect(app.seen.settings.preferredMapsApp).toBe('waze');
});
