const {
  expect,
  expectAccessible,
  offsetPosition,
  SITE_POSITION,
  submitLogin,
  test,
} = require('./support/index.js');
const { clickButton } = require('./support/locators.js');

const NEW_PASSWORD = 'three plain words';

/** Resolves to the web link of the latest message to `email`. */
async function readMailLink(server, email) {
  const messages = (await server.listMail()).filter(({ to }) => to === email);
  return /href="(http[^"]+)"/.exec(messages.at(-1).html)[1];
}

async function chooseAction(page, label) {
  await clickButton(page, 'More actions');
  await page.getByRole('menuitem', { name: label }).click();
}

test('acceptance check 2: Forgot password confirms neutrally and mails a valid account', async ({
  page,
  server,
  employee,
}) => {
  await page.goto('/');
  await clickButton(page, 'Forgot password');
  await expectAccessible(page);

  for (const email of ['nobody@example.com', employee.email]) {
    await page.getByRole('textbox', { name: 'Company e-mail' }).fill(email);
    await clickButton(page, 'Send reset link');
    await expect(page.getByText(`If ${email} has an account, a reset link is`)).toBeVisible();
    await clickButton(page, 'Try again');
  }

  expect(await server.listMail()).toMatchObject([
    { to: employee.email, subject: 'Reset your Daymark password' },
  ]);
});

test('a reset link signs in once', async ({ page, server, employee }) => {
  await employee.api.post('/auth/forgot', { email: employee.email });
  const link = await readMailLink(server, employee.email);
  await page.goto(link);

  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  await expect(page.getByText('No visits today')).toBeVisible();
  expect(page.url()).not.toContain('code=');
  await page.goto(link);
  await expect(page.getByText('This link has been used')).toBeVisible();
  await clickButton(page, 'Open Daymark');
  await expect(page.getByText('No visits today')).toBeVisible();
});

test('a reset link opens in a browser whose session has expired', async ({
  server,
  employee,
  openPage,
}) => {
  await employee.api.post('/auth/forgot', { email: employee.email });
  const page = await openPage(employee);
  await expect(page.getByText('No visits today')).toBeVisible();
  await page.context().clearCookies();

  await page.goto(await readMailLink(server, employee.email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await clickButton(page, 'Save and sign in');

  await expect(page.getByText('No visits today')).toBeVisible();
});

test('an invitation mail leads to a completed first visit', async ({
  page,
  server,
  factory,
  admin,
  openPage,
}) => {
  const adminPage = await openPage(admin, { url: '/admin/people' });
  await clickButton(adminPage, 'Invite');
  await adminPage.getByLabel('E-mail addresses').fill('maya.okafor@example.com');
  await expectAccessible(adminPage);
  await clickButton(adminPage, 'Send invitation');
  await expect(adminPage.getByText('Maya Okafor')).toBeVisible();
  const [invitee] = (await admin.api.get('/users?state=invited')).items;
  const visit = await factory.createVisit({ assignee: invitee });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(offsetPosition(SITE_POSITION, 40));

  await page.goto(await readMailLink(server, invitee.email));
  await expect(page.getByLabel('Your name')).toHaveValue('Maya Okafor');
  await page.getByRole('textbox', { name: 'Password' }).fill(NEW_PASSWORD);
  await expectAccessible(page);
  await clickButton(page, 'Join');
  await clickButton(page, 'Verify location');
  await clickButton(page, 'Start');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByRole('button', { name: /^Submit/ }).click();

  await expect
    .poll(() => admin.api.get(`/visits/${visit.id}`))
    .toMatchObject({ status: 'completed', assigneeName: 'Maya Okafor' });
  await expect(adminPage.getByRole('radio', { name: /^Active 2/ })).toBeVisible();
});

test('deactivation reassigns visits and tells the user why and about unsent work', async ({
  factory,
  admin,
  employee,
  openPage,
}) => {
  const colleague = await factory.createUser({ name: 'Jonas Berg' });
  const visit = await factory.createVisit({ assignee: employee });
  const page = await openPage(employee, { url: '/tasks' });
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByLabel('Add a task').fill('Book van service');
  await page.keyboard.press('Enter');
  const adminPage = await openPage(admin, { url: `/admin/people/${employee.id}` });

  await chooseAction(adminPage, 'Deactivate');
  await adminPage.getByRole('button', { name: /^Reassign to/ }).click();
  await adminPage.getByRole('button', { name: /^Jonas Berg/ }).click();
  await expectAccessible(adminPage);
  await clickButton(adminPage, 'Deactivate');
  await expect(adminPage.getByText('1 visit reassigned to Jonas Berg')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText(/deactivated.*still holds 1 unsent change/)).toBeVisible();
  expect((await admin.api.get(`/visits/${visit.id}`)).assigneeId).toBe(colleague.id);

  await clickButton(adminPage, 'Reactivate');
  await expect(adminPage.getByText('can sign in again')).toBeVisible();
  await submitLogin(page, employee);
  await expect(page.getByRole('checkbox', { name: 'Book van service' })).toBeVisible();
  await expect(page.getByText('Waiting to send')).toBeHidden();
});

test('a deletion request leads to the deletion of the account', async ({
  admin,
  employee,
  openPage,
}) => {
  const page = await openPage(employee, { url: '/profile' });
  await clickButton(page, 'Request deletion of my data');
  await clickButton(page, 'Send request');
  await expect(page.getByText('Withdraw deletion request')).toBeVisible();
  const adminPage = await openPage(admin, { url: '/admin/overview' });

  await adminPage.getByText('Asked for their data to be deleted').click();
  await chooseAction(adminPage, 'Delete account');
  await clickButton(adminPage, 'Delete for good');

  await expect(adminPage.getByText('Account deleted')).toBeVisible();
  await expect(adminPage.getByText(employee.name)).toHaveCount(0);
  await expect(page.getByText('Sign in to Daymark')).toBeVisible();
});
