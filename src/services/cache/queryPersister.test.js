import { createQueryClient } from './queryClient.js';
import { CACHE_LIFETIME_MS, createQueryPersister } from './queryPersister.js';
import { createMemoryStorage } from '../../../test/adapters/storage.js';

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

test('a large schedule survives a restart in values below 2 MB', async () => {
  const data = ['東京📍"'.repeat(400_000)];
  queryClient.setQueryData(queryKey, data);

  expect(await restoreData()).toEqual(data);
  const sizes = [...storage.values.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(1_600_000);
});

test('the chunks of a query that became small are deleted at the next start', async () => {
  queryClient.setQueryData(queryKey, ['x'.repeat(1_000_000)]);
  await persister.flush();

  queryClient.setQueryData(queryKey, ['visit']);

  expect(await restoreData()).toEqual(['visit']);
  expect(storage.values.size).toBe(1);
});

test('a failed write leaves no outdated copy', async () => {
  queryClient.setQueryData(queryKey, ['visit']);
  await persister.flush();
  storage.isFull = true;

  queryClient.setQueryData(queryKey, ['changed visit']);

  expect(await restoreData()).toBeUndefined();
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
