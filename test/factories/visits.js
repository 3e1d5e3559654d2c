import { buildSite } from './sites.js';
import { createId } from '../../src/utils/ids.js';

/** Returns a planned visit that starts now. */
export function buildVisit({ site = buildSite(), ...overrides } = {}) {
  return {
    id: createId(),
    site,
    siteId: site.id,
    siteName: site.name,
    siteAddress: site.address,
    assigneeId: createId(),
    assigneeName: 'Maya Okafor',
    scheduledStart: new Date().toJSON(),
    durationMinutes: 30,
    notes: null,
    templateId: createId(),
    templateVersion: 1,
    templateName: 'Store check',
    status: 'planned',
    isMissed: false,
    mismatch: false,
    locationUnavailable: false,
    isMocked: false,
    unexpectedAnswer: false,
    hasConflict: false,
    verifiedAt: null,
    startedAt: null,
    completedAt: null,
    incompleteReason: null,
    seriesId: null,
    followUpOfId: null,
    replacedById: null,
    verification: null,
    submission: null,
    incompleteReport: null,
    conflict: null,
    lastVisit: null,
    updatedAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}
