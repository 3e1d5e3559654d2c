import { getStateFromPath } from '@react-navigation/native';

import { isTabScreen } from './screenList.js';
import { ROUTE_PATHS, ROUTES } from '../config/routes.js';

export const LINK_PREFIXES = ['daymark://'];

const DEFAULT_PATHS = ['', ROUTE_PATHS.Login, ROUTE_PATHS.ForgotPassword];

function mapPaths(screens) {
  return Object.fromEntries(screens.map(({ name }) => [name, ROUTE_PATHS[name]]));
}

/** Returns React Navigation's linking configuration for a screen list. */
export function createLinkingConfig(screens) {
  const tabScreens = screens.filter(isTabScreen);
  const stackPaths = mapPaths(screens.filter((screen) => !isTabScreen(screen)));
  if (tabScreens.length === 0) {
    return { initialRouteName: screens[0].name, screens: stackPaths };
  }
  return {
    initialRouteName: ROUTES.Tabs,
    screens: { [ROUTES.Tabs]: { screens: mapPaths(tabScreens) }, ...stackPaths },
  };
}

/** Returns the navigation state of the default screen. */
export function createDefaultState(screens) {
  return { routes: [{ name: createLinkingConfig(screens).initialRouteName }] };
}

/** Returns whether `path` names no particular screen of the signed-in app. */
function isDefaultPath(path) {
  return DEFAULT_PATHS.includes(path.split('?')[0].replace(/^\/|\/$/g, ''));
}

/** Returns the state of Login with `path` as its `next` parameter, where a reload finds it. */
export function createLoginState(path) {
  const params = isDefaultPath(path) ? undefined : { next: path };
  return { routes: [{ name: ROUTES.Login, params }] };
}

/** Puts the tab whose path contains the opened screen's beneath it, as the target of Back. */
function addParentTab(state, screens) {
  const [, openedRoute] = state.routes;
  const parentTab = screens
    .filter(isTabScreen)
    .find(({ name }) => ROUTE_PATHS[openedRoute?.name]?.startsWith(`${ROUTE_PATHS[name]}/`));
  if (!parentTab) {
    return state;
  }
  const tabsRoute = { name: ROUTES.Tabs, state: { routes: [{ name: parentTab.name }] } };
  return { ...state, routes: [tabsRoute, openedRoute] };
}

/** Returns the navigation state for `path`, or undefined when none of `screens` should open. */
export function parsePath(path, screens) {
  const state = getStateFromPath(path, createLinkingConfig(screens));
  const isNotFound = state?.routes.some((route) => route.name === ROUTES.NotFound);
  if (!state || (isNotFound && isDefaultPath(path))) {
    return undefined;
  }
  return addParentTab(state, screens);
}
