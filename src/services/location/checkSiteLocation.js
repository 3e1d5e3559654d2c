import {
  evaluateFix,
  FIX_TIMEOUT_MS,
  isFreshFix,
  selectBetterFix,
} from '../../domain/verification';

/**
 * @typedef {object} LocationCheck
 * @property {'verified' | 'mismatch' | 'noFix' | 'denied' | 'servicesOff' | 'aborted'} outcome
 * @property {import('../../adapters/contract').Fix} [fix] With `verified` and `mismatch`.
 * @property {number} [distanceM] With `fix`.
 * @property {boolean} [isApproximate] Whether the user withheld precise location.
 */

function describeFix(site, fix) {
  if (!fix) {
    return { outcome: 'noFix' };
  }
  const { isVerified, distanceM } = evaluateFix(site, fix);
  return { outcome: isVerified ? 'verified' : 'mismatch', fix, distanceM };
}

async function waitForConclusiveFix({ location, site, signal, onProgress }) {
  let bestFix = null;
  let timer;
  let unsubscribe;
  try {
    return await new Promise((resolve) => {
      function handleFix(fix) {
        if (!isFreshFix(fix, Date.now())) {
          return;
        }
        if (evaluateFix(site, fix).isConclusive) {
          resolve(describeFix(site, fix));
        } else {
          bestFix = selectBetterFix(bestFix, fix);
          onProgress(bestFix);
        }
      }

      signal.addEventListener('abort', () => resolve({ outcome: 'aborted' }));
      timer = setTimeout(() => resolve(describeFix(site, bestFix)), FIX_TIMEOUT_MS);
      // `unavailable` is often transient, so only the timeout ends that wait.
      unsubscribe = location.watch(handleFix, ({ code }) => {
        if (code !== 'unavailable') {
          resolve({ outcome: code });
        }
      });
    });
  } finally {
    clearTimeout(timer);
    unsubscribe?.();
  }
}

/**
 * Requests the location permission and compares the device's position with `site`. Calls
 * `onProgress` with the best fix so far while it waits for a better one.
 *
 * @returns {Promise<LocationCheck>}
 */
export async function checkSiteLocation({ location, site, signal, onProgress }) {
  const permission = await location.requestPermission();
  if (signal.aborted) {
    return { outcome: 'aborted' };
  }
  if (permission !== 'granted' && permission !== 'approximate') {
    return { outcome: 'denied' };
  }
  const check = await waitForConclusiveFix({ location, site, signal, onProgress });
  return { ...check, isApproximate: permission === 'approximate' };
}
