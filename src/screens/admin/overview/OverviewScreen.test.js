import { screen, waitFor } from '@testing-library/react-native';
import { addDays, addHours, startOfHour, subMinutes } from 'date-fns';

import { pressButton } from '../../../../test/actions.js';
import { buildDashboard } from '../../../../test/factories/dashboard.js';
import { buildSite } from '../../../../test/factories/sites.js';
import { buildUser } from '../../../../test/factories/users.js';
import { buildVisit } from '../../../../test/factories/visits.js';
import { HttpError } from '../../../../test/memoryServer.js';
import { DESKTOP_WIDTH, renderApp } from '../../../../test/renderApp.js';
import { getDayRange } from '../../../utils/dates.js';

const buildLateVisit = () =>
  buildVisit({
    site: buildSite({ name: 'Elm Park Depot' }),
    scheduledStart: subMinutes(Date.now(), 24).toJSON(),
    reviewKinds: ['late'],
  });

function renderOverview({ dashboard, visits = [], users = [], ...options } = {}) {
  const records = { dashboard: [buildDashboard(dashboard)], visits, users };
  return renderApp({ role: 'admin', records, ...options });
}

const getLastQuery = (server, route) => server.listRequests(route).at(-1)?.query;

test("is the admin's first screen and shows the counts of the device's day", async () => {
  const { server } = await renderOverview({ dashboard: { counts: { total: 64, completed: 26 } } });

  expect(await screen.findByText('26 of 64 visits done')).toBeOnTheScreen();
  expect(getLastQuery(server, 'GET /dashboard')).toEqual(getDayRange(Date.now()));
});

test('loads the next day from the stepper', async () => {
  const { server } = await renderOverview();

  await pressButton('Next day');

  const expectedRange = getDayRange(addDays(Date.now(), 1));
  await waitFor(() => expect(getLastQuery(server, 'GET /dashboard')).toEqual(expectedRange));
});

test('a count opens the matching visits of that day', async () => {
  const { server } = await renderOverview();

  await pressButton(/Planned/);

  const expected = { ...getDayRange(Date.now()), status: 'not_started' };
  await waitFor(() => expect(getLastQuery(server, 'GET /visits')).toMatchObject(expected));
});

test('the active staff count opens the people who worked', async () => {
  await renderOverview({ users: [buildUser({ name: 'Hana Sato' })] });

  await pressButton(/Active staff/);

  expect(await screen.findByText('Hana Sato')).toBeOnTheScreen();
});

test('updates the counts when a visit changes', async () => {
  const { server, pushEvent } = await renderOverview();
  await screen.findByText('No visits planned');

  server.db.dashboard.put(buildDashboard({ counts: { total: 2, completed: 1 } }));
  await pushEvent('changed', { resource: 'visits' });

  expect(await screen.findByText('1 of 2 visits done')).toBeOnTheScreen();
});

test('keeps the counts after an offline restart', async () => {
  const app = await renderOverview({ dashboard: { counts: { total: 2, completed: 1 } } });
  await screen.findByText('1 of 2 visits done');
  await waitFor(async () =>
    expect((await app.adapters.storage.getAllKeys()).join()).toContain('/dashboard'),
  );

  await app.setOnline(false);
  await app.restart();

  expect(await screen.findByText('1 of 2 visits done')).toBeOnTheScreen();
});

test('draws an empty bar for an hour without visits', async () => {
  const start = startOfHour(Date.now());
  const hours = [start, addHours(start, 2)].map((time) => ({
    start: time.toJSON(),
    completed: 3,
    notCompleted: 0,
    open: 0,
  }));
  await renderOverview({ dashboard: { hours } });

  expect(await screen.findAllByLabelText(/: 3 Completed$/)).toHaveLength(2);
  expect(screen.getByLabelText(/: 0 Completed$/)).toBeOnTheScreen();
});

test('a new organization sees the steps to get started instead of zeros', async () => {
  await renderOverview({ dashboard: { setup: { hasEmployee: false, hasVisit: false } } });

  expect(await screen.findByText('2 of 4 steps done')).toBeOnTheScreen();
  expect(screen.queryByText('Mismatches')).toBeNull();
});

test('reassigns a late visit from its row', async () => {
  const visit = buildLateVisit();
  const colleague = buildUser({ name: 'Hana Sato' });
  const { server } = await renderOverview({ visits: [visit], users: [colleague] });

  await pressButton('Reassign: Elm Park Depot');
  await pressButton(/Hana Sato/);

  await waitFor(() => expect(server.db.visits.get(visit.id).assigneeId).toBe(colleague.id));
});

test('a review clears the row, and Undo restores it', async () => {
  await renderOverview({ visits: [buildLateVisit()], width: DESKTOP_WIDTH });

  await pressButton('Mark as reviewed: Elm Park Depot');
  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(await screen.findByText('24 min late')).toBeOnTheScreen();
});

test('lists a request for data deletion', async () => {
  const user = buildUser({ name: 'Hana Sato', deletionRequestedAt: new Date().toJSON() });
  await renderOverview({ users: [user] });

  expect(await screen.findByText('Asked for their data to be deleted')).toBeOnTheScreen();
});

test('the full list filters by the kind of problem', async () => {
  const site = buildSite({ name: 'Harbour Clinic' });
  const visits = [buildLateVisit(), buildVisit({ site, reviewKinds: ['mock_location'] })];
  await renderOverview({ visits, url: '/admin/needs-attention' });

  await pressButton(/^Mock location/, 'radio');

  await waitFor(() => expect(screen.queryByText('Elm Park Depot')).not.toBeOnTheScreen());
  expect(screen.getByText('Harbour Clinic')).toBeOnTheScreen();
});

describe('selecting in the full list', () => {
  async function selectAllVisits() {
    const visits = [buildLateVisit(), buildLateVisit()];
    const app = await renderOverview({ visits, url: '/admin/needs-attention' });
    await pressButton('Select');
    await pressButton('Select all');
    return app;
  }

  test('reviews every selected visit, and Undo restores them', async () => {
    await selectAllVisits();

    await pressButton('Mark as reviewed');
    expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
    await pressButton('Undo');

    await waitFor(() => expect(screen.getAllByText('Elm Park Depot')).toHaveLength(2));
  });

  test('keeps the unsaved visits selected after a failure', async () => {
    const { server } = await selectAllVisits();
    server.setRoute('POST /visits/{id}/review', ({ db, params }) => {
      if (server.listRequests('POST /visits/{id}/review').length > 1) {
        throw new HttpError(503);
      }
      db.visits.update(params.id, { reviewKinds: [] });
    });

    await pressButton('Mark as reviewed');

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });
});

test('one Retry reloads the whole page after a failed load', async () => {
  let isFailing = true;
  const createHandler = (response) => () => {
    if (isFailing) {
      throw new HttpError(400);
    }
    return response;
  };
  await renderOverview({
    arrange: ({ server }) => {
      server.setRoute('GET /dashboard', createHandler(buildDashboard()));
      server.setRoute(
        'GET /review-items',
        createHandler({ items: [], deletionRequests: [], nextCursor: null }),
      );
    },
  });
  expect(await screen.findAllByText('This didn’t load')).toHaveLength(1);

  isFailing = false;
  await pressButton('Retry');

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});
