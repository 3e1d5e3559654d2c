import { ROUTES } from '../config/routes.js';
import { OfficeLogScreen } from '../screens/employee/officeLog/OfficeLogScreen.js';
import { TasksScreen } from '../screens/employee/tasks/TasksScreen.js';

/** @type {import('./screenList.js').ScreenEntry[]} */
export const EMPLOYEE_SCREENS = [
  { name: ROUTES.Tasks, title: 'My Tasks', icon: 'check-square', component: TasksScreen },
  { name: ROUTES.OfficeLog, title: 'Office log', component: OfficeLogScreen },
];
