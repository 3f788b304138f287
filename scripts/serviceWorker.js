/* global CACHE_NAME, FILE_PATHS -- writeServiceWorker.ts declares these above this code. */

const NAVIGATION_TIMEOUT_MS = 3000;

async function cacheFiles() {
  const cache = await caches.open(CACHE_NAME);
  // index.html has no hash in its name, so the HTTP cache may hold an older one.
  await cache.addAll(FILE_PATHS.map((filePath) => new Request(filePath, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function deleteOldCaches() {
  const oldNames = (await caches.keys()).filter(
    (name) => name.startsWith('kirkit-app-') && name !== CACHE_NAME,
  );
  await Promise.all(oldNames.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** Prefers the server's page, so that a reload brings a new release. */
async function loadPage(request) {
  const signal = AbortSignal.timeout(NAVIGATION_TIMEOUT_MS);
  const response = await fetch(request.url, { signal, cache: 'no-cache' }).catch(() => null);
  return response?.ok ? response : caches.match('index.html', { cacheName: CACHE_NAME });
}

async function loadFile(request) {
  return (await caches.match(request, { cacheName: CACHE_NAME, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(cacheFiles()));
self.addEventListener('activate', (event) => event.waitUntil(deleteOldCaches()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  // API calls are outside the scope, and are never cached.
  if (!request.url.startsWith(self.registration.scope)) return;
  event.respondWith(request.mode === 'navigate' ? loadPage(request) : loadFile(request));
});
