const { set, startOfToday } = require('date-fns');

const { expect, offsetPosition, test } = require('./support/index.js');
const { getField } = require('./support/locators.js');

const MAX_TAB_COUNT = 60;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getAfternoon = () => set(startOfToday(), { hours: 14 });

/** Runs in the page. A control has an outline, and an input a ring on the box around it. */
function hasFocusIndicator(element) {
  const hasOutline = getComputedStyle(element).outlineStyle !== 'none';
  const hasRing = getComputedStyle(element.parentElement).boxShadow !== 'none';
  return hasOutline || hasRing;
}

/** Presses Tab until `control` has the focus. `locator.press` would skip the tab order. */
async function tabTo(control) {
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await hasFocus()); tabCount += 1) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  expect(await control.evaluate(hasFocusIndicator)).toBe(true);
}

async function typeInto(field, text) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

async function activateControl(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

function getDialogButton(page, name) {
  return page.getByRole('dialog').last().getByRole('button', { name });
}

async function selectAgendaVisit(page) {
  await activateControl(getButton(page, 'Select'));
  await activateControl(page.getByRole('checkbox', { name: /^Riverside Pharmacy/ }), 'Space');
}

test('an admin plans a visit by keyboard', async ({ factory, admin, employee, openPage }) => {
  await factory.createTemplate();
  await factory.createSite();
  const page = await openPage(admin, { url: '/admin/agenda' });

  await activateControl(getButton(page, 'New visit'));
  await activateControl(getButton(page, /^Sites:/));
  await activateControl(page.getByRole('checkbox', { name: /^Riverside Pharmacy/ }), 'Space');
  await activateControl(getButton(page, 'Done'));
  await activateControl(getButton(page, /^Person:/));
  await activateControl(getDialogButton(page, employee.name));
  await activateControl(getButton(page, 'Plan visit'));

  await expect(page.getByRole('group', { name: employee.name })).toContainText('Riverside');
});

test('an admin moves a visit by keyboard', async ({ factory, admin, employee, openPage }) => {
  await factory.createVisit({ assignee: employee, scheduledStart: getAfternoon() });
  const page = await openPage(admin, { url: '/admin/agenda' });

  await selectAgendaVisit(page);
  await activateControl(getButton(page, 'Move'));
  await tabTo(page.getByLabel('Time', { exact: true }));
  await page.keyboard.press('ArrowUp');
  await activateControl(getButton(page, 'Move visit'));

  await expect(getButton(page, /^Riverside Pharmacy, 15:00/)).toBeVisible();
});

test('an admin reassigns a visit by keyboard', async ({ factory, admin, employee, openPage }) => {
  const colleague = await factory.createUser({ name: 'Jonas Berg' });
  await factory.createVisit({ assignee: employee, scheduledStart: getAfternoon() });
  const page = await openPage(admin, { url: '/admin/agenda' });

  await selectAgendaVisit(page);
  await activateControl(getButton(page, 'Reassign'));
  await activateControl(getDialogButton(page, colleague.name));

  await expect(page.getByRole('group', { name: colleague.name })).toContainText('Riverside');
});

test('an admin reviews a mismatch by keyboard', async ({ factory, admin, employee, openPage }) => {
  const visit = await factory.createVisit({ assignee: employee });
  const verification = {
    lat: offsetPosition(visit.site, 2000).latitude,
    mismatchRemark: 'The pin is wrong',
  };
  await factory.completeVisit(employee, visit, { verification });
  const page = await openPage(admin, { url: '/admin/overview' });

  await activateControl(getButton(page, 'Review: Riverside Pharmacy'));
  await activateControl(getButton(page, 'Mark as reviewed'));

  await expect(getButton(page, 'Mark as reviewed')).toBeHidden();
  expect((await admin.api.get(`/visits/${visit.id}`)).reviewKinds).toEqual([]);
});

test('an admin imports sites by keyboard', async ({ admin, openPage }) => {
  const buffer = Buffer.from('Name,Latitude,Longitude\nHarbour Clinic,52.24,-0.9');
  const page = await openPage(admin, { url: '/admin/sites/import' });

  const fileChooser = page.waitForEvent('filechooser');
  await activateControl(getButton(page, 'Choose a file'));
  await (await fileChooser).setFiles({ name: 'sites.csv', mimeType: 'text/csv', buffer });
  await activateControl(getButton(page, 'Continue'));
  await activateControl(getButton(page, 'Import 1 site'));
  await activateControl(getButton(page, 'View sites'));

  await expect(page.getByRole('row', { name: /Harbour Clinic/ })).toBeVisible();
});

test('an admin invites a person by keyboard', async ({ admin, openPage }) => {
  const page = await openPage(admin, { url: '/admin/agenda' });

  await activateControl(page.getByRole('link', { name: 'People', exact: true }));
  await activateControl(getButton(page, /^Invite/).first());
  await typeInto(page.getByLabel('E-mail addresses'), 'ada.byron@example.com');
  await activateControl(getButton(page, /^Send/));

  await expect(page.getByRole('row', { name: /ada\.byron@example\.com/ })).toBeVisible();
});

test('an admin edits a checklist by keyboard', async ({ factory, admin, openPage }) => {
  await factory.createTemplate();
  const page = await openPage(admin, { url: '/admin/checklists' });

  await activateControl(getButton(page, /^Store check/));
  await activateControl(getButton(page, 'Add question'));
  await activateControl(page.getByRole('menuitem', { name: 'Number' }));
  await typeInto(getField(page, 'Question'), 'Shelf count');
  await activateControl(page.getByRole('switch', { name: 'Required' }), 'Space');
  await activateControl(getButton(page, 'Move up'));
  await activateControl(getButton(page, 'Save checklist'));

  await expect(page.getByText('Store check saved as version 2')).toBeVisible();
  const [template] = (await admin.api.get('/templates')).items;
  expect(template.items.at(-2)).toMatchObject({ label: 'Shelf count', required: false });
});

test('an admin adds a site by keyboard', async ({ admin, openPage }) => {
  const page = await openPage(admin, { url: '/admin/sites' });

  await activateControl(getButton(page, 'New site'));
  await typeInto(getField(page, 'Name'), 'Harbour Clinic');
  await typeInto(getField(page, 'Position'), '52.24, -0.9');
  await activateControl(getButton(page, 'Save site'));

  await expect(page.getByRole('row', { name: /Harbour Clinic/ })).toBeVisible();
});

test('an admin exports visits by keyboard', async ({ admin, openPage }) => {
  const page = await openPage(admin, { url: '/admin/reports' });

  const download = page.waitForEvent('download');
  await activateControl(getButton(page, 'Export CSV'));
  await activateControl(page.getByRole('menuitem', { name: /^Visits/ }));

  expect((await download).suggestedFilename()).toMatch(/visits.*\.csv$/);
});

test('a closed panel returns the focus to its row', async ({ factory, admin, openPage }) => {
  await factory.createSite();
  const page = await openPage(admin, { url: '/admin/sites' });
  const row = page.getByRole('row', { name: /Riverside Pharmacy/ });

  await activateControl(row);
  await tabTo(getButton(page, 'Edit'));
  await page.keyboard.press('Escape');

  await expect(row).toBeFocused();
});
