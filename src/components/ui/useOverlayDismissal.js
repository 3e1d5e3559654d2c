import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Returns `dismissOverlay(callback)` and the `onDismissed` prop of the Overlay that it dismisses.
 *
 * iOS refuses to present or dismiss a modal while another one is being dismissed, which leaves an
 * invisible layer that blocks all touches. There, `callback` waits until the overlay is gone, so
 * it may open another overlay or close the one beneath. Elsewhere it runs at once.
 */
export function useOverlayDismissal() {
  const [pendingCallback, setPendingCallback] = useState(null);

  function dismissOverlay(callback) {
    if (Platform.OS === 'ios') {
      setPendingCallback(() => callback);
    } else {
      callback();
    }
  }

  function completeDismissal() {
    setPendingCallback(null);
    pendingCallback();
  }

  return { dismissOverlay, onDismissed: pendingCallback ? completeDismissal : undefined };
}
