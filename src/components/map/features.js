import { createCircleRing } from './geometry.js';

const MARKER_STYLES = {
  dot: { radius: 5, tone: 'strong', order: 0 },
  completed: { radius: 11, tone: 'success', order: 1, label: '✓' },
  site: { radius: 9, tone: 'accent', order: 2 },
  stop: { radius: 14, tone: 'accent', order: 3 },
  person: { radius: 17, tone: 'accent', order: 4 },
  self: { radius: 7, tone: 'info', order: 5, hasHalo: true },
};
const SELECTED_ORDER = 6;

const toCoordinates = ({ lat, lng }) => [lng, lat];

function createFeature(type, coordinates, properties) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

function createCollection(features) {
  return { type: 'FeatureCollection', features };
}

export function createMarkerCollection(markers, selectedId, colors) {
  return createCollection(
    markers.map((marker, index) => {
      const style = MARKER_STYLES[marker.kind ?? 'site'];
      const isSelected = selectedId != null && marker.id === selectedId;
      return createFeature('Point', toCoordinates(marker), {
        id: marker.id,
        label: String(marker.label ?? style.label ?? ''),
        color: colors.fills[marker.tone ?? style.tone],
        radius: style.radius,
        hasHalo: isSelected || Boolean(style.hasHalo),
        // Unique, so that a circle and its label agree on which marker is on top.
        order: (isSelected ? SELECTED_ORDER : style.order) * markers.length + index,
      });
    }),
  );
}

export function createShapeCollection(circles, lines, colors) {
  const polygons = circles.map((circle) =>
    createFeature('Polygon', [createCircleRing(circle).map(toCoordinates)], {
      pattern: 'outline',
      color: colors.strokes[circle.tone ?? 'accent'],
    }),
  );
  const lineStrings = lines
    .filter((line) => line.points.length > 1)
    .map((line) =>
      createFeature('LineString', line.points.map(toCoordinates), {
        pattern: line.pattern ?? 'solid',
        color: colors.strokes[line.tone ?? 'accent'],
      }),
    );
  return createCollection([...polygons, ...lineStrings]);
}

export function listContentPositions({ markers, circles, lines }) {
  return [
    ...markers,
    ...circles.flatMap(createCircleRing),
    ...lines.flatMap((line) => line.points),
  ];
}
