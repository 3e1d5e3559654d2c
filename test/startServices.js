import { onlineManager } from '@tanstack/react-query';

import { createSession } from '../src/services/session/session.js';
import { createUserServices } from '../src/services/userServices.js';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Resolves to the session that the device has stored. */
export function startSession(adapters) {
  const session = createSession(adapters);
  return new Promise((resolve) => {
    session.subscribe(() => resolve(session));
    stopFunctions.push(
      session.start(),
      adapters.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    );
  });
}

/** Starts the signed-in user's services as `AppProviders` does, without rendering anything. */
export async function startServices(adapters, existingSession) {
  const session = existingSession ?? (await startSession(adapters));
  const onRejected = jest.fn();
  const userId = session.getState().user.id;
  const services = createUserServices({ adapters, session, userId, onRejected });
  await services.restore();
  services.start();
  stopFunctions.push(services.stop);
  return { ...services, session, onRejected };
}
