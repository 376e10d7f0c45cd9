/** Keeps the app itself for offline starts, and asks the browser never to evict its data. */
export function prepareForOffline(): void {
  // Either may be refused, as in a private window; the app still works while it is open.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  navigator.storage?.persist().catch(() => undefined);
}

/** Safari erases a tab's data after 7 days without use, but not that of a Home Screen app. */
export async function mayStorageBeCleared(): Promise<boolean> {
  if (window.matchMedia('(display-mode: standalone)').matches) return false;
  return !(await navigator.storage?.persisted().catch(() => false));
}
