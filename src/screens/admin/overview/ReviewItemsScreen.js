import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AttentionRow } from './AttentionRow.js';
import { NothingToReview } from './NothingToReview.js';
import { ReviewSelectionBar } from './ReviewSelectionBar.js';
import { useAttentionRows } from './useAttentionRows.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Button,
  ChoiceChips,
  createPagingProps,
  DetailPage,
  GroupedListCell,
  IconButton,
  QueryView,
  ScrollableCard,
  SkeletonList,
  useIsWide,
  usePullToRefresh,
} from '../../../components/ui/index.js';
import { REVIEW_KINDS } from '../../../domain/reviewItems.js';
import { useReviewCounts, useReviewItems } from '../../../hooks/dashboard.js';

const ALL_KINDS = 'all';

function listKindOptions({ totalCount, kindCounts = {} } = {}, selectedKind) {
  const options = Object.entries(REVIEW_KINDS)
    .map(([value, { label }]) => ({ value, label, count: kindCounts[value] }))
    .filter(({ value, count }) => count > 0 || value === selectedKind);
  return [{ value: ALL_KINDS, label: 'All', count: totalCount }, ...options];
}

/** Route parameter: `kind`, a key of `REVIEW_KINDS`. */
export function ReviewItemsScreen({ navigation, route }) {
  const isWide = useIsWide();
  const kind = Object.keys(REVIEW_KINDS).find((key) => key === route.params?.kind);
  const query = useReviewItems(kind);
  const kindOptions = listKindOptions(useReviewCounts().data, kind);
  const { rows, dialogs } = useAttentionRows(query.data, kind);
  const refreshProps = usePullToRefresh(query.refetch);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const SelectButton = isWide ? Button : IconButton;
  const items = query.data?.items ?? [];

  function toggleItem(id) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) {
      nextIds.add(id);
    }
    setSelectedIds(nextIds);
  }

  // A request to delete data cannot be marked as reviewed, so selection mode omits it.
  const shownRows = selectedIds
    ? rows
        .filter((row) => row.onMarkReviewed)
        .map((row) => ({
          ...row,
          isSelected: selectedIds.has(row.id),
          onPress: () => toggleItem(row.id),
        }))
    : rows;

  const renderList = () => (
    <>
      {kindOptions.length > 1 && (
        <ChoiceChips
          label="Kind of problem"
          isScrollable={!isWide}
          options={kindOptions}
          value={kind ?? ALL_KINDS}
          onChange={(value) =>
            navigation.setParams({ kind: value === ALL_KINDS ? undefined : value })
          }
        />
      )}
      <FlatList
        data={shownRows}
        renderItem={({ item, index }) => (
          <GroupedListCell index={index} rowCount={shownRows.length}>
            <AttentionRow {...item} />
          </GroupedListCell>
        )}
        ListEmptyComponent={NothingToReview}
        contentContainerStyle={styles.list}
        {...createPagingProps(query)}
        {...refreshProps}
      />
    </>
  );

  return (
    <DetailPage
      title="Needs attention"
      subtitle="Newest first"
      width="wide"
      isScrollable={false}
      actions={
        items.length > 1 && (
          <SelectButton
            label="Select"
            icon="check-square"
            {...(isWide && { variant: 'secondary' })}
            onPress={() => setSelectedIds(selectedIds ? null : new Set())}
          />
        )
      }
      footer={
        selectedIds && (
          <ReviewSelectionBar
            items={items}
            selectedIds={selectedIds}
            onSelectionChange={setSelectedIds}
            onClose={() => setSelectedIds(null)}
          />
        )
      }
    >
      <OfflineBanner />
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={8} />}
        errorContainer={ScrollableCard}
      >
        {renderList}
      </QueryView>
      {dialogs}
    </DetailPage>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: 24 } });
