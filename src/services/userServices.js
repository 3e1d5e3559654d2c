import { focusManager, onlineManager } from '@tanstack/react-query';

import { ignoreError } from '../utils/async.js';
import { createApi } from './api/api.js';
import { createInvalidator } from './cache/invalidator.js';
import { createQueryClient } from './cache/queryClient.js';
import { createQueryPersister } from './cache/queryPersister.js';
import { updateCachedRecord } from './cache/updateCachedRecord.js';
import { createPushClient } from './push/pushClient.js';
import { createDraftStore } from './sync/draftStore.js';
import { createSyncQueue } from './sync/syncQueue.js';
import { createTracker } from './tracking/tracker.js';

/** Returns the services of one signed-in user: API client, cache, queue, drafts, push, tracker. */
export function createUserServices({ adapters, session, userId, onRejected }) {
  const api = createApi(session, userId);
  const queryClient = createQueryClient();
  const persister = createQueryPersister({ queryClient, storage: adapters.storage, userId });
  const invalidator = createInvalidator(queryClient);
  const drafts = createDraftStore(adapters.storage, userId);
  const push = createPushClient({ adapters, api });
  const tracker = createTracker({ adapters, api, userId });
  const isOnline = () => onlineManager.isOnline();
  const queue = createSyncQueue({ adapters, api, userId, isOnline, saveResult, onRejected });
  let unsubscribeFunctions = [];

  async function cacheRecord({ resource, recordId, record }) {
    const update = (cachedRecord) => record && { ...cachedRecord, ...record };
    await updateCachedRecord(queryClient, resource, recordId, update);
    invalidator.invalidate(resource);
  }

  async function saveResult({ resource, recordId }, record) {
    await cacheRecord({ resource, recordId, record });
    await persister.flush();
    adapters.locks.broadcast({ type: 'recordSaved', userId, resource, recordId, record });
  }

  function handleTabMessage(message) {
    if (message.userId !== userId) {
      return;
    }
    if (message.type === 'recordSaved') {
      cacheRecord(message);
    } else if (message.type === 'operationsChanged') {
      queue.reload().catch(ignoreError);
    }
  }

  function handleConnectivityChange() {
    if (isOnline()) {
      push.start();
      queue.sendIfOnline();
      tracker.refresh();
    } else {
      push.stop();
    }
  }

  function handleFocusChange(isFocused) {
    if (isFocused) {
      // Another browser tab may have changed both.
      Promise.all([drafts.reload(), queue.reload()]).then(queue.sendIfOnline, ignoreError);
      tracker.refresh();
    } else {
      persister.flush().catch(ignoreError);
    }
  }

  function stop() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    [push, queue, invalidator, persister].forEach((service) => service.stop());
    tracker.stop({ isSignedOut: session.getState().user?.id !== userId });
    queryClient.clear();
  }

  return {
    userId,
    api,
    queryClient,
    queue,
    drafts,
    push,
    tracker,
    stop,

    /** Loads the user's stored state. A cache that cannot be read is refetched. */
    async restore() {
      await Promise.all([persister.restore().catch(ignoreError), queue.reload(), drafts.reload()]);
    },

    start() {
      persister.start();
      tracker.start();
      unsubscribeFunctions = [
        onlineManager.subscribe(handleConnectivityChange),
        focusManager.subscribe(handleFocusChange),
        adapters.locks.subscribe(handleTabMessage),
        push.subscribe('changed', ({ resource }) => invalidator.invalidate(resource)),
        push.subscribe('connected', invalidator.invalidateAll),
        push.subscribe('reconnected', queue.sendIfOnline),
        // Nothing may be written to the cache after sign-out has cleared it.
        session.subscribe(() => session.getState().user?.id !== userId && persister.stop()),
      ];
      handleConnectivityChange();
    },
  };
}
