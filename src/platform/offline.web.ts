/** Has the browser store and compile the whole app, which is too much work to do before Home. */
export function keepForOffline(): void {
  // A page that is served over plain http has no service workers.
  if (!__DEV__) void navigator.serviceWorker?.register('/sw.js');
}
