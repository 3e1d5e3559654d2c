import { useWatch } from 'react-hook-form';

import { GroupedList, ListRow, QueryView, Section } from '../../../components/ui/index.js';
import { VisitRow } from '../../../components/visits/VisitRow.js';
import { selectDayVisits } from '../../../domain/schedule.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMyVisits } from '../../../hooks/visits/myVisits.js';
import { formatRelativeDay } from '../../../utils/format.js';

/** The employee's visits on the form's `date`, which show what times are free. */
export function DayVisits({ control }) {
  const date = useWatch({ control, name: 'date' });
  const now = useNow();
  const { visits, query } = useMyVisits();
  const dayVisits = selectDayVisits(visits, date);

  const renderList = () => (
    <GroupedList>
      {dayVisits.map((visit) => (
        <VisitRow key={visit.id} visit={visit} now={now} />
      ))}
      {dayVisits.length === 0 && (
        <ListRow icon="calendar" title="No visits on this day" titleColor="textSecondary" />
      )}
    </GroupedList>
  );
  return (
    <Section title="Already planned" detail={formatRelativeDay(date, now)}>
      <QueryView query={query}>{renderList}</QueryView>
    </Section>
  );
}
