import { mergeDateTime } from './mergeDateTime.js';

const VALUE = new Date(2027, 0, 31, 9, 30, 45);
const SELECTION = new Date(2027, 1, 3, 14, 5, 10);

test('a date selection keeps the time', () => {
  expect(mergeDateTime('date', VALUE, SELECTION)).toEqual(new Date(2027, 1, 3, 9, 30, 45));
});

test('a time selection keeps the date and drops the seconds', () => {
  expect(mergeDateTime('time', VALUE, SELECTION)).toEqual(new Date(2027, 0, 31, 14, 5));
});

test('a date selected without a value starts at midnight', () => {
  expect(mergeDateTime('date', null, SELECTION)).toEqual(new Date(2027, 1, 3));
});
