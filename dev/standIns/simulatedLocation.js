const METERS_PER_DEGREE = 111195;
const ACCURACY_M = 12;
// Like a real receiver, the first fix takes a moment. The visit's map is on screen by then.
const FIRST_FIX_DELAY_MS = 1200;
const FIX_INTERVAL_MS = 5000;
// A street corner in the generated town.
const INITIAL_POSITION = { lat: 52.241716, lng: -0.913126 };

export const SIMULATED_POSITIONS = {
  atSite: { label: 'At the site', distanceM: 8 },
  nearby: { label: '80 m away', distanceM: 80 },
  farAway: { label: '2 km away', distanceM: 2000 },
  noFix: { label: 'No fix' },
  denied: { label: 'Permission denied' },
};

/**
 * Simulates the location adapter, relative to the site last passed to `setSite`.
 *
 * @param {() => keyof typeof SIMULATED_POSITIONS} getMode
 */
export function createSimulatedLocation(getMode) {
  let site = INITIAL_POSITION;

  async function getPermission() {
    return getMode() === 'denied' ? 'denied' : 'granted';
  }

  function watch(onFix, onError) {
    function reportPosition() {
      const { distanceM } = SIMULATED_POSITIONS[getMode()];
      if (distanceM === undefined) {
        onError?.({ code: getMode() === 'denied' ? 'denied' : 'unavailable' });
        return;
      }
      const lat = site.lat - distanceM / METERS_PER_DEGREE;
      onFix({ lat, lng: site.lng, accuracyM: ACCURACY_M, timestamp: Date.now(), isMocked: false });
    }
    const firstFixTimer = setTimeout(reportPosition, FIRST_FIX_DELAY_MS);
    const intervalTimer = setInterval(reportPosition, FIX_INTERVAL_MS);
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(intervalTimer);
    };
  }

  return {
    getPermission,
    requestPermission: getPermission,
    watch,
    setSite(position) {
      site = position;
    },
  };
}
