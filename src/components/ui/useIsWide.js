import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const WIDE_BREAKPOINT = 900;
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

/** Returns whether the window is too narrow, for its text size, to put text beside a control. */
export function useIsNarrow() {
  return !useIsWide(NARROW_BREAKPOINT);
}
