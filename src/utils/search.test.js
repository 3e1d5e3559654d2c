import { matchesSearch } from './search.js';

test.each([
  ['', true],
  ['cafe', true],
  ['LANE mill', true],
  ['mill road', false],
])('searching for "%s" in a name and an address gives %s', (search, expected) => {
  expect(matchesSearch(search, 'Mill Café', null, '48 Mill Lane')).toBe(expected);
});
