import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const SIDEBAR_BREAKPOINT = 900;
// A window without the sidebar gives a page the same room when it is this much narrower.
const SIDEBAR_ALLOWANCE = 200;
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

function getScaledWidth(minWidth) {
  return minWidth
    ? minWidth * getFontScale()
    : SIDEBAR_BREAKPOINT * getFontScale() - SIDEBAR_ALLOWANCE;
}

/**
 * Returns whether the window is at least `minWidth` wide, by default wide enough for tables and
 * side panels; re-renders only when that changes. Enlarged text needs proportionally more width.
 */
export function useIsWide(minWidth) {
  return useSyncExternalStore(
    subscribeToDimensions,
    () => Dimensions.get('window').width >= getScaledWidth(minWidth),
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
