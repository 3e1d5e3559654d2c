import { defineVisitStep } from './visitStep.js';

/** Payload: `{visitId, siteName, reason, note, photoKey, reportedAt}`; `photoKey` may be null. */
export const reportIncompleteVisit = defineVisitStep({
  title: 'Can’t complete',
  getPhotoKeys: ({ photoKey }) => (photoKey ? [photoKey] : []),

  getChanges: (visit, { visitId, siteName, ...report }, userId) => ({
    incompleteReason: report.reason,
    incompleteReport: { ...report, userId },
  }),

  send: (api, { visitId, siteName, ...report }, sentAt) =>
    api.post(`/visits/${visitId}/incomplete-report`, { ...report, sentAt }),
});
