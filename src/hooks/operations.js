import { useMemo, useSyncExternalStore } from 'react';

import { useDeferredStore } from './useDeferredStore.js';
import { useServices } from '../context/ServicesContext.js';
import { countOperations, useSync } from '../context/SyncContext.js';
import { applyPendingOperations } from '../services/sync/applyPendingOperations.js';
import { describeOperation, listPhotoKeys } from '../services/sync/operations/index.js';

const NO_RECORDS = [];

/** The selection keeps its identity when only other operations change. */
function createOperationSelector(queue, resource, recordId) {
  const isSelected = (operation) =>
    operation.resource === resource && (!recordId || operation.recordId === recordId);
  let queueState = null;
  let selection = [];
  return () => {
    if (queue.getState() === queueState) {
      return selection;
    }
    queueState = queue.getState();
    const operations = queueState.filter(isSelected);
    const isUnchanged =
      operations.length === selection.length &&
      operations.every((operation, index) => operation === selection[index]);
    selection = isUnchanged ? selection : operations;
    return selection;
  };
}

function useOperationSelector(resource, recordId) {
  const { queue } = useServices();
  return useMemo(
    () => createOperationSelector(queue, resource, recordId),
    [queue, resource, recordId],
  );
}

/** Returns the queued operations on `resource`, or only those on its record `recordId`. */
function useOperations(resource, recordId) {
  const { queue } = useServices();
  return useSyncExternalStore(queue.subscribe, useOperationSelector(resource, recordId));
}

/**
 * Returns `records` with the user's queued operations on `resource` applied. It includes records
 * that exist only in the queue, so callers filter and sort the result.
 */
export function useRecordsWithOperations(resource, records = NO_RECORDS) {
  const operations = useOperations(resource);
  return useMemo(() => applyPendingOperations(records, operations), [records, operations]);
}

/** Like `useRecordsWithOperations`, but a change of the queue renders as a transition. */
export function useDeferredRecordsWithOperations(resource, records = NO_RECORDS) {
  const operations = useDeferredStore(
    useServices().queue.subscribe,
    useOperationSelector(resource),
  );
  return useMemo(() => applyPendingOperations(records, operations), [records, operations]);
}

/** Returns the record `recordId` with its queued operations applied; `record` may be undefined. */
export function useRecordWithOperations(resource, recordId, record) {
  const operations = useOperations(resource, recordId);
  return useMemo(
    () => applyPendingOperations(record ? [record] : [], operations)[0],
    [record, operations],
  );
}

/** Returns the counts of queued operations. A change renders as a transition. */
export function useDeferredOperationCounts() {
  const { queue } = useServices();
  return countOperations(useDeferredStore(queue.subscribe, queue.getState));
}

/** Returns the queued operations as the Sync screen lists them. */
export function useOperationSummaries() {
  const { operations } = useSync();
  return useMemo(() => {
    const failedRecordIds = new Set();
    return operations.map((operation) => {
      const { id, type, recordId, createdAt, failure, uploadedPhotoKeys } = operation;
      const isBlocked = failedRecordIds.has(recordId);
      if (failure) {
        failedRecordIds.add(recordId);
      }
      return {
        id,
        type,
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
