import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import type { Positioning } from '../../ports';
import { native, nativeError, settle } from './nativeBoundary';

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

describe('watch', () => {
  afterEach(async () => {
    positioning.watch('coarse', () => {})();
    await settle();
  });

  test.each([
    ['coarse', 'kilometer'],
    ['near', 'hundredMeters'],
    ['exact', 'nearestTenMeters'],
  ] as const)('at %s accuracy keeps a still phone awake', (accuracy, ios) => {
    positioning.watch(accuracy, () => {});
    expect(library.startObserving).toHaveBeenCalledWith({
      accuracy: { ios },
      distanceFilter: -1,
      showsBackgroundLocationIndicator: true,
      pauseUpdatesAutomatically: false,
    });
  });

  test('delivers valid fixes, also after an error', () => {
    const onFix = jest.fn();
    positioning.watch('near', onFix);
    phoneReports(-1);
    DeviceEventEmitter.emit('geolocationError', {
      code: 2,
      message: 'Lost',
    });
    phoneReports(35);
    expect(onFix.mock.calls).toEqual([
      [{ lat: 51.5, lng: -0.1, accuracyM: 35, at: 1000 }],
    ]);
  });

  test('stops without waiting for a timer, and can start again', async () => {
    const onFix = jest.fn();
    positioning.watch('near', onFix)();
    phoneReports(35);
    await Promise.resolve();
    expect(onFix).not.toHaveBeenCalled();
    expect(library.stopObserving).toHaveBeenCalledTimes(1);

    positioning.watch('exact', onFix);
    phoneReports(5);
    expect(onFix).toHaveBeenCalledTimes(1);
    expect(accuraciesSet()).toEqual(['hundredMeters', 'nearestTenMeters']);
  });

  test('is started again when the app is opened, unless it was stopped', () => {
    const stop = positioning.watch('near', () => {});
    reportAppState('background');
    reportAppState('active');
    stop();
    reportAppState('active');
    expect(accuraciesSet()).toEqual(['hundredMeters', 'hundredMeters']);
  });

  test.each(['before', 'after'])(
    'a swap never stops location, with the old watch stopped %s',
    async order => {
      const [onOldFix, onNewFix] = [jest.fn(), jest.fn()];
      const stopOld = positioning.watch('coarse', onOldFix);
      const steps = [stopOld, () => positioning.watch('near', onNewFix)];
      (order === 'before' ? steps : steps.reverse()).forEach(step => step());
      await settle();
      phoneReports(35);

      expect(library.stopObserving).not.toHaveBeenCalled();
      expect(accuraciesSet()).toEqual(['kilometer', 'hundredMeters']);
      expect(onOldFix).not.toHaveBeenCalled();
      expect(onNewFix).toHaveBeenCalledTimes(1);
    },
  );
});

describe('currentFix', () => {
  const ask = () =>
    positioning.currentFix({
      accuracy: 'near',
      maxAgeMs: 60000,
      timeoutMs: 8000,
    });
  const phoneAnswers = (answer: object) =>
    library.getCurrentPosition.mockImplementation((_options, succeed) =>
      succeed(answer),
    );

  test('limits the age and the wait, and starts no watch', async () => {
    const at = Date.now() - 1000;
    phoneAnswers(position(20, at));
    expect(await ask()).toEqual({ lat: 51.5, lng: -0.1, accuracyM: 20, at });
    expect(library.getCurrentPosition.mock.calls[0][0]).toEqual({
      accuracy: { ios: 'hundredMeters' },
      maximumAge: 60000,
      timeout: 8000,
    });
    expect(library.startObserving).not.toHaveBeenCalled();
  });

  test.each([
    ['invalid', () => position(-1)],
    ['too old', () => position(20, Date.now() - 61000)],
  ])('rejects a position that is %s', async (reason, answer) => {
    phoneAnswers(answer());
    await expect(ask()).rejects.toThrow(reason);
  });

  test.each([
    [1, 'Location permission denied'],
    [2, 'Location service is turned off'],
    [3, 'Location request timed out'],
  ])('rejects on error %d', async (code, message) => {
    library.getCurrentPosition.mockImplementation((_options, _succeed, fail) =>
      fail({ code, message }),
    );
    await expect(ask()).rejects.toThrow(message);
  });
});

test('setRelaunchOnMove passes the choice on, and a failure back', async () => {
  await positioning.setRelaunchOnMove(true);
  native.setRelaunchOnMove.mockRejectedValue(nativeError('failed'));
  await expect(positioning.setRelaunchOnMove(false)).rejects.toThrow();
  expect(native.setRelaunchOnMove.mock.calls).toEqual([[true], [false]]);
});
