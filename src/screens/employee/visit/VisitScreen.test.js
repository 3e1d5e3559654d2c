import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions.js';
import { buildSite } from '../../../../test/factories/sites.js';
import { buildItem } from '../../../../test/factories/templates.js';
import { renderApp } from '../../../../test/renderApp.js';
import { buildStartedFields, EMPLOYEE, renderVisit } from '../../../../test/renderVisit.js';
import { createId } from '../../../utils/ids.js';

const path = '/visits/:id';

async function openIncompleteReport() {
  await pressButton('More actions');
  fireEvent.press(await screen.findByText('Can’t complete'));
}

test("shows the site's access notes and calls its contact", async () => {
  const site = buildSite({ contactPhone: '01632 960123', accessNotes: 'Ring at the side door' });
  const { adapters } = await renderVisit({ path, visit: { site } });

  await pressButton('Call');

  expect(adapters.links.openDialer).toHaveBeenCalledWith('01632 960123');
  expect(screen.getByText('Ring at the side door')).toBeOnTheScreen();
});

test("summarizes the employee's last visit to the site", async () => {
  const lastVisit = {
    id: createId(),
    completedAt: '2020-01-05T12:00:00Z',
    unexpectedAnswer: false,
  };
  await renderVisit({ path, visit: { lastVisit } });

  expect(await screen.findByRole('button', { name: /Last visit/ })).toHaveTextContent(
    /All checks passed/,
  );
});

test('a double tap on Start sends one request', async () => {
  const verification = { ...buildStartedFields().verification, startedAt: null };
  const { server } = await renderVisit({
    path,
    visit: { status: 'verified', verification },
  });
  const startButton = await screen.findByRole('button', { name: 'Start' });

  await act(async () => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });

  await screen.findByRole('button', { name: 'Submit' });
  expect(server.listRequests('POST /visits/{id}/start')).toHaveLength(1);
});

test('reports a visit that cannot be completed, with a photo', async () => {
  const { getStoredVisit, server } = await renderVisit({ path });

  await openIncompleteReport();
  await pressButton('Site closed', 'radio');
  await pressButton(/Add photo/);
  await pressButton(/take picture/i);
  await screen.findByRole('button', { name: /View photo 1/ });
  await pressButton('Send report');

  expect(await screen.findByText('Not completed')).toBeOnTheScreen();
  await waitFor(() => expect(getStoredVisit().incompleteReason).toBe('site_closed'));
  expect(getStoredVisit().incompleteReport.photoKey).toBe(server.db.photos.list()[0].id);
  expect(screen.queryByRole('button', { name: 'Verify location' })).not.toBeOnTheScreen();
});

test('requires a reason for not completing a visit', async () => {
  await renderVisit({ path });

  await openIncompleteReport();
  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

test('shows a completed visit read-only', async () => {
  const items = [buildItem({ id: 'fridge', label: 'Fridge', type: 'number', unit: '°C', max: 8 })];
  const submission = {
    id: createId(),
    visitId: createId(),
    userId: EMPLOYEE.id,
    answers: [{ itemId: 'fridge', value: 12.5, note: 'Door was open' }],
    submittedAt: new Date().toJSON(),
  };
  await renderVisit({
    path,
    items,
    visit: { ...buildStartedFields(), status: 'completed', submission },
  });

  expect(await screen.findByText('12.5 °C')).toBeOnTheScreen();
  expect(screen.getByText('Expected at most 8 °C · “Door was open”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Checklist|More actions/ })).not.toBeOnTheScreen();
});

test('explains a visit that is not on the schedule', async () => {
  await renderApp({ url: `/visits/${createId()}` });

  expect(await screen.findByText('This visit isn’t on your schedule')).toBeOnTheScreen();
});

test('says when the device is offline', async () => {
  const { setOnline } = await renderVisit({ path });
  await screen.findByText('About this visit');

  await setOnline(false);

  expect(screen.getByText('Offline.')).toBeOnTheScreen();
});
