import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import Toast from 'react-native-toast-message';

import { createApi } from '../services/api/api';
import { createQueryClient } from '../services/cache/queryClient';
import { createSession } from '../services/session/session';
import { getDefinition } from '../services/sync/operations';
import { createUserServices } from '../services/userServices';
import { AdaptersContext } from './AdaptersContext';
import { SessionContext, useAuth } from './AuthContext';
import { ServicesContext } from './ServicesContext';

function showRejectionToast({ type, payload }) {
  const { title, subject } = getDefinition(type).describe(payload);
  Toast.show({
    type: 'error',
    text1: `${title} not sent: ${subject}`,
    text2: "It's still on this device. Open Sync to retry or discard it.",
  });
}

/** Returns the user's services, or null while their stored state is loading. */
function useUserServices(adapters, session, userId) {
  const [state, setState] = useState({ services: null, error: null });

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    let isCurrent = true;
    const onRejected = showRejectionToast;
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
  }, [adapters, session, userId]);

  if (state.error) {
    throw state.error;
  }
  return userId && state.services?.userId === userId ? state.services : null;
}

function ServicesProvider({ adapters, session, children }) {
  const { status, user } = useAuth();
  const userServices = useUserServices(adapters, session, user?.id);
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
 */
export function AppProviders({ adapters, children }) {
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
        <ServicesProvider adapters={adapters} session={session}>
          {children}
        </ServicesProvider>
      </SessionContext>
    </AdaptersContext>
  );
}
