import { ROUTES } from '../config/routes.js';
import { NotFoundScreen } from '../screens/common/NotFoundScreen.js';
import { ProfileScreen } from '../screens/common/ProfileScreen.js';
import { SyncScreen } from '../screens/common/SyncScreen.js';

/**
 * The screens of every signed-in user.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const COMMON_SCREENS = [
  { name: ROUTES.Profile, title: 'Profile', component: ProfileScreen },
  { name: ROUTES.Sync, title: 'Sync', component: SyncScreen },
  { name: ROUTES.NotFound, title: 'Page not found', component: NotFoundScreen },
];
