import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { selectRouteVisits } from '../../domain/route.js';
import { isOpenVisit } from '../../domain/visitStatus.js';
import { MapView } from '../map/MapView.js';
import { Icon, Skeleton, Stack, Text } from '../ui/index.js';

function createMarker(visit, stopNumber) {
  const marker = { id: visit.id, lat: visit.site.lat, lng: visit.site.lng };
  if (visit.status === 'completed') {
    return { ...marker, kind: 'completed' };
  }
  if (stopNumber > 0) {
    return { ...marker, kind: 'stop', label: stopNumber };
  }
  return { ...marker, kind: 'site', tone: isOpenVisit(visit) ? 'accent' : 'neutral' };
}

/** Returns one marker for each site: its first open visit, or else its first visit. */
function createMarkers(visits, isNumbered) {
  const stops = isNumbered ? selectRouteVisits(visits) : [];
  const markersBySiteId = new Map();
  for (const visit of [...stops, ...visits.filter(isOpenVisit), ...visits]) {
    if (!markersBySiteId.has(visit.site.id)) {
      markersBySiteId.set(visit.site.id, createMarker(visit, stops.indexOf(visit) + 1));
    }
  }
  return [...markersBySiteId.values()];
}

/** The map beside a list of visits. `isNumbered` numbers a day's stops as the planner does. */
export function VisitsMap({ visits, isLoading, isNumbered = false, selectedId, onVisitPress }) {
  const markers = useMemo(() => createMarkers(visits, isNumbered), [visits, isNumbered]);

  if (visits.length === 0 && isLoading) {
    return <Skeleton style={styles.fill} />;
  }
  if (visits.length === 0) {
    return (
      <Stack gap="sm" style={styles.empty}>
        <Icon name="map" size={28} />
        <Text variant="secondary">Your visits will show on a map here.</Text>
      </Stack>
    );
  }
  return (
    <MapView
      hasControls
      accessibilityLabel="Map of your visits"
      markers={markers}
      selectedId={selectedId}
      fitKey={markers.length}
      onMarkerPress={onVisitPress}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { alignItems: 'center' },
});
