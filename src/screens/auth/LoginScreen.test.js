import { act, fireEvent, screen } from '@testing-library/react-native';

import { expireSession, pressButton, signInAs } from '../../../test/actions.js';
import { buildUser } from '../../../test/factories/users.js';
import { MEMORY_SERVER_PASSWORD } from '../../../test/memoryServer.js';
import { renderApp } from '../../../test/renderApp.js';

beforeEach(() => jest.useFakeTimers());

test('acceptance check 1: an account outside the organization is refused and loads no data', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await signInAs({ email: 'someone@elsewhere.test' });

  expect(await screen.findByText('This account is not authorized')).toBeOnTheScreen();
  expect(server.requests.map(({ path }) => path)).toEqual(['/auth/login']);
});

test('a wrong password is reported and the e-mail is kept', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await signInAs(user, 'wrong password');

  expect(await screen.findByText('Incorrect e-mail or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('Company e-mail')).toHaveDisplayValue(user.email);
});

test('empty fields are reported without a request', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await pressButton('Sign in');

  expect(screen.getByText('Enter your company e-mail')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('signing in without a connection says so', async () => {
  const { user, setOnline } = await renderApp({ isSignedIn: false });
  await setOnline(false);

  await signInAs(user);

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('the keyboard submits the form with the device details', async () => {
  const { user, server } = await renderApp({ isSignedIn: false, url: '/profile' });
  fireEvent.changeText(await screen.findByLabelText('Company e-mail'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), MEMORY_SERVER_PASSWORD);

  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
  expect(server.requests[0].body.device).toMatchObject({ name: 'Test phone' });
});

test('after the session expires, signing in returns to the same screen', async () => {
  const app = await renderApp({ url: '/sync' });
  await screen.findByText('Everything is sent');
  await expireSession(app.server);
  await screen.findByText(/Your session ended/);

  await signInAs(app.user);

  expect(await screen.findByRole('heading', { name: 'Sync' })).toBeOnTheScreen();
});

test('another user does not return to the screen of the expired session', async () => {
  const colleague = buildUser({ name: 'Jonas Berg' });
  const app = await renderApp({ url: '/sync', records: { users: [colleague] } });
  await screen.findByText('Everything is sent');
  await expireSession(app.server);

  await signInAs(colleague);

  expect(screen.queryByText('Sign in to Daymark')).toBeNull();
  expect(screen.queryByRole('heading', { name: 'Sync' })).toBeNull();
});
