import { Camera, DateTimeInput, Map } from './components.js';
import { createMemoryLocation } from './location.js';
import { createMemoryTransport } from './network.js';
import { createServiceAdapters } from './serviceAdapters.js';

const createAsyncMock = () => jest.fn(async () => null);

/** Returns the adapters of one simulated device that is connected to the memory `server`. */
export function createTestAdapters(server) {
  return {
    ...createServiceAdapters({
      apiBaseUrl: 'https://daymark.test/api',
      transport: createMemoryTransport(server),
      openSocket: server.openSocket,
    }),
    location: createMemoryLocation(),
    backgroundTracking: {
      isSupported: true,
      start: createAsyncMock(),
      stop: createAsyncMock(),
      setReminders: createAsyncMock(),
    },
    documents: { pickSpreadsheet: createAsyncMock(), save: createAsyncMock() },
    links: { openDirections: createAsyncMock(), openDialer: createAsyncMock(), openPhoneApp: null },
    appUpdates: { subscribe: jest.fn(() => () => {}), apply: createAsyncMock() },
    Camera,
    DateTimeInput,
    Map,
  };
}
