import { memo, useCallback, useRef, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { ChecklistFooter } from './ChecklistFooter.js';
import { ChecklistItems } from './ChecklistItems.js';
import { ChecklistOutline } from './ChecklistOutline.js';
import { ChecklistProgress } from './ChecklistProgress.js';
import { DetailPage, Inline, Text, useIsWide } from '../../../components/ui/index.js';
import {
  buildSubmissionAnswers,
  isAnswered,
  validateAnswer,
} from '../../../domain/checklistAnswers.js';
import { useChecklistDraft } from '../../../hooks/visits/checklistDraft.js';
import { createStyles } from '../../../theme/index.js';
import { ignoreError } from '../../../utils/async.js';
import { formatCount, joinDetails } from '../../../utils/format.js';

// Pages keep a long checklist fast. A virtualized list cannot scroll exactly to an unmeasured card.
const PAGE_SIZE = 20;

const getPageIndex = (itemIndex) => Math.floor(Math.max(itemIndex, 0) / PAGE_SIZE);

/** `onSubmit` receives the API's answers and resolves to whether they were stored. */
export const ChecklistForm = memo(function ChecklistForm({ visit, items, isHidden, onSubmit }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const scrollRef = useRef(null);
  const hasSubmittedRef = useRef(false);
  const { answers, hasSaveFailed, changeAnswer, removeDraft } = useChecklistDraft(visit.id);
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const [scrollTarget, setScrollTarget] = useState(null);
  const [pageIndex, setPageIndex] = useState(() =>
    getPageIndex(items.findLastIndex((item) => isAnswered(answers[item.id]))),
  );
  const pageCount = Math.ceil(items.length / PAGE_SIZE);
  const pageItems = items.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
  const scrollToOffset = useCallback((y) => scrollRef.current?.scrollTo({ y }), []);

  const isInvalid = (item) => Boolean(validateAnswer(item, answers[item.id]));
  const invalidCount = shouldShowErrors ? items.filter(isInvalid).length : 0;

  function changePage(nextPageIndex) {
    setPageIndex(nextPageIndex);
    setScrollTarget(null);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function storeAnswers() {
    hasSubmittedRef.current = true;
    if (await onSubmit(buildSubmissionAnswers(items, answers))) {
      // The queue now owns the answers, so a draft that remains is only unused.
      removeDraft().catch(ignoreError);
    } else {
      hasSubmittedRef.current = false;
    }
  }

  async function submitAnswers() {
    Keyboard.dismiss();
    const index = items.findIndex(isInvalid);
    if (index !== -1) {
      setPageIndex(getPageIndex(index));
      setShouldShowErrors(true);
      setScrollTarget({ itemId: items[index].id });
    } else if (!hasSubmittedRef.current) {
      await storeAnswers();
    }
  }

  const itemList = (
    <ChecklistItems
      key={pageIndex}
      items={pageItems}
      {...{ answers, shouldShowErrors, scrollTarget, isHidden }}
      onChange={changeAnswer}
      onScrollRequest={scrollToOffset}
    />
  );

  return (
    <DetailPage
      width={isWide ? 'wide' : 'content'}
      isScrollable={!isWide}
      contentStyle={isWide && styles.wideContent}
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
          <Text
            role="alert"
            variant="secondary"
            color="danger"
            maxFontSizeMultiplier={1.3}
            align={isWide ? 'right' : 'center'}
          >
            {`${formatCount(invalidCount, 'item needs', 'items need')} your attention`}
          </Text>
        )
      }
      footer={
        <ChecklistFooter
          {...{ pageIndex, pageCount }}
          onPageChange={changePage}
          onSubmit={submitAnswers}
        />
      }
    >
      {isWide ? (
        <Inline gap="xl" style={styles.columns}>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            style={styles.items}
            contentContainerStyle={styles.column}
          >
            {itemList}
          </ScrollView>
          <ScrollView style={styles.outline} contentContainerStyle={styles.column}>
            <ChecklistOutline
              items={pageItems}
              {...{ visit, answers, shouldShowErrors }}
              onItemPress={setScrollTarget}
            />
          </ScrollView>
        </Inline>
      ) : (
        itemList
      )}
    </DetailPage>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  wideContent: { paddingTop: 0 },
  columns: { flex: 1, alignItems: 'stretch' },
  column: { paddingVertical: spacing.lg },
  items: { flexGrow: 2, flexBasis: 0 },
  outline: { flexGrow: 1, flexBasis: 0 },
}));
