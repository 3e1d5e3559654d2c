import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { isOpenVisit } from '../../domain/visitStatus.js';
import { MapView } from '../map/MapView.js';
import { Icon, Stack, Text } from '../ui/index.js';

function createMarker(visit, index, isNumbered) {
  const marker = { id: visit.id, lat: visit.site.lat, lng: visit.site.lng };
  if (visit.status === 'completed') {
    return { ...marker, kind: 'completed', tone: 'success' };
  }
  const tone = isOpenVisit(visit) ? 'accent' : 'neutral';
  return {
    ...marker,
    tone,
    ...(isNumbered ? { kind: 'stop', label: index + 1 } : { kind: 'site' }),
  };
}

/** A map that fills the space beside a list of visits. */
export function VisitsMap({ visits, isNumbered = false, selectedId, onVisitPress }) {
  const markers = useMemo(
    () => visits.map((visit, index) => createMarker(visit, index, isNumbered)),
    [visits, isNumbered],
  );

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
