const MAX_SCALE = 5;

/** A `scale` about the centre of the viewport, then a translation by `x` and `y` points. */
export const NO_ZOOM = { scale: 1, x: 0, y: 0 };

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns the midpoint of the first two `touches`, relative to `center`, and their `span`. */
export function measureTouches(touches, center) {
  const first = touches[0];
  const second = touches[1] ?? first;
  return {
    x: (first.pageX + second.pageX) / 2 - center.x,
    y: (first.pageY + second.pageY) / 2 - center.y,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/**
 * Returns `zoom` after the touches moved from `previous` to `next`, both from `measureTouches`. The
 * point under them follows them, and the content never uncovers an edge of `viewport`.
 */
export function applyTouchMove(zoom, previous, next, viewport) {
  const spanRatio = previous.span > 0 && next.span > 0 ? next.span / previous.span : 1;
  const scale = clampValue(zoom.scale * spanRatio, 1, MAX_SCALE);
  const moveAxis = (axis, length) => {
    const limit = (length * (scale - 1)) / 2;
    const offset = next[axis] - ((previous[axis] - zoom[axis]) * scale) / zoom.scale;
    return clampValue(offset, -limit, limit);
  };
  return { scale, x: moveAxis('x', viewport.width), y: moveAxis('y', viewport.height) };
}
