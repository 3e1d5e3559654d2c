import { NativeModules, Platform } from 'react-native';

import { resetAppState, setAppState } from '../../../test/appState.js';
import { HOUR_MS } from '../../utils/dates.js';

jest.mock('./locationPermission.js', () => ({ hasPermission: jest.fn() }));

// Only the native module is replaced, so Notifee's own validation checks every notification.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelTriggerNotifications: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 1, android: {}, ios: {} })),
  stopForegroundService: jest.fn(async () => {}),
};
NativeModules.NotifeeApiModule = nativeModule;

const { createBackgroundTracking } = require('./backgroundTracking.js');
const { hasPermission } = require('./locationPermission.js');

const TEXT = { title: 'Sharing your location', body: 'Until 18:00' };
const SERVICE_CALL_COUNT = Platform.OS === 'android' ? 1 : 0;

const locationWatch = { setBackgroundEnabled: jest.fn() };
let tracking;

beforeEach(() => {
  jest.clearAllMocks();
  resetAppState();
  hasPermission.mockResolvedValue(true);
  tracking = createBackgroundTracking(locationWatch);
});

afterEach(() => tracking.stop());

test('start keeps the watch running in the background', async () => {
  await tracking.start(TEXT);
  expect(locationWatch.setBackgroundEnabled.mock.calls).toEqual([[true]]);
});

test('start runs a location foreground service on Android only', async () => {
  await tracking.start(TEXT);
  const service = { asForegroundService: true, foregroundServiceTypes: [8], ongoing: true };
  expect(nativeModule.displayNotification.mock.calls[0]?.[0]).toEqual(
    Platform.select({
      android: expect.objectContaining({ ...TEXT, android: expect.objectContaining(service) }),
      ios: undefined,
    }),
  );
});

test('start rejects without the location permission', async () => {
  hasPermission.mockResolvedValue(false);
  await expect(tracking.start(TEXT)).rejects.toThrow('location permission');
  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});

test('start rejects in the background', async () => {
  setAppState('background');
  await expect(tracking.start(TEXT)).rejects.toThrow('foreground');
  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});

test('the notification permission is requested once', async () => {
  await tracking.start(TEXT);
  await tracking.start(TEXT);
  expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
});

test('a stop issued during start takes effect after it', async () => {
  await Promise.all([tracking.start(TEXT), tracking.stop()]);
  expect(locationWatch.setBackgroundEnabled.mock.calls).toEqual([[true], [false]]);
  expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(SERVICE_CALL_COUNT);
});

test('answering the notification prompt after a stop does not restart the service', async () => {
  let answerPrompt;
  const answer = new Promise((resolve) => (answerPrompt = resolve));
  nativeModule.requestPermission.mockReturnValueOnce(answer);
  await tracking.start(TEXT);
  await tracking.stop();
  answerPrompt({ authorizationStatus: 1, android: {}, ios: {} });
  await new Promise(setImmediate);
  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(SERVICE_CALL_COUNT);
});

test('reminders are scheduled for future times only', async () => {
  const tomorrow = new Date(Date.now() + 24 * HOUR_MS);
  await tracking.setReminders([new Date(Date.now() - HOUR_MS), tomorrow], TEXT);
  expect(nativeModule.createTriggerNotification.mock.calls).toEqual([
    [expect.objectContaining(TEXT), expect.objectContaining({ timestamp: tomorrow.getTime() })],
  ]);
});

test('an empty list cancels the reminders', async () => {
  await tracking.setReminders([], TEXT);
  expect(nativeModule.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});
