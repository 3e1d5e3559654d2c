import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { pressButton } from '../../../test/actions.js';
import { buildPath } from '../../../test/factories/locations.js';
import { buildUser } from '../../../test/factories/users.js';
import { buildVisit } from '../../../test/factories/visits.js';
import { layOutMap, listMapFeatures } from '../../../test/map.js';
import { HttpError } from '../../../test/memoryServer.js';
import { renderApp } from '../../../test/renderApp.js';
import { toDateKey } from '../../utils/dates.js';

const user = buildUser();
const yesterday = toDateKey(subDays(Date.now(), 1));
const path = buildPath({ userId: user.id, date: yesterday });
const visit = buildVisit({
  assigneeId: user.id,
  status: 'completed',
  mismatch: true,
  scheduledStart: new Date(`${yesterday}T09:00`).toJSON(),
  verifiedAt: new Date(`${yesterday}T09:04`).toJSON(),
  completedAt: new Date(`${yesterday}T09:46`).toJSON(),
  siteLat: 40.71,
  siteLng: -74,
});

function openActivity({ url = `/activity?date=${yesterday}`, paths = [path] } = {}) {
  const organization = { mapboxToken: 'pk.test' };
  return renderApp({ user, url, organization, records: { paths, visits: [visit] } });
}

test('acceptance check 12: yesterday shows the path, the distance and the completed visits', async () => {
  await openActivity({ url: '/activity' });

  await pressButton('Previous day');

  expect(await screen.findByText('18.4 km')).toBeOnTheScreen();
  expect(await screen.findByText('42 min on site')).toBeOnTheScreen();
  await layOutMap();
  expect(listMapFeatures('LineString')).toHaveLength(2);
});

test('a gap is listed with its times', async () => {
  await openActivity();

  expect(await screen.findByText('09:10–10:00')).toBeOnTheScreen();
});

test('a completed visit shows its mismatch and opens', async () => {
  await openActivity();

  await pressButton(/Mismatch/);

  expect(await screen.findByText(visit.site.address, { exact: false })).toBeOnTheScreen();
});

test('a day without pings or visits says so', async () => {
  await openActivity({ url: '/activity' });

  expect(await screen.findByText('No travel recorded')).toBeOnTheScreen();
  expect(await screen.findByText('No visits completed')).toBeOnTheScreen();
});

test('a day without pings has no distance', async () => {
  await openActivity({ url: '/activity' });

  await screen.findByText('No travel recorded');

  expect(screen.queryByText(/km/)).not.toBeOnTheScreen();
});

test('a day past retention keeps its distance', async () => {
  await openActivity({ paths: [{ ...path, segments: [], gaps: [], isPurged: true }] });

  expect(await screen.findByText('This path is no longer kept')).toBeOnTheScreen();
  expect(screen.getByText('18.4 km')).toBeOnTheScreen();
});

test('the days after today cannot be opened', async () => {
  await openActivity({ url: '/activity' });

  expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('a day that fails to load shows one error', async () => {
  const { server } = await openActivity();
  await screen.findByText('18.4 km');
  for (const route of ['GET /users/{id}/path', 'GET /visits']) {
    server.setRoute(route, () => {
      throw new HttpError(400);
    });
  }

  await pressButton('Previous day');

  await waitFor(() => expect(screen.queryByText('Completed visits')).not.toBeOnTheScreen());
  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});
