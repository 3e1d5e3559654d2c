import { format } from 'date-fns';
import { StyleSheet } from 'react-native';

import {
  BarChart,
  Card,
  ChartLegend,
  Section,
  Stack,
  useIsWide,
} from '../../../components/ui/index.js';
import { groupDays } from '../../../domain/reports.js';
import { parseDateKey } from '../../../utils/dates.js';

const SERIES = [
  { key: 'completedCount', label: 'Completed', tone: 'success' },
  { key: 'unfinishedCount', label: 'Not done', tone: 'danger' },
  { key: 'upcomingCount', label: 'To come', tone: 'neutral' },
];
const MAX_DAY_COUNTS = { phone: 45, wide: 92 };

export function VisitsChart({ days }) {
  const isWide = useIsWide();
  const { periodDayCount, periods } = groupDays(days, MAX_DAY_COUNTS[isWide ? 'wide' : 'phone']);
  const bars = periods.map((period) => ({
    label: format(parseDateKey(period.date), 'd MMM'),
    values: SERIES.map(({ key }) => period[key]),
  }));
  const legend = <ChartLegend series={SERIES} />;

  return (
    <Section
      title={periodDayCount === 1 ? 'Visits by day' : 'Visits by week'}
      trailing={isWide && legend}
    >
      <Card style={styles.card}>
        <Stack>
          <BarChart series={SERIES} bars={bars} />
          {!isWide && legend}
        </Stack>
      </Card>
    </Section>
  );
}

// The first and last labels are wider than their bars.
const styles = StyleSheet.create({ card: { paddingHorizontal: 24 } });
