const { expect, expectAccessible, test, VIEWPORTS } = require('./support/index.js');
const { getButton, getField } = require('./support/locators.js');

test('a checklist is built beside its preview and becomes the default', async ({
  admin,
  openPage,
}) => {
  const page = await openPage(admin, { url: '/admin/checklists' });
  await getButton(page, 'Create a checklist').click();
  await getField(page, 'Checklist name').fill('Store check');
  await getField(page, 'Question').fill('Is the display stocked?');

  await getButton(page, 'Add question').click();
  await page.getByRole('menuitem', { name: 'Number' }).click();
  await expect(getField(page, 'Question')).toBeFocused();
  await page.keyboard.type('Fridge temperature');
  await getField(page, 'Lowest').fill('2');
  await getField(page, 'Highest').fill('8,5');
  await getField(page, 'Unit').fill('°C');
  await getButton(page, 'Move up').click();

  await expect(page.getByRole('region', { name: 'Preview' })).toContainText(
    /Fridge temperature.*expected 2 to 8.5.*Is the display stocked/,
  );
  await expectAccessible(page);
  await getButton(page, 'Save checklist').click();

  await expect(page.getByText('Default for self-planned visits')).toBeVisible();
  await expectAccessible(page);
  const [template] = (await admin.api.get('/templates')).items;
  expect(template.items).toMatchObject([
    { label: 'Fridge temperature', min: 2, max: 8.5, unit: '°C' },
    { label: 'Is the display stocked?', type: 'bool' },
  ]);
});

test('an edit becomes version 2 and a planned visit keeps version 1', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  const template = await factory.createTemplate();
  const visit = await factory.createVisit({ assignee: employee, template });
  const page = await openPage(admin, { url: '/admin/checklists', viewport: VIEWPORTS.phone });
  const openEditor = () => page.getByRole('button', { name: /^Store check/ }).click();

  await openEditor();
  await page.getByText('1. Is the display stocked?').click();
  await getField(page, 'Question').fill('Is the shelf full?');
  await expectAccessible(page);
  await getButton(page, 'Save checklist').click();
  await openEditor();
  await getButton(page, 'Version history').click();

  await expect(page.getByRole('button', { name: /^Version 2.*1 changed/ })).toBeVisible();
  await expectAccessible(page);
  expect(await admin.api.get(`/visits/${visit.id}`)).toMatchObject({ templateVersion: 1 });
});
