import { advanceStatus, defineVisitStep } from './visitStep.js';
import { collectPhotoKeys } from '../../../domain/checklistAnswers.js';

/**
 * Payload: `{id, visitId, siteName, answers, submittedAt}`. An answer's `photoKeys` are the names
 * of files in the photos adapter; the queue deletes them once the submission is confirmed.
 */
export const submitChecklist = defineVisitStep({
  title: 'Checklist',
  getPhotoKeys: ({ answers }) => collectPhotoKeys(answers),

  getChanges: (visit, { siteName, ...submission }, userId) => ({
    status: advanceStatus(visit, 'completed'),
    completedAt: submission.submittedAt,
    submission: { ...submission, userId },
  }),

  send: (api, { siteName, ...submission }, sentAt) =>
    api.post('/submissions', { ...submission, sentAt }),
  getRecord: (submission) => submission.visit,
});
