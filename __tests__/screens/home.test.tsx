import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, StyleSheet } from 'react-native';
import { expectText, ScreenPhone, shown } from '../support/screens';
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

  test.each([
    ['red', { at: 62.1 }],
    ['blue', { at: 57.1, do: 'onMyWay' }],
  ])('renders no text in %s until the minute changes', async (_, step) => {
    const app = await shown(SAVE, step);
    mockRendered.length = 0;
    await tick(app, 30);
    expect(mockRendered).toEqual([]);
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

test('a fix that changes nothing renders nothing', async () => {
  const app = await shown(SAVE, { at: 1 });
  mockRendered.length = 0;
  await app.live({ at: 1, away: 20040 });
  expect(mockRendered).toEqual([]);
});

describe('half way through a phase', () => {
  const window = Dimensions.get('window');
  const setFontScale = fontScale =>
    act(() => Dimensions.set({ window: { ...window, fontScale } }));
  const drawn = test =>
    screen.getByTestId('phase-card').queryAll(({ props }) => test(props));
  afterEach(() => setFontScale(window.fontScale));

  test('the ring is half drained', async () => {
    await setFontScale(1);
    await shown(SAVE, { at: 55 });
    const [arc] = drawn(props => props.strokeDasharray);
    const [length, round] = arc.props.strokeDasharray;
    expect(length / round).toBeCloseTo(0.5);
  });

  test('with the largest text, so is the bar in its place', async () => {
    await setFontScale(2);
    await shown(SAVE, { at: 55 });
    expect(drawn(props => props.strokeDasharray)).toEqual([]);
    expect(
      drawn(({ style }) => /^50\b.*%$/.test(StyleSheet.flatten(style)?.width)),
    ).toHaveLength(1);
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
