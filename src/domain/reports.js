import { differenceInCalendarDays, endOfMonth, startOfMonth, subDays, subMonths } from 'date-fns';

import { parseDateKey, toDateKey } from '../utils/dates.js';
import { UNKNOWN_VALUE } from '../utils/format.js';

export const MAX_REPORT_DAY_COUNT = 366;

const DEFAULT_DAY_COUNT = 14;
const DAYS_PER_WEEK = 7;

const getLastDays = (dayCount, today) => ({ from: subDays(today, dayCount - 1), to: today });

export function listReportPresets(today) {
  const lastMonth = subMonths(today, 1);
  return [
    { label: 'Last 7 days', ...getLastDays(7, today) },
    { label: 'Last 14 days', ...getLastDays(DEFAULT_DAY_COUNT, today) },
    { label: 'Last 30 days', ...getLastDays(30, today) },
    { label: 'This month', from: startOfMonth(today), to: today },
    { label: 'Last month', from: startOfMonth(lastMonth), to: endOfMonth(lastMonth) },
    { label: 'Last 90 days', ...getLastDays(90, today) },
  ];
}

/** Reads inclusive `yyyy-MM-dd` bounds. A missing or invalid range becomes the default one. */
export function parseReportRange({ from, to }, today) {
  const range = { from: parseDateKey(from), to: parseDateKey(to) };
  const dayCount = range.from && range.to ? differenceInCalendarDays(range.to, range.from) + 1 : 0;
  const isValid = dayCount >= 1 && dayCount <= MAX_REPORT_DAY_COUNT;
  return isValid ? range : getLastDays(DEFAULT_DAY_COUNT, today);
}

export function toRangeKeys({ from, to }) {
  return { from: toDateKey(from), to: toDateKey(to) };
}

/** "94%". Only a rate of exactly 0 or 1 reads "0%" or "100%". */
export function formatRate(rate) {
  if (!Number.isFinite(rate)) {
    return UNKNOWN_VALUE;
  }
  const percent = Math.round(rate * 100);
  if (percent === 0 && rate > 0) {
    return '<1%';
  }
  return `${rate < 1 ? Math.min(percent, 99) : percent}%`;
}

/** Returns a period for each day or, beyond `maxDayCount` days, for each seven days. */
export function groupDays(days, maxDayCount) {
  const periodDayCount = days.length <= maxDayCount ? 1 : DAYS_PER_WEEK;
  const periods = Array.from({ length: Math.ceil(days.length / periodDayCount) }, (_, index) => {
    const periodDays = days.slice(index * periodDayCount, (index + 1) * periodDayCount);
    const sumCounts = (name) => periodDays.reduce((sum, day) => sum + day[name], 0);
    return {
      date: periodDays[0].date,
      completedCount: sumCounts('completedCount'),
      unfinishedCount: sumCounts('dueCount') - sumCounts('completedCount'),
      upcomingCount: sumCounts('upcomingCount'),
    };
  });
  return { periodDayCount, periods };
}
