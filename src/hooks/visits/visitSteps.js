import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext.js';
import { createId } from '../../utils/ids.js';
import { trimToNull } from '../../utils/text.js';

const getTimestamp = () => new Date().toISOString();
const identifyVisit = (visit) => ({ visitId: visit.id, siteName: visit.site.name });

/** Returns the employee's writes. Each resolves once it is stored on the device. */
export function useVisitSteps() {
  const { queue } = useServices();

  return useMemo(
    () => ({
      /** `site` is the one that `check` was measured against, which an admin may since have moved. */
      verifyVisit: (visit, { outcome, fix, distanceM, site, checkedAt }, mismatchRemark) =>
        queue.enqueue('verifyVisit', {
          ...identifyVisit(visit),
          lat: fix?.lat ?? null,
          lng: fix?.lng ?? null,
          accuracyM: fix?.accuracyM ?? null,
          isMocked: fix?.isMocked ?? false,
          distanceM: fix ? Math.round(distanceM) : null,
          mismatch: outcome !== 'verified',
          mismatchRemark: trimToNull(mismatchRemark),
          siteVersion: site.version,
          verifiedAt: checkedAt,
        }),

      startVisit: (visit) =>
        queue.enqueue('startVisit', { ...identifyVisit(visit), startedAt: getTimestamp() }),

      submitChecklist: (visit, answers) =>
        queue.enqueue('submitChecklist', {
          ...identifyVisit(visit),
          id: createId(),
          answers,
          submittedAt: getTimestamp(),
        }),

      reportIncompleteVisit: (visit, { reason, note, photoKey }) =>
        queue.enqueue('reportIncompleteVisit', {
          ...identifyVisit(visit),
          reason,
          note: trimToNull(note),
          photoKey,
          reportedAt: getTimestamp(),
        }),

      planVisit: ({ site, scheduledStart, template }) =>
        queue.enqueue('createVisit', {
          id: createId(),
          site,
          scheduledStart: scheduledStart.toISOString(),
          templateId: template.id,
          templateVersion: template.version,
          templateName: template.name,
          notes: null,
        }),
    }),
    [queue],
  );
}
