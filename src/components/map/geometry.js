import { convertToRadians } from '../../domain/distance.js';

const METERS_PER_DEGREE = 111195;
const CIRCLE_VERTEX_COUNT = 64;
const TILE_SIZE = 512;
const MAX_MERCATOR_LATITUDE = 85;
// Keeps a marker and its halo inside the viewport.
const MIN_FIT_MARGIN = 28;
const FIT_MARGIN_RATIO = 0.07;
const MAX_FIT_ZOOM = 16.5;
const SINGLE_POINT_ZOOM = 15;

/** Returns the closed ring of positions at `radiusM` from the center. */
export function createCircleRing({ lat, lng, radiusM }) {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(convertToRadians(clampLatitude(lat)));
  return Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_VERTEX_COUNT)) / CIRCLE_VERTEX_COUNT;
    return { lat: lat + latRadius * Math.sin(angle), lng: lng + lngRadius * Math.cos(angle) };
  });
}

function clampLatitude(lat) {
  return Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
}

/** Projects to Web Mercator, where the world is the unit square and y grows southwards. */
function projectPosition({ lat, lng }) {
  const mercatorY = Math.asinh(Math.tan(convertToRadians(clampLatitude(lat))));
  return { x: lng / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

function unprojectPoint({ x, y }) {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

function getExtent(values) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { middle: (min + max) / 2, span: max - min };
}

/** Returns the camera that shows every position in the part of `size` that `padding` leaves. */
export function fitCamera(positions, size, padding = {}) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const points = positions.map(projectPosition);
  const xExtent = getExtent(points.map((point) => point.x));
  const yExtent = getExtent(points.map((point) => point.y));
  const margin = Math.max(MIN_FIT_MARGIN, Math.min(size.width, size.height) * FIT_MARGIN_RATIO);
  const width = Math.max(size.width - left - right - 2 * margin, margin);
  const height = Math.max(size.height - top - bottom - 2 * margin, margin);
  const exactZoom = Math.log2(Math.min(width / xExtent.span, height / yExtent.span) / TILE_SIZE);
  const zoom = Number.isFinite(exactZoom)
    ? Math.max(0, Math.min(exactZoom, MAX_FIT_ZOOM))
    : SINGLE_POINT_ZOOM;
  const worldSize = TILE_SIZE * 2 ** zoom;
  const center = unprojectPoint({
    x: xExtent.middle + (right - left) / 2 / worldSize,
    y: yExtent.middle + (bottom - top) / 2 / worldSize,
  });
  return { center, zoom };
}
