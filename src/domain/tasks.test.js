import { describeDueDate, groupTasks } from './tasks.js';
import { buildTask } from '../../test/factories/tasks.js';

const listTitles = (tasks) => tasks.map(({ title }) => title);

test('completed tasks are grouped by local date, newest first', () => {
  const tasks = [
    buildTask({ title: 'Late', completedAt: new Date(2027, 0, 11, 23, 59).toJSON() }),
    buildTask({ title: 'Midnight', completedAt: new Date(2027, 0, 12).toJSON() }),
    buildTask({ title: 'Noon', completedAt: new Date(2027, 0, 12, 12).toJSON() }),
  ];

  const groups = groupTasks(tasks).completedGroups;

  expect(groups.map((group) => [group.dateKey, listTitles(group.tasks)])).toEqual([
    ['2027-01-12', ['Noon', 'Midnight']],
    ['2027-01-11', ['Late']],
  ]);
});

test('pending tasks are ordered by due date, then newest first', () => {
  const tasks = [
    buildTask({ title: 'Old', createdAt: '2027-01-01T08:00:00Z' }),
    buildTask({ title: 'New', createdAt: '2027-01-02T08:00:00Z' }),
    buildTask({ title: 'Later', dueDate: '2027-02-01' }),
    buildTask({ title: 'Soon', dueDate: '2027-01-15' }),
  ];

  expect(listTitles(groupTasks(tasks).pending)).toEqual(['Soon', 'Later', 'New', 'Old']);
});

test.each([
  ['2027-01-05', /^Overdue since 5 Jan/, true],
  ['2027-01-11', /^Due yesterday$/, true],
  ['2027-01-12', /^Due today$/, false],
  ['2027-01-15', /^Due Friday$/, false],
  ['2027-01-19', /^Due 19 Jan/, false],
])('describes %s on 12 January', (dueDate, label, isOverdue) => {
  expect(describeDueDate(dueDate, '2027-01-12')).toEqual({
    label: expect.stringMatching(label),
    isOverdue,
  });
});
