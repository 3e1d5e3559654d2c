import { useState } from 'react';

import { showErrorToast, showToast } from '../../components/ui/index.js';
import { useVisitCommands } from '../../hooks/visits/visitCommands.js';

/** Marks problems of a visit as reviewed, and reports the outcome in a toast with Undo. */
export function useMarkReviewed() {
  const { reviewVisit, undoReview } = useVisitCommands();
  const [isSaving, setIsSaving] = useState(false);

  async function markReviewed(visit, kinds) {
    setIsSaving(true);
    try {
      await reviewVisit(visit, kinds);
      showToast({
        message: `${visit.siteName} marked as reviewed`,
        actionLabel: 'Undo',
        onAction: () => undoReview(visit, kinds).catch(showErrorToast),
      });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSaving(false);
    }
  }

  return { markReviewed, isSaving };
}
