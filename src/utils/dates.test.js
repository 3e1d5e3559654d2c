import { getDayRange, parseDateKey } from './dates.js';

test('a day range runs from local midnight to the next local midnight', () => {
  expect(getDayRange(new Date(2027, 2, 14, 23, 30))).toEqual({
    from: new Date(2027, 2, 14).toISOString(),
    to: new Date(2027, 2, 15).toISOString(),
  });
});

test('a date key parses to local midnight', () => {
  expect(parseDateKey('2027-01-12')).toEqual(new Date(2027, 0, 12));
});

test.each([undefined, '', 'any', '2027-02-30', '2027-01-12T10:00:00Z'])(
  '%p is not a date key',
  (value) => {
    expect(parseDateKey(value)).toBeNull();
  },
);
