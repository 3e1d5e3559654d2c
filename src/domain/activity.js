import { MINUTE_MS, toDateKey } from '../utils/dates.js';

/**
 * Returns the visits completed on the day `dateKey`, in order of completion: the server's rows
 * and the `deviceVisits` whose completion the server does not list yet.
 */
export function listCompletedVisits(serverRows, deviceVisits, dateKey) {
  const listedIds = new Set(serverRows.map(({ id }) => id));
  const deviceRows = deviceVisits
    .filter(
      ({ id, completedAt, isReassigned }) => completedAt && !isReassigned && !listedIds.has(id),
    )
    .filter(({ completedAt }) => toDateKey(completedAt) === dateKey)
    .map((visit) => {
      const { name, lat, lng } = visit.site;
      return { ...visit, siteName: name, siteLat: lat, siteLng: lng };
    });
  return [...serverRows, ...deviceRows].sort(
    (a, b) => Date.parse(a.completedAt) - Date.parse(b.completedAt),
  );
}

/** Returns the whole minutes from verification to completion; never negative after a clock change. */
export function getMinutesOnSite({ verifiedAt, completedAt }) {
  const elapsedMs = Date.parse(completedAt) - Date.parse(verifiedAt ?? completedAt);
  return Math.max(0, Math.round(elapsedMs / MINUTE_MS));
}

export function sumMinutesOnSite(visits) {
  return visits.reduce((total, visit) => total + getMinutesOnSite(visit), 0);
}

export function isStopAtVisit({ arrivedAt, leftAt }, visits) {
  return visits.some(
    ({ verifiedAt, completedAt }) =>
      Date.parse(verifiedAt) < Date.parse(leftAt) &&
      Date.parse(completedAt) > Date.parse(arrivedAt),
  );
}
