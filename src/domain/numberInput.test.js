import { parseNumberInput } from './numberInput.js';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 0 ', 0],
  ['-0', 0],
  ['−18', -18],
  ['+3', 3],
  [',5', 0.5],
  ['7.', 7],
  ['0,125', 0.125],
  ['1.234', 1.234],
  ['1234,567', 1234.567],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1 234,5', 1234.5],
  ['1,234,567', 1234567],
  ['12,34,567', 1234567],
  ['١٢٫٥', 12.5],
  ['۴۲', 42],
  ['९०', 90],
  ['１２．５', 12.5],
  ['𝟡', 9],
])('parses %j as %d', (text, value) => {
  expect(parseNumberInput(text)).toEqual({ value });
});

test.each([
  '',
  '-',
  '.',
  'abc',
  '12 kg',
  '1e3',
  '0x10',
  'Infinity',
  '1.2.3',
  '1,234,5',
  '1 2',
  '²',
])('refuses %j', (text) => {
  expect(parseNumberInput(text)).toEqual({ error: 'invalid' });
});

test('refuses a number that would lose digits', () => {
  expect(parseNumberInput('12345678901234567890')).toEqual({ error: 'invalid' });
});

test('returns both readings of an ambiguous comma', () => {
  expect(parseNumberInput('-1,234')).toEqual({ error: 'ambiguous', candidates: [-1234, -1.234] });
});
