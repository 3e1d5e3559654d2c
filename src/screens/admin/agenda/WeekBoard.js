import { format, isSameDay } from 'date-fns';
import { memo } from 'react';
import { FlatList, View } from 'react-native';

import { NAME_COLUMN_WIDTH } from './boardLayout.js';
import { PersonSummary } from './PersonSummary.js';
import { WeekCells } from './WeekCells.js';
import { Card, createPagingProps, Text, Touchable } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';
import { formatCount, formatLongDate } from '../../../utils/format.js';

const WeekRow = memo(function WeekRow({ person, days, now, handlers }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={person.name} style={[styles.row, styles.personRow]}>
      <PersonSummary person={person} handlers={handlers} style={styles.nameCell} />
      <WeekCells {...{ person, days, now, handlers }} />
    </View>
  );
});

/** People by days. */
export function WeekBoard({ days, people, personCount, query, now, handlers }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.board}>
      <View style={[styles.row, styles.header]}>
        <View style={[styles.nameCell, styles.countCell]}>
          <Text variant="label">{formatCount(personCount, 'person', 'people')}</Text>
        </View>
        {days.map((day) => (
          <Touchable
            key={day.getTime()}
            aria-label={`Open ${formatLongDate(day)}`}
            onPress={() => handlers.openDay(null, day)}
            style={styles.dayCell}
          >
            <Text
              variant="label"
              weight={isSameDay(day, now) ? 'semibold' : 'medium'}
              color={isSameDay(day, now) ? 'accent' : 'textSecondary'}
              numberOfLines={1}
            >
              {format(day, 'EEE d')}
            </Text>
          </Touchable>
        ))}
      </View>
      <FlatList
        data={people}
        renderItem={({ item }) => <WeekRow person={item} {...{ days, now, handlers }} />}
        initialNumToRender={10}
        windowSize={3}
        {...createPagingProps(query)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  board: { flexShrink: 1, marginBottom: spacing.xl },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  personRow: { minHeight: 64 },
  header: { backgroundColor: colors.subtle },
  nameCell: { width: NAME_COLUMN_WIDTH, borderRightWidth: 1, borderRightColor: colors.divider },
  countCell: { justifyContent: 'center', paddingLeft: 14 },
  dayCell: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touch },
}));
