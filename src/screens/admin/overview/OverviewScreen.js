import { isSameDay, startOfDay } from 'date-fns';
import { StyleSheet } from 'react-native';

import { DayCounts } from './DayCounts.js';
import { GettingStarted } from './GettingStarted.js';
import { NeedsAttention } from './NeedsAttention.js';
import { TeamNow } from './TeamNow.js';
import { TeamProgress } from './TeamProgress.js';
import { VisitsByHour } from './VisitsByHour.js';
import { NewVisitButton } from '../../../components/planning/NewVisitButton.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Banner,
  Card,
  DateStepper,
  Inline,
  QueryView,
  Stack,
  TabPage,
  useIsWide,
} from '../../../components/ui/index.js';
import { useIsOnline } from '../../../context/SyncContext.js';
import { useDashboard, useReviewCounts, useReviewPreview } from '../../../hooks/dashboard.js';
import { useNow } from '../../../hooks/useNow.js';
import { getDayRange, parseDateKey, toDateKey } from '../../../utils/dates.js';
import { formatCount, formatNumber, joinDetails } from '../../../utils/format.js';

const TWO_COLUMN_WIDTH = 1280;

function describeDay(counts, reviewCount) {
  const progress =
    counts?.total > 0
      ? `${formatNumber(counts.completed)} of ${formatCount(counts.total, 'visit')} done`
      : 'No visits planned';
  return joinDetails(
    counts && progress,
    reviewCount > 0 && formatCount(reviewCount, 'needs attention', 'need attention'),
  );
}

function Sections({ day, query, needsAttention }) {
  const hasTwoColumns = useIsWide(TWO_COLUMN_WIDTH);
  const isWide = useIsWide();
  const visitsByHour = <VisitsByHour query={query} day={day} />;
  if (hasTwoColumns) {
    return (
      <Inline gap="xl" style={styles.columns}>
        <Stack style={styles.mainColumn}>
          {needsAttention}
          {visitsByHour}
        </Stack>
        <Stack style={styles.sideColumn}>
          <TeamNow />
          <TeamProgress query={query} day={day} />
        </Stack>
      </Inline>
    );
  }
  const Pair = isWide ? Inline : Stack;
  const halfStyle = isWide && styles.half;
  return (
    <>
      {needsAttention}
      <Pair gap={isWide ? 'xl' : 'md'} style={isWide && styles.pair}>
        <TeamProgress query={query} day={day} style={halfStyle} />
        <TeamNow style={halfStyle} />
      </Pair>
      {visitsByHour}
    </>
  );
}

/** Route parameter: `date` (`yyyy-MM-dd`). Without it the screen follows the current day. */
export function OverviewScreen({ navigation, route }) {
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const now = useNow();
  const day = parseDateKey(route.params?.date) ?? startOfDay(now);
  const query = useDashboard(getDayRange(day));
  const reviewQuery = useReviewPreview();
  const reviewCountsQuery = useReviewCounts();
  const reviewCount = reviewCountsQuery.data?.totalCount;
  const needsAttention = <NeedsAttention query={reviewQuery} totalCount={reviewCount} />;
  const refetchQueries = () =>
    Promise.all([query, reviewQuery, reviewCountsQuery].map(({ refetch }) => refetch()));
  const { counts, setup } = query.data ?? {};

  if (setup && !setup.hasVisit) {
    return (
      <TabPage title="Overview" subtitle="Welcome to Daymark" onRefresh={refetchQueries}>
        <OfflineBanner />
        <GettingStarted setup={setup} />
        {reviewCount > 0 && needsAttention}
      </TabPage>
    );
  }

  const changeDay = (date) =>
    navigation.setParams({ date: isSameDay(date, now) ? undefined : toDateKey(date) });
  // One error replaces the sections, which would each repeat it.
  const hasNoData = query.isLoadingError && reviewQuery.isLoadingError;
  const stepper = <DateStepper value={day} onChange={changeDay} />;
  return (
    <TabPage
      title="Overview"
      subtitle={describeDay(counts, isWide ? reviewCount : 0) || (query.isPending && ' ')}
      width="full"
      actions={
        <>
          {isWide && stepper}
          <NewVisitButton params={{ start: toDateKey(day) }} />
        </>
      }
      onRefresh={refetchQueries}
    >
      <OfflineBanner />
      {isOnline && query.isRefetchError && (
        <Banner
          tone="warning"
          message="These figures couldn’t be updated."
          actionLabel="Retry"
          onAction={refetchQueries}
        />
      )}
      {!isWide && stepper}
      <DayCounts counts={counts} day={day} now={now} />
      {hasNoData ? (
        <QueryView query={{ ...query, refetch: refetchQueries }} errorContainer={Card} />
      ) : (
        <Sections day={day} query={query} needsAttention={needsAttention} />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  mainColumn: { flex: 7 },
  sideColumn: { flex: 3 },
  pair: { alignItems: 'stretch' },
  half: { flex: 1 },
});
