const FEATURE_COLOR = ['get', 'color'];
const IS_CLUSTER = ['has', 'point_count'];
const CLUSTER_RADIUS = ['step', ['get', 'point_count'], 18, 10, 21, 100, 25];
const MARKER_RADIUS = ['case', IS_CLUSTER, CLUSTER_RADIUS, ['get', 'radius']];
const MARKER_ORDER = ['coalesce', ['get', 'order'], 0];

const matchPattern = (pattern) => ['==', ['get', 'pattern'], pattern];

function createLineLayer(pattern, paint) {
  return {
    id: `line-${pattern}`,
    type: 'line',
    filter: matchPattern(pattern),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': FEATURE_COLOR, ...paint },
  };
}

export const SHAPE_LAYERS = [
  {
    id: 'circle-fill',
    type: 'fill',
    filter: matchPattern('outline'),
    paint: { 'fill-color': FEATURE_COLOR, 'fill-opacity': 0.12 },
  },
  createLineLayer('outline', { 'line-width': 1.5 }),
  createLineLayer('solid', { 'line-width': 4 }),
  createLineLayer('dashed', { 'line-width': 3.5, 'line-dasharray': [1.5, 2] }),
  createLineLayer('dotted', { 'line-width': 3, 'line-dasharray': [0.1, 2.4] }),
];

/** Returns the layers of one marker source. `sourceId` keeps their IDs unique in the map. */
export function createMarkerLayers(sourceId, colors) {
  const color = ['case', IS_CLUSTER, colors.fills.strong, FEATURE_COLOR];
  return [
    {
      id: `${sourceId}-halo`,
      type: 'circle',
      filter: ['any', IS_CLUSTER, ['==', ['get', 'hasHalo'], true]],
      paint: {
        'circle-radius': ['+', MARKER_RADIUS, ['case', IS_CLUSTER, 7, 12]],
        'circle-color': color,
        'circle-opacity': 0.22,
      },
    },
    {
      id: `${sourceId}-shadow`,
      type: 'circle',
      paint: {
        'circle-radius': ['+', MARKER_RADIUS, 6],
        'circle-color': colors.shadow,
        'circle-opacity': 0.3,
        'circle-blur': 0.45,
        'circle-translate': [0, 1],
      },
    },
    {
      id: `${sourceId}-body`,
      type: 'circle',
      layout: { 'circle-sort-key': MARKER_ORDER },
      paint: {
        'circle-radius': MARKER_RADIUS,
        'circle-color': color,
        'circle-stroke-color': colors.outline,
        'circle-stroke-width': 2.5,
      },
    },
    {
      id: `${sourceId}-label`,
      type: 'symbol',
      layout: {
        'text-field': [
          'to-string',
          ['coalesce', ['get', 'point_count_abbreviated'], ['get', 'label']],
        ],
        'text-size': 13,
        // Labels are placed top marker first; a collision hides the covered marker's label.
        'symbol-sort-key': ['*', -1, MARKER_ORDER],
        'text-padding': 7,
      },
      paint: { 'text-color': colors.label },
    },
  ];
}
