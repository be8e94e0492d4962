import type {
  GeoOptions,
  GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { GeoPoint } from '../../../src/core/model';
import type { AppProcess } from '../appProcess';

const FIRST_FIX_MS = 6000;
const FIX_INTERVAL_MS = 1000;
const ONE_OFF_FIX_MS = 10_000;
const TIMEOUT_ERROR = { code: 3, message: 'Location request timed out' };

type Callback = (value: object) => void;

/** The native side of react-native-geolocation-service. Its watch is silent while the phone is still. */
export function createLocationModule(
  app: AppProcess,
  emit: (event: string, body: object) => void,
) {
  const { device } = app;
  let listenerCount = 0;
  let cancelNextFix = () => {};

  const currentPosition = () => ({
    coords: {
      latitude: device.position.lat,
      longitude: device.position.lng,
      accuracy: 10,
    },
    timestamp: device.clock.now(),
  });

  function reportMoves(lastReported?: GeoPoint) {
    const { position } = device;
    cancelNextFix = app.after(FIX_INTERVAL_MS, () => reportMoves(position));
    if (position !== lastReported && listenerCount > 0) {
      emit('geolocationDidChange', currentPosition());
    }
  }

  return {
    addListener: () => (listenerCount += 1),
    removeListeners: (count: number) => (listenerCount -= count),
    startObserving: ({
      distanceFilter = 100,
      showsBackgroundLocationIndicator = false,
    }: GeoWatchOptions) =>
      app.run(() => {
        // With less than Always, a watch cannot start in the background.
        const isAllowed = device.permissions.location === 'always';
        if (isAllowed && !app.watch)
          cancelNextFix = app.after(FIRST_FIX_MS, reportMoves);
        app.watch = {
          keepsAppAwake:
            isAllowed && distanceFilter < 0 && showsBackgroundLocationIndicator,
        };
      }),
    stopObserving: () =>
      app.run(() => {
        cancelNextFix();
        app.watch = null;
        app.suspendIfIdle();
      }),
    getCurrentPosition(
      { timeout = Infinity }: GeoOptions,
      onFix: Callback,
      onError: Callback,
    ) {
      if (timeout <= ONE_OFF_FIX_MS)
        app.after(timeout, () => onError(TIMEOUT_ERROR));
      else app.after(ONE_OFF_FIX_MS, () => onFix(currentPosition()));
    },
  };
}
