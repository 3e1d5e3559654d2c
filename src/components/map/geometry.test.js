import { createCircleRing, fitCamera } from './geometry.js';
import { calculateDistanceM } from '../../domain/distance.js';

const SIZE = { width: 568, height: 400 };

test('every vertex of a circle lies at its radius, also far from the equator', () => {
  const circle = { lat: 64.1, lng: -21.9, radiusM: 150 };

  const ring = createCircleRing(circle);

  expect(ring.at(-1)).toEqual(ring[0]);
  ring.forEach((vertex) => expect(calculateDistanceM(circle, vertex)).toBeCloseTo(150, 0));
});

test('the fitted zoom fills the viewport inside its margin', () => {
  const positions = [
    { lat: 0, lng: 0 },
    { lat: 0, lng: 45 },
  ];

  expect(fitCamera(positions, SIZE)).toEqual({ center: { lat: 0, lng: 22.5 }, zoom: 3 });
});

test('a single position is shown at street level', () => {
  expect(fitCamera([{ lat: 52, lng: 1 }], SIZE).zoom).toBe(15);
});

test('bottom padding moves the content up', () => {
  const { center } = fitCamera([{ lat: 52, lng: 1 }], SIZE, { bottom: 200 });

  expect(center.lat).toBeLessThan(52);
});

test('a pole and padding larger than the viewport still give a finite camera', () => {
  const positions = [
    { lat: 90, lng: 0 },
    { lat: 10, lng: 10 },
  ];

  const { center, zoom } = fitCamera(positions, SIZE, { top: 500, bottom: 500 });

  expect([center.lat, center.lng, zoom].every(Number.isFinite)).toBe(true);
});
