import { View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { IconButton, useIsWide } from '../ui/index.js';

const MIN_SPLIT_WIDTH = 1280;

function useIsSplit() {
  return useIsWide(MIN_SPLIT_WIDTH);
}

/** Switches `ListWithMap` between its two views. It is absent while both are shown. */
export function MapToggle({ isMapShown, onChange }) {
  return useIsSplit() ? null : (
    <IconButton
      variant="outlined"
      icon={isMapShown ? 'list' : 'map'}
      label={isMapShown ? 'Show list' : 'Show map'}
      onPress={() => onChange(!isMapShown)}
    />
  );
}

/** A list (`children`) beside its `map`; on narrower windows, one of them by `isMapShown`. */
export function ListWithMap({ map, isMapShown, children }) {
  const styles = useStyles();
  const isSplit = useIsSplit();
  return (
    <View style={styles.row}>
      {(isSplit || !isMapShown) && <View style={styles.list}>{children}</View>}
      {(isSplit || isMapShown) && <View style={styles.map}>{map}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  list: { flex: 5 },
  map: {
    flex: 3,
    overflow: 'hidden',
    marginBottom: spacing.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
