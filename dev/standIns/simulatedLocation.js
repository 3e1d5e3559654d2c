const STORAGE_KEY = 'dev:positionMode';
const METERS_PER_DEGREE = 111195;
const ACCURACY_M = 12;
// Like a real receiver, the first fix takes a moment. The visit's map is on screen by then.
const FIRST_FIX_DELAY_MS = 1200;
const FIX_INTERVAL_MS = 5000;
// A street corner in the generated town.
const INITIAL_POSITION = { lat: 52.241716, lng: -0.913126 };

export const POSITION_MODES = {
  atSite: { label: 'At the site', distanceM: 8 },
  nearby: { label: '80 m away', distanceM: 80 },
  farAway: { label: '2 km away', distanceM: 2000 },
  noFix: { label: 'No fix' },
  denied: { label: 'Permission denied' },
};

/** Simulates the location adapter, relative to the site last passed to `setSite`. */
export function createSimulatedLocation(storage) {
  let mode = 'atSite';
  let site = INITIAL_POSITION;
  const listeners = new Set();

  const restoration = storage.getItem(STORAGE_KEY).then((storedMode) => {
    if (storedMode in POSITION_MODES) {
      setMode(storedMode);
    }
  });

  function setMode(nextMode) {
    mode = nextMode;
    listeners.forEach((listener) => listener());
    return storage.setItem(STORAGE_KEY, mode);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function getPermission() {
    await restoration;
    return mode === 'denied' ? 'denied' : 'granted';
  }

  function watch(onFix, onError) {
    function reportPosition() {
      const { distanceM } = POSITION_MODES[mode];
      if (distanceM === undefined) {
        onError?.({ code: mode === 'denied' ? 'denied' : 'unavailable' });
        return;
      }
      const lat = site.lat - distanceM / METERS_PER_DEGREE;
      onFix({ lat, lng: site.lng, accuracyM: ACCURACY_M, timestamp: Date.now(), isMocked: false });
    }
    const firstFixTimer = setTimeout(reportPosition, FIRST_FIX_DELAY_MS);
    const intervalTimer = setInterval(reportPosition, FIX_INTERVAL_MS);
    const unsubscribe = subscribe(reportPosition);
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(intervalTimer);
      unsubscribe();
    };
  }

  return {
    adapter: { getPermission, requestPermission: getPermission, watch },
    getMode: () => mode,
    setMode,
    subscribe,
    setSite: (position) => {
      site = position;
    },
  };
}
