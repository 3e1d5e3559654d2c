const DEFAULT_DURATION_MINUTES = 30;

/** Payload: `{id, site, scheduledStart, templateId, templateVersion, templateName, notes}`. */
export const createVisit = {
  resource: 'visits',
  getRecordId: ({ id }) => id,
  describe: ({ site }) => ({ title: 'New visit', subject: site.name }),

  apply: (visit, payload, userId) =>
    visit ?? {
      siteId: payload.site.id,
      siteName: payload.site.name,
      siteAddress: payload.site.address,
      assigneeId: userId,
      createdBy: userId,
      durationMinutes: DEFAULT_DURATION_MINUTES,
      status: 'planned',
      mismatch: false,
      verification: null,
      submission: null,
      incompleteReason: null,
      conflict: null,
      ...payload,
    },

  send: (api, { id, site, scheduledStart, templateId, templateVersion, notes }, sentAt) =>
    api.post('/visits', {
      id,
      siteId: site.id,
      scheduledStart,
      templateId,
      templateVersion,
      notes,
      sentAt,
    }),
};
