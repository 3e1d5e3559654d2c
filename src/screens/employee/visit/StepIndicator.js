import { View } from 'react-native';

import { Text } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

const STEP_LABELS = { verify: 'Verify location', start: 'Start', checklist: 'Checklist' };

export function StepIndicator({ step }) {
  const styles = useStyles();
  const labels = Object.values(STEP_LABELS);
  const currentIndex = Object.keys(STEP_LABELS).indexOf(step);

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${currentIndex + 1} of ${labels.length}: ${STEP_LABELS[step]}`}
      style={styles.steps}
    >
      {labels.map((label, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View key={label} style={styles.step}>
            <View
              style={[styles.bar, index < currentIndex && styles.done, isCurrent && styles.current]}
            />
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.4}
              {...(isCurrent && { color: 'text', weight: 'semibold' })}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing }) => ({
  steps: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.track },
  done: { backgroundColor: tones.success.dot },
  current: { backgroundColor: colors.accent },
}));
