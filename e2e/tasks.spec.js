const { expect, expectAccessible, test } = require('./support/index.js');

/** The section headings and task titles, from top to bottom. */
const getListEntries = (page) => page.getByText(/^(Pending|Completed|Task )/);

test('acceptance check 3: a new employee sees an empty task list', async ({
  employee,
  openPage,
}) => {
  const page = await openPage(employee, { url: '/tasks' });

  await expect(page.getByText('No tasks yet')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expectAccessible(page);
});

test('acceptance check 9: a ticked task moves under today, and unticking returns it', async ({
  employee,
  openPage,
}) => {
  await employee.api.post('/tasks', { title: 'Task B' });
  await employee.api.post('/tasks', { title: 'Task A' });
  const page = await openPage(employee, { url: '/tasks' });

  await page.getByRole('checkbox', { name: 'Task A' }).click();
  await expect(getListEntries(page)).toHaveText([
    'Pending',
    'Task B',
    'Completed · Today',
    'Task A',
  ]);
  await expect
    .poll(() => employee.api.get('/tasks', { status: 'done' }))
    .toMatchObject({ items: [{ title: 'Task A' }] });
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Task A' }).click();
  await expect(getListEntries(page)).toHaveText(['Pending', 'Task A', 'Task B', 'Completed']);
});

test('a change from another device appears without a reload', async ({ employee, openPage }) => {
  const page = await openPage(employee, { url: '/tasks' });
  await expect(page.getByText('No tasks yet')).toBeVisible();

  await employee.api.post('/tasks', { title: 'Task A' });

  await expect(page.getByText('Task A')).toBeVisible();
});

test('an offline tick merges with a rename, and loses to a deletion, on another device', async ({
  employee,
  openPage,
}) => {
  const renamedTask = await employee.api.post('/tasks', { title: 'Task A' });
  const deletedTask = await employee.api.post('/tasks', { title: 'Task B' });
  const page = await openPage(employee, { url: '/tasks' });
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Task A' }).click();
  await page.getByRole('checkbox', { name: 'Task B' }).click();
  await employee.api.patch(`/tasks/${renamedTask.id}`, { title: 'Task C' });
  await employee.api.delete(`/tasks/${deletedTask.id}`);

  await page.context().setOffline(false);

  await expect(getListEntries(page)).toHaveText(['Pending', 'Completed · Today', 'Task C']);
  await expect(page.getByText(/couldn’t be sent/)).toBeHidden();
});
