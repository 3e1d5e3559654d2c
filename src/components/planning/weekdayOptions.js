import { format, getISODay, startOfISOWeek } from 'date-fns';

import { listDays } from '../../utils/dates.js';

/** ChoiceChips options whose values are ISO weekdays: 1 is Monday. */
export const WEEKDAY_OPTIONS = listDays(startOfISOWeek(0), 7).map((day) => ({
  value: getISODay(day),
  label: format(day, 'EEEEEE'),
  accessibilityLabel: format(day, 'EEEE'),
}));
