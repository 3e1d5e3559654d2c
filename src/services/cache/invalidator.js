import { ignoreError } from '../../utils/async.js';

const COALESCING_DELAY_MS = 300;
const MIN_INTERVAL_MS = 2000;

/**
 * TanStack does not restart a query's first fetch, although its response can predate the change.
 * Such a query is therefore invalidated again when that response arrives.
 */
function invalidateQueries(queryClient, filters) {
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' });
  for (const { queryKey, promise, state } of fetchingQueries) {
    if (state.data === undefined) {
      promise.then(() => queryClient.invalidateQueries({ queryKey, exact: true }), ignoreError);
    }
  }
  queryClient.invalidateQueries(filters);
}

/**
 * Invalidates queries by resource name. A burst of changes causes one refetch, and a steady
 * stream, as an admin of a large team receives, one per resource every `MIN_INTERVAL_MS`.
 */
export function createInvalidator(queryClient) {
  const timers = new Map();
  const lastRunTimes = new Map();

  function invalidateNow(resource) {
    timers.delete(resource);
    lastRunTimes.set(resource, Date.now());
    invalidateQueries(queryClient, { queryKey: [resource] });
  }

  return {
    invalidateAll: () => invalidateQueries(queryClient),

    invalidate(resource) {
      if (timers.has(resource)) {
        return;
      }
      const elapsedMs = Math.max(0, Date.now() - (lastRunTimes.get(resource) ?? 0));
      const delayMs = Math.max(COALESCING_DELAY_MS, MIN_INTERVAL_MS - elapsedMs);
      timers.set(resource, setTimeout(invalidateNow, delayMs, resource));
    },

    stop() {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
    },
  };
}
