import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays, set, startOfToday } from 'date-fns';

import { buildSite } from './factories/sites.js';
import { buildTemplate } from './factories/templates.js';
import { buildUser } from './factories/users.js';
import { buildVisit } from './factories/visits.js';
import { renderApp } from './renderApp.js';
import { toDateKey } from '../src/utils/dates.js';

// Tomorrow's visits are never late, whenever the tests run.
const PLAN_DAY = addDays(startOfToday(), 1);

export const PLAN_DATE_KEY = toDateKey(PLAN_DAY);
export const MAYA = buildUser({ name: 'Maya Okafor' });
export const JONAS = buildUser({ name: 'Jonas Berg' });
export const CLINIC = buildSite({ name: 'Harbour Clinic' });
export const GROCER = buildSite({ name: 'Corner Grocer' });
export const TEMPLATE = buildTemplate({ isDefault: true });

export function getPlanTime(hours, minutes = 0) {
  return set(PLAN_DAY, { hours, minutes });
}

/** Returns the factory overrides of a visit to `site` at `hour` on the plan day. */
export function createPlan(site, hour, assignee = MAYA) {
  return {
    site,
    assigneeId: assignee.id,
    assigneeName: assignee.name,
    templateId: TEMPLATE.id,
    scheduledStart: getPlanTime(hour).toISOString(),
  };
}

export function buildPlannedVisit(site, hour, { assignee, ...overrides } = {}) {
  return buildVisit({ ...createPlan(site, hour, assignee), ...overrides });
}

/** Renders the app for an admin of two employees who work 08:00 to 18:00 on the plan day. */
export function renderPlanning({ records, ...options }) {
  const workingPeriod = { start: getPlanTime(8).toISOString(), end: getPlanTime(18).toISOString() };
  return renderApp({
    role: 'admin',
    user: buildUser({ name: 'Sam Reid', role: 'admin' }),
    organization: { workingPeriods: [workingPeriod] },
    records: { users: [MAYA, JONAS], sites: [CLINIC, GROCER], templates: [TEMPLATE], ...records },
    ...options,
  });
}

export async function enterDate(label, date) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent(input, 'change', date));
}
