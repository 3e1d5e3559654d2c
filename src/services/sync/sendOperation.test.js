import { createEnvironment } from '../../../test/environment.js';
import { buildSubmissionPayload, savePhotos } from '../../../test/factories/operations.js';
import { buildUser } from '../../../test/factories/users.js';
import { buildVisit } from '../../../test/factories/visits.js';
import { dropRequest, injectFaults, respondWithStatus } from '../../../test/faults.js';
import { startServices } from '../../../test/startServices.js';

const user = buildUser();
const visit = buildVisit({ assigneeId: user.id });
let adapters;
let server;
let services;

const listUploadedKeys = () => server.listRequests('POST /photos').map(({ body }) => body.id);

async function submitWithPhotos(photoCount) {
  const photoKeys = await savePhotos(adapters, user.id, photoCount);
  await services.queue.enqueue('submitChecklist', buildSubmissionPayload(visit, photoKeys));
  await jest.advanceTimersByTimeAsync(0);
  return photoKeys;
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ adapters, server } = await createEnvironment({ user, records: { visits: [visit] } }));
  services = await startServices(adapters);
});

test('15 photos each arrive once when the connection drops after the fourth', async () => {
  injectFaults(adapters, '/photos', [null, null, null, null, dropRequest]);
  const photoKeys = await submitWithPhotos(15);
  expect(services.queue.getState()).toMatchObject([{ uploadedPhotoKeys: photoKeys.slice(0, 4) }]);
  expect(server.db.submissions.list()).toEqual([]);

  services.stop();
  const { queue } = await startServices(adapters);
  await queue.sendNow();

  expect(listUploadedKeys()).toEqual(photoKeys);
  expect(queue.getState()).toEqual([]);
});

test('the queue stores no photo path, so that moving the directory cannot break it', async () => {
  adapters.network.setOnline(false);

  const [photoKey] = await submitWithPhotos(1);

  const storedText = [...adapters.storage.values.values()].join();
  expect(storedText).toContain(photoKey);
  expect(storedText).not.toMatch(/data:|file:/);
});

test('photo files remain until the submission is confirmed', async () => {
  injectFaults(adapters, '/submissions', [dropRequest]);
  await submitWithPhotos(2);
  expect(adapters.photos.files.size).toBe(2);

  await services.queue.sendNow();

  expect(adapters.photos.files.size).toBe(0);
});

test('only a photo that the server no longer has is uploaded again', async () => {
  injectFaults(adapters, '/submissions', [dropRequest]);
  const [firstKey, secondKey] = await submitWithPhotos(2);
  server.db.photos.remove(secondKey);

  await services.queue.sendNow();

  expect(listUploadedKeys()).toEqual([firstKey, secondKey, secondKey]);
  expect(server.db.submissions.list()).toHaveLength(1);
});

test('a photo that is on neither side fails the submission and keeps its answers', async () => {
  adapters.network.setOnline(false);
  await submitWithPhotos(1);
  adapters.photos.files.clear();

  adapters.network.setOnline(true);
  await services.queue.sendNow();

  const [{ failure, payload }] = services.queue.getState();
  expect(failure.message).toBe('A photo is no longer on this device.');
  expect(payload.answers).toHaveLength(2);
});

test('discarding a rejected submission deletes its photos', async () => {
  injectFaults(adapters, '/submissions', [respondWithStatus(409)]);
  await submitWithPhotos(2);

  await services.queue.discard(services.queue.getState()[0].id);

  expect(adapters.photos.files.size).toBe(0);
});

test('the photo of a visit that cannot be completed is uploaded before the report', async () => {
  const [photoKey] = await savePhotos(adapters, user.id, 1);
  const report = { reason: 'site_closed', note: null, photoKey, reportedAt: new Date().toJSON() };

  await services.queue.enqueue('reportIncompleteVisit', { visitId: visit.id, ...report });
  await services.queue.sendNow();

  expect(server.listRequests('POST /visits/{id}/incomplete-report')).toHaveLength(1);
  expect(server.db.visits.get(visit.id).incompleteReport).toMatchObject(report);
});
