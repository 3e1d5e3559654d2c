import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, DetailPage, Text, useIsWide } from '../../../components/ui/index.js';
import {
  buildSubmissionAnswers,
  isAnswered,
  validateAnswer,
} from '../../../domain/checklistAnswers.js';
import { useChecklistDraft } from '../../../hooks/visits/checklistDraft.js';
import { ignoreError } from '../../../utils/async.js';
import { formatCount } from '../../../utils/format.js';
import { ChecklistItems } from './ChecklistItems.js';
import { ChecklistProgress } from './ChecklistProgress.js';

/** `onSubmit` receives the API's answers and resolves to whether they were stored. */
export function ChecklistForm({ visit, items, isSubmitting, onSubmit }) {
  const isWide = useIsWide();
  const scrollRef = useRef(null);
  const { answers, hasSaveFailed, changeAnswer, removeDraft } = useChecklistDraft(visit.id);
  const [errorTarget, setErrorTarget] = useState(null);
  const scrollToOffset = useCallback((y) => scrollRef.current?.scrollTo({ y }), []);

  const isInvalid = (item) => Boolean(validateAnswer(item, answers[item.id]));
  const invalidCount = errorTarget ? items.filter(isInvalid).length : 0;

  async function submitAnswers() {
    Keyboard.dismiss();
    const index = items.findIndex(isInvalid);
    if (index !== -1) {
      setErrorTarget({ index });
    } else if (await onSubmit(buildSubmissionAnswers(items, answers))) {
      // The queue now owns the answers, so a draft that remains is only unused.
      removeDraft().catch(ignoreError);
    }
  }

  return (
    <DetailPage
      title={visit.templateName}
      subtitle={visit.site.name}
      scrollRef={scrollRef}
      header={
        <ChecklistProgress
          answeredCount={items.filter((item) => isAnswered(answers[item.id])).length}
          itemCount={items.length}
          hasSaveFailed={hasSaveFailed}
        />
      }
      footerNote={
        invalidCount > 0 && (
          <Text role="alert" variant="secondary" color="danger" align={isWide ? 'right' : 'center'}>
            {`${formatCount(invalidCount, 'item needs', 'items need')} your attention`}
          </Text>
        )
      }
      footer={
        <Button
          label="Submit"
          shouldGrow={!isWide}
          isLoading={isSubmitting}
          onPress={submitAnswers}
        />
      }
    >
      <ChecklistItems
        {...{ items, answers, errorTarget }}
        onChange={changeAnswer}
        onScrollRequest={scrollToOffset}
      />
    </DetailPage>
  );
}
