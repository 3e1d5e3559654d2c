import { useMemo } from 'react';

import { createMarkerCollection, createShapeCollection } from './features.js';
import { createMarkerLayers, SHAPE_LAYERS } from './layers.js';

// The radius exceeds a person's marker, so that two markers never overlap.
const CLUSTERING = { radius: 44, maxZoom: 15 };

function createMarkerSource(id, markers, selectedId, colors) {
  return {
    id,
    data: createMarkerCollection(markers, selectedId, colors),
    layers: createMarkerLayers(id, colors),
    isPressable: true,
  };
}

/** @returns {import('./mapAdapter.js').MapSource[]} */
export function useMapSources({ markers, selectedId, circles, lines, shouldCluster, colors }) {
  const shapeSource = useMemo(
    () => ({
      id: 'shapes',
      data: createShapeCollection(circles, lines, colors),
      layers: SHAPE_LAYERS,
    }),
    [circles, lines, colors],
  );

  const markerSources = useMemo(() => {
    const isClustered = ({ id, kind = 'site' }) =>
      shouldCluster && (kind === 'person' || kind === 'site') && id !== selectedId;
    const clusteredMarkers = markers.filter(isClustered);
    const singleMarkers = markers.filter((marker) => !isClustered(marker));
    return [
      {
        ...createMarkerSource('clusters', clusteredMarkers, selectedId, colors),
        clustering: CLUSTERING,
      },
      createMarkerSource('markers', singleMarkers, selectedId, colors),
    ];
  }, [markers, selectedId, shouldCluster, colors]);

  return useMemo(() => [shapeSource, ...markerSources], [shapeSource, markerSources]);
}
