import { AppState } from 'react-native';

import { hasPermission } from './locationPermission.js';
import {
  hideSharingNotification,
  replaceReminders,
  requestNotificationPermission,
  showSharingNotification,
} from './notifications.js';
import { createSerialRunner } from '../../utils/async.js';

// Android crashes an app that starts a location service without both conditions.
async function checkCanStart() {
  if (!(await hasPermission())) {
    throw new Error('backgroundTracking.start requires the location permission');
  }
  if (AppState.currentState === 'background') {
    throw new Error('backgroundTracking.start requires the app to be in the foreground');
  }
}

/** @returns {import('../contract.js').BackgroundTracking} */
export function createBackgroundTracking(locationWatch) {
  /** The text of the ongoing notification; null while stopped. */
  let activeText = null;
  let hasRequestedNotifications = false;

  // Calls run in order, so that a stop is never overtaken by the start before it.
  const runInOrder = createSerialRunner();

  // Asked once a launch: on Android even a refused request pauses and resumes the app, and a
  // caller that starts on every resume would loop. Tracking works without this permission.
  async function requestNotificationsOnce() {
    if (hasRequestedNotifications) {
      return;
    }
    hasRequestedNotifications = true;
    await requestNotificationPermission();
    // Android does not show a notification that was posted before the permission was granted.
    await runInOrder(() => activeText && showSharingNotification(activeText));
  }

  return {
    isSupported: true,

    async start(text) {
      await runInOrder(async () => {
        if (activeText === null) {
          await checkCanStart();
        }
        await showSharingNotification(text);
        activeText = text;
        locationWatch.setBackgroundEnabled(true);
      });
      // Not awaited: the prompt can stay open indefinitely.
      requestNotificationsOnce().catch((error) =>
        console.error('The notification permission request failed', error),
      );
    },

    stop: () =>
      runInOrder(async () => {
        if (activeText !== null) {
          activeText = null;
          locationWatch.setBackgroundEnabled(false);
          await hideSharingNotification();
        }
      }),

    setReminders: (times, text) => runInOrder(() => replaceReminders(times, text)),
  };
}
