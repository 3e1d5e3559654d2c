import { useNavigation } from '@react-navigation/native';

import {
  BarChart,
  Card,
  ChartLegend,
  EmptyState,
  QueryView,
  Section,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { HOUR_MS, toDateKey } from '../../../utils/dates.js';
import { formatHour } from '../../../utils/format.js';
import { ChartSkeleton } from '../Skeletons.js';

const SERIES = [
  { key: 'completed', label: 'Completed', tone: 'success' },
  { key: 'notCompleted', label: 'Not completed', tone: 'danger' },
  { key: 'open', label: 'Open', tone: 'neutral' },
];

/** Returns a bar for every hour from the first to the last of `hours`, which omits empty ones. */
function listBars(hours, series) {
  const hoursByTime = new Map(hours.map((hour) => [Date.parse(hour.start), hour]));
  const times = [...hoursByTime.keys()];
  return Array.from({ length: (times.at(-1) - times[0]) / HOUR_MS + 1 }, (_, index) => {
    const time = times[0] + index * HOUR_MS;
    const values = series.map(({ key }) => hoursByTime.get(time)?.[key] ?? 0);
    return { label: formatHour(time), values };
  });
}

export function VisitsByHour({ query, day }) {
  const navigation = useNavigation();
  const hours = query.data?.hours ?? [];
  const series = SERIES.filter(({ key }) => hours.some((hour) => hour[key] > 0));

  const renderChart = () =>
    hours.length > 0 ? (
      <BarChart series={series} bars={listBars(hours, series)} />
    ) : (
      <EmptyState
        icon="calendar"
        tone="neutral"
        title="No visits on this day"
        actionLabel="Plan a visit"
        actionVariant="secondary"
        onAction={() => navigation.navigate(ROUTES.VisitForm, { start: toDateKey(day) })}
      />
    );

  return (
    <Section title="Visits by hour" trailing={<ChartLegend series={series} />}>
      <Card>
        <QueryView query={query} skeleton={<ChartSkeleton />}>
          {renderChart}
        </QueryView>
      </Card>
    </Section>
  );
}
