import { buildVisit } from './visits.js';
import { createId } from '../../src/utils/ids.js';

/** Returns a visit of a series that repeats every Tuesday. */
export function buildRecurringVisit(overrides) {
  const visit = buildVisit({ ...overrides, seriesId: createId() });
  const { seriesId, siteId, assigneeId, templateId, durationMinutes, notes } = visit;
  const series = {
    id: seriesId,
    ...{ siteId, assigneeId, templateId, durationMinutes, notes },
    frequency: 'weekly',
    interval: 1,
    weekdays: [2],
    startTime: '09:00',
    startsOn: '2026-01-06',
    endsOn: null,
    updatedAt: '2026-01-04T08:00:00Z',
  };
  return { ...visit, series };
}
