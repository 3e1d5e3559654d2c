import { differenceInCalendarDays, format } from 'date-fns';

import { parseDateKey, toDateKey } from '../utils/dates.js';
import { formatShortDate } from '../utils/format.js';

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Tasks with a due date come first, soonest first; the others follow, newest first. */
function sortPendingTasks(tasks) {
  // Each date is parsed once, not once per comparison.
  return tasks
    .map((task) => ({
      task,
      dueTime: task.dueDate ? Date.parse(task.dueDate) : Number.MAX_SAFE_INTEGER,
      creationTime: Date.parse(task.createdAt),
    }))
    .sort(
      (first, second) => first.dueTime - second.dueTime || second.creationTime - first.creationTime,
    )
    .map(({ task }) => task);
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
    pending: sortPendingTasks(tasks.filter((task) => !task.completedAt)),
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
