import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createDevice } from './device.js';
import { documents } from './documents.js';
import { links } from './links.js';
import { createLocation } from './location.js';
import { createLocks } from './locks.js';
import { WebMap } from './map/WebMap.js';
import { network } from './network.js';
import { createPhotos } from './photos.js';
import { WebCamera } from './WebCamera.js';
import { WebDateTimeInput } from './WebDateTimeInput.js';
import { noAppUpdates } from '../common/noAppUpdates.js';

const doNothing = async () => {};

/** @returns {import('../contract.js').Adapters} */
export function createWebAdapters({ appUpdates = noAppUpdates } = {}) {
  return {
    apiBaseUrl: `${window.location.origin}/api`,
    storage: createAsyncStorage('daymark'),
    credentials: {
      usesCookie: true,
      getRefreshToken: async () => null,
      setRefreshToken: doNothing,
      clearRefreshToken: doNothing,
    },
    network,
    locks: createLocks(),
    location: createLocation(),
    backgroundTracking: {
      isSupported: false,
      start: doNothing,
      stop: doNothing,
      setReminders: doNothing,
    },
    photos: createPhotos(),
    documents,
    links,
    device: createDevice(),
    appUpdates,
    Camera: WebCamera,
    DateTimeInput: WebDateTimeInput,
    Map: WebMap,
  };
}
