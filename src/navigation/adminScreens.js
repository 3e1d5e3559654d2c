import { createLazyScreen } from './screenList.js';
import { ROUTES } from '../config/routes.js';
import { MoreScreen } from '../screens/admin/MoreScreen.js';

function MoreRoute(props) {
  return <MoreScreen {...props} screens={ADMIN_SCREENS.filter((screen) => screen.isUnderMore)} />;
}

/** @type {import('./screenList.js').ScreenEntry[]} */
export const ADMIN_SCREENS = [
  {
    name: ROUTES.Overview,
    title: 'Overview',
    icon: 'grid',
    section: 'Dashboard',
    component: createLazyScreen(
      () => import('../screens/admin/overview/OverviewScreen.js'),
      'OverviewScreen',
    ),
  },
  {
    name: ROUTES.ReviewItems,
    title: 'Needs attention',
    component: createLazyScreen(
      () => import('../screens/admin/overview/ReviewItemsScreen.js'),
      'ReviewItemsScreen',
    ),
  },
  {
    name: ROUTES.LiveMap,
    title: 'Live Map',
    icon: 'map',
    section: 'Dashboard',
    component: createLazyScreen(
      () => import('../screens/admin/liveMap/LiveMapScreen.js'),
      'LiveMapScreen',
    ),
  },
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
    name: ROUTES.VisitPanel,
    title: 'Visit',
    isPanel: true,
    component: createLazyScreen(
      () => import('../screens/admin/visitPanel/VisitPanelScreen.js'),
      'VisitPanelScreen',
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
  {
    name: ROUTES.Sites,
    title: 'Sites',
    icon: 'map-pin',
    section: 'Manage',
    isUnderMore: true,
    component: createLazyScreen(
      () => import('../screens/admin/sites/SitesScreen.js'),
      'SitesScreen',
    ),
  },
  {
    name: ROUTES.Site,
    title: 'Site',
    isPanel: true,
    component: createLazyScreen(() => import('../screens/admin/sites/SiteScreen.js'), 'SiteScreen'),
  },
  {
    name: ROUTES.SiteForm,
    title: 'Site details',
    component: createLazyScreen(
      () => import('../screens/admin/sites/SiteFormScreen.js'),
      'SiteFormScreen',
    ),
  },
  {
    name: ROUTES.SiteImport,
    title: 'Import sites',
    component: createLazyScreen(
      () => import('../screens/admin/siteImport/SiteImportScreen.js'),
      'SiteImportScreen',
    ),
  },
  {
    name: ROUTES.Checklists,
    title: 'Checklists',
    icon: 'clipboard',
    section: 'Manage',
    isUnderMore: true,
    component: createLazyScreen(
      () => import('../screens/admin/checklists/ChecklistsScreen.js'),
      'ChecklistsScreen',
    ),
  },
  {
    name: ROUTES.ChecklistEditor,
    title: 'Checklist editor',
    component: createLazyScreen(
      () => import('../screens/admin/checklists/ChecklistEditorScreen.js'),
      'ChecklistEditorScreen',
    ),
  },
  {
    name: ROUTES.People,
    title: 'People',
    icon: 'users',
    section: 'Manage',
    isUnderMore: true,
    component: createLazyScreen(
      () => import('../screens/admin/people/PeopleScreen.js'),
      'PeopleScreen',
    ),
  },
  {
    name: ROUTES.Person,
    title: 'Person',
    isPanel: true,
    component: createLazyScreen(
      () => import('../screens/admin/people/PersonScreen.js'),
      'PersonScreen',
    ),
  },
  {
    name: ROUTES.PersonActivity,
    title: 'Activity',
    component: createLazyScreen(
      () => import('../screens/admin/PersonActivityScreen.js'),
      'PersonActivityScreen',
    ),
  },
  {
    name: ROUTES.Reports,
    title: 'Reports',
    icon: 'bar-chart-2',
    section: 'Manage',
    isUnderMore: true,
    component: createLazyScreen(
      () => import('../screens/admin/reports/ReportsScreen.js'),
      'ReportsScreen',
    ),
  },
  {
    name: ROUTES.Settings,
    title: 'Settings',
    icon: 'settings',
    section: 'Manage',
    isUnderMore: true,
    component: createLazyScreen(
      () => import('../screens/admin/settings/SettingsScreen.js'),
      'SettingsScreen',
    ),
  },
  { name: ROUTES.More, title: 'More', icon: 'menu', isPhoneOnly: true, component: MoreRoute },
];
