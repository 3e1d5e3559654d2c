import { useState } from 'react';

import { TodayVisitRow } from './TodayVisitRow.js';
import { GroupedList, Section } from '../../../components/ui/index.js';

const COLLAPSED_ROW_COUNT = 3;

/** Unfinished visits from earlier days, newest first. */
export function EarlierVisits({ visits, now, onVisitPress }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (visits.length === 0) {
    return null;
  }
  const toggleLabel = isExpanded ? 'Show fewer' : `Show all ${visits.length}`;

  return (
    <Section
      title="Unfinished from earlier days"
      actionLabel={visits.length > COLLAPSED_ROW_COUNT ? toggleLabel : undefined}
      onAction={() => setIsExpanded(!isExpanded)}
    >
      <GroupedList>
        {visits
          .toReversed()
          .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
          .map((visit) => (
            <TodayVisitRow
              key={visit.id}
              hasDate
              visit={visit}
              now={now}
              onVisitPress={onVisitPress}
            />
          ))}
      </GroupedList>
    </Section>
  );
}
