import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TextLink } from './TextLink.js';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10000;
// Clears the tab bar and a page's footer.
const BOTTOM_OFFSET = 88;
const ICONS = {
  success: 'check-circle',
  info: 'info',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

/**
 * Shows a short notice, optionally with one action such as Undo.
 * @param {{message: string, tone?: keyof typeof ICONS, actionLabel?: string, onAction?: Function}} toast
 */
export function showToast({ message, tone = 'success', actionLabel, onAction }) {
  const isError = tone === 'danger';
  Toast.show({
    type: 'notice',
    // At the top, an error stays visible above a bottom sheet or the keyboard.
    position: isError ? 'top' : 'bottom',
    visibilityTime: isError || actionLabel ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, tone, actionLabel, onAction },
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

function Notice({ message, tone, actionLabel, onAction }) {
  const styles = useStyles();
  const { tones } = useTheme();

  function runAction() {
    Toast.hide();
    onAction();
  }

  return (
    <View style={styles.notice}>
      <Icon name={ICONS[tone]} size={18} color={tones[tone].dot} />
      <Text role="alert" aria-live="polite" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <TextLink label={actionLabel} variant="body" color="inverseAccent" onPress={runAction} />
      )}
    </View>
  );
}

const TOAST_RENDERERS = {
  notice: ({ isVisible, props }) => (isVisible ? <Notice {...props} /> : null),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="notice"
      config={TOAST_RENDERERS}
      topOffset={insets.top + 12}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: 560,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
    boxShadow: shadows.overlay,
  },
  message: { flexShrink: 1, fontSize: 14 },
}));
