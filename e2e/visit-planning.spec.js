const { addDays, format } = require('date-fns');

const { expect, expectAccessible, test } = require('./support/index.js');
const { getButton } = require('./support/locators.js');

const getVisitRows = (page) => page.getByRole('rowgroup').getByRole('row');

async function createWeeklySeries({ factory, admin, employee }) {
  await admin.api.post('/visit-series', {
    siteIds: [(await factory.createSite()).id],
    assigneeId: employee.id,
    templateId: (await factory.createTemplate()).id,
    scheduledStart: addDays(new Date(), 1),
    recurrence: { frequency: 'weekly' },
  });
}

async function chooseRowAction(page, rowIndex, name) {
  await getButton(getVisitRows(page).nth(rowIndex), 'Actions for Riverside Pharmacy').click();
  await page.getByRole('menuitem', { name }).click();
}

test('a free time on the board plans a round of several sites', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  await factory.createTemplate();
  await factory.createSite({ name: 'Harbour Clinic' });
  await factory.createSite({ name: 'Corner Grocer' });
  const page = await openPage(admin, { url: '/admin/agenda' });
  const hourLabel = await page.getByText('15:00', { exact: true }).boundingBox();

  await page.mouse.click(hourLabel.x + 5, hourLabel.y + 60);
  await getButton(page, 'Sites: Search sites').click();
  await page.getByRole('checkbox', { name: /^Harbour Clinic/ }).click();
  await page.getByRole('dialog', { name: 'Sites' }).getByRole('searchbox').fill('groc');
  await page.getByRole('checkbox', { name: /^Corner Grocer/ }).click();
  await expectAccessible(page);
  await getButton(page, 'Done').click();
  await expectAccessible(page);
  await getButton(page, 'Plan 2 visits').click();

  const row = page.getByRole('group', { name: employee.name });
  await expect(row.getByRole('button', { name: /^Harbour Clinic, 15:00–15:30/ })).toBeVisible();
  await expect(row.getByRole('button', { name: /^Corner Grocer, 15:30–16:00/ })).toBeVisible();
});

test('editing this and following leaves earlier visits of the series alone', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  await createWeeklySeries({ factory, admin, employee });
  const page = await openPage(admin, { url: '/admin/visits' });

  await chooseRowAction(page, 2, 'Edit');
  await page.getByRole('radio', { name: 'This and following' }).click();
  await page.getByLabel('Time', { exact: true }).fill('07:15');
  await getButton(page, 'Save').click();

  await expect(getVisitRows(page).filter({ hasText: '07:15' })).toHaveCount(2);
  await expect(getVisitRows(page).nth(1)).not.toContainText('07:15');
});

test('cancelling this and following ends the series', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  await createWeeklySeries({ factory, admin, employee });
  const page = await openPage(admin, { url: '/admin/visits?status=planned' });

  await chooseRowAction(page, 1, 'Cancel visit');
  await page.getByRole('menuitem', { name: /^Cancel this and following/ }).click();

  await expect(getVisitRows(page)).toHaveCount(1);
});

test('the table filters and sorts on the server and keeps both in the URL', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  for (const name of ['Alder Farm', 'Birch School']) {
    await factory.createVisit({ assignee: employee, site: await factory.createSite({ name }) });
  }
  await factory.completeVisit(employee, await factory.createVisit({ assignee: employee }));
  const page = await openPage(admin, { url: '/admin/visits' });

  await page.getByRole('combobox', { name: 'Status' }).selectOption({ label: 'Planned' });
  await getButton(page, 'Site').click();
  await getButton(page, 'Site').click();
  await expect(page).toHaveURL(/sort=-siteName/);
  await page.reload();

  await expect(getVisitRows(page)).toHaveText([/Birch School/, /Alder Farm/]);
  await expectAccessible(page);
});

test('the table loads the next page when scrolled to the end', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  const site = await factory.createSite();
  const template = await factory.createTemplate();
  for (let dayCount = 1; dayCount <= 110; dayCount += 1) {
    const scheduledStart = addDays(new Date(), dayCount);
    await factory.createVisit({ assignee: employee, site, template, scheduledStart });
  }
  const page = await openPage(admin, { url: '/admin/visits' });
  await getVisitRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const lastDay = format(addDays(new Date(), 110), 'EEE d MMM');
    await expect(page.getByText(lastDay)).toBeVisible({ timeout: 500 });
  }).toPass();
});
