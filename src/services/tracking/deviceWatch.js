import { ignoreError } from '../../utils/async.js';

const ONGOING_NOTIFICATION = {
  title: 'Sharing your location',
  body: 'Your team can see where you are until working hours end.',
};
const REMINDER_NOTIFICATION = {
  title: 'Working hours have started',
  body: 'Open Daymark to share your location with your team.',
};
const MAX_REMINDER_COUNT = 14;

/** Controls the position watch, the background service and the reminders to open the app. */
export function createDeviceWatch({ location, backgroundTracking }, { onFix, onError }) {
  let stopWatch = null;
  let isBackgroundStarted = false;
  let reminderKey = null;

  return {
    async start() {
      stopWatch ??= location.watch(onFix, onError);
      if (!isBackgroundStarted) {
        // The system refuses while the app is in the background; the next call tries again.
        isBackgroundStarted = await backgroundTracking.start(ONGOING_NOTIFICATION).then(
          () => true,
          () => false,
        );
      }
    },

    async stop() {
      stopWatch?.();
      stopWatch = null;
      if (isBackgroundStarted) {
        isBackgroundStarted = false;
        await backgroundTracking.stop().catch(ignoreError);
      }
    },

    /** Nothing can restart tracking in the morning except the user opening the app. */
    async setReminders(workingPeriods) {
      const startTimes = workingPeriods
        .map(({ start }) => new Date(start))
        .filter((startTime) => startTime > Date.now())
        .slice(0, MAX_REMINDER_COUNT);
      if (startTimes.join() !== reminderKey) {
        reminderKey = startTimes.join();
        await backgroundTracking.setReminders(startTimes, REMINDER_NOTIFICATION).catch(ignoreError);
      }
    },
  };
}
