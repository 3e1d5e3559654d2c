import { applyTouchMove, measureTouches, NO_ZOOM } from './zoom.js';

const VIEWPORT = { width: 400, height: 800 };

test('touches are measured from the centre of the viewport', () => {
  const touches = [
    { pageX: 100, pageY: 400 },
    { pageX: 160, pageY: 480 },
  ];

  expect(measureTouches(touches, { x: 200, y: 400 })).toEqual({ x: -70, y: 40, span: 100 });
});

test('a pinch keeps the point between the touches stationary', () => {
  const zoom = applyTouchMove(
    NO_ZOOM,
    { x: 50, y: -100, span: 80 },
    { x: 50, y: -100, span: 160 },
    VIEWPORT,
  );

  expect(zoom).toEqual({ scale: 2, x: -50, y: 100 });
});

test.each([
  [1, 1],
  [10_000, 5],
])('a pinch from a span of 100 to %d stops at scale %d', (span, expectedScale) => {
  const { scale } = applyTouchMove(
    NO_ZOOM,
    { x: 0, y: 0, span: 100 },
    { x: 0, y: 0, span },
    VIEWPORT,
  );

  expect(scale).toBe(expectedScale);
});

test('a drag stops at the edge of the viewport', () => {
  const zoom = applyTouchMove(
    { scale: 2, x: 0, y: 0 },
    { x: 0, y: 0, span: 0 },
    { x: 900, y: -30, span: 0 },
    VIEWPORT,
  );

  expect(zoom).toEqual({ scale: 2, x: 200, y: -30 });
});
