import workerUrl from './serviceWorker.js?url';

const CONTROL_TIMEOUT_MS = 2000;

async function startServiceWorker() {
  if (navigator.serviceWorker.controller) {
    return;
  }
  await navigator.serviceWorker.register(workerUrl, { scope: '/', type: 'module' });
  // A hard reload bypasses the worker, and then no event arrives.
  await new Promise((resolve) => {
    navigator.serviceWorker.addEventListener('controllerchange', resolve);
    setTimeout(resolve, CONTROL_TIMEOUT_MS);
  });
  const earlierUrls = performance.getEntriesByType('resource').map((entry) => entry.name);
  await Promise.all(['/', ...earlierUrls].map((url) => fetch(url)));
}

// The app's modules load afterwards, so that the worker sees and caches each of them.
startServiceWorker()
  .catch((error) => console.warn('Offline reloading is unavailable:', error))
  .then(() => import('../web.js'))
  // A browser never retries an import that failed offline; production precaches this module.
  .then(() => import('../../src/adapters/web/map/mapLibre.js'));
