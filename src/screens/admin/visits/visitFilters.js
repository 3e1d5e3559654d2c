import { addDays, endOfWeek, startOfToday, startOfWeek } from 'date-fns';

import { parseStatusFilter } from '../../../components/planning/statusFilters.js';
import { getDayRange, parseDateKey, toDateKey, WEEK_OPTIONS } from '../../../utils/dates.js';

// The `from` parameter of a range without a first day. Without the parameter it is today.
const OPEN_START = 'any';
const DEFAULT_SORT = 'scheduledStart';
const SORT_PATTERN = /^-?(scheduledStart|siteName|assigneeName|status)$/;

export function listRangePresets() {
  const today = startOfToday();
  return [
    { label: 'From today', from: today, to: null },
    { label: 'Today', from: today, to: today },
    {
      label: 'This week',
      from: startOfWeek(today, WEEK_OPTIONS),
      to: endOfWeek(today, WEEK_OPTIONS),
    },
    { label: 'Last 7 days', from: addDays(today, -6), to: today },
    { label: 'Last 30 days', from: addDays(today, -29), to: today },
    { label: 'All dates', from: null, to: null },
  ];
}

/** Reads the route parameters. `from` and `to` are inclusive `yyyy-MM-dd` days. */
export function parseFilters({ from, to, assigneeId, siteId, status, mismatch, sort } = {}) {
  return {
    range: { from: from || to ? parseDateKey(from) : startOfToday(), to: parseDateKey(to) },
    assigneeId,
    siteId,
    status: parseStatusFilter(status),
    hasMismatch: String(mismatch) === 'true',
    sort: SORT_PATTERN.test(sort) ? sort : DEFAULT_SORT,
  };
}

export function toRangeParams({ from, to }) {
  return { from: from ? toDateKey(from) : OPEN_START, to: to ? toDateKey(to) : undefined };
}

/** Returns the query parameters of `GET /visits`. */
export function toApiFilters({ range, hasMismatch, ...filters }, search) {
  return {
    ...filters,
    search,
    from: range.from ? getDayRange(range.from).from : undefined,
    to: range.to ? getDayRange(range.to).to : undefined,
    mismatch: hasMismatch || undefined,
  };
}
