import { readPosition } from './readPosition.js';
import { evaluateFix } from '../../domain/verification.js';

/**
 * @typedef {object} LocationCheck
 * @property {'verified' | 'mismatch' | 'noFix' | 'denied' | 'servicesOff' | 'aborted'} outcome
 * @property {import('../../adapters/contract.js').Fix} [fix] With `verified` and `mismatch`.
 * @property {number} [distanceM] With `fix`.
 * @property {boolean} [isApproximate] Whether the user withheld precise location.
 */

/**
 * Requests the location permission and compares the device's position with `site`. Calls
 * `onProgress` with the best fix so far while it waits for a better one.
 *
 * @returns {Promise<LocationCheck>}
 */
export async function checkSiteLocation({ location, site, signal, onProgress }) {
  const isSufficient = (fix) => evaluateFix(site, fix).isConclusive;
  const reading = await readPosition({ location, isSufficient, signal, onProgress });
  if (reading.outcome !== 'located') {
    return reading;
  }
  const { isVerified, distanceM } = evaluateFix(site, reading.fix);
  return { ...reading, outcome: isVerified ? 'verified' : 'mismatch', distanceM };
}
