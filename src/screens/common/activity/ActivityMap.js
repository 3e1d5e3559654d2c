import { useMemo } from 'react';

import { MapView } from '../../../components/map/MapView.js';
import { createPathContent } from '../../../components/paths/pathContent.js';
import {
  Banner,
  EmptyState,
  QueryView,
  Skeleton,
  useIsWide,
} from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

function describeMissingPath(path) {
  return path.isPurged
    ? { title: 'This path is no longer kept', message: 'Only its distance remains.' }
    : { title: 'No travel recorded', message: 'A path is recorded while location sharing is on.' };
}

export function ActivityMap({ pathQuery, visits, fitKey, onVisitPress, onSharingPress }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const path = pathQuery.data;
  const { lines, markers } = useMemo(() => createPathContent(path, visits), [path, visits]);

  function handleMarkerPress(id) {
    if (visits.some((visit) => visit.id === id)) {
      onVisitPress(id);
    }
  }

  function renderPath() {
    if (markers.length === 0) {
      return (
        <EmptyState
          icon="map"
          tone="neutral"
          {...describeMissingPath(path)}
          actionLabel={path.isPurged ? undefined : 'Sharing settings'}
          actionVariant="secondary"
          onAction={onSharingPress}
        />
      );
    }
    return (
      <MapView
        accessibilityLabel="Map of the day’s path"
        lines={lines}
        markers={markers}
        fitKey={fitKey}
        hasControls={isWide}
        onMarkerPress={handleMarkerPress}
        style={styles.map}
      >
        {lines.length === 0 && (
          <Banner tone="neutral" title={describeMissingPath(path).title} style={styles.note} />
        )}
      </MapView>
    );
  }

  return (
    <QueryView query={pathQuery} skeleton={<Skeleton style={styles.map} />}>
      {renderPath}
    </QueryView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  map: { flex: 1 },
  note: { position: 'absolute', top: spacing.sm, left: spacing.sm, maxWidth: '75%' },
}));
