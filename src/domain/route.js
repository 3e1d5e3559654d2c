import { addMinutes, differenceInMinutes, max } from 'date-fns';

import { selectNextVisit } from './schedule.js';
import { isOpenVisit } from './visitStatus.js';

const MAX_STOP_COUNT = 50;

/** Returns the open visits of the sorted `dayVisits`, with the one from `selectNextVisit` first. */
export function selectRouteVisits(dayVisits) {
  const nextVisit = selectNextVisit(dayVisits);
  const laterVisits = dayVisits.filter((visit) => visit !== nextVisit && isOpenVisit(visit));
  return nextVisit ? [nextVisit, ...laterVisits].slice(0, MAX_STOP_COUNT) : [];
}

/**
 * Pairs each visit with the leg that leads to it and the minutes by which the arrival would be
 * late, if every earlier visit takes its planned duration. `legs` is null when they are unknown,
 * and lacks the first visit's leg when the route has no origin.
 */
export function listStops(visits, legs, now) {
  if (!legs) {
    return visits.map((visit) => ({ visit, leg: null, minutesLate: 0 }));
  }
  const firstLegIndex = visits.length - legs.length;
  let departure = now;

  return visits.map((visit, index) => {
    const leg = legs[index - firstLegIndex] ?? null;
    if (visit.status !== 'planned') {
      departure = max([departure, addMinutes(visit.startedAt ?? now, visit.durationMinutes)]);
      return { visit, leg, minutesLate: 0 };
    }
    const arrival = addMinutes(departure, leg?.durationMinutes ?? 0);
    departure = addMinutes(max([arrival, visit.scheduledStart]), visit.durationMinutes);
    const minutesLate = Math.max(0, differenceInMinutes(arrival, visit.scheduledStart));
    return { visit, leg, minutesLate };
  });
}

export function sumLegs(legs) {
  return {
    distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
    durationMinutes: legs.reduce((sum, leg) => sum + leg.durationMinutes, 0),
  };
}
