import { del, get, promisifyRequest, set } from 'idb-keyval';

import { openStore } from '@/core/indexedDb';

import type { Files } from './fileTypes';

const store = openStore('truffle-notebook-files', 'files');

const under = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

// Stored as `File`s, whose bytes are not read until they are asked for.
export const files: Files = {
  async read(path) {
    const file = await get<File>(path, store);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  write: (path, bytes) => set(path, new File([bytes as BlobPart], path), store),
  async list(folder) {
    const found = await store('readonly', (table) =>
      promisifyRequest(table.getAll(under(folder)) as IDBRequest<File[]>),
    );
    return found
      .map(({ name, size, lastModified }) => ({
        name: name.slice(folder.length + 1),
        size,
        writtenAt: lastModified,
      }))
      .filter(({ name }) => !name.includes('/'));
  },
  remove: (path) => del(path, store),
  removeFolder: (folder) =>
    store('readwrite', (table) => {
      table.delete(under(folder));
      return promisifyRequest(table.transaction);
    }),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
