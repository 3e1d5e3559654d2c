import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { MapView } from '../../../components/map/MapView.js';
import { createPersonMarker } from '../../../components/team/liveLabels.js';
import { NobodySharing } from '../../../components/team/NobodySharing.js';
import { Card, QueryView, Section, Skeleton } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useLiveLocations } from '../../../hooks/live.js';
import { formatCount } from '../../../utils/format.js';

const MIN_MAP_HEIGHT = 232;

export function TeamNow({ style }) {
  const navigation = useNavigation();
  const { query, live, serverNow } = useLiveLocations();
  const markers = useMemo(
    () => live?.items.map((position) => createPersonMarker(position, serverNow)),
    [live, serverNow],
  );
  const openLiveMap = (userId) => navigation.navigate(ROUTES.LiveMap, { userId });

  const renderMap = () =>
    markers.length === 0 ? (
      <NobodySharing isWorkingTime={live.isWorkingTime} />
    ) : (
      <MapView
        shouldCluster
        accessibilityLabel={`Map of ${formatCount(markers.length, 'person', 'people')} sharing`}
        isInteractive={false}
        markers={markers}
        fitKey={markers.length}
        style={styles.map}
        onMarkerPress={openLiveMap}
      />
    );

  return (
    <Section
      title="Team now"
      actionLabel="Open Live Map"
      onAction={() => openLiveMap()}
      style={style}
    >
      <Card isPadded={false} style={styles.card}>
        <QueryView query={query} skeleton={<Skeleton style={styles.map} />}>
          {renderMap}
        </QueryView>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
});
