import { NativeModules } from 'react-native';
import Geolocation, {
  type AccuracyIOS,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { Fix, FixAccuracy } from '../../core/model';
import type { Positioning } from '../ports';
import { lifecycle } from './lifecycle';
import NativePhone from './specs/NativePhone';

const IOS_ACCURACY: Record<FixAccuracy, AccuracyIOS> = {
  coarse: 'kilometer',
  near: 'hundredMeters',
  exact: 'nearestTenMeters',
};
const NO_DISTANCE_FILTER = -1;
const ONE_OFF_TIMEOUT_MS = 15_000;

// A filter, a hidden indicator or a pause each let iOS suspend a still phone.
const watchOptions = (accuracy: FixAccuracy) => ({
  accuracy: { ios: IOS_ACCURACY[accuracy] },
  distanceFilter: NO_DISTANCE_FILTER,
  showsBackgroundLocationIndicator: true,
  pauseUpdatesAutomatically: false,
});

/**
 * With while-in-use access, iOS will not start a new watch in the background.
 * The library's public calls can only stop and start; its native module
 * applies new options to the running location manager.
 */
function retuneRunningWatch(accuracy: FixAccuracy) {
  NativeModules.RNFusedLocation.startObserving(watchOptions(accuracy));
}

const toFix = ({ coords, timestamp }: GeoPosition): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  at: Math.floor(timestamp),
});

export function createPositioning(): Positioning {
  const listeners = new Set<(fix: Fix) => void>();
  let watch: { id: number; accuracy: FixAccuracy } | null = null;

  // A watch that Siri began in the background may not have been allowed to start.
  lifecycle.onChange(isForeground => {
    if (isForeground && watch) retuneRunningWatch(watch.accuracy);
  });

  function deliver(position: GeoPosition) {
    const fix = toFix(position);
    listeners.forEach(listener => listener(fix));
  }

  // No error handlers: iOS keeps trying, and lost access shows in the permissions.
  return {
    setAccuracy(accuracy) {
      if (accuracy === null) {
        if (watch) Geolocation.clearWatch(watch.id);
        watch = null;
      } else if (watch) {
        retuneRunningWatch(accuracy);
        watch.accuracy = accuracy;
      } else {
        watch = {
          id: Geolocation.watchPosition(
            deliver,
            undefined,
            watchOptions(accuracy),
          ),
          accuracy,
        };
      }
    },
    // It uses a location manager of its own, so it leaves the watch alone.
    requestFix() {
      if (!watch) return;
      Geolocation.getCurrentPosition(deliver, () => {}, {
        accuracy: { ios: IOS_ACCURACY[watch.accuracy] },
        maximumAge: 0,
        timeout: ONE_OFF_TIMEOUT_MS,
      });
    },
    onFix(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setRelaunchOnMove: isOn => NativePhone.setRelaunchOnMove(isOn),
  };
}
