const { expect, expectAccessible, submitLogin, test } = require('./support/index.js');

async function addTask(page, title) {
  await page.getByLabel('Add a task').fill(title);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
}

async function listTaskTitles(user) {
  return (await user.api.get('/tasks')).items.map(({ title }) => title);
}

test('acceptance check 1: an account outside the organization is refused and loads no data', async ({
  page,
}) => {
  const apiPaths = new Set();
  page.on('request', (request) => apiPaths.add(/\/api(\/.*)/.exec(request.url())?.[1]));
  await page.goto('/');

  await submitLogin(page, { email: 'someone@elsewhere.test', password: 'any password' });

  await expect(page.getByText('This account is not authorized')).toBeVisible();
  expect([...apiPaths].filter(Boolean)).toEqual(['/auth/login']);
  await expectAccessible(page);
});

test('a wrong password is reported', async ({ page, employee }) => {
  await page.goto('/');

  await submitLogin(page, { email: employee.email, password: 'wrong password' });

  await expect(page.getByText('Incorrect e-mail or password')).toBeVisible();
});

test('an expired session returns to the same unfinished work', async ({ employee, openPage }) => {
  const page = await openPage(employee, { url: '/office-log' });
  await page.getByLabel('Title').fill('Stocktake');
  await page.request.post('/api/auth/logout', { data: {} });
  await expect(page.getByText('Your session ended.')).toBeVisible();

  await submitLogin(page, employee);

  await expect(page.getByLabel('Title')).toHaveValue('Stocktake');
});

test('work queued before an offline sign-out waits for its author', async ({
  factory,
  employee,
  openPage,
}) => {
  const colleague = await factory.createUser({ name: 'Jonas Berg' });
  const page = await openPage(employee, { url: '/tasks' });
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await page.context().setOffline(true);
  await addTask(page, 'Book van service');
  await clickButton('Profile');
  await clickButton('Sign out');
  await clickButton('Sign out anyway');
  await page.context().setOffline(false);

  await submitLogin(page, colleague);
  await clickButton('Profile');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await expectAccessible(page);
  expect([await listTaskTitles(employee), await listTaskTitles(colleague)]).toEqual([[], []]);

  await clickButton('Sign out');
  await submitLogin(page, employee);
  await expect.poll(() => listTaskTitles(employee)).toEqual(['Book van service']);
});

test('two tabs share one queue and one sign-out', async ({ employee, openPage }) => {
  const page = await openPage(employee, { url: '/tasks' });
  const otherPage = await page.context().newPage();
  await otherPage.goto('/tasks');
  await expect(otherPage.getByText('No tasks yet')).toBeVisible();
  const postedUrls = [];
  page.context().on('requestfinished', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/tasks')) {
      postedUrls.push(request.url());
    }
  });
  await page.context().setOffline(true);

  await addTask(page, 'Book van service');
  await expect(otherPage.getByText('Book van service')).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(otherPage.getByText('Sign in to Daymark')).toBeVisible();
  expect(postedUrls).toHaveLength(1);
});
