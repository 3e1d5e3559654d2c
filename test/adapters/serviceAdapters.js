import { createMemoryNetwork } from './network.js';
import { createMemoryCredentials, createMemoryPhotos, createMemoryStorage } from './storage.js';
import { createLocks } from '../../src/adapters/native/locks.js';

/** Returns the in-memory adapters that `src/services` needs. Requests go to `transport`. */
export function createServiceAdapters({ apiBaseUrl, transport, openSocket }) {
  const storage = createMemoryStorage();
  const network = createMemoryNetwork();
  return {
    apiBaseUrl,
    httpAdapter: network.createHttpAdapter(transport),
    openSocket,
    storage,
    network,
    credentials: createMemoryCredentials(),
    locks: createLocks(),
    photos: createMemoryPhotos(storage),
    device: {
      getDetails: async () => ({
        platform: 'android',
        model: 'Test phone',
        osVersion: '16',
        appVersion: '1.0.0',
      }),
      uses24HourClock: () => true,
    },
  };
}
