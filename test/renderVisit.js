import { act } from '@testing-library/react-native';

import { buildTemplate } from './factories/templates.js';
import { buildUser } from './factories/users.js';
import { buildVisit } from './factories/visits.js';
import { renderApp } from './renderApp.js';

const METRES_PER_DEGREE = 111_195;

export const EMPLOYEE = buildUser();

/** The fields of a visit that was verified at its site and started. */
export function buildStartedFields() {
  const timestamp = new Date().toJSON();
  const position = { lat: 52.2, lng: 0.12, accuracyM: 10, distanceM: 0, siteRadiusM: 150 };
  return {
    status: 'in_progress',
    verification: {
      ...position,
      userId: EMPLOYEE.id,
      mismatch: false,
      verifiedAt: timestamp,
      startedAt: timestamp,
    },
  };
}

/**
 * Renders the app for an employee with one visit. Other options go to `renderApp`.
 *
 * @param {object} [options]
 * @param {object} [options.visit] Overrides for `buildVisit`.
 * @param {object[]} [options.items] The checklist's items.
 * @param {string} [options.path] Opens this URL, in which `:id` is the visit's ID.
 */
export async function renderVisit({ visit: overrides, items, path, ...options } = {}) {
  const template = buildTemplate(items && { items });
  const visit = buildVisit({ assigneeId: EMPLOYEE.id, templateId: template.id, ...overrides });
  const app = await renderApp({
    user: EMPLOYEE,
    url: path?.replace(':id', visit.id),
    records: { visits: [visit], templates: [template], sites: [visit.site] },
    ...options,
  });

  return {
    ...app,
    visit,
    template,
    getStoredVisit: () => app.server.db.visits.get(visit.id),
    /** Places the device `distanceM` north of the site. */
    moveDevice: (distanceM, accuracyM = 12) =>
      act(() =>
        app.adapters.location.emitFix({
          lat: visit.site.lat + distanceM / METRES_PER_DEGREE,
          lng: visit.site.lng,
          accuracyM,
        }),
      ),
  };
}
