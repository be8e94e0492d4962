import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import type { Positioning } from '../../ports';
import { native, nativeError } from './nativeBoundary';

jest.mock('../specs/NativePhone', () => require('./nativeBoundary'));

// The library's own JavaScript runs here; only its native module is replaced.
const library = {
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNFusedLocation = library;
const positioning: Positioning = require('../positioning').createPositioning();
const reportAppState = jest.mocked(AppState.addEventListener).mock
  .lastCall?.[1] as (state: string) => void;

const position = (accuracy: number, timestamp = Date.now()) => ({
  coords: { latitude: 51.5, longitude: -0.1, accuracy },
  timestamp,
});
const phoneReports = (accuracy: number) =>
  DeviceEventEmitter.emit('geolocationDidChange', position(accuracy, 1000.7));
const accuraciesSet = () =>
  library.startObserving.mock.calls.map(([options]) => options.accuracy.ios);

beforeEach(() => Object.values(library).forEach(method => method.mockReset()));

const onFix = jest.fn();
positioning.onFix(onFix);
afterEach(() => {
  positioning.setAccuracy(null);
  onFix.mockReset();
});

test.each([
  ['coarse', 'kilometer'],
  ['near', 'hundredMeters'],
  ['exact', 'nearestTenMeters'],
] as const)(
  'a watch at %s accuracy keeps a still phone awake',
  (accuracy, ios) => {
    positioning.setAccuracy(accuracy);
    expect(library.startObserving).toHaveBeenCalledWith({
      accuracy: { ios },
      distanceFilter: -1,
      showsBackgroundLocationIndicator: true,
      pauseUpdatesAutomatically: false,
    });
  },
);

test('fixes still come after an error', () => {
  positioning.setAccuracy('near');
  DeviceEventEmitter.emit('geolocationError', { code: 2, message: 'Lost' });
  phoneReports(35);
  expect(onFix.mock.calls).toEqual([
    [{ lat: 51.5, lng: -0.1, accuracyM: 35, at: 1000 }],
  ]);
});

test('the watch stops at once, and can start again', () => {
  positioning.setAccuracy('near');
  positioning.setAccuracy(null);
  phoneReports(35);
  expect(onFix).not.toHaveBeenCalled();
  expect(library.stopObserving).toHaveBeenCalledTimes(1);

  positioning.setAccuracy('exact');
  phoneReports(5);
  expect(onFix).toHaveBeenCalledTimes(1);
  expect(accuraciesSet()).toEqual(['hundredMeters', 'nearestTenMeters']);
});

test('the watch is started again when the app is opened, unless it was stopped', () => {
  positioning.setAccuracy('near');
  reportAppState('background');
  reportAppState('active');
  positioning.setAccuracy(null);
  reportAppState('active');
  expect(accuraciesSet()).toEqual(['hundredMeters', 'hundredMeters']);
});

test('a change of accuracy never stops location', () => {
  positioning.setAccuracy('coarse');
  positioning.setAccuracy('near');
  phoneReports(35);
  expect(library.stopObserving).not.toHaveBeenCalled();
  expect(accuraciesSet()).toEqual(['kilometer', 'hundredMeters']);
  expect(onFix).toHaveBeenCalledTimes(1);
});

test("a one-off fix is never a cached one, arrives like the watch's, and needs a watch", () => {
  library.getCurrentPosition.mockImplementation((_options, succeed) =>
    succeed(position(20, 5000)),
  );
  positioning.requestFix();
  expect(library.getCurrentPosition).not.toHaveBeenCalled();

  positioning.setAccuracy('near');
  positioning.requestFix();
  expect(library.getCurrentPosition.mock.calls[0][0]).toEqual({
    accuracy: { ios: 'hundredMeters' },
    maximumAge: 0,
    timeout: 15000,
  });
  expect(onFix.mock.calls).toEqual([
    [{ lat: 51.5, lng: -0.1, accuracyM: 20, at: 5000 }],
  ]);
});

test('setRelaunchOnMove passes the choice on, and a failure back', async () => {
  await positioning.setRelaunchOnMove(true);
  native.setRelaunchOnMove.mockRejectedValue(nativeError('failed'));
  await expect(positioning.setRelaunchOnMove(false)).rejects.toThrow();
  expect(native.setRelaunchOnMove.mock.calls).toEqual([[true], [false]]);
});
