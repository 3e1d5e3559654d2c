const { addMinutes } = require('date-fns');

const {
  expect,
  expectAccessible,
  offsetPosition,
  SITE_POSITION,
  test,
} = require('./support/index.js');

test.beforeEach(async ({ factory, employee }) => {
  for (const [index, name] of ['Pharmacy', 'Clinic', 'Depot'].entries()) {
    const { latitude: lat, longitude: lng } = offsetPosition(SITE_POSITION, 2000 * (index + 1));
    await factory.createVisit({
      assignee: employee,
      site: await factory.createSite({ name, lat, lng }),
      scheduledStart: addMinutes(Date.now(), 60 * (index + 1)).toJSON(),
    });
  }
});

async function openPlanner(openPage, employee) {
  const page = await openPage(employee, { geolocation: offsetPosition(SITE_POSITION, 0) });
  await page.getByText('Visit planner').click();
  await expect(page.getByText('Estimated from your position · on time')).toBeVisible();
  return page;
}

test('acceptance check 11: each leg shows kilometres and minutes', async ({
  employee,
  openPage,
}) => {
  const page = await openPlanner(openPage, employee);

  await expect(page.getByText('3.0 km · 6 min')).toHaveCount(3);
  await expect(page.getByText('3 stops · 9.0 km · 18 min')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 11: Navigate opens directions to the site', async ({
  employee,
  openPage,
}) => {
  const page = await openPlanner(openPage, employee);
  await page.context().route('https://www.google.com/**', (route) => route.fulfill({ body: '' }));
  const { latitude, longitude } = offsetPosition(SITE_POSITION, 4000);

  const directionsPage = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Navigate to Clinic' }).click();

  await expect(await directionsPage).toHaveURL(
    (url) => url.searchParams.get('destination') === `${latitude},${longitude}`,
  );
});

test('offline the planner lists the visits and says that routes are unavailable', async ({
  employee,
  openPage,
}) => {
  const page = await openPlanner(openPage, employee);

  await page.context().setOffline(true);

  await expect(page.getByText('Routes unavailable offline')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Navigate to/ })).toHaveCount(3);
});
