/** A signature is an SVG path of M and L commands inside this box. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 240;

const MAX_PATH_LENGTH = 20_000;

const clampCoordinate = (value, max) => Math.round(Math.min(Math.max(value, 0), max));

/**
 * Returns `path` extended by `point`, which begins a stroke when `isStrokeStart` is true. A path at
 * the API's length limit is returned unchanged.
 */
export function appendSignaturePoint(path, point, isStrokeStart) {
  const x = clampCoordinate(point.x, SIGNATURE_WIDTH);
  const y = clampCoordinate(point.y, SIGNATURE_HEIGHT);
  const line = `L${x} ${y}`;
  if (!isStrokeStart && path.endsWith(line)) {
    return path;
  }
  // The zero-length line makes a tap visible as a dot.
  const extendedPath = isStrokeStart ? `${path}M${x} ${y}${line}` : `${path}${line}`;
  return extendedPath.length <= MAX_PATH_LENGTH ? extendedPath : path;
}
