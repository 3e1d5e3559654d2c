import { createQueryClient } from './queryClient.js';
import { updateCachedRecord } from './updateCachedRecord.js';

const storedRecord = { id: 'a', title: 'Stored' };
const savedRecord = { id: 'a', title: 'Saved' };
let queryClient;

async function updateQuery(queryKey, data, record) {
  queryClient.setQueryData(queryKey, data);
  await updateCachedRecord(queryClient, 'tasks', 'a', () => record);
  return queryClient.getQueryData(queryKey);
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
});

test.each([
  ['a record', (record) => record],
  ['an array', (record) => [record]],
  ['a page', (record) => ({ items: [record] })],
  ['a later page', (record) => ({ pages: [{ items: [] }, { items: [record] }] })],
])('replaces the record in %s', async (_, wrapRecord) => {
  const data = await updateQuery(['tasks', 'any'], wrapRecord(storedRecord), savedRecord);

  expect(data).toEqual(wrapRecord(savedRecord));
});

test("adds a new record only to the user's own lists", async () => {
  expect(await updateQuery(['tasks', 'mine'], [], savedRecord)).toEqual([savedRecord]);
  expect(await updateQuery(['tasks', 'search'], [], savedRecord)).toEqual([]);
});

test('removes a deleted record', async () => {
  expect(await updateQuery(['tasks', 'mine'], [storedRecord], null)).toEqual([]);
});

test('a response that was already in flight does not undo the update', async () => {
  const queryKey = ['tasks', 'mine'];
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 100, [storedRecord]));
  queryClient.prefetchQuery({ queryKey, queryFn });

  await updateQuery(queryKey, [storedRecord], savedRecord);
  await jest.advanceTimersByTimeAsync(100);

  expect(queryClient.getQueryData(queryKey)).toEqual([savedRecord]);
});
