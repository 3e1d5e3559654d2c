import {
  CommonActions,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { ADMIN_SCREENS } from './adminScreens.js';
import { AUTH_SCREENS, LINK_SCREENS } from './authScreens.js';
import { COMMON_SCREENS } from './commonScreens.js';
import { EMPLOYEE_SCREENS } from './employeeScreens.js';
import {
  createDefaultState,
  createLinkingConfig,
  createLoginState,
  LINK_PREFIXES,
  parsePath,
} from './linking.js';
import { isTabScreen } from './screenList.js';
import { StackNavigator } from './StackNavigator.js';
import { TrackerUpdates } from '../components/sharing/TrackerUpdates.js';
import { ROUTES } from '../config/routes.js';
import { useAuth } from '../context/AuthContext.js';
import { useOwnUserUpdates } from '../hooks/users.js';
import { createNavigationTheme, useTheme } from '../theme/index.js';

const SCREENS_BY_ROLE = {
  signedOut: [...AUTH_SCREENS, ...LINK_SCREENS],
  employee: [...EMPLOYEE_SCREENS, ...COMMON_SCREENS, ...LINK_SCREENS],
  admin: [...ADMIN_SCREENS, ...COMMON_SCREENS, ...LINK_SCREENS],
};

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Daymark` : 'Daymark'),
};

/** Returns the route of the e-mailed link that was open in `view`, if any. */
function findLinkRoute(view) {
  const route = view?.state.routes[view.state.index];
  return LINK_SCREENS.some(({ name }) => name === route?.name) ? route : undefined;
}

/**
 * The navigation of one account. `launchRef` outlives it and holds `hasLaunched`, `hasSignedIn`,
 * the `deferredPath` that a signed-out user tried to open, and the `lastView` to which a user
 * returns after their session expired.
 */
function AccountNavigation({ role, launchRef }) {
  const theme = useTheme();
  const { user, sessionEnd } = useAuth();
  const navigationRef = useNavigationContainerRef();
  const screens = SCREENS_BY_ROLE[role];

  // Only the first account starts from the launch URL; it belongs to no later one.
  const [initialState] = useState(() => {
    const { hasLaunched, deferredPath, lastView } = launchRef.current;
    if (lastView && lastView.userId === user?.id && lastView.role === role) {
      return lastView.state;
    }
    // Someone who opens a reset link often has an expired session, which ends only now.
    const linkRoute = sessionEnd && findLinkRoute(lastView);
    if (linkRoute) {
      return { routes: [{ name: ROUTES.Login }, linkRoute] };
    }
    const deferredState = deferredPath && parsePath(deferredPath, screens);
    return hasLaunched ? deferredState || createDefaultState(screens) : undefined;
  });
  useEffect(() => {
    if (role !== 'signedOut') {
      Object.assign(launchRef.current, { hasSignedIn: true, deferredPath: undefined });
    } else if (!sessionEnd || findLinkRoute(launchRef.current.lastView)) {
      launchRef.current.lastView = undefined;
    }
    launchRef.current.hasLaunched = true;
  }, [launchRef, role, sessionEnd]);

  function recordView() {
    if (user) {
      launchRef.current.lastView = { userId: user.id, role, state: navigationRef.getRootState() };
    }
  }

  const linking = useMemo(
    () => ({
      prefixes: LINK_PREFIXES,
      config: createLinkingConfig(screens),
      getStateFromPath(path) {
        const state = parsePath(path, screens);
        if (role !== 'signedOut' || launchRef.current.hasSignedIn) {
          return state ?? createDefaultState(screens);
        }
        const signedOutState = state ?? createLoginState(path);
        launchRef.current.deferredPath =
          signedOutState.routes[0].params?.next ?? launchRef.current.deferredPath;
        return signedOutState;
      },
    }),
    [launchRef, role, screens],
  );

  // React Navigation does not look for a tab from a pushed screen, so such actions end here.
  function redirectUnhandledAction({ type, payload }) {
    const isTab = screens.some((screen) => isTabScreen(screen) && screen.name === payload?.name);
    if (isTab) {
      const tabRequest = { screen: payload.name, params: payload.params, merge: payload.merge };
      navigationRef.dispatch(StackActions.popTo(ROUTES.Tabs, { tabRequest }));
    } else if (type === 'GO_BACK') {
      navigationRef.dispatch(CommonActions.reset(createDefaultState(screens)));
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useMemo(() => createNavigationTheme(theme), [theme])}
      linking={linking}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
      onReady={recordView}
      onStateChange={recordView}
      onUnhandledAction={redirectUnhandledAction}
    >
      <StackNavigator screens={screens} />
    </NavigationContainer>
  );
}

/** Shows the screens of the user's role, and starts afresh when the role changes. */
export function RootNavigator({ launchRef }) {
  useOwnUserUpdates();
  const role = useAuth().user?.role ?? 'signedOut';
  return (
    <>
      {role !== 'signedOut' && <TrackerUpdates />}
      <AccountNavigation key={role} role={role} launchRef={launchRef} />
    </>
  );
}
