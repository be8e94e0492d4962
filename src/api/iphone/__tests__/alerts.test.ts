import { alerts } from '../alerts';
import { native, nativeError } from './nativeBoundary';

jest.mock('../specs/NativePhone', () => require('./nativeBoundary'));

const wording = { title: 'Leave now', body: 'Airport by 18:00' };

test('only the leave alert is time-sensitive', async () => {
  await alerts.schedule('a', 'ready', 1000, wording);
  await alerts.schedule('a', 'leave', 2000, wording);
  expect(native.scheduleAlert.mock.calls).toEqual([
    ['a/ready', 1000, 'Leave now', 'Airport by 18:00', false],
    ['a/leave', 2000, 'Leave now', 'Airport by 18:00', true],
  ]);
});

test('rescheduling reuses the identifier and withdraws nothing', async () => {
  const first = await alerts.schedule('a', 'leave', 2000, wording);
  expect(await alerts.schedule('a', 'leave', 3000, wording)).toBe(first);
  expect(await alerts.schedule('b', 'leave', 3000, wording)).not.toBe(first);
  expect(native.removePendingAlerts).not.toHaveBeenCalled();
});

test('cancel leaves an alert that has rung on screen', async () => {
  await alerts.cancel(await alerts.schedule('a', 'ready', 1000, wording));
  expect(native.removePendingAlerts).toHaveBeenCalledWith(['a/ready']);
  expect(native.removeDeliveredAlerts).not.toHaveBeenCalled();
});

test('cancelAll clears both kinds, pending and delivered', async () => {
  await alerts.cancelAll('a');
  const both = ['a/ready', 'a/leave'];
  expect(native.removePendingAlerts).toHaveBeenCalledWith(both);
  expect(native.removeDeliveredAlerts).toHaveBeenCalledWith(both);
});

test('each trip with an alert is listed once', async () => {
  native.listPendingAlerts.mockResolvedValue(['a/leave']);
  native.listDeliveredAlerts.mockResolvedValue(['b/leave', 'a/ready']);
  expect(await alerts.listTripIds()).toEqual(['a', 'b']);
});

test('an alert is pending only until it rings', async () => {
  native.listPendingAlerts.mockResolvedValue(['a/leave']);
  expect(await alerts.isPending('a/leave')).toBe(true);
  expect(await alerts.isPending('a/ready')).toBe(false);
});

test.each([
  ['scheduleAlert', () => alerts.schedule('a', 'leave', 1000, wording)],
  ['removePendingAlerts', () => alerts.cancel('a/leave')],
  ['removePendingAlerts', () => alerts.cancelAll('a')],
  ['removeDeliveredAlerts', () => alerts.cancelAll('a')],
  ['listPendingAlerts', () => alerts.listTripIds()],
  ['listDeliveredAlerts', () => alerts.listTripIds()],
  ['listPendingAlerts', () => alerts.isPending('a/leave')],
] as const)('a failure of %s reaches the caller', async (method, call) => {
  const failure = nativeError('failed');
  native[method].mockRejectedValue(failure);
  await expect(call()).rejects.toBe(failure);
});
