const {
  expect,
  expectAccessible,
  offsetPosition,
  SITE_POSITION,
  test,
  VIEWPORTS,
} = require('./support/index.js');
const { getButton } = require('./support/locators.js');

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test('acceptance check 3: a new employee sees an empty Today', async ({ employee, openPage }) => {
  const page = await openPage(employee);

  await expect(page.getByText('No visits today')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 4: verifying 80 m from the site enables Start', async ({
  factory,
  employee,
  admin,
  openPage,
}) => {
  const visit = await factory.createVisit({ assignee: employee });
  const page = await openPage(employee, { geolocation: offsetPosition(SITE_POSITION, 80) });
  await expect(page.getByText('0 of 1 visit done')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Verify location').click();

  await expect(getVisibleText(page, 'You’re at the site')).toBeVisible();
  await expect(getVisibleText(page, 'Verified')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeEnabled();
  await expect
    .poll(() => admin.api.get(`/visits/${visit.id}`))
    .toMatchObject({ status: 'verified', mismatch: false, verifyDistanceM: 80 });
  await expectAccessible(page);
});

test('the preloaded checklist stays hidden until Start, and closes with the browser’s Back', async ({
  factory,
  employee,
  openPage,
}) => {
  const template = await factory.createTemplate({ items: [{ label: 'Stocked?', type: 'bool' }] });
  await factory.createVisit({ assignee: employee, template });
  const page = await openPage(employee, { geolocation: offsetPosition(SITE_POSITION, 80) });
  const itemLabel = page.getByText('Stocked?');
  await getButton(page, 'Verify location').click();
  await expect(itemLabel).toBeAttached();
  await expect(itemLabel).toBeHidden();

  await getButton(page, 'Start').click();
  await expect(itemLabel).toBeVisible();
  await page.goBack();

  await expect(itemLabel).not.toBeAttached();
  await getButton(page, 'Checklist').click();
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Visit completed')).toBeVisible();
});

test('acceptance check 5: verifying 2 km away requires a remark of 5 characters', async ({
  factory,
  employee,
  admin,
  openPage,
}) => {
  const visit = await factory.createVisit({ assignee: employee });
  const page = await openPage(employee, { geolocation: offsetPosition(SITE_POSITION, 2000) });

  await getButton(page, 'Verify location').click();
  await expect(page.getByText('You’re 2.0 km from the site')).toBeVisible();
  await page.getByRole('textbox', { name: 'Remark' }).fill('Shut');
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Remark' }).fill('Moved');
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'Mismatch')).toBeVisible();
  await expect
    .poll(() => admin.api.get(`/visits/${visit.id}`))
    .toMatchObject({ status: 'verified', mismatch: true, mismatchRemark: 'Moved' });
});

test('a better fix verifies after a coarse one', async ({ factory, employee, openPage }) => {
  await factory.createVisit({ assignee: employee });
  const page = await openPage(employee, { geolocation: offsetPosition(SITE_POSITION, 400, 500) });

  await getButton(page, 'Verify location').click();
  await expect(page.getByText('Accurate to 500 m so far')).toBeVisible();
  await page.context().setGeolocation(offsetPosition(SITE_POSITION, 30, 15));

  await expect(page.getByText('You’re at the site')).toBeVisible();
});

test('a denied location permission blocks the visit', async ({ factory, employee, openPage }) => {
  await factory.createVisit({ assignee: employee });
  const page = await openPage(employee);

  await getButton(page, 'Verify location').click();

  await expect(page.getByText('Daymark needs your location')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeHidden();
});

test('New York visits at 00:01 and 23:30 are both on Today', async ({
  factory,
  employee,
  openPage,
}) => {
  const year = new Date().getFullYear() + 1;
  const template = await factory.createTemplate();
  const startsByName = {
    'Dawn Depot': '15T00:01',
    'Night Depot': '15T23:30',
    'Next Depot': '16T00:00',
  };
  for (const [name, start] of Object.entries(startsByName)) {
    const site = await factory.createSite({ name });
    const scheduledStart = `${year}-01-${start}:00-05:00`;
    await factory.createVisit({ assignee: employee, site, template, scheduledStart });
  }
  const page = await openPage(employee, { timezoneId: 'America/New_York' });

  await page.clock.setFixedTime(`${year}-01-15T12:00:00-05:00`);
  await page.reload();

  await expect(page.getByRole('button', { name: /^00:01 Dawn Depot/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^23:30 Night Depot/ })).toBeVisible();
  await expect(page.getByText('Next Depot')).toBeHidden();
});

test('an open Today says that a visit was added', async ({ factory, employee, openPage }) => {
  const page = await openPage(employee, { viewport: VIEWPORTS.desktop });
  await expect(page.getByText('No visits today')).toBeVisible();

  await factory.createVisit({ assignee: employee });

  await expect(page.getByText('1 visit added')).toBeVisible();
  await expectAccessible(page);
});

test('an employee plans a visit and reports that it cannot be completed', async ({
  factory,
  employee,
  admin,
  openPage,
}) => {
  await factory.createSite();
  await factory.createTemplate();
  const page = await openPage(employee, { url: '/visits' });

  await getButton(page, 'Plan a visit').click();
  await page.getByRole('button', { name: /^Site/ }).click();
  await page.getByRole('button', { name: /Riverside Pharmacy/ }).click();
  await expectAccessible(page);
  await getButton(page, 'Add visit').click();
  await page.getByRole('button', { name: /Riverside Pharmacy.*Planned/ }).click();
  await getButton(page, 'More actions').click();
  await page.getByText('Can’t complete').click();
  await page.getByRole('radio', { name: 'Site closed' }).click();
  await getButton(page, 'Send report').click();

  await expect(getVisibleText(page, 'Not completed')).toBeVisible();
  await expect
    .poll(async () => (await admin.api.get('/visits')).items)
    .toMatchObject([{ assigneeId: employee.id, incompleteReason: 'site_closed' }]);
});
