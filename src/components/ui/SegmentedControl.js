import { View } from 'react-native';

import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { createStyles } from '../../theme/index.js';
import { formatNumber } from '../../utils/format.js';

/** Selects one of `options` (`{value, label, count?}`). `label` is the accessible name. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={3}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
            activeStyle={isSelected ? styles.selected : undefined}
          >
            <Text
              variant="label"
              weight="semibold"
              align="center"
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
              {option.count !== undefined && ` ${formatNumber(option.count)}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ isDark, colors, radius, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    // With large text, segments move to a second row instead of breaking their words.
    flexWrap: 'wrap',
    minHeight: sizes.touch,
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: 56,
    minHeight: sizes.touch - 6,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
  },
  // In the dark theme a card is darker than the track.
  selected: { backgroundColor: isDark ? colors.inputBorder : colors.card, boxShadow: shadows.low },
}));
