const {
  expect,
  expectAccessible,
  offsetPosition,
  PHOTO_PATH,
  SITE_POSITION,
  test,
} = require('./support/index.js');
const { getButton } = require('./support/locators.js');

const STOCKED = { label: 'Is the display stocked?', type: 'bool', required: true };

async function openChecklist({ factory, employee, openPage }, items) {
  const template = await factory.createTemplate({ items });
  const visit = await factory.createVisit({ assignee: employee, template });
  await factory.startVisit(employee, visit);
  return { visit, page: await openPage(employee, { url: `/visits/${visit.id}/checklist` }) };
}

/** Opens Today at the site, waits until the app can restart without a network, and disconnects. */
async function openTodayOffline(openPage, employee) {
  const page = await openPage(employee, { geolocation: offsetPosition(SITE_POSITION, 80) });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.getByRole('button', { name: /^Next/ }).click();
  await expect(page.getByText(/\d items? · /)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline\./).first()).toBeVisible();
  return page;
}

async function verifyAndAnswer(page) {
  await getButton(page, 'Verify location').click();
  await expect(page.getByText('You’re at the site')).toBeVisible();
  await getButton(page, 'Start').click();
  await page.getByRole('radio', { name: 'Yes' }).click();
}

test('acceptance check 6: Submit scrolls to a blank required item, then completes', async ({
  factory,
  employee,
  admin,
  openPage,
}) => {
  const optionalItems = Array.from({ length: 32 }, (_, index) => ({
    label: `Note ${index}`,
    type: 'text',
  }));
  const { page, visit } = await openChecklist({ factory, employee, openPage }, [
    ...optionalItems,
    STOCKED,
    ...optionalItems,
  ]);

  await getButton(page, 'Submit').click();
  await expect(page.getByText('Answer this to submit')).toBeInViewport();
  await expect(page.getByText(STOCKED.label)).toBeInViewport();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await getButton(page, 'Submit').click();

  await expect(page.getByText('Visit completed')).toBeVisible();
  await expect
    .poll(() => admin.api.get(`/visits/${visit.id}`))
    .toMatchObject({ status: 'completed' });
  await expectAccessible(page);
});

test('acceptance check 7: a visit completed offline with a photo reaches the admin once', async ({
  factory,
  employee,
  admin,
  openPage,
}) => {
  const template = await factory.createTemplate({
    items: [STOCKED, { label: 'Shelf', type: 'photo' }],
  });
  const visit = await factory.createVisit({ assignee: employee, template });
  const page = await openTodayOffline(openPage, employee);

  await verifyAndAnswer(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo: Shelf').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByText('2 of 2 answered')).toBeVisible();
  await getButton(page, 'Submit').click();
  await expect(page.getByText(/when you’re back online/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/when you’re back online/)).toBeVisible();
  expect(await admin.api.get(`/visits/${visit.id}`)).toMatchObject({ status: 'planned' });
  await page.context().setOffline(false);

  await expect(page.getByText('Your supervisor can see it now.')).toBeVisible();
  const { status, submissions } = await admin.api.get(`/visits/${visit.id}`);
  expect(status).toBe('completed');
  expect(submissions).toMatchObject([
    { answers: [{ value: true }, { photoKeys: [expect.any(String)] }] },
  ]);

  const adminPage = await openPage(admin, { url: `/admin/visits/${visit.id}` });
  await expect(adminPage.getByText(STOCKED.label)).toHaveCount(1);
  await getButton(adminPage, 'View photo 1: Shelf').click();
  await expect(adminPage.getByRole('img', { name: 'Shelf: Photo 1 of 1' })).toBeVisible();
  await expectAccessible(adminPage);
});

test('a draft of every typed and drawn answer survives a reload', async ({
  factory,
  employee,
  admin,
  openPage,
}) => {
  const { page, visit } = await openChecklist({ factory, employee, openPage }, [
    { label: 'Fridge', type: 'number', unit: '°C', min: 2, max: 8 },
    { label: 'State', type: 'choice', options: ['Good', 'Poor'] },
    { label: 'Manager', type: 'signature', required: true },
  ]);

  await page.getByRole('textbox', { name: 'Fridge', exact: true }).fill('12,5');
  await page.getByRole('textbox', { name: 'Note: Fridge' }).fill('Door was open');
  await page.getByRole('radio', { name: 'Good' }).click();
  await getButton(page, 'Sign: Manager').click();
  const pad = page.getByTestId('signature-pad');
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 90 }, targetPosition: { x: 240, y: 40 } });
  await getButton(page, 'Done').click();
  await expectAccessible(page);
  await page.reload();
  await getButton(page, 'Submit').click();

  await expect(page.getByText('Your supervisor can see it now.')).toBeVisible();
  expect((await admin.api.get(`/visits/${visit.id}`)).submission.answers).toMatchObject([
    { value: 12.5, note: 'Door was open', isUnexpected: true },
    { value: 'Good' },
    { value: expect.stringMatching(/^M\d+ \d+(L\d+ \d+){2,}$/) },
  ]);
});

const ADMIN_CHANGES = {
  cancelled: {
    notice: /cancelled this visit/,
    apply: ({ api }, { id, updatedAt }) => api.post(`/visits/${id}/cancellation`, { updatedAt }),
  },
  reassigned: {
    notice: /gave this visit to someone else/,
    apply: ({ api }, { id, updatedAt }, assigneeId) =>
      api.patch(`/visits/${id}`, { updatedAt, assigneeId }),
  },
};

for (const [kind, { notice, apply }] of Object.entries(ADMIN_CHANGES)) {
  test(`both people see the conflict when a visit completed offline was ${kind}`, async ({
    factory,
    employee,
    admin,
    openPage,
  }) => {
    const visit = await factory.createVisit({ assignee: employee });
    const page = await openTodayOffline(openPage, employee);
    await verifyAndAnswer(page);
    await getButton(page, 'Submit').click();
    await expect(page.getByText('Visit completed')).toBeVisible();

    await apply(admin, visit, (await factory.createUser()).id);
    await page.context().setOffline(false);

    await expect(page.getByText(notice)).toBeVisible();
    await expect
      .poll(() => admin.api.get(`/visits/${visit.id}`))
      .toMatchObject({ conflicts: [{ kind }], submissions: [{ userId: employee.id }] });
  });
}
