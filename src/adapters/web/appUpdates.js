import { ignoreError } from '../../utils/async.js';

const UPDATE_CHECK_INTERVAL_MS = 60 * 60 * 1000;

/**
 * Registers the service worker.
 *
 * @param {typeof import('virtual:pwa-register').registerSW} registerServiceWorker
 * @returns {import('../contract.js').AppUpdates}
 */
export function createAppUpdates(registerServiceWorker) {
  const listeners = new Set();
  let isUpdateWaiting = false;

  function reportUpdate() {
    isUpdateWaiting = true;
    listeners.forEach((listener) => listener());
  }

  registerServiceWorker({
    onNeedRefresh: reportUpdate,
    // By default, applying the update in one tab would reload all the others too.
    onNeedReload: reportUpdate,
    onRegisteredSW(_url, registration) {
      // Browsers check only on page loads, and a dashboard stays open for days. A check that fails
      // offline is repeated at the next interval.
      setInterval(() => registration?.update().catch(ignoreError), UPDATE_CHECK_INTERVAL_MS);
    },
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (isUpdateWaiting) {
        listener();
      }
      return () => listeners.delete(listener);
    },

    async apply() {
      const { waiting } = await navigator.serviceWorker.ready;
      if (waiting) {
        await new Promise((resolve) => {
          navigator.serviceWorker.addEventListener('controllerchange', resolve, { once: true });
          waiting.postMessage({ type: 'SKIP_WAITING' });
        });
      }
      window.location.reload();
    },
  };
}
