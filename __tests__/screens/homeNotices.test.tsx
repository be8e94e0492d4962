import { screen } from '@testing-library/react-native';
import { expectNoText, expectText, shown } from '../support/screens';
import { driving, SAVE, SAVE_WITH_ALARM } from '../support/trips';

const expectNoNotice = () => expect(screen.queryAllByRole('alert')).toEqual([]);

async function shownWith(permissionStatus, ...steps) {
  const app = await shown();
  await app.after(() => app.phone.permissions.set(permissionStatus));
  await app.live(...steps);
  return app;
}

test.each([
  [{ notifications: 'denied' }, /no alerts will fire/, SAVE],
  [{ notifications: 'denied' }, /only the alarm will ring/, SAVE_WITH_ALARM],
  [{ alarms: 'denied' }, /Alarms aren't allowed/, SAVE_WITH_ALARM],
  [{ isTimeSensitiveOn: false }, /a Focus can silence both alerts/, SAVE],
  [{ location: 'denied' }, /Location is off/, SAVE],
  [{ location: 'whileInUse' }, /only updates while the app is open/, SAVE],
  [{ isLocationPrecise: false }, /Precise Location is off/, SAVE],
])(
  '%j shows %s, which leads to the settings and goes when mended',
  async (permissionStatus, text, save) => {
    const app = await shown(save);
    const before = app.phone.permissions.status;
    await app.after(() => app.phone.permissions.set(permissionStatus));
    expectText(text);
    await app.press('Open Settings');
    expect(app.phone.permissions.timesSettingsOpened).toBe(1);

    await app.live({ at: 1, app: 'background' });
    app.phone.permissions.status = before;
    await app.live({ at: 2, app: 'open' });
    expectNoNotice();
  },
);

test.each([
  ['alerts', /didn't accept an alert/],
  ['alarms', /didn't accept an alarm/],
])('refused %s show until a retry works', async (port, text) => {
  const app = await shown();
  app.phone.faults[port] = 'fail';
  await app.live(SAVE_WITH_ALARM);
  expectText(text);
  app.phone.faults = {};
  await app.press('Try again');
  expectNoNotice();
  expect(app.phone[port].pendingAt('leave')).toBe(app.instantAt(60));
});

describe('an alarm', () => {
  test('shows as set only while iOS holds one', async () => {
    const row = () => screen.queryByLabelText('Alarm, Set');
    const app = await shown();
    app.phone.faults.alarms = 'fail';
    await app.live(SAVE_WITH_ALARM);
    expect(row()).toBeNull();
    app.phone.faults = {};
    await app.live({ at: 59 });
    expect(row()).toBeOnTheScreen();
    await app.live({ at: 60 });
    expect(row()).toBeNull();
  });

  test('that was never asked about can be allowed from its notice', async () => {
    const app = await shownWith({ alarms: 'notAsked' }, SAVE_WITH_ALARM);
    expectText(/Alarms aren't allowed/);
    await app.press('Allow');
    expectNoNotice();
    expect(app.phone.alarms.pending.size).toBe(2);
  });

  test('on an older iOS points to Clock, until its time has passed', async () => {
    const app = await shownWith({ alarms: 'unavailable' }, SAVE_WITH_ALARM);
    expectText(/Set one in Clock/);
    await app.live({ at: 60 });
    expectNoNotice();
  });

  test.each(['denied', 'notAsked', 'unavailable'])(
    'that nobody wants is no trouble when %s',
    async alarms => {
      await shownWith({ alarms }, SAVE);
      expectNoNotice();
    },
  );

  test('is not promised when notifications and alarms are both off', async () => {
    await shownWith(
      { notifications: 'denied', alarms: 'denied' },
      SAVE_WITH_ALARM,
    );
    expectText(/no alerts will fire/);
    expectNoText(/only the alarm/);
  });

  test('is said not to ring for someone who starts near the destination', async () => {
    const app = await shown({ ...SAVE_WITH_ALARM, away: 400, drive: 1 });
    expectText(/No alarm rings this close/);
    expect(app.phone.alarms.pending.size).toBe(0);
    await app.live(...driving(0, 2, 400, 1500));
    expectNoNotice();
  });

  test('goes without a word on coming early and waiting', async () => {
    await shown(SAVE_WITH_ALARM, ...driving(0, 30, 20000, 0));
    expectNoNotice();
  });
});

describe('a notice about alerts', () => {
  const OFF = { notifications: 'denied' };

  test('stays while a noticed departure owes the leave alert, and goes on a tap', async () => {
    const app = await shownWith(OFF, SAVE, ...driving(52, 55, 20000, 18000));
    expect(app.look.state).toBe('onMyWay');
    expectText(/no alerts will fire/);
    await app.live({ at: 55, do: 'onMyWay' });
    expectNoNotice();
  });

  test('goes on setting off after the leave time', async () => {
    const app = await shownWith(OFF, SAVE, { at: 61 });
    expectText(/no alerts will fire/);
    await app.live(...driving(61, 64, 20000, 18000));
    expectNoNotice();
  });
});
