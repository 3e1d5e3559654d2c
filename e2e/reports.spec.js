const { readFile } = require('node:fs/promises');

const { addMinutes, startOfYesterday } = require('date-fns');

const { expect, expectAccessible, test, VIEWPORTS } = require('./support/index.js');
const { buildPing, startSharing } = require('./support/locations.js');

const getTime = (minutesAfterNine) => addMinutes(startOfYesterday(), 9 * 60 + minutesAfterNine);

async function downloadFile(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

async function completeVisitAt(factory, employee, siteName) {
  const site = await factory.createSite({ name: siteName });
  const visit = await factory.createVisit({ assignee: employee, site });
  await factory.completeVisit(employee, visit);
  return visit;
}

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test(`each report is accessible on a ${name}`, async ({ admin, employee, factory, openPage }) => {
    await completeVisitAt(factory, employee, 'Harbour Clinic');
    await factory.createVisit({ assignee: employee, scheduledStart: getTime(0) });
    const page = await openPage(admin, { url: '/admin/reports', viewport });
    const expectedTexts = {
      Summary: 'Lowest completion by site',
      People: '50%',
      Sites: 'Harbour Clinic',
      Distance: 'No travel on these dates',
    };

    for (const [view, text] of Object.entries(expectedTexts)) {
      await page.getByRole('radio', { name: view }).click();
      await expect(page.getByText(text)).toBeVisible();
      await expectAccessible(page);
    }
  });
}

test('the chosen dates survive a reload', async ({ admin, openPage }) => {
  const page = await openPage(admin, { url: '/admin/reports' });

  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByRole('radio', { name: 'Last 90 days' }).click();
  await expect(page).toHaveURL(/from=\d{4}-\d\d-\d\d/);
  await page.reload();

  await expect(page.getByRole('button', { name: /^Dates/ })).toContainText('Last 90 days');
});

test('a day has the same distance in Reports and Activity', async ({
  admin,
  employee,
  openPage,
}) => {
  await startSharing(employee, startOfYesterday());
  const pings = [buildPing(0, getTime(0)), buildPing(1200, getTime(5))];
  await employee.api.post('/pings', { pings });
  const page = await openPage(admin, {
    url: '/admin/reports?view=distances',
    viewport: VIEWPORTS.desktop,
  });

  await page.getByRole('row', { name: employee.name }).click();
  const day = page.getByRole('dialog').getByRole('button', { name: /1\.2 km/ });
  await expect(day).toBeVisible();
  await expectAccessible(page);
  await day.click();

  await expect(page.getByRole('heading', { name: 'Activity' })).toBeVisible();
  await expect(page.getByText('1.2 km').filter({ visible: true })).toBeVisible();
});

test('an admin downloads the visits as CSV', async ({ admin, employee, factory, openPage }) => {
  await completeVisitAt(factory, employee, 'Café 東京');
  const page = await openPage(admin, { url: '/admin/reports' });

  await page.getByRole('button', { name: 'Export CSV' }).click();
  const file = await downloadFile(page, page.getByRole('menuitem', { name: /Visits/ }));

  expect(file.name).toMatch(/^visits-[\d-]+-to-[\d-]+\.csv$/);
  expect(file.content.toString()).toMatch(/^\ufeff"Planned start".*\r\n.*"Café 東京"/);
});

test('an admin and the assignee save a visit as PDF', async ({
  admin,
  employee,
  factory,
  openPage,
}) => {
  const visit = await completeVisitAt(factory, employee, 'Harbour Clinic');
  const pages = [
    await openPage(admin, { url: `/admin/visits/${visit.id}` }),
    await openPage(employee, { url: `/visits/${visit.id}` }),
  ];

  for (const page of pages) {
    const file = await downloadFile(page, page.getByRole('button', { name: 'Save as PDF' }));

    expect(file.name).toMatch(/^Visit report [\d-]+ Harbour Clinic\.pdf$/);
    expect(file.content.subarray(0, 5).toString()).toBe('%PDF-');
    await expectAccessible(page);
  }
});
