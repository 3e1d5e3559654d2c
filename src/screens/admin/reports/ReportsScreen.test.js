import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions.js';
import { buildNamedRates, buildReportSummary } from '../../../../test/factories/reports.js';
import { HttpError } from '../../../../test/memoryServer.js';
import { DESKTOP_WIDTH, renderApp } from '../../../../test/renderApp.js';

const RANGE = { from: '2026-03-01', to: '2026-03-07' };
const maya = buildNamedRates();
const days = [
  { date: '2026-03-02', distanceM: 1200 },
  { date: '2026-03-03', distanceM: 3400 },
];
const records = {
  reportSummaries: [buildReportSummary()],
  personRates: [maya],
  siteRates: [buildNamedRates({ name: 'Harbour Clinic', address: '7 Quay Parade' })],
  personDistances: [{ id: maya.id, name: maya.name, distanceM: 4600, days }],
};

function openReports({ view = 'summary', ...options } = {}) {
  const url = `/admin/reports?from=${RANGE.from}&to=${RANGE.to}&view=${view}`;
  return renderApp({ role: 'admin', url, records, ...options });
}

async function expectLastQuery(server, route, expected) {
  await waitFor(() => expect(server.listRequests(route).at(-1)?.query).toMatchObject(expected));
}

test('the summary shows the rates of the range in the URL, with their definitions', async () => {
  const { server } = await openReports({ width: DESKTOP_WIDTH });

  expect(await screen.findByText('6 of 8 arrivals')).toBeOnTheScreen();
  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 Mar: 8 Completed, 2 Not done, 1 To come')).toBeOnTheScreen();
  expect(screen.getByText(/no later than 15 minutes/)).toBeOnTheScreen();
  await expectLastQuery(server, 'GET /reports/summary', RANGE);
});

test('a range without visits says what to do', async () => {
  const reportSummaries = [buildReportSummary({ dueCount: 0, upcomingCount: 0 })];
  await openReports({ records: { reportSummaries } });

  expect(await screen.findByText('No visits on these dates')).toBeOnTheScreen();
});

test('a range of more than 366 days cannot be applied', async () => {
  await openReports();
  fireEvent.press(await screen.findByRole('button', { name: /^Dates/ }));

  fireEvent(screen.getByLabelText('Last day'), 'change', new Date(2027, 2, 2));

  expect(screen.getByText('Choose at most 366 days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a site opens its visits in the same range', async () => {
  const { server } = await openReports({ view: 'sites' });

  await pressButton(/Harbour Clinic/);

  await expectLastQuery(server, 'GET /visits', {
    siteId: records.siteRates[0].id,
    from: new Date(2026, 2, 1).toJSON(),
  });
});

test('a phone sorts people from a menu', async () => {
  const { server } = await openReports({ view: 'people' });

  await pressButton('Sort');
  await pressButton('Highest mismatch rate first', 'radio');

  await expectLastQuery(server, 'GET /reports/people', { sort: '-mismatchRate' });
});

test('a day of a person’s distances opens its activity', async () => {
  const { server } = await openReports({ view: 'distances' });

  await pressButton(/Maya Okafor/);
  await pressButton(/3\.4 km/);

  await expectLastQuery(server, 'GET /users/{id}/path', { date: '2026-03-03' });
});

test('an export goes to the share sheet, named after its range', async () => {
  const { adapters } = await openReports();

  await pressButton('Export CSV');
  await pressButton(/Answers/, 'menuitem');

  await waitFor(() =>
    expect(adapters.documents.save).toHaveBeenCalledWith(
      expect.any(Blob),
      'answers-2026-03-01-to-2026-03-07.csv',
    ),
  );
});

test('a failed export is reported and saves nothing', async () => {
  const { adapters, server } = await openReports();
  server.setRoute('GET /exports/visits', () => {
    throw new HttpError(503, 'unavailable', 'Daymark is busy.');
  });

  await pressButton('Export CSV');
  await pressButton(/Visits/, 'menuitem');

  expect(await screen.findByText('Daymark is busy.')).toBeOnTheScreen();
  expect(adapters.documents.save).not.toHaveBeenCalled();
});
