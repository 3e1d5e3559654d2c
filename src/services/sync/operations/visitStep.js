const STATUS_ORDER = ['planned', 'verified', 'in_progress', 'completed', 'cancelled'];

/** Returns the later of the visit's status and `status`. A cancelled visit stays cancelled. */
export function advanceStatus(visit, status) {
  return STATUS_ORDER.indexOf(status) > STATUS_ORDER.indexOf(visit.status) ? status : visit.status;
}

/** Defines an operation on an existing visit. Its payload includes `visitId` and `siteName`. */
export function defineVisitStep({ title, getChanges, ...definition }) {
  return {
    resource: 'visits',
    getRecordId: ({ visitId }) => visitId,
    describe: ({ siteName }) => ({ title, subject: siteName }),
    apply: (visit, payload, userId) => visit && { ...visit, ...getChanges(visit, payload, userId) },
    ...definition,
  };
}
