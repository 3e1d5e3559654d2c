import {
  countScheduleChanges,
  formatScheduleChanges,
  getScheduleRange,
  groupVisitsByDay,
  selectDayVisits,
  selectEarlierOpenVisits,
  selectNextVisit,
} from './schedule.js';

const NOW = new Date(2027, 0, 12, 10);

const createVisit = (id, localStart, fields) => ({
  id,
  scheduledStart: new Date(localStart).toISOString(),
  status: 'planned',
  assigneeId: 'employee',
  createdBy: 'admin',
  ...fields,
});
const getIds = (visits) => visits.map((visit) => visit.id);

const AROUND_MIDNIGHT = [
  createVisit('before', '2027-01-11T23:59'),
  createVisit('first', '2027-01-12T00:01'),
  createVisit('last', '2027-01-12T23:30'),
  createVisit('after', '2027-01-13T00:00'),
];

test('selects the visits from local midnight to local midnight', () => {
  expect(getIds(selectDayVisits(AROUND_MIDNIGHT, NOW))).toEqual(['first', 'last']);
});

test('groups visits by local day', () => {
  const sections = groupVisitsByDay(AROUND_MIDNIGHT);

  expect(sections.map(({ data }) => getIds(data))).toEqual([
    ['before'],
    ['first', 'last'],
    ['after'],
  ]);
});

test('keeps only unfinished visits from earlier days', () => {
  const visits = [createVisit('done', '2027-01-10T09:00', { status: 'completed' })];

  expect(getIds(selectEarlierOpenVisits([...visits, ...AROUND_MIDNIGHT], NOW))).toEqual(['before']);
});

test('prefers a visit in progress to an earlier planned one', () => {
  const visits = [
    createVisit('planned', '2027-01-12T09:00'),
    createVisit('started', '2027-01-12T11:00', { status: 'in_progress' }),
  ];

  expect(selectNextVisit(visits).id).toBe('started');
});

describe('schedule changes', () => {
  const VISIT = createVisit('visit', '2027-01-12T11:00');
  const describeChanges = (previousVisits, visits) =>
    formatScheduleChanges(
      countScheduleChanges(previousVisits, visits, {
        userId: 'employee',
        range: getScheduleRange(NOW),
      }),
    );

  test('names added and moved visits', () => {
    const visits = [
      createVisit('visit', '2027-01-12T12:00'),
      createVisit('new', '2027-01-13T09:00'),
    ];

    expect(describeChanges([VISIT], visits)).toBe('1 visit added, 1 moved');
  });

  test('names a cancelled visit', () => {
    expect(describeChanges([VISIT], [{ ...VISIT, status: 'cancelled' }])).toBe('1 visit cancelled');
  });

  test('names a visit that left the schedule', () => {
    expect(describeChanges([VISIT], [])).toBe('1 visit removed');
  });

  test("ignores the employee's own work", () => {
    const selfPlanned = createVisit('own', '2027-01-13T09:00', { createdBy: 'employee' });

    expect(describeChanges([VISIT], [{ ...VISIT, status: 'completed' }, selfPlanned])).toBeNull();
  });

  test('ignores a day that entered the schedule', () => {
    expect(describeChanges([], [createVisit('distant', '2027-01-27T09:00')])).toBeNull();
  });
});
