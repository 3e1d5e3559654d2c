import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext.js';
import { useSync } from '../context/SyncContext.js';
import { applyPendingOperations } from '../services/sync/applyPendingOperations.js';
import { describeOperation, listPhotoKeys } from '../services/sync/operations/index.js';

const NO_RECORDS = [];

/** The selection keeps its identity when only another resource's operations change. */
function createResourceSelector(queue, resource) {
  let selection = [];
  return () => {
    const operations = queue.getState().filter((operation) => operation.resource === resource);
    const isUnchanged =
      operations.length === selection.length &&
      operations.every((operation, index) => operation === selection[index]);
    selection = isUnchanged ? selection : operations;
    return selection;
  };
}

/**
 * Returns `records` with the user's queued operations on `resource` applied. It includes records
 * that exist only in the queue, so callers filter and sort the result.
 */
export function useRecordsWithOperations(resource, records = NO_RECORDS) {
  const { queue } = useServices();
  const getOperations = useMemo(() => createResourceSelector(queue, resource), [queue, resource]);
  const operations = useSyncExternalStore(queue.subscribe, getOperations);
  return useMemo(() => applyPendingOperations(records, operations), [records, operations]);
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
