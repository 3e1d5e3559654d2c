import { addAgendaEntries, assignLanes, getDraggedStart, getTimeAxis } from './agenda.js';
import { buildVisit } from '../../test/factories/visits.js';
import { MINUTE_MS } from '../utils/dates.js';

const getTime = (hour, minute = 0) => new Date(2027, 0, 12, hour, minute).getTime();
const toTimestamp = (hour, minute) => new Date(getTime(hour, minute)).toISOString();
const DAY = new Date(getTime(0));

test('office logs are merged with their author’s visits in time order', () => {
  const visit = buildVisit({ scheduledStart: toTimestamp(10) });
  const log = { id: 'log', userId: 'maya', start: toTimestamp(8), end: toTimestamp(9) };
  const unlistedLog = { ...log, id: 'other', userId: 'unlisted' };

  const [person] = addAgendaEntries([{ id: 'maya', visits: [visit] }], [log, unlistedLog]);

  expect(person.entries.map((entry) => entry.id)).toEqual(['log', visit.id]);
});

test('overlapping entries are stacked and a lane is reused once it is free', () => {
  const { entries, laneCount } = assignLanes([
    { start: 0, end: 30 },
    { start: 15, end: 60 },
    { start: 30, end: 45 },
  ]);

  expect(laneCount).toBe(2);
  expect(entries.map((entry) => entry.laneIndex)).toEqual([0, 1, 0]);
});

describe('the time axis', () => {
  test('covers the working hours in whole hours', () => {
    const periods = [{ start: toTimestamp(6, 30), end: toTimestamp(15, 10) }];

    expect(getTimeAxis(DAY, [], periods)).toEqual({ start: getTime(6), end: getTime(16) });
  });

  test('is 08:00 to 18:00 on a day without working hours', () => {
    expect(getTimeAxis(DAY, [], [])).toEqual({ start: getTime(8), end: getTime(18) });
  });

  test('grows to include visits at 00:01 and 23:30, and ends at midnight', () => {
    const entries = [
      { start: getTime(0, 1), end: getTime(0, 31) },
      { start: getTime(23, 30), end: getTime(24, 30) },
    ];

    expect(getTimeAxis(DAY, entries, [])).toEqual({ start: getTime(0), end: getTime(24) });
  });
});

test.each([
  ['keeps its time after a small offset', 5, getTime(9, 10)],
  ['snaps to the nearest quarter hour', 24, getTime(9, 30)],
  ['stops at the start of the axis', -600, getTime(8)],
  ['stops before the end of the axis', 900, getTime(17, 45)],
])('a dragged visit %s', (_, offsetMinutes, expected) => {
  const axis = { start: getTime(8), end: getTime(18) };

  expect(getDraggedStart(getTime(9, 10), offsetMinutes * MINUTE_MS, axis)).toBe(expected);
});
