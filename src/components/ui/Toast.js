import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from './Icon.js';
import { useOverlays } from './OverlayContext.js';
import { Text } from './Text.js';
import { TextLink } from './TextLink.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { createStore } from '../../utils/store.js';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10000;
// Clears a page's header and a tall sheet's, which hold Back and Close.
const TOP_OFFSET = 80;
// Clears the tab bar and a page's footer.
const BOTTOM_OFFSET = 88;
const ICONS = {
  success: 'check-circle',
  info: 'info',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

// The props of the error toast that is showing, or null.
const errorToastStore = createStore(null);
const clearErrorToast = () => errorToastStore.setState(null);

/**
 * Shows a short notice, optionally with one action such as Undo.
 * @param {{message: string, tone?: keyof typeof ICONS, actionLabel?: string, onAction?: Function}} toast
 */
export function showToast({ message, tone = 'success', actionLabel, onAction }) {
  const isError = tone === 'danger';
  const props = { message, tone, actionLabel, onAction };
  errorToastStore.setState(isError ? props : null);
  Toast.show({
    type: 'notice',
    // At the top, an error stays visible above a bottom sheet or the keyboard.
    position: isError ? 'top' : 'bottom',
    visibilityTime: isError || actionLabel ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props,
    onHide: clearErrorToast,
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Reports an error whose `message` is written for users, such as an ApiError or a StorageError. */
export function showErrorToast(error) {
  showToast({ message: error.message, tone: 'danger' });
}

function ToastContent({ message, tone, actionLabel, onAction }) {
  const styles = useStyles();
  const { tones } = useTheme();

  function runAction() {
    Toast.hide();
    onAction();
  }

  return (
    <View style={styles.notice}>
      <Icon name={ICONS[tone]} size={18} color={tones[tone].dot} />
      <Text
        role="alert"
        aria-live="polite"
        color="onInverse"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
      {actionLabel && (
        <TextLink label={actionLabel} variant="body" color="inverseAccent" onPress={runAction} />
      )}
    </View>
  );
}

function PageNotice(props) {
  const isShownInOverlay = Boolean(useOverlays().topOverlayId) && props.tone === 'danger';
  return isShownInOverlay ? null : <ToastContent {...props} />;
}

const TOAST_RENDERERS = {
  notice: ({ isVisible, props }) => (isVisible ? <PageNotice {...props} /> : null),
};

/** Shows the error toast inside a modal, which covers ToastHost. */
export function OverlayToast() {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  const toast = useSyncExternalStore(errorToastStore.subscribe, errorToastStore.getState);
  return (
    toast && (
      <View style={[styles.overlayLayer, { top }]}>
        <ToastContent {...toast} />
      </View>
    )
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => clearErrorToast, []);
  return (
    <Toast
      type="notice"
      config={TOAST_RENDERERS}
      topOffset={insets.top + TOP_OFFSET}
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
  overlayLayer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, fontSize: 14 },
}));
