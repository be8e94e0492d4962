import {
  driving,
  opened,
  SAVE,
  SAVE_WITH_ALARM,
  saved,
} from '../support/trips';

const deliveries = ({ delivered }) => delivered.map(alert => alert.delivery);
const withAlarm = (...steps) =>
  opened(SAVE_WITH_ALARM, { at: 1, app: 'background' }, ...steps);

test.each([
  [true, ['sounded', 'sounded']],
  [false, ['heldBack', 'heldBack']],
])(
  'acceptance check 6: in a Focus, with Time Sensitive %s, the alerts are %j',
  async (isTimeSensitiveOn, delivered) => {
    const app = await saved({ at: 1, app: 'kill' });
    app.phone.isFocusOn = true;
    app.phone.permissions.set({ isTimeSensitiveOn });
    await app.advanceTo(61);
    expect(deliveries(app.phone.alerts)).toEqual(delivered);
    expect(app.phone.alerts.delivered.map(({ urgency }) => urgency)).toEqual([
      'timeSensitive',
      'timeSensitive',
    ]);
  },
);

describe('alarms', () => {
  test('sound on a muted phone with the app closed, beside the notifications', async () => {
    const app = await withAlarm({ at: 2, app: 'kill' });
    app.phone.isMuted = app.phone.isFocusOn = true;
    await app.advanceTo(70);
    expect(app.alarmsRung).toEqual(['ready 50', 'leave 60']);
    expect(deliveries(app.phone.alarms)).toEqual(['sounded', 'sounded']);
    expect(deliveries(app.phone.alerts)).toEqual(['silent', 'silent']);
  });

  test('are not set unless asked for', async () => {
    const app = await saved({ at: 70 });
    expect(app.calls).not.toContain('alarms.schedule');
  });

  test('move with the traffic, there and back, and ring once', async () => {
    const app = await withAlarm(
      { at: 2, drive: 40 },
      { at: 12, drive: 30 },
      { at: 22, drive: 40 },
      { at: 45, app: 'kill' },
      { at: 46, app: 'open' },
      { at: 70 },
    );
    expect(app.alarmsRung).toEqual(['ready 40', 'leave 50']);
  });

  test('do not ring again after they are stopped', async () => {
    const app = await withAlarm({ at: 60.1 });
    app.phone.alarms.showing.clear();
    await app.relaunch();
    await app.advanceTo(70);
    expect(app.alarmsRung).toEqual(['ready 50', 'leave 60']);
  });

  test.each([
    ['a cancel', [{ at: 5, do: 'cancel' }]],
    ['a replacing trip', [{ ...SAVE, at: 5 }]],
    ['On my way', [{ at: 5, do: 'onMyWay' }]],
    ['switching them off', [{ at: 5, edit: { alarm: false } }]],
    ['coming within 500 m', [{ at: 5, drive: 1, away: 480 }]],
  ])('are withdrawn by %s', async (_, steps) => {
    const app = await withAlarm(...steps, { at: 6, app: 'kill' }, { at: 200 });
    expect(app.alarmsRung).toEqual([]);
  });

  test('do not ring once setting off is noticed, though the notification stays', async () => {
    const app = await withAlarm(
      ...driving(51, 54, 20000, 18000),
      { at: 54, app: 'kill' },
      { at: 80 },
    );
    expect(app.alarmsRung).toEqual(['ready 50']);
    expect(app.alerts.map(({ kind }) => kind)).toEqual(['ready', 'leave']);
  });

  test('that iOS refuses are reported, and cost no notification', async () => {
    const app = await opened();
    app.phone.faults.alarms = 'fail';
    await app.steps(SAVE_WITH_ALARM, { at: 1 });
    expect(app.seen).toMatchObject({
      isAlarmRefused: true,
      isAlertRefused: false,
    });
    await app.advanceTo(61);
    expect(app.rung).toEqual(['ready 50', 'leave 60']);
  });
});

describe('the "On my way" button', () => {
  test('is on the leave alert and its reminders', async () => {
    const app = await saved({ at: 70 });
    expect(
      app.phone.alerts.delivered.map(alert => alert.hasOnMyWayButton),
    ).toEqual([false, true, true, true]);
  });

  test.each(['background', 'kill'])('works after %s', async mode => {
    const app = await saved({ at: 1, app: mode }, { at: 61 });
    await app.outcomeOf(app.phone.pressOnMyWay(app.phone.alerts.delivered[1]));
    await app.advanceTo(70);
    expect(app.look).toMatchObject({
      state: 'onMyWay',
      activity: 'onMyWay',
      tracking: true,
    });
    expect(app.reminders).toEqual([]);
  });

  test('on an old alert leaves a newer trip alone', async () => {
    const app = await saved({ at: 61, save: { ...SAVE.save, deadline: 200 } });
    await app.outcomeOf(app.phone.pressOnMyWay(app.phone.alerts.delivered[1]));
    expect(app.look).toMatchObject({ state: 'relax', leaveAlertAt: 160 });
  });
});
