import { differenceInCalendarDays, differenceInMinutes, format, isSameYear } from 'date-fns';

// Date arguments are a Date, an ISO timestamp or epoch milliseconds.

/** The text shown in place of an unknown value. */
export const UNKNOWN_VALUE = '–';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const numberFormat = new Intl.NumberFormat('en');

let is24HourClock = true;

/** Selects the clock of every time formatted afterwards; the app passes the device's setting. */
export function configureClock(uses24HourClock) {
  is24HourClock = uses24HourClock;
}

/** "14:30" or "2:30 PM". */
export function formatTime(date) {
  return date ? format(date, is24HourClock ? 'HH:mm' : 'h:mm a') : UNKNOWN_VALUE;
}

/** An axis label: "14:00" or "2 PM". */
export function formatHour(date) {
  return format(date, is24HourClock ? 'HH:mm' : 'h a');
}

/** "10:30–11:00". */
export function formatTimeRange(start, end) {
  return `${formatTime(start)}–${formatTime(end)}`;
}

function formatWithYear(date, pattern) {
  if (!date) {
    return UNKNOWN_VALUE;
  }
  return format(date, isSameYear(date, Date.now()) ? pattern : `${pattern} yyyy`);
}

/** "12 January", with the year unless it is the current one. */
export function formatDate(date) {
  return formatWithYear(date, 'd MMMM');
}

/** "12 Jan". */
export function formatShortDate(date) {
  return formatWithYear(date, 'd MMM');
}

/** "12 Jan – 18 Jan", or "12 Jan" for a single day. */
export function formatDateRange(firstDay, lastDay) {
  return [...new Set([firstDay, lastDay].map(formatShortDate))].join(' – ');
}

/** "Tuesday, 12 January". */
export function formatLongDate(date) {
  return formatWithYear(date, 'EEEE, d MMMM');
}

function getRelativeDayName(date, now) {
  return date ? RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)] : undefined;
}

/** "Today", "Yesterday", "Tomorrow" or "Monday, 11 January". */
export function formatRelativeDay(date, now = Date.now()) {
  return getRelativeDayName(date, now) ?? formatLongDate(date);
}

/** "Today, 12 Jan" or "Thu, 14 Jan". */
export function formatShortDay(date, now = Date.now()) {
  return `${getRelativeDayName(date, now) ?? format(date, 'EEE')}, ${formatShortDate(date)}`;
}

/** "Today, 10:30" or "Thu 14 Jan, 10:30". */
export function formatDateTime(date, now = Date.now()) {
  if (!date) {
    return UNKNOWN_VALUE;
  }
  const day = getRelativeDayName(date, now) ?? formatWithYear(date, 'EEE d MMM');
  return `${day}, ${formatTime(date)}`;
}

/** Joins the parts with no-break spaces, so that a unit never wraps away from its number. */
export function joinUnit(...parts) {
  return parts.join('\u00a0');
}

/** "just now", "6 min ago", "3 h ago" or "2 days ago". */
export function formatAge(date, now = Date.now()) {
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < 60) {
    return `${joinUnit(minutes, 'min')} ago`;
  }
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? `${joinUnit(hours, 'h')} ago`
    : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}

/** "26 min", "2 h" or "2 h 05". */
export function formatDuration(minutes) {
  if (!Number.isFinite(minutes)) {
    return UNKNOWN_VALUE;
  }
  const totalMinutes = Math.round(minutes);
  const hours = Math.floor(totalMinutes / 60);
  const remainder = totalMinutes % 60;
  if (hours < 1) {
    return joinUnit(totalMinutes, 'min');
  }
  return remainder === 0
    ? joinUnit(hours, 'h')
    : joinUnit(hours, 'h', String(remainder).padStart(2, '0'));
}

/** Always kilometres with one decimal: "0.4 km". */
export function formatKilometers(meters) {
  return Number.isFinite(meters) ? joinUnit((meters / 1000).toFixed(1), 'km') : UNKNOWN_VALUE;
}

/** "80 m" or "2.4 km". */
export function formatDistance(meters) {
  return Number.isFinite(meters) && Math.round(meters) < 1000
    ? joinUnit(Math.round(meters), 'm')
    : formatKilometers(meters);
}

/** "1,800". */
export function formatNumber(value) {
  return Number.isFinite(value) ? numberFormat.format(value) : UNKNOWN_VALUE;
}

/** "1 visit" or "1,800 visits". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** The first letters of the first and last words: "MO". */
export function formatInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}

/** Joins the non-empty parts: "48 Mill Lane · 2.4 km". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
