import { View } from 'react-native';

import { Icon } from './Icon.js';
import { StatusDot } from './StatusDot.js';
import { Text } from './Text.js';
import { createStyles, useTheme } from '../../theme/index.js';

/** A status label with a dot, or with `icon`, in the colours of `tone`. */
export function StatusChip({ label, tone = 'neutral', icon, style }) {
  const styles = useStyles();
  const { background, border } = useTheme().tones[tone];
  // The neutral background is almost the page's colour.
  const borderColor = tone === 'neutral' ? border : background;
  return (
    <View style={[styles.chip, { backgroundColor: background, borderColor }, style]}>
      {icon ? <Icon name={icon} size={12} color={tone} /> : <StatusDot tone={tone} size={6} />}
      <Text
        variant="caption"
        weight="medium"
        color={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
}));
