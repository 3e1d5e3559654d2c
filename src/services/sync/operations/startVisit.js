import { advanceStatus, defineVisitStep } from './visitStep.js';

/** Payload: `{visitId, siteName, startedAt}`. */
export const startVisit = defineVisitStep({
  title: 'Visit start',

  getChanges: (visit, { startedAt }) => ({
    status: advanceStatus(visit, 'in_progress'),
    startedAt,
    verification: visit.verification && { ...visit.verification, startedAt },
  }),

  send: (api, { visitId, startedAt }, sentAt) =>
    api.post(`/visits/${visitId}/start`, { startedAt, sentAt }),
});
