import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/actions.js';
import { renderApp } from '../../../../test/renderApp.js';

const RETENTION_LABEL = 'Keep travel paths for';

async function renderSettings(organization) {
  const app = await renderApp({ role: 'admin', url: '/admin/settings', organization });
  await screen.findByLabelText('Name');
  const { organization: collection } = app.server.db;
  return {
    ...app,
    getStored: () => collection.list()[0],
    changeAsOtherAdmin: (changes) =>
      collection.put({ ...collection.list()[0], ...changes, updatedAt: '2026-02-01T08:00:00Z' }),
  };
}

test('saves only the edited fields', async () => {
  const { server, getStored } = await renderSettings();
  const { updatedAt } = getStored();

  await enterText('Name', ' Quay Services ');
  await pressButton('Saturday', 'checkbox');
  await pressButton('Save settings');

  expect(await screen.findByText('Settings saved')).toBeOnTheScreen();
  expect(server.listRequests('PATCH /organization')[0].body).toEqual({
    name: 'Quay Services',
    workingDays: [1, 2, 3, 4, 5, 6],
    updatedAt,
  });
});

test('finds a time zone by its city', async () => {
  const { getStored } = await renderSettings();

  await pressButton(/Time zone/);
  await enterText('Search', 'new york');
  await waitFor(() => expect(screen.queryByText('Europe / London')).not.toBeOnTheScreen());
  await pressButton('America / New York');
  await pressButton('Save settings');

  await waitFor(() => expect(getStored().timeZone).toBe('America/New_York'));
});

test('shows each invalid value at its field and saves nothing', async () => {
  const { server } = await renderSettings({ workingDays: [1] });

  await pressButton('Monday', 'checkbox');
  await enterText(RETENTION_LABEL, '1.5');
  await pressButton('Save settings');

  expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 1 to 3650')).toBeOnTheScreen();
  expect(server.listRequests('PATCH /organization')).toEqual([]);
});

test('asks before shortening the retention period', async () => {
  const { getStored } = await renderSettings();

  await enterText(RETENTION_LABEL, '30');
  await pressButton('Save settings');
  expect(getStored().pingRetentionDays).toBe(90);
  await pressButton('Shorten and save');

  await waitFor(() => expect(getStored().pingRetentionDays).toBe(30));
});

test('explains overnight hours', async () => {
  await renderSettings({ workStart: '22:00', workEnd: '06:00' });

  expect(screen.getByText(/ends on the next day/)).toBeOnTheScreen();
});

test("an unedited form follows another admin's change", async () => {
  const { changeAsOtherAdmin, pushEvent } = await renderSettings();

  changeAsOtherAdmin({ name: 'Quay Services' });
  await pushEvent('changed', { resource: 'organization' });

  expect(await screen.findByDisplayValue('Quay Services')).toBeOnTheScreen();
});

test("warns about another admin's change, then keeps both", async () => {
  const { changeAsOtherAdmin, getStored } = await renderSettings();
  await enterText('Name', 'Quay Services');
  changeAsOtherAdmin({ pingRetentionDays: 120 });

  await pressButton('Save settings');
  await screen.findByText(/Someone else has just changed the settings/);
  await pressButton('Save settings');

  expect(await screen.findByDisplayValue('120')).toBeOnTheScreen();
  expect(getStored()).toMatchObject({ name: 'Quay Services', pingRetentionDays: 120 });
});
