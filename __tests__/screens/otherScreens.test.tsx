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

  test('repeat straight after an early arrival offers tomorrow', async () => {
    const app = await shown(
      SAVE,
      { at: 60, do: 'onMyWay' },
      { at: 90, away: 0 },
    );
    expect(app.look.history).toEqual(['arrived']);
    await app.press('History');
    await app.after(() => entry().props.onClick({}));
    expectText('10:40 tomorrow');
    await app.press('Save');
    expect(app.look.leaveAlertAt).toBe(1440 + 60);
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
