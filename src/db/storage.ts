import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerial } from '@/core/serial';

import type { Storage } from './device';
import { readSpareCopy, SpareCopy, type Edit } from './spareCopy';
import { RESET_KEY, type StorageReset } from './storageReset';

/** Missing once Android has deleted the database, which it does after one failed open. */
const INTACT = 'intact';
/** Android stores a larger value, and then fails every read that includes it. */
const MAX_VALUE_BYTES = 2_000_000;

const inTurn = createSerial();
const listeners = new Set<(keys: string[]) => void>();
let spare: SpareCopy | undefined;

const needsSpare = (key: string) => key !== INTACT && !/\/(cache|photos)\//.test(key);

const isTooLarge = (value: string) =>
  value.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(value).length > MAX_VALUE_BYTES;

async function restore() {
  const left = readSpareCopy();
  if (left) {
    const reset: StorageReset = left.whole ? 'restored' : 'partlyLost';
    await AsyncStorage.multiSet([...left.values, [RESET_KEY, reset]]);
    for (const listener of listeners) listener([RESET_KEY]);
  }
  await AsyncStorage.multiSet([[INTACT, 'yes']]);
}

async function open() {
  if (!(await AsyncStorage.getItem(INTACT))) await restore();
  const keys = (await AsyncStorage.getAllKeys()).filter(needsSpare);
  const stored = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return (spare = new SpareCopy(new Map(stored.map(([key, value]) => [key, value ?? '']))));
}

/** Repeats a read that turns out to have come from an erased database. */
const readIntact = <Found extends Map<string, unknown> | Set<string>>(read: () => Promise<Found>) =>
  inTurn(async () => {
    const found = spare && (await read());
    if (found?.has(INTACT)) return found;
    await open();
    return read();
  });

/** iOS goes on serving a failed write from memory, so that it would pass for saved until a restart. */
async function undo(keys: string[], before: SpareCopy) {
  const earlier = keys.flatMap((key): [string, string][] => {
    const value = before.get(key);
    return value === null ? [] : [[key, value]];
  });
  const added = keys.filter((key) => before.get(key) === null);
  await Promise.allSettled([
    earlier.length > 0 && AsyncStorage.multiSet(earlier),
    added.length > 0 && AsyncStorage.multiRemove(added),
  ]);
}

const change = (edits: Edit[], apply: () => Promise<void>) =>
  inTurn(async () => {
    const copy = spare ?? (await open());
    const copied = edits.filter(([key]) => needsSpare(key));
    try {
      await apply();
    } catch (error) {
      await undo(
        copied.map(([key]) => key),
        copy,
      );
      throw error;
    }
    copy.record(copied);
  });

/** AsyncStorage, with a spare copy of all that the server could not give back. */
export const storage: Storage = {
  async keys(prefix) {
    const keys = await readIntact(async () => new Set(await AsyncStorage.getAllKeys()));
    return [...keys].filter((key) => key.startsWith(prefix) && key !== INTACT);
  },
  async read(keys) {
    const found = await readIntact(async () => {
      const pairs = await AsyncStorage.multiGet([...keys, INTACT]);
      return new Map(pairs.filter(([, value]) => value !== null));
    });
    return keys.map((key) => found.get(key) ?? null);
  },
  async write(entries) {
    if (entries.some(([, value]) => isTooLarge(value))) throw new RangeError('Value too large');
    await change(entries, () => AsyncStorage.multiSet(entries));
  },
  remove: (keys) =>
    change(
      keys.map((key) => [key, null]),
      () => AsyncStorage.multiRemove(keys),
    ),
  exclusively: createSerial(),
  onOutsideChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
