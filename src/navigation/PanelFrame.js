import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';

import { ScreenFrame } from './ScreenFrame.js';
import { Backdrop, SlideIn, useFontScale, useIsWide, useOverlays } from '../components/ui/index.js';
import { createStyles, useTheme } from '../theme/index.js';

/** Shows a screen as a side panel on wide windows, and as a full page on narrow ones. */
export function PanelFrame({ title, onBack, children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const width = useTheme().sizes.panel * useFontScale();
  const panelRef = useRef(null);
  const { topOverlayId, confirmDialog } = useOverlays();

  // Key events reach the panel only while it contains the keyboard focus.
  useFocusEffect(useCallback(() => panelRef.current?.focus?.({ preventScroll: true }), []));

  function closeOnEscape(event) {
    if (event.nativeEvent.key === 'Escape' && !topOverlayId && !confirmDialog) {
      // Otherwise the same key press would also close the confirmation that `onBack` may open.
      event.preventDefault();
      onBack();
    }
  }

  // The tree is the same at both widths, so that resizing keeps what the user typed.
  return (
    <View
      ref={panelRef}
      tabIndex={-1}
      onKeyDownCapture={closeOnEscape}
      {...(isWide && { role: 'dialog', 'aria-label': title })}
      style={styles.layer}
    >
      {isWide && <Backdrop onPress={onBack} />}
      <SlideIn axis="x" style={isWide ? [styles.panel, { width }] : styles.layer}>
        <ScreenFrame title={title} onBack={onBack} isPanel={isWide}>
          {children}
        </ScreenFrame>
      </SlideIn>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  layer: { flex: 1 },
  panel: {
    flex: 1,
    alignSelf: 'flex-end',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
}));
