import { addDays, format, isValid, parseISO, startOfDay } from 'date-fns';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * Returns the half-open range of `dayCount` local days that begins on the day of `date`, as ISO
 * timestamps. Calendar arithmetic keeps it correct on 23- and 25-hour days.
 */
export function getDayRange(date, dayCount = 1) {
  const start = startOfDay(date);
  return { from: start.toISOString(), to: startOfDay(addDays(start, dayCount)).toISOString() };
}

/** Returns the local day of a timestamp as `yyyy-MM-dd`. */
export function toDateKey(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the local midnight of a `yyyy-MM-dd` string, or null for any other value. */
export function parseDateKey(dateKey) {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(dateKey ?? '')) {
    return null;
  }
  const date = parseISO(dateKey);
  return isValid(date) ? date : null;
}

/** Returns the local day of `date` at the hour and minute of `time`. */
export function combineDateAndTime(date, time) {
  const result = new Date(date);
  const clockTime = new Date(time);
  result.setHours(clockTime.getHours(), clockTime.getMinutes(), 0, 0);
  return result;
}

/** date-fns options for weeks that begin on Monday. */
export const WEEK_OPTIONS = { weekStartsOn: 1 };

/** Returns `dayCount` consecutive local days, beginning with `firstDay`. */
export function listDays(firstDay, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}
