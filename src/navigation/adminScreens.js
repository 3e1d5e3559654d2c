import { ROUTES } from '../config/routes.js';
import { MoreScreen } from '../screens/admin/MoreScreen.js';
import { createLazyScreen } from './screenList.js';

function MoreRoute(props) {
  return <MoreScreen {...props} screens={ADMIN_SCREENS.filter((screen) => screen.isUnderMore)} />;
}

/** @type {import('./screenList.js').ScreenEntry[]} */
export const ADMIN_SCREENS = [
  {
    name: ROUTES.Agenda,
    title: 'Agenda',
    icon: 'calendar',
    section: 'Dashboard',
    component: createLazyScreen(
      () => import('../screens/admin/agenda/AgendaScreen.js'),
      'AgendaScreen',
    ),
  },
  {
    name: ROUTES.AdminVisits,
    title: 'Visits',
    icon: 'list',
    section: 'Manage',
    isUnderMore: true,
    component: createLazyScreen(
      () => import('../screens/admin/visits/AdminVisitsScreen.js'),
      'AdminVisitsScreen',
    ),
  },
  {
    name: ROUTES.VisitForm,
    title: 'Plan a visit',
    isPanel: true,
    component: createLazyScreen(
      () => import('../screens/admin/visitForm/VisitFormScreen.js'),
      'VisitFormScreen',
    ),
  },
  { name: ROUTES.More, title: 'More', icon: 'menu', isPhoneOnly: true, component: MoreRoute },
];
