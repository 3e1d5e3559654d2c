import { useMemo } from 'react';
import { SectionList } from 'react-native';

import { ListWithMap } from '../../../components/map/ListWithMap.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Button,
  EmptyState,
  FilterSelect,
  GroupedListCell,
  Inline,
  NoResults,
  QueryView,
  SectionHeader,
  Stack,
  TabPage,
  usePullToRefresh,
} from '../../../components/ui/index.js';
import { VisitListSkeleton } from '../../../components/visits/VisitListSkeleton.js';
import { VisitRow } from '../../../components/visits/VisitRow.js';
import { VisitsMap } from '../../../components/visits/VisitsMap.js';
import { ROUTES } from '../../../config/routes.js';
import {
  groupVisitsByDay,
  selectUpcomingVisits,
  UPCOMING_DAY_COUNT,
} from '../../../domain/schedule.js';
import { DISPLAY_STATUSES, getDisplayStatus } from '../../../domain/visitStatus.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMyVisits } from '../../../hooks/visits/myVisits.js';
import { useOfflinePrefetch } from '../../../hooks/visits/offlineData.js';
import { createStyles } from '../../../theme/index.js';
import { formatCount, formatRelativeDay } from '../../../utils/format.js';

const FILTER_STATUSES = [
  'planned',
  'verified',
  'in_progress',
  'completed',
  'not_completed',
  'cancelled',
];
const STATUS_OPTIONS = [
  { value: '', label: 'All statuses' },
  ...FILTER_STATUSES.map((value) => ({ value, label: DISPLAY_STATUSES[value].label })),
];

/** Late counts as planned, and a mismatch as verified. */
function getFilterStatus(visit, now) {
  const status = getDisplayStatus(visit, now);
  return FILTER_STATUSES.includes(status) || visit.isReassigned ? status : visit.status;
}

export function VisitsScreen({ navigation, route }) {
  const styles = useStyles();
  const now = useNow();
  const { visits, query } = useMyVisits();
  const refreshProps = usePullToRefresh(query.refetch);
  useOfflinePrefetch();

  const status = FILTER_STATUSES.includes(route.params?.status) ? route.params.status : '';
  const listedVisits = useMemo(
    () =>
      selectUpcomingVisits(visits, now).filter(
        (visit) => !status || getFilterStatus(visit, now) === status,
      ),
    [visits, now, status],
  );
  const setStatus = (value) => navigation.setParams({ status: value || undefined });
  const openVisit = (visitId) => navigation.navigate(ROUTES.Visit, { visitId });

  const renderList = () => (
    <SectionList
      sections={groupVisitsByDay(listedVisits)}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={7}
      contentContainerStyle={styles.list}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={formatRelativeDay(section.day, now)}
          detail={formatCount(section.data.length, 'visit')}
          style={styles.sectionHeader}
        />
      )}
      renderItem={({ item, index, section }) => (
        <GroupedListCell index={index} rowCount={section.data.length}>
          <VisitRow visit={item} now={now} onPress={() => openVisit(item.id)} />
        </GroupedListCell>
      )}
      ListEmptyComponent={
        status ? (
          <NoResults onClear={() => setStatus('')} />
        ) : (
          <EmptyState
            icon="calendar"
            title="No upcoming visits"
            message="Your supervisor plans visits for you, and you can plan your own."
          />
        )
      }
      {...refreshProps}
    />
  );

  return (
    <TabPage
      title="Visits"
      subtitle={`Next ${UPCOMING_DAY_COUNT} days`}
      width="full"
      isScrollable={false}
    >
      <ListWithMap
        variant="column"
        map={
          <VisitsMap visits={listedVisits} isLoading={query.isPending} onVisitPress={openVisit} />
        }
      >
        <Stack style={styles.toolbar}>
          <OfflineBanner />
          <Inline shouldWrap style={styles.controls}>
            <FilterSelect
              label="Status"
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
            <Button
              label="Plan a visit"
              icon="plus"
              size="small"
              onPress={() => navigation.navigate(ROUTES.PlanVisit)}
            />
          </Inline>
        </Stack>
        <QueryView query={query} skeleton={<VisitListSkeleton />}>
          {renderList}
        </QueryView>
      </ListWithMap>
    </TabPage>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: { paddingBottom: spacing.sm },
  controls: { justifyContent: 'space-between' },
  list: { paddingBottom: spacing.xl },
  sectionHeader: { marginTop: spacing.sm },
}));
