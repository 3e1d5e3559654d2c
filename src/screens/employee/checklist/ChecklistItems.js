import { useDeferredValue, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { ChecklistItemCard } from '../../../components/checklists/ChecklistItemCard.js';
import { Stack } from '../../../components/ui/index.js';

// About one phone screen. The other cards mount right after it is painted.
const FIRST_PAINT_COUNT = 4;

/**
 * The item cards of one page.
 *
 * @param {object} props
 * @param {{itemId: string | null} | null} props.errorTarget Set by a Submit that was blocked.
 * @param {(offset: number) => void} props.onScrollRequest Receives that item's offset in the list.
 */
export function ChecklistItems({ items, answers, errorTarget, onChange, onScrollRequest }) {
  const listRef = useRef(null);
  const targetRef = useRef(null);
  const deferredCount = useDeferredValue(items.length, FIRST_PAINT_COUNT);
  const mountedItems = errorTarget?.itemId ? items : items.slice(0, deferredCount);

  useEffect(() => {
    targetRef.current?.measureLayout(listRef.current, (_left, top) => onScrollRequest(top));
  }, [errorTarget, onScrollRequest]);

  return (
    <Stack ref={listRef} collapsable={false}>
      {mountedItems.map((item) => (
        <View
          key={item.id}
          ref={item.id === errorTarget?.itemId ? targetRef : undefined}
          collapsable={false}
        >
          <ChecklistItemCard
            item={item}
            answer={answers[item.id]}
            shouldShowError={errorTarget !== null}
            onChange={onChange}
          />
        </View>
      ))}
    </Stack>
  );
}
