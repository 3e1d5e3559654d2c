import { onlineManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext.js';

const subscribeToNetwork = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

export function useIsOnline() {
  return useSyncExternalStore(subscribeToNetwork, getIsOnline);
}

export function countOperations(operations) {
  const failedCount = operations.filter((operation) => operation.failure).length;
  return { failedCount, pendingCount: operations.length - failedCount };
}

/** Returns the signed-in user's queued operations, with counts, and the queue's actions. */
export function useSync() {
  const { queue } = useServices();
  const operations = useSyncExternalStore(queue.subscribe, queue.getState);
  const isOnline = useIsOnline();

  return useMemo(
    () => ({
      isOnline,
      operations,
      ...countOperations(operations),
      enqueue: queue.enqueue,
      retry: queue.retry,
      discard: queue.discard,
      sendNow: queue.sendNow,
    }),
    [queue, operations, isOnline],
  );
}
