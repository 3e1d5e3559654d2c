import { getBackoffDelayMs } from '../../utils/async.js';

const MIN_UPLOAD_INTERVAL_MS = 5000;

/** Returns the sender of queued sharing periods and pings. It retries with backoff, without limit. */
export function createUploader({
  api,
  sharingStore,
  pingQueue,
  isOfficeWork,
  onPeriodEnded,
  onReceipt,
}) {
  let timer = null;
  let isUploading = false;
  let isUploadRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let lastUploadTime = 0;

  async function sendPeriod(period) {
    const { id, ...body } = period;
    const savedPeriod = await api.put(`/sharing-periods/${id}`, body).catch((error) => {
      throwIfRetryable(error);
      return period;
    });
    await sharingStore.confirmPeriod(period, savedPeriod);
    if (savedPeriod.endedAt && !period.endedAt) {
      onPeriodEnded();
    }
  }

  /** Resolves to whether a batch was sent. */
  async function sendNextBatch() {
    const pings = await pingQueue.readNewestBatch();
    // Periods are read after the pings and sent before them: the server judges pings by them.
    for (const period of (await sharingStore.read()).unsentPeriods) {
      await sendPeriod(period);
    }
    if (pings.length === 0) {
      return false;
    }
    lastUploadTime = Date.now();
    await api
      .post('/pings', { pings, isOfficeWork: isOfficeWork() })
      .then(onReceipt, throwIfRetryable);
    await pingQueue.remove(pings);
    return true;
  }

  async function uploadNow() {
    if (isUploading || isStopped) {
      isUploadRequested = true;
      return;
    }
    clearTimeout(timer);
    isUploading = true;
    try {
      do {
        isUploadRequested = false;
      } while (((await sendNextBatch()) || isUploadRequested) && !isStopped);
      failureCount = 0;
    } catch {
      failureCount += 1;
      scheduleUpload(getBackoffDelayMs(failureCount));
    }
    isUploading = false;
  }

  function scheduleUpload(delayMs) {
    clearTimeout(timer);
    timer = isStopped ? null : setTimeout(uploadNow, delayMs);
  }

  return {
    uploadNow,

    /** Uploads without a timer when it can, because a dozing phone delays timers. */
    uploadSoon() {
      const elapsedMs = Math.abs(Date.now() - lastUploadTime);
      if (elapsedMs >= MIN_UPLOAD_INTERVAL_MS) {
        uploadNow();
      } else {
        scheduleUpload(MIN_UPLOAD_INTERVAL_MS - elapsedMs);
      }
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

/** A request that the server refuses for good is discarded, or it would block the live position. */
function throwIfRetryable(error) {
  if (error.isRetryable) {
    throw error;
  }
}
