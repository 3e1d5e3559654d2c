// Lets the development app reload offline, as the production build does. It asks the network first,
// so an edited module is never stale.

const CACHE_NAME = 'daymark-development';

async function fetchWithFallback(event) {
  const { request } = event;
  const cacheKey = request.mode === 'navigate' ? '/' : request.url;
  try {
    const response = await fetch(request);
    if (response.ok) {
      const copy = response.clone();
      event.waitUntil(caches.open(CACHE_NAME).then((cache) => cache.put(cacheKey, copy)));
    }
    return response;
  } catch {
    return (await caches.match(cacheKey, { ignoreVary: true })) ?? Response.error();
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const isAppFile = origin === self.location.origin && !pathname.startsWith('/api/');
  if (isAppFile && event.request.method === 'GET') {
    event.respondWith(fetchWithFallback(event));
  }
});
