import { screen } from '@testing-library/react-native';
import { set, subDays } from 'date-fns';

import { pressButton } from '../../../../test/actions.js';
import { buildSite } from '../../../../test/factories/sites.js';
import { buildUser } from '../../../../test/factories/users.js';
import { buildVisit } from '../../../../test/factories/visits.js';
import { DESKTOP_WIDTH, renderApp } from '../../../../test/renderApp.js';
import { renderVisit } from '../../../../test/renderVisit.js';

const user = buildUser();
const getTimeToday = (hours, minutes) => set(new Date(), { hours, minutes });

function buildOwnVisit(name, start, overrides) {
  const fields = { site: buildSite({ name }), scheduledStart: start.toJSON(), ...overrides };
  return buildVisit({ assigneeId: user.id, ...fields });
}

test('acceptance check 3: a new employee sees an empty Today', async () => {
  await renderApp();

  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
  expect(screen.queryByText('Planned')).not.toBeOnTheScreen();
});

test('lists visits at 00:01 and 23:30 on that day, in time order', async () => {
  const visits = [
    buildOwnVisit('Night Depot', getTimeToday(23, 30), { status: 'cancelled' }),
    buildOwnVisit('Dawn Depot', getTimeToday(0, 1), { status: 'cancelled' }),
  ];
  await renderApp({ user, records: { visits } });

  const names = await screen.findAllByText(/Depot/);

  expect(names.map((name) => name.props.children)).toEqual(['Dawn Depot', 'Night Depot']);
});

test('keeps an unfinished visit from an earlier day visible', async () => {
  const visits = [buildOwnVisit('Quay Fuel', subDays(new Date(), 2), { isMissed: true })];
  await renderApp({ user, records: { visits } });

  expect(await screen.findByText('Unfinished from earlier days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Quay Fuel/ })).toHaveTextContent(/Missed/);
});

test('leaves a not completed visit out of the progress', async () => {
  const visits = [
    buildOwnVisit('Quay Fuel', new Date()),
    buildOwnVisit('Corner Grocer', new Date(), { incompleteReason: 'site_closed' }),
  ];
  await renderApp({ user, records: { visits } });

  expect(await screen.findByText('0 of 1 visit done')).toBeOnTheScreen();
});

test('says what a supervisor changed until it is dismissed', async () => {
  const visit = buildOwnVisit('Quay Fuel', getTimeToday(9, 0));
  const { server, pushEvent } = await renderApp({ user, records: { visits: [visit] } });
  await screen.findByText('0 of 1 visit done');

  server.db.visits.update(visit.id, { scheduledStart: getTimeToday(11, 0).toJSON() });
  server.db.visits.put(buildOwnVisit('Corner Grocer', getTimeToday(12, 0)));
  await pushEvent('changed', { resource: 'visits' });
  expect(await screen.findByText('1 visit added, 1 moved')).toBeOnTheScreen();

  await pressButton('Got it');
  expect(screen.queryByText(/visit added/)).not.toBeOnTheScreen();
});

test('hands the next site to the navigation app', async () => {
  const { adapters, visit } = await renderVisit();

  await pressButton('Navigate');

  expect(adapters.links.openDirections).toHaveBeenCalledWith(visit.site);
});

test('reaches the first question in two taps', async () => {
  const { moveDevice } = await renderVisit();
  moveDevice(80);

  await pressButton('Verify location');
  await pressButton('Start');

  expect(await screen.findByText('Is the display stocked?')).toBeOnTheScreen();
});

test('shows a map beside the agenda on a desktop', async () => {
  await renderVisit({ width: DESKTOP_WIDTH });

  expect(await screen.findByText('Agenda')).toBeOnTheScreen();
  expect(screen.getByTestId('map-frame')).toBeOnTheScreen();
});
