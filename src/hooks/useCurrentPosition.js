import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useSharing } from './sharing.js';
import { useAdapters } from '../context/AdaptersContext.js';
import { calculateDistanceM } from '../domain/distance.js';

const MAX_FIX_AGE_MS = 5 * 60_000;

/**
 * Returns the device's latest fix while the calling screen is focused, or null without one. It
 * never prompts for permission and stores nothing.
 *
 * @param {object} [options]
 * @param {number} [options.minDistanceM] Smaller movements keep the previous fix.
 * @returns {import('../adapters/contract.js').Fix | null}
 */
export function useCurrentPosition({ minDistanceM = 10 } = {}) {
  const { location } = useAdapters();
  // Turning sharing on can grant the permission while the screen is open.
  const sharingKind = useSharing().status?.kind;
  const [position, setPosition] = useState(null);

  const watchPosition = useCallback(() => {
    let isCancelled = false;
    let stopWatch = null;

    function handleFix(fix) {
      if (Date.now() - fix.timestamp <= MAX_FIX_AGE_MS) {
        setPosition((previous) =>
          previous && calculateDistanceM(previous, fix) < minDistanceM ? previous : fix,
        );
      }
    }

    location.getPermission().then((permission) => {
      if (!isCancelled && permission === 'granted') {
        stopWatch = location.watch(handleFix);
      }
    });
    return () => {
      isCancelled = true;
      stopWatch?.();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `sharingKind` restarts the watch.
  }, [location, sharingKind, minDistanceM]);
  // Unlike `useIsFocused`, this does not render the screen again as another one covers it.
  useFocusEffect(watchPosition);

  return position;
}
