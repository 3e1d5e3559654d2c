import { useState } from 'react';

import { showErrorToast, showToast } from '../../components/ui/index.js';
import { useVisitCommands } from '../../hooks/visits/visitCommands.js';
import { formatCount } from '../../utils/format.js';

/** Marks problems of visits as reviewed, and reports the outcome in a toast with Undo. */
export function useMarkReviewed() {
  const { reviewVisits, undoReviews } = useVisitCommands();
  const [isSaving, setIsSaving] = useState(false);

  /** Takes `{id, siteName, kinds}` records, and resolves to whether all of them were saved. */
  async function markReviewed(reviews) {
    setIsSaving(true);
    try {
      await reviewVisits(reviews);
      const subject =
        reviews.length === 1 ? reviews[0].siteName : formatCount(reviews.length, 'visit');
      showToast({
        message: `${subject} marked as reviewed`,
        actionLabel: 'Undo',
        onAction: () => undoReviews(reviews).catch(showErrorToast),
      });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  return { markReviewed, isSaving };
}
