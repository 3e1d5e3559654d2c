const { expect, expectAccessible, SITE_POSITION, test, VIEWPORTS } = require('./support/index.js');
const { getButton, getField } = require('./support/locators.js');

async function chooseFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name: 'sites.csv', mimeType: 'text/csv', buffer });
}

test('a site is added at the current position, edited and archived', async ({
  admin,
  openPage,
}) => {
  const geolocation = { latitude: SITE_POSITION.lat, longitude: SITE_POSITION.lng, accuracy: 12 };
  const page = await openPage(admin, { url: '/admin/sites', geolocation });
  await expect(page.getByText('No sites yet')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'New site').click();
  await getField(page, 'Name').fill('Harbour Clinic');
  await getButton(page, 'Use my current position').click();
  await expect(getField(page, 'Position')).toHaveValue('52.24, -0.9');
  await expectAccessible(page);
  await getButton(page, 'Save site').click();

  await page.getByRole('row', { name: /Harbour Clinic/ }).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Radius').fill('300');
  await getButton(page, 'Save site').click();
  await expect(page.getByText('Verified within 300 m')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Archive' }).click();
  await getButton(page, 'Archive').click();
  await expect(getButton(page, 'Restore site')).toBeVisible();
  const { items } = await admin.api.get('/sites?isArchived=true');
  expect(items).toMatchObject([{ ...SITE_POSITION, radiusM: 300, version: 2 }]);
});

test('a site shows its history and its next visit', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  const site = await factory.createSite();
  const scheduledStart = new Date(Date.now() - 60 * 60_000);
  const earlierVisit = await factory.createVisit({ assignee: employee, site, scheduledStart });
  await factory.completeVisit(employee, earlierVisit);
  await factory.createVisit({ assignee: employee, site });
  const page = await openPage(admin, { url: '/admin/sites', viewport: VIEWPORTS.phone });

  await page.getByText(/^Last: .* Next: Today/).click();

  await expect(page.getByRole('button', { name: /Maya Okafor.*Planned/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Maya Okafor.*Completed/ })).toBeVisible();
  await expectAccessible(page);
});

test('the import preview names row 3 and the cause, and writes nothing until confirmed', async ({
  admin,
  openPage,
}) => {
  const page = await openPage(admin, { url: '/admin/sites/import' });
  const lines = ['Laden;Breite;Länge', 'Bäckerei Müller;51,96;7,62', 'Kiosk Süd;91;7,63'];
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await expectAccessible(page);

  await chooseFile(page, Buffer.from(lines.join('\r\n'), 'latin1'));
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await page.getByRole('button', { name: /^Import Laden as/ }).click();
  await page.getByRole('radio', { name: 'Name', exact: true }).click();
  await expect(page.getByText('Choose a column for:')).toBeHidden();
  await expectAccessible(page);
  await getButton(page, 'Continue').click();

  await expect(
    page.getByRole('row', { name: /^3 Kiosk Süd.*Latitude 91 is out of range/ }),
  ).toBeVisible();
  await expectAccessible(page);
  expect((await admin.api.get('/sites')).items).toEqual([]);

  await getButton(page, 'Import 1 site').click();
  await getButton(page, 'View sites').click();
  await expect(page.getByRole('row', { name: /Bäckerei Müller/ })).toBeVisible();
});

test('the example file downloads and imports as it is', async ({ factory, admin, openPage }) => {
  await factory.createTemplate();
  const page = await openPage(admin, { url: '/admin/sites/import', viewport: VIEWPORTS.phone });
  const download = page.waitForEvent('download');
  await page.getByText('Download an example').click();
  const chunks = await (await (await download).createReadStream()).toArray();

  await chooseFile(page, Buffer.concat(chunks));
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 3 sites').click();

  await expect(page.getByText(/^With 2 weekly visit plans/)).toBeVisible();
  await expectAccessible(page);
});
