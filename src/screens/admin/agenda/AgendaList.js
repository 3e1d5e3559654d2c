import { memo } from 'react';
import { FlatList } from 'react-native';

import { PersonSummary } from './PersonSummary.js';
import { WeekCells } from './WeekCells.js';
import {
  CheckboxIndicator,
  createPagingProps,
  GroupedList,
  Icon,
  Inline,
  ListRow,
  usePullToRefresh,
} from '../../../components/ui/index.js';
import { TimeLabel } from '../../../components/visits/TimeLabel.js';
import { VisitStatusChip } from '../../../components/visits/VisitStatusChip.js';
import { isChangeableVisit } from '../../../domain/planning.js';
import { createStyles } from '../../../theme/index.js';
import { MINUTE_MS } from '../../../utils/dates.js';
import { formatDuration, joinDetails } from '../../../utils/format.js';

function EntryRow({ entry, person, now, selectedIds, handlers }) {
  const { visit, officeLog } = entry;
  const duration = formatDuration((entry.end - entry.start) / MINUTE_MS);
  const time = <TimeLabel time={entry.start} />;
  if (officeLog) {
    return (
      <ListRow
        title={officeLog.title}
        subtitle={joinDetails('Office work', duration)}
        leading={time}
        trailing={<Icon name="briefcase" size={18} />}
        onPress={() => handlers.openOfficeLog(officeLog, person)}
      />
    );
  }
  const isSelectable = selectedIds !== null && isChangeableVisit(visit);
  const isSelected = isSelectable && selectedIds.has(visit.id);
  return (
    <ListRow
      title={visit.siteName}
      subtitle={joinDetails(duration, visit.seriesId && 'Repeats')}
      leading={time}
      trailing={
        isSelectable ? (
          <CheckboxIndicator value={isSelected} />
        ) : (
          <VisitStatusChip visit={visit} now={now} />
        )
      }
      isSelected={isSelected}
      {...(isSelectable && { role: 'checkbox', 'aria-checked': isSelected })}
      onPress={(event) => handlers.pressVisit(visit, event)}
      onLongPress={() => handlers.openVisitMenu(visit)}
    />
  );
}

const PersonCard = memo(function PersonCard({ person, days, now, selectedIds, handlers }) {
  const styles = useStyles();
  return (
    <GroupedList role="group" aria-label={person.name} style={styles.card}>
      <PersonSummary person={person} handlers={handlers} style={styles.person} />
      {days.length > 1 ? (
        <Inline style={styles.week}>
          <WeekCells hasDayLabel {...{ person, days, now, handlers }} />
        </Inline>
      ) : (
        person.entries.map((entry) => (
          <EntryRow key={entry.id} {...{ entry, person, now, selectedIds, handlers }} />
        ))
      )}
    </GroupedList>
  );
});

/** The phone's agenda: a card per person, with the day's entries or the week's counts. */
export function AgendaList({ days, people, query, now, selectedIds, handlers }) {
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <FlatList
      data={people}
      renderItem={({ item }) => (
        <PersonCard person={item} {...{ days, now, selectedIds, handlers }} />
      )}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      {...refreshProps}
      {...createPagingProps(query)}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { marginBottom: spacing.md },
  person: { paddingVertical: spacing.sm, backgroundColor: colors.subtle },
  week: { gap: 0, alignItems: 'stretch' },
}));
