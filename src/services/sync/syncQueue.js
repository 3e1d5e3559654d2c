import { createOperationList } from './operationList.js';
import { describeOperation, getDefinition, listPhotoKeys } from './operations/index.js';
import { sendOperation } from './sendOperation.js';
import { getBackoffDelayMs, ignoreError } from '../../utils/async.js';

// After this many attempts, an operation no longer delays those of other records.
const MAX_BLOCKING_ATTEMPTS = 3;

/**
 * Returns the queue that delivers one user's writes.
 *
 * @param {object} dependencies
 * @param {() => boolean} dependencies.isOnline
 * @param {(operation: object, result: object) => Promise<void>} dependencies.saveResult Resolves
 *   once the read cache holding the result is persisted.
 * @param {(description: {title: string, subject: string}) => void} dependencies.onRejected
 */
export function createSyncQueue({ adapters, api, userId, isOnline, saveResult, onRejected }) {
  const operations = createOperationList(adapters, userId);
  const attemptCounts = new Map();
  let isStopped = false;
  let isRunRequested = false;
  let activeRun = null;
  let failedRunCount = 0;
  let retryTimer = null;

  const findOperation = (id) => operations.getState().find((operation) => operation.id === id);
  const listRecordOperations = (recordId) =>
    operations.getState().filter((operation) => operation.recordId === recordId);

  async function removeWithPhotos(operation) {
    await operations.remove(operation.id);
    attemptCounts.delete(operation.id);
    await Promise.all(
      listPhotoKeys(operation).map((key) => adapters.photos.remove(userId, key).catch(ignoreError)),
    );
  }

  /** The last goes first, so that an interruption never leaves one without its predecessors. */
  async function removeAll(removedOperations) {
    for (const operation of removedOperations.toReversed()) {
      await removeWithPhotos(operation);
    }
  }

  /** @returns {Promise<'sent' | 'rejected' | 'postponed'>} */
  async function attemptDelivery(operation) {
    try {
      const result = await sendOperation(operation, {
        api,
        photos: adapters.photos,
        saveProgress: (uploadedPhotoKeys) => operations.update(operation.id, { uploadedPhotoKeys }),
      });
      if (isStopped) {
        // The cache is closed, so the result cannot be persisted. The next start replays it.
        return 'postponed';
      }
      await saveResult(operation, result);
      await removeWithPhotos(operation);
      return 'sent';
    } catch (error) {
      if (error.isRetryable !== false) {
        attemptCounts.set(operation.id, (attemptCounts.get(operation.id) ?? 0) + 1);
        return 'postponed';
      }
      const message = Object.values(error.fields)[0] ?? error.message;
      await operations.update(operation.id, { failure: { code: error.code, message } });
      if (!isStopped) {
        onRejected(describeOperation(operation));
      }
      return 'rejected';
    }
  }

  /** Sends what can be sent, in order. Resolves to whether anything needs another attempt. */
  async function sendOperations() {
    await operations.reloadIfKeysDiffer();
    const blockedRecordIds = new Set();
    let needsRetry = false;
    for (const { id, recordId } of operations.getState()) {
      if (blockedRecordIds.has(recordId)) {
        continue;
      }
      // The user may have discarded or retried it meanwhile, here or in another browser tab.
      await operations.reloadIfOperationDiffers(id);
      if (isStopped) {
        break;
      }
      const operation = findOperation(id);
      if (!operation) {
        continue;
      }
      const outcome = operation.failure ? 'rejected' : await attemptDelivery(operation);
      if (outcome !== 'sent') {
        blockedRecordIds.add(recordId);
      }
      if (outcome === 'postponed') {
        needsRetry = true;
        if (attemptCounts.get(id) < MAX_BLOCKING_ATTEMPTS) {
          break;
        }
      }
    }
    return needsRetry;
  }

  async function runUntilIdle() {
    let needsRetry;
    do {
      isRunRequested = false;
      needsRetry = await adapters.locks
        .runExclusive(`sync/${userId}`, sendOperations)
        .catch(() => true);
    } while (isRunRequested && !isStopped);
    activeRun = null;
    failedRunCount = needsRetry ? failedRunCount + 1 : 0;
    if (needsRetry && !isStopped) {
      retryTimer = setTimeout(sendIfOnline, getBackoffDelayMs(failedRunCount));
    }
    return needsRetry;
  }

  /** Attempts delivery now, whatever the network state. Resolves to whether a retry is due. */
  function sendNow() {
    clearTimeout(retryTimer);
    isRunRequested = true;
    activeRun ??= runUntilIdle();
    return activeRun;
  }

  function sendIfOnline() {
    if (isOnline() && !isStopped) {
      sendNow();
    }
  }

  return {
    getState: operations.getState,
    subscribe: operations.subscribe,
    reload: operations.reload,
    sendNow,
    sendIfOnline,

    /** Resolves once the operation is stored. Rejects with a StorageError if it is not. */
    async enqueue(type, payload) {
      const operation = await operations.add(type, payload);
      const earlierOperations = listRecordOperations(operation.recordId).slice(0, -1);
      if (getDefinition(type).isDeletion && earlierOperations.some(({ failure }) => failure)) {
        await removeAll(earlierOperations).catch(ignoreError);
      }
      sendIfOnline();
      return operation;
    },

    async retry(id, payloadChanges) {
      const payload = { ...findOperation(id)?.payload, ...payloadChanges };
      await operations.update(id, { payload, failure: null });
      await sendNow();
    },

    /** Removes a rejected operation and keeps its photo files, which the caller has taken over. */
    withdraw: operations.remove,

    /** Removes an operation and the later ones on its record, which depend on it. */
    async discard(id) {
      const { recordId, sequence } = findOperation(id) ?? {};
      await removeAll(listRecordOperations(recordId).filter((other) => other.sequence >= sequence));
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
