import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions.js';
import { buildItem } from '../../../../test/factories/templates.js';
import { buildUser } from '../../../../test/factories/users.js';
import { renderApp } from '../../../../test/renderApp.js';
import { EMPLOYEE, renderVisit } from '../../../../test/renderVisit.js';
import { createId } from '../../../utils/ids.js';

const TIMESTAMP = new Date().toJSON();
const ITEM = buildItem({ label: 'Fridge temperature', type: 'number', unit: '°C', min: 2, max: 8 });
const VERIFICATION = {
  userId: EMPLOYEE.id,
  lat: 52.22,
  lng: 0.12,
  accuracyM: 12,
  distanceM: 2000,
  mismatch: true,
  mismatchRemark: 'The pin is wrong',
  verifiedAt: TIMESTAMP,
};
const MISMATCH = { status: 'verified', mismatch: true, verification: VERIFICATION };

const buildEvent = (overrides) => ({
  kind: 'verified',
  userId: EMPLOYEE.id,
  userName: 'Maya Okafor',
  occurredAt: TIMESTAMP,
  receivedAt: TIMESTAMP,
  details: {},
  ...overrides,
});

const renderPanel = (visit) =>
  renderVisit({
    user: buildUser({ role: 'admin' }),
    path: '/admin/visits/:id',
    items: [ITEM],
    visit,
  });

test('describes a mismatch and marks it as reviewed', async () => {
  const { server } = await renderPanel({ ...MISMATCH, reviewKinds: ['mismatch'] });
  expect(await screen.findByText('2.0 km from the site, accurate to 12 m')).toBeOnTheScreen();

  await pressButton('Mark as reviewed');

  await waitFor(() => expect(screen.queryByText('Mark as reviewed')).not.toBeOnTheScreen());
  expect(server.listRequests('POST /visits/{id}/review')[0].body).toEqual({ kinds: ['mismatch'] });
});

test("moves the site's pin to the verified position after a confirmation", async () => {
  const { server, visit } = await renderPanel(MISMATCH);

  fireEvent.press(await screen.findByText('Move the site’s pin here'));
  await pressButton('Move pin');

  await waitFor(() => expect(server.db.sites.get(visit.siteId).lat).toBe(52.22));
});

test('does not offer to move the pin to a simulated position', async () => {
  await renderPanel({ ...MISMATCH, verification: { ...VERIFICATION, isMocked: true } });

  expect(await screen.findByText(/reported this position as simulated/)).toBeOnTheScreen();
  expect(screen.queryByText('Move the site’s pin here')).toBeNull();
});

test("shows that the phone's clock was set back 2 hours", async () => {
  await renderPanel({ history: [buildEvent({ clockDifferenceSeconds: 7200 })] });

  expect(await screen.findByText(/Maya Okafor’s device was 2 h behind\.$/)).toBeOnTheScreen();
});

test("shows a former assignee's stored work as a conflict", async () => {
  const userId = createId();
  const answers = [{ itemId: ITEM.id, value: 11 }];
  await renderPanel({
    hasConflict: true,
    conflicts: [{ userId, kind: 'reassigned', createdAt: TIMESTAMP }],
    verifications: [{ ...VERIFICATION, userId }],
    submissions: [{ id: createId(), visitId: createId(), userId, answers, submittedAt: TIMESTAMP }],
    incompleteReports: [],
    history: [buildEvent({ userId, userName: 'Jonas Berg' })],
  });

  expect(await screen.findByText('11 °C')).toBeOnTheScreen();
  expect(screen.getByText(/Jonas Berg’s work arrived .* reassigned\.$/)).toBeOnTheScreen();
});

test('closes an open visit as not completed and then offers a follow-up', async () => {
  const { getStoredVisit } = await renderPanel();

  await pressButton('More actions');
  fireEvent.press(await screen.findByText('Can’t complete'));
  await pressButton('Site closed', 'radio');
  await pressButton('Send report');

  await waitFor(() => expect(getStoredVisit().incompleteReason).toBe('site_closed'));
  expect(await screen.findByRole('button', { name: 'Plan a follow-up' })).toBeOnTheScreen();
});

test('says when the visit does not exist', async () => {
  await renderApp({ role: 'admin', url: `/admin/visits/${createId()}` });

  expect(await screen.findByText('This visit doesn’t exist')).toBeOnTheScreen();
});
