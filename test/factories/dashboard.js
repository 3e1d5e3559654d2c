/** Returns the dashboard of an established organization on a day without visits. */
export function buildDashboard({ counts, setup, ...overrides } = {}) {
  return {
    counts: {
      total: 0,
      planned: 0,
      late: 0,
      missed: 0,
      inProgress: 0,
      earliestStartedAt: null,
      completed: 0,
      mismatches: 0,
      unreviewedMismatches: 0,
      activeStaff: 0,
      staff: 0,
      ...counts,
    },
    progress: [],
    hours: [],
    setup: { hasSite: true, hasTemplate: true, hasEmployee: true, hasVisit: true, ...setup },
    ...overrides,
  };
}
