import { del, get, set } from 'idb-keyval';

import { openStore } from '@/core/indexedDb';

import type { keychain as phoneKeychain } from './keychain';

const KEY = 'session';
const store = openStore('keyval-store', 'keyval');

// Tabs share one session. A tab that kept its own after another signed out would go on showing
// the farm, and on its next 401 would erase the session of whoever had signed in since.
const otherTabs = new BroadcastChannel(KEY);
otherTabs.addEventListener('message', () => window.location.reload());

/** A browser has no keychain; the content security policy keeps other scripts out instead. */
export const keychain: typeof phoneKeychain = {
  read: async () => (await get<string>(KEY, store)) ?? null,
  async write(value) {
    const signingIn = !(await get<string>(KEY, store));
    await set(KEY, value, store);
    if (signingIn) otherTabs.postMessage('signedIn');
  },
  async clear() {
    await del(KEY, store);
    otherTabs.postMessage('signedOut');
  },
};
