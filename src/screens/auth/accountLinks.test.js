import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../test/actions.js';
import { buildUser } from '../../../test/factories/users.js';
import { renderApp } from '../../../test/renderApp.js';

const PASSWORD = ' three plain words ';
const invitee = buildUser({ name: 'Jonas Berg', state: 'invited' });

function openLink(path, { link, ...options } = {}) {
  const links = [{ id: 'secret', userId: invitee.id, ...link }];
  const records = { users: [invitee], links };
  return renderApp({ isSignedIn: false, url: `${path}?code=secret`, records, ...options });
}

test('acceptance check 2: Forgot password sends the address and confirms neutrally', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await pressButton('Forgot password');

  await enterText('Company e-mail', ' nobody@example.com ');
  await pressButton('Send reset link');

  expect(await screen.findByText(/^If nobody@example.com has an account/)).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/forgot')[0].body).toEqual({ email: 'nobody@example.com' });
});

test('a reset request that was not sent shows no confirmation', async () => {
  const { setOnline } = await renderApp({ isSignedIn: false, url: '/forgot-password' });
  await setOnline(false);

  await enterText('Company e-mail', 'maya@example.com');
  await pressButton('Send reset link');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Check your e-mail')).toBeNull();
});

test('accepting an invitation sends the name and the untrimmed password, and signs in', async () => {
  const { server } = await openLink('/accept-invitation');

  await enterText('Your name', 'Jonas Bergström');
  await enterText('Password', PASSWORD);
  await pressButton('Join');

  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/accept-invitation')[0].body).toMatchObject({
    code: 'secret',
    name: 'Jonas Bergström',
    password: PASSWORD,
  });
});

test('a short password is reported without a request', async () => {
  const { server } = await openLink('/reset-password');

  await enterText('New password', '😀😀😀😀😀');
  await pressButton('Save and sign in');

  expect(screen.getByText('Use at least 10 characters')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/reset')).toEqual([]);
});

test.each([
  ['/accept-invitation', { isUsed: true }, 'You’ve already joined'],
  ['/accept-invitation', { id: 'other' }, 'This invitation has expired'],
  ['/reset-password', { isUsed: true }, 'This link has been used'],
  ['/reset-password', { id: 'other' }, 'This link has expired'],
])('%s with the link %j shows "%s"', async (path, link, title) => {
  await openLink(path, { link });

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a link that expires while its form is open leads to a new request', async () => {
  const { server } = await openLink('/reset-password');
  await enterText('New password', PASSWORD);
  server.db.links.remove('secret');

  await pressButton('Save and sign in');
  await pressButton('Get a new link');

  expect(await screen.findByText('Forgot your password?')).toBeOnTheScreen();
});

test('a link used on a colleague’s device ends the colleague’s session', async () => {
  const { server, user } = await openLink('/accept-invitation', { isSignedIn: true });
  expect(await screen.findByText(`${user.name} is signed in here.`)).toBeOnTheScreen();

  await enterText('Password', PASSWORD);
  await pressButton('Join');

  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
  expect(server.db.sessions.list().map(({ userId }) => userId)).toEqual([invitee.id]);
});

test('a deactivated user is told why and how much work is unsent', async () => {
  const { server, user, setOnline } = await renderApp({ url: '/tasks' });
  await setOnline(false);
  await enterText('Add a task', 'Book van service');
  await act(async () => fireEvent(screen.getByLabelText('Add a task'), 'submitEditing'));
  server.db.users.update(user.id, { active: false });

  await setOnline(true);

  expect(await screen.findByText(/deactivated.*still holds 1 unsent change/)).toBeOnTheScreen();
});
