import { ROUTES } from '../config/routes.js';
import { MoreScreen } from '../screens/admin/MoreScreen.js';

function MoreRoute(props) {
  return <MoreScreen {...props} screens={ADMIN_SCREENS.filter((screen) => screen.isUnderMore)} />;
}

/** @type {import('./screenList.js').ScreenEntry[]} */
export const ADMIN_SCREENS = [
  { name: ROUTES.More, title: 'More', icon: 'menu', isPhoneOnly: true, component: MoreRoute },
];
