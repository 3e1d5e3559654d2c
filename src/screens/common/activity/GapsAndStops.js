import { differenceInMinutes } from 'date-fns';

import { GroupedList, ListRow, Section, Text } from '../../../components/ui/index.js';
import { formatDuration, formatTimeRange } from '../../../utils/format.js';

const INTERVAL_KINDS = {
  stop: { icon: 'map-pin', title: 'Stopped' },
  gap: { icon: 'slash', title: 'No positions recorded' },
};

/** When the person stayed in one place, and when the line is not joined. */
export function GapsAndStops({ path }) {
  const intervals = [
    ...path.stops.map(({ arrivedAt, leftAt }) => ({ kind: 'stop', start: arrivedAt, end: leftAt })),
    ...path.gaps.map((gap) => ({ kind: 'gap', ...gap })),
  ].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  if (intervals.length === 0) {
    return null;
  }

  return (
    <Section title="Stops and gaps">
      <GroupedList>
        {intervals.map(({ kind, start, end }) => (
          <ListRow
            key={kind + start}
            {...INTERVAL_KINDS[kind]}
            subtitle={formatTimeRange(start, end)}
            trailing={
              <Text variant="secondary">{formatDuration(differenceInMinutes(end, start))}</Text>
            }
          />
        ))}
      </GroupedList>
    </Section>
  );
}
