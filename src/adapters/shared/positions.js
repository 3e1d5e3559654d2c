// Browsers and the phones' geolocation library both follow the W3C Geolocation API.
export const PERMISSION_DENIED = 1;
export const POSITION_UNAVAILABLE = 2;

export const FIX_INTERVAL_MS = 10_000;

/** @returns {import('../contract.js').Fix} */
function convertToFix({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp: Math.round(timestamp),
    isMocked: mocked === true,
  };
}

/** The subscribers of one device watch. */
export function createWatchSubscribers() {
  const subscribers = new Set();
  return {
    isEmpty: () => subscribers.size === 0,
    add(onFix, onError) {
      const subscriber = { onFix, onError };
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
    emitPosition(position) {
      // Core Location marks an invalid coordinate with a negative accuracy.
      if (position.coords.accuracy >= 0) {
        const fix = convertToFix(position);
        subscribers.forEach(({ onFix }) => onFix(fix));
      }
    },
    emitError(code) {
      subscribers.forEach(({ onError }) => onError?.({ code }));
    },
  };
}
