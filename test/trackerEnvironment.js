import { createEnvironment } from './environment.js';
import { startSession } from './startServices.js';
import { createApi } from '../src/services/api/api.js';
import { createPingQueue } from '../src/services/tracking/pingQueue.js';
import { createTracker } from '../src/services/tracking/tracker.js';

const METRES_PER_DEGREE = 111_195;
const FIX_INTERVAL_MS = 10_000;

export const WORKING_PERIODS = [
  { start: '2027-01-11T08:00:00.000Z', end: '2027-01-11T18:00:00.000Z' },
  { start: '2027-01-12T08:00:00.000Z', end: '2027-01-12T18:00:00.000Z' },
];

export const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Starts a tracker against the memory server, with fake timers set to `time` on 11 January. */
export async function startTracker({ time = '10:00:00', isEnabled = true } = {}) {
  jest.useFakeTimers({ now: new Date(`2027-01-11T${time}Z`) });
  const { server, adapters, user } = await createEnvironment();
  const session = await startSession(adapters);

  async function createRunningTracker() {
    const tracker = createTracker({ adapters, api: createApi(session, user.id), userId: user.id });
    tracker.start();
    await tracker.setWorkingPeriods(WORKING_PERIODS);
    await advanceSeconds(0);
    return tracker;
  }

  async function emitFix({ northM = 0, ...fix } = {}) {
    adapters.location.emitFix({ lat: 40 + northM / METRES_PER_DEGREE, lng: -74, ...fix });
    await advanceSeconds(0);
  }

  /** Reports one position every 10 s, as a stationary phone does. */
  async function emitFixesFor(seconds) {
    for (let elapsedMs = 0; elapsedMs < seconds * 1000; elapsedMs += FIX_INTERVAL_MS) {
      await emitFix();
      await jest.advanceTimersByTimeAsync(FIX_INTERVAL_MS);
    }
  }

  const tracker = await createRunningTracker();
  if (isEnabled) {
    await tracker.setEnabled(true);
    await advanceSeconds(0);
  }
  return {
    server,
    adapters,
    tracker,
    createRunningTracker,
    emitFix,
    emitFixesFor,
    listQueuedPings: createPingQueue(adapters, user.id).readNewestBatch,
    listUploadedTimes: () =>
      server.db.pings.list().map(({ recordedAt }) => recordedAt.slice(11, 19)),
  };
}
