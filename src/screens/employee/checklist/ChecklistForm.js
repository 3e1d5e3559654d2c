import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { DetailPage, Text, useIsWide } from '../../../components/ui/index.js';
import {
  buildSubmissionAnswers,
  isAnswered,
  validateAnswer,
} from '../../../domain/checklistAnswers.js';
import { useChecklistDraft } from '../../../hooks/visits/checklistDraft.js';
import { ignoreError } from '../../../utils/async.js';
import { formatCount, joinDetails } from '../../../utils/format.js';
import { ChecklistFooter } from './ChecklistFooter.js';
import { ChecklistItems } from './ChecklistItems.js';
import { ChecklistProgress } from './ChecklistProgress.js';

// Pages keep a long checklist fast. A virtualized list cannot scroll exactly to an unmeasured card.
const PAGE_SIZE = 20;

const getPageIndex = (itemIndex) => Math.floor(Math.max(itemIndex, 0) / PAGE_SIZE);

/** `onSubmit` receives the API's answers and resolves to whether they were stored. */
export function ChecklistForm({ visit, items, isSubmitting, onSubmit }) {
  const isWide = useIsWide();
  const scrollRef = useRef(null);
  const { answers, hasSaveFailed, changeAnswer, removeDraft } = useChecklistDraft(visit.id);
  const [errorTarget, setErrorTarget] = useState(null);
  const [pageIndex, setPageIndex] = useState(() =>
    getPageIndex(items.findLastIndex((item) => isAnswered(answers[item.id]))),
  );
  const pageCount = Math.ceil(items.length / PAGE_SIZE);
  const scrollToOffset = useCallback((y) => scrollRef.current?.scrollTo({ y }), []);

  const isInvalid = (item) => Boolean(validateAnswer(item, answers[item.id]));
  const invalidCount = errorTarget ? items.filter(isInvalid).length : 0;

  function changePage(nextPageIndex) {
    setPageIndex(nextPageIndex);
    // Errors stay visible, but a page that the user chose opens at its top.
    setErrorTarget(errorTarget && { itemId: null });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function submitAnswers() {
    Keyboard.dismiss();
    const index = items.findIndex(isInvalid);
    if (index !== -1) {
      setPageIndex(getPageIndex(index));
      setErrorTarget({ itemId: items[index].id });
    } else if (await onSubmit(buildSubmissionAnswers(items, answers))) {
      // The queue now owns the answers, so a draft that remains is only unused.
      removeDraft().catch(ignoreError);
    }
  }

  return (
    <DetailPage
      title={visit.templateName}
      subtitle={joinDetails(
        pageCount > 1 && `Page ${pageIndex + 1} of ${pageCount}`,
        visit.site.name,
      )}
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
        <ChecklistFooter
          {...{ pageIndex, pageCount, isSubmitting }}
          onPageChange={changePage}
          onSubmit={submitAnswers}
        />
      }
    >
      <ChecklistItems
        key={pageIndex}
        items={items.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE)}
        answers={answers}
        errorTarget={errorTarget}
        onChange={changeAnswer}
        onScrollRequest={scrollToOffset}
      />
    </DetailPage>
  );
}
