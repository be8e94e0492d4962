import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { createIphone } from '..';
import { fireNativeEvent, native, nativeError } from './nativeBoundary';

jest.mock('../specs/NativePhone', () => require('./nativeBoundary'));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  hasString: jest.fn(),
  getString: jest.fn(),
}));

const phone = createIphone();
const failure = nativeError('failed');

test('storage is the default store, which stays out of backups', () => {
  expect(phone.storage).toBe(AsyncStorage);
});

test('without the native module the app fails instead of falling back', () => {
  expect(() => jest.requireActual('../specs/NativePhone')).toThrow(
    'LeaveTimePhone',
  );
});

test('ids and regional settings are read afresh at each use', () => {
  native.makeUuid.mockReturnValueOnce('a').mockReturnValueOnce('b');
  native.readRegional
    .mockReturnValueOnce({ timeZone: 'Europe/London' })
    .mockReturnValueOnce({ timeZone: 'Europe/Paris' });
  expect([phone.newUuid(), phone.newUuid()]).toEqual(['a', 'b']);
  expect(phone.regional.read().timeZone).toBe('Europe/London');
  expect(phone.regional.read().timeZone).toBe('Europe/Paris');
});

test.each([
  ['regional', 'onRegionalChange'],
  ['permissions', 'onPermissionsChange'],
] as const)('%s changes are reported until stopped', (port, event) => {
  const listener = jest.fn();
  const stop = phone[port].onChange(listener);
  fireNativeEvent(event);
  stop();
  fireNativeEvent(event);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the clock runs a timer unless it is stopped', () => {
  jest.useFakeTimers({ now: 1000 });
  const ranAt: number[] = [];
  phone.clock.after(500, () => ranAt.push(phone.clock.now()));
  phone.clock.after(700, () => ranAt.push(phone.clock.now()))();
  jest.runAllTimers();
  jest.useRealTimers();
  expect(ranAt).toEqual([1500]);
});

describe('permissions', () => {
  test('each step raises its own prompt', async () => {
    await phone.permissions.request('whileInUse');
    await phone.permissions.request('always');
    expect(native.requestNotifications).not.toHaveBeenCalled();
    await phone.permissions.request('notifications');
    expect(native.requestLocation.mock.calls).toEqual([[false], [true]]);
    expect(native.requestNotifications).toHaveBeenCalledTimes(1);
  });

  test('the permissionStatus come from the phone', async () => {
    const permissionStatus = { location: 'always', isTimeSensitiveOn: false };
    native.readPermissions.mockResolvedValue(permissionStatus);
    expect(await phone.permissions.read()).toEqual(permissionStatus);
  });

  test.each([
    [native.readPermissions, () => phone.permissions.read()],
    [native.requestLocation, () => phone.permissions.request('always')],
    [
      native.requestNotifications,
      () => phone.permissions.request('notifications'),
    ],
    [Linking.openSettings, () => phone.permissions.openSystemSettings()],
  ])('a failure reaches the caller (%#)', async (method, call) => {
    (method as jest.Mock).mockRejectedValueOnce(failure);
    await expect(call()).rejects.toBe(failure);
  });
});

test('links report a missing app and a failure to open', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);
  jest.mocked(Linking.openURL).mockRejectedValueOnce(failure);
  expect(await phone.links.canOpen('waze://')).toBe(false);
  await expect(phone.links.open('waze://?ll=1,2')).rejects.toBe(failure);
  expect(Linking.canOpenURL).toHaveBeenCalledWith('waze://');
  expect(Linking.openURL).toHaveBeenCalledWith('waze://?ll=1,2');
});

describe('the clipboard', () => {
  const { hasString, getString } = jest.mocked(Clipboard);

  test('is not read when it has no text, so there is no prompt', async () => {
    getString.mockClear();
    hasString.mockResolvedValue(false);
    expect(await phone.readClipboard()).toEqual({ kind: 'empty' });
    expect(getString).not.toHaveBeenCalled();
  });

  test('gives its text, a refusal or a failure', async () => {
    hasString.mockResolvedValue(true);
    getString
      .mockResolvedValueOnce('1 Main St')
      .mockResolvedValueOnce('')
      .mockRejectedValueOnce(failure);
    expect(await phone.readClipboard()).toEqual({
      kind: 'text',
      text: '1 Main St',
    });
    expect(await phone.readClipboard()).toEqual({ kind: 'refused' });
    await expect(phone.readClipboard()).rejects.toBe(failure);
  });
});
