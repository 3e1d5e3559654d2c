const { expect, offsetPosition, PHOTO_PATH, SITE_POSITION, test } = require('./support/index.js');
const { clickButton } = require('./support/locators.js');

const SITE_NAMES = ['Northgate Market', 'Corner Grocer', 'Harbour Clinic'];
const ITEMS = [
  { label: 'Is the display stocked?', type: 'bool', required: true },
  { label: 'Photo of the shelf', type: 'photo', required: true },
];

async function completeNextVisit(page) {
  await clickButton(page, 'Verify location');
  await clickButton(page, 'Start');
  await page.getByRole('radio', { name: 'Yes' }).click();
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Add photo/ }).click();
  await (await chooserPromise).setFiles(PHOTO_PATH);
  await expect(page.getByText('2 of 2 answered')).toBeVisible();
  await clickButton(page, 'Submit');
  await clickButton(page, 'Back to Today');
}

test('a whole day offline, with a restart in the middle, syncs completely and once', async ({
  factory,
  employee,
  admin,
  openPage,
}) => {
  test.slow();
  const template = await factory.createTemplate({ items: ITEMS });
  const visits = [];
  for (const name of SITE_NAMES) {
    const site = await factory.createSite({ name });
    visits.push(await factory.createVisit({ assignee: employee, site, template }));
  }
  await employee.api.post('/tasks', { title: 'Collect samples' });
  const page = await openPage(employee, { geolocation: offsetPosition(SITE_POSITION, 20) });
  await expect(page.getByText('0 of 3 visits done')).toBeVisible();
  await page.evaluate('navigator.serviceWorker.ready');
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await clickButton(page, 'Start office work');
  await page.getByLabel('Title').fill('Weekly report');
  await clickButton(page, 'Back');
  await completeNextVisit(page);
  await page.getByRole('tab', { name: 'My Tasks' }).click();
  await page.getByLabel('Add a task').fill('Book van service');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'Collect samples' }).click();
  await expect(page.getByText('Completed · Today')).toBeVisible();

  await page.goto('/today');
  await page.getByRole('button', { name: /Office work is running/ }).click();
  await clickButton(page, 'Save log');
  await expect(page.getByText('Log saved')).toBeVisible();
  await clickButton(page, 'Back');
  await completeNextVisit(page);
  await completeNextVisit(page);
  await expect(page.getByText('3 of 3 visits done')).toBeVisible();

  await page.context().setOffline(false);
  await clickButton(page, 'Profile');
  await expect(page.getByText('Everything is sent')).toBeVisible();

  for (const { id } of visits) {
    expect(await admin.api.get(`/visits/${id}`)).toMatchObject({
      status: 'completed',
      submissions: [{ answers: [{ value: true }, { photoKeys: [expect.any(String)] }] }],
    });
  }
  expect((await admin.api.get('/office-logs')).items).toMatchObject([{ title: 'Weekly report' }]);
  expect((await employee.api.get('/tasks')).items).toMatchObject([
    { title: 'Book van service', status: 'pending' },
    { title: 'Collect samples', status: 'done' },
  ]);
});
