import { addDays, isSameDay, startOfDay } from 'date-fns';

import { isOpenVisit } from './visitStatus.js';
import { formatCount } from '../utils/format.js';

export const UPCOMING_DAY_COUNT = 14;

// Visits are immutable, and each render filters and sorts the whole schedule.
const startTimes = new WeakMap();

function getStartTime(visit) {
  if (!startTimes.has(visit)) {
    startTimes.set(visit, new Date(visit.scheduledStart).getTime());
  }
  return startTimes.get(visit);
}

function startsInRange(visit, { from, to }) {
  const startTime = getStartTime(visit);
  return startTime >= from && startTime < to;
}

/** Returns the half-open range of today and the upcoming days, in the device's time zone. */
export function getScheduleRange(now) {
  const from = startOfDay(now);
  return { from, to: addDays(from, UPCOMING_DAY_COUNT + 1) };
}

export function sortVisitsByStart(visits) {
  // Each start time is looked up once, not once per comparison.
  return visits
    .map((visit) => ({ visit, startTime: getStartTime(visit) }))
    .sort((first, second) => first.startTime - second.startTime)
    .map(({ visit }) => visit);
}

export function selectDayVisits(visits, day) {
  const range = { from: startOfDay(day), to: startOfDay(addDays(day, 1)) };
  return visits.filter((visit) => startsInRange(visit, range));
}

export function selectUpcomingVisits(visits, now) {
  const range = getScheduleRange(now);
  return visits.filter((visit) => startsInRange(visit, range));
}

/** Returns the open visits that were scheduled before `day`. */
export function selectEarlierOpenVisits(visits, day) {
  const dayStart = startOfDay(day);
  return visits.filter((visit) => getStartTime(visit) < dayStart && isOpenVisit(visit));
}

/** Returns the started or verified visit, otherwise the first open one of the sorted `visits`. */
export function selectNextVisit(visits) {
  const openVisits = visits.filter(isOpenVisit);
  const findByStatus = (status) => openVisits.find((visit) => visit.status === status);
  return findByStatus('in_progress') ?? findByStatus('verified') ?? openVisits[0];
}

/** Groups sorted `visits` by local day, as `SectionList` sections. */
export function groupVisitsByDay(visits) {
  const sections = [];
  for (const visit of visits) {
    const day = startOfDay(getStartTime(visit));
    if (sections.length === 0 || !isSameDay(sections[sections.length - 1].day, day)) {
      sections.push({ key: day.toISOString(), day, data: [] });
    }
    sections[sections.length - 1].data.push(visit);
  }
  return sections;
}

/**
 * Counts what other people changed between two snapshots of `userId`'s schedule. Only visits inside
 * `range` count as added or removed, so a day that enters or leaves the schedule is no change.
 */
export function countScheduleChanges(previousVisits, visits, { userId, range }) {
  const previousById = new Map(previousVisits.map((visit) => [visit.id, visit]));
  const currentById = new Map(visits.map((visit) => [visit.id, visit]));
  const counts = { added: 0, moved: 0, cancelled: 0, removed: 0 };

  for (const visit of visits) {
    if (!previousById.has(visit.id) && visit.createdBy !== userId && startsInRange(visit, range)) {
      counts.added += isOpenVisit(visit) ? 1 : 0;
    }
  }
  for (const previous of previousVisits.filter(isOpenVisit)) {
    const current = currentById.get(previous.id);
    if (!current) {
      counts.removed += startsInRange(previous, range) ? 1 : 0;
    } else if (current.status === 'cancelled') {
      counts.cancelled += 1;
    } else if (current.assigneeId !== previous.assigneeId) {
      counts.removed += 1;
    } else if (getStartTime(current) !== getStartTime(previous)) {
      counts.moved += 1;
    }
  }
  return counts;
}

/** Returns "1 visit added, 2 moved", or null when every count is zero. */
export function formatScheduleChanges(counts) {
  const phrases = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([verb, count], index) => `${index === 0 ? formatCount(count, 'visit') : count} ${verb}`);
  return phrases.join(', ') || null;
}
