import { evaluateFix, isFreshFix, selectBetterFix } from './verification.js';
import vectors from '../../test/vectors/verification.json';

const SITE = { lat: 0, lng: 0, radiusM: 150 };
const METRES_PER_DEGREE = 111_195;

const createFix = (distanceM, accuracyM) => ({
  lat: distanceM / METRES_PER_DEGREE,
  lng: 0,
  accuracyM,
});

test.each(vectors.cases)('agrees with the server for $name', ({ site, fix, ...expected }) => {
  const result = evaluateFix(site, fix);

  expect(Math.round(result.distanceM)).toBe(expected.distanceM);
  expect(result.isVerified).toBe(expected.isVerified);
});

test.each([
  ['a fix that verifies', createFix(80, 500), true],
  ['an accurate fix far outside', createFix(2000, 100), true],
  ['a coarse fix far outside', createFix(2000, 101), false],
  ['an accurate fix just outside', createFix(200, 40), false],
])('decides whether %s ends the wait', (_name, fix, expected) => {
  expect(evaluateFix(SITE, fix).isConclusive).toBe(expected);
});

test('refuses a fix older than 60 seconds', () => {
  expect(isFreshFix({ timestamp: 0 }, 60_000)).toBe(true);
  expect(isFreshFix({ timestamp: 0 }, 60_001)).toBe(false);
});

test('keeps the more accurate fix', () => {
  const accurateFix = createFix(400, 120);
  const coarseFix = createFix(900, 800);

  expect(selectBetterFix(accurateFix, coarseFix)).toBe(accurateFix);
  expect(selectBetterFix(coarseFix, accurateFix)).toBe(accurateFix);
});
