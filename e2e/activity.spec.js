const { randomUUID } = require('node:crypto');

const { addMinutes, format, startOfYesterday } = require('date-fns');

const { expect, expectAccessible, test } = require('./support/index.js');
const { buildPing, startSharing } = require('./support/locations.js');
const { findMapPixels } = require('./support/mapPixels.js');

const PATH_COLOR = '#4F46E5';
const MIN_PATH_PIXEL_COUNT = 150;

const getTime = (minutesAfterNine) => addMinutes(startOfYesterday(), 9 * 60 + minutesAfterNine);

/** Yesterday: 1.2 km, a gap of 40 minutes and 1 km, then another 0.6 km and one visit. */
async function recordYesterday(factory, employee) {
  await startSharing(employee, startOfYesterday());
  const distancesByMinute = { 0: 0, 5: 600, 10: 1200, 50: 2200, 55: 2800 };
  const pings = Object.entries(distancesByMinute).map(([minute, distanceM]) =>
    buildPing(distanceM, getTime(Number(minute))),
  );
  await employee.api.post('/pings', { pings });

  const items = [{ label: 'Notes', type: 'text', required: false }];
  const template = await factory.createTemplate({ items });
  const visit = await factory.createVisit({ assignee: employee, template });
  await factory.startVisit(employee, visit, { verifiedAt: getTime(60) });
  await employee.api.post('/submissions', {
    id: randomUUID(),
    visitId: visit.id,
    submittedAt: getTime(102),
    answers: [],
  });
}

async function expectYesterday(page) {
  await expect(page.getByText('1.8 km')).toBeVisible();
  await expect(page.getByRole('button', { name: /Riverside Pharmacy/ })).toContainText(
    '42 min on site',
  );
  await expect(page.getByText('09:10–09:50')).toBeVisible();
  await expect
    .poll(async () => (await findMapPixels(page, PATH_COLOR)).count)
    .toBeGreaterThan(MIN_PATH_PIXEL_COUNT);
  await expectAccessible(page);
}

test('acceptance check 12: yesterday shows the path, the distance and the completed visits', async ({
  employee,
  factory,
  openPage,
}) => {
  await recordYesterday(factory, employee);
  const page = await openPage(employee, { url: '/activity' });

  await page.getByRole('button', { name: 'Previous day' }).click();

  await expectYesterday(page);
});

test('an admin opens the activity of any person', async ({
  admin,
  employee,
  factory,
  openPage,
}) => {
  await recordYesterday(factory, employee);
  const date = format(startOfYesterday(), 'yyyy-MM-dd');

  const page = await openPage(admin, { url: `/admin/people/${employee.id}/activity?date=${date}` });

  await expect(page.getByText('Maya Okafor').filter({ visible: true })).toBeVisible();
  await expectYesterday(page);
});
