import { createSerial } from '@/core/serial';

/** A phone's storage. `beforeWrite` may throw, to fail or to kill the app between two writes. */
export function memoryStorage(values = new Map<string, string>()) {
  const storage = {
    values,
    beforeWrite: (_key: string, _value: string | null) => {},
    keys: async (prefix: string) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    read: async (keys: string[]) => keys.map((key) => values.get(key) ?? null),
    async write(entries: [string, string][]) {
      for (const [key, value] of entries) {
        storage.beforeWrite(key, value);
        values.set(key, value);
      }
    },
    async remove(keys: string[]) {
      for (const key of keys) {
        storage.beforeWrite(key, null);
        values.delete(key);
      }
    },
    exclusively: createSerial(),
    onOutsideChange: () => () => {},
  };
  return storage;
}
