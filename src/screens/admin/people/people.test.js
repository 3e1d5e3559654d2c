import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/actions.js';
import { buildUser } from '../../../../test/factories/users.js';
import { buildVisit } from '../../../../test/factories/visits.js';
import { HttpError } from '../../../../test/memoryServer.js';
import { DESKTOP_WIDTH, PHONE_WIDTH, renderApp } from '../../../../test/renderApp.js';
import { createId } from '../../../utils/ids.js';

const jonas = buildUser({ name: 'Jonas Berg' });
const priya = buildUser({ name: 'Priya Nair', state: 'invited' });
const visit = buildVisit({ assigneeId: jonas.id });

function openPeople(path = '', { records, ...options } = {}) {
  return renderApp({
    role: 'admin',
    url: `/admin/people${path}`,
    records: { users: [jonas, priya], ...records },
    ...options,
  });
}

async function chooseAction(label) {
  await pressButton('More actions');
  await pressButton(label, 'menuitem');
}

test.each([PHONE_WIDTH, DESKTOP_WIDTH])('the state filter applies at width %d', async (width) => {
  await openPeople('', { width });
  await screen.findByText('Jonas Berg');

  await pressButton(/^Invited/, 'radio');

  await waitFor(() => expect(screen.queryByText('Jonas Berg')).not.toBeOnTheScreen());
  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
});

test('a refused address stays in the field with its reason', async () => {
  const { server } = await openPeople();
  await pressButton('Invite');

  await enterText('E-mail addresses', 'Luis Ortega <luis@example.com>; hana@exmaple.com');
  await pressButton('Send 2 invitations');

  expect(await screen.findByText('Not an address of your organization.')).toBeOnTheScreen();
  expect(screen.getByText('1 person invited')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail addresses')).toHaveDisplayValue('hana@exmaple.com');
  expect(server.db.users.list().map(({ name }) => name)).toContain('Luis Ortega');
});

test('an invitation can be resent', async () => {
  const { server } = await openPeople(`/${priya.id}`);

  await pressButton('Resend');

  expect(await screen.findByText(/A new invitation is on its way/)).toBeOnTheScreen();
  expect(server.listRequests('POST /users/{id}/invitation')).toHaveLength(1);
});

test('revoking an invitation returns to a list without the person', async () => {
  await openPeople(`/${priya.id}`);

  await chooseAction('Revoke invitation');
  await pressButton('Revoke');

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Priya Nair')).not.toBeOnTheScreen());
});

test('a role change sends only the role', async () => {
  const { server } = await openPeople(`/${jonas.id}`);

  await pressButton('Name and role');
  await pressButton('Admin', 'radio');
  await pressButton('Save');

  const [{ body }] = server.listRequests('PATCH /users/{id}');
  expect(body).toEqual({ updatedAt: jonas.updatedAt, role: 'admin' });
});

test('making someone an admin warns about their open visits', async () => {
  await openPeople(`/${jonas.id}`, { records: { visits: [visit] } });
  await pressButton('Name and role');

  await pressButton('Admin', 'radio');

  expect(screen.getByText(/^Admins can’t carry out visits/)).toBeOnTheScreen();
});

test('deactivation waits for a choice about the open visits', async () => {
  const { server } = await openPeople(`/${jonas.id}`, { records: { visits: [visit] } });
  await chooseAction('Deactivate');

  await pressButton('Deactivate');
  expect(screen.getByText('Choose who takes over the visits')).toBeOnTheScreen();
  await pressButton(/^Reassign to/);
  await pressButton(/^Priya Nair/);
  await pressButton('Deactivate');

  const requests = server.listRequests('POST /users/{id}/deactivation');
  expect(requests.map(({ body }) => body.assigneeId)).toEqual([priya.id]);
  expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
});

test('a visit that the deletion could not cancel is named', async () => {
  const { server } = await openPeople(`/${jonas.id}`, { records: { visits: [visit] } });
  const failure = { id: visit.id, siteName: 'Depot', scheduledStart: null, code: 'visit_started' };
  server.setRoute('POST /users/{id}/deletion', () => ({
    changedIds: [],
    failures: [{ ...failure, message: 'This visit has started.' }],
  }));

  await chooseAction('Delete account');
  await pressButton('Cancel them', 'radio');
  await pressButton('Delete for good');

  expect(await screen.findByText('This visit has started.')).toBeOnTheScreen();
  expect(server.listRequests('POST /users/{id}/deletion')[0].body.shouldCancelVisits).toBe(true);
});

test('a refused deactivation shows the reason', async () => {
  const { server } = await openPeople(`/${jonas.id}`);
  server.setRoute('POST /users/{id}/deactivation', () => {
    throw new HttpError(409, 'last_admin', 'Daymark needs one active admin.');
  });

  await chooseAction('Deactivate');
  await pressButton('Deactivate');

  expect(await screen.findByText('Daymark needs one active admin.')).toBeOnTheScreen();
});

test('a device leaves the list when it is signed out', async () => {
  const device = {
    id: createId(),
    platform: 'android',
    deviceName: 'Pixel 9',
    osVersion: '16',
    appVersion: '1.0.0',
    lastUsedAt: new Date().toJSON(),
  };
  await openPeople(`/${jonas.id}`, { records: { devices: [device] } });

  await pressButton('Sign out Pixel 9');
  await pressButton('Sign out device');

  expect(await screen.findByText('Not signed in anywhere')).toBeOnTheScreen();
});
