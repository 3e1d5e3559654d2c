import { createUserStorage } from '../userStorage.js';

// A chunk holds the pings of one interval, so an append rewrites one small value and needs no index.
const CHUNK_INTERVAL_MS = 15 * 60 * 1000;
const BATCH_SIZE = 500;

/** @typedef {{lat: number, lng: number, accuracyM: number, recordedAt: string}} Ping */

function getChunkKey(ping) {
  return String(Math.floor(Date.parse(ping.recordedAt) / CHUNK_INTERVAL_MS));
}

/** Returns one user's unsent pings, in persistent storage that browser tabs share. */
export function createPingQueue({ storage, locks }, userId) {
  const chunks = createUserStorage(storage, userId, 'pings');

  async function readChunk(key) {
    return (await chunks.read(key)) ?? [];
  }

  function updateChunk(key, update) {
    return locks.runExclusive(`pings/${userId}`, async () => {
      const pings = update(await readChunk(key));
      await (pings.length > 0 ? chunks.write(key, pings) : chunks.remove(key));
    });
  }

  return {
    /** @param {Ping} ping */
    append(ping) {
      return updateChunk(getChunkKey(ping), (pings) => [...pings, ping]);
    },

    /** @returns {Promise<Ping[]>} Up to BATCH_SIZE pings, newest first. */
    async readNewestBatch() {
      const keys = (await chunks.listKeys()).sort((a, b) => a - b);
      const pings = [];
      while (keys.length > 0 && pings.length < BATCH_SIZE) {
        pings.push(...(await readChunk(keys.pop())));
      }
      pings.sort((a, b) => Date.parse(b.recordedAt) - Date.parse(a.recordedAt));
      return pings.slice(0, BATCH_SIZE);
    },

    /** Removes only `sentPings`, so a ping appended during their upload stays queued. */
    async remove(sentPings) {
      const sentTimes = new Set(sentPings.map((ping) => ping.recordedAt));
      for (const key of new Set(sentPings.map(getChunkKey))) {
        await updateChunk(key, (pings) => pings.filter((ping) => !sentTimes.has(ping.recordedAt)));
      }
    },
  };
}
