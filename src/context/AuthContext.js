import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';

export const SessionContext = createContext(null);

/** Returns the session's state (`status`, `user`, `sessionEnd`), `isAdmin` and its actions. */
export function useAuth() {
  const session = useContext(SessionContext);
  const state = useSyncExternalStore(session.subscribe, session.getState);
  return useMemo(
    () => ({
      ...state,
      isAdmin: state.user?.role === 'admin',
      signIn: session.signIn,
      signOut: session.signOut,
      updateUser: session.updateUser,
    }),
    [session, state],
  );
}
