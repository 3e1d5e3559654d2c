import { createLocation } from './location.js';

const createError = (code) => ({ code, PERMISSION_DENIED: 1 });

let browserWatches;
let permissionState;
let location;

beforeEach(() => {
  jest.useFakeTimers();
  browserWatches = new Set();
  permissionState = 'prompt';
  global.navigator = {
    permissions: { query: async () => ({ state: permissionState }) },
    geolocation: {
      getCurrentPosition: jest.fn(),
      watchPosition: jest.fn((onPosition, onError) => {
        const browserWatch = { onPosition, onError };
        browserWatches.add(browserWatch);
        return browserWatch;
      }),
      clearWatch: (browserWatch) => browserWatches.delete(browserWatch),
    },
  };
  location = createLocation();
});

afterEach(() => jest.useRealTimers());

function emitPosition() {
  const coords = { latitude: 40.7, longitude: -74, accuracy: 12 };
  [...browserWatches].forEach(({ onPosition }) => onPosition({ coords, timestamp: Date.now() }));
}

function failPrompt(code) {
  global.navigator.geolocation.getCurrentPosition.mockImplementation((_onPosition, onError) =>
    onError(createError(code)),
  );
}

test('a prompt that was accepted but found no position is granted', async () => {
  failPrompt(3);
  expect(await location.requestPermission()).toBe('granted');
});

test('a refusal is remembered in browsers that keep reporting "prompt"', async () => {
  failPrompt(1);
  await location.requestPermission();
  expect(await location.getPermission()).toBe('denied');
});

test("a change in the browser's settings overrides an earlier refusal", async () => {
  failPrompt(1);
  await location.requestPermission();
  permissionState = 'granted';
  expect(await location.getPermission()).toBe('granted');
});

test('a stationary device is asked for its position again after 10 s', () => {
  location.watch(jest.fn());
  emitPosition();
  jest.advanceTimersByTime(10_000);
  expect(global.navigator.geolocation.watchPosition).toHaveBeenCalledTimes(2);
  expect(browserWatches.size).toBe(1);
});

test('unsubscribing from within a fix leaves no watch running', () => {
  const unsubscribe = location.watch(() => unsubscribe());
  emitPosition();
  jest.advanceTimersByTime(60_000);
  expect(browserWatches.size).toBe(0);
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
])('error code %i is reported as %s', (errorCode, expected) => {
  const onError = jest.fn();
  location.watch(jest.fn(), onError);
  browserWatches.forEach((browserWatch) => browserWatch.onError(createError(errorCode)));
  expect(onError).toHaveBeenCalledWith({ code: expected });
});
