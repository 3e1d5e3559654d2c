import { addHours } from 'date-fns';

/** By default the current time is within working hours. */
export function buildOrganization(overrides = {}) {
  const now = new Date();
  return {
    name: 'Harbour Services',
    timeZone: 'UTC',
    workingDays: [1, 2, 3, 4, 5],
    workStart: '08:00',
    workEnd: '18:00',
    pingRetentionDays: 90,
    defaultTemplateId: null,
    mapboxToken: null,
    workingPeriods: [{ start: addHours(now, -4).toJSON(), end: addHours(now, 4).toJSON() }],
    updatedAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}
