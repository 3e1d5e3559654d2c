const LATE_AFTER_MS = 15 * 60_000;
const UNFINISHED_STATUSES = ['planned', 'verified', 'in_progress'];

/** The label and the theme's status tone of each display status. */
export const DISPLAY_STATUSES = {
  planned: { label: 'Planned', tone: 'neutral' },
  late: { label: 'Late', tone: 'warning' },
  missed: { label: 'Missed', tone: 'danger' },
  verified: { label: 'Verified', tone: 'info' },
  mismatch: { label: 'Mismatch', tone: 'warning' },
  location_unavailable: { label: 'Location unavailable', tone: 'warning' },
  in_progress: { label: 'In progress', tone: 'accent' },
  completed: { label: 'Completed', tone: 'success' },
  not_completed: { label: 'Not completed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  reassigned: { label: 'Reassigned', tone: 'neutral' },
};

/** Whether work remains. `isReassigned` marks an employee's visit that now has another assignee. */
export function isOpenVisit(visit) {
  return (
    UNFINISHED_STATUSES.includes(visit.status) && !visit.incompleteReason && !visit.isReassigned
  );
}

/**
 * Returns the employee's next step: `verify`, `start`, `checklist` or null. A checklist that was
 * started before an admin closed the visit can still be submitted.
 */
export function getNextStep(visit) {
  const { submission, verification, incompleteReport } = visit;
  if (submission) {
    return null;
  }
  if (!isOpenVisit(visit)) {
    const isStarted = Boolean(verification?.startedAt);
    const isChangedByAdmin = incompleteReport
      ? incompleteReport.userId !== verification?.userId
      : Boolean(visit.conflict);
    return isStarted && isChangedByAdmin ? 'checklist' : null;
  }
  return { planned: 'verify', verified: 'start', in_progress: 'checklist' }[visit.status];
}

/** Returns `mismatch`, `location_unavailable` or null. It outlasts the `verified` status. */
export function getLocationFlag(visit) {
  if (!visit.mismatch) {
    return null;
  }
  return visit.locationUnavailable ? 'location_unavailable' : 'mismatch';
}

/** Returns a key of `DISPLAY_STATUSES`. `now` is a Date or epoch milliseconds. */
export function getDisplayStatus(visit, now) {
  if (visit.isReassigned) {
    return 'reassigned';
  }
  if (!UNFINISHED_STATUSES.includes(visit.status)) {
    return visit.status;
  }
  if (visit.incompleteReason) {
    return 'not_completed';
  }
  if (visit.status === 'verified') {
    return getLocationFlag(visit) ?? 'verified';
  }
  if (visit.status === 'planned' && visit.isMissed) {
    return 'missed';
  }
  if (visit.status === 'planned' && now - new Date(visit.scheduledStart) >= LATE_AFTER_MS) {
    return 'late';
  }
  return visit.status;
}

/** The labels of the API's `incompleteReason` values. */
export const INCOMPLETE_REASONS = {
  site_closed: 'Site closed',
  no_access: 'No access',
  contact_unavailable: 'Contact not there',
  unsafe: 'Not safe',
  out_of_time: 'Out of time',
  other: 'Something else',
};
