import { calculatePhotoSize } from './photoSize.js';

test.each([
  ['a landscape photo', { width: 4032, height: 3024 }, { width: 1600, height: 1200 }],
  ['a portrait photo', { width: 3024, height: 4032 }, { width: 1200, height: 1600 }],
  ['a one-pixel strip', { width: 9000, height: 1 }, { width: 1600, height: 1 }],
])('scales %s to 1600 px on its long edge', (_name, size, expected) => {
  expect(calculatePhotoSize(size)).toEqual(expected);
});

test('does not enlarge a small photo', () => {
  expect(calculatePhotoSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
});
