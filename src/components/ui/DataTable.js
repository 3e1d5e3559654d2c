import { FlatList, View } from 'react-native';

import { Card } from './Card.js';
import { Checkbox } from './Checkbox.js';
import { DataTableHeader, DataTableRow, DataTableSkeleton } from './DataTableRows.js';
import { GroupedListCell } from './GroupedList.js';
import { ListRow } from './ListRow.js';
import { createPagingProps } from './paging.js';
import { QueryView } from './QueryView.js';
import { ScrollableCard } from './ScrollableCard.js';
import { SkeletonList } from './Skeleton.js';
import { useIsWide } from './useIsWide.js';
import { usePullToRefresh } from './usePullToRefresh.js';
import { createStyles } from '../../theme/index.js';

/**
 * @typedef {object} Column
 * @property {string} title Unique within the table.
 * @property {(row: object) => import('react').ReactNode} render A string or an element.
 * @property {number} [flex]
 * @property {number} [width]
 * @property {'right'} [align]
 * @property {string} [sortKey]
 * @property {boolean} [isTitleHidden] Keeps the title for screen readers only.
 */

function getSelectionState(rows, selectedIds) {
  const selectedCount = rows.filter((row) => selectedIds?.has(row.id)).length;
  return selectedCount > 0 && (selectedCount === rows.length || 'mixed');
}

/**
 * A virtualized table; a grouped list on phones. Use it in a page with `isScrollable={false}`.
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {Column[]} props.columns
 * @param {{id: string}[]} props.rows
 * @param {(row: object) => object} props.getRowProps The ListRow props of a row on phones.
 * @param {object} [props.query] Supplies the loading and error states, paging and pull to refresh.
 * @param {import('react').ReactNode} props.emptyState
 * @param {string} [props.sort] A `sortKey`, prefixed with `-` when descending.
 * @param {Set<string>} [props.selectedIds] With `onSelectionChange`, adds checkboxes.
 */
export function DataTable({
  label,
  columns,
  rows,
  getRowProps,
  query,
  emptyState,
  sort,
  onSortChange,
  selectedIds,
  onSelectionChange,
  onRowPress,
}) {
  const styles = useStyles();
  const isWide = useIsWide();
  const refreshProps = usePullToRefresh(query?.refetch);
  const getSelectionLabel = (row) => selectedIds && `Select ${getRowProps(row).title}`;

  function toggleRow(row) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(row.id)) {
      nextIds.add(row.id);
    }
    onSelectionChange(nextIds);
  }

  function toggleAllRows(shouldSelect) {
    onSelectionChange(new Set(shouldSelect ? rows.map((row) => row.id) : []));
  }

  const renderTableRow = ({ item }) => (
    <DataTableRow
      row={item}
      columns={columns}
      selectionLabel={getSelectionLabel(item)}
      isSelected={selectedIds?.has(item.id)}
      onToggle={selectedIds && toggleRow}
      onPress={onRowPress}
    />
  );

  const renderListRow = ({ item, index }) => (
    <GroupedListCell index={index} rowCount={rows.length}>
      <ListRow
        onPress={onRowPress && (() => onRowPress(item))}
        isSelected={selectedIds?.has(item.id)}
        leadingAction={
          selectedIds && (
            <Checkbox
              label={getSelectionLabel(item)}
              isLabelHidden
              value={selectedIds.has(item.id)}
              onChange={() => toggleRow(item)}
            />
          )
        }
        {...getRowProps(item)}
      />
    </GroupedListCell>
  );

  function renderContent() {
    if (rows.length === 0) {
      return <ScrollableCard>{emptyState}</ScrollableCard>;
    }
    const listProps = {
      data: rows,
      initialNumToRender: 16,
      windowSize: 5,
      keyboardShouldPersistTaps: 'handled',
      ...createPagingProps(query),
    };
    if (!isWide) {
      return (
        <FlatList
          {...listProps}
          {...refreshProps}
          renderItem={renderListRow}
          contentContainerStyle={styles.list}
        />
      );
    }
    return (
      <Card role="table" aria-label={label} isPadded={false} style={styles.table}>
        <DataTableHeader
          {...{ columns, sort, onSortChange }}
          selectionState={getSelectionState(rows, selectedIds)}
          onToggleAll={selectedIds && toggleAllRows}
        />
        {/* Without focusable rows, the keyboard scrolls the list itself. */}
        <FlatList
          {...listProps}
          role="rowgroup"
          tabIndex={onRowPress ? undefined : 0}
          renderItem={renderTableRow}
          ListFooterComponent={
            listProps.ListFooterComponent && (
              <View role="row">
                <View role="cell">{listProps.ListFooterComponent}</View>
              </View>
            )
          }
        />
      </Card>
    );
  }

  if (!query) {
    return renderContent();
  }
  const skeleton = isWide ? <DataTableSkeleton columns={columns} /> : <SkeletonList rowCount={8} />;
  return (
    <QueryView query={query} skeleton={skeleton} errorContainer={ScrollableCard}>
      {renderContent}
    </QueryView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  table: { flexShrink: 1, marginBottom: spacing.xl },
  list: { paddingBottom: spacing.lg },
}));
