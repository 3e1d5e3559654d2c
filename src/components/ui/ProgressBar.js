import { View } from 'react-native';

import { createStyles, useTheme } from '../../theme/index.js';

const MAX_SEGMENT_COUNT = 16;

/** Shows `value` out of `max`; with `isSegmented`, as one segment per unit while they fit. */
export function ProgressBar({ label, value, max = 1, tone = 'accent', isSegmented, style }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].dot;
  const fractions =
    isSegmented && max > 0 && max <= MAX_SEGMENT_COUNT
      ? Array.from({ length: max }, (_, index) => (index < value ? 1 : 0))
      : [max > 0 ? Math.min(value / max, 1) : 0];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={max > 0 ? Math.round((value / max) * 100) : 0}
      style={[styles.bar, style]}
    >
      {fractions.map((fraction, index) => (
        <View key={index} style={styles.track}>
          <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  track: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: 3 },
}));
