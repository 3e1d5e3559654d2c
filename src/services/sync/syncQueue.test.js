import { createEnvironment } from '../../../test/environment.js';
import { buildLogPayload, buildSubmissionPayload } from '../../../test/factories/operations.js';
import { buildUser } from '../../../test/factories/users.js';
import { buildVisit } from '../../../test/factories/visits.js';
import {
  dropRequest,
  dropResponse,
  injectFaults,
  respondWithHtml,
  respondWithStatus,
} from '../../../test/faults.js';
import { startServices } from '../../../test/startServices.js';
import { createPingQueue } from '../tracking/pingQueue.js';

const user = buildUser();
const visit = buildVisit({ assigneeId: user.id });
let adapters;
let server;
let services;
let queue;

const listTypes = () => queue.getState().map(({ type }) => type);

async function restartServices() {
  services?.stop();
  services = await startServices(adapters);
  ({ queue } = services);
}

async function enqueueAndSend(type, payload) {
  const operation = await queue.enqueue(type, payload);
  await jest.advanceTimersByTimeAsync(0);
  return operation;
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ adapters, server } = await createEnvironment({ user, records: { visits: [visit] } }));
  await restartServices();
});

test('a log whose response was lost is retried under the same ID and leaves the queue', async () => {
  injectFaults(adapters, '/office-logs', [dropResponse]);
  await enqueueAndSend('createOfficeLog', buildLogPayload());
  expect(listTypes()).toEqual(['createOfficeLog']);

  await jest.advanceTimersByTimeAsync(1000);

  expect(server.listRequests('POST /office-logs')).toHaveLength(2);
  expect(server.db.officeLogs.list()).toHaveLength(1);
  expect(listTypes()).toEqual([]);
});

test('an item stays queued through a 500, an HTML 200 and a 429, then syncs', async () => {
  const faults = [respondWithStatus(500), respondWithHtml, respondWithStatus(429)];
  injectFaults(adapters, '/submissions', faults);
  await enqueueAndSend('submitChecklist', buildSubmissionPayload(visit));

  await jest.advanceTimersByTimeAsync(3000);
  expect(queue.getState()).toMatchObject([{ failure: null }]);
  await jest.advanceTimersByTimeAsync(4000);

  expect(listTypes()).toEqual([]);
  expect(server.db.submissions.list()).toHaveLength(1);
});

test.each([
  ['JSON without the ID', () => ({ status: 200, data: { ok: true } })],
  ['a 404 page of a proxy', () => ({ status: 404, data: '<html>Not found</html>' })],
  ['a 408', respondWithStatus(408)],
])('%s neither confirms nor fails an item', async (_, fault) => {
  injectFaults(adapters, '/office-logs', [fault]);

  await enqueueAndSend('createOfficeLog', buildLogPayload());

  expect(queue.getState()).toMatchObject([{ failure: null }]);
});

test('retries have no limit', async () => {
  injectFaults(adapters, '/office-logs', Array(50).fill(dropRequest));
  await enqueueAndSend('createOfficeLog', buildLogPayload());

  await jest.advanceTimersByTimeAsync(50 * 60_000);

  expect(server.db.officeLogs.list()).toHaveLength(1);
});

test('a rejected log is kept as failed while a later checklist syncs', async () => {
  injectFaults(adapters, '/office-logs', [respondWithStatus(422)]);
  const payload = buildLogPayload();
  await enqueueAndSend('createOfficeLog', payload);
  await enqueueAndSend('submitChecklist', buildSubmissionPayload(visit));
  expect(services.onRejected).toHaveBeenCalledTimes(1);

  await restartServices();

  expect(queue.getState()).toMatchObject([{ payload, failure: { code: 'status_422' } }]);
  expect(server.db.submissions.list()).toHaveLength(1);
});

test('a rejected operation holds back later ones on its record until it is retried', async () => {
  injectFaults(adapters, '/office-logs', [respondWithStatus(409)]);
  const record = buildLogPayload();
  const { id } = await enqueueAndSend('createOfficeLog', record);
  await enqueueAndSend('updateOfficeLog', { record, changes: { title: 'Edited' } });
  expect(listTypes()).toEqual(['createOfficeLog', 'updateOfficeLog']);

  await queue.retry(id);

  expect(server.db.officeLogs.get(record.id).title).toBe('Edited');
});

test('a checklist syncs when another device of the user verified the visit first', async () => {
  const refusal = { status: 409, data: { code: 'already_verified', message: 'Verified.' } };
  injectFaults(adapters, '/verification', [() => refusal]);

  await queue.enqueue('verifyVisit', { visitId: visit.id, verifiedAt: new Date().toJSON() });
  await enqueueAndSend('submitChecklist', buildSubmissionPayload(visit));

  expect(server.db.submissions.list()).toHaveLength(1);
  expect(listTypes()).toEqual([]);
});

test('deleting a record whose creation was rejected empties the queue', async () => {
  injectFaults(adapters, '/office-logs', [respondWithStatus(422)]);
  const record = buildLogPayload();
  await enqueueAndSend('createOfficeLog', record);

  await enqueueAndSend('deleteOfficeLog', { record });

  expect(listTypes()).toEqual([]);
});

test('a repeatedly retried operation stops delaying other records', async () => {
  injectFaults(adapters, '/office-logs', Array(20).fill(respondWithStatus(500)));
  await enqueueAndSend('createOfficeLog', buildLogPayload());
  await enqueueAndSend('submitChecklist', buildSubmissionPayload(visit));
  expect(listTypes()).toEqual(['createOfficeLog', 'submitChecklist']);

  await jest.advanceTimersByTimeAsync(2000);

  expect(listTypes()).toEqual(['createOfficeLog']);
});

test('work submitted offline syncs 9 hours later after one refresh', async () => {
  adapters.network.setOnline(false);
  const payload = buildSubmissionPayload(visit);
  await enqueueAndSend('submitChecklist', payload);
  await jest.advanceTimersByTimeAsync(9 * 3_600_000);
  server.expireAccessTokens();
  server.requests.length = 0;

  adapters.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  expect(server.db.submissions.get(payload.id).submittedAt).toBe(payload.submittedAt);
});

test('order survives a restart after the clock was set back', async () => {
  adapters.network.setOnline(false);
  const record = buildLogPayload();
  await enqueueAndSend('createOfficeLog', record);
  jest.setSystemTime(Date.now() - 2 * 3_600_000);
  await enqueueAndSend('deleteOfficeLog', { record });

  await restartServices();

  expect(listTypes()).toEqual(['createOfficeLog', 'deleteOfficeLog']);
});

test('a checklist queued beside 20,000 pings survives a restart in small stored values', async () => {
  adapters.network.setOnline(false);
  const { append } = createPingQueue(adapters, user.id);
  const pings = Array.from({ length: 20_000 }, (_, index) => ({
    lat: 52.2,
    lng: 0.12,
    accuracyM: 10,
    recordedAt: new Date(Date.now() - index * 5000).toJSON(),
  }));
  await Promise.all(pings.toReversed().map(append));
  const payload = buildSubmissionPayload(visit);
  await enqueueAndSend('submitChecklist', payload);

  await restartServices();

  expect(queue.getState()).toMatchObject([{ payload }]);
  const valueLengths = [...adapters.storage.values.values()].map(({ length }) => length);
  expect(Math.max(...valueLengths)).toBeLessThan(100_000);
});

test('a full device rejects the operation and queues nothing', async () => {
  adapters.storage.isFull = true;

  await expect(queue.enqueue('createOfficeLog', buildLogPayload())).rejects.toThrow(/Free up/);
  expect(listTypes()).toEqual([]);
});

test('an operation leaves storage only after the cache holding its result is stored', async () => {
  services.queryClient.setQueryData(['officeLogs', 'mine'], []);
  const { removeMany, values } = adapters.storage;
  let storedTextAtRemoval;
  adapters.storage.removeMany = async (keys) => {
    await removeMany(keys);
    storedTextAtRemoval ??= [...values.values()].join();
  };

  await enqueueAndSend('createOfficeLog', buildLogPayload({ title: 'Stocktake' }));

  expect(storedTextAtRemoval).toContain('Stocktake');
});

test('two tabs that share a queue send each operation once', async () => {
  adapters.network.setOnline(false);
  await enqueueAndSend('createOfficeLog', buildLogPayload());
  await startServices(adapters);

  adapters.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listRequests('POST /office-logs')).toHaveLength(1);
});

test('sends the stored payload when another tab changed it without a broadcast', async () => {
  adapters.network.setOnline(false);
  const operation = await enqueueAndSend('createOfficeLog', buildLogPayload());
  const changedOperation = { ...operation, payload: { ...operation.payload, title: 'Stocktake' } };
  const key = `user/${user.id}/operations/${operation.id}`;
  await adapters.storage.setItem(key, JSON.stringify(changedOperation));

  adapters.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.db.officeLogs.list()).toMatchObject([{ title: 'Stocktake' }]);
});

test('sending does not read the whole queue from storage while it is unchanged', async () => {
  const getMany = jest.spyOn(adapters.storage, 'getMany');

  await enqueueAndSend('createOfficeLog', buildLogPayload());

  expect(listTypes()).toEqual([]);
  expect(getMany).not.toHaveBeenCalled();
});

test('an operation of a newer app version stays in storage, unsent', async () => {
  const key = `user/${user.id}/operations/newer`;
  await adapters.storage.setItem(key, JSON.stringify({ formatVersion: 2, type: 'createTask' }));

  await queue.sendNow();

  expect(listTypes()).toEqual([]);
  expect(adapters.storage.values.has(key)).toBe(true);
});
