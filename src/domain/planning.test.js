import {
  countOverlappingVisits,
  isChangeableVisit,
  listConsecutiveVisits,
  listPlanWarnings,
  shiftVisits,
} from './planning.js';
import { buildVisit } from '../../test/factories/visits.js';

const createTime = (hour, minute = 0, day = 12) => new Date(2027, 0, day, hour, minute);
const buildVisitAt = (start, overrides) =>
  buildVisit({ scheduledStart: start.toISOString(), ...overrides });
const listStarts = (visits) => visits.map((visit) => new Date(visit.scheduledStart));
const createPeriod = (start, end) => ({ start: start.toISOString(), end: end.toISOString() });

const now = createTime(7).getTime();
const workingPeriods = [createPeriod(createTime(8), createTime(18))];

test.each([
  [{ status: 'planned' }, true],
  [{ status: 'verified' }, true],
  [{ status: 'in_progress' }, false],
  [{ status: 'completed' }, false],
  [{ status: 'planned', incompleteReason: 'site_closed' }, false],
])('a visit with %j is changeable: %s', (overrides, expected) => {
  expect(isChangeableVisit(buildVisit(overrides))).toBe(expected);
});

test('consecutive visits each start when the previous one ends', () => {
  const visits = listConsecutiveVisits(createTime(9), 45, 3);

  expect(listStarts(visits)).toEqual([createTime(9), createTime(9, 45), createTime(10, 30)]);
});

test('shifting moves the earliest visit to the new start and keeps the gaps', () => {
  const visits = [buildVisitAt(createTime(11, 15)), buildVisitAt(createTime(9))];

  const shiftedVisits = shiftVisits(visits, createTime(8, 30, 14));

  expect(listStarts(shiftedVisits)).toEqual([createTime(10, 45, 14), createTime(8, 30, 14)]);
});

test('visits that only touch do not overlap', () => {
  const visits = [createTime(9), createTime(9, 30), createTime(9, 45)].map((start) =>
    buildVisitAt(start),
  );

  expect(countOverlappingVisits(visits)).toBe(2);
});

describe('plan warnings', () => {
  test('name the visit that a new one overlaps', () => {
    const assigneeVisits = [buildVisitAt(createTime(9))];

    const warnings = listPlanWarnings([buildVisitAt(createTime(9, 15))], { assigneeVisits });

    expect(warnings).toEqual(['Overlaps Riverside Pharmacy at 09:00.']);
  });

  test('ignore the previous time of a moved visit and finished visits', () => {
    const visit = buildVisitAt(createTime(9));
    const assigneeVisits = [visit, buildVisitAt(createTime(9), { status: 'completed' })];

    expect(listPlanWarnings(shiftVisits([visit], createTime(9, 15)), { assigneeVisits })).toEqual(
      [],
    );
  });

  test.each([
    [createTime(7, 45), ['Outside working hours.']],
    [createTime(17, 30), []],
    [createTime(17, 45), ['Outside working hours.']],
    [createTime(3, 0, 90), []],
  ])('for a 30-minute visit at %s are %j', (start, expected) => {
    expect(listPlanWarnings([buildVisitAt(start)], { workingPeriods, now })).toEqual(expected);
  });

  test('accept a visit that spans two adjacent working periods', () => {
    const periods = [...workingPeriods, createPeriod(createTime(18), createTime(22))];

    const visits = [buildVisitAt(createTime(17, 45))];

    expect(listPlanWarnings(visits, { workingPeriods: periods, now })).toEqual([]);
  });
});
