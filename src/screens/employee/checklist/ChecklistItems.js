import { startTransition, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { ChecklistItemCard } from '../../../components/checklists/ChecklistItemCard.js';
import { Stack } from '../../../components/ui/index.js';

const FIRST_BATCH_SIZE = 6;
const BATCH_SIZE = 12;

/**
 * The item cards. They mount in interruptible batches instead of a virtualized list, which cannot
 * scroll exactly to an unmeasured card and unmounts a focused input.
 *
 * @param {object} props
 * @param {{index: number} | null} props.errorTarget The first invalid item of the last Submit.
 * @param {(offset: number) => void} props.onScrollRequest Receives that item's offset in the list.
 */
export function ChecklistItems({ items, answers, errorTarget, onChange, onScrollRequest }) {
  const listRef = useRef(null);
  const targetRef = useRef(null);
  const [batchedCount, setBatchedCount] = useState(FIRST_BATCH_SIZE);
  const mountedCount = Math.max(batchedCount, (errorTarget?.index ?? 0) + FIRST_BATCH_SIZE);

  useEffect(() => {
    if (mountedCount < items.length) {
      startTransition(() => setBatchedCount(mountedCount + BATCH_SIZE));
    }
  }, [mountedCount, items.length]);

  useEffect(() => {
    targetRef.current?.measureLayout(listRef.current, (_left, top) => onScrollRequest(top));
  }, [errorTarget, onScrollRequest]);

  return (
    <Stack ref={listRef} collapsable={false}>
      {items.slice(0, mountedCount).map((item, index) => (
        <View
          key={item.id}
          ref={index === errorTarget?.index ? targetRef : undefined}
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
