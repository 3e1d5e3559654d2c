import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../test/actions.js';
import { MEMORY_SERVER_PASSWORD } from '../../../test/memoryServer.js';
import { renderApp } from '../../../test/renderApp.js';

async function changePassword(currentPassword) {
  await pressButton('Change password');
  await enterText('Current password', currentPassword);
  await enterText('New password', 'three plain words');
  await pressButton('Save password');
}

test('changing the password returns to Profile', async () => {
  await renderApp({ url: '/profile' });

  await changePassword(MEMORY_SERVER_PASSWORD);

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Current password')).toBeNull();
});

test('a wrong current password is reported and the new one is kept', async () => {
  await renderApp({ url: '/profile' });

  await changePassword('wrong password');

  expect(await screen.findByText('This isn’t your current password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('three plain words');
});

test('the privacy page states the organization’s retention period', async () => {
  await renderApp({ url: '/profile', organization: { pingRetentionDays: 45 } });

  await pressButton('Who can see what');

  expect(await screen.findByText(/Positions are deleted after 45 days/)).toBeOnTheScreen();
});

test('a deletion request can be sent and withdrawn', async () => {
  const { server, user } = await renderApp({ url: '/profile' });

  await pressButton('Request deletion of my data');
  await pressButton('Send request');
  expect(server.db.users.get(user.id).deletionRequestedAt).not.toBeNull();

  await pressButton(/^Withdraw deletion request/);
  await pressButton('Withdraw');
  expect(server.db.users.get(user.id).deletionRequestedAt).toBeNull();
});
