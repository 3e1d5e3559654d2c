import { FIX_TIMEOUT_MS, isFreshFix, selectBetterFix } from '../../domain/verification.js';

/**
 * @typedef {object} PositionReading
 * @property {'located' | 'noFix' | 'denied' | 'servicesOff' | 'aborted'} outcome
 * @property {import('../../adapters/contract.js').Fix} [fix] With `located`.
 * @property {boolean} [isApproximate] Whether the user withheld precise location.
 */

async function waitForFix({ location, isSufficient, signal, onProgress }) {
  let bestFix = null;
  let timer;
  let unsubscribe;
  try {
    return await new Promise((resolve) => {
      function handleFix(fix) {
        if (!isFreshFix(fix, Date.now())) {
          return;
        }
        if (isSufficient(fix)) {
          resolve({ outcome: 'located', fix });
        } else {
          bestFix = selectBetterFix(bestFix, fix);
          onProgress?.(bestFix);
        }
      }

      signal.addEventListener('abort', () => resolve({ outcome: 'aborted' }));
      timer = setTimeout(
        () => resolve(bestFix ? { outcome: 'located', fix: bestFix } : { outcome: 'noFix' }),
        FIX_TIMEOUT_MS,
      );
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
 * Requests the location permission, then resolves to the first fresh fix that `isSufficient`, or
 * to the best one at the timeout. Calls `onProgress` with the best fix so far.
 *
 * @returns {Promise<PositionReading>}
 */
export async function readPosition({ location, isSufficient, signal, onProgress }) {
  const permission = await location.requestPermission();
  if (signal.aborted) {
    return { outcome: 'aborted' };
  }
  if (permission !== 'granted' && permission !== 'approximate') {
    return { outcome: 'denied' };
  }
  const reading = await waitForFix({ location, isSufficient, signal, onProgress });
  return { ...reading, isApproximate: permission === 'approximate' };
}
