import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  eachWeekOfInterval,
  endOfMonth,
  format,
  isSameDay,
  isSameMonth,
  isToday,
  startOfMonth,
} from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { createStyles } from '../../theme/index.js';
import { listDays, WEEK_OPTIONS } from '../../utils/dates.js';
import { formatLongDate } from '../../utils/format.js';

/** Returns whether the day of `date` lies within the optional, inclusive bounds. */
export function isDayInRange(date, minimumDate, maximumDate) {
  return (
    (!minimumDate || differenceInCalendarDays(date, minimumDate) >= 0) &&
    (!maximumDate || differenceInCalendarDays(date, maximumDate) <= 0)
  );
}

function CalendarDay({ day, isSelected, isDisabled, onPress }) {
  const styles = useStyles();
  const unselectedColor = isToday(day) ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={formatLongDate(day)}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected, isDisabled && styles.disabled]}
      activeStyle={isSelected ? styles.selected : undefined}
    >
      <Text
        color={isSelected ? 'onAccent' : unselectedColor}
        weight={isSelected || isToday(day) ? 'semibold' : 'regular'}
        maxFontSizeMultiplier={1.5}
      >
        {day.getDate()}
      </Text>
    </Touchable>
  );
}

/** A month grid. `onChange` receives the local midnight of the chosen day. */
export function Calendar({ value, onChange, minimumDate, maximumDate }) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(value));
  const weekStarts = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, WEEK_OPTIONS);
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={!isDayInRange(addDays(month, -1), minimumDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={!isDayInRange(addMonths(month, 1), undefined, maximumDate)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listDays(weekStarts[0], 7).map((day) => (
          <Text key={day.getDay()} variant="caption" align="center" style={styles.month}>
            {format(day, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {weekStarts.map((weekStart) => (
        <View key={weekStart.getTime()} style={styles.row}>
          {listDays(weekStart, 7).map((day) =>
            isSameMonth(day, month) ? (
              <CalendarDay
                key={day.getDay()}
                day={day}
                isSelected={isSameDay(day, value)}
                isDisabled={!isDayInRange(day, minimumDate, maximumDate)}
                onPress={() => onChange(day)}
              />
            ) : (
              <View key={day.getDay()} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingVertical: 6 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touch,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
}));
