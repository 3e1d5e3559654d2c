import { View } from 'react-native';

import { Card } from './Card.js';
import { Checkbox } from './Checkbox.js';
import { Icon } from './Icon.js';
import { Skeleton } from './Skeleton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useFontScale } from './useIsWide.js';
import { createStyles } from '../../theme/index.js';

const SKELETON_WIDTHS = ['70%', '50%', '80%', '60%', '75%', '55%', '65%', '45%'];

function Cell({ column: { width, flex = 1, align }, ...viewProps }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const layout = [
    width ? { width: width * fontScale } : { flex },
    { alignItems: align === 'right' ? 'flex-end' : 'flex-start' },
  ];
  return <View style={[styles.cell, layout]} {...viewProps} />;
}

function HeaderCell({ column, sort, onSortChange }) {
  const styles = useStyles();
  const { sortKey } = column;
  const direction = sortKey && { [sortKey]: 'ascending', [`-${sortKey}`]: 'descending' }[sort];
  const title = (
    <Text variant="label" color={direction ? 'text' : 'textSecondary'} numberOfLines={1}>
      {column.title}
    </Text>
  );
  return (
    <Cell role="columnheader" aria-sort={direction} column={column}>
      {sortKey ? (
        <Touchable
          onPress={() => onSortChange(direction === 'ascending' ? `-${sortKey}` : sortKey)}
          style={styles.sortButton}
          activeStyle={styles.activeSortButton}
        >
          {title}
          {direction && (
            <Icon name={direction === 'ascending' ? 'arrow-up' : 'arrow-down'} size={14} />
          )}
        </Touchable>
      ) : (
        <View style={column.isTitleHidden && styles.hiddenTitle}>{title}</View>
      )}
    </Cell>
  );
}

export function DataTableHeader({ columns, sort, onSortChange, selectionState, onToggleAll }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.header]}>
      {onToggleAll && (
        <View role="columnheader">
          <Checkbox
            label="Select all"
            isLabelHidden
            value={selectionState}
            onChange={onToggleAll}
          />
        </View>
      )}
      {columns.map((column) => (
        <HeaderCell key={column.title} column={column} sort={sort} onSortChange={onSortChange} />
      ))}
    </View>
  );
}

function BodyCell({ column, row }) {
  const styles = useStyles();
  const content = column.render(row);
  const isText = typeof content === 'string' || typeof content === 'number';
  return (
    <Cell role="cell" column={column}>
      {isText ? (
        <Text numberOfLines={2} isTabular={column.align === 'right'} style={styles.text}>
          {content}
        </Text>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </Cell>
  );
}

export function DataTableRow({ row, columns, selectionLabel, isSelected, onToggle, onPress }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      role="row"
      accessible={false}
      style={[styles.row, isSelected && styles.selected]}
      {...(onPress && { onPress: () => onPress(row) })}
    >
      {onToggle && (
        <View role="cell">
          <Checkbox
            label={selectionLabel}
            isLabelHidden
            value={isSelected}
            onChange={() => onToggle(row)}
          />
        </View>
      )}
      {columns.map((column) => (
        <BodyCell key={column.title} column={column} row={row} />
      ))}
    </Container>
  );
}

/** The loading state of a table: a block in each of `columns`. */
export function DataTableSkeleton({ columns }) {
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label="Loading" isPadded={false}>
      <View style={[styles.row, styles.header]} />
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          {columns.map((column) => (
            <Cell key={column.title} column={column}>
              {!column.isTitleHidden && <Skeleton width={width} />}
            </Cell>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  header: { minHeight: sizes.touch, backgroundColor: colors.subtle },
  selected: { backgroundColor: colors.accentSoft },
  cell: { paddingHorizontal: spacing.sm },
  text: { maxWidth: '100%', fontSize: 14 },
  content: { maxWidth: '100%', paddingVertical: spacing.xs },
  sortButton: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: sizes.touch },
  activeSortButton: { opacity: 0.75 },
  hiddenTitle: { width: 1, height: 1, overflow: 'hidden' },
}));
