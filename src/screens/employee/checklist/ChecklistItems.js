import { useDeferredValue, useEffect, useRef } from 'react';

import { ChecklistItemCard } from '../../../components/checklists/ChecklistItemCard.js';
import { Stack } from '../../../components/ui/index.js';

// About one phone screen. The other cards mount right after it is painted.
const FIRST_PAINT_COUNT = 4;

/**
 * The item cards of one page.
 *
 * @param {object} props
 * @param {{itemId: string} | null} props.scrollTarget Each new object requests a scroll.
 * @param {boolean} props.isHidden The screen is preloaded, so its first paint is still to come.
 * @param {(offset: number) => void} props.onScrollRequest Receives that item's offset in the list.
 */
export function ChecklistItems({
  items,
  answers,
  shouldShowErrors,
  scrollTarget,
  isHidden,
  onChange,
  onScrollRequest,
}) {
  const listRef = useRef(null);
  const targetRef = useRef(null);
  const deferredCount = useDeferredValue(
    isHidden ? FIRST_PAINT_COUNT : items.length,
    FIRST_PAINT_COUNT,
  );
  const mountedItems = scrollTarget ? items : items.slice(0, deferredCount);

  useEffect(() => {
    targetRef.current?.measureLayout(listRef.current, (_left, top) => onScrollRequest(top));
  }, [scrollTarget, onScrollRequest]);

  return (
    <Stack ref={listRef} collapsable={false}>
      {mountedItems.map((item) => (
        <ChecklistItemCard
          key={item.id}
          ref={item.id === scrollTarget?.itemId ? targetRef : undefined}
          item={item}
          answer={answers[item.id]}
          shouldShowError={shouldShowErrors}
          onChange={onChange}
        />
      ))}
    </Stack>
  );
}
