import { calculateDistanceM } from './distance.js';
import vectors from '../../test/vectors/distance.json';

test.each(vectors.cases)('calculates the distance for $name', ({ from, to, distanceM }) => {
  expect(Math.abs(calculateDistanceM(from, to) - distanceM)).toBeLessThan(vectors.toleranceM);
});
