import { RateBar } from './RateBar.js';
import { RATES } from './rates.js';
import { useVisitsLink } from './useVisitsLink.js';
import { Avatar, GroupedList, ListRow, QueryView, Section } from '../../../components/ui/index.js';
import { useReportTable } from '../../../hooks/reports.js';

const ROW_COUNT = 5;
const TITLES = { people: 'Lowest completion by person', sites: 'Lowest completion by site' };
const [COMPLETION] = RATES;

export function LowestCompletion({ name, range, onViewAll }) {
  const query = useReportTable(name, range, { sort: COMPLETION.key, limit: ROW_COUNT });
  const openVisits = useVisitsLink(name, range);
  const renderRow = (row) => (
    <ListRow
      key={row.id}
      title={row.name}
      subtitle={COMPLETION.describeCounts(row)}
      leading={name === 'people' && <Avatar name={row.name} />}
      trailing={<RateBar rate={COMPLETION} row={row} />}
      onPress={() => openVisits(row)}
    />
  );

  return (
    <Section title={TITLES[name]} actionLabel="View all" onAction={() => onViewAll(COMPLETION.key)}>
      <QueryView query={query}>
        {({ items }) => (
          <GroupedList>
            {items.filter((row) => row.completedCount < row.dueCount).map(renderRow)}
          </GroupedList>
        )}
      </QueryView>
    </Section>
  );
}
