/* global CACHE_NAME, FILE_PATHS -- writeServiceWorker.ts declares these above this code. */

// The app always starts from the cache. The browser fetches a new release in the background, for the next start.

async function cacheFiles() {
  const cache = await caches.open(CACHE_NAME);
  // index.html has no hash in its name, so the HTTP cache may hold an older one.
  await cache.addAll(FILE_PATHS.map((filePath) => new Request(filePath, { cache: 'no-cache' })));
  await self.skipWaiting();
}

/** Keeps the previous release, because a page that still runs it may load more of its files. */
async function deleteOldCaches() {
  const otherNames = (await caches.keys()).filter(
    (name) => name.startsWith('kirkit-app-') && name !== CACHE_NAME,
  );
  await Promise.all(otherNames.slice(0, -1).map((name) => caches.delete(name)));
}

async function loadResponse(request) {
  const cachedResponse = await (request.mode === 'navigate'
    ? caches.match('index.html', { cacheName: CACHE_NAME, ignoreVary: true })
    : caches.match(request, { ignoreVary: true }));
  return cachedResponse ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(cacheFiles()));
// The claim lets the page of the first visit load its lazy chunks, such as the QR decoder, offline.
self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([self.clients.claim(), deleteOldCaches()])),
);
self.addEventListener('fetch', (event) => {
  // API calls are outside the scope, and are never cached.
  if (event.request.url.startsWith(self.registration.scope)) event.respondWith(loadResponse(event.request));
});
