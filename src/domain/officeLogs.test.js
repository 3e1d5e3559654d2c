import { findOverlappingLogs, getLogMinutes, resolveEnd } from './officeLogs.js';

const createTime = (hours, minutes = 0, seconds = 0) =>
  new Date(2027, 0, 12, hours, minutes, seconds);

describe('resolveEnd', () => {
  test('defaults to now', () => {
    expect(resolveEnd(createTime(9), null, createTime(10))).toEqual(createTime(10));
  });

  test('has no default for work that began on an earlier day', () => {
    expect(resolveEnd(createTime(9), null, createTime(33))).toBeNull();
  });

  test('puts a time chosen on a later day on the day of the log', () => {
    expect(resolveEnd(createTime(9), createTime(24 + 17), createTime(33))).toEqual(createTime(17));
  });

  test('reads 00:00 as the end of the day', () => {
    expect(resolveEnd(createTime(23), createTime(0), createTime(23))).toEqual(createTime(24));
  });

  test('keeps a stored end at midnight', () => {
    expect(resolveEnd(createTime(23), createTime(24), createTime(23))).toEqual(createTime(24));
  });
});

describe('findOverlappingLogs', () => {
  const log = { id: 'a', start: createTime(8), end: createTime(9, 0, 35) };

  test('finds a log that shares a minute', () => {
    expect(findOverlappingLogs({ start: createTime(8, 59), end: createTime(10) }, [log])).toEqual([
      log,
    ]);
  });

  test('ignores a log that only touches', () => {
    expect(findOverlappingLogs({ start: createTime(9), end: createTime(10) }, [log])).toEqual([]);
  });

  test('ignores the log that is being edited', () => {
    expect(findOverlappingLogs(log, [log])).toEqual([]);
  });
});

test('the length of a log omits its incomplete last minute', () => {
  expect(getLogMinutes({ start: createTime(9), end: createTime(9, 40, 50) })).toBe(40);
});
