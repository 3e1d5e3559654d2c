import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

// Android keeps at most 50 scheduled notifications, and iOS 64.
const MAX_REMINDER_COUNT = 30;

// `smallIcon` names a drawable in android/app/src/main/res.
const ANDROID_OPTIONS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

/** Call it once, before rendering: Android looks these handlers up when no screen exists. */
export function registerNotificationHandlers() {
  // The pending promise is the headless task that keeps JavaScript timers running in the background.
  notifee.registerForegroundService(() => new Promise(() => {}));
  // A press only opens the app, but Notifee requires a handler.
  notifee.onBackgroundEvent(async () => {});
}

export function requestNotificationPermission() {
  return notifee.requestPermission({ alert: true, sound: true, badge: false });
}

/** Starts Android's foreground service, or updates its notification. iOS needs no service. */
export async function showSharingNotification(text) {
  if (Platform.OS !== 'android') {
    return;
  }
  const channelId = await notifee.createChannel({
    id: 'location-sharing',
    name: 'Location sharing',
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    ...text,
    id: 'location-sharing',
    android: {
      ...ANDROID_OPTIONS,
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  });
}

export function hideSharingNotification() {
  return notifee.stopForegroundService();
}

export async function replaceReminders(times, text) {
  await notifee.cancelTriggerNotifications();
  const timestamps = times
    .map(Number)
    .filter((timestamp) => timestamp > Date.now())
    .sort((first, second) => first - second)
    .slice(0, MAX_REMINDER_COUNT);

  for (const timestamp of timestamps) {
    const channelId = await notifee.createChannel({ id: 'reminders', name: 'Reminders' });
    await notifee.createTriggerNotification(
      {
        ...text,
        id: `reminder-${timestamp}`,
        android: { ...ANDROID_OPTIONS, channelId },
        // A reminder to open the app is pointless while it is open.
        ios: {
          foregroundPresentationOptions: { banner: false, list: false, sound: false, badge: false },
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // Inexact, so it needs no exact-alarm permission, but it fires in Doze.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}
