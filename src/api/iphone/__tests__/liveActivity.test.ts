import { liveActivity } from '../liveActivity';
import { native, nativeError } from './nativeBoundary';
import { activityStates, wire } from './wire';

jest.mock('../specs/NativePhone', () => require('./nativeBoundary'));

const { leave } = activityStates;

test('each state is sent as the Swift tests decode it', async () => {
  for (const state of Object.values(activityStates)) {
    await liveActivity.update(state);
  }
  const sent = native.updateActivity.mock.calls.map(([json]) =>
    JSON.parse(json),
  );
  expect(sent).toEqual(Object.values(wire.activityStates));
});

test.each([true, false])(
  'start reports that activities are on: %p',
  async isOn => {
    native.startActivity.mockResolvedValue(isOn);
    expect(await liveActivity.start('a', leave)).toBe(isOn);
    expect(native.startActivity).toHaveBeenCalledWith(
      'a',
      JSON.stringify(leave),
    );
  },
);

test('a huge name is cut to fit 4 KB, between characters', async () => {
  const destinationName = 'A' + '🚗'.repeat(5000);
  await liveActivity.start('a', { ...leave, destinationName });
  const json: string = native.startActivity.mock.calls[0][1];
  expect(new TextEncoder().encode(json).length).toBeLessThan(1024);
  expect(JSON.parse(json).destinationName).toMatch(/^A(🚗)+$/);
});

test('no running activity is null, though Swift sends undefined', async () => {
  native.runningActivityTripId.mockResolvedValueOnce('a');
  expect(await liveActivity.runningTripId()).toBe('a');
  expect(await liveActivity.runningTripId()).toBeNull();
});

test.each([
  ['runningActivityTripId', () => liveActivity.runningTripId()],
  ['startActivity', () => liveActivity.start('a', leave)],
  ['updateActivity', () => liveActivity.update(leave)],
  ['endActivities', () => liveActivity.end()],
] as const)('a failure of %s reaches the caller', async (method, call) => {
  const failure = nativeError('failed');
  native[method].mockRejectedValue(failure);
  await expect(call()).rejects.toBe(failure);
});
