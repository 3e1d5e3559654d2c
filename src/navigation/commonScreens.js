import { ROUTES } from '../config/routes.js';
import { NotFoundScreen } from '../screens/common/NotFoundScreen.js';

/**
 * The screens of every signed-in user.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const COMMON_SCREENS = [
  { name: ROUTES.NotFound, title: 'Page not found', component: NotFoundScreen },
];
