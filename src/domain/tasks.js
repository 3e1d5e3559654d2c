import { differenceInCalendarDays, format } from 'date-fns';

import { parseDateKey, toDateKey } from '../utils/dates.js';
import { formatShortDate } from '../utils/format.js';

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const NO_DUE_DATE = '9999';

/** Tasks with a due date come first, soonest first; the others follow, newest first. */
function comparePendingTasks(first, second) {
  const [firstDate, secondDate] = [first.dueDate ?? NO_DUE_DATE, second.dueDate ?? NO_DUE_DATE];
  if (firstDate !== secondDate) {
    return firstDate < secondDate ? -1 : 1;
  }
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/**
 * Returns the pending tasks, and the completed ones by local completion date, newest first.
 *
 * @returns {{pending: object[], completedGroups: {dateKey: string, tasks: object[]}[]}}
 */
export function groupTasks(tasks) {
  const completions = tasks
    .filter((task) => task.completedAt)
    .map((task) => ({ task, time: Date.parse(task.completedAt) }))
    .sort((first, second) => second.time - first.time);

  const completedGroups = [];
  let groupStartTime = Infinity;
  for (const { task, time } of completions) {
    if (time < groupStartTime) {
      groupStartTime = new Date(time).setHours(0, 0, 0, 0);
      completedGroups.push({ dateKey: toDateKey(time), tasks: [] });
    }
    completedGroups.at(-1).tasks.push(task);
  }
  return {
    pending: tasks.filter((task) => !task.completedAt).sort(comparePendingTasks),
    completedGroups,
  };
}

/** Returns `{label, isOverdue}` for a `yyyy-MM-dd` due date, as of the day `todayKey`. */
export function describeDueDate(dueDate, todayKey) {
  const date = parseDateKey(dueDate);
  const dayCount = differenceInCalendarDays(date, parseDateKey(todayKey));
  const isThisWeek = dayCount > 0 && dayCount < 7;
  const day =
    RELATIVE_DAY_NAMES[dayCount] ?? (isThisWeek ? format(date, 'EEEE') : formatShortDate(date));
  return { label: dayCount < -1 ? `Overdue since ${day}` : `Due ${day}`, isOverdue: dayCount < 0 };
}
