import { onlineManager, QueryClient } from '@tanstack/react-query';

import { CACHE_LIFETIME_MS } from './queryPersister.js';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

function shouldRetry(failureCount, error) {
  return failureCount < MAX_RETRY_COUNT && error.isRetryable === true && onlineManager.isOnline();
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // By default an offline request pauses, which would leave a skeleton or a spinner on screen
      // indefinitely. With `always` it fails, and the screen shows its offline or error state.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
