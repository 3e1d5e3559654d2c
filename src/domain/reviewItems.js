import { formatAnswerValue, formatExpectation } from './checklistAnswers.js';
import { DISPLAY_STATUSES, INCOMPLETE_REASONS } from './visitStatus.js';
import { MINUTE_MS } from '../utils/dates.js';
import {
  formatAge,
  formatDateTime,
  formatDistance,
  formatDuration,
  formatTime,
  joinDetails,
} from '../utils/format.js';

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

const quoteText = (text) => text && `“${text}”`;

function describeUnexpectedAnswers({ unexpectedAnswers: [first, ...others] }) {
  return joinDetails(
    first &&
      `${first.item.label} ${formatAnswerValue(first.item, first.value)}, ` +
        `expected ${formatExpectation(first.item)}`,
    others.length > 0 && `${others.length} more`,
  );
}

const PROBLEM_DESCRIBERS = {
  conflict: ({ conflictKind }) => `Work arrived after it was ${CONFLICT_CAUSES[conflictKind]}`,
  not_completed: ({ incompleteReason, incompleteReport }) =>
    joinDetails(
      INCOMPLETE_REASONS[incompleteReason],
      incompleteReport?.photoKey && '1 photo',
      quoteText(incompleteReport?.note),
    ),
  mock_location: () => 'The position was reported as simulated',
  unexpected_answer: describeUnexpectedAnswers,
  location_unavailable: ({ verification }) => quoteText(verification?.mismatchRemark),
  mismatch: ({ verification }) =>
    joinDetails(
      `${formatDistance(verification?.distanceM)} away`,
      quoteText(verification?.mismatchRemark),
    ),
  missed: ({ scheduledStart }) => `${formatDateTime(scheduledStart)}, not verified`,
  late: ({ scheduledStart }) => `Planned for ${formatTime(scheduledStart)}, not yet verified`,
};

/** Returns the texts of a review item's row, which leads with the problem `kind`. */
export function describeReviewItem(item, kind, now) {
  const otherLabels = item.kinds
    .filter((other) => other !== kind)
    .map((other) => REVIEW_KINDS[other].label.toLowerCase());
  const minutesLate = Math.floor((now - Date.parse(item.scheduledStart)) / MINUTE_MS);
  return {
    detail: joinDetails(
      PROBLEM_DESCRIBERS[kind](item),
      otherLabels.length > 0 && `Also: ${otherLabels.join(', ')}`,
    ),
    personName: kind === 'conflict' ? item.conflictUserName : item.assigneeName,
    age: kind === 'late' ? `${formatDuration(minutesLate)} late` : formatAge(item.occurredAt, now),
  };
}
