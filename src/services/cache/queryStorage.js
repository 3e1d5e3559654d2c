import { createUserStorage } from '../userStorage.js';

// At three bytes a character this is below Android's limit of 2 MB a stored value.
const MAX_CHUNK_LENGTH = 500_000;

const listChunkKeys = (queryHash, chunkCount = 0) =>
  Array.from({ length: chunkCount }, (_, index) => `${queryHash}#${index}`);

/** Returns one user's stored queries. A large one is split into chunks, written atomically. */
export function createQueryStorage(storage, userId) {
  const values = createUserStorage(storage, userId, 'queries');

  return {
    clear: values.clear,

    /** Its chunks remain until the next `restore`. */
    remove: values.remove,

    write(queryHash, query) {
      const text = JSON.stringify(query);
      const chunkCount = Math.ceil(text.length / MAX_CHUNK_LENGTH);
      if (chunkCount === 1) {
        return values.write(queryHash, query);
      }
      const chunks = listChunkKeys(queryHash, chunkCount).map((key, index) => [
        key,
        text.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH),
      ]);
      return values.writeMany([[queryHash, { chunkCount }], ...chunks]);
    },

    /** Resolves to `selectQueries(storedQueries)`, and deletes every other stored value. */
    async restore(selectQueries) {
      const valuesByKey = new Map(await values.readEntries());
      const listOwnChunkKeys = (key) => listChunkKeys(key, valuesByKey.get(key)?.chunkCount);

      function readQuery([key, value]) {
        const chunks = listOwnChunkKeys(key).map((chunkKey) => valuesByKey.get(chunkKey));
        return chunks.length > 0 && chunks.every(Boolean) ? JSON.parse(chunks.join('')) : value;
      }

      const queries = selectQueries(
        [...valuesByKey].map(readQuery).filter((value) => value.queryHash),
      );
      const retainedKeys = new Set(
        queries.flatMap(({ queryHash }) => [queryHash, ...listOwnChunkKeys(queryHash)]),
      );
      await values.removeMany([...valuesByKey.keys()].filter((key) => !retainedKeys.has(key)));
      return queries;
    },
  };
}
