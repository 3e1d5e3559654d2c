import { createSerialRunner } from '../../utils/async.js';
import { createStore } from '../../utils/store.js';
import { createUserStorage } from '../userStorage.js';

/** Returns a user's drafts by key. Reads are synchronous; writes reach storage in call order. */
export function createDraftStore(storage, userId) {
  const draftStorage = createUserStorage(storage, userId, 'drafts');
  const store = createStore({});
  const runSerially = createSerialRunner();
  // Drafts whose latest value exists only in memory, because the write is waiting or has failed.
  const unsavedDrafts = new Map();

  function setDraft(key, draft, write) {
    unsavedDrafts.set(key, draft);
    store.setState({ ...store.getState(), [key]: draft });
    return runSerially(async () => {
      await write();
      if (unsavedDrafts.get(key) === draft) {
        unsavedDrafts.delete(key);
      }
    });
  }

  async function reload() {
    const drafts = Object.fromEntries([...(await draftStorage.readEntries()), ...unsavedDrafts]);
    if (JSON.stringify(drafts) !== JSON.stringify(store.getState())) {
      store.setState(drafts);
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    reload: () => runSerially(reload),
    /** Rejects with a StorageError when the draft is held only in memory. */
    save: (key, draft) => setDraft(key, draft, () => draftStorage.write(key, draft)),
    remove: (key) => setDraft(key, undefined, () => draftStorage.remove(key)),
  };
}
