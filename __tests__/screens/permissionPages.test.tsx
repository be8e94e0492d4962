import { fireEvent, screen } from '@testing-library/react-native';
import { expectNoText, expectText, shown } from '../support/screens';

const topScreen = () =>
  screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1);

async function firstSave() {
  const app = await shown();
  await app.after(() =>
    app.phone.permissions.set({
      location: 'notAsked',
      notifications: 'notAsked',
    }),
  );
  await app.fillForm();
  await app.press('Save');
  return app;
}

test('each page has Continue alone, and cannot be swiped away', async () => {
  const app = await firstSave();
  for (const title of [
    'Where are you starting?',
    'Keep up while locked',
    'Hear when to go',
  ]) {
    expectText(title);
    expect(screen.getByRole('button')).toHaveAccessibleName('Continue');
    expect(topScreen()).toHaveProp('gestureEnabled', false);
    await app.press('Continue');
  }
  expectText('Relax');
});

test('any other native way back is refused, with no offer to discard', async () => {
  const app = await firstSave();
  expect(topScreen()).toHaveProp('preventNativeDismiss', true);
  await fireEvent(topScreen(), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  await app.after(() => {});
  expectText('Where are you starting?');
  expectNoText('Discard');
});

test('the form can be swiped away again when it returns after a refusal', async () => {
  const app = await firstSave();
  app.phone.permissions.allows.whileInUse = false;
  await app.press('Continue');
  await app.press('Continue');
  expect(screen.getByLabelText('Starting from')).toBeOnTheScreen();
  expect(topScreen()).toHaveProp('gestureEnabled', true);
});

test('Always is still asked for after the app was closed on its page', async () => {
  const app = await firstSave();
  await app.press('Continue');
  expectText('Keep up while locked');
  await screen.unmount();
  await app.steps({ at: 0, app: 'kill' });
  await app.show();
  await app.fillForm();
  await app.press('Save');
  expectText('Keep up while locked');
});
