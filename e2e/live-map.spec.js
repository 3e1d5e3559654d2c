const {
  expect,
  expectAccessible,
  offsetPosition,
  SITE_POSITION,
  test,
} = require('./support/index.js');
const { buildPing, startSharing } = require('./support/locations.js');
const { findMapPixels } = require('./support/mapPixels.js');

const TRAVELLING_MARKER_COLOR = '#1570EF';
const MIN_MARKER_PIXEL_COUNT = 200;
const MIN_MOVEMENT_PIXELS = 40;
// Shorter than the 30 s poll, so only a push can meet it.
const PUSH_TIMEOUT_MS = 15_000;
const POLL_TIMEOUT_MS = 90_000;

const findMarker = (page) => findMapPixels(page, TRAVELLING_MARKER_COLOR);

async function openSharingDevice(openPage, user) {
  const page = await openPage(user, { geolocation: offsetPosition(SITE_POSITION, 0) });
  await page.getByRole('switch', { name: 'Location sharing' }).click();
  await page.getByRole('button', { name: 'Turn on sharing' }).click();
  await expect(page.getByText('Only while this tab is open')).toBeVisible();
  // An emulated fix keeps the time at which it was set, which must not precede the sharing.
  await page.context().setGeolocation(offsetPosition(SITE_POSITION, 0));
  return page;
}

async function openMap(openPage, user, url, { isPushBlocked = false } = {}) {
  const page = await openPage(user);
  if (isPushBlocked) {
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  }
  await page.goto(url);
  await expect
    .poll(async () => (await findMarker(page)).count)
    .toBeGreaterThan(MIN_MARKER_PIXEL_COUNT);
  return page;
}

for (const isPushBlocked of [false, true]) {
  test(`acceptance check 10: both maps show a 200 m move with push ${
    isPushBlocked ? 'blocked' : 'working'
  }`, async ({ admin, employee, factory, openPage }) => {
    test.slow();
    const colleague = await factory.createUser({ name: 'Jonas Berg' });
    const device = await openSharingDevice(openPage, employee);
    await expect.poll(async () => (await admin.api.get('/live')).items).toHaveLength(1);
    const maps = await Promise.all([
      openMap(openPage, admin, '/admin/live-map', { isPushBlocked }),
      openMap(openPage, colleague, '/team-map', { isPushBlocked }),
    ]);
    const markersBefore = await Promise.all(maps.map(findMarker));

    await device.context().setGeolocation(offsetPosition(SITE_POSITION, 200));

    const timeout = isPushBlocked ? POLL_TIMEOUT_MS : PUSH_TIMEOUT_MS;
    await Promise.all(
      maps.map((page, index) =>
        expect
          .poll(async () => markersBefore[index].y - (await findMarker(page)).y, { timeout })
          .toBeGreaterThan(MIN_MOVEMENT_PIXELS),
      ),
    );
  });
}

test('pausing removes the position and tells the admin why', async ({
  admin,
  employee,
  openPage,
}) => {
  const device = await openSharingDevice(openPage, employee);
  const liveMap = await openPage(admin, { url: '/admin/live-map' });
  const row = liveMap.getByRole('button', { name: /Maya Okafor/ });
  await expect(row).toContainText('Travelling');

  await device.getByRole('switch', { name: 'Location sharing' }).click();

  await expect(row).toContainText(/Paused at \d\d:\d\d/);
  expect((await admin.api.get('/live')).items).toEqual([]);
});

test('positions recorded offline reach the path after reconnecting', async ({
  employee,
  openPage,
}) => {
  const device = await openSharingDevice(openPage, employee);
  const { localDate } = await employee.api.get('/live');
  const countPings = async () =>
    (await employee.api.get(`/users/${employee.id}/pings`, { date: localDate })).items.length;
  await expect.poll(countPings).toBe(1);
  await device.context().setOffline(true);
  await device.context().setGeolocation(offsetPosition(SITE_POSITION, 60));
  await expect(device.getByText('Offline.')).toBeVisible();

  await device.context().setOffline(false);

  await expect.poll(countPings).toBe(2);
});

test('both maps are accessible, also with a person selected', async ({
  admin,
  employee,
  factory,
  openPage,
}) => {
  const colleague = await factory.createUser({ name: 'Jonas Berg' });
  await startSharing(colleague);
  await colleague.api.post('/pings', { pings: [buildPing(0)] });

  for (const [user, url] of [
    [admin, '/admin/live-map'],
    [employee, '/team-map'],
  ]) {
    const page = await openMap(openPage, user, url);
    await expectAccessible(page);
    await page.getByRole('button', { name: /Jonas Berg/ }).click();
    await expect(page.getByRole('heading', { name: 'Jonas Berg' })).toBeVisible();
    await expectAccessible(page);
  }
});

test('the search field keeps the focus while a scrolled list shortens', async ({
  admin,
  factory,
  openPage,
}) => {
  await Promise.all(Array.from({ length: 15 }, () => factory.createUser()));
  const page = await openPage(admin, { url: '/admin/live-map' });
  await page.getByRole('button', { name: /Employee 9/ }).scrollIntoViewIfNeeded();

  await page.getByRole('searchbox').fill('nobody');

  await expect(page.getByText('No results for “nobody”')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
});
