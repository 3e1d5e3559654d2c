import { Fragment, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RouteMap } from './RouteMap.js';
import { RouteSummary } from './RouteSummary.js';
import { StopRow } from './StopRow.js';
import { MapSheet } from '../../../components/map/MapSheet.js';
import {
  Divider,
  Skeleton,
  SkeletonList,
  Stack,
  useFontScale,
  useIsWide,
} from '../../../components/ui/index.js';
import { useIsOnline } from '../../../context/SyncContext.js';
import { listStops } from '../../../domain/route.js';
import { useTravelRoute } from '../../../hooks/route.js';
import { createStyles } from '../../../theme/index.js';

// Percentages give the sheet its height in the first frame, before the layout is measured.
const SHEET_PERCENTAGES = { collapsed: 44, expanded: 90 };
const PANEL_WIDTH = 400;

/** The stops beside the map, in a sheet over it on phones, or alone while offline. */
export function RoutePlan({ visits, now, onVisitPress }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const panelWidth = PANEL_WIDTH * useFontScale();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const { route, position, query } = useTravelRoute(visits);
  const stops = listStops(visits, route?.legs, now);
  const mapProps = { visits, route, position, onVisitPress, style: styles.fill };

  const summary = <RouteSummary route={route} stops={stops} query={query} style={styles.summary} />;
  const list = (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
      {stops.map((stop, index) => (
        <Fragment key={stop.visit.id}>
          {index > 0 && <Divider />}
          <StopRow stop={stop} number={index + 1} onPress={() => onVisitPress(stop.visit.id)} />
        </Fragment>
      ))}
    </ScrollView>
  );

  if (isWide || !isOnline) {
    return (
      <View style={styles.row}>
        <View
          style={[styles.panel, isWide ? [styles.sidePanel, { width: panelWidth }] : styles.fill]}
        >
          {summary}
          {list}
        </View>
        {isWide && <RouteMap {...mapProps} />}
      </View>
    );
  }
  const collapsedHeight = Math.round((height * SHEET_PERCENTAGES.collapsed) / 100);
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <RouteMap {...mapProps} padding={{ bottom: collapsedHeight }} />
      <MapSheet
        height={`${SHEET_PERCENTAGES[isExpanded ? 'expanded' : 'collapsed']}%`}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        header={summary}
      >
        {list}
      </MapSheet>
    </View>
  );
}

/** The loading state of `RoutePlan`. */
export function RoutePlanSkeleton() {
  const styles = useStyles();
  const isWide = useIsWide();
  const panelSize = isWide ? { width: PANEL_WIDTH } : { height: `${SHEET_PERCENTAGES.collapsed}%` };
  return (
    <View style={isWide ? styles.row : styles.reversedColumn}>
      <View style={[styles.panel, panelSize]}>
        <Stack gap="sm" style={styles.summary}>
          <Skeleton width={200} height={20} />
          <Skeleton width={160} height={12} />
        </Stack>
        <SkeletonList hasAvatar rowCount={3} style={styles.skeletonList} />
      </View>
      <Skeleton height="auto" style={styles.skeletonMap} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  reversedColumn: { flex: 1, flexDirection: 'column-reverse' },
  skeletonList: { borderWidth: 0 },
  skeletonMap: { flex: 1, borderRadius: 0 },
  panel: { paddingTop: spacing.md, backgroundColor: colors.card },
  sidePanel: { borderRightWidth: 1, borderRightColor: colors.border },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
