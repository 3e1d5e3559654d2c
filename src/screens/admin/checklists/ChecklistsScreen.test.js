import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions.js';
import { buildTemplate } from '../../../../test/factories/templates.js';
import { renderApp } from '../../../../test/renderApp.js';

const storeCheck = buildTemplate({ isDefault: true });
const audit = buildTemplate({ name: 'Audit' });

function renderChecklists(templates = [storeCheck, audit]) {
  return renderApp({ role: 'admin', url: '/admin/checklists', records: { templates } });
}

test('offers the editor when there are no checklists', async () => {
  await renderChecklists([]);

  await pressButton('Create a checklist');

  expect(await screen.findByLabelText('Checklist name')).toHaveDisplayValue('');
});

test('makes a checklist the default for self-planned visits', async () => {
  const { server } = await renderChecklists();

  await pressButton('Actions for Audit');
  await pressButton('Use for self-planned visits', 'menuitem');

  expect(await screen.findByText('Self-planned visits now use Audit')).toBeOnTheScreen();
  expect(server.db.templates.get(audit.id).isDefault).toBe(true);
});

test('does not offer to archive the default', async () => {
  await renderChecklists();

  await pressButton('Actions for Store check');

  expect(screen.getByRole('menuitem', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByRole('menuitem', { name: 'Archive' })).not.toBeOnTheScreen();
});

test('archives a checklist with Undo', async () => {
  const { server } = await renderChecklists();

  await pressButton('Actions for Audit');
  await pressButton('Archive', 'menuitem');
  expect(server.db.templates.get(audit.id).archivedAt).not.toBeNull();

  await pressButton('Undo');
  expect(server.db.templates.get(audit.id).archivedAt).toBeNull();
});

test('saves a copy as a new checklist', async () => {
  const { server } = await renderChecklists();

  await pressButton('Actions for Audit');
  await pressButton('Make a copy', 'menuitem');
  await pressButton('Save checklist');

  await screen.findByText('Audit (copy) created');
  expect(server.db.templates.list()[2].items).toEqual(audit.items);
});
