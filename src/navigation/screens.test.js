import { QueryClientProvider } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { ADMIN_SCREENS } from './adminScreens.js';
import { AUTH_SCREENS, LINK_SCREENS } from './authScreens.js';
import { COMMON_SCREENS } from './commonScreens.js';
import { EMPLOYEE_SCREENS } from './employeeScreens.js';
import { buildLiveLocation, buildPath } from '../../test/factories/locations.js';
import { buildOfficeLog } from '../../test/factories/officeLogs.js';
import { buildNamedRates, buildReportSummary } from '../../test/factories/reports.js';
import { buildTask } from '../../test/factories/tasks.js';
import { buildTemplate } from '../../test/factories/templates.js';
import { buildUser } from '../../test/factories/users.js';
import { buildVisit } from '../../test/factories/visits.js';
import { listNativeViolations } from '../../test/nativeViolations.js';
import { PHONE_WIDTH, renderApp } from '../../test/renderApp.js';
import { buildStartedFields, EMPLOYEE } from '../../test/renderVisit.js';
import { Skeleton } from '../components/ui/Skeleton.js';
import { ROUTE_PATHS, ROUTES } from '../config/routes.js';
import { toDateKey } from '../utils/dates.js';

// An iPad in landscape. In portrait, a tablet has the phone's layout.
const TABLET_WIDTH = 1180;

const TEMPLATE = buildTemplate({ isDefault: true });
const VISIT = buildVisit({
  assigneeId: EMPLOYEE.id,
  templateId: TEMPLATE.id,
  scheduledStart: new Date().toJSON(),
  ...buildStartedFields(),
});
const COMPLETED_VISIT = buildVisit({
  assigneeId: EMPLOYEE.id,
  templateId: TEMPLATE.id,
  ...buildStartedFields(),
  status: 'completed',
  completedAt: new Date().toJSON(),
});
const RECORDS = {
  users: [EMPLOYEE],
  visits: [VISIT, COMPLETED_VISIT],
  sites: [VISIT.site],
  templates: [TEMPLATE],
  tasks: [buildTask({ userId: EMPLOYEE.id })],
  officeLogs: [buildOfficeLog({ userId: EMPLOYEE.id })],
  links: [{ id: 'code', userId: EMPLOYEE.id }],
  liveLocations: [buildLiveLocation()],
  paths: [buildPath({ userId: EMPLOYEE.id, date: toDateKey(Date.now()) })],
  reportSummaries: [buildReportSummary()],
  personRates: [buildNamedRates()],
  siteRates: [buildNamedRates()],
};

const ACCOUNTS = [
  { account: 'signed-out', isSignedIn: false, screens: [...AUTH_SCREENS, ...LINK_SCREENS] },
  { account: 'employee', user: EMPLOYEE, screens: [...EMPLOYEE_SCREENS, ...COMMON_SCREENS] },
  { account: 'admin', user: buildUser({ role: 'admin' }), screens: ADMIN_SCREENS },
];

function createUrl(name) {
  const visitId = name === ROUTES.VisitCompleted ? COMPLETED_VISIT.id : VISIT.id;
  const params = { visitId, siteId: VISIT.site.id, userId: EMPLOYEE.id };
  const path = ROUTE_PATHS[name].replace(/:(\w+)/, (_, key) => params[key]).replace('*', 'unknown');
  return LINK_SCREENS.some((entry) => entry.name === name) ? `/${path}?code=code` : `/${path}`;
}

function waitUntilLoaded(component) {
  return waitFor(() => {
    const openScreen = screen.UNSAFE_getByType(component);
    expect(screen.UNSAFE_getByType(QueryClientProvider).props.client.isFetching()).toBe(0);
    expect(openScreen.findAllByType(Skeleton).length).toBe(0);
  });
}

describe.each([PHONE_WIDTH, TABLET_WIDTH])('at a width of %i', (width) => {
  describe.each(ACCOUNTS)('the $account screen', ({ user, isSignedIn, screens }) => {
    const cases = screens.filter(({ isPhoneOnly }) => width === PHONE_WIDTH || !isPhoneOnly);

    test.each(cases)('$name loads, and renders what phones accept', async ({ name, component }) => {
      await renderApp({ user, isSignedIn, width, url: createUrl(name), records: RECORDS });

      await waitUntilLoaded(component);

      expect(screen.queryByText(/^(Something went wrong|This didn’t load)$/)).not.toBeOnTheScreen();
      expect(listNativeViolations(screen.toJSON())).toEqual([]);
    });
  });
});
