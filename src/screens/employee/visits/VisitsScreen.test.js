import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { pressButton } from '../../../../test/actions.js';
import { buildSite } from '../../../../test/factories/sites.js';
import { buildTemplate } from '../../../../test/factories/templates.js';
import { buildUser } from '../../../../test/factories/users.js';
import { buildVisit } from '../../../../test/factories/visits.js';
import { renderApp } from '../../../../test/renderApp.js';

const user = buildUser();

function buildOwnVisit(name, dayOffset, overrides) {
  const scheduledStart = addDays(new Date(), dayOffset).toJSON();
  return buildVisit({
    assigneeId: user.id,
    site: buildSite({ name }),
    scheduledStart,
    ...overrides,
  });
}

function renderWithDefaultTemplate(url) {
  const records = {
    sites: [buildSite()],
    templates: [buildTemplate({ isDefault: true, version: 3 })],
  };
  return renderApp({ url, records });
}

test('groups the next 14 days by date', async () => {
  const visits = [-1, 1, 14, 15].map((dayOffset) => buildOwnVisit(`Day ${dayOffset}`, dayOffset));
  await renderApp({ user, url: '/visits', records: { visits } });

  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^Day /).map((name) => name.props.children)).toEqual([
    'Day 1',
    'Day 14',
  ]);
});

test('filters by status until the filter is cleared', async () => {
  const visits = [buildOwnVisit('Quay Fuel', 1)];
  await renderApp({ user, url: '/visits?status=completed', records: { visits } });

  await pressButton('Clear filters');

  expect(await screen.findByText('Quay Fuel')).toBeOnTheScreen();
});

test('counts a mismatch as verified in the filter', async () => {
  const visits = [
    buildOwnVisit('Quay Fuel', 1, { status: 'verified', mismatch: true }),
    buildOwnVisit('Corner Grocer', 1),
  ];
  await renderApp({ user, url: '/visits?status=verified', records: { visits } });

  expect(await screen.findByText('Quay Fuel')).toBeOnTheScreen();
  expect(screen.queryByText('Corner Grocer')).not.toBeOnTheScreen();
});

test('plans a visit offline with the default template version that the device holds', async () => {
  const { server, adapters, setOnline, restart } = await renderWithDefaultTemplate('/visits');
  await waitFor(() =>
    expect([...adapters.storage.values.keys()].join()).toMatch('templateVersions'),
  );
  await setOnline(false);
  await restart();

  await pressButton('Plan a visit');
  await pressButton(/Site/);
  await pressButton(/Riverside Pharmacy/);
  fireEvent(screen.getByLabelText('Date'), 'change', addDays(new Date(), 1));
  await pressButton('Add visit');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();

  await setOnline(true);
  await waitFor(() => expect(server.db.visits.list()).toMatchObject([{ templateVersion: 3 }]));
});

test('refuses a visit without a site or outside the listed days', async () => {
  await renderWithDefaultTemplate('/visits/new');

  fireEvent(await screen.findByLabelText('Date'), 'change', addDays(new Date(), -1));
  await pressButton('Add visit');

  expect(await screen.findByRole('alert', { name: 'Choose a site' })).toBeOnTheScreen();
  expect(screen.getByText('Choose today or one of the next 14 days')).toBeOnTheScreen();
});

test('the form lists the visits that are already planned on the chosen day', async () => {
  const visits = [buildOwnVisit('Quay Fuel', 1), buildOwnVisit('Corner Grocer', 2)];
  const templates = [buildTemplate({ isDefault: true })];
  await renderApp({ user, url: '/visits/new', records: { visits, templates } });

  fireEvent(await screen.findByLabelText('Date'), 'change', addDays(new Date(), 1));

  expect(await screen.findByText('Quay Fuel')).toBeOnTheScreen();
  expect(screen.queryByText('Corner Grocer')).not.toBeOnTheScreen();
});

test('explains that planning needs a default checklist', async () => {
  await renderApp({ url: '/visits/new' });

  expect(await screen.findByText('You can’t plan visits yet')).toBeOnTheScreen();
});
