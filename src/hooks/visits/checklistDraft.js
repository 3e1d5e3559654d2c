import { useCallback, useState } from 'react';

import { useServices } from '../../context/ServicesContext.js';
import { buildDraftAnswers, collectPhotoKeys } from '../../domain/checklistAnswers.js';
import { useDraft } from '../drafts.js';
import { usePhotoFiles } from '../photos.js';

const NO_ANSWERS = {};

const getDraftKey = (visitId) => `checklist/${visitId}`;

/** Returns a visit's draft answers, keyed by item ID. Every change is written to the device. */
export function useChecklistDraft(visitId) {
  const { draft: answers = NO_ANSWERS, saveDraft, removeDraft } = useDraft(getDraftKey(visitId));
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

/** Returns a function that turns a submission rejected for a lost photo back into a draft. */
export function useReopenChecklist() {
  const { queue, drafts } = useServices();

  return async function reopenChecklist(operationId) {
    const { payload, uploadedPhotoKeys } = queue.getState().find(({ id }) => id === operationId);
    // Every photo that still exists was uploaded before the rejection. The draft is stored first,
    // so that the answers are always in at least one of the two.
    const draft = buildDraftAnswers(payload.answers, uploadedPhotoKeys);
    await drafts.save(getDraftKey(payload.visitId), draft);
    await queue.withdraw(operationId);
  };
}
