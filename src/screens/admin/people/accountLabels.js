import { formatAge } from '../../../utils/format.js';

export const STATES = {
  active: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'info' },
  deactivated: { label: 'Deactivated', tone: 'neutral' },
};

const INVITATION_PROBLEMS = {
  expired: { label: 'Invitation expired', tone: 'warning' },
  undeliverable: { label: 'Not delivered', tone: 'danger' },
};

/** Returns the StatusChip props of a user summary: what needs attention, or else the state. */
export function getStateChip({ state, invitation, deletionRequestedAt }) {
  if (deletionRequestedAt) {
    return { label: 'Deletion requested', tone: 'warning' };
  }
  return INVITATION_PROBLEMS[invitation?.status] ?? STATES[state];
}

export function formatLastSeen({ lastSeenAt }) {
  return lastSeenAt ? `Seen ${formatAge(lastSeenAt)}` : 'Never signed in';
}
