import { advanceSeconds, startTracker, WORKING_PERIODS } from '../../../test/trackerEnvironment.js';

afterEach(() => jest.useRealTimers());

describe('ping rate', () => {
  test('standing still for 20 minutes gives a ping each minute', async () => {
    const { emitFixesFor, listUploadedTimes } = await startTracker();

    await emitFixesFor(20 * 60);

    expect(listUploadedTimes()).toHaveLength(20);
  });

  test('moving 50 m gives a ping before the minute is over', async () => {
    const { emitFix, listUploadedTimes } = await startTracker();

    for (const northM of [0, 49, 51]) {
      await emitFix({ northM });
      await advanceSeconds(10);
    }

    expect(listUploadedTimes()).toEqual(['10:00:00', '10:00:20']);
  });

  test('a fix worse than 100 m is discarded and reported as a weak signal', async () => {
    const { tracker, emitFix, listUploadedTimes } = await startTracker();

    await emitFix({ accuracyM: 101 });
    await advanceSeconds(10);

    expect(listUploadedTimes()).toEqual([]);
    expect(tracker.getState().signalProblem).toBe('unavailable');
  });

  test('one poor fix after a good one is not reported', async () => {
    const { tracker, emitFix } = await startTracker();
    await emitFix();

    await emitFix({ accuracyM: 500 });

    expect(tracker.getState().signalProblem).toBeNull();
  });

  test('a fix measured before sharing began is discarded', async () => {
    const { emitFix, listUploadedTimes } = await startTracker();

    await emitFix({ timestamp: Date.now() - 1000 });
    await advanceSeconds(10);

    expect(listUploadedTimes()).toEqual([]);
  });

  test('recording continues after the clock is set back 2 hours', async () => {
    const { emitFixesFor, listUploadedTimes } = await startTracker({ time: '12:00:00' });

    jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
    await emitFixesFor(20);

    expect(listUploadedTimes()).toEqual(['10:00:10']);
  });
});

describe('nothing is recorded', () => {
  const cases = {
    'before the switch is turned on': { options: { isEnabled: false } },
    'before working hours': { options: { time: '07:00:00' } },
    'while paused': { act: ({ tracker }) => tracker.setEnabled(false) },
    'after sign-out': { act: ({ tracker }) => tracker.stop({ isSignedOut: true }) },
    'after working hours end': { options: { time: '17:59:00' }, act: () => advanceSeconds(60) },
    'after the permission is withdrawn': {
      act({ adapters }) {
        adapters.location.permission = 'denied';
        adapters.location.emitError('denied');
        return advanceSeconds(0);
      },
    },
  };

  test.each(Object.entries(cases))('%s', async (_, { options, act }) => {
    const environment = await startTracker(options);
    environment.adapters.network.setOnline(false);
    await act?.(environment);

    await environment.emitFixesFor(120);

    expect(await environment.listQueuedPings()).toEqual([]);
    expect(environment.adapters.location.countWatchers()).toBe(0);
  });

  test('after working hours end while timers are suspended', async () => {
    const { adapters, emitFix, listQueuedPings } = await startTracker();
    adapters.network.setOnline(false);

    jest.setSystemTime(new Date('2027-01-11T18:00:01Z'));
    await emitFix();

    expect(await listQueuedPings()).toEqual([]);
    expect(adapters.backgroundTracking.stop).toHaveBeenCalledTimes(1);
  });
});

describe('background', () => {
  test('sharing starts by itself when working hours begin', async () => {
    const { adapters, tracker } = await startTracker({ time: '07:59:00' });

    await advanceSeconds(60);

    expect(tracker.getState().status).toEqual({
      kind: 'sharing',
      changesAt: WORKING_PERIODS[0].end,
    });
    expect(adapters.backgroundTracking.start).toHaveBeenCalledTimes(1);
  });

  test('a refused background service is started when the app returns', async () => {
    const { adapters, tracker } = await startTracker({ isEnabled: false });
    adapters.backgroundTracking.start.mockRejectedValueOnce(new Error('App is in the background'));
    await tracker.setEnabled(true);

    await tracker.refresh();
    await tracker.refresh();

    expect(adapters.backgroundTracking.start).toHaveBeenCalledTimes(2);
  });

  test('a reminder is scheduled for the next morning and cancelled by a pause', async () => {
    const { adapters, tracker } = await startTracker();
    const getReminderTimes = () => adapters.backgroundTracking.setReminders.mock.lastCall[0];
    expect(getReminderTimes()).toEqual([new Date(WORKING_PERIODS[1].start)]);

    await tracker.setEnabled(false);

    expect(getReminderTimes()).toEqual([]);
  });
});
