import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, addHours } from 'date-fns';

import { pressButton } from '../../../test/actions.js';
import { renderApp } from '../../../test/renderApp.js';

async function setSwitch(isOn) {
  // Testing Library gives Android's switch no role.
  const control = await screen.findByLabelText('Location sharing');
  await act(async () => fireEvent(control, 'valueChange', isOn));
}

async function openProfileAndShare(options) {
  const app = await renderApp({ url: '/profile', ...options });
  await setSwitch(true);
  await pressButton('Turn on sharing');
  return app;
}

test('the explanation comes before the system prompt', async () => {
  const { adapters } = await renderApp({
    url: '/profile',
    organization: { pingRetentionDays: 30 },
  });
  adapters.location.permission = 'undetermined';

  await setSwitch(true);

  expect(await screen.findByText(/deleted after 30 days/)).toBeOnTheScreen();
  expect(adapters.location.permission).toBe('undetermined');
});

test('declining the explanation leaves sharing off', async () => {
  const { adapters } = await renderApp({ url: '/profile' });
  await setSwitch(true);

  await pressButton('Not now');

  expect(screen.getByText('Off')).toBeOnTheScreen();
  expect(adapters.location.countWatchers()).toBe(0);
});

test('turning sharing on shows when it ends and uploads the position', async () => {
  const { adapters, server } = await openProfileAndShare();
  expect(await screen.findByText(/^Sharing until \d/)).toBeOnTheScreen();

  await act(async () => adapters.location.emitFix({ lat: 40.7, lng: -74 }));

  await waitFor(() => expect(server.db.pings.list()).toMatchObject([{ lat: 40.7, lng: -74 }]));
});

test('pausing works offline and survives a restart', async () => {
  const { setOnline, restart } = await openProfileAndShare();
  await setOnline(false);

  await setSwitch(false);
  await restart();

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

test('outside working hours it says when sharing resumes', async () => {
  const start = addDays(Date.now(), 1);
  const workingPeriods = [{ start: start.toJSON(), end: addHours(start, 8).toJSON() }];

  await openProfileAndShare({ organization: { workingPeriods } });

  expect(await screen.findByText(/Outside working hours. Resumes tomorrow at/)).toBeOnTheScreen();
});

test('a denied permission leads to the settings', async () => {
  const { adapters } = await openProfileAndShare({
    arrange: ({ adapters: { location } }) => Object.assign(location, { permission: 'denied' }),
  });
  expect(await screen.findByText('Permission needed')).toBeOnTheScreen();

  await pressButton('Allow');

  expect(adapters.location.openSettings).toHaveBeenCalledTimes(1);
});

test('a device with location switched off says so', async () => {
  const { adapters } = await openProfileAndShare();

  await act(async () => adapters.location.emitError('servicesOff'));

  expect(await screen.findByText('Location is off on this device')).toBeOnTheScreen();
});

test('signing out stops the watch and the background service', async () => {
  const { adapters } = await openProfileAndShare();
  await screen.findByText(/^Sharing until/);

  await pressButton('Sign out');

  await waitFor(() => expect(adapters.backgroundTracking.stop).toHaveBeenCalledTimes(1));
  expect(adapters.location.countWatchers()).toBe(0);
});
