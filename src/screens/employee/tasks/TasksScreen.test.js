import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays, subDays, subMinutes } from 'date-fns';

import { enterText, pressButton } from '../../../../test/actions.js';
import { buildTask } from '../../../../test/factories/tasks.js';
import { buildUser } from '../../../../test/factories/users.js';
import { DESKTOP_WIDTH, renderApp } from '../../../../test/renderApp.js';
import { toDateKey } from '../../../utils/dates.js';

const user = buildUser();

function renderTasks(taskFields, options) {
  const tasks = taskFields.map((fields) => buildTask({ userId: user.id, ...fields }));
  return renderApp({ user, url: '/tasks', records: { tasks }, ...options });
}

/** Returns the section headings and the titles that start with "Task", from top to bottom. */
function readList() {
  return screen.getAllByText(/^(Pending|Completed|Task )/).map((text) => text.props.children);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 10) }));

test('acceptance check 3: a new employee sees an empty task list', async () => {
  await renderTasks([]);

  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('acceptance check 9: a ticked task moves under today, and unticking returns it', async () => {
  await renderTasks([{ title: 'Task A' }, { title: 'Task B' }]);

  await pressButton('Task A', 'checkbox');
  expect(readList()).toEqual(['Pending', 'Task B', 'Completed · Today', 'Task A']);

  await pressButton('Task A', 'checkbox');
  expect(readList()).toEqual(['Pending', 'Task A', 'Task B', 'Completed']);
});

test('a task added offline survives a restart and syncs once', async () => {
  const { server, setOnline, restart } = await renderTasks([]);
  await setOnline(false);
  await enterText('Add a task', ' Book van service ');
  await pressButton('Add task');

  await restart();
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText(/1 change will send when you reconnect/)).toBeOnTheScreen();
  await setOnline(true);

  await waitFor(() =>
    expect(server.db.tasks.list()).toMatchObject([{ title: 'Book van service' }]),
  );
});

test('a full device reports the error and keeps the typed title', async () => {
  const { adapters } = await renderTasks([]);
  adapters.storage.isFull = true;

  await enterText('Add a task', 'Book van service');
  await pressButton('Add task');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Book van service');
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('a title over the limit is not queued', async () => {
  const { server } = await renderTasks([]);

  await enterText('Add a task', 'x'.repeat(201));
  await pressButton('Add task');

  expect(screen.getByText('Use at most 200 characters')).toBeOnTheScreen();
  expect(server.listRequests('POST /tasks')).toEqual([]);
});

test('an edit sends only the fields that changed', async () => {
  const { server } = await renderTasks([{ title: 'Task A' }]);
  await pressButton('Task A');

  await enterText('Notes', 'Ask for Sam');
  await pressButton('Tomorrow', 'radio');
  await pressButton('Save');

  expect(await screen.findByText('Due tomorrow')).toBeOnTheScreen();
  expect(server.listRequests('PATCH /tasks/{id}')[0].body).toEqual({
    notes: 'Ask for Sam',
    dueDate: toDateKey(addDays(Date.now(), 1)),
    sentAt: expect.any(String),
  });
});

test('closing an edited task asks first', async () => {
  await renderTasks([{ title: 'Task A' }]);
  await pressButton('Task A');
  await enterText('Title', 'Task B');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Undo restores a deleted task with its notes', async () => {
  const { server } = await renderTasks([{ title: 'Task A', notes: 'Ask for Sam' }]);
  await pressButton(/Task A/);
  await pressButton('Delete');
  expect(screen.queryByText('Task A')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('Task A')).toBeOnTheScreen();
  expect(server.db.tasks.list()).toMatchObject([{ title: 'Task A', notes: 'Ask for Sam' }]);
});

test('a task that another device deleted disappears without an error', async () => {
  const { server } = await renderTasks([{ title: 'Task A' }]);
  await screen.findByText('Task A');
  const [task] = server.db.tasks.list();
  await act(async () => server.db.tasks.update(task.id, { isDeleted: true }));

  await pressButton('Task A', 'checkbox');

  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
});

test('an overdue task is marked, beside the completed ones on a desktop', async () => {
  const dueDate = toDateKey(subDays(Date.now(), 3));
  await renderTasks([{ dueDate }, { completedAt: new Date().toJSON() }], { width: DESKTOP_WIDTH });

  expect(await screen.findByText(/^Overdue since/)).toBeOnTheScreen();
  expect(screen.getByText('Completed · Today')).toBeOnTheScreen();
});

test('only a screenful of 5,000 completed tasks is rendered', async () => {
  await renderTasks(
    Array.from({ length: 5000 }, (_, index) => ({
      completedAt: subMinutes(Date.now(), index * 90).toJSON(),
    })),
  );

  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
});
