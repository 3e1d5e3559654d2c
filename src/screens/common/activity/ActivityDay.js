import { useMemo } from 'react';
import { ScrollView } from 'react-native';

import { ActivityMap } from './ActivityMap.js';
import { CompletedVisitList } from './CompletedVisitList.js';
import { GapsAndStops } from './GapsAndStops.js';
import { ListWithMap } from '../../../components/map/ListWithMap.js';
import {
  Banner,
  Card,
  NumberStrip,
  QueryView,
  Section,
  SkeletonList,
  useIsWide,
  usePullToRefresh,
} from '../../../components/ui/index.js';
import { useIsOnline } from '../../../context/SyncContext.js';
import { listCompletedVisits, sumMinutesOnSite } from '../../../domain/activity.js';
import { usePath } from '../../../hooks/paths.js';
import { usePersonVisits } from '../../../hooks/visits/personVisits.js';
import { createStyles } from '../../../theme/index.js';
import { toDateKey } from '../../../utils/dates.js';
import { formatDuration, formatKilometers } from '../../../utils/format.js';

const NO_VISITS = [];

/**
 * One person's day. `deviceVisits` adds those completed on this device and not yet sent.
 * `onSharingPress` is offered on a day without a path.
 */
export function ActivityDay({
  userId,
  date,
  deviceVisits = NO_VISITS,
  onVisitPress,
  onSharingPress,
}) {
  const styles = useStyles();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const dateKey = toDateKey(date);
  const pathQuery = usePath(userId, dateKey);
  const visitsQuery = usePersonVisits(userId, date, 'completedAt');
  const refetchDay = () => Promise.all([pathQuery.refetch(), visitsQuery.refetch()]);
  const refreshProps = usePullToRefresh(refetchDay);
  const path = pathQuery.data;
  const visits = useMemo(
    () => listCompletedVisits(visitsQuery.data ?? [], deviceVisits, dateKey),
    [visitsQuery.data, deviceVisits, dateKey],
  );
  // Without recorded positions the distance is unknown, although the API reports 0.
  const hasDistance = path?.distanceM > 0 || path?.segments.length > 0;
  const hasVisits = Boolean(visitsQuery.data) || visits.length > 0;

  if (!path && !hasVisits && pathQuery.isError && visitsQuery.isError) {
    return <QueryView query={{ error: pathQuery.error, isError: true, refetch: refetchDay }} />;
  }
  const map = (
    <ActivityMap
      pathQuery={pathQuery}
      visits={visits}
      fitKey={`${dateKey}:${Boolean(path)}:${visits.length}`}
      onVisitPress={onVisitPress}
      onSharingPress={onSharingPress}
    />
  );
  return (
    <ListWithMap variant="column" map={map}>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0} {...refreshProps}>
        {!isOnline && path && (
          <Banner
            tone="warning"
            icon="wifi-off"
            title="Offline."
            message="Showing what’s saved on this device."
          />
        )}
        {!isWide && (
          <Card isPadded={false} style={styles.map}>
            {map}
          </Card>
        )}
        <NumberStrip
          items={[
            {
              label: 'Distance',
              value: hasDistance ? formatKilometers(path.distanceM) : undefined,
            },
            { label: 'Visits', value: hasVisits ? visits.length : undefined },
            {
              label: 'On site',
              value: hasVisits ? formatDuration(sumMinutesOnSite(visits)) : undefined,
            },
          ]}
        />
        <Section title="Completed visits">
          {hasVisits ? (
            <CompletedVisitList visits={visits} onVisitPress={onVisitPress} />
          ) : (
            <QueryView
              query={visitsQuery}
              errorContainer={Card}
              skeleton={<SkeletonList rowCount={3} />}
            />
          )}
        </Section>
        {path && <GapsAndStops path={path} visits={visits} />}
      </ScrollView>
    </ListWithMap>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingBottom: spacing.xl },
  map: { justifyContent: 'center', minHeight: 240 },
}));
