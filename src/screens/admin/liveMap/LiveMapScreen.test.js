import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';

import { pressButton } from '../../../../test/actions.js';
import {
  buildLiveLocation,
  buildNotSharingUser,
  buildPath,
} from '../../../../test/factories/locations.js';
import { buildUser } from '../../../../test/factories/users.js';
import { buildVisit } from '../../../../test/factories/visits.js';
import { layOutMap, listMapFeatures } from '../../../../test/map.js';
import { HttpError } from '../../../../test/memoryServer.js';
import { DESKTOP_WIDTH, PHONE_WIDTH, renderApp } from '../../../../test/renderApp.js';
import { toDateKey } from '../../../utils/dates.js';
import { formatTime } from '../../../utils/format.js';

const jonas = buildUser({ name: 'Jonas Berg', email: 'jonas.berg@example.com' });
const pausedAt = new Date().toJSON();
const records = {
  users: [jonas],
  liveLocations: [
    buildLiveLocation({ userId: jonas.id }),
    buildLiveLocation({ name: 'Luis Ortega', recordedAt: subMinutes(Date.now(), 22).toJSON() }),
  ],
  notSharingUsers: [buildNotSharingUser({ reason: 'paused', since: pausedAt })],
  paths: [buildPath({ userId: jonas.id, date: toDateKey(Date.now()), distanceM: 9600 })],
  visits: [buildVisit({ assigneeId: jonas.id })],
};

function openLiveMap(options) {
  const organization = { mapboxToken: 'pk.test' };
  return renderApp({ role: 'admin', url: '/admin/live-map', organization, records, ...options });
}

test('it says why someone is not sharing', async () => {
  await openLiveMap();

  expect(await screen.findByText(`Paused at ${formatTime(pausedAt)}`)).toBeOnTheScreen();
});

test('a state filter narrows the list and the markers', async () => {
  await openLiveMap();
  await screen.findByText('Jonas Berg');
  await layOutMap();

  await pressButton('No contact 1', 'radio');

  expect(screen.queryByText('Jonas Berg')).toBeNull();
  expect(listMapFeatures('Point').map(({ properties }) => properties.label)).toEqual(['LO']);
});

test('a search without results can be cleared', async () => {
  await openLiveMap({ url: '/admin/live-map?search=nobody' });

  await pressButton('Clear filters');

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
});

test.each([PHONE_WIDTH, DESKTOP_WIDTH])(
  'at width %i selecting a person shows their path, distance and visits',
  async (width) => {
    await openLiveMap({ width });

    await pressButton(/Jonas Berg/);

    expect(await screen.findByText('9.6 km')).toBeOnTheScreen();
    expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
    await layOutMap();
    expect(listMapFeatures('LineString')).toHaveLength(2);
  },
);

test('the selected person’s activity opens', async () => {
  await openLiveMap({ url: `/admin/live-map?userId=${jonas.id}` });

  await pressButton(/Open activity/);

  expect(await screen.findByText('No positions recorded')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  let restoreRoute;
  await openLiveMap({
    arrange({ server }) {
      restoreRoute = server.setRoute('GET /live', () => {
        throw new HttpError(400, 'bad_request', 'Something went wrong.');
      });
    },
  });
  await screen.findByText('Something went wrong.');

  restoreRoute();
  await pressButton('Retry');

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
});
