import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { TodayVisitRow } from './TodayVisitRow.js';
import { OfficeLogRow } from '../../../components/officeLogs/OfficeLogRow.js';
import { Card, EmptyState, GroupedList, Section } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { isOpenVisit } from '../../../domain/visitStatus.js';

// About what fits under the next visit's card. The other rows mount right after the first paint.
const FIRST_PAINT_COUNT = 5;

/** The day's entries in time order. */
export function TodayAgenda({ visits, logs, now, onVisitPress }) {
  const navigation = useNavigation();
  const entries = [
    ...visits.map((visit) => ({ visit, time: Date.parse(visit.scheduledStart) })),
    ...logs.map((log) => ({ log, time: Date.parse(log.start) })),
  ].sort((first, second) => first.time - second.time);
  const mountedCount = useDeferredValue(Infinity, FIRST_PAINT_COUNT);

  const renderEntry = ({ visit, log }) =>
    visit ? (
      <TodayVisitRow key={visit.id} visit={visit} now={now} onVisitPress={onVisitPress} />
    ) : (
      <OfficeLogRow key={log.id} log={log} onPress={() => navigation.navigate(ROUTES.OfficeLog)} />
    );

  return (
    <>
      {visits.length === 0 && (
        <Card>
          <EmptyState
            icon="sun"
            title="No visits today"
            message="Visits that are planned for you appear here."
            actionLabel="Plan a visit"
            actionVariant="secondary"
            onAction={() => navigation.navigate(ROUTES.PlanVisit)}
          />
        </Card>
      )}
      {entries.length > 0 && (
        <Section
          title="Agenda"
          actionLabel={visits.some(isOpenVisit) ? 'Visit planner' : undefined}
          onAction={() => navigation.navigate(ROUTES.Planner)}
        >
          <GroupedList>{entries.slice(0, mountedCount).map(renderEntry)}</GroupedList>
        </Section>
      )}
    </>
  );
}
