import { del, get, set } from 'idb-keyval';

import type { keychain as phoneKeychain } from './keychain';

const KEY = 'session';

/** A browser has no keychain; the content security policy keeps other scripts out instead. */
export const keychain: typeof phoneKeychain = {
  read: async () => (await get<string>(KEY)) ?? null,
  write: (value) => set(KEY, value),
  clear: () => del(KEY),
};
