import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/actions.js';
import { buildItem, buildTemplate } from '../../../../test/factories/templates.js';
import { createPage } from '../../../../test/memoryServer.js';
import { DESKTOP_WIDTH, renderApp } from '../../../../test/renderApp.js';

const stocked = buildItem({ label: 'Stocked?' });
const temperature = buildItem({ label: 'Temperature', type: 'number', min: 2, max: 8, unit: '°C' });
const template = buildTemplate({ version: 2, items: [stocked, temperature] });

function renderEditor(options) {
  const url = `/admin/checklists/edit?templateId=${template.id}`;
  return renderApp({ role: 'admin', url, records: { templates: [template] }, ...options });
}

async function saveItems(server) {
  await pressButton('Save checklist');
  await screen.findByText(/saved as version/);
  return server.db.templates.get(template.id).items;
}

test('says that planned visits keep their version', async () => {
  await renderEditor();

  expect(await screen.findByText('Visits already planned keep their version.')).toBeOnTheScreen();
});

test('adds a single choice with an expected answer', async () => {
  const { server } = await renderEditor();

  await pressButton('Add question');
  await pressButton('Single choice', 'menuitem');
  await enterText('Question', 'Shelf position');
  await enterText('Options', 'Eye level\nBottom');
  await pressButton('Eye level', 'radio');

  expect((await saveItems(server))[2]).toMatchObject({
    type: 'choice',
    label: 'Shelf position',
    options: ['Eye level', 'Bottom'],
    expectedAnswer: 'Eye level',
  });
});

test('reorders items without changing their IDs or settings', async () => {
  const { server } = await renderEditor();

  await pressButton(/2\. Temperature/);
  await pressButton('Move up');

  expect(await saveItems(server)).toEqual([temperature, stocked]);
});

test('gives a duplicate its own ID', async () => {
  const { server } = await renderEditor();

  await pressButton(/1\. Stocked/);
  await pressButton('Duplicate question');

  const [original, copy] = await saveItems(server);
  expect(copy).toEqual({ ...original, id: expect.not.stringMatching(original.id) });
});

test('puts a removed item back with Undo', async () => {
  const { server } = await renderEditor();

  await pressButton(/1\. Stocked/);
  await pressButton('Remove question');
  expect(screen.getByText('1. Temperature')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(await saveItems(server)).toEqual([stocked, temperature]);
});

test('opens a collapsed item whose error blocks the save', async () => {
  const { server } = await renderEditor();
  await pressButton(/2\. Temperature/);
  await enterText('Highest', '1');
  await pressButton(/1\. Stocked/);

  await pressButton('Save checklist');

  expect(await screen.findByText('Enter 2 or more')).toBeOnTheScreen();
  expect(server.listRequests('PATCH /templates/{id}')).toEqual([]);
});

test('shows an edit in the preview at once', async () => {
  await renderEditor({ width: DESKTOP_WIDTH });

  await pressButton(/1\. Stocked/);
  await enterText('Help text (optional)', 'Look behind the front row');

  expect(screen.getByText('Look behind the front row')).toBeOnTheScreen();
});

test('flags an unexpected answer in the preview on a phone', async () => {
  await renderEditor();

  await pressButton('Preview', 'radio');
  await enterText(/^Temperature/, '12');

  expect(screen.getByText(/will see this flagged/)).toBeOnTheScreen();
});

test('brings back an earlier version from the history', async () => {
  const common = { templateId: template.id, name: template.name, createdAt: template.updatedAt };
  const versions = [
    { ...common, version: 2, items: template.items },
    { ...common, version: 1, items: [stocked] },
  ];
  const { server } = await renderEditor();
  server.setRoute('GET /templates/{id}/versions', () => createPage(versions));

  await pressButton('Version history');
  expect(await screen.findByText(/2 questions · 1 added$/)).toBeOnTheScreen();
  await pressButton(/Version 1/);
  await pressButton('Use this version');

  expect(await saveItems(server)).toEqual([stocked]);
});

test('asks before discarding edits', async () => {
  await renderEditor();
  await enterText('Checklist name', 'Audit');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
