import { createStore } from '../../src/utils/store.js';

/**
 * Returns an observable key of `options` that survives a reload. The first key is the default.
 *
 * @param {Record<string, {label: string}>} options
 */
export function createStoredChoice(storage, storageKey, options) {
  const store = createStore(Object.keys(options)[0]);
  return {
    options,
    getValue: store.getState,
    subscribe: store.subscribe,

    /** Resolves once `getValue` returns the stored key. */
    restoration: storage.getItem(storageKey).then((storedValue) => {
      if (storedValue in options) {
        store.setState(storedValue);
      }
    }),

    setValue(value) {
      store.setState(value);
      return storage.setItem(storageKey, value);
    },
  };
}
