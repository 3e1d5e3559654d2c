import { createPingQueue } from './pingQueue.js';
import { createServiceAdapters } from '../../../test/adapters/serviceAdapters.js';

const START_TIME = Date.parse('2027-01-11T08:00:00Z');

function buildPing(index) {
  const recordedAt = new Date(START_TIME + index * 5000).toJSON();
  return { lat: 40.1234567, lng: -74.1234567, accuracyM: 12.5, recordedAt };
}

test('20,000 pings are readable after a restart, newest first, in small stored values', async () => {
  const adapters = createServiceAdapters({});
  const pings = Array.from({ length: 20_000 }, (_, index) => buildPing(index));
  await Promise.all(pings.map(createPingQueue(adapters, 'user').append));
  const storedValues = await adapters.storage.getMany(await adapters.storage.getAllKeys());

  const queue = createPingQueue(adapters, 'user');
  const readPings = [];
  let batch;
  do {
    batch = await queue.readNewestBatch();
    readPings.push(...batch);
    await queue.remove(batch);
  } while (batch.length > 0);

  expect(readPings).toEqual(pings.reverse());
  expect(Math.max(...Object.values(storedValues).map(({ length }) => length))).toBeLessThan(20_000);
});

test('a ping appended during an upload stays queued', async () => {
  const queue = createPingQueue(createServiceAdapters({}), 'user');
  await queue.append(buildPing(0));
  const batch = await queue.readNewestBatch();

  await queue.append(buildPing(1));
  await queue.remove(batch);

  expect(await queue.readNewestBatch()).toEqual([buildPing(1)]);
});

test('another user of the device has a separate queue', async () => {
  const adapters = createServiceAdapters({});
  await createPingQueue(adapters, 'first').append(buildPing(0));

  expect(await createPingQueue(adapters, 'second').readNewestBatch()).toEqual([]);
});
