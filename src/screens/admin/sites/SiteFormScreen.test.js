import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/actions.js';
import { buildSite } from '../../../../test/factories/sites.js';
import { renderApp } from '../../../../test/renderApp.js';

const site = buildSite({ lat: 52.1234567 });

function renderForm(siteId) {
  return renderApp({
    role: 'admin',
    url: siteId ? `/admin/sites/edit?siteId=${siteId}` : '/admin/sites/edit',
    records: { sites: [site] },
    organization: { mapboxToken: 'pk.test' },
  });
}

test('adds a site from a pasted maps link', async () => {
  const { server } = await renderForm();

  await enterText('Name', ' Harbour Clinic ');
  await enterText('Position', 'https://www.google.com/maps/@51.4486,-2.6042,17z');
  await pressButton('300 m', 'radio');
  await pressButton('Save site');

  expect(await screen.findByText('Harbour Clinic added')).toBeOnTheScreen();
  expect(server.db.sites.list()[1]).toMatchObject({ lat: 51.4486, lng: -2.6042, radiusM: 300 });
});

test('shows each error at its field and saves nothing', async () => {
  const { server } = await renderForm();

  await enterText('Position', '91, 0');
  await enterText('Radius', '5');
  await pressButton('Save site');

  expect(screen.getByText('Enter the site’s name')).toBeOnTheScreen();
  expect(screen.getByText(/latitude comes first/)).toBeOnTheScreen();
  expect(screen.getByText('Enter 10 to 5,000 metres')).toBeOnTheScreen();
  expect(server.listRequests('POST /sites')).toEqual([]);
});

test('places the pin where the map is pressed', async () => {
  await renderForm();
  const layout = { width: 390, height: 260 };
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  const map = await screen.findByTestId('map');

  await act(async () => map.props.onPress({ lat: 51.44861234, lng: -2.6 }));

  expect(screen.getByLabelText('Position')).toHaveDisplayValue('51.448612, -2.6');
});

test('places the pin at the current position and states its accuracy', async () => {
  const { adapters } = await renderForm();
  adapters.location.emitFix({ lat: 51.45, lng: -2.59, accuracyM: 12 });

  await pressButton('Use my current position');

  expect(await screen.findByText('Your position, accurate to 12 m.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Position')).toHaveDisplayValue('51.45, -2.59');
});

test('explains a denied location permission', async () => {
  const { adapters } = await renderForm();
  adapters.location.permission = 'denied';

  await pressButton('Use my current position');

  expect(await screen.findByText(/isn’t allowed to use your location/)).toBeOnTheScreen();
});

test('sends only the edited fields, so a renamed site keeps its exact pin', async () => {
  const { server } = await renderForm(site.id);

  await enterText('Name', 'Riverside Chemist');
  await pressButton('Save site');

  const [request] = server.listRequests('PATCH /sites/{id}');
  expect(request.body).toEqual({ name: 'Riverside Chemist', updatedAt: site.updatedAt });
});

test('warns of another admin’s edit, then keeps both changes', async () => {
  const { server } = await renderForm(site.id);
  await enterText('Name', 'Riverside Chemist');
  server.db.sites.update(site.id, { radiusM: 400, updatedAt: '2026-01-06T08:00:00Z' });

  await pressButton('Save site');
  await screen.findByText(/Someone else has just changed this site/);
  await pressButton('Save site');

  await screen.findByText('Riverside Chemist saved');
  expect(server.db.sites.get(site.id)).toMatchObject({ name: 'Riverside Chemist', radiusM: 400 });
});

test('keeps the entries when saving fails offline', async () => {
  const { setOnline } = await renderForm(site.id);
  await enterText('Name', 'Riverside Chemist');
  await setOnline(false);

  await pressButton('Save site');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Riverside Chemist');
});
