import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  expectNoText,
  expectText,
  ScreenPhone,
  shown,
} from '../support/screens';
import { SAVE } from '../support/trips';

// Every piece of text and every icon passes through these two, so they see whatever renders.
const mockRendered = [];
jest.mock('../../src/components/ui/AppText', () => {
  const { AppText } = jest.requireActual('../../src/components/ui/AppText');
  return {
    AppText: props => mockRendered.push(props.variant) && AppText(props),
  };
});
jest.mock('../../src/components/ui/AppIcon', () => {
  const { AppIcon } = jest.requireActual('../../src/components/ui/AppIcon');
  return { AppIcon: props => mockRendered.push('icon') && AppIcon(props) };
});

async function tick(app, seconds) {
  for (let second = 0; second < seconds; second++) {
    await act(async () => {
      await app.phone.advanceBy(1000);
      jest.advanceTimersByTime(1000);
    });
  }
}

describe('a countdown tick', () => {
  test('renders only the countdown, once, and calls no port', async () => {
    const app = await shown(SAVE, { at: 1 });
    mockRendered.length = app.calls.length = 0;
    await tick(app, 10);
    expectText('48m 50s');
    expect(new Set(mockRendered)).toEqual(
      new Set(['countdown', 'countdownUnit', 'countdownNote']),
    );
    expect(mockRendered.filter(role => role === 'countdown')).toHaveLength(10);
    expect(app.calls).toEqual([]);
  });

  test('stops in the background, and catches up on return', async () => {
    const app = await shown(SAVE);
    await app.live({ at: 1, app: 'background' });
    mockRendered.length = 0;
    await tick(app, 10);
    expect([mockRendered, jest.getTimerCount()]).toEqual([[], 0]);
    await app.live({ at: 2, app: 'open' });
    expectText('48m 00s');
  });
});

test('VoiceOver hears each phase change once, and no seconds', async () => {
  const announce = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockClear();
  const app = await shown(SAVE);
  for (const at of [20, 50, 54.5]) await app.live({ at });
  expect(
    screen.getByRole('timer', { name: '5 minutes until you leave' }),
  ).toBeOnTheScreen();
  for (const at of [60, 65]) await app.live({ at });
  expect(announce.mock.calls).toEqual([['Get ready'], ['Leave']]);
});

describe('times follow the phone', () => {
  const savedAt = (start, zone, deadline) =>
    new ScreenPhone(start, zone).show({
      ...SAVE,
      save: { ...SAVE.save, deadline },
    });

  test('"tomorrow" goes at midnight', async () => {
    const app = await savedAt('2027-02-10T23:58:00+01:00', 'Europe/Paris', 100);
    expectText('Leave at 00:58 tomorrow');
    await app.live({ at: 2 });
    expectText('Leave at 00:58');
  });

  test.each([
    ['forward', '2027-03-28T01:30:00+01:00', 'Leave at 03:30'],
    ['back', '2027-10-31T02:30:00+02:00', 'Leave at 02:30'],
  ])(
    'when the clocks go %s, the countdown is real time',
    async (_, start, leave) => {
      await savedAt(start, 'Europe/Paris', 100);
      expectText(leave);
      expectText('50m 00s');
    },
  );

  test('a change of zone and of the 24-hour switch during a trip', async () => {
    const app = await shown(SAVE);
    await app.after(() =>
      app.phone.setRegional({
        timeZone: 'Asia/Kolkata',
        uses24HourClock: false,
      }),
    );
    expectText('Leave at 2:30 PM');
    expectText('50m 00s');
  });
});

test.each([
  [{ notifications: 'denied' }, /no alerts will fire/],
  [{ isTimeSensitiveOn: false }, /a Focus can silence/],
  [{ location: 'denied' }, /Location is off/],
  [{ location: 'whileInUse' }, /only updates while the app is open/],
  [{ isLocationPrecise: false }, /Precise Location is off/],
])(
  '%j shows a notice that leads to the settings, and goes when mended',
  async (permissionStatus, text) => {
    const app = await shown(SAVE);
    const before = app.phone.permissions.status;
    await app.after(() => app.phone.permissions.set(permissionStatus));
    expectText(text);
    await app.press('Open Settings');
    expect(app.phone.permissions.timesSettingsOpened).toBe(1);

    await app.live({ at: 1, app: 'background' });
    app.phone.permissions.status = before;
    await app.live({ at: 2, app: 'open' });
    expectNoText(text);
  },
);

test('a refused alert shows until a retry works', async () => {
  const app = await shown();
  app.phone.faults.alerts = 'fail';
  await app.live(SAVE);
  expectText(/didn't accept an alert/);
  app.phone.faults = {};
  await app.press('Try again');
  expectNoText(/didn't accept an alert/);
  expect(app.look.leaveAlertAt).toBe(60);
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

test('"I\'m here" ends the trip as arrived', async () => {
  const app = await shown(SAVE);
  await app.press('On my way');
  await app.live({ at: 96 });
  await app.press("I'm here");
  expectText('Arrived 4 min early');
});
