import type { Files } from './fileTypes';

/** A key-value store. One value is written whole or not at all; several are not. */
export interface Storage {
  keys(prefix: string): Promise<string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Runs while no other tab of the app does the same. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Reports the keys that another tab wrote or removed. */
  onOutsideChange(listener: (keys: string[]) => void): () => void;
}

/** All that the data layer asks of the phone. */
export interface Device {
  storage: Storage;
  files: Files;
  now: () => number;
  newId(): string;
}

export const isStorageFull = (error: unknown): boolean => /quota|full|space/i.test(String(error));

/** The same store, seen from under a prefix. */
export const within = (storage: Storage, prefix: string): Storage => ({
  keys: async (start) =>
    (await storage.keys(prefix + start)).map((key) => key.slice(prefix.length)),
  read: async (keys) => (keys.length > 0 ? storage.read(keys.map((key) => prefix + key)) : []),
  async write(entries) {
    if (entries.length > 0)
      await storage.write(entries.map(([key, value]) => [prefix + key, value]));
  },
  async remove(keys) {
    if (keys.length > 0) await storage.remove(keys.map((key) => prefix + key));
  },
  exclusively: (work) => storage.exclusively(work),
  onOutsideChange: (listener) =>
    storage.onOutsideChange((keys) => {
      const own = keys.filter((key) => key.startsWith(prefix));
      if (own.length > 0) listener(own.map((key) => key.slice(prefix.length)));
    }),
});
