import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/actions.js';
import { buildOfficeLog } from '../../../../test/factories/officeLogs.js';
import { buildUser } from '../../../../test/factories/users.js';
import { renderApp } from '../../../../test/renderApp.js';

const user = buildUser();
const createTime = (hours, minutes = 0) => new Date(2027, 0, 12, hours, minutes);

function renderLogs({ url = '/office-log', hasLog = false } = {}) {
  const officeLogs = hasLog ? [buildOfficeLog({ userId: user.id })] : [];
  return renderApp({ user, url, records: { officeLogs } });
}

async function chooseTime(label, time) {
  await act(async () => fireEvent(screen.getAllByLabelText(label).at(-1), 'change', time));
}

function readStoredPeriods(server) {
  return server.db.officeLogs.list().map(({ start, end }) => [new Date(start), new Date(end)]);
}

beforeEach(() => jest.useFakeTimers({ now: createTime(10) }));

test('acceptance check 8: a log that ends before it starts is refused and not saved', async () => {
  const { server } = await renderLogs();
  await enterText('Title', 'Weekly report');
  await chooseTime('Start', createTime(9));
  await chooseTime('End', createTime(8));

  await pressButton('Save log');

  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
  expect(screen.getByText('No office work logged today.')).toBeOnTheScreen();
  expect(server.listRequests('POST /office-logs')).toEqual([]);
});

test('a log needs a title', async () => {
  await renderLogs();

  await pressButton('Save log');

  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
});

test('running office work survives a restart and ends when it is saved', async () => {
  const { server, restart } = await renderLogs({ url: '/today' });
  await pressButton('Start office work');
  await enterText('Title', 'Stocktake');
  jest.setSystemTime(createTime(10, 40));

  await restart();
  expect(await screen.findByText('Stocktake · 40 min')).toBeOnTheScreen();
  await pressButton(/Office work is running/);
  jest.setSystemTime(createTime(10, 45));
  await pressButton('Save log');
  await pressButton('Back');

  const [[start, end]] = readStoredPeriods(server);
  expect([start.getMinutes(), end.getMinutes()]).toEqual([0, 45]);
  expect(await screen.findByRole('button', { name: /Stocktake/ })).toHaveTextContent(
    /Office work · 45 min/,
  );
  expect(screen.getByRole('button', { name: 'Start office work' })).toBeOnTheScreen();
});

test('work left running overnight needs an end on its own day', async () => {
  const { server, restart } = await renderLogs({ url: '/today' });
  await pressButton('Start office work');
  await enterText('Title', 'Stocktake');
  jest.setSystemTime(createTime(24 + 8));
  await restart('/office-log');

  await pressButton('Save log');
  expect(screen.getByText('Choose when you finished')).toBeOnTheScreen();
  await chooseTime('End', createTime(24 + 17));
  await pressButton('Save log');

  expect(readStoredPeriods(server)[0][1]).toEqual(createTime(17));
});

test('discarding running work logs nothing', async () => {
  const { server } = await renderLogs({ url: '/today' });
  await pressButton('Start office work');

  await pressButton('Discard');
  await pressButton('Discard log');

  expect(screen.queryByText(/Running since/)).toBeNull();
  expect(server.db.officeLogs.list()).toEqual([]);
});

test('an overlap is a warning that does not prevent saving', async () => {
  const { server } = await renderLogs({ hasLog: true });
  await enterText('Title', 'Calls');

  await chooseTime('Start', createTime(8, 30));
  expect(await screen.findByText(/Overlaps “Weekly report”/)).toBeOnTheScreen();
  await pressButton('Save log');

  expect(server.db.officeLogs.list()).toHaveLength(2);
});

test('the blank form does not warn about the log that was just saved', async () => {
  await renderLogs();
  await enterText('Title', 'Calls');

  await pressButton('Save log');

  await screen.findByRole('button', { name: /Calls/ });
  expect(screen.queryByText(/^Overlaps/)).not.toBeOnTheScreen();
});

test('an edit made offline carries the time at which it was made', async () => {
  const { server, setOnline } = await renderLogs({ hasLog: true });
  await pressButton(/Weekly report/);
  await setOnline(false);
  await chooseTime('End', createTime(9));
  await pressButton('Save');
  jest.setSystemTime(createTime(24 + 8));

  await setOnline(true);

  const [{ body }] = server.listRequests('PATCH /office-logs/{id}');
  expect(body.editedAt).toMatch(/^2027-01-12T10:00/);
  expect(readStoredPeriods(server)).toEqual([[createTime(8), createTime(9)]]);
});

test('an edit that is saved after midnight is refused and not queued', async () => {
  const { server } = await renderLogs({ hasLog: true });
  await pressButton(/Weekly report/);
  await chooseTime('End', createTime(9));
  jest.setSystemTime(createTime(24, 1));

  await pressButton('Save');

  expect(await screen.findByText('A log can only be changed on its own day.')).toBeOnTheScreen();
  expect(server.listRequests('PATCH /office-logs/{id}')).toEqual([]);
});

test('Undo restores a deleted log', async () => {
  const { server } = await renderLogs({ hasLog: true });
  await pressButton(/Weekly report/);
  await pressButton('Delete');
  expect(server.db.officeLogs.list()).toEqual([]);

  await pressButton('Undo');

  expect(readStoredPeriods(server)).toEqual([[createTime(8), createTime(8, 40)]]);
});

test('a full device reports the error and keeps the form', async () => {
  const { adapters } = await renderLogs();
  await enterText('Title', 'Stocktake');
  adapters.storage.isFull = true;

  await pressButton('Save log');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stocktake');
  expect(screen.queryByText('Log saved')).toBeNull();
});
