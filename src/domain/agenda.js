import { addDays, addHours, setHours, startOfDay, startOfHour } from 'date-fns';

import { getVisitInterval } from './planning.js';
import { MINUTE_MS } from '../utils/dates.js';

const SNAP_MS = 15 * MINUTE_MS;
const DEFAULT_HOURS = { start: 8, end: 18 };

const parseInterval = ({ start, end }) => ({
  start: new Date(start).getTime(),
  end: new Date(end).getTime(),
});

/**
 * Returns `people` with `entries`: their visits and office logs in time order, each as
 * `{id, start, end}` (epoch milliseconds) with a `visit` or an `officeLog`.
 */
export function addAgendaEntries(people, officeLogs = []) {
  const entriesByPersonId = new Map(people.map(({ id }) => [id, []]));
  for (const officeLog of officeLogs) {
    const entry = { id: officeLog.id, ...parseInterval(officeLog), officeLog };
    entriesByPersonId.get(officeLog.userId)?.push(entry);
  }
  return people.map((person) => {
    const visits = person.visits.map((visit) => ({ ...visit, assigneeId: person.id }));
    const entries = [
      ...visits.map((visit) => ({ id: visit.id, ...getVisitInterval(visit), visit })),
      ...entriesByPersonId.get(person.id),
    ];
    return { ...person, visits, entries: entries.sort((a, b) => a.start - b.start) };
  });
}

/**
 * Stacks overlapping `entries`, which are in time order. Each gains its `laneIndex` and the
 * `nextStart` of the following entry in its lane.
 */
export function assignLanes(entries) {
  const lastEntryByLane = [];
  const placedEntries = entries.map((entry) => {
    const freeLaneIndex = lastEntryByLane.findIndex((last) => last.end <= entry.start);
    const laneIndex = freeLaneIndex === -1 ? lastEntryByLane.length : freeLaneIndex;
    if (freeLaneIndex !== -1) {
      lastEntryByLane[laneIndex].nextStart = entry.start;
    }
    lastEntryByLane[laneIndex] = { ...entry, laneIndex, nextStart: Infinity };
    return lastEntryByLane[laneIndex];
  });
  return { entries: placedEntries, laneCount: Math.max(lastEntryByLane.length, 1) };
}

/** Returns the whole hours of `day` that contain its working periods and all `entries`. */
export function getTimeAxis(day, entries, workingPeriods = []) {
  const dayStart = startOfDay(day).getTime();
  const dayEnd = startOfDay(addDays(day, 1)).getTime();
  const periods = workingPeriods
    .map(parseInterval)
    .filter(({ start, end }) => start < dayEnd && end > dayStart);
  const defaultPeriod = parseInterval({
    start: setHours(dayStart, DEFAULT_HOURS.start),
    end: setHours(dayStart, DEFAULT_HOURS.end),
  });
  const intervals = [...(periods.length > 0 ? periods : [defaultPeriod]), ...entries];
  const earliest = intervals.reduce((time, { start }) => Math.min(time, start), Infinity);
  const latest = intervals.reduce((time, { end }) => Math.max(time, end), -Infinity);
  return {
    start: Math.max(dayStart, startOfHour(earliest).getTime()),
    end: Math.min(dayEnd, addHours(startOfHour(latest - 1), 1).getTime()),
  };
}

/** Returns the start of the quarter hour that contains `time`. */
export function getSlotStart(time) {
  return Math.floor(time / SNAP_MS) * SNAP_MS;
}

/**
 * Returns the start of a visit dragged by `offsetMs`, on a quarter hour of `axis`. A small offset
 * keeps `start`, so that dragging to another person does not change the time.
 */
export function getDraggedStart(start, offsetMs, axis) {
  if (Math.abs(offsetMs) < SNAP_MS / 2) {
    return start;
  }
  const snappedStart = getSlotStart(start + offsetMs + SNAP_MS / 2);
  return Math.min(Math.max(snappedStart, axis.start), axis.end - SNAP_MS);
}
