import { advanceStatus, defineVisitStep } from './visitStep.js';

/**
 * Payload: `{visitId, siteName, distanceM, mismatch, lat, lng, accuracyM, verifiedAt,
 * mismatchRemark, isMocked, siteVersion}`. The server recomputes `distanceM` and `mismatch`.
 */
export const verifyVisit = defineVisitStep({
  title: 'Location check',

  getChanges: (visit, { visitId, siteName, siteVersion, ...verification }, userId) => ({
    status: advanceStatus(visit, 'verified'),
    isMissed: false,
    verifiedAt: verification.verifiedAt,
    mismatch: verification.mismatch,
    mismatchRemark: verification.mismatchRemark,
    locationUnavailable: verification.lat === null,
    verification: {
      siteLat: visit.site?.lat,
      siteLng: visit.site?.lng,
      siteRadiusM: visit.site?.radiusM,
      startedAt: null,
      ...visit.verification,
      ...verification,
      userId,
    },
  }),

  async send(api, { visitId, siteName, distanceM, mismatch, ...verification }, sentAt) {
    try {
      return await api.post(`/visits/${visitId}/verification`, { ...verification, sentAt });
    } catch (error) {
      if (error.code !== 'already_verified') {
        throw error;
      }
      // The user's other device verified first. A failure here would hold back the checklist.
      return api.get(`/visits/${visitId}`);
    }
  },
});
