/** Returns a function that runs async tasks one at a time, in call order. */
export function createSerialRunner() {
  let lastTask = Promise.resolve();
  return function runSerially(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/** Wraps `task` so that concurrent calls share one run. */
export function shareConcurrentCalls(task) {
  let runningTask = null;
  return () => {
    runningTask ??= task().finally(() => {
      runningTask = null;
    });
    return runningTask;
  };
}

/** A rejection handler for best-effort work. */
export function ignoreError() {}

/** Returns an exponential delay with jitter, so that devices do not retry in step. */
export function getBackoffDelayMs(failureCount) {
  const delayMs = Math.min(60_000, 1000 * 2 ** (failureCount - 1));
  return delayMs * (0.75 + Math.random() / 4);
}
