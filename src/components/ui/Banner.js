import { View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TextLink } from './TextLink.js';
import { createStyles, useTheme } from '../../theme/index.js';

const DEFAULT_ICONS = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

/** A tinted notice: a bold `title` followed by `message`, with an optional link. */
export function Banner({ tone = 'info', icon, title, message, actionLabel, onAction, style }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'info'} size={17} color={tone} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="secondary"
        color={tone}
        style={styles.text}
      >
        {title && (
          <Text variant="secondary" weight="semibold" color={tone}>
            {title}
          </Text>
        )}
        {title && message ? ' ' : ''}
        {message}
      </Text>
      {actionLabel && <TextLink label={actionLabel} color={tone} onPress={onAction} />}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
}));
