import { calculateDistanceM } from './distance.js';

const PING_INTERVAL_MS = 60_000;
const PING_DISTANCE_M = 50;
const MAX_PING_ACCURACY_M = 100;

/**
 * @typedef {{start: string, end: string}} WorkingPeriod
 *
 * @typedef {object} SharingStatus
 * @property {'off' | 'paused' | 'permissionNeeded' | 'hoursUnknown' | 'outsideHours' | 'sharing'} kind
 * @property {string} [changesAt] The end of working hours, or their next start when outside them.
 */

export function isAccurateFix(fix) {
  return fix.accuracyM >= 0 && fix.accuracyM <= MAX_PING_ACCURACY_M;
}

/** Whether 60 s or 50 m lie between `fix` and the fix of the previous ping, which may be null. */
export function isPingDue(fix, previousFix) {
  return (
    previousFix === null ||
    // The difference is negative after the clock was set back.
    Math.abs(fix.timestamp - previousFix.timestamp) >= PING_INTERVAL_MS ||
    calculateDistanceM(previousFix, fix) >= PING_DISTANCE_M
  );
}

/** @param {WorkingPeriod[]} workingPeriods */
export function isWorkingTime(workingPeriods, time) {
  return workingPeriods.some(
    ({ start, end }) => Date.parse(start) <= time && time < Date.parse(end),
  );
}

/** Joins periods that touch, so that round-the-clock hours do not end at every midnight. */
export function mergeWorkingPeriods(workingPeriods) {
  const mergedPeriods = [];
  for (const period of workingPeriods) {
    const previous = mergedPeriods[mergedPeriods.length - 1];
    if (previous?.end === period.start) {
      previous.end = period.end;
    } else {
      mergedPeriods.push({ ...period });
    }
  }
  return mergedPeriods;
}

/**
 * @param {object} conditions
 * @param {boolean | null} conditions.isEnabled Null until the user first turns sharing on.
 * @param {boolean} conditions.hasPermission
 * @param {WorkingPeriod[]} conditions.workingPeriods In time order.
 * @param {number} now Epoch milliseconds.
 * @returns {SharingStatus}
 */
export function getSharingStatus({ isEnabled, hasPermission, workingPeriods }, now) {
  if (!isEnabled) {
    return { kind: isEnabled === null ? 'off' : 'paused' };
  }
  if (!hasPermission) {
    return { kind: 'permissionNeeded' };
  }
  const period = workingPeriods.find(({ end }) => Date.parse(end) > now);
  if (!period) {
    return { kind: 'hoursUnknown' };
  }
  return Date.parse(period.start) <= now
    ? { kind: 'sharing', changesAt: period.end }
    : { kind: 'outsideHours', changesAt: period.start };
}
