import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { enterText, pressButton } from '../../../../test/actions.js';
import { buildRecurringVisit } from '../../../../test/factories/series.js';
import { dropResponse, injectFaults } from '../../../../test/faults.js';
import { HttpError } from '../../../../test/memoryServer.js';
import {
  buildPlannedVisit,
  CLINIC,
  createPlan,
  enterDate,
  getPlanTime,
  GROCER,
  MAYA,
  PLAN_DATE_KEY,
  renderPlanning,
  TEMPLATE,
} from '../../../../test/planning.js';

const FORM_URL = '/admin/visits/edit';
const PREFILLED_URL = `${FORM_URL}?siteId=${CLINIC.id}&assigneeId=${MAYA.id}&start=${PLAN_DATE_KEY}`;

const getLastBody = (server, route) => server.listRequests(route).at(-1).body;
const renderEditForm = (visit) =>
  renderPlanning({ url: `${FORM_URL}?visitId=${visit.id}`, records: { visits: [visit] } });

describe('a new visit', () => {
  test('needs a site and a person', async () => {
    const { server } = await renderPlanning({ url: FORM_URL });

    await pressButton('Plan visit');

    expect(await screen.findByText('Choose a site')).toBeOnTheScreen();
    expect(screen.getByText('Choose a person')).toBeOnTheScreen();
    expect(server.db.visits.list()).toEqual([]);
  });

  test('is planned for several sites in the listed order', async () => {
    const { server } = await renderPlanning({ url: PREFILLED_URL });
    await pressButton('Sites: Harbour Clinic');
    await pressButton(/^Corner Grocer/, 'checkbox');
    await pressButton('Done');
    await pressButton('Visit Corner Grocer earlier');

    await pressButton('Plan 2 visits');

    expect(await screen.findByText('2 visits planned for Maya Okafor.')).toBeOnTheScreen();
    expect(getLastBody(server, 'POST /visits/batch')).toEqual({
      id: expect.any(String),
      siteIds: [GROCER.id, CLINIC.id],
      assigneeId: MAYA.id,
      scheduledStart: getPlanTime(9).toISOString(),
      durationMinutes: 30,
      templateId: TEMPLATE.id,
      notes: null,
    });
  });

  test('can repeat every second week', async () => {
    const { server } = await renderPlanning({ url: PREFILLED_URL });
    await pressButton('Weekly', 'radio');
    await pressButton('How often: Every week');
    await pressButton('Every 2 weeks', 'radio');

    await pressButton('Plan visit');

    await screen.findByText('1 recurring visit planned for Maya Okafor.');
    expect(getLastBody(server, 'POST /visit-series').recurrence).toMatchObject({
      frequency: 'weekly',
      interval: 2,
      endsOn: null,
    });
  });

  test('cannot stop repeating before it starts', async () => {
    await renderPlanning({ url: PREFILLED_URL });
    await pressButton('Monthly', 'radio');
    await enterDate('Last day', addDays(getPlanTime(9), -1));

    await pressButton('Plan visit');

    expect(await screen.findByText('The end can’t be before the first visit')).toBeOnTheScreen();
  });

  test('warns of an overlap before it is saved', async () => {
    await renderPlanning({
      url: PREFILLED_URL,
      records: { visits: [buildPlannedVisit(GROCER, 9)] },
    });

    expect(await screen.findByText('Overlaps Corner Grocer at 09:00.')).toBeOnTheScreen();
  });

  test('copies the site and person of the visit that it follows up', async () => {
    const original = buildPlannedVisit(GROCER, 9, { incompleteReason: 'site_closed' });
    const url = `${FORM_URL}?followUpOfId=${original.id}`;
    const { server } = await renderPlanning({ url, records: { visits: [original] } });

    await pressButton('Plan visit');

    await screen.findByText('1 visit planned for Maya Okafor.');
    expect(getLastBody(server, 'POST /visits/batch')).toMatchObject({
      siteIds: [GROCER.id],
      followUpOfId: original.id,
    });
  });

  test('keeps its values when saving fails', async () => {
    const { setOnline } = await renderPlanning({ url: PREFILLED_URL });
    await enterText('Notes', 'Use the side door');
    await setOnline(false);

    await pressButton('Plan visit');

    expect(await screen.findByText(/^Can.t reach Daymark/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Use the side door');
  });

  test('repeats its request ID after a lost response', async () => {
    const { adapters, server } = await renderPlanning({ url: PREFILLED_URL });
    injectFaults(adapters, '/visits/batch', [dropResponse]);
    await pressButton('Plan visit');
    await screen.findByText(/^Can.t reach Daymark/);

    await pressButton('Plan visit');

    await screen.findByText('1 visit planned for Maya Okafor.');
    const [first, second] = server.listRequests('POST /visits/batch');
    expect(second.body.id).toBe(first.body.id);
  });

  test('asks before edits are discarded', async () => {
    await renderPlanning({ url: PREFILLED_URL });
    await enterText('Notes', 'Use the side door');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Use the side door');
  });

  test('needs a checklist to exist', async () => {
    await renderPlanning({ url: FORM_URL, records: { templates: [] } });

    expect(await screen.findByText('Create a checklist first')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  test('of this visit sends only the changed fields', async () => {
    const visit = buildRecurringVisit(createPlan(CLINIC, 9));
    const { server } = await renderEditForm(visit);
    await enterText('Notes', ' Bring labels ');

    await pressButton('Save');

    await screen.findByText('Visit saved.');
    expect(getLastBody(server, 'PATCH /visits/{id}')).toEqual({
      notes: 'Bring labels',
      updatedAt: visit.updatedAt,
    });
  });

  test('of this and following changes the series', async () => {
    const visit = buildRecurringVisit(createPlan(CLINIC, 9));
    const { server } = await renderEditForm(visit);
    await pressButton('This and following', 'radio');
    await pressButton('Friday', 'checkbox');

    await pressButton('Save');

    await screen.findByText('This and the following visits saved.');
    expect(getLastBody(server, 'PATCH /visit-series/{id}')).toEqual({
      fromVisitId: visit.id,
      recurrence: { frequency: 'weekly', interval: 1, weekdays: [2, 5], endsOn: null },
      updatedAt: visit.series.updatedAt,
    });
  });

  test('does not adopt the version that another admin saved meanwhile', async () => {
    const visit = buildPlannedVisit(CLINIC, 9);
    const { server, pushEvent } = await renderEditForm(visit);
    await enterText('Notes', 'Mine');
    server.db.visits.update(visit.id, { durationMinutes: 60, updatedAt: new Date().toJSON() });
    await pushEvent('changed', { resource: 'visits' });
    await waitFor(() => expect(server.listRequests('GET /visits/{id}')).toHaveLength(2));

    await pressButton('Save');

    await screen.findByText('Visit saved.');
    expect(getLastBody(server, 'PATCH /visits/{id}').updatedAt).toBe(visit.updatedAt);
  });

  test('can be reloaded after a conflict', async () => {
    const visit = buildPlannedVisit(CLINIC, 9);
    const { server } = await renderEditForm(visit);
    await enterText('Notes', 'Mine');
    server.db.visits.update(visit.id, { notes: 'Theirs' });
    server.setRoute('PATCH /visits/{id}', () => {
      throw new HttpError(409, 'stale_record', 'Someone else changed this.');
    });
    await pressButton('Save');

    await pressButton('Reload');

    expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
  });

  test('of a started visit allows only notes', async () => {
    await renderEditForm(buildPlannedVisit(CLINIC, 9, { status: 'in_progress' }));

    expect(await screen.findByRole('button', { name: 'Person: Maya Okafor' })).toBeDisabled();
    expect(screen.getByLabelText('Notes')).toBeEnabled();
  });

  test('of a completed visit is refused', async () => {
    await renderEditForm(buildPlannedVisit(CLINIC, 9, { status: 'completed' }));

    expect(await screen.findByText('This visit can’t change')).toBeOnTheScreen();
  });
});
