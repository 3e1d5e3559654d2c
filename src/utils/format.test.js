import {
  configureClock,
  formatAge,
  formatCount,
  formatDate,
  formatDateTime,
  formatDistance,
  formatDuration,
  formatInitials,
  formatRelativeDay,
  formatTime,
} from './format.js';

const NOW = new Date(2027, 0, 12, 10, 24);

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => {
  jest.useRealTimers();
  configureClock(true);
});

test.each([
  [true, '14:05'],
  [false, '2:05 PM'],
])('with a 24-hour clock setting of %s, a time reads %s', (uses24HourClock, expected) => {
  configureClock(uses24HourClock);

  expect(formatTime(new Date(2027, 0, 12, 14, 5))).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 12, 0, 1), 'Today'],
  [new Date(2027, 0, 13, 0, 0), 'Tomorrow'],
  [new Date(2027, 0, 14), 'Thursday, 14 January'],
])('the relative day of %s is %s', (date, expected) => {
  expect(formatRelativeDay(date)).toBe(expected);
});

test('a date in another year includes the year', () => {
  expect(formatDate(new Date(2026, 11, 30))).toBe('30 December 2026');
});

test.each([
  [-5, 'just now'],
  [0.9, 'just now'],
  [59, '59\u00a0min ago'],
  [60, '1\u00a0h ago'],
  [24 * 60, '1 day ago'],
])('an age of %d minutes reads %s', (minutes, expected) => {
  expect(formatAge(NOW - minutes * 60_000)).toBe(expected);
});

test.each([
  [0, '0\u00a0min'],
  [59.6, '1\u00a0h'],
  [125, '2\u00a0h\u00a005'],
])('a duration of %d minutes reads %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [0, '0\u00a0m'],
  [999.6, '1.0\u00a0km'],
  [2440, '2.4\u00a0km'],
])('a distance of %d metres reads %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([formatTime, formatDate, formatDateTime, formatDistance, formatDuration])(
  '%p shows a dash for null',
  (formatValue) => {
    expect(formatValue(null)).toBe('–');
  },
);

test.each([
  [1, '1 person'],
  [1800, '1,800 people'],
])('a count of %d reads %s', (count, expected) => {
  expect(formatCount(count, 'person', 'people')).toBe(expected);
});

test.each([
  [' maya  de la Cruz ', 'MC'],
  ['Cher', 'C'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
