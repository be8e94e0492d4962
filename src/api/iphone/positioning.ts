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

/** Core Location marks an invalid position with a negative accuracy. */
const toFix = ({ coords, timestamp }: GeoPosition): Fix | null =>
  coords.accuracy < 0
    ? null
    : {
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        at: Math.floor(timestamp),
      };

/** Uses a location manager of its own, so it leaves the watch alone. */
const currentFix: Positioning['currentFix'] = wanted =>
  new Promise((resolve, reject) => {
    const oldestAllowed = Date.now() - wanted.maxAgeMs;
    Geolocation.getCurrentPosition(
      position => {
        const fix = toFix(position);
        if (fix && fix.at >= oldestAllowed) {
          resolve(fix);
        } else {
          reject(new Error('The position is invalid or too old'));
        }
      },
      error => reject(new Error(error.message)),
      {
        accuracy: { ios: IOS_ACCURACY[wanted.accuracy] },
        maximumAge: wanted.maxAgeMs,
        timeout: wanted.timeoutMs,
      },
    );
  });

export function createPositioning(): Positioning {
  let watchId: number | null = null;
  let watcher: { accuracy: FixAccuracy; onFix: (fix: Fix) => void } | null =
    null;

  // A watch that Siri began in the background may not have been allowed to start.
  lifecycle.onChange(isForeground => {
    if (isForeground && watcher) {
      retuneRunningWatch(watcher.accuracy);
    }
  });

  function deliver(position: GeoPosition) {
    const fix = toFix(position);
    if (fix) {
      watcher?.onFix(fix);
    }
  }

  function clearIfUnwanted() {
    if (watcher === null && watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  return {
    watch(accuracy, onFix) {
      const thisWatcher = { accuracy, onFix };
      watcher = thisWatcher;
      if (watchId === null) {
        // No error handler: iOS keeps trying, and lost access shows in the grants.
        const options = watchOptions(accuracy);
        watchId = Geolocation.watchPosition(deliver, undefined, options);
      } else {
        retuneRunningWatch(accuracy);
      }
      return () => {
        if (watcher === thisWatcher) {
          watcher = null;
          // Deferred, so that a stop followed at once by a watch is a retune.
          void Promise.resolve().then(clearIfUnwanted);
        }
      };
    },
    currentFix,
    setRelaunchOnMove: isOn => NativePhone.setRelaunchOnMove(isOn),
  };
}
