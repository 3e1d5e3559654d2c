const { expect, expectAccessible, test } = require('./support/index.js');

async function saveLog(page, start, end) {
  await page.getByLabel('Title').fill('Weekly report');
  await page.getByLabel('Start', { exact: true }).fill(start);
  await page.getByLabel('End', { exact: true }).fill(end);
  await page.getByRole('button', { name: 'Save log' }).click();
}

test('acceptance check 8: a log that ends before it starts is refused and not saved', async ({
  employee,
  openPage,
}) => {
  const page = await openPage(employee, { url: '/office-log' });

  await saveLog(page, '09:00', '08:00');

  await expect(page.getByText('The end must be after the start')).toBeVisible();
  await expect(page.getByText('No office work logged today.')).toBeVisible();
  expect((await employee.api.get('/office-logs')).items).toEqual([]);
  await expectAccessible(page);
});

test('a log may end at midnight, and can be edited and deleted that day', async ({
  employee,
  admin,
  openPage,
}) => {
  const page = await openPage(employee, { url: '/office-log' });
  const listTitles = async () =>
    (await admin.api.get('/office-logs')).items.map((log) => log.title);
  await saveLog(page, '23:00', '00:00');

  await page.getByRole('button', { name: /Weekly report.*1 h/ }).click();
  await page.getByRole('dialog').getByLabel('Title').fill('Stocktake');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect.poll(listTitles).toEqual(['Stocktake']);

  await page.getByRole('button', { name: /Stocktake/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect.poll(listTitles).toEqual([]);
});

test('a log whose response was lost is stored once', async ({ employee, openPage }) => {
  const page = await openPage(employee, { url: '/office-log', serviceWorkers: 'block' });
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/office-logs', dropResponse, { times: 1 });

  await saveLog(page, '08:00', '08:40');

  const row = page.getByRole('button', { name: /Weekly report/ });
  await expect(row).toContainText('Waiting to send');
  await expect(row).not.toContainText('Waiting to send');
  expect((await employee.api.get('/office-logs')).items).toHaveLength(1);
});
