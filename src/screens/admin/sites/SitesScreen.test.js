import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/actions.js';
import { buildSite } from '../../../../test/factories/sites.js';
import { buildVisit } from '../../../../test/factories/visits.js';
import { DESKTOP_WIDTH, renderApp } from '../../../../test/renderApp.js';

const pharmacy = buildSite({ contactName: 'Dana Whitfield', contactPhone: '0117 496 0123' });
const clinic = buildSite({ name: 'Harbour Clinic', address: '7 Quay Parade' });

function renderSites({
  sites = [pharmacy, clinic],
  visits = [],
  url = '/admin/sites',
  width,
} = {}) {
  return renderApp({ role: 'admin', url, width, records: { sites, visits } });
}

describe('the list', () => {
  test('offers the import when there are no sites', async () => {
    await renderSites({ sites: [] });

    await pressButton('Import a spreadsheet');

    expect(await screen.findByText('Import your list of sites')).toBeOnTheScreen();
  });

  test('narrows to the search', async () => {
    await renderSites();

    await enterText('Search name, address or ID', 'harbour');

    expect(await screen.findByText('1 site')).toBeOnTheScreen();
    expect(screen.queryByText(pharmacy.name)).not.toBeOnTheScreen();
  });

  test('gives way to the map on a phone', async () => {
    await renderSites();

    await pressButton('Show map');

    expect(await screen.findByTestId('map-frame')).toBeOnTheScreen();
    expect(screen.queryByText(pharmacy.name)).not.toBeOnTheScreen();
  });

  test('is a table beside the map on a desktop', async () => {
    await renderSites({ width: DESKTOP_WIDTH });

    expect(await screen.findByText('Next visit')).toBeOnTheScreen();
    expect(await screen.findByTestId('map-frame')).toBeOnTheScreen();
  });
});

describe('one site', () => {
  const url = `/admin/sites/${pharmacy.id}`;

  test('lists its earlier visits', async () => {
    const scheduledStart = '2026-01-05T09:00:00Z';
    await renderSites({ url, visits: [buildVisit({ site: pharmacy, scheduledStart })] });

    expect(await screen.findByText('Maya Okafor · Store check')).toBeOnTheScreen();
    expect(screen.getByText('No visits planned')).toBeOnTheScreen();
  });

  test('calls its contact', async () => {
    const { adapters } = await renderSites({ url });

    await pressButton(/Dana Whitfield/);

    expect(adapters.links.openDialer).toHaveBeenCalledWith('0117 496 0123');
  });

  test('is archived after a confirmation, and can be restored', async () => {
    const { server } = await renderSites({ url });

    await pressButton('More actions');
    await pressButton('Archive', 'menuitem');
    await pressButton('Archive');
    expect(await screen.findByText(/Archived on/)).toBeOnTheScreen();

    await pressButton('Restore site');
    await waitFor(() => expect(server.db.sites.get(pharmacy.id).archivedAt).toBeNull());
  });
});
