import { createId } from '../../src/utils/ids.js';

export function buildTask(overrides = {}) {
  return {
    id: createId(),
    userId: createId(),
    title: 'Send mileage claim',
    notes: null,
    dueDate: null,
    status: overrides.completedAt ? 'done' : 'pending',
    completedAt: null,
    isDeleted: false,
    createdAt: '2026-01-05T08:00:00Z',
    updatedAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}
