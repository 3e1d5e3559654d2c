/** An in-memory `storage` adapter. While `isFull` is true, writes reject. */
export function createMemoryStorage() {
  const values = new Map();

  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(entries) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeItem: (key) => storage.removeMany([key]),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}

export function createMemoryCredentials() {
  let refreshToken = null;
  return {
    usesCookie: false,
    getRefreshToken: async () => refreshToken,
    async setRefreshToken(token) {
      refreshToken = token;
    },
    async clearRefreshToken() {
      refreshToken = null;
    },
  };
}

/** An in-memory `photos` adapter that shares the free space of `storage`. */
export function createMemoryPhotos(storage) {
  const files = new Map();
  return {
    files,
    async save(userId, name, image) {
      if (storage.isFull) {
        throw new Error('ENOSPC: no space left on device');
      }
      files.set(`${userId}/${name}`, image);
    },
    getUri: async (userId, name) => files.get(`${userId}/${name}`)?.uri ?? null,
    async getFormPart(userId, name) {
      const image = files.get(`${userId}/${name}`);
      const bytes = image && Buffer.from(image.uri.split(',')[1], 'base64');
      return image ? new File([bytes], `${name}.jpg`, { type: 'image/jpeg' }) : null;
    },
    async remove(userId, name) {
      files.delete(`${userId}/${name}`);
    },
    convertToUri: async (blob) =>
      `data:image/jpeg;base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`,
  };
}
