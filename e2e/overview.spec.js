const {
  expect,
  expectAccessible,
  offsetPosition,
  SITE_POSITION,
  test,
  VIEWPORTS,
} = require('./support/index.js');
const { getButton } = require('./support/locators.js');

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

function createMismatch() {
  const { latitude: lat, longitude: lng } = offsetPosition(SITE_POSITION, 2000);
  return { lat, lng, mismatchRemark: 'The pin is wrong' };
}

test('a new organization sees the steps until its first visit', async ({
  admin,
  factory,
  openPage,
}) => {
  const page = await openPage(admin, { viewport: VIEWPORTS.desktop });
  await expect(page.getByText('Get your team started')).toBeVisible();
  await expectAccessible(page);

  await factory.createVisit({ assignee: await factory.createUser() });

  await expect(page.getByText('0 of 1 visit done')).toBeVisible();
});

test('a mismatch appears by itself and a review clears it', async ({
  admin,
  employee,
  factory,
  openPage,
}) => {
  const visit = await factory.createVisit({ assignee: employee });
  const page = await openPage(admin, { viewport: VIEWPORTS.desktop });
  await expect(page.getByText('Nothing needs attention')).toBeVisible();

  await factory.completeVisit(employee, visit, { verification: createMismatch() });
  await expect(page.getByText('1 of 1 visit done · 1 needs attention')).toBeVisible();
  await expect(page.getByText('2.0 km away · “The pin is wrong”')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Review: Riverside Pharmacy').click();
  await expect(page.getByText('Is the display stocked?')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Mark as reviewed').click();
  await expect(page.getByText('Reviewed: mismatch')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});

test('a count opens its visits without an earlier filter', async ({
  admin,
  employee,
  factory,
  openPage,
}) => {
  await factory.completeVisit(employee, await factory.createVisit({ assignee: employee }));
  const site = await factory.createSite({ name: 'Harbour Clinic' });
  await factory.startVisit(employee, await factory.createVisit({ assignee: employee, site }));
  const page = await openPage(admin, { viewport: VIEWPORTS.desktop });
  await page.getByRole('button', { name: /^Mismatches/ }).click();
  await expect(page).toHaveURL(/mismatch=true/);
  await page.goBack();

  await page.getByRole('button', { name: /^In progress/ }).click();

  await expect(getVisibleText(page, 'Harbour Clinic')).toBeVisible();
  await expect(getVisibleText(page, 'Riverside Pharmacy')).toHaveCount(0);
});

test("moving the site's pin keeps the position that the visit was judged by", async ({
  admin,
  employee,
  factory,
  openPage,
}) => {
  const visit = await factory.createVisit({ assignee: employee });
  const verification = createMismatch();
  await factory.completeVisit(employee, visit, { verification });
  const page = await openPage(admin, { url: `/admin/visits/${visit.id}` });

  await page.getByText('Move the site’s pin here').click();
  await getButton(page, 'Move pin').click();

  await expect(page.getByText(/The site’s pin has moved since/)).toBeVisible();
  expect(await admin.api.get(`/visits/${visit.id}`)).toMatchObject({
    site: { lat: verification.lat },
    verification: { siteLat: SITE_POSITION.lat, mismatch: true },
  });
});

test('planning a follow-up clears a visit that was not completed', async ({
  admin,
  employee,
  factory,
  openPage,
}) => {
  const visit = await factory.createVisit({ assignee: employee });
  const report = { reason: 'site_closed', reportedAt: new Date() };
  await employee.api.post(`/visits/${visit.id}/incomplete-report`, report);
  const page = await openPage(admin, { url: '/admin/needs-attention', viewport: VIEWPORTS.phone });
  await expect(getVisibleText(page, 'Site closed')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Follow up: Riverside Pharmacy').click();
  await getButton(page, 'Plan visit').click();

  await expect(getVisibleText(page, 'Nothing needs attention')).toBeVisible();
});

test('an admin changes the time zone and the working hours', async ({ admin, openPage }) => {
  const page = await openPage(admin, { url: '/admin/settings', viewport: VIEWPORTS.desktop });

  await page.getByRole('button', { name: /Time zone/ }).click();
  await page.getByLabel('Search', { exact: true }).fill('buenos aires');
  await getButton(page, 'America / Argentina / Buenos Aires').click();
  await page.getByLabel('Start', { exact: true }).fill('22:00');
  await page.getByLabel('End', { exact: true }).fill('06:00');
  await expectAccessible(page);
  await getButton(page, 'Save settings').click();

  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await admin.api.get('/organization')).toMatchObject({
    timeZone: 'America/Argentina/Buenos_Aires',
    workStart: '22:00',
    workEnd: '06:00',
  });
});
