import Geolocation from '@react-native-community/geolocation';
import { AppState } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';

import { hasPermission } from './locationPermission.js';
import { createWatchSubscribers, FIX_INTERVAL_MS } from '../common/positions.js';

// No distance filter: it would suppress the fixes of a stationary phone, and lets iOS suspend the
// app. iOS ignores the intervals and reports about once a second.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS / 2,
};

// The library's error codes do not tell these two causes apart, so the system is asked.
async function findBlockingError() {
  if (!(await isLocationEnabled())) {
    return 'servicesOff';
  }
  return (await hasPermission()) ? null : 'denied';
}

/**
 * Shares one native watch. `getCurrentPosition` is never used: on iOS it ends the active watch,
 * and with Play Services overlapping calls crash.
 */
export function createLocationWatch() {
  const subscribers = createWatchSubscribers();
  let isBackgroundEnabled = false;
  let watchId = null;
  let retryTimer = null;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'playServices',
  });

  function isWatchRequired() {
    return (
      !subscribers.isEmpty() && (isBackgroundEnabled || AppState.currentState !== 'background')
    );
  }

  function stopWatch() {
    clearTimeout(retryTimer);
    subscribers.clearLastFix();
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  /** Starts or stops the native watch as needed. Resolves to whether it is running. */
  async function updateWatch() {
    // Checked first because Play Services crashes the app if a watch starts without permission.
    const errorCode = isWatchRequired() ? await findBlockingError() : null;
    if (!isWatchRequired()) {
      stopWatch();
    } else if (errorCode) {
      stopWatch();
      // Android's quick settings can turn location on without any event reaching the app.
      retryTimer = setTimeout(updateWatch, FIX_INTERVAL_MS);
      subscribers.emitError(errorCode);
    } else {
      watchId ??= Geolocation.watchPosition(subscribers.emitPosition, handleError, WATCH_OPTIONS);
    }
    return watchId !== null;
  }

  async function handleError() {
    if (await updateWatch()) {
      subscribers.emitError('unavailable');
    }
  }

  AppState.addEventListener('change', updateWatch);

  return {
    watch(onFix, onError) {
      const removeSubscriber = subscribers.add(onFix, onError);
      updateWatch();
      return () => {
        removeSubscriber();
        updateWatch();
      };
    },

    /** Unless enabled, the watch pauses in the background, regardless of its subscribers. */
    setBackgroundEnabled(isEnabled) {
      isBackgroundEnabled = isEnabled;
      updateWatch();
    },
  };
}
