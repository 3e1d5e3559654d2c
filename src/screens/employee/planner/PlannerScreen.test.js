import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions.js';
import { buildSite } from '../../../../test/factories/sites.js';
import { buildUser } from '../../../../test/factories/users.js';
import { buildVisit } from '../../../../test/factories/visits.js';
import { renderApp } from '../../../../test/renderApp.js';

const POSITION = { lat: 52.2, lng: 0.12 };
const user = buildUser();

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 10), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

function buildStop(name, hour, minute = 0) {
  const scheduledStart = new Date(2027, 0, 12, hour, minute).toJSON();
  return buildVisit({ assigneeId: user.id, site: buildSite({ name }), scheduledStart });
}

const STOPS = [buildStop('Pharmacy', 11), buildStop('Clinic', 13), buildStop('Depot', 15)];

async function openPlanner({ visits = STOPS, position = POSITION, url = '/planner' } = {}) {
  const app = await renderApp({ user, url, records: { visits } });
  if (position) {
    await act(async () => app.adapters.location.emitFix(position));
  }
  return app;
}

test('acceptance check 11: each leg shows kilometres and minutes', async () => {
  await openPlanner();

  expect(await screen.findByText('11:00 · 2.4 km · 8 min')).toBeOnTheScreen();
  expect(screen.getByText('13:00 · 4.8 km · 16 min')).toBeOnTheScreen();
  expect(screen.getByText('15:00 · 7.2 km · 24 min')).toBeOnTheScreen();
  expect(screen.getByText('3 stops · 14.4 km · 48 min')).toBeOnTheScreen();
});

test('acceptance check 11: Navigate hands the destination to the navigation app', async () => {
  const { adapters } = await openPlanner();

  await pressButton('Navigate to Clinic');

  expect(adapters.links.openDirections).toHaveBeenCalledWith(
    expect.objectContaining({ lat: STOPS[1].site.lat, lng: STOPS[1].site.lng, name: 'Clinic' }),
  );
});

test('without a position the route starts at the first visit', async () => {
  await openPlanner({ position: null });

  expect(await screen.findByText('Estimated from the first visit · on time')).toBeOnTheScreen();
});

test('the route follows the device', async () => {
  const { adapters, server } = await openPlanner();
  await screen.findByText(/from your position/);

  await act(async () => adapters.location.emitFix({ ...POSITION, lat: 52.21 }));

  const listOrigins = () => server.requests.map(({ body }) => body?.origin);
  await waitFor(() => expect(listOrigins()).toContainEqual({ ...POSITION, lat: 52.21 }));
});

test('a stop that cannot be reached in time has a warning', async () => {
  await openPlanner({ visits: [buildStop('Pharmacy', 10, 2)] });

  expect(await screen.findByText('Arrives 6 min late')).toBeOnTheScreen();
});

test('offline the list stays, without legs', async () => {
  const { setOnline } = await openPlanner();
  await screen.findByText(/from your position/);

  await setOnline(false);

  expect(screen.getByText('Routes unavailable offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Navigate to Depot' })).toBeEnabled();
  expect(screen.queryByText(/km/)).toBeNull();
});

test('a day without open visits has an empty state', async () => {
  await openPlanner({ visits: [] });

  expect(await screen.findByText('No visits left today')).toBeOnTheScreen();
});

test('the next-visit card on Today shows its leg', async () => {
  await openPlanner({ url: '/today' });

  expect(await screen.findByText(/2\.4 km · about 8 min/)).toBeOnTheScreen();
});
