import { View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { Text } from './Text.js';
import { createStyles, useTheme } from '../../theme/index.js';

/** A switch beside its label; with `isLabelHidden`, the switch alone. */
export function Switch({ label, isLabelHidden, value, onChange, style }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.row, style]}>
      {!isLabelHidden && (
        <View style={styles.texts}>
          <Text variant="bodyStrong">{label}</Text>
        </View>
      )}
      <PaperSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        color={colors.accent}
        trackColor={{ true: tones.accent.border, false: colors.inputBorder }}
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touch },
  texts: { flex: 1 },
}));
