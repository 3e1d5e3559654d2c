import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions.js';
import { buildItem } from '../../../../test/factories/templates.js';
import { buildStartedFields, renderVisit } from '../../../../test/renderVisit.js';
import { createId } from '../../../utils/ids.js';

/** Opens Today, waits until the checklist is prefetched, and disconnects. */
async function renderOffline(options) {
  const app = await renderVisit(options);
  await screen.findByText('Agenda');
  await waitFor(() =>
    expect([...app.adapters.storage.values.keys()].join()).toMatch('templateVersions'),
  );
  await app.setOnline(false);
  return app;
}

test('acceptance check 7: a checklist submitted offline syncs once on reconnect', async () => {
  const items = [buildItem(), buildItem({ label: 'Shelf', type: 'photo' })];
  const { server, moveDevice, setOnline, restart, getStoredVisit } = await renderOffline({ items });
  await restart();
  moveDevice(80);

  await pressButton('Verify location');
  await pressButton('Start');
  await pressButton('Yes', 'radio');
  await pressButton('Add photo: Shelf');
  await pressButton(/take picture/i);
  await screen.findByText('2 of 2 answered');
  await pressButton('Submit');
  expect(await screen.findByText(/when you’re back online/)).toBeOnTheScreen();

  await restart();
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(getStoredVisit().status).toBe('planned');
  await setOnline(true);

  await waitFor(() => expect(screen.queryByText('Waiting to send')).not.toBeOnTheScreen());
  expect(getStoredVisit().status).toBe('completed');
  expect(server.listRequests('POST /submissions')).toHaveLength(1);
  expect(server.db.photos.list()).toHaveLength(1);
});

test.each([
  ['cancelled', { status: 'cancelled' }, /cancelled this visit/],
  ['reassigned', { assigneeId: createId() }, /gave this visit to someone else/],
])('shows the conflict when the visit was %s meanwhile', async (kind, changes, notice) => {
  const { server, visit, user, setOnline } = await renderOffline({ visit: buildStartedFields() });
  await pressButton('Checklist');
  await pressButton('Yes', 'radio');
  await pressButton('Submit');
  await screen.findByText('Visit completed');

  const conflict = { userId: user.id, kind, createdAt: new Date().toJSON() };
  server.db.visits.update(visit.id, { ...changes, conflict });
  await setOnline(true);

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  await waitFor(() => expect(server.db.submissions.list()).toHaveLength(1));
});

test('submits a draft whose template was archived', async () => {
  const { server, template, pushEvent } = await renderVisit({ visit: buildStartedFields() });
  await pressButton('Checklist');
  await pressButton('Yes', 'radio');

  server.db.templates.update(template.id, { archivedAt: new Date().toJSON() });
  await pushEvent('changed', { resource: 'templates' });
  await pressButton('Submit');

  expect(await screen.findByText(/^Sent\./)).toBeOnTheScreen();
});

test('submits a draft after an admin closed the visit as not completed', async () => {
  const { server, visit, pushEvent } = await renderVisit({
    visit: buildStartedFields(),
    path: '/visits/:id',
  });
  await pressButton('Checklist');
  await pressButton('Yes', 'radio');
  await pressButton('Back');

  const incompleteReport = {
    userId: createId(),
    reason: 'unsafe',
    reportedAt: new Date().toJSON(),
  };
  server.db.visits.update(visit.id, { incompleteReason: 'unsafe', incompleteReport });
  await pushEvent('changed', { resource: 'visits' });
  await screen.findByText('Not completed');
  await pressButton('Checklist');
  await pressButton('Submit');

  await waitFor(() => expect(server.db.submissions.list()).toHaveLength(1));
});
