import { formatRate, groupDays, parseReportRange, toRangeKeys } from './reports.js';

const TODAY = new Date(2026, 2, 20);
const DEFAULT_RANGE = { from: '2026-03-07', to: '2026-03-20' };

test.each([
  [null, '–'],
  [0, '0%'],
  [0.001, '<1%'],
  [0.944, '94%'],
  [0.999, '99%'],
  [1, '100%'],
])('a rate of %s reads %s', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test('a range of 366 days is kept', () => {
  const params = { from: '2025-01-01', to: '2026-01-01' };

  expect(toRangeKeys(parseReportRange(params, TODAY))).toEqual(params);
});

test.each([
  {},
  { from: '2026-03-01' },
  { from: '2026-02-30', to: '2026-03-01' },
  { from: '2026-03-02', to: '2026-03-01' },
  { from: '2025-01-01', to: '2026-01-02' },
])('the invalid range %j becomes the last 14 days', (params) => {
  expect(toRangeKeys(parseReportRange(params, TODAY))).toEqual(DEFAULT_RANGE);
});

test('days beyond the limit are summed by week', () => {
  const days = Array.from({ length: 9 }, (_, index) => ({
    date: `2026-03-0${index + 1}`,
    dueCount: 3,
    completedCount: 2,
    upcomingCount: 0,
  }));

  expect(groupDays(days, 9).periods).toHaveLength(9);
  expect(groupDays(days, 8).periods).toEqual([
    { date: '2026-03-01', completedCount: 14, unfinishedCount: 7, upcomingCount: 0 },
    { date: '2026-03-08', completedCount: 4, unfinishedCount: 2, upcomingCount: 0 },
  ]);
});
