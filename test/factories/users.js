import { createId } from '../../src/utils/ids.js';

export function buildUser(overrides = {}) {
  const name = overrides.name ?? 'Maya Okafor';
  return {
    id: createId(),
    name,
    email: `${name.toLowerCase().replaceAll(' ', '.')}@example.com`,
    role: 'employee',
    active: true,
    state: overrides.active === false ? 'deactivated' : 'active',
    deletionRequestedAt: null,
    lastSeenAt: null,
    createdAt: '2026-01-05T08:00:00Z',
    updatedAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}
