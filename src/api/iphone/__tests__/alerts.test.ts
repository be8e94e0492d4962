import { alarmId } from '../../../core/alerts/ids';
import { alarms } from '../alarms';
import { alerts } from '../alerts';
import { native, nativeError } from './nativeBoundary';

jest.mock('../specs/NativePhone', () => require('./nativeBoundary'));

const leave = {
  id: 'a/leave',
  tripId: 'a',
  kind: 'leave',
  fireAt: 2000,
  title: 'Leave now',
  body: 'Airport by 18:00',
  urgency: 'timeSensitive',
  hasOnMyWayButton: true,
};

test("an alert carries its trip's id only if it has the button", async () => {
  await alerts.schedule(leave);
  await alerts.schedule({ ...leave, hasOnMyWayButton: false });
  expect(native.scheduleAlert.mock.calls).toEqual([
    ['a/leave', 2000, 'Leave now', 'Airport by 18:00', true, 'a'],
    ['a/leave', 2000, 'Leave now', 'Airport by 18:00', true, null],
  ]);
  expect(native.removeAlerts).not.toHaveBeenCalled();
});

test('cancel removes one alert, and cancelAll every kind in one call', async () => {
  await alerts.cancel('a/ready');
  await alerts.cancelAll('a');
  expect(native.removeAlerts.mock.calls).toEqual([
    [['a/ready']],
    [['a/ready', 'a/leave', 'a/reminder', 'a/notSaved']],
  ]);
});

test("cancelAll leaves another trip's alarms alone", async () => {
  const [mine, other] = ['11111111', '22222222'].map(tripId =>
    alarmId(tripId, 'leave', 2000),
  );
  native.listAlarms.mockResolvedValue([mine, other]);
  expect(await alarms.list()).toEqual([
    { id: mine, isPending: true },
    { id: other, isPending: true },
  ]);
  await alarms.cancelAll('11111111');
  expect(native.cancelAlarm.mock.calls).toEqual([[mine]]);
});

test.each([
  ['scheduleAlert', () => alerts.schedule(leave)],
  ['removeAlerts', () => alerts.cancel('a/leave')],
  ['removeAlerts', () => alerts.cancelAll('a')],
  ['listAlerts', () => alerts.list()],
  ['scheduleAlarm', () => alarms.schedule(leave)],
  ['cancelAlarm', () => alarms.cancel('a')],
  ['listAlarms', () => alarms.cancelAll('a')],
] as const)('a failure of %s reaches the caller', async (method, call) => {
  const failure = nativeError('failed');
  native[method].mockRejectedValue(failure);
  await expect(call()).rejects.toBe(failure);
});
