import { addDays, startOfToday } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from './Button.js';
import { Calendar, isDayInRange } from './Calendar.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useIsWide } from './useIsWide.js';
import { createStyles } from '../../theme/index.js';
import { formatRelativeDay, formatShortDay } from '../../utils/format.js';

const DAYS_BY_UNIT = { day: 1, week: 7 };

/**
 * Steps `value` (a Date) by a day or a week; its label opens a calendar.
 * @param {object} props
 * @param {'day'|'week'} [props.unit]
 * @param {string} [props.text] Replaces the formatted day.
 */
export function DateStepper({
  value,
  onChange,
  unit = 'day',
  text,
  hasIcon = true,
  minimumDate,
  maximumDate,
  style,
}) {
  const styles = useStyles();
  const isWide = useIsWide();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dateText = text ?? (isWide ? formatShortDay(value) : formatRelativeDay(value));

  function chooseDay(day) {
    setIsCalendarOpen(false);
    onChange(day);
  }

  function renderStepButton(direction, icon, label) {
    const date = addDays(value, direction * DAYS_BY_UNIT[unit]);
    return (
      <IconButton
        icon={icon}
        label={`${label} ${unit}`}
        isDisabled={!isDayInRange(date, minimumDate, maximumDate)}
        onPress={() => onChange(date)}
        style={styles.stepButton}
      />
    );
  }

  return (
    <View style={[styles.stepper, style]}>
      {renderStepButton(-1, 'chevron-left', 'Previous')}
      <Touchable
        aria-label={`Choose a date: ${dateText}`}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.dateButton}
      >
        {hasIcon && !isWide && <Icon name="calendar" size={16} />}
        <Text weight="semibold" align="center" style={styles.text}>
          {dateText}
        </Text>
      </Touchable>
      {renderStepButton(1, 'chevron-right', 'Next')}
      <Sheet
        isOpen={isCalendarOpen}
        title="Choose a date"
        onClose={() => setIsCalendarOpen(false)}
        footer={
          <Button
            label="Today"
            variant="secondary"
            shouldGrowOnPhone
            isDisabled={!isDayInRange(startOfToday(), minimumDate, maximumDate)}
            onPress={() => chooseDay(startOfToday())}
          />
        }
      >
        <Calendar {...{ value, minimumDate, maximumDate }} onChange={chooseDay} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  stepButton: { margin: -1 },
  dateButton: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: 120,
    paddingHorizontal: spacing.xs,
  },
  text: { flexShrink: 1, fontSize: 14 },
}));
