import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../test/actions.js';
import { injectFaults, respondWithStatus } from '../../../test/faults.js';
import { renderApp } from '../../../test/renderApp.js';

async function addTask({ isOnline = true, faults = [] }) {
  const app = await renderApp({ url: '/tasks' });
  injectFaults(app.adapters, '/tasks', faults);
  await app.setOnline(isOnline);
  await enterText('Add a task', 'Book van');
  await pressButton('Add task');
  return app;
}

beforeEach(() => jest.useFakeTimers());

test('a rejected change shows a toast and its reason, and Retry sends it', async () => {
  const { server } = await addTask({ faults: [respondWithStatus(422)] });
  expect(screen.getByText(/New task not sent: Book van/)).toBeOnTheScreen();
  await pressButton('Review');
  expect(screen.getByText(/Refused with 422/)).toBeOnTheScreen();

  await pressButton('Retry Book van');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(server.db.tasks.list()).toHaveLength(1);
});

test('Discard asks first, then deletes the change unsent', async () => {
  const { server } = await addTask({ faults: [respondWithStatus(422)] });
  await pressButton('Review');

  await pressButton('Discard Book van');
  expect(screen.getByText(/will be deleted from this device/)).toBeOnTheScreen();
  await pressButton('Discard for good');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(server.db.tasks.list()).toEqual([]);
});

test('Send now says when it could not send', async () => {
  const { restart } = await addTask({ isOnline: false });
  await restart('/sync');

  await pressButton('Send now');

  expect(screen.getByText(/Couldn’t send yet/)).toBeOnTheScreen();
  expect(screen.getByText('Book van')).toBeOnTheScreen();
});

test('signing out warns about unsent work', async () => {
  await addTask({ isOnline: false });
  await pressButton('Profile');

  await pressButton('Sign out');
  expect(screen.getByText('Sign out with 1 unsent change?')).toBeOnTheScreen();
  await pressButton('Sign out anyway');

  expect(await screen.findByText('Sign in to Daymark')).toBeOnTheScreen();
});

test('a deactivated user is told about their unsent work', async () => {
  const { server, user, setOnline } = await addTask({ isOnline: false });
  server.db.users.update(user.id, { active: false });

  await setOnline(true);

  expect(await screen.findByText(/deactivated.*still holds 1 unsent change/)).toBeOnTheScreen();
});

test('a deleted user is told that their unsent work cannot be sent', async () => {
  const { server, user, setOnline } = await addTask({ isOnline: false });
  server.db.users.update(user.id, { active: false, state: 'deleted' });

  await setOnline(true);

  expect(await screen.findByText(/deleted.*1 unsent change.*no longer be sent/)).toBeOnTheScreen();
});
