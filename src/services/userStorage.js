/** A write to device storage failed. `message` is safe to show to the user. */
class StorageError extends Error {
  constructor(cause) {
    super('This couldn’t be saved on your device. Free up some space and try again.', { cause });
    this.name = 'StorageError';
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Returns JSON storage private to one user and one namespace, with one stored value per key.
 *
 * @param {string} userId
 * @param {string} namespace Such as `operations`, `drafts` or `queries`.
 */
export function createUserStorage(storage, userId, namespace) {
  const prefix = `user/${userId}/${namespace}/`;

  async function listKeys() {
    const storageKeys = await storage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(prefix))
      .map((storageKey) => storageKey.slice(prefix.length));
  }

  async function removeMany(keys) {
    await storage.removeMany(keys.map((key) => prefix + key));
  }

  /** Stores all `[key, value]` pairs, or rejects with a StorageError and stores none. */
  async function writeMany(entries) {
    const texts = entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]);
    try {
      await storage.setMany(Object.fromEntries(texts));
    } catch (error) {
      throw new StorageError(error);
    }
  }

  return {
    listKeys,
    writeMany,
    write: (key, value) => writeMany([[key, value]]),
    removeMany,
    remove: (key) => removeMany([key]),
    clear: async () => removeMany(await listKeys()),

    /** Resolves to null when the value is missing or unreadable. */
    read: async (key) => parseJson(await storage.getItem(prefix + key)),

    /** Resolves to `[key, value]` pairs. An unreadable value is skipped, not deleted. */
    async readEntries() {
      const keys = await listKeys();
      const texts = await storage.getMany(keys.map((key) => prefix + key));
      return keys
        .map((key) => [key, parseJson(texts[prefix + key])])
        .filter(([, value]) => value !== null);
    },
  };
}
