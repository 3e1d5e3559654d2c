import { listStops, selectRouteVisits } from './route.js';
import { buildVisit } from '../../test/factories/visits.js';

const getTimestamp = (time) => `2027-01-12T${time}:00Z`;
const NOW = Date.parse(getTimestamp('10:00'));

const buildVisitAt = (time, fields) =>
  buildVisit({ scheduledStart: getTimestamp(time), ...fields });
const buildLegs = (...minutes) => minutes.map((durationMinutes) => ({ durationMinutes }));
const listDelays = (visits, legs) => listStops(visits, legs, NOW).map((stop) => stop.minutesLate);

test('the route leaves out completed, cancelled and not completed visits', () => {
  const openVisit = buildVisit();
  const closedVisits = [
    buildVisit({ status: 'completed' }),
    buildVisit({ status: 'cancelled' }),
    buildVisit({ incompleteReason: 'site_closed' }),
  ];

  expect(selectRouteVisits([...closedVisits, openVisit])).toEqual([openVisit]);
});

test('the route begins with the visit in progress', () => {
  const earlier = buildVisitAt('09:00');
  const inProgress = buildVisitAt('10:00', { status: 'in_progress' });

  expect(selectRouteVisits([earlier, inProgress])).toEqual([inProgress, earlier]);
});

test('without an origin the first stop has no leg', () => {
  const legs = buildLegs(5);

  const stops = listStops([buildVisitAt('10:30'), buildVisitAt('12:00')], legs, NOW);

  expect(stops.map((stop) => stop.leg)).toEqual([null, legs[0]]);
});

test('a delay carries over to the following stops', () => {
  const visits = [buildVisitAt('10:10'), buildVisitAt('10:50')];

  expect(listDelays(visits, buildLegs(20, 5))).toEqual([10, 5]);
});

test('an early arrival waits for the planned start', () => {
  const visits = [buildVisitAt('11:00'), buildVisitAt('11:30')];

  expect(listDelays(visits, buildLegs(5, 12))).toEqual([0, 12]);
});

test('the visit in progress takes only its remaining time', () => {
  const inProgress = buildVisitAt('09:00', {
    status: 'in_progress',
    startedAt: getTimestamp('09:40'),
  });

  expect(listDelays([inProgress, buildVisitAt('10:15')], buildLegs(1, 8))).toEqual([0, 3]);
});
