import {
  addDays,
  differenceInMinutes,
  format,
  isSameDay,
  startOfDay,
  startOfMinute,
} from 'date-fns';

import { combineDateAndTime } from '../utils/dates.js';

/** Keeps the device's offset, from which the server learns the user's calendar day. */
export function toLocalTimestamp(date) {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/**
 * Returns the instant at which a log ends. A null `endTime` means `now`, or null if the log began
 * on another day. 00:00 means the midnight that ends the log's day.
 */
export function resolveEnd(start, endTime, now) {
  if (endTime === null) {
    return isSameDay(start, now) ? new Date(now) : null;
  }
  const end = isSameDay(start, endTime) ? endTime : combineDateAndTime(start, endTime);
  const isMidnight = end.getTime() === startOfDay(start).getTime();
  return isMidnight ? startOfDay(addDays(start, 1)) : end;
}

/** Returns the message for an invalid end, or undefined. */
export function validateEnd(start, end) {
  if (end === null) {
    return 'Choose when you finished';
  }
  return end > start ? undefined : 'The end must be after the start';
}

/** Logs that only touch do not overlap. Times compare by the minute, as the user sees them. */
export function findOverlappingLogs({ id, start, end }, logs) {
  return logs.filter(
    (log) =>
      log.id !== id &&
      startOfMinute(log.start) < startOfMinute(end) &&
      startOfMinute(start) < startOfMinute(log.end),
  );
}

/** Counts full minutes, so that a log never reads longer than it is. */
export function getLogMinutes({ start, end }) {
  return Math.max(0, differenceInMinutes(end, start));
}
