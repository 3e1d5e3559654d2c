import { isSameDay } from 'date-fns';

import { WeekDayCell } from './WeekDayCell.js';
import { selectDayVisits } from '../../../domain/schedule.js';
import { createStyles } from '../../../theme/index.js';

/** One person's seven day cells, for a row. */
export function WeekCells({ person, days, now, ...cellProps }) {
  const styles = useStyles();
  return days.map((day, index) => (
    <WeekDayCell
      key={day.getTime()}
      {...{ person, day, now, ...cellProps }}
      visits={selectDayVisits(person.visits, day)}
      style={[index > 0 && styles.divided, isSameDay(day, now) && styles.today]}
    />
  ));
}

const useStyles = createStyles(({ colors }) => ({
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  today: { backgroundColor: colors.subtle },
}));
