import { addDays, addMinutes, differenceInCalendarDays } from 'date-fns';

import { isOpenVisit } from './visitStatus.js';
import { DAY_MS, MINUTE_MS } from '../utils/dates.js';
import { formatCount, formatTime } from '../utils/format.js';

/** The most visits that one request may create or change. */
export const MAX_BULK_SIZE = 500;

// The organization's `workingPeriods` cover this range around the present.
const KNOWN_PERIOD_DAYS = { before: 1, after: 34 };

/** Whether an admin may still move, reassign or cancel the visit. */
export function isChangeableVisit(visit) {
  return isOpenVisit(visit) && visit.status !== 'in_progress';
}

/** Returns the visit's half-open planned interval, in epoch milliseconds. */
export function getVisitInterval({ scheduledStart, durationMinutes }) {
  const start = new Date(scheduledStart).getTime();
  return { start, end: start + durationMinutes * MINUTE_MS };
}

/** Returns the smallest interval that contains every one of `visits`. */
export function getSpanningInterval(visits) {
  const intervals = visits.map(getVisitInterval);
  return {
    start: Math.min(...intervals.map(({ start }) => start)),
    end: Math.max(...intervals.map(({ end }) => end)),
  };
}

/** Returns `count` visits of `durationMinutes`, each starting when the previous one ends. */
export function listConsecutiveVisits(start, durationMinutes, count) {
  return Array.from({ length: count }, (_, index) => ({
    scheduledStart: addMinutes(start, index * durationMinutes).toISOString(),
    durationMinutes,
  }));
}

const getMinuteOfDay = (date) => date.getHours() * 60 + date.getMinutes();

/** Moves the earliest visit to `newStart` and the others by the same days and wall-clock time. */
export function shiftVisits(visits, newStart) {
  const oldStart = new Date(getSpanningInterval(visits).start);
  const dayCount = differenceInCalendarDays(newStart, oldStart);
  const minuteCount = getMinuteOfDay(newStart) - getMinuteOfDay(oldStart);
  return visits.map((visit) => {
    const start = addDays(visit.scheduledStart, dayCount);
    start.setMinutes(start.getMinutes() + minuteCount);
    return { ...visit, scheduledStart: start.toISOString() };
  });
}

function findOverlap(visit, otherVisits) {
  const { start, end } = getVisitInterval(visit);
  return otherVisits.find((other) => {
    const interval = getVisitInterval(other);
    return other.id !== visit.id && interval.start < end && start < interval.end;
  });
}

/** Counts the open visits that overlap another open one. Visits that only touch do not. */
export function countOverlappingVisits(visits) {
  const openVisits = visits.filter(isOpenVisit);
  return openVisits.filter((visit) => findOverlap(visit, openVisits)).length;
}

function isOutsideWorkingHours(visit, workingPeriods, now) {
  const { start, end } = getVisitInterval(visit);
  const isKnown =
    start > now - KNOWN_PERIOD_DAYS.before * DAY_MS && end < now + KNOWN_PERIOD_DAYS.after * DAY_MS;
  // Adjacent periods, as on a 24-hour schedule, cover a visit together.
  const coveredUntil = workingPeriods.reduce(
    (time, period) =>
      new Date(period.start) <= time ? Math.max(time, new Date(period.end).getTime()) : time,
    start,
  );
  return isKnown && coveredUntil < end;
}

/**
 * Returns sentences that warn about planning `visits`. They never block the change.
 * @param {object[]} visits The new or changed visits, with their new times.
 * @param {object} context
 * @param {object[]} [context.assigneeVisits] The assignee's current visits around those times.
 * @param {{start: string, end: string}[]} [context.workingPeriods] In time order.
 */
export function listPlanWarnings(
  visits,
  { assigneeVisits = [], workingPeriods, now = Date.now() },
) {
  const changedIds = new Set(visits.map((visit) => visit.id));
  const otherVisits = assigneeVisits.filter(
    (visit) => isOpenVisit(visit) && !changedIds.has(visit.id),
  );
  const overlaps = visits.map((visit) => findOverlap(visit, otherVisits)).filter(Boolean);
  const warnings = [];
  if (overlaps.length === 1) {
    warnings.push(`Overlaps ${overlaps[0].siteName} at ${formatTime(overlaps[0].scheduledStart)}.`);
  } else if (overlaps.length > 1) {
    warnings.push(`${formatCount(overlaps.length, 'visit')} overlap others.`);
  }
  if (workingPeriods && visits.some((visit) => isOutsideWorkingHours(visit, workingPeriods, now))) {
    warnings.push('Outside working hours.');
  }
  return warnings;
}
