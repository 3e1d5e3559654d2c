const { set, startOfToday } = require('date-fns');

const { expect, offsetPosition, test } = require('./support/index.js');

const MAX_TAB_COUNT = 60;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getAfternoon = () => set(startOfToday(), { hours: 14 });

/** Presses Tab until `control` has the focus. `locator.press` would skip the tab order. */
async function tabTo(control) {
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await hasFocus()); tabCount += 1) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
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
  await tabTo(page.getByLabel('E-mail addresses'));
  await page.keyboard.type('ada.byron@example.com');
  await activateControl(getButton(page, /^Send/));

  await expect(page.getByRole('row', { name: /ada\.byron@example\.com/ })).toBeVisible();
});
