import { createMemoryStorage } from '../../../test/adapters/storage.js';
import { createQueryClient } from './queryClient.js';
import { CACHE_LIFETIME_MS, createQueryPersister } from './queryPersister.js';

const queryKey = ['visits', 'mine'];
let storage;
let queryClient;
let persister;

async function restoreData() {
  await persister.flush();
  const restoredClient = createQueryClient();
  await createQueryPersister({ queryClient: restoredClient, storage, userId: 'maya' }).restore();
  return restoredClient.getQueryData(queryKey);
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  queryClient = createQueryClient();
  persister = createQueryPersister({ queryClient, storage, userId: 'maya' });
  persister.start();
});

test('data survives a failed refetch and a restart', async () => {
  queryClient.setQueryData(queryKey, ['visit']);
  const queryFn = () => Promise.reject(new Error('Network Error'));
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });

  expect(await restoreData()).toEqual(['visit']);
});

test('a query that opts out is not stored', async () => {
  await queryClient.prefetchQuery({ queryKey, queryFn: () => ['visit'], meta: { persist: false } });

  expect(await restoreData()).toBeUndefined();
});

test('no stored value approaches 2 MB, and an oversized query leaves no outdated copy', async () => {
  queryClient.setQueryData(queryKey, ['visit']);
  await persister.flush();

  queryClient.setQueryData(queryKey, ['x'.repeat(1_000_000)]);
  await persister.flush();

  expect(storage.values.size).toBe(0);
});

test('only the first page of an infinite query is stored', async () => {
  queryClient.setQueryData(queryKey, { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  expect(await restoreData()).toEqual({ pages: ['first'], pageParams: [null] });
});

test('expired data is deleted at the next start', async () => {
  queryClient.setQueryData(queryKey, ['visit']);
  jest.setSystemTime(Date.now() + CACHE_LIFETIME_MS + 1);

  expect(await restoreData()).toBeUndefined();
  expect(storage.values.size).toBe(0);
});
