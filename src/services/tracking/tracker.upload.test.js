import { HttpError, NONE_DROPPED } from '../../../test/memoryServer.js';
import { advanceSeconds, startTracker } from '../../../test/trackerEnvironment.js';

afterEach(() => jest.useRealTimers());

const listPeriods = (server) =>
  server.db.sharingPeriods.list().map(({ endReason }) => endReason ?? 'open');

test('a ping is uploaded within 10 s and leaves the queue', async () => {
  const { emitFix, listUploadedTimes, listQueuedPings } = await startTracker();

  await emitFix();
  await advanceSeconds(10);

  expect(listUploadedTimes()).toEqual(['10:00:00']);
  expect(await listQueuedPings()).toEqual([]);
});

test('after three hours offline the current position is sent first', async () => {
  const { adapters, tracker, emitFixesFor, listUploadedTimes } = await startTracker();
  adapters.network.setOnline(false);
  await emitFixesFor(3 * 60 * 60);

  adapters.network.setOnline(true);
  await tracker.refresh();
  await advanceSeconds(0);

  expect(listUploadedTimes()).toHaveLength(180);
  expect(listUploadedTimes()[0]).toBe('12:59:00');
});

test('a server error keeps the pings until a retry succeeds', async () => {
  const { server, emitFix, listUploadedTimes } = await startTracker();
  const restoreRoute = server.setRoute('POST /pings', () => {
    throw new HttpError(503, 'unavailable', 'Try again.');
  });
  await emitFix();
  await advanceSeconds(10);

  restoreRoute();
  await advanceSeconds(60);

  expect(listUploadedTimes()).toEqual(['10:00:00']);
});

test('a pause made offline reaches the server with its own time, before the backlog', async () => {
  const { server, adapters, tracker, emitFixesFor } = await startTracker();
  adapters.network.setOnline(false);
  await emitFixesFor(60);
  await tracker.setEnabled(false);

  adapters.network.setOnline(true);
  await advanceSeconds(60);

  const [periodRequest, pingRequest] = server.requests.slice(-2);
  expect(periodRequest.body).toMatchObject({ endedAt: '2027-01-11T10:01:00.000Z' });
  expect(pingRequest.route).toBe('POST /pings');
});

test('the switch and queued pings survive a restart', async () => {
  const environment = await startTracker();
  environment.adapters.network.setOnline(false);
  await environment.emitFix();
  await environment.tracker.stop({ isSignedOut: false });
  environment.adapters.network.setOnline(true);

  const tracker = await environment.createRunningTracker();

  expect(tracker.getState().status.kind).toBe('sharing');
  expect(environment.listUploadedTimes()).toEqual(['10:00:00']);
  expect(listPeriods(environment.server)).toEqual(['open']);
});

test('signing in again ends the earlier period and opens a new one', async () => {
  const { server, tracker, createRunningTracker } = await startTracker();
  await tracker.stop({ isSignedOut: true });

  await createRunningTracker();

  expect(listPeriods(server)).toEqual(['signed_out', 'open']);
});

test('a period that the server has ended is replaced', async () => {
  const { server, tracker, createRunningTracker } = await startTracker();
  const [{ id: endedId }] = server.db.sharingPeriods.list();
  const end = { endedAt: new Date().toJSON(), endReason: 'signed_out' };
  server.setRoute('PUT /sharing-periods/{id}', ({ db, params, body }) =>
    db.sharingPeriods.put({ ...body, id: params.id, ...(params.id === endedId && end) }),
  );
  await tracker.stop({ isSignedOut: false });

  await createRunningTracker();

  expect(listPeriods(server)).toEqual(['signed_out', 'open']);
});

test('the server learns that the permission is missing', async () => {
  const { server, adapters, tracker } = await startTracker({ isEnabled: false });
  adapters.location.permission = 'approximate';

  await tracker.setEnabled(true);
  await advanceSeconds(0);

  expect(listPeriods(server)).toEqual(['permission_needed']);
});

test('pings that the server drops as future are reported as a wrong clock', async () => {
  const { server, tracker, emitFix } = await startTracker();
  server.setRoute('POST /pings', () => ({ accepted: 0, dropped: { ...NONE_DROPPED, future: 1 } }));

  await emitFix();

  expect(tracker.getState().isClockAhead).toBe(true);
});
