import { useNavigation } from '@react-navigation/native';

import { Card, EmptyState, GroupedList, Section } from '../../../components/ui/index.js';
import { VisitRow } from '../../../components/visits/VisitRow.js';
import { ROUTES } from '../../../config/routes.js';

/** The day's entries in time order. */
export function TodayAgenda({ visits, now, onVisitPress }) {
  const navigation = useNavigation();

  if (visits.length === 0) {
    return (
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
    );
  }
  return (
    <Section title="Agenda">
      <GroupedList>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} now={now} onPress={() => onVisitPress(visit.id)} />
        ))}
      </GroupedList>
    </Section>
  );
}
