import { dehydrate, hydrate } from '@tanstack/react-query';

import { createQueryStorage } from './queryStorage.js';
import { createSerialRunner, ignoreError } from '../../utils/async.js';

export const CACHE_LIFETIME_MS = 20 * 24 * 60 * 60 * 1000;

const FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 250;
const MAX_QUERY_COUNT = 500;

export function clearPersistedQueries(storage, userId) {
  return createQueryStorage(storage, userId).clear();
}

/** Further pages load on demand, and restoring them would make each start refetch them all. */
function keepFirstPage(data) {
  return data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function selectUsableQueries(queries) {
  const oldestTime = Date.now() - CACHE_LIFETIME_MS;
  return (
    queries
      .filter((query) => query.formatVersion === FORMAT_VERSION)
      .filter((query) => query.state.dataUpdatedAt > oldestTime)
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(0, MAX_QUERY_COUNT)
      // Push events were missed while the app was closed, so everything is refetched on use.
      .map((query) => ({ ...query, state: { ...query.state, isInvalidated: true } }))
  );
}

/**
 * Persists each query that holds data under its own key, unless its `meta.persist` is false.
 * TanStack's persister writes the whole cache as one value, and cannot be awaited after a change.
 */
export function createQueryPersister({ queryClient, storage, userId }) {
  const queryStorage = createQueryStorage(storage, userId);
  const runSerially = createSerialRunner();
  const changedQueries = new Set();
  let writeTimer = null;
  let unsubscribe = null;

  async function writeQuery(query) {
    const [entry] = dehydrate(queryClient, {
      shouldDehydrateQuery: (candidate) => candidate === query && query.state.data !== undefined,
    }).queries;
    if (!entry) {
      return queryStorage.remove(query.queryHash);
    }
    const data = keepFirstPage(entry.state.data);
    // A failed refetch does not make the data any less usable after a restart.
    const state = {
      ...entry.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    };
    const value = { ...entry, state, promise: undefined, formatVersion: FORMAT_VERSION };
    try {
      return await queryStorage.write(query.queryHash, value);
    } catch {
      // The previous copy would bring back state that the user has since changed.
      return queryStorage.remove(query.queryHash);
    }
  }

  /** Resolves once every change so far is in storage. */
  function flush() {
    clearTimeout(writeTimer);
    writeTimer = null;
    return runSerially(() => {
      const queries = [...changedQueries];
      changedQueries.clear();
      return Promise.all(queries.map(writeQuery));
    });
  }

  function recordChange({ type, action, query }) {
    const hasChanged = type === 'removed' || (type === 'updated' && action.type === 'success');
    if (hasChanged && query.meta?.persist !== false) {
      changedQueries.add(query);
      writeTimer ??= setTimeout(() => flush().catch(ignoreError), WRITE_DELAY_MS);
    }
  }

  return {
    flush,

    async restore() {
      const queries = await queryStorage.restore(selectUsableQueries);
      hydrate(queryClient, { queries, mutations: [] });
    },

    start() {
      unsubscribe = queryClient.getQueryCache().subscribe(recordChange);
    },

    stop() {
      unsubscribe?.();
      clearTimeout(writeTimer);
      changedQueries.clear();
    },
  };
}
