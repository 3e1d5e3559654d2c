import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { AdaptersContext } from './AdaptersContext.js';
import { SessionContext, useAuth } from './AuthContext.js';
import { ServicesContext } from './ServicesContext.js';
import { createApi } from '../services/api/api.js';
import { createQueryClient } from '../services/cache/queryClient.js';
import { createSession } from '../services/session/session.js';
import { createUserServices } from '../services/userServices.js';

/** Returns the user's services, or null while their stored state is loading. */
function useUserServices(adapters, session, userId, onRejected) {
  const [state, setState] = useState({ services: null, error: null });

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    let isCurrent = true;
    const services = createUserServices({ adapters, session, userId, onRejected });
    services.restore().then(
      () => {
        if (isCurrent) {
          services.start();
          setState({ services, error: null });
        }
      },
      (error) => setState({ services: null, error }),
    );
    return () => {
      isCurrent = false;
      services.stop();
      setState({ services: null, error: null });
    };
  }, [adapters, session, userId, onRejected]);

  if (state.error) {
    throw state.error;
  }
  return userId && state.services?.userId === userId ? state.services : null;
}

function ServicesProvider({ adapters, session, onRejected, children }) {
  const { status, user } = useAuth();
  const userServices = useUserServices(adapters, session, user?.id, onRejected);
  const publicServices = useMemo(
    () => ({ api: createApi(session, null), queryClient: createQueryClient() }),
    [session],
  );
  useEffect(() => () => publicServices.queryClient.clear(), [publicServices]);

  const services = status === 'signedOut' ? publicServices : userServices;
  if (!services) {
    return null;
  }
  return (
    <ServicesContext key={user?.id} value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

/**
 * Provides the adapters, the session and the signed-in user's services. `children` render once
 * stored state has loaded, and remount whenever the user changes, so no state crosses accounts.
 * `onOperationRejected` must be a stable function.
 */
export function AppProviders({ adapters, onOperationRejected, children }) {
  const [session] = useState(() => createSession(adapters));

  useEffect(() => session.start(), [session]);

  useEffect(
    () =>
      adapters.network.subscribe((isOnline) => {
        onlineManager.setOnline(isOnline);
        if (isOnline) {
          session.retryRevocation();
        }
      }),
    [adapters, session],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <AdaptersContext value={adapters}>
      <SessionContext value={session}>
        <ServicesProvider adapters={adapters} session={session} onRejected={onOperationRejected}>
          {children}
        </ServicesProvider>
      </SessionContext>
    </AdaptersContext>
  );
}
