const { addDays, format, set, startOfToday } = require('date-fns');

const { expect, expectAccessible, test, VIEWPORTS } = require('./support/index.js');
const { getButton } = require('./support/locators.js');

const AGENDA_URL = '/admin/agenda';

const getTime = (hours, minutes = 0) => set(startOfToday(), { hours, minutes });
const getRow = (page, { name }) => page.getByRole('group', { name, exact: true });
const getVisitBlock = (scope, name) => scope.getByRole('button', { name: new RegExp(`^${name}`) });

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function getHourWidth(page) {
  return (await page.getByText('15:00', { exact: true }).first().boundingBox()).width;
}

async function dragVisit(page, block, { hourCount = 0, row }) {
  await block.scrollIntoViewIfNeeded();
  const start = await getCenter(block);
  const x = start.x + hourCount * (await getHourWidth(page));
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(x, row ? (await getCenter(row)).y : start.y, { steps: 10 });
  await page.mouse.up();
}

async function importWeeklyPlan(page, rows) {
  const lines = ['Name,Address,Latitude,Longitude,Person,Weekday,Time', ...rows];
  await page.goto('/admin/sites/import');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({ name: 'rounds.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
  await getButton(page, 'Continue').click();
  await getButton(page, `Import ${rows.length} sites`).click();
  await getButton(page, 'Open Agenda').click();
}

test('an imported week is reassigned and undone, and the employee’s Today follows', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  const colleague = await factory.createUser({ name: 'Jonas Berg' });
  await factory.createTemplate();
  const weekday = format(new Date(), 'EEEE');
  const employeePage = await openPage(employee);
  await expect(employeePage.getByText('No visits today')).toBeVisible();
  const page = await openPage(admin);

  await importWeeklyPlan(page, [
    `Harbour Clinic,7 Quay Parade,52.24,-0.9,${employee.email},${weekday},15:00`,
    `Corner Grocer,3 Orchard Street,52.25,-0.91,${employee.email},${weekday},16:00`,
  ]);
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(employeePage.getByText('0 of 2 visits done')).toBeVisible();
  await expect(getRow(page, employee)).toContainText('Corner Grocer');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Day' }).click();
  await getButton(page, 'Actions for Maya Okafor').click();
  await page.getByRole('menuitem', { name: /^Reassign all remaining/ }).click();
  await page.getByRole('dialog').getByText(colleague.name).click();
  await expect(getRow(page, colleague)).toContainText('0 of 2 done');
  await expect(employeePage.getByText('No visits today')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(getRow(page, employee)).toContainText('0 of 2 done');
  await expect(employeePage.getByText('0 of 2 visits done')).toBeVisible();
});

test('dragging moves and reassigns a visit, warns of an overlap and can be undone', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  const colleague = await factory.createUser({ name: 'Jonas Berg' });
  const site = await factory.createSite({ name: 'Harbour Clinic' });
  const visit = await factory.createVisit({
    assignee: employee,
    site,
    scheduledStart: getTime(14),
  });
  await factory.createVisit({ assignee: colleague, scheduledStart: getTime(15) });
  const page = await openPage(admin, { url: AGENDA_URL });

  const row = getRow(page, colleague);
  await dragVisit(page, getVisitBlock(page, site.name), { hourCount: 1, row });

  await expect(getVisitBlock(row, 'Harbour Clinic, 15:00')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Overlaps Riverside Pharmacy at 15:00');
  await expect(page).toHaveURL(AGENDA_URL);
  await expectAccessible(page);

  await getButton(page, 'Undo').click();

  await expect(getVisitBlock(getRow(page, employee), 'Harbour Clinic, 14:00')).toBeVisible();
  expect(await admin.api.get(`/visits/${visit.id}`)).toMatchObject({ assigneeId: employee.id });
});

test('dragging to the edge scrolls to people who were not rendered', async ({
  server,
  factory,
  admin,
  employee,
  openPage,
}) => {
  await server.insertUsers(
    Array.from({ length: 50 }, (_, index) => ({
      name: `Person ${10 + index}`,
      email: `person${index}@example.com`,
      password: 'unused',
      role: 'employee',
    })),
  );
  await factory.createVisit({ assignee: employee, scheduledStart: getTime(14) });
  const page = await openPage(admin, { url: AGENDA_URL });
  const start = await getCenter(getVisitBlock(page, 'Riverside Pharmacy'));
  const lastRow = getRow(page, { name: 'Person 59' });
  await expect(lastRow).toHaveCount(0);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, VIEWPORTS.desktop.height - 35, { steps: 10 });
  await expect(lastRow).toContainText('Riverside Pharmacy', { timeout: 60_000 });
  await page.mouse.up();

  await expect(page.getByRole('alert')).toContainText('reassigned to Person 59.');
});

test('a visit is moved with the keyboard alone', async ({ factory, admin, employee, openPage }) => {
  await factory.createVisit({ assignee: employee, scheduledStart: getTime(14) });
  const page = await openPage(admin, { url: AGENDA_URL });

  await getButton(page, 'Select').press('Enter');
  await page.getByRole('checkbox', { name: /^Riverside Pharmacy/ }).press('Space');
  await getButton(page, 'Move').press('Enter');
  await page.getByLabel('Time', { exact: true }).fill('16:30');
  await getButton(page, 'Move visit').press('Enter');

  await expect(getVisitBlock(page, 'Riverside Pharmacy, 16:30')).toBeVisible();
});

test('a bulk action names the visit that was started meanwhile', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  const site = await factory.createSite({ name: 'Harbour Clinic' });
  const visit = await factory.createVisit({ assignee: employee, site });
  await factory.createVisit({ assignee: employee, scheduledStart: getTime(16) });
  const page = await openPage(admin, { url: AGENDA_URL, viewport: VIEWPORTS.phone });
  await getButton(page, 'Actions for Maya Okafor').click();
  await page.getByRole('menuitem', { name: /^Select all remaining/ }).click();
  await expectAccessible(page);
  await getButton(page, 'Cancel visits').click();
  await factory.startVisit(employee, visit);

  await getButton(page.getByRole('dialog'), 'Cancel visits').click();

  const result = page.getByRole('dialog', { name: '1 visit could not change' });
  await expect(result).toContainText(/Harbour Clinic.*This visit has already started/);
  await expect(result).toContainText('Riverside Pharmacy cancelled.');
});

test('New York visits at 00:01 and 23:30 are both on that day in the Agenda', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  // Clocks go forward on this day, so it has 23 hours.
  const starts = [
    '2030-03-09T23:59-05:00',
    '2030-03-10T00:01-05:00',
    '2030-03-10T23:30-04:00',
    '2030-03-11T00:00-04:00',
  ];
  for (const start of starts) {
    await factory.createVisit({ assignee: employee, scheduledStart: new Date(start) });
  }

  const url = `${AGENDA_URL}?date=2030-03-10`;
  const page = await openPage(admin, { url, timezoneId: 'America/New_York' });

  await expect(getVisitBlock(page, 'Riverside Pharmacy')).toHaveCount(2);
  await expect(getVisitBlock(page, 'Riverside Pharmacy, 00:01')).toHaveCount(1);
  await expect(getVisitBlock(page, 'Riverside Pharmacy, 23:30')).toHaveCount(1);
});

test('the view, date and filters survive a reload', async ({ admin, employee, openPage }) => {
  const page = await openPage(admin, { url: AGENDA_URL });
  await page.getByRole('radio', { name: 'Week' }).click();
  await getButton(page, 'Next week').click();
  await page.getByRole('searchbox').fill('maya');
  await expect(page).toHaveURL(/search=maya/);

  await page.reload();

  await expect(page).toHaveURL(new RegExp(`date=${format(addDays(new Date(), 7), 'yyyy-MM-dd')}`));
  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
  await expect(page.getByRole('searchbox')).toHaveValue('maya');
  await expect(getRow(page, employee)).toBeVisible();
});
