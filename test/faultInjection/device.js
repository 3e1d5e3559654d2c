import axios from 'axios';

import { createSocketServer } from '../../dev/memoryServer/sockets.js';
import { createServiceAdapters } from '../adapters/serviceAdapters.js';
import { startServices, startSession } from '../startServices.js';

const sendOverHttp = axios.getAdapter('http');

/** Returns a phone that runs the app's own session, queue and cache against `serverUrl`. */
export async function createDevice(serverUrl, user) {
  const adapters = createServiceAdapters({
    apiBaseUrl: `${serverUrl}/api`,
    transport: (config) => sendOverHttp({ ...config, proxy: false }),
    // Delivery never depends on push events.
    openSocket: createSocketServer(() => true).openSocket,
  });
  let session = await startSession(adapters);

  const device = {
    adapters,
    services: null,

    async signIn({ email, password }) {
      device.services?.stop();
      await session.signOut();
      await session.signIn({ email, password });
      device.services = await startServices(adapters, session);
    },

    /** Only storage survives: the access token and all other state in memory are lost. */
    async restart() {
      device.services.stop();
      session = await startSession(adapters);
      device.services = await startServices(adapters, session);
    },
  };
  await device.signIn(user);
  return device;
}
