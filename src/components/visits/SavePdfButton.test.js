import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions.js';
import { renderVisit } from '../../../test/renderVisit.js';

const scheduledStart = new Date(2026, 2, 3, 9).toJSON();

function openCompletedVisit() {
  const visit = { status: 'completed', scheduledStart, completedAt: scheduledStart };
  return renderVisit({ visit, path: '/visits/:id' });
}

test('the report of a completed visit goes to the share sheet', async () => {
  const { adapters, visit } = await openCompletedVisit();

  await pressButton('Save as PDF');

  await waitFor(() =>
    expect(adapters.documents.save).toHaveBeenCalledWith(
      expect.any(Blob),
      `Visit report 2026-03-03 ${visit.site.name}.pdf`,
    ),
  );
});

test('a failure of the share sheet is reported in plain words', async () => {
  const { adapters } = await openCompletedVisit();
  adapters.documents.save.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save as PDF');

  expect(await screen.findByText('The file couldn’t be saved. Try again.')).toBeOnTheScreen();
});

test('a cancelled visit has no report', async () => {
  const { visit } = await renderVisit({ visit: { status: 'cancelled' }, path: '/visits/:id' });

  await screen.findAllByText(visit.site.name);

  expect(screen.queryByRole('button', { name: 'Save as PDF' })).toBeNull();
});
