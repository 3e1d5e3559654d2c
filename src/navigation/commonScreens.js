import { ROUTES } from '../config/routes.js';
import { ChangePasswordScreen } from '../screens/common/ChangePasswordScreen.js';
import { NotFoundScreen } from '../screens/common/NotFoundScreen.js';
import { PrivacyScreen } from '../screens/common/PrivacyScreen.js';
import { ProfileScreen } from '../screens/common/ProfileScreen.js';
import { SyncScreen } from '../screens/common/SyncScreen.js';

/**
 * The screens of every signed-in user.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const COMMON_SCREENS = [
  { name: ROUTES.Profile, title: 'Profile', component: ProfileScreen },
  { name: ROUTES.ChangePassword, title: 'Change password', component: ChangePasswordScreen },
  { name: ROUTES.Privacy, title: 'Who can see what', component: PrivacyScreen },
  { name: ROUTES.Sync, title: 'Sync', component: SyncScreen },
  { name: ROUTES.NotFound, title: 'Page not found', component: NotFoundScreen },
];
