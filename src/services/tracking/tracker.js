import { createDeviceWatch } from './deviceWatch.js';
import { createPingQueue } from './pingQueue.js';
import { createSharingStore } from './sharingStore.js';
import { createUploader } from './uploader.js';
import {
  getSharingStatus,
  isAccurateFix,
  isPingDue,
  isWorkingTime,
  mergeWorkingPeriods,
} from '../../domain/sharing.js';
import { createSerialRunner, ignoreError } from '../../utils/async.js';
import { createStore } from '../../utils/store.js';

const SWITCH_MESSAGE = 'sharingSwitchChanged';
// setTimeout overflows after 24 days, and a sleeping device does not count the time.
const MAX_TIMER_DELAY_MS = 60 * 60 * 1000;
// Single poor fixes are normal, and reporting each would make the status flicker.
const WEAK_SIGNAL_DELAY_MS = 2 * 60 * 1000;
const END_REASONS = { paused: 'paused', permissionNeeded: 'permission_needed' };

/**
 * @typedef {object} TrackerState
 * @property {import('../../domain/sharing.js').SharingStatus | null} status Null while loading.
 * @property {'servicesOff' | 'unavailable' | null} signalProblem Why sharing yields no pings.
 * @property {boolean} isClockAhead Whether the server dropped the last batch's pings as future.
 */

/** Returns the service that records and uploads one user's position while they share it. */
export function createTracker({ adapters, api, userId }) {
  const store = createStore({ status: null, signalProblem: null, isClockAhead: false });
  const sharingStore = createSharingStore(adapters, userId);
  const pingQueue = createPingQueue(adapters, userId);
  const deviceWatch = createDeviceWatch(adapters, { onFix: handleFix, onError: handleError });
  const uploader = createUploader({
    api,
    sharingStore,
    pingQueue,
    isOfficeWork: () => isOfficeWork,
    onPeriodEnded: refresh,
    onReceipt: ({ dropped }) => updateState({ isClockAhead: dropped.future > 0 }),
  });
  const runSerially = createSerialRunner();
  let workingPeriods = [];
  let isOfficeWork = false;
  let isRunning = false;
  let periodStartTime = Infinity;
  let previousFix = null;
  let timer = null;
  let unsubscribeFromTabs = null;

  function updateState(changes) {
    const nextState = { ...store.getState(), ...changes };
    if (JSON.stringify(nextState) !== JSON.stringify(store.getState())) {
      store.setState(nextState);
    }
  }

  function reportWeakSignal() {
    if (!previousFix || Date.now() - previousFix.timestamp > WEAK_SIGNAL_DELAY_MS) {
      updateState({ signalProblem: 'unavailable' });
    }
  }

  function handleFix(fix) {
    if (!isWorkingTime(workingPeriods, Date.now()) || Date.now() < periodStartTime) {
      refresh();
      return;
    }
    if (!isAccurateFix(fix)) {
      reportWeakSignal();
      return;
    }
    updateState({ signalProblem: null });
    // The provider can return a fix that it measured before sharing began.
    const isShared =
      fix.timestamp >= periodStartTime && isWorkingTime(workingPeriods, fix.timestamp);
    if (isShared && isPingDue(fix, previousFix)) {
      previousFix = fix;
      const { lat, lng, accuracyM, timestamp } = fix;
      const ping = { lat, lng, accuracyM, recordedAt: new Date(timestamp).toISOString() };
      pingQueue.append(ping).then(uploader.uploadSoon, ignoreError);
    }
  }

  function handleError({ code }) {
    if (code === 'denied') {
      refresh();
    } else if (code === 'unavailable') {
      reportWeakSignal();
    } else {
      updateState({ signalProblem: code });
    }
  }

  function scheduleRefresh({ changesAt }) {
    clearTimeout(timer);
    if (changesAt && isRunning) {
      timer = setTimeout(refresh, Math.min(Date.parse(changesAt) - Date.now(), MAX_TIMER_DELAY_MS));
    }
  }

  async function stopRecording() {
    periodStartTime = Infinity;
    previousFix = null;
    updateState({ signalProblem: null });
    await deviceWatch.stop();
  }

  /** Makes the watch, the stored period and the reminders match the current conditions. */
  async function applyConditions() {
    if (!isRunning) {
      return;
    }
    const { isEnabled } = await sharingStore.read();
    const hasPermission = isEnabled && (await adapters.location.getPermission()) === 'granted';
    const status = getSharingStatus({ isEnabled, hasPermission, workingPeriods }, Date.now());
    if (status.kind !== 'sharing') {
      await stopRecording();
    }
    const record = await (hasPermission
      ? sharingStore.openPeriod()
      : sharingStore.endPeriod(END_REASONS[status.kind]));
    if (status.kind === 'sharing') {
      periodStartTime = Date.parse(record.latestPeriod.startedAt);
      await deviceWatch.start();
    }
    updateState({ status });
    scheduleRefresh(status);
    uploader.uploadNow();
    await deviceWatch.setReminders(isEnabled ? workingPeriods : []);
  }

  function refresh() {
    return runSerially(applyConditions).catch(ignoreError);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    /** Checks the permission and the time again, and sends what is queued. */
    refresh,

    start() {
      isRunning = true;
      unsubscribeFromTabs = adapters.locks.subscribe(({ type }) => {
        if (type === SWITCH_MESSAGE) {
          refresh();
        }
      });
      runSerially(sharingStore.resendOpenPeriod).then(refresh, ignoreError);
    },

    /** When the app merely closes, the period stays open and the reminders stay scheduled. */
    stop({ isSignedOut }) {
      isRunning = false;
      clearTimeout(timer);
      uploader.stop();
      unsubscribeFromTabs?.();
      return runSerially(async () => {
        await stopRecording();
        if (isSignedOut) {
          await deviceWatch.setReminders([]);
          await sharingStore.endPeriod('signed_out');
        }
      }).catch(ignoreError);
    },

    /** Works offline. Rejects with a StorageError if the choice could not be stored. */
    async setEnabled(isEnabled) {
      await sharingStore.setEnabled(isEnabled);
      adapters.locks.broadcast({ type: SWITCH_MESSAGE });
      await runSerially(applyConditions);
    },

    setWorkingPeriods(periods) {
      workingPeriods = mergeWorkingPeriods(periods);
      return refresh();
    },

    setOfficeWork(isActive) {
      isOfficeWork = isActive;
    },
  };
}
