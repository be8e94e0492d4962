import { fireEvent, screen } from '@testing-library/react-native';
import { expectNoText, expectText, shown } from '../support/screens';
import { SAVE } from '../support/trips';

describe('maps', () => {
  test('"always use" is remembered, and the picker returns when that app has gone', async () => {
    const app = await shown(SAVE);
    await app.press('Open in maps');
    await app.press('Always use the app I choose', 'checkbox');
    await app.press('Google Maps');
    await app.press('Open in maps');
    expect(app.phone.links.opened).toEqual(
      Array(2).fill(
        'comgooglemaps://?daddr=40.620000,-74.930000&directionsmode=driving',
      ),
    );

    app.phone.links.schemes.delete('comgooglemaps');
    await app.press('Open in maps');
    expectText('Apple Maps');
    expectNoText('Google Maps');
  });

  test('Apple Maps is offered even when nothing can be checked, and a failed link says so', async () => {
    const app = await shown(SAVE);
    app.phone.faults.links = 'fail';
    await app.press('Open in maps');
    await app.press('Apple Maps');
    expectText(/Apple Maps didn't open/);
  });
});

describe('history', () => {
  const entry = () =>
    screen.getByRole('button', { name: /^Repeat Riverton Airport/ });

  test('repeat fills the form with the next time the clock shows that deadline', async () => {
    const app = await shown(SAVE, { at: 200 });
    await app.press('History');
    expectText('Expired');
    await app.after(() => entry().props.onClick({}));
    expectText('10:40 tomorrow');
    await app.press('Save');
    expect(app.seen.trip).toMatchObject({
      createdVia: 'repeat',
      bufferMin: 10,
      warningMin: 10,
    });
    expectText('Leave at 10:00 tomorrow');
  });

  test('VoiceOver can delete an entry', async () => {
    const app = await shown(SAVE, { at: 1, do: 'cancel' });
    await app.press('History');
    await fireEvent(entry(), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await app.after(() => {});
    expectText('No trips yet');
    expect((await app.relaunch()).seen.history).toEqual([]);
  });
});

describe('settings', () => {
  test('defaults fill a new trip, and a value past its limit changes nothing', async () => {
    const app = await shown();
    await app.press('Settings');
    await app.type('Default warning (min)', '25');
    for (const text of ['1', '15', '150'])
      await app.type('Default buffer (min)', text);
    expectText('Enter whole minutes from 0 to 120');
    await app.press('Waze', 'radio');
    expect(app.seen.settings).toEqual({
      defaultHasAlarm: false,
      hasAskedForAlways: false,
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
});
