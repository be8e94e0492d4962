import { screen } from '@testing-library/react-native';
import { appColors } from '../../src/theme';
import { expectNoText, expectText, shown } from '../support/screens';
import { driving, SAVE } from '../support/trips';

const QUESTION = 'End this trip as arrived?';
const LOUD = { backgroundColor: appColors.primary };

const button = name => screen.queryByRole('button', { name });
const isInScrollView = ({ type, parent }) =>
  type === 'RCTScrollView' || (parent !== null && isInScrollView(parent));

test('"On my way" is quiet in green only', async () => {
  const app = await shown(SAVE);
  expect(button('On my way')).not.toHaveStyle(LOUD);
  for (const at of [50, 60]) {
    await app.live({ at });
    expect(button('On my way')).toHaveStyle(LOUD);
  }
});

test('on the way, "I\'m here" stands out only near the destination', async () => {
  const app = await shown(SAVE, { at: 50, do: 'onMyWay' });
  expect(button("I'm here")).not.toHaveStyle(LOUD);
  await app.live(...driving(50, 80, 20000, 400));
  expect(button("I'm here")).toHaveStyle(LOUD);
});

describe('"Not left yet"', () => {
  test('needs no scrolling, and is not in the row where "On my way" was', async () => {
    const app = await shown(SAVE);
    const row = button('On my way').parent;
    expect(button('Not left yet')).toBeNull();
    await app.press('On my way');
    expect(row).toContainElement(button("I'm here"));
    expect(row).not.toContainElement(button('Not left yet'));
    expect(
      [button('Not left yet'), button('Edit')].map(isInScrollView),
    ).toEqual([false, true]);
  });

  test.each([
    ['a tap', [{ at: 52, do: 'onMyWay' }], 60],
    ['a noticed departure', driving(52, 54, 20000, 18000), 63],
  ])(
    'undoes %s, and the leave alert is back',
    async (_, steps, leaveAlertAt) => {
      const app = await shown(SAVE, ...steps, { at: 55 });
      await app.press('Not left yet');
      expectText('until you leave');
      expect(Math.abs(app.look.leaveAlertAt - leaveAlertAt)).toBeLessThan(1);
    },
  );
});

describe('"I\'m here"', () => {
  test('asks first far from the destination', async () => {
    const app = await shown(SAVE, { at: 96, away: 19000, do: 'onMyWay' });
    await app.press("I'm here");
    expectText("Your phone doesn't place you near Riverton Airport.");
    await app.press('Keep the trip');
    expectNoText(QUESTION);
    expect(app.look.state).toBe('onMyWay');
    await app.press("I'm here");
    await app.press("Yes, I'm here");
    expectText('Arrived 4 min early');
  });

  test('is not offered far away before setting off', async () => {
    await shown(SAVE, { at: 60 });
    expect(button("I'm here")).toBeNull();
  });

  test.each([
    ['relax', 31, 0],
    ['relax', 31, 400],
    ['getReady', 85, 400],
    ['leave', 92, 400],
  ])(
    'ends the trip at once in %s at minute %d, %d m away',
    async (state, at, metres) => {
      const app = await shown(SAVE, ...driving(0, 30, 20000, metres), { at });
      expect(app.look.state).toBe(state);
      await app.press("I'm here");
      expectText(/^Arrived .* early$/);
      expect(app.alertedTripIds).toEqual([]);
    },
  );

  test('asks first on a return trip that has not left its spot', async () => {
    const app = await shown();
    await app.after(() =>
      app.phone.say({ kind: 'returnHere', deadline: app.instantAt(100) }),
    );
    expectText('to get back by car');
    await app.press("I'm here");
    expectText('You will get no alert to come back to County Road.');
    expect(app.look.state).toBe('relax');
  });

  test('drops its question when another trip replaces this one', async () => {
    const app = await shown(SAVE, { at: 1, do: 'onMyWay' });
    await app.press("I'm here");
    expectText(QUESTION);
    await app.live({ ...SAVE, at: 2 });
    expectNoText(QUESTION);
  });
});

test('cancelling asks first', async () => {
  const app = await shown(SAVE);
  await app.press('Cancel trip');
  await app.press('Keep the trip');
  expect(app.look.state).toBe('relax');
  await app.press('Cancel trip');
  await app.press('Yes, cancel it');
  expectText('Cancelled');
});

test('the last trip is repeated the next day in two taps', async () => {
  const app = await shown(SAVE, { at: 1, do: 'cancel' }, { at: 1440 });
  await app.press('Repeat');
  await app.press('Save');
  expect(app.seen.trip).toMatchObject({
    createdVia: 'repeat',
    destinationName: 'Riverton Airport',
    deadline: app.instantAt(1540),
    bufferMin: 10,
  });
});
