/** Registers the service worker that `npm run build:web` writes, so that the app starts without a network. */
export function enableOfflineStart(): void {
  // An insecure page has no navigator.serviceWorker. The app works online without one.
  navigator.serviceWorker?.register('/app/service-worker.js').catch(console.warn);
}
