import { createId } from '../../src/utils/ids.js';

export function buildSite(overrides = {}) {
  return {
    id: createId(),
    name: 'Riverside Pharmacy',
    address: '48 Mill Lane',
    lat: 52.2,
    lng: 0.12,
    radiusM: 150,
    contactName: null,
    contactPhone: null,
    accessNotes: null,
    externalId: null,
    version: 1,
    archivedAt: null,
    createdBy: null,
    updatedAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}
