import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Card } from './Card.js';
import { Divider } from './Divider.js';
import { createStyles } from '../../theme/index.js';

/** A card with a divider between its children. */
export function GroupedList({ children, ...cardProps }) {
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** Draws one row's slice of a GroupedList, for FlatList and SectionList items. */
export function GroupedListCell({ index, rowCount, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
