import { DISPLAY_STATUSES } from './visitStatus.js';

/** The label and the status tone of each of the API's review kinds. */
export const REVIEW_KINDS = {
  conflict: { label: 'Offline conflict', tone: 'warning' },
  not_completed: DISPLAY_STATUSES.not_completed,
  mock_location: { label: 'Mock location', tone: 'danger' },
  unexpected_answer: { label: 'Failed check', tone: 'danger' },
  location_unavailable: DISPLAY_STATUSES.location_unavailable,
  mismatch: DISPLAY_STATUSES.mismatch,
  missed: DISPLAY_STATUSES.missed,
  late: DISPLAY_STATUSES.late,
};

/** Completes "The visit was …", by the `kind` of an offline conflict. */
export const CONFLICT_CAUSES = {
  cancelled: 'cancelled',
  reassigned: 'reassigned',
  rescheduled: 'rescheduled',
  not_completed: 'closed as not completed',
};
