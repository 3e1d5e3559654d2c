import { isSameDay } from 'date-fns';

import { REVIEW_KINDS } from './reviewItems.js';
import { INCOMPLETE_REASONS } from './visitStatus.js';
import { formatDateTime, formatDuration, formatTime } from '../utils/format.js';

const OFFLINE_THRESHOLD_MS = 2 * 60_000;
const FIELD_LABELS = { durationMinutes: 'duration', notes: 'notes' };

const EVENT_DESCRIBERS = {
  created: () => 'Planned',
  moved: ({ from, to }) => `Moved from ${formatDateTime(from)} to ${formatDateTime(to)}`,
  reassigned: ({ fromUserName, toUserName }) => `Reassigned from ${fromUserName} to ${toUserName}`,
  edited: ({ fields }) => `Changed the ${fields.map((name) => FIELD_LABELS[name]).join(' and ')}`,
  replaced: () => 'Replaced by a new visit',
  cancelled: () => 'Cancelled',
  verified: ({ mismatch }) => (mismatch ? 'Location verified with a remark' : 'Location verified'),
  started: () => 'Started',
  submitted: () => 'Checklist submitted',
  not_completed: ({ reason }) => `Not completed: ${INCOMPLETE_REASONS[reason].toLowerCase()}`,
  reviewed: ({ kinds }) =>
    `Reviewed: ${kinds.map((kind) => REVIEW_KINDS[kind].label.toLowerCase()).join(', ')}`,
  review_undone: () => 'Review undone',
};

export function describeEvent({ kind, details }) {
  return EVENT_DESCRIBERS[kind](details);
}

/** Returns null unless the event waited on the device or the device's clock was wrong. */
export function describeReceipt({ occurredAt, receivedAt, clockDifferenceSeconds }) {
  const clockDifferenceMs = (clockDifferenceSeconds ?? 0) * 1000;
  const queuedMs = Date.parse(receivedAt) - Date.parse(occurredAt) - clockDifferenceMs;
  const time = (isSameDay(occurredAt, receivedAt) ? formatTime : formatDateTime)(receivedAt);
  if (queuedMs > OFFLINE_THRESHOLD_MS) {
    return `saved offline, received ${time}`;
  }
  return clockDifferenceSeconds ? `received ${time}` : null;
}

/** Returns a sentence about the largest clock difference in `history`, or null without one. */
export function describeClockDifference(history) {
  const [event] = history
    .filter(({ clockDifferenceSeconds }) => clockDifferenceSeconds)
    .sort((a, b) => Math.abs(b.clockDifferenceSeconds) - Math.abs(a.clockDifferenceSeconds));
  return event ? formatClockDifference(event.clockDifferenceSeconds, event.userName) : null;
}

export function formatClockDifference(seconds, userName) {
  const duration = formatDuration(Math.abs(seconds) / 60);
  return `The clock on ${userName}’s device was ${duration} ${seconds > 0 ? 'behind' : 'ahead'}.`;
}

/** Returns the name of a user who worked on the visit; each stored step has a history event. */
export function findUserName({ history, assigneeName }, userId) {
  return history.find((event) => event.userId === userId)?.userName ?? assigneeName;
}
