import { screen, waitFor } from '@testing-library/react-native';
import { addDays, startOfToday } from 'date-fns';

import { pressButton } from '../../../../test/actions.js';
import {
  buildPlannedVisit,
  CLINIC,
  enterDate,
  GROCER,
  MAYA,
  renderPlanning,
} from '../../../../test/planning.js';
import { DESKTOP_WIDTH, PHONE_WIDTH } from '../../../../test/renderApp.js';

const VISITS_URL = '/admin/visits';
const records = { visits: [buildPlannedVisit(CLINIC, 9), buildPlannedVisit(GROCER, 11)] };

const getLastQuery = (server) => server.listRequests('GET /visits').at(-1).query;

test.each([PHONE_WIDTH, DESKTOP_WIDTH])(
  'at a width of %d, ticking a visit offers the bulk actions',
  async (width) => {
    await renderPlanning({ url: VISITS_URL, records, width });

    await pressButton('Select Corner Grocer', 'checkbox');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reassign' })).toBeEnabled();
  },
);

test('Select all selects every loaded visit', async () => {
  await renderPlanning({ url: VISITS_URL, records, width: DESKTOP_WIDTH });

  await pressButton('Select all', 'checkbox');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('the list starts today by default', async () => {
  const { server } = await renderPlanning({ url: VISITS_URL });

  await screen.findByText('No upcoming visits');

  expect(getLastQuery(server).from).toBe(startOfToday().toISOString());
});

test('the filters in the URL are sent with a half-open range of local days', async () => {
  const url = `${VISITS_URL}?from=2027-01-04&to=2027-01-10&status=late&mismatch=true&assigneeId=${MAYA.id}`;
  const { server } = await renderPlanning({ url });

  await screen.findByRole('button', { name: 'Person: Maya Okafor' });

  expect(getLastQuery(server)).toMatchObject({
    from: new Date(2027, 0, 4).toISOString(),
    to: new Date(2027, 0, 11).toISOString(),
    status: 'late',
    mismatch: true,
    assigneeId: MAYA.id,
  });
});

test('pressing a column twice sorts by it in descending order', async () => {
  const { server } = await renderPlanning({ url: VISITS_URL, records, width: DESKTOP_WIDTH });

  await pressButton('Site');
  await pressButton('Site');

  await waitFor(() => expect(getLastQuery(server).sort).toBe('-siteName'));
});

test('All dates removes both bounds', async () => {
  const { server } = await renderPlanning({ url: VISITS_URL, records });
  await pressButton('Dates: From today');

  await pressButton('All dates', 'radio');

  await waitFor(() => expect(getLastQuery(server).from).toBeUndefined());
});

test('a range that ends before it starts cannot be applied', async () => {
  await renderPlanning({ url: VISITS_URL, records });
  await pressButton('Dates: From today');

  await enterDate('Last day', addDays(startOfToday(), -1));

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});
