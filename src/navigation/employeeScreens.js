import { createLazyScreen } from './screenList.js';
import { ROUTES } from '../config/routes.js';
import { ChecklistScreen } from '../screens/employee/checklist/ChecklistScreen.js';
import { VisitCompletedScreen } from '../screens/employee/checklist/VisitCompletedScreen.js';
import { OfficeLogScreen } from '../screens/employee/officeLog/OfficeLogScreen.js';
import { PlannerScreen } from '../screens/employee/planner/PlannerScreen.js';
import { TasksScreen } from '../screens/employee/tasks/TasksScreen.js';
import { TodayScreen } from '../screens/employee/today/TodayScreen.js';
import { VisitScreen } from '../screens/employee/visit/VisitScreen.js';
import { PlanVisitScreen } from '../screens/employee/visits/PlanVisitScreen.js';
import { VisitsScreen } from '../screens/employee/visits/VisitsScreen.js';

/**
 * The screens of field work load with the app, so that they work offline from the first page load.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const EMPLOYEE_SCREENS = [
  { name: ROUTES.Today, title: 'Today', icon: 'sun', component: TodayScreen },
  { name: ROUTES.Visits, title: 'Visits', icon: 'calendar', component: VisitsScreen },
  { name: ROUTES.Tasks, title: 'My Tasks', icon: 'check-square', component: TasksScreen },
  {
    name: ROUTES.TeamMap,
    title: 'Team Map',
    icon: 'users',
    component: createLazyScreen(
      () => import('../screens/employee/TeamMapScreen.js'),
      'TeamMapScreen',
    ),
  },
  {
    name: ROUTES.Activity,
    title: 'Activity',
    icon: 'activity',
    component: createLazyScreen(
      () => import('../screens/employee/ActivityScreen.js'),
      'ActivityScreen',
    ),
  },
  { name: ROUTES.Visit, title: 'Visit', component: VisitScreen },
  { name: ROUTES.Checklist, title: 'Checklist', component: ChecklistScreen },
  { name: ROUTES.VisitCompleted, title: 'Visit completed', component: VisitCompletedScreen },
  { name: ROUTES.PlanVisit, title: 'Plan a visit', component: PlanVisitScreen, isPanel: true },
  { name: ROUTES.Planner, title: 'Visit planner', component: PlannerScreen },
  { name: ROUTES.OfficeLog, title: 'Office log', component: OfficeLogScreen },
];
