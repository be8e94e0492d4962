import { screen } from '@testing-library/react-native';
import { expectNoText, expectText, shown, shownWith } from '../support/screens';
import { SAVE_WITH_ALARM } from '../support/trips';

const LABEL = 'Ring as an alarm';
const alarmSwitch = () => screen.queryByRole('switch', { name: LABEL });
/** 06:00 tomorrow, so get ready is at 05:10. */
const AT_DAWN = { deadline: 21 * 60 };
const SILENT = 'A muted iPhone will stay silent at 05:10.';

test('it starts off, and then no alarm is set or asked about', async () => {
  const app = await shownWith({ alarms: 'notAsked' });
  await app.fillForm();
  expect(alarmSwitch()).not.toBeChecked();
  expectNoText(/stay silent/);
  await app.press('Save');
  expect(app.seen).toMatchObject({
    trip: { hasAlarm: false },
    permissionStatus: { alarms: 'notAsked' },
  });
});

test('switching it on asks for consent, and both alarms ring', async () => {
  const app = await shownWith({ alarms: 'notAsked' });
  await app.fillForm();
  await app.press(LABEL, 'switch');
  expect(app.seen.permissionStatus.alarms).toBe('granted');
  await app.press('Save');
  await app.live({ at: 61 });
  expect(app.alarmsRung).toEqual(['ready 50', 'leave 60']);
});

test('Edit shows it and can switch it off', async () => {
  const app = await shown(SAVE_WITH_ALARM);
  await app.press('Edit');
  expect(alarmSwitch()).toBeChecked();
  await app.press(LABEL, 'switch');
  await app.press('Save');
  expect(app.phone.alarms.pending.size).toBe(0);
});

test('Repeat keeps it', async () => {
  const app = await shown(SAVE_WITH_ALARM, { at: 200 });
  await app.press('History');
  await app.after(() =>
    screen.getByRole('button', { name: /^Repeat River/ }).props.onClick({}),
  );
  expect(alarmSwitch()).toBeChecked();
});

describe('its default', () => {
  test('is set in Settings, with consent, and starts the next form', async () => {
    const app = await shownWith({ alarms: 'notAsked' });
    await app.press('Settings');
    expectNoText('Ask for permission');
    await app.press(LABEL, 'switch');
    expect(screen.getByLabelText('Alarms, On')).toBeOnTheScreen();
    await app.press('Back');
    await app.press('New trip');
    expect(alarmSwitch()).toBeChecked();
  });

  async function onByDefault(alarms) {
    const app = await shownWith({ alarms });
    await app.after(() =>
      app.commands.changeSettings({ defaultHasAlarm: true }),
    );
    return app;
  }

  test('makes Save ask for a consent that is still open', async () => {
    const app = await onByDefault('notAsked');
    await app.fillForm();
    await app.press('Save');
    expectText('Hear it when muted');
    await app.press('Continue');
    expect(app.phone.alarms.pending.size).toBe(2);
  });

  test('counts for nothing on an iOS without alarms, which has no switch', async () => {
    const app = await onByDefault('unavailable');
    await app.press('Settings');
    expect(alarmSwitch()).toBeNull();
    expectNoText('Alarms');
    await app.press('Back');
    await app.fillForm();
    expect(alarmSwitch()).toBeNull();
    await app.press('Save');
    expect(app.seen.trip.hasAlarm).toBe(false);
  });
});

describe('getting ready at night', () => {
  test('warns of a muted phone, and offers the switch', async () => {
    const app = await shown();
    await app.fillForm(AT_DAWN);
    expectText(SILENT);
    await app.press('Use an alarm');
    expect(alarmSwitch()).toBeChecked();
    expectNoText(/stay silent/);
  });

  test('gives the time to set in Clock on an older iOS', async () => {
    const app = await shownWith({ alarms: 'unavailable' });
    await app.fillForm(AT_DAWN);
    expectText(`${SILENT} Set an alarm for then in Clock.`);
    expectNoText('Use an alarm');
  });

  test('still warns when consent is refused', async () => {
    const app = await shownWith({ alarms: 'notAsked' });
    app.phone.permissions.allows.alarms = false;
    await app.fillForm(AT_DAWN);
    await app.press('Use an alarm');
    expectText("Alarms aren't allowed, so none will ring.");
    expectText(`${SILENT} Set an alarm for then in Clock.`);
    await app.press('Open Settings');
    expect(app.phone.permissions.timesSettingsOpened).toBe(1);
  });
});
