/** Lets the web app reload with no network. Browsers offer this on https and loopback only. */
export function keepAppForOffline(): void {
  if (__DEV__) return;
  navigator.serviceWorker?.register('/app/service-worker.js').catch(() => {});
}
