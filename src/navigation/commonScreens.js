import { createLazyScreen } from './screenList.js';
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
  {
    name: ROUTES.ChangePassword,
    title: 'Change password',
    component: createLazyScreen(
      () => import('../screens/common/ChangePasswordScreen.js'),
      'ChangePasswordScreen',
    ),
  },
  {
    name: ROUTES.Privacy,
    title: 'Who can see what',
    component: createLazyScreen(
      () => import('../screens/common/PrivacyScreen.js'),
      'PrivacyScreen',
    ),
  },
  { name: ROUTES.Sync, title: 'Sync', component: SyncScreen },
  { name: ROUTES.NotFound, title: 'Page not found', component: NotFoundScreen },
];
