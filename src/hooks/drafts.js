import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext.js';

/**
 * Returns the signed-in user's draft under `key`, undefined when there is none. `saveDraft` takes
 * a value or an updater function. It shows the change at once and rejects with a StorageError
 * when the device could not store it.
 */
export function useDraft(key) {
  const { drafts } = useServices();
  const draft = useSyncExternalStore(drafts.subscribe, () => drafts.getState()[key]);
  const actions = useMemo(
    () => ({
      saveDraft: (update) =>
        drafts.save(key, typeof update === 'function' ? update(drafts.getState()[key]) : update),
      removeDraft: () => drafts.remove(key),
    }),
    [drafts, key],
  );
  return { draft, ...actions };
}
