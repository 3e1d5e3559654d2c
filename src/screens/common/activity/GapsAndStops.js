import { differenceInMinutes } from 'date-fns';

import { GroupedList, ListRow, Section, Text } from '../../../components/ui/index.js';
import { isStopAtVisit } from '../../../domain/activity.js';
import { formatDuration, formatTimeRange } from '../../../utils/format.js';

const INTERVAL_KINDS = {
  stop: { icon: 'map-pin', title: 'Stopped' },
  gap: { icon: 'slash', title: 'No positions recorded' },
};

/** When the person stopped other than for one of `visits`, and when the line is not joined. */
export function GapsAndStops({ path, visits }) {
  const stops = path.stops.filter((stop) => !isStopAtVisit(stop, visits));
  const intervals = [
    ...stops.map(({ arrivedAt, leftAt }) => ({ kind: 'stop', start: arrivedAt, end: leftAt })),
    ...path.gaps.map((gap) => ({ kind: 'gap', ...gap })),
  ].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  if (intervals.length === 0) {
    return null;
  }

  return (
    <Section title="Other stops and gaps">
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
