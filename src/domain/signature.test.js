import { appendSignaturePoint } from './signature.js';

test('starts a stroke with a dot', () => {
  expect(appendSignaturePoint('', { x: 10.4, y: 20.6 }, true)).toBe('M10 21L10 21');
});

test('keeps a point that leaves the pad on its edge', () => {
  expect(appendSignaturePoint('M1 1', { x: 900, y: -5 }, false)).toBe('M1 1L600 0');
});

test('skips a repeated point', () => {
  expect(appendSignaturePoint('M1 1L5 5', { x: 5, y: 5 }, false)).toBe('M1 1L5 5');
});

test('never exceeds the length that the API accepts', () => {
  const fullPath = 'M1 1'.repeat(5000);

  expect(appendSignaturePoint(fullPath, { x: 5, y: 5 }, false)).toBe(fullPath);
});
