export function keepShellOffline(): void {
  // Browsers offer no service worker on plain HTTP. The app then works, but not from a cold start offline.
  if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(console.warn);
}
