import { act, screen, waitFor } from '@testing-library/react-native';
import { addHours, subMinutes } from 'date-fns';
import { BackHandler } from 'react-native';

import { enterText, pressButton } from '../../../test/actions.js';
import { buildLiveLocation } from '../../../test/factories/locations.js';
import { getMapProps, layOutMap, listMapFeatures } from '../../../test/map.js';
import { renderApp } from '../../../test/renderApp.js';
import { getMapColors } from '../../theme/mapColors.js';

const jonas = buildLiveLocation({
  state: 'on_site',
  siteName: 'Bridge Street Foods',
  arrivedAt: subMinutes(Date.now(), 14).toJSON(),
});
const priya = buildLiveLocation({ name: 'Priya Nair' });

function openTeamMap(liveLocations, options) {
  const organization = { mapboxToken: 'pk.test' };
  return renderApp({ url: '/team-map', organization, records: { liveLocations }, ...options });
}

function buildEvent(userId, items) {
  const serverTime = new Date(Date.now() + 1000).toJSON();
  return { serverTime, userIds: [userId], items, notSharing: [] };
}

test('a teammate is listed with their visit and the age of their position, without tiles', async () => {
  await openTeamMap([jonas], { organization: { mapboxToken: null } });

  expect(await screen.findByRole('button', { name: /Jonas Berg/ })).toHaveTextContent(
    /At Bridge Street Foods.*just now/,
  );
});

test('acceptance check 10: a pushed position moves the marker and not the viewport', async () => {
  const { pushEvent } = await openTeamMap([jonas]);
  await screen.findByText('Jonas Berg');
  await layOutMap();
  const { camera } = getMapProps();

  await pushEvent('live', buildEvent(jonas.userId, [{ ...jonas, lat: 40.7018 }]));

  expect(listMapFeatures('Point')[0].geometry.coordinates).toEqual([-74, 40.7018]);
  expect(getMapProps().camera).toBe(camera);
});

test('a teammate who pauses disappears', async () => {
  const { pushEvent } = await openTeamMap([jonas]);
  await screen.findByText('Jonas Berg');

  await pushEvent('live', buildEvent(jonas.userId, []));

  expect(screen.getByText('Nobody is sharing right now')).toBeOnTheScreen();
});

test('a position turns grey after 15 minutes by the clock of the server', async () => {
  const serverNow = addHours(Date.now(), 2);
  const items = [16, 14].map((minutes) => {
    const { id, ...position } = buildLiveLocation({
      name: `Seen ${minutes}`,
      recordedAt: subMinutes(serverNow, minutes + 0.5).toJSON(),
    });
    return position;
  });
  const snapshot = { localDate: '2027-01-11', isWorkingTime: true, items, notSharing: [] };
  await openTeamMap([], {
    arrange: ({ server }) =>
      server.setRoute('GET /live', () => ({ ...snapshot, serverTime: serverNow.toJSON() })),
  });
  await screen.findByText('16 min ago');
  await layOutMap();

  const { info, neutral } = getMapColors(false).fills;
  expect(listMapFeatures('Point').map(({ properties }) => properties.color)).toEqual([
    info,
    neutral,
  ]);
});

test('offline it keeps the positions and says when they were updated', async () => {
  const { setOnline } = await openTeamMap([jonas]);
  await screen.findByText('Jonas Berg');

  await setOnline(false);

  expect(screen.getByText(/^Offline – last update \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Jonas Berg')).toBeOnTheScreen();
});

test('search narrows the list', async () => {
  await openTeamMap([jonas, priya]);
  await screen.findByText('Jonas Berg');

  await enterText('Find a teammate', 'priya');

  await waitFor(() => expect(screen.queryByText('Jonas Berg')).not.toBeOnTheScreen());
  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
});

test('a search without results offers to show everyone', async () => {
  await openTeamMap([jonas]);
  await screen.findByText('Jonas Berg');
  await enterText('Find a teammate', 'zzz');

  await pressButton('Show all');

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
});

test('selecting a teammate shows their visit and requests no path', async () => {
  const { server } = await openTeamMap([jonas]);

  await pressButton(/Jonas Berg/);

  expect(screen.getByText(/At Bridge Street Foods for 1\d min/)).toBeOnTheScreen();
  expect(server.listRequests('GET /users/{id}/path')).toEqual([]);
});

test('positions are pushed only while the map is open', async () => {
  const { server } = await openTeamMap([]);
  await waitFor(() => expect(server.clientEvents).toEqual(['live:subscribe']));

  await pressButton('Profile');

  expect(server.clientEvents).toEqual(['live:subscribe', 'live:unsubscribe']);
});

test('the hardware back button closes the selected teammate and stays on the map', async () => {
  await openTeamMap([jonas]);
  await screen.findByText('Jonas Berg');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton(/Jonas Berg/);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});
