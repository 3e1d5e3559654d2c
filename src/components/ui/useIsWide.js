import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const SIDEBAR_BREAKPOINT = 900;
// Leaves a page at least the width that it has beside the sidebar at SIDEBAR_BREAKPOINT.
const WIDE_BREAKPOINT = 700;
const NARROW_BREAKPOINT = 350;

function subscribeToDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const getFontScale = () => Math.max(Dimensions.get('window').fontScale, 1);

/** Returns the factor, at least 1, by which the device's text size setting enlarges text. */
export function useFontScale() {
  return useSyncExternalStore(subscribeToDimensions, getFontScale);
}

/**
 * Returns whether the window is at least `minWidth` wide; re-renders only when that changes.
 * Enlarged text needs proportionally more width.
 */
export function useIsWide(minWidth = WIDE_BREAKPOINT) {
  return useSyncExternalStore(
    subscribeToDimensions,
    () => Dimensions.get('window').width >= minWidth * getFontScale(),
  );
}

/** Returns whether a sidebar replaces the tab bar. A portrait tablet is wide but has the tab bar. */
export function useHasSidebar() {
  return useIsWide(SIDEBAR_BREAKPOINT);
}

/** Returns whether the window is too narrow, for its text size, to put text beside a control. */
export function useIsNarrow() {
  return !useIsWide(NARROW_BREAKPOINT);
}
