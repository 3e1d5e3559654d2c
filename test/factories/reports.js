import { createId } from '../../src/utils/ids.js';

function buildRates(overrides) {
  return {
    dueCount: 10,
    completedCount: 8,
    upcomingCount: 1,
    verifiedCount: 8,
    onTimeCount: 6,
    mismatchCount: 2,
    completionRate: 0.8,
    onTimeRate: 0.75,
    mismatchRate: 0.25,
    ...overrides,
  };
}

export function buildNamedRates(overrides) {
  return buildRates({ id: createId(), name: 'Maya Okafor', ...overrides });
}

/** Returns the summary of one day. */
export function buildReportSummary(overrides) {
  const totals = buildRates(overrides);
  return { id: createId(), totals, days: [{ ...totals, date: '2026-03-03' }] };
}
