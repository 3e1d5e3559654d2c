import { View } from 'react-native';

import { useIsWide } from '../../components/ui/index.js';
import { createStyles } from '../../theme/index.js';

/** Fills a page with a scrolling list (`children`) and, on wide windows, `map` beside it. */
export function ListBesideMap({ map, children }) {
  const styles = useStyles();
  const isWide = useIsWide();

  return (
    <View style={styles.row}>
      <View style={isWide ? styles.column : styles.fill}>{children}</View>
      {isWide && <View style={[styles.fill, styles.map]}>{map}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  column: { width: '42%', minWidth: 380, maxWidth: 520 },
  fill: { flex: 1 },
  map: { paddingBottom: spacing.xl },
}));
