import { validateLength } from './limits.js';

describe('validateLength', () => {
  test('counts an emoji as one character', () => {
    expect(validateLength('😀😀', { min: 1, max: 2 })).toBeUndefined();
  });

  test('treats whitespace as empty', () => {
    expect(validateLength(' \n', { min: 1, max: 2 }, 'Enter a title')).toBe('Enter a title');
  });

  test('names the minimum', () => {
    expect(validateLength(' abcd ', { min: 5, max: 9 })).toBe('Use at least 5 characters');
  });

  test('names the maximum', () => {
    expect(validateLength('abc', { min: 0, max: 2 })).toBe('Use at most 2 characters');
  });
});
