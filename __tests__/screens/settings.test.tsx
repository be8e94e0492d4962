import { fireEvent, screen } from '@testing-library/react-native';
import { expectNoText, expectText, shown } from '../support/screens';
import { SAVE } from '../support/trips';

test('defaults fill a new trip, and a value past its limit changes nothing', async () => {
  const app = await shown();
  await app.press('Settings');
  await app.type('Default warning (min)', '25');
  for (const text of ['1', '15', '150'])
    await app.type('Default buffer (min)', text);
  expectText('Enter whole minutes from 0 to 120');
  await app.press('Waze', 'radio');
  expect(app.seen.settings).toMatchObject({
    defaultWarningMin: 25,
    defaultBufferMin: 0,
    preferredMapsApp: 'waze',
    alwaysUsePreferred: true,
  });
  await app.press('Back');
  await app.press('New trip');
  expect(screen.getByLabelText('Warning (min)')).toHaveDisplayValue('25');
});

test('the permission rows refresh on return', async () => {
  const app = await shown();
  await app.press('Settings');
  await app.live({ at: 1, app: 'background' });
  app.phone.permissions.status = {
    ...app.phone.permissions.status,
    notifications: 'denied',
  };
  await app.live({ at: 2, app: 'open' });
  expect(screen.getByLabelText('Notifications, Off')).toBeOnTheScreen();
});

test('permissions can be given before any trip, as Siri needs', async () => {
  const app = await shown();
  await app.after(() =>
    app.phone.permissions.set({
      location: 'notAsked',
      notifications: 'notAsked',
    }),
  );
  await app.press('Settings');
  await app.press('Ask for permission');
  expect(app.seen.permissionStatus).toMatchObject({
    location: 'always',
    notifications: 'granted',
  });
  expectNoText('Ask for permission');
});

test('Always can be asked for once, if it never was', async () => {
  const app = await shown({ at: 0, location: 'whileInUse' });
  app.phone.permissions.allows.always = false;
  await app.press('Settings');
  await app.press('Ask for permission');
  expectNoText('Ask for permission');
});

test('deleting all history asks first and leaves the running trip', async () => {
  const app = await shown(SAVE, SAVE);
  await app.press('Settings');
  await app.press('Delete all history');
  expect(app.look.history).toHaveLength(1);
  await app.press('Delete');
  expect(app.look).toMatchObject({
    history: [],
    state: 'relax',
    leaveAlertAt: 60,
  });
});

describe('the default warning', () => {
  const WARNING = 'Default warning (min)';
  const BLUR = 'blur';

  async function typed(...edits) {
    const app = await shown();
    await app.press('Settings');
    for (const edit of edits) {
      if (edit === BLUR)
        await fireEvent(screen.getByLabelText(WARNING), 'blur');
      else await app.type(WARNING, edit);
    }
    return app;
  }

  test.each([
    ['typed over it', ['1', '15', '150']],
    ['typed after deleting it', ['2', '', '1', '15', '150']],
    ['typed after leaving the field', [BLUR, '1', '15', '150']],
    ['typed twice', ['1', '15', '150', '15', '1', '', '1', '13', '130']],
    ['pasted', ['150']],
    ['made by adding a digit later', [BLUR, '250']],
  ])('stays 25 when too large a number is %s', async (_, edits) => {
    const app = await typed('2', '25', ...edits);
    expectText('Enter whole minutes from 1 to 120');
    expect(app.seen.settings.defaultWarningMin).toBe(25);
  });

  test('is kept on going Back with the keyboard open', async () => {
    const app = await typed('2', '25');
    await app.press('Back');
    await app.press('Settings');
    expect(screen.getByLabelText(WARNING)).toHaveDisplayValue('25');
  });

  test('is kept if the app is killed with the keyboard open', async () => {
    const app = await typed('2', '25');
    expect((await app.relaunch()).seen.settings.defaultWarningMin).toBe(25);
  });
});

describe('after Delete all history', () => {
  async function deleteAll(app) {
    await app.press('Settings');
    await app.press('Delete all history');
    await app.press('Delete');
  }

  test('it says so, until there is history to delete again', async () => {
    const app = await shown(SAVE, SAVE);
    await deleteAll(app);
    expectText('All history deleted');
    await app.live({ at: 1, do: 'cancel' });
    expectNoText('All history deleted');
    expectText('Delete all history');
  });

  test('it claims nothing until the phone has stored the change', async () => {
    const app = await shown(SAVE, SAVE);
    app.phone.storage.isFull = true;
    await deleteAll(app);
    expectText(/History isn't deleted yet/);
    expectNoText('All history deleted');
    app.phone.storage.isFull = false;
    await app.live({ at: 6 });
    expectText('All history deleted');
  });
});

test('Privacy says what is sent and kept, and leads back to Settings', async () => {
  const app = await shown();
  await app.press('Settings');
  await app.press('Privacy');
  expectText(/no account, server, analytics or ads/);
  expectText('Sent to Apple Maps');
  expectText(/your last 100 trips/);
  await app.press('Back');
  expectText('Maps app');
});
