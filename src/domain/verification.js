import { calculateDistanceM } from './distance.js';

/** How long verification waits for a fix that decides the outcome. */
export const FIX_TIMEOUT_MS = 15_000;

const MAX_FIX_AGE_MS = 60_000;
// Without the cap, a 1 km cell-tower fix would verify a visit from 1.1 km away.
const MAX_ACCURACY_ALLOWANCE_M = 100;
// Accuracy is a 68% confidence radius; twice that radius covers about 95% of fixes.
const CONCLUSIVE_ACCURACY_FACTOR = 2;

/**
 * Applies the verification rule, which the server repeats. `isConclusive` is false while a better
 * fix could still change the outcome.
 */
export function evaluateFix(site, fix) {
  const distanceM = calculateDistanceM(site, fix);
  const isVerified = distanceM <= site.radiusM + Math.min(fix.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
  const isClearlyOutside =
    fix.accuracyM <= MAX_ACCURACY_ALLOWANCE_M &&
    distanceM > site.radiusM + CONCLUSIVE_ACCURACY_FACTOR * fix.accuracyM;
  return { distanceM, isVerified, isConclusive: isVerified || isClearlyOutside };
}

export function isFreshFix(fix, nowMs) {
  return nowMs - fix.timestamp <= MAX_FIX_AGE_MS;
}

/** Returns the fix to report if none verifies: the more accurate one, or the newer of equals. */
export function selectBetterFix(currentFix, newFix) {
  return currentFix && currentFix.accuracyM < newFix.accuracyM ? currentFix : newFix;
}
