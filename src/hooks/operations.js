import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { applyPendingOperations } from '../services/sync/applyPendingOperations';

const NO_RECORDS = [];

/**
 * Returns `records` with the user's queued operations on `resource` applied. It includes records
 * that exist only in the queue, so callers filter and sort the result.
 */
export function useRecordsWithOperations(resource, records = NO_RECORDS) {
  const { queue } = useServices();
  const operations = useSyncExternalStore(queue.subscribe, queue.getState);
  return useMemo(
    () =>
      applyPendingOperations(
        records,
        operations.filter((operation) => operation.resource === resource),
      ),
    [resource, records, operations],
  );
}
