import { assignColumnField, formatColumnLetters } from './siteImport.js';

test('a field moves from its former column to the chosen one', () => {
  expect(assignColumnField(['name', null, 'lat'], 1, 'name')).toEqual([null, 'name', 'lat']);
});

test('the address can have several columns', () => {
  expect(assignColumnField(['address', null], 1, 'address')).toEqual(['address', 'address']);
});

test('columns are lettered as in a spreadsheet', () => {
  expect([0, 25, 26, 52].map(formatColumnLetters)).toEqual(['A', 'Z', 'AA', 'BA']);
});
