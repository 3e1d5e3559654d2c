import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/actions.js';
import { buildOfficeLog } from '../../../../test/factories/officeLogs.js';
import { buildUser } from '../../../../test/factories/users.js';
import { HttpError } from '../../../../test/memoryServer.js';
import {
  buildPlannedVisit,
  CLINIC,
  getPlanTime,
  GROCER,
  JONAS,
  MAYA,
  PLAN_DATE_KEY,
  renderPlanning,
} from '../../../../test/planning.js';
import { DESKTOP_WIDTH, PHONE_WIDTH } from '../../../../test/renderApp.js';

const AGENDA_URL = `/admin/agenda?date=${PLAN_DATE_KEY}`;

const renderAgenda = (records, options) => renderPlanning({ url: AGENDA_URL, records, ...options });
const findPerson = async ({ name }) => within(await screen.findByLabelText(name));

test('a day without visits offers to plan one', async () => {
  await renderAgenda({ visits: [] });

  await pressButton('Plan a visit');

  expect(await screen.findByRole('heading', { name: 'New visit' })).toBeOnTheScreen();
});

test('a narrow phone filters by status from a menu', async () => {
  const { server } = await renderAgenda({ visits: [] }, { width: 320 });

  await pressButton('Status');
  await pressButton('Late', 'radio');

  await waitFor(() => expect(server.listRequests('GET /agenda').at(-1).query.status).toBe('late'));
});

describe.each([PHONE_WIDTH, DESKTOP_WIDTH])('at a width of %d', (width) => {
  test('each person has their own visits and office logs', async () => {
    const [start, end] = [8, 9].map((hour) => getPlanTime(hour).toISOString());
    const officeLogs = [buildOfficeLog({ userId: JONAS.id, title: 'Weekly report', start, end })];

    await renderAgenda({ visits: [buildPlannedVisit(CLINIC, 9)], officeLogs }, { width });

    expect((await findPerson(MAYA)).getByText('Harbour Clinic')).toBeOnTheScreen();
    expect(await (await findPerson(JONAS)).findByText('Weekly report')).toBeOnTheScreen();
    expect((await findPerson(JONAS)).getByText('No visits')).toBeOnTheScreen();
  });

  test('an office log shows that the device’s clock was wrong', async () => {
    const [start, end] = [8, 9].map((hour) => getPlanTime(hour).toISOString());
    const log = {
      userId: MAYA.id,
      title: 'Weekly report',
      start,
      end,
      clockDifferenceSeconds: 7200,
    };
    await renderAgenda({ officeLogs: [buildOfficeLog(log)] }, { width });

    await pressButton(/Weekly report/);

    expect(await screen.findByText(/Maya Okafor’s device was 2 h.* behind/)).toBeOnTheScreen();
  });

  test('overlapping visits are pointed out', async () => {
    const visits = [buildPlannedVisit(CLINIC, 9), buildPlannedVisit(GROCER, 9)];

    await renderAgenda({ visits }, { width });

    expect((await findPerson(MAYA)).getByText('2 visits overlap')).toBeOnTheScreen();
  });

  test('a day of the week view opens that day for that person', async () => {
    const visits = [buildPlannedVisit(CLINIC, 9), buildPlannedVisit(GROCER, 11)];
    await renderAgenda({ visits }, { width, url: `${AGENDA_URL}&view=week` });

    await pressButton(/^Maya Okafor, .*: 2 visits$/);

    expect(await screen.findByText('11:00', { includeHiddenElements: false })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
    expect(screen.queryByLabelText(JONAS.name)).toBeNull();
  });

  test('only the first rows of a large team are rendered', async () => {
    const users = Array.from({ length: 100 }, (_, index) => buildUser({ name: `Person ${index}` }));

    await renderAgenda({ users }, { width });

    expect((await screen.findAllByText('No visits')).length).toBeLessThan(20);
  });
});

test('pressing a free time opens the form for that person and quarter hour', async () => {
  await renderAgenda({}, { width: DESKTOP_WIDTH });
  const freeTime = await screen.findByTestId(`free-time-${JONAS.id}`, {
    includeHiddenElements: true,
  });

  // An hour is 93 points wide at this width.
  await act(async () => freeTime.props.onResponderRelease({ nativeEvent: { locationX: 150 } }));

  expect(await screen.findByRole('button', { name: 'Person: Jonas Berg' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Time')).toHaveAccessibilityValue({
    text: getPlanTime(9, 30).toJSON(),
  });
});

test('a long press on a visit offers the actions that dragging performs', async () => {
  await renderAgenda({ visits: [buildPlannedVisit(CLINIC, 9)] });

  fireEvent(await screen.findByText('Harbour Clinic'), 'longPress');

  expect(await screen.findByRole('menuitem', { name: 'Move' })).toBeOnTheScreen();
  expect(screen.getByRole('menuitem', { name: 'Reassign' })).toBeOnTheScreen();
});

test('a search without results can be cleared', async () => {
  await renderAgenda();
  await enterText('Search people or sites', 'nobody');
  await screen.findByText('No results for “nobody”');

  await pressButton('Clear filters');

  expect(await screen.findByText(MAYA.name)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search people or sites')).toHaveDisplayValue('');
});

test('an invalid date or status in the URL falls back to today and all statuses', async () => {
  const { server } = await renderAgenda({}, { url: '/admin/agenda?date=soon&status=bogus' });

  await screen.findByText(MAYA.name);

  expect(screen.getByText(/^Today, /)).toBeOnTheScreen();
  expect(server.listRequests('GET /agenda')[0].query.status).toBeUndefined();
});

test('a failed load can be retried', async () => {
  let restoreRoute;
  const arrange = ({ server }) => {
    restoreRoute = server.setRoute('GET /agenda', () => {
      throw new HttpError(422, 'invalid_input', 'This list has changed. Reload it.');
    });
  };
  await renderAgenda({}, { arrange });
  await screen.findByText('This list has changed. Reload it.');
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByText(MAYA.name)).toBeOnTheScreen();
});

test('an organization without employees is told what to do next', async () => {
  await renderAgenda({ users: [] });

  expect(await screen.findByText('No one to plan for yet')).toBeOnTheScreen();
});
