import { createWatchSubscribers, FIX_INTERVAL_MS } from '../common/positions.js';

const WATCH_OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const PERMISSIONS_BY_STATE = { granted: 'granted', prompt: 'undetermined', denied: 'denied' };

/** @returns {import('../contract.js').Location} */
export function createLocation() {
  const subscribers = createWatchSubscribers();
  let watchId = null;
  let restartTimer = null;
  // Safari and Firefox keep reporting "prompt" after a one-time answer.
  let lastAnswer = 'undetermined';

  async function getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? lastAnswer : PERMISSIONS_BY_STATE[state];
  }

  async function requestPermission() {
    const permission = await getPermission();
    if (permission === 'granted') {
      return permission;
    }
    // The timeout starts after the prompt is answered, so this does not wait for a fix.
    lastAnswer = await new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        { maximumAge: Infinity, timeout: 1000 },
      );
    });
    return lastAnswer;
  }

  function stopWatch() {
    clearTimeout(restartTimer);
    subscribers.clearLastFix();
    if (watchId !== null) {
      navigator.geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  // A browser's watch reports only movement. A new watch reports the current position.
  function scheduleRestart() {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartWatch, FIX_INTERVAL_MS);
  }

  function restartWatch() {
    stopWatch();
    watchId = navigator.geolocation.watchPosition(
      (position) => {
        scheduleRestart();
        subscribers.emitPosition(position);
      },
      (error) => {
        if (error.code === error.PERMISSION_DENIED) {
          subscribers.emitError('denied');
        } else {
          scheduleRestart();
          subscribers.emitError('unavailable');
        }
      },
      WATCH_OPTIONS,
    );
  }

  function watch(onFix, onError) {
    const removeSubscriber = subscribers.add(onFix, onError);
    restartWatch();
    return () => {
      removeSubscriber();
      if (subscribers.isEmpty()) {
        stopWatch();
      }
    };
  }

  return { getPermission, requestPermission, watch, openSettings: null };
}
