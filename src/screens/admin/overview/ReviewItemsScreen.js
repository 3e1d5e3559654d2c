import { FlatList, StyleSheet } from 'react-native';

import { AttentionRow } from './AttentionRow.js';
import { NothingToReview } from './NothingToReview.js';
import { useAttentionRows } from './useAttentionRows.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  ChoiceChips,
  createPagingProps,
  DetailPage,
  GroupedListCell,
  QueryView,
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
  const counts = useReviewCounts().data;
  const { rows, dialogs } = useAttentionRows(query.data, kind);
  const refreshProps = usePullToRefresh(query.refetch);

  const renderList = () => (
    <>
      <ChoiceChips
        label="Kind of problem"
        isScrollable={!isWide}
        options={listKindOptions(counts, kind)}
        value={kind ?? ALL_KINDS}
        onChange={(value) =>
          navigation.setParams({ kind: value === ALL_KINDS ? undefined : value })
        }
      />
      <FlatList
        data={rows}
        renderItem={({ item, index }) => (
          <GroupedListCell index={index} rowCount={rows.length}>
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
    <DetailPage title="Needs attention" subtitle="Newest first" width="wide" isScrollable={false}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<SkeletonList rowCount={8} />}>
        {renderList}
      </QueryView>
      {dialogs}
    </DetailPage>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: 24 } });
