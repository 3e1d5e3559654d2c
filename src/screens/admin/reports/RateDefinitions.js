import { RATES } from './rates.js';
import { GroupedList, ListRow, Section } from '../../../components/ui/index.js';
import { useOrganization } from '../../../hooks/organization.js';

export function RateDefinitions() {
  const timeZone = useOrganization().data?.timeZone;
  const zoneNote = timeZone ? ` (${timeZone.replace(/_/g, ' ')})` : '';
  const dates = {
    label: 'Dates',
    definition: `A visit counts on the day it was planned for, in your organization’s time zone${zoneNote}.`,
  };
  return (
    <Section title="How these are counted">
      <GroupedList>
        {[...RATES, dates].map(({ label, definition }) => (
          <ListRow key={label} title={label} subtitle={definition} numberOfLines={0} />
        ))}
      </GroupedList>
    </Section>
  );
}
