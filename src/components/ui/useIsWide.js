import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const WIDE_BREAKPOINT = 900;

function subscribeToDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns whether the window is at least `minWidth` wide; re-renders only when that changes. */
export function useIsWide(minWidth = WIDE_BREAKPOINT) {
  return useSyncExternalStore(
    subscribeToDimensions,
    () => Dimensions.get('window').width >= minWidth,
  );
}
