import { set, startOfToday } from 'date-fns';

import { createId } from '../../src/utils/ids.js';

/** Returns a log from 08:00 to 08:40 today. */
export function buildOfficeLog(overrides = {}) {
  return {
    id: createId(),
    userId: createId(),
    title: 'Weekly report',
    description: null,
    start: set(startOfToday(), { hours: 8 }).toJSON(),
    end: set(startOfToday(), { hours: 8, minutes: 40 }).toJSON(),
    isDeleted: false,
    updatedAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}
