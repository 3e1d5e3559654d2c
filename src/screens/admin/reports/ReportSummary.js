import { ScrollView, StyleSheet } from 'react-native';

import { LowestCompletion } from './LowestCompletion.js';
import { NoVisits } from './NoVisits.js';
import { RateDefinitions } from './RateDefinitions.js';
import { RATES } from './rates.js';
import { VisitsChart } from './VisitsChart.js';
import {
  Card,
  Inline,
  NumberStrip,
  QueryView,
  Skeleton,
  SkeletonList,
  Stack,
  useIsWide,
  usePullToRefresh,
} from '../../../components/ui/index.js';
import { formatRate } from '../../../domain/reports.js';
import { useRefetchReports, useReportSummary } from '../../../hooks/reports.js';
import { formatNumber } from '../../../utils/format.js';

function listNumbers(totals) {
  const visitsDue = {
    label: 'Visits due',
    value: formatNumber(totals.dueCount),
    detail: `${formatNumber(totals.upcomingCount)} more still to come`,
    tone: 'neutral',
  };
  const rates = RATES.map(({ key, label, tone, describeCounts }) => ({
    label,
    tone,
    value: formatRate(totals[key]),
    detail: describeCounts(totals),
  }));
  return [visitsDue, ...rates];
}

function SummaryContent({ summary: { totals, days }, range, onOpenView }) {
  const isWide = useIsWide();
  const Columns = isWide ? Inline : Stack;
  if (totals.dueCount + totals.upcomingCount === 0) {
    return (
      <Card>
        <NoVisits />
      </Card>
    );
  }
  return (
    <>
      <NumberStrip variant={isWide ? 'large' : 'compact'} items={listNumbers(totals)} />
      <VisitsChart days={days} />
      {totals.completedCount < totals.dueCount && (
        <Columns gap={isWide ? 'xl' : 'md'} style={isWide && styles.columns}>
          {['people', 'sites'].map((name) => (
            <LowestCompletion
              key={name}
              name={name}
              range={range}
              onViewAll={(sort) => onOpenView(name, sort)}
              style={isWide && styles.column}
            />
          ))}
        </Columns>
      )}
      <RateDefinitions />
    </>
  );
}

export function ReportSummary({ range, onOpenView }) {
  const query = useReportSummary(range);
  const refreshProps = usePullToRefresh(useRefetchReports());
  const skeleton = (
    <>
      <Skeleton height={96} />
      <Skeleton height={220} />
      <SkeletonList />
    </>
  );
  return (
    <ScrollView tabIndex={0} {...refreshProps}>
      <Stack style={styles.content}>
        <QueryView query={query} skeleton={skeleton} errorContainer={Card}>
          {(summary) => <SummaryContent {...{ summary, range, onOpenView }} />}
        </QueryView>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  columns: { alignItems: 'flex-start' },
  column: { flex: 1 },
});
