import { useState } from 'react';

import { showToast } from '../../components/ui/index.js';
import { useVisitCommands } from '../../hooks/visits/visitCommands.js';

/** Marks problems of a visit as reviewed, and reports the outcome in a toast. */
export function useMarkReviewed() {
  const { reviewVisit } = useVisitCommands();
  const [isSaving, setIsSaving] = useState(false);

  async function markReviewed(visit, kinds) {
    setIsSaving(true);
    try {
      await reviewVisit(visit, kinds);
      showToast({ message: `${visit.siteName} marked as reviewed` });
    } catch (error) {
      showToast({ message: error.message, tone: 'danger' });
    } finally {
      setIsSaving(false);
    }
  }

  return { markReviewed, isSaving };
}
