import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { ChecklistItemCard } from '../../../components/checklists/ChecklistItemCard.js';
import { Text } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

/** The outline of a phone with a title bar, around a preview. */
export function PhoneFrame({ title, children }) {
  const styles = useStyles();
  return (
    <View role="region" aria-label="Preview" style={styles.column}>
      <View style={styles.phone}>
        <View style={styles.titleBar}>
          <View style={styles.speaker} />
          <Text variant="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
        </View>
        {children}
      </View>
      <Text variant="caption" align="center">
        Try it out. Answers here aren’t saved.
      </Text>
    </View>
  );
}

/** The employee's inputs for API `items`, scrolled to `selectedId`. Answers are discarded. */
export const ChecklistPreview = memo(function ChecklistPreview({ items, selectedId }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const [answers, setAnswers] = useState({});
  const selectedIndex = items.findIndex((item) => item.id === selectedId);

  const isScrollPendingRef = useRef(false);

  const scrollToSelected = useCallback(() => {
    isScrollPendingRef.current = false;
    if (selectedIndex >= 0) {
      listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
    }
  }, [selectedIndex]);
  useEffect(scrollToSelected, [scrollToSelected]);

  // The list cannot reach an item that it has not measured, so it advances as its content grows.
  function scrollTowardsSelected({ index, averageItemLength }) {
    isScrollPendingRef.current = true;
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
  }

  // An answer of one type is meaningless for another, so the type is part of its key.
  const getKey = (item) => `${item.id}:${item.type}`;
  const changeAnswer = useCallback((key, changes) => {
    setAnswers((previous) => ({ ...previous, [key]: { ...previous[key], ...changes } }));
  }, []);

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScrollToIndexFailed={scrollTowardsSelected}
      onContentSizeChange={() => isScrollPendingRef.current && scrollToSelected()}
      renderItem={({ item }) => (
        <ChecklistItemCard
          isPreview
          item={{ ...item, id: getKey(item), label: item.label || 'New question' }}
          answer={answers[getKey(item)]}
          onChange={changeAnswer}
        />
      )}
      contentContainerStyle={styles.items}
      style={styles.list}
    />
  );
});

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  column: {
    width: '45%',
    maxWidth: 400,
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    paddingRight: spacing.xxl,
  },
  phone: {
    flex: 1,
    maxHeight: 760,
    overflow: 'hidden',
    borderRadius: 36,
    borderWidth: 6,
    borderColor: colors.inputBorder,
  },
  titleBar: {
    gap: spacing.md,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  speaker: {
    alignSelf: 'center',
    width: 56,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  list: { flex: 1, backgroundColor: colors.page },
  items: { gap: spacing.md, padding: spacing.md },
}));
