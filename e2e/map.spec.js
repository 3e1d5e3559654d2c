const { expect, expectAccessible, test } = require('./support/index.js');

const TILE_URL = 'https://api.mapbox.com/**';

test.beforeEach(async ({ factory, employee }) => {
  await factory.createVisit({ assignee: employee });
});

async function openVisit(page) {
  await page
    .getByRole('button', { name: /Riverside Pharmacy/ })
    .first()
    .click();
}

test('the map requests Mapbox tiles with the token and credits them', async ({
  openPage,
  employee,
}) => {
  const page = await openPage(employee);
  const tileRequest = page
    .context()
    .waitForEvent('request', (request) => request.url().includes('/tiles/'));

  await openVisit(page);

  expect((await tileRequest).url()).toContain('access_token=pk.test');
  await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
  await expectAccessible(page);
});

test('a visit stays usable when tiles fail', async ({ openPage, employee }) => {
  const page = await openPage(employee);
  await page.context().route(TILE_URL, (route) => route.abort());

  await openVisit(page);

  await expect(page.getByText('Map unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Verify location' })).toBeEnabled();
});

test('a map whose worker script fails to load shows the placeholder', async ({
  openPage,
  employee,
}) => {
  const page = await openPage(employee, { serviceWorkers: 'block' });
  await page.context().route('**/maplibre-gl-worker*', (route) => route.abort());

  await openVisit(page);

  await expect(page.getByText('Map unavailable')).toBeVisible();
});

test('a browser without WebGL shows the placeholder', async ({ openPage, employee }) => {
  const page = await openPage(employee);
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await openVisit(page);

  await expect(page.getByText('Map unavailable')).toBeVisible();
});

test('a map that failed can be reloaded', async ({ openPage, employee }) => {
  const page = await openPage(employee);
  await page.context().route(TILE_URL, (route) => route.abort());
  await page.goto('/team-map');
  await expect(page.getByText('Map unavailable')).toBeVisible();
  await page.context().unroute(TILE_URL);

  await page.getByRole('button', { name: 'Reload map' }).click();

  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
});

test('the map follows the size of its container', async ({ openPage, employee }) => {
  const page = await openPage(employee);
  await openVisit(page);
  const canvas = page.locator('canvas').filter({ visible: true });
  const initialBox = await canvas.boundingBox();
  const { width, height } = page.viewportSize();

  await page.setViewportSize({ width: width + 50, height });

  await expect.poll(async () => (await canvas.boundingBox()).width).toBe(initialBox.width + 50);
});
