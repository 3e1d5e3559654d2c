import { useEffect, useId } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';

import { useOverlays } from './OverlayContext.js';
import { OverlayToast } from './Toast.js';
import { createStyles } from '../../theme/index.js';

/** Fills its parent and calls `onPress` for a tap or click. It is not a keyboard focus stop. */
export function Backdrop({ isDimmed, onPress }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
    />
  );
}

/** Registers an open overlay. The top one renders the error toast and a pending confirmation. */
function TopOverlaySlot() {
  const overlayId = useId();
  const { registerOverlay, topOverlayId, confirmDialog } = useOverlays();
  useEffect(() => registerOverlay(overlayId), [registerOverlay, overlayId]);
  return (
    topOverlayId === overlayId && (
      <>
        <OverlayToast />
        {confirmDialog}
      </>
    )
  );
}

/**
 * A modal layer. The backdrop, Escape and Android's back button call `onClose`. `onDismissed`
 * comes from `useOverlayDismissal`; the layer is hidden while it is set.
 */
export function Overlay({
  label,
  onClose,
  onDismissed,
  isDimmed = true,
  hostsConfirmations = true,
  children,
  style,
}) {
  const styles = useStyles();
  return (
    <Modal
      aria-label={label}
      visible={!onDismissed}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
      onDismiss={onDismissed}
    >
      <Backdrop isDimmed={isDimmed} onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View onAccessibilityEscape={() => onClose()} style={[styles.layer, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {hostsConfirmations && <TopOverlaySlot />}
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dimmed: { backgroundColor: colors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
}));
