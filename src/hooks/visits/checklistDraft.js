import { useCallback, useState } from 'react';

import { collectPhotoKeys } from '../../domain/checklistAnswers.js';
import { useDraft } from '../drafts.js';
import { usePhotoFiles } from '../photos.js';

const NO_ANSWERS = {};

/** Returns a visit's draft answers, keyed by item ID. Every change is written to the device. */
export function useChecklistDraft(visitId) {
  const { draft: answers = NO_ANSWERS, saveDraft, removeDraft } = useDraft(`checklist/${visitId}`);
  const { removePhoto } = usePhotoFiles();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const changeAnswer = useCallback(
    (itemId, changes) =>
      saveDraft((draft) => ({ ...draft, [itemId]: { ...draft?.[itemId], ...changes } })).then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      ),
    [saveDraft],
  );

  async function discardDraft() {
    await removeDraft();
    await Promise.all(collectPhotoKeys(Object.values(answers)).map(removePhoto));
  }

  return { answers, hasSaveFailed, changeAnswer, removeDraft, discardDraft };
}
