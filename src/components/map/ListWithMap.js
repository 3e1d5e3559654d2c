import { View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { Card, IconButton, useIsWide } from '../ui/index.js';

const MIN_TABLE_SPLIT_WIDTH = 1280;

/** Switches the `table` variant of `ListWithMap` between its two views, unless both are shown. */
export function MapToggle({ isMapShown, onChange }) {
  return useIsWide(MIN_TABLE_SPLIT_WIDTH) ? null : (
    <IconButton
      variant="outlined"
      icon={isMapShown ? 'list' : 'map'}
      label={isMapShown ? 'Show list' : 'Show map'}
      onPress={() => onChange(!isMapShown)}
    />
  );
}

/**
 * A list (`children`) beside its `map`; on narrower windows, one of them by `isMapShown`.
 * The `table` variant gives most of the width to the list, and `column` to the map.
 */
export function ListWithMap({ map, variant = 'table', isMapShown = false, children }) {
  const styles = useStyles();
  const isSplit = useIsWide(variant === 'table' ? MIN_TABLE_SPLIT_WIDTH : undefined);
  return (
    <View style={styles.row}>
      {(isSplit || !isMapShown) && (
        <View style={isSplit ? styles[variant] : styles.fill}>{children}</View>
      )}
      {(isSplit || isMapShown) && (
        <Card isPadded={false} style={styles.map}>
          {map}
        </Card>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  fill: { flex: 1 },
  table: { flex: 5 },
  column: { width: '42%', minWidth: 380, maxWidth: 520 },
  map: { flex: 3, justifyContent: 'center', marginBottom: spacing.xl },
}));
