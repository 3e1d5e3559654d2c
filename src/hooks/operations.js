import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext.js';
import { useSync } from '../context/SyncContext.js';
import { applyPendingOperations } from '../services/sync/applyPendingOperations.js';
import { describeOperation, listPhotoKeys } from '../services/sync/operations/index.js';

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

/** Returns the queued operations as the Sync screen lists them. */
export function useOperationSummaries() {
  const { operations } = useSync();
  return useMemo(() => {
    const failedRecordIds = new Set();
    return operations.map((operation) => {
      const { id, recordId, createdAt, failure, uploadedPhotoKeys } = operation;
      const isBlocked = failedRecordIds.has(recordId);
      if (failure) {
        failedRecordIds.add(recordId);
      }
      return {
        id,
        recordId,
        createdAt,
        failure,
        isBlocked,
        photoCount: listPhotoKeys(operation).length,
        uploadedPhotoCount: uploadedPhotoKeys.length,
        ...describeOperation(operation),
      };
    });
  }, [operations]);
}
