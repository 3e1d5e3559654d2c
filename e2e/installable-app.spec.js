const { expect, test } = require('./support/index.js');

const getTodayHeading = (page) => page.getByRole('heading', { name: 'Today', level: 1 });

function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** A browser treats a worker at another URL as a new version. */
function installNewVersion(page) {
  return page.evaluate(() => navigator.serviceWorker.register('/sw.js?version=2').then(() => {}));
}

async function openToday(openPage, employee) {
  const page = await openPage(employee);
  await waitForServiceWorker(page);
  await page.reload();
  await expect(getTodayHeading(page)).toBeVisible();
  return page;
}

test('the manifest describes an installable app whose icons exist', async ({ request }) => {
  const manifest = await (await request.get('/manifest.webmanifest')).json();

  expect(manifest).toMatchObject({ name: 'Daymark', display: 'standalone', start_url: '/' });
  for (const { src } of manifest.icons) {
    expect((await request.get(src)).headers()['content-type']).toBe('image/png');
  }
});

test('any screen opens offline after the first sign-in', async ({ openPage, employee }) => {
  const page = await openToday(openPage, employee);
  await page.context().setOffline(true);

  const response = await page.goto('/tasks');

  expect(response.fromServiceWorker()).toBe(true);
  await expect(page.getByRole('heading', { name: 'My Tasks' })).toBeVisible();
});

test('the service worker leaves API addresses to the server', async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);

  const response = await page.goto('/api/health');

  expect(await response.json()).toEqual({ status: 'ok' });
});

test('an update reloads only the tab in which the user accepts it', async ({
  openPage,
  employee,
}) => {
  const page = await openToday(openPage, employee);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/today');
  await expect(getTodayHeading(otherTab)).toBeVisible();
  const getLoadTime = (tab) => tab.evaluate(() => performance.timeOrigin);
  const otherTabLoadTime = await getLoadTime(otherTab);

  await installNewVersion(page);
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Reload' }).click(),
  ]);

  await expect(getTodayHeading(page)).toBeVisible();
  await expect(otherTab.getByText('Update available')).toBeVisible();
  expect(await getLoadTime(otherTab)).toBe(otherTabLoadTime);
});
