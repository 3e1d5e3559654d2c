import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions.js';
import { buildItem } from '../../../../test/factories/templates.js';
import { buildStartedFields, renderVisit } from '../../../../test/renderVisit.js';

const items = Array.from({ length: 6 }, (_, index) =>
  buildItem({ label: `Item ${index + 1}`, type: 'bool', required: false }),
);

async function renderPreloadedChecklist() {
  const verification = { ...buildStartedFields().verification, startedAt: null };
  const app = await renderVisit({ items, visit: { status: 'verified', verification } });
  await screen.findByText('Item 1', { includeHiddenElements: true }, { timeout: 5000 });
  return app;
}

test('the checklist of a verified visit is mounted but hidden', async () => {
  await renderPreloadedChecklist();

  expect(screen.queryByText('Item 1')).not.toBeOnTheScreen();
});

test('Start reveals every item of the preloaded checklist, which can be submitted', async () => {
  const { getStoredVisit } = await renderPreloadedChecklist();

  await pressButton('Start');
  await screen.findByText('Item 6');
  await pressButton('Submit');

  await screen.findByText(/^Sent\./);
  expect(getStoredVisit()).toMatchObject({ status: 'completed' });
});
