import { buildVisit } from '../../test/factories/visits';
import { getMinutesOnSite, listCompletedVisits } from './activity';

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
