import Geolocation from '@react-native-community/geolocation';
import { isLocationEnabled } from 'react-native-device-info';

import { hasPermission } from './locationPermission.js';
import { createLocationWatch } from './locationWatch.js';
import { resetAppState, setAppState } from '../../../test/appState.js';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));
jest.mock('./locationPermission.js', () => ({ hasPermission: jest.fn() }));

let nativeWatches;
let locationWatch;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function emitPosition({ accuracy = 12, mocked = false } = {}) {
  const coords = { latitude: 40.7, longitude: -74, accuracy };
  nativeWatches.forEach(({ onPosition }) => onPosition({ coords, timestamp: Date.now(), mocked }));
}

async function emitError(code) {
  nativeWatches.forEach(({ onError }) => onError({ code }));
  await flushPromises();
}

async function subscribe() {
  const subscriber = { onFix: jest.fn(), onError: jest.fn() };
  subscriber.unsubscribe = locationWatch.watch(subscriber.onFix, subscriber.onError);
  await flushPromises();
  return subscriber;
}

async function changeAppState(state) {
  setAppState(state);
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAppState();
  nativeWatches = new Map();
  Geolocation.watchPosition.mockImplementation((onPosition, onError, options) => {
    const watchId = 1000 + nativeWatches.size;
    nativeWatches.set(watchId, { onPosition, onError, options });
    return watchId;
  });
  Geolocation.clearWatch.mockImplementation((watchId) => nativeWatches.delete(watchId));
  isLocationEnabled.mockResolvedValue(true);
  hasPermission.mockResolvedValue(true);
  locationWatch = createLocationWatch();
});

afterEach(() => jest.useRealTimers());

test('reports a position as a fix, with its mock-location flag', async () => {
  const { onFix } = await subscribe();
  emitPosition({ mocked: true });
  expect(onFix.mock.calls).toEqual([
    [{ lat: 40.7, lng: -74, accuracyM: 12, timestamp: Date.now(), isMocked: true }],
  ]);
});

test('drops a position with a negative accuracy', async () => {
  const { onFix } = await subscribe();
  emitPosition({ accuracy: -1 });
  expect(onFix).not.toHaveBeenCalled();
});

test('overrides the distance filter and cache age, which would hide a stationary phone', async () => {
  await subscribe();
  expect(nativeWatches.get(1000).options).toMatchObject({ distanceFilter: 0, maximumAge: 0 });
});

test('subscribers that arrive together share one native watch', async () => {
  await Promise.all([subscribe(), subscribe()]);
  expect(nativeWatches.size).toBe(1);
});

test('a subscriber that joins a running watch gets its last fix', async () => {
  await subscribe();
  emitPosition();
  const { onFix } = await subscribe();
  expect(onFix).toHaveBeenCalledTimes(1);
});

test('a subscriber that joins later does not get an old fix', async () => {
  await subscribe();
  emitPosition();
  await jest.advanceTimersByTimeAsync(11_000);
  const { onFix } = await subscribe();
  expect(onFix).not.toHaveBeenCalled();
});

test('the watch stops with its last subscriber', async () => {
  const [first, second] = [await subscribe(), await subscribe()];
  first.unsubscribe();
  await flushPromises();
  expect(nativeWatches.size).toBe(1);
  second.unsubscribe();
  expect(nativeWatches.size).toBe(0);
});

test('unsubscribing during the permission check starts no watch', async () => {
  locationWatch.watch(jest.fn())();
  await flushPromises();
  expect(nativeWatches.size).toBe(0);
});

test('without permission it reports denied and starts no watch', async () => {
  hasPermission.mockResolvedValue(false);
  const { onError } = await subscribe();
  expect(onError).toHaveBeenCalledWith({ code: 'denied' });
  expect(nativeWatches.size).toBe(0);
});

test.each([1, 2])('error code %i with location switched off is servicesOff', async (code) => {
  const { onError } = await subscribe();
  isLocationEnabled.mockResolvedValue(false);
  await emitError(code);
  expect(onError.mock.calls).toEqual([[{ code: 'servicesOff' }]]);
});

test('the watch starts by itself once location is switched on', async () => {
  isLocationEnabled.mockResolvedValue(false);
  await subscribe();
  isLocationEnabled.mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(nativeWatches.size).toBe(1);
});

test('a lost signal is reported as unavailable and the watch continues', async () => {
  const { onError } = await subscribe();
  await emitError(2);
  expect(onError.mock.calls).toEqual([[{ code: 'unavailable' }]]);
  expect(nativeWatches.size).toBe(1);
});

test('the watch pauses in the background and resumes in the foreground', async () => {
  await subscribe();
  await changeAppState('background');
  expect(nativeWatches.size).toBe(0);
  await changeAppState('active');
  expect(nativeWatches.size).toBe(1);
});

test('the watch runs in the background only until background tracking stops', async () => {
  await subscribe();
  locationWatch.setBackgroundEnabled(true);
  await changeAppState('background');
  expect(nativeWatches.size).toBe(1);
  locationWatch.setBackgroundEnabled(false);
  expect(nativeWatches.size).toBe(0);
});
