import { ScrollView, StyleSheet } from 'react-native';

import { LowestCompletion } from './LowestCompletion.js';
import { NoVisits } from './NoVisits.js';
import { RateDefinitions } from './RateDefinitions.js';
import { RATES } from './rates.js';
import { VisitsChart } from './VisitsChart.js';
import {
  Card,
  Columns,
  NumberStrip,
  QueryView,
  SkeletonList,
  Stack,
  useIsWide,
  usePullToRefresh,
} from '../../../components/ui/index.js';
import { formatRate } from '../../../domain/reports.js';
import { useRefetchReports, useReportSummary } from '../../../hooks/reports.js';
import { formatNumber } from '../../../utils/format.js';
import { ChartSkeleton } from '../Skeletons.js';

/** The period's figures, as dashes while `totals` is undefined. */
function Totals({ totals }) {
  const visitsDue = {
    label: 'Visits due',
    value: formatNumber(totals?.dueCount),
    detail: totals && `${formatNumber(totals.upcomingCount)} more still to come`,
    tone: 'neutral',
  };
  const rates = RATES.map(({ key, label, tone, describeCounts }) => ({
    label,
    tone,
    value: totals && formatRate(totals[key]),
    detail: totals && describeCounts(totals),
  }));
  return <NumberStrip variant={useIsWide() ? 'large' : 'compact'} items={[visitsDue, ...rates]} />;
}

function SummaryContent({ summary: { totals, days }, range, onOpenView }) {
  if (totals.dueCount + totals.upcomingCount === 0) {
    return (
      <Card>
        <NoVisits />
      </Card>
    );
  }
  return (
    <>
      <Totals totals={totals} />
      <VisitsChart days={days} />
      {totals.completedCount < totals.dueCount && (
        <Columns>
          {['people', 'sites'].map((name) => (
            <LowestCompletion
              key={name}
              name={name}
              range={range}
              onViewAll={(sort) => onOpenView(name, sort)}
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
      <Totals />
      <Card>
        <ChartSkeleton />
      </Card>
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
});
