import { useSyncExternalStore } from 'react';

import { useAdapters } from '../context/AdaptersContext.js';
import { useServices } from '../context/ServicesContext.js';

/** Returns the tracker's state (see `TrackerState`) and the actions that change it. */
export function useSharing() {
  const { location, backgroundTracking } = useAdapters();
  const { tracker } = useServices();
  const state = useSyncExternalStore(tracker.subscribe, tracker.getState);

  return {
    ...state,
    isBackgroundSupported: backgroundTracking.isSupported,
    /** Null in browsers. */
    openSettings: location.openSettings,
    pauseSharing: () => tracker.setEnabled(false),

    /** Shows the system prompt if it can, turns the switch on and resolves to the permission. */
    async startSharing() {
      const permission = await location.requestPermission();
      await tracker.setEnabled(true);
      return permission;
    },
  };
}
