import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions.js';
import { HttpError } from '../../../../test/memoryServer.js';
import { renderApp } from '../../../../test/renderApp.js';

const LATITUDE_ERROR = 'Latitude 91 is out of range. It must be between -90 and 90.';
const FILE = { name: 'sites.csv', size: 120, formPart: new Blob(['Shop,Lat,Lng']) };
const SUMMARY = {
  columns: [
    { header: 'Shop', field: 'name', samples: ['Depot', 'Clinic'] },
    { header: 'Lat', field: 'lat', samples: ['51.4', '91'] },
    { header: 'Lng', field: 'lng', samples: ['-2.6'] },
  ],
  missingFields: [],
  rowCount: 2,
  counts: { new: 1, updated: 0, unchanged: 0, duplicate: 0, error: 1 },
  seriesCount: 0,
  rows: [
    {
      number: 2,
      status: 'new',
      name: 'Depot',
      lat: 51.4,
      lng: -2.6,
      messages: [],
      scheduleText: null,
    },
    { number: 3, status: 'error', name: 'Clinic', messages: [LATITUDE_ERROR], scheduleText: null },
  ],
};

async function chooseFile({ file = FILE, respondToPreview = () => SUMMARY } = {}) {
  const environment = await renderApp({ role: 'admin', url: '/admin/sites/import' });
  environment.adapters.documents.pickSpreadsheet.mockResolvedValue(file);
  environment.server.setRoute('POST /site-imports/preview', respondToPreview);
  environment.server.setRoute('POST /site-imports', () => SUMMARY);
  await pressButton('Choose a file');
  return environment;
}

test('the preview names the row and the cause, and nothing is imported until confirmed', async () => {
  const { server } = await chooseFile();

  await pressButton('Continue');

  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText(LATITUDE_ERROR)).toBeOnTheScreen();
  expect(server.listRequests('POST /site-imports')).toEqual([]);
});

test('the result counts the imported sites and lists the skipped rows', async () => {
  await chooseFile();

  await pressButton('Continue');
  await pressButton('Import 1 site');

  expect(await screen.findByText('1 site imported')).toBeOnTheScreen();
  expect(screen.getByText(LATITUDE_ERROR)).toBeOnTheScreen();
});

test('a missing column blocks Continue until it is chosen, and the import uses the choice', async () => {
  const [nameColumn, ...otherColumns] = SUMMARY.columns;
  const columns = [{ ...nameColumn, field: null }, ...otherColumns];
  const { server } = await chooseFile({
    respondToPreview: ({ body }) =>
      body.columnFields ? SUMMARY : { ...SUMMARY, columns, missingFields: ['name'] },
  });
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressButton(/Import Shop as/);
  await pressButton('Name', 'radio');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled());
  await pressButton('Continue');
  await pressButton('Import 1 site');

  expect(server.listRequests('POST /site-imports')[0].body.columnFields).toBe('name,lat,lng');
});

test('an unreadable file is explained', async () => {
  await chooseFile({
    respondToPreview() {
      throw new HttpError(422, 'invalid_input', 'This file has no sites in it.');
    },
  });

  expect(await screen.findByText('This file has no sites in it.')).toBeOnTheScreen();
});

test('a file over the limit is refused without being sent', async () => {
  const { server } = await chooseFile({ file: { ...FILE, size: 11 * 1024 * 1024 } });

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(server.listRequests('POST /site-imports/preview')).toEqual([]);
});

test('says that importing needs a connection while offline', async () => {
  const { setOnline } = await renderApp({ role: 'admin', url: '/admin/sites/import' });
  await screen.findByText('Import your list of sites');

  await setOnline(false);

  expect(await screen.findByText(/Changes here need a connection/)).toBeOnTheScreen();
});

test('an import that failed offline can be repeated', async () => {
  const { setOnline } = await chooseFile();
  await pressButton('Continue');
  await setOnline(false);
  await pressButton('Import 1 site');
  await screen.findByText(/Check your connection/);

  await setOnline(true);
  await pressButton('Import 1 site');

  expect(await screen.findByText('1 site imported')).toBeOnTheScreen();
});

test('the example file goes to the share sheet', async () => {
  const { server, adapters } = await renderApp({ role: 'admin', url: '/admin/sites/import' });
  server.setRoute('GET /site-imports/example', () => new Blob(['Name']));

  await pressButton('Download an example');

  expect(adapters.documents.save).toHaveBeenCalledWith(expect.any(Blob), 'sites-example.csv');
});
