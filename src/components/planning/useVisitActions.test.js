import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions.js';
import { buildRecurringVisit } from '../../../test/factories/series.js';
import {
  buildPlannedVisit,
  CLINIC,
  createPlan,
  enterDate,
  getPlanTime,
  GROCER,
  JONAS,
  MAYA,
  PLAN_DATE_KEY,
  renderPlanning,
} from '../../../test/planning.js';

const listValues = (server, name) => server.db.visits.list().map((visit) => visit[name]);

/** Opens the Agenda and selects Maya's remaining visits. */
async function selectRemainingVisits(
  visits = [buildPlannedVisit(CLINIC, 9), buildPlannedVisit(GROCER, 11)],
) {
  const app = await renderPlanning({
    url: `/admin/agenda?date=${PLAN_DATE_KEY}`,
    records: { visits },
  });
  await pressButton('Actions for Maya Okafor');
  await pressButton(/^Select all remaining/, 'menuitem');
  return app;
}

async function reassignToJonas() {
  await pressButton('Reassign');
  await pressButton(/^Jonas Berg/);
}

test('reassigning the remaining visits leaves a started one alone', async () => {
  const startedVisit = buildPlannedVisit(CLINIC, 8, { status: 'in_progress' });
  const { server } = await selectRemainingVisits([startedVisit, buildPlannedVisit(GROCER, 11)]);

  await reassignToJonas();

  expect(await screen.findByText('Corner Grocer reassigned to Jonas Berg.')).toBeOnTheScreen();
  expect(listValues(server, 'assigneeId')).toEqual([MAYA.id, JONAS.id]);
});

test('Undo reverses a reassignment', async () => {
  const { server } = await selectRemainingVisits();
  await reassignToJonas();

  await pressButton('Undo');

  expect(await screen.findByText('Change undone.')).toBeOnTheScreen();
  expect(listValues(server, 'assigneeId')).toEqual([MAYA.id, MAYA.id]);
});

test('a reassignment reports an overlap with the new assignee’s visits', async () => {
  const existingVisit = buildPlannedVisit(GROCER, 9, { assignee: JONAS });
  await selectRemainingVisits([buildPlannedVisit(CLINIC, 9), existingVisit]);

  await reassignToJonas();

  expect(await screen.findByText(/Overlaps Corner Grocer at 09:00/)).toBeOnTheScreen();
});

test('the result names each visit that could not change and why', async () => {
  const { server } = await selectRemainingVisits();
  const [changedVisit, { id, siteName, scheduledStart }] = server.db.visits.list();
  const message = 'This visit has already started.';
  server.setRoute('POST /visits/bulk-change', () => ({
    changedIds: [changedVisit.id],
    failures: [{ id, siteName, scheduledStart, code: 'visit_in_progress', message }],
    undo: [],
  }));

  await reassignToJonas();

  expect(await screen.findByText('Corner Grocer · Tomorrow, 11:00')).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Harbour Clinic reassigned to Jonas Berg.')).toBeOnTheScreen();
});

test('a verified visit is reassigned only after a confirmation', async () => {
  const { server } = await selectRemainingVisits([
    buildPlannedVisit(CLINIC, 9, { status: 'verified' }),
  ]);
  await reassignToJonas();
  await screen.findByText('Plan again?');
  expect(listValues(server, 'assigneeId')).toEqual([MAYA.id]);

  await pressButton('Plan again');

  await screen.findByRole('button', { name: 'Undo' });
  expect(listValues(server, 'assigneeId')).toEqual([JONAS.id]);
});

test('moving several visits keeps their gaps and warns of working hours', async () => {
  const { server } = await selectRemainingVisits();
  await pressButton('Move');
  await enterDate('Time', getPlanTime(17));
  expect(await screen.findByText('Outside working hours.')).toBeOnTheScreen();

  await pressButton('Move visits');

  await screen.findByRole('button', { name: 'Undo' });
  const expectedStarts = [getPlanTime(17), getPlanTime(19)].map((date) => date.toISOString());
  expect(listValues(server, 'scheduledStart')).toEqual(expectedStarts);
});

test('declining the confirmation cancels nothing', async () => {
  const { server } = await selectRemainingVisits();
  await pressButton('Cancel visits');

  await pressButton('Keep visits');

  expect(listValues(server, 'status')).toEqual(['planned', 'planned']);
});

test('a confirmed cancellation has no Undo', async () => {
  const { server } = await selectRemainingVisits([buildPlannedVisit(CLINIC, 9)]);
  await pressButton('Cancel visits');

  await pressButton('Cancel visit');

  expect(await screen.findByText('Harbour Clinic cancelled.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(listValues(server, 'status')).toEqual(['cancelled']);
});

test('cancelling this and following ends the series from that visit', async () => {
  const visit = buildRecurringVisit(createPlan(CLINIC, 9));
  const { server } = await selectRemainingVisits([visit]);
  await pressButton('Cancel visits');

  await pressButton(/^Cancel this and following/, 'menuitem');

  await screen.findByText('Harbour Clinic no longer repeats.');
  expect(server.listRequests('POST /visit-series/{id}/end')[0].body.fromVisitId).toBe(visit.id);
});

test('a change that fails offline says so and keeps the selection', async () => {
  const { setOnline } = await selectRemainingVisits([buildPlannedVisit(CLINIC, 9)]);
  await setOnline(false);
  await pressButton('Cancel visits');

  await pressButton('Cancel visit');

  expect(await screen.findByText(/^Can.t reach Daymark/)).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});
