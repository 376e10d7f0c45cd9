import { delMany, getMany, promisifyRequest } from 'idb-keyval';

import { openStore } from '@/core/indexedDb';

import type { Storage } from './device';

// IndexedDB, because AsyncStorage on the web is localStorage, which is full at 5 MB.
const NAME = 'truffle-notebook';
const TABLE = 'values';
const store = openStore(NAME, TABLE);
const otherTabs = new BroadcastChannel(NAME);

export const storage: Storage = {
  keys: (prefix) =>
    store('readonly', (table) =>
      promisifyRequest(table.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
    ) as Promise<string[]>,
  read: async (keys) =>
    (await getMany<string | undefined>(keys, store)).map((value) => value ?? null),
  async write(entries) {
    await store('readonly', ({ transaction: { db } }) => {
      // By default a browser reports success before the data is on disk.
      const transaction = db.transaction(TABLE, 'readwrite', { durability: 'strict' });
      for (const [key, value] of entries) transaction.objectStore(TABLE).put(value, key);
      return promisifyRequest(transaction);
    });
    otherTabs.postMessage(entries.map(([key]) => key));
  },
  async remove(keys) {
    await delMany(keys, store);
    otherTabs.postMessage(keys);
  },
  exclusively: async (work) => navigator.locks.request(NAME, work),
  onOutsideChange(listener) {
    const forward = (event: MessageEvent<string[]>) => listener(event.data);
    otherTabs.addEventListener('message', forward);
    return () => otherTabs.removeEventListener('message', forward);
  },
};
