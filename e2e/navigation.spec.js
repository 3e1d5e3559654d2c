const { expect, expectAccessible, submitLogin, test } = require('./support/index.js');
const { getButton } = require('./support/locators.js');

const getLink = (page, name) => page.getByRole('link', { name });

test('Back retraces the tabs, also after leaving a pushed screen by the sidebar', async ({
  admin,
  openPage,
}) => {
  const page = await openPage(admin, { url: '/admin/agenda?view=week' });
  await getLink(page, 'Profile').click();
  await expect(page).toHaveTitle('Profile · Daymark');
  await getLink(page, 'Visits').click();
  await expect(page).toHaveURL('/admin/visits');
  await expectAccessible(page);

  await page.goBack();

  await expect(page).toHaveURL('/admin/agenda?view=week');
  await expect(getLink(page, 'Agenda')).toHaveAttribute('aria-current', 'page');
});

test('a link opened while signed out opens after signing in', async ({ page, admin }) => {
  await page.goto('/admin/visits?status=late');

  await submitLogin(page, admin);

  await expect(page).toHaveURL('/admin/visits?status=late');
});

test('the link survives a reload of the sign-in page', async ({ page, admin }) => {
  await page.goto('/admin/visits?status=late');
  await expect(page).toHaveURL(/\/login/);

  await page.reload();
  await submitLogin(page, admin);

  await expect(page).toHaveURL('/admin/visits?status=late');
});

test('an unknown address shows the not-found screen', async ({ employee, openPage }) => {
  const page = await openPage(employee, { url: '/admin/agenda' });
  await expect(page).toHaveTitle('Page not found · Daymark');
  await expectAccessible(page);

  await getButton(page, 'Go to the start').click();

  await expect(page).toHaveURL('/today');
});

test.describe('a side panel', () => {
  async function openVisitForm({ factory, admin, openPage }) {
    await factory.createTemplate();
    const page = await openPage(admin, { url: '/admin/visits' });
    await getButton(page, 'New visit').click();
    await page.getByLabel('Notes').waitFor();
    return page;
  }

  test('closes on Escape, after any dialog above it', async ({ factory, admin, openPage }) => {
    const page = await openVisitForm({ factory, admin, openPage });
    await getButton(page, 'Duration: 30 min').click();
    await page.getByRole('radio', { name: '45 min' }).waitFor();

    await page.keyboard.press('Escape');
    await expect(page.getByRole('radio', { name: '45 min' })).toBeHidden();
    await expect(page).toHaveURL('/admin/visits/edit');
    await page.keyboard.press('Escape');

    await expect(page).toHaveURL('/admin/visits');
  });

  test('asks before Escape discards edits', async ({ factory, admin, openPage }) => {
    const page = await openVisitForm({ factory, admin, openPage });
    await page.getByLabel('Notes').fill('Use the side door');

    await page.keyboard.press('Escape');
    await getButton(page, 'Discard').click();

    await expect(page).toHaveURL('/admin/visits');
  });

  test('asks before the browser’s Back discards edits', async ({ factory, admin, openPage }) => {
    const page = await openVisitForm({ factory, admin, openPage });
    await page.getByLabel('Notes').fill('Use the side door');

    await page.goBack();
    await getButton(page, 'Keep editing').click();

    await expect(page).toHaveURL('/admin/visits/edit');
    await expect(page.getByLabel('Notes')).toHaveValue('Use the side door');
  });

  test('keeps edits when the window becomes narrow', async ({ factory, admin, openPage }) => {
    const page = await openVisitForm({ factory, admin, openPage });
    await page.getByLabel('Notes').fill('Use the side door');

    await page.setViewportSize({ width: 600, height: 900 });

    await expect(getButton(page, 'Back')).toBeVisible();
    await expect(page.getByLabel('Notes')).toHaveValue('Use the side door');
  });
});

test('pulling a list down by touch refreshes it', async ({ employee, openPage }) => {
  const page = await openPage(employee, { hasTouch: true });
  await expect(page.getByText('No visits today')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, y) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });

  await sendTouch('touchStart', 200);
  await sendTouch('touchMove', 280);
  await sendTouch('touchMove', 400);
  const refetch = page.waitForRequest(/\/visits\/mine/);
  await sendTouch('touchEnd');

  expect((await refetch).method()).toBe('GET');
});
