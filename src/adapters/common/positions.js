export const FIX_INTERVAL_MS = 10_000;

/**
 * Browsers and the phones' geolocation library both report W3C Geolocation positions.
 *
 * @returns {import('../contract.js').Fix}
 */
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
  let lastFix = null;

  return {
    isEmpty: () => subscribers.size === 0,

    /** A subscriber that joins a running watch gets its last fix, after `add` has returned. */
    add(onFix, onError) {
      const subscriber = { onFix, onError };
      subscribers.add(subscriber);
      Promise.resolve().then(() => {
        const isRecent = lastFix && Date.now() - lastFix.timestamp <= FIX_INTERVAL_MS;
        if (isRecent && subscribers.has(subscriber)) {
          onFix(lastFix);
        }
      });
      return () => subscribers.delete(subscriber);
    },

    clearLastFix() {
      lastFix = null;
    },

    emitPosition(position) {
      // Core Location marks an invalid coordinate with a negative accuracy.
      if (position.coords.accuracy >= 0) {
        const fix = convertToFix(position);
        lastFix = fix;
        subscribers.forEach(({ onFix }) => onFix(fix));
      }
    },

    emitError(code) {
      subscribers.forEach(({ onError }) => onError?.({ code }));
    },
  };
}
