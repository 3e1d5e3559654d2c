import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createBackgroundTracking } from './backgroundTracking.js';
import { NativeCamera } from './camera/NativeCamera.js';
import { credentials } from './credentials.js';
import { device } from './device.js';
import { documents } from './documents.js';
import { links } from './links.js';
import { createLocation } from './location.js';
import { createLocationWatch } from './locationWatch.js';
import { createLocks } from './locks.js';
import { NativeMap } from './map/NativeMap.js';
import { NativeDateTimeInput } from './NativeDateTimeInput.js';
import { createNetwork } from './network.js';
import { registerNotificationHandlers } from './notifications.js';
import { photos } from './photos.js';
import { noAppUpdates } from '../common/noAppUpdates.js';

/**
 * Call it once, while the entry module loads.
 *
 * @returns {import('../contract.js').Adapters}
 */
export function createNativeAdapters({ apiBaseUrl }) {
  registerNotificationHandlers();
  const locationWatch = createLocationWatch();
  return {
    apiBaseUrl,
    storage: createAsyncStorage('daymark'),
    credentials,
    network: createNetwork(apiBaseUrl),
    locks: createLocks(),
    location: createLocation(locationWatch),
    backgroundTracking: createBackgroundTracking(locationWatch),
    photos,
    documents,
    links,
    device,
    appUpdates: noAppUpdates,
    Camera: NativeCamera,
    DateTimeInput: NativeDateTimeInput,
    Map: NativeMap,
  };
}
