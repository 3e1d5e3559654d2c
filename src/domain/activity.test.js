import { getMinutesOnSite, isStopAtVisit, listCompletedVisits } from './activity.js';
import { buildVisit } from '../../test/factories/visits.js';

const completeAt = (localTime) => buildVisit({ completedAt: new Date(localTime).toJSON() });

test('a visit completed offline joins the day’s list once, in order', () => {
  const [unsent, sent] = [completeAt('2027-01-11T09:00'), completeAt('2027-01-11T10:00')];
  const deviceVisits = [sent, unsent, completeAt('2027-01-10T23:59'), buildVisit()];

  const visits = listCompletedVisits([sent], deviceVisits, '2027-01-11');

  expect(visits.map(({ id }) => id)).toEqual([unsent.id, sent.id]);
});

test('time on site is not negative after the clock was set back', () => {
  const visit = { verifiedAt: '2027-01-11T10:00:00Z', completedAt: '2027-01-11T08:30:00Z' };

  expect(getMinutesOnSite(visit)).toBe(0);
});

test.each([
  ['09:55', '10:25', true],
  ['10:30', '10:50', false],
])('a stop from %s to %s is at a visit from 10:00 to 10:30: %s', (start, end, isExpected) => {
  const visit = { verifiedAt: '2027-01-11T10:00Z', completedAt: '2027-01-11T10:30Z' };
  const stop = { arrivedAt: `2027-01-11T${start}Z`, leftAt: `2027-01-11T${end}Z` };

  expect(isStopAtVisit(stop, [visit])).toBe(isExpected);
});
