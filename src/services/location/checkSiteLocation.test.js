import { checkSiteLocation } from './checkSiteLocation.js';

const SITE = { lat: 0, lng: 0, radiusM: 150 };
const METRES_PER_DEGREE = 111_195;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startCheck(permission = 'granted') {
  const unsubscribe = jest.fn();
  const watch = jest.fn(() => unsubscribe);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = checkSiteLocation({
    location: { requestPermission: async () => permission, watch },
    site: SITE,
    signal: controller.signal,
    onProgress,
  });
  await jest.advanceTimersByTimeAsync(0);
  const [onFix, emitError] = watch.mock.calls[0] ?? [];
  const emitFix = (distanceM, accuracyM, ageMs = 0) =>
    onFix({ lat: distanceM / METRES_PER_DEGREE, lng: 0, accuracyM, timestamp: Date.now() - ageMs });
  return { result, emitFix, emitError, onProgress, unsubscribe, watch, controller };
}

test('verifies with a better fix that follows a coarse one', async () => {
  const { result, emitFix, onProgress } = await startCheck();

  emitFix(400, 500);
  await jest.advanceTimersByTimeAsync(4000);
  emitFix(30, 15);

  expect(await result).toMatchObject({ outcome: 'verified', fix: { accuracyM: 15 } });
  expect(onProgress).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: 500 }));
});

test('reports a mismatch 2 km away with an accuracy of 3,000 m', async () => {
  const { result, emitFix } = await startCheck();

  emitFix(2000, 3000);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ outcome: 'mismatch', fix: { accuracyM: 3000 } });
});

test('reports a mismatch at once when an accurate fix is clearly outside', async () => {
  const { result, emitFix } = await startCheck();

  emitFix(2000, 12);

  expect((await result).outcome).toBe('mismatch');
});

test('ignores a three-hour-old fix at the site', async () => {
  const { result, emitFix } = await startCheck();

  emitFix(0, 5, 3 * 60 * 60_000);
  await jest.advanceTimersByTimeAsync(15_000);

  expect((await result).outcome).toBe('noFix');
});

test('keeps waiting after a transient error', async () => {
  const { result, emitFix, emitError } = await startCheck();

  emitError({ code: 'unavailable' });
  emitFix(80, 12);

  expect((await result).outcome).toBe('verified');
});

test('reports that location services are off', async () => {
  const { result, emitError } = await startCheck();

  emitError({ code: 'servicesOff' });

  expect((await result).outcome).toBe('servicesOff');
});

test('reads no position without permission', async () => {
  const { result, watch } = await startCheck('denied');

  expect((await result).outcome).toBe('denied');
  expect(watch).not.toHaveBeenCalled();
});

test('releases the watch when it is aborted', async () => {
  const { result, controller, unsubscribe } = await startCheck();

  controller.abort();

  expect((await result).outcome).toBe('aborted');
  expect(unsubscribe).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
