import { Platform } from 'react-native';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

let stored = new Map();
/** iOS answers from a manifest in memory, which it changes before writing it out. */
let inMemory = new Map();

/** AsyncStorage's native side, after `RNCAsyncStorage.mm` and `AsyncStorageModule.java`. */
export const disk = {
  isFull: false,
  reset: () => (disk.isFull = false),
  restart: () => (inMemory = new Map(stored)),
  /** What Android does after one failed open, and iOS with a manifest that it cannot parse. */
  erase() {
    stored = new Map();
    inMemory = new Map();
  },
  contents: () => Object.fromEntries(stored),
};

function commit(change) {
  if (disk.isFull && Platform.OS === 'android') throw new Error('database or disk is full');
  change();
  if (disk.isFull) throw new Error('Failed to write manifest file. There is not enough space.');
  stored = new Map(inMemory);
}

function valueOf(key) {
  const value = inMemory.get(key) ?? null;
  if (Platform.OS === 'android' && value && Buffer.byteLength(value) > CURSOR_WINDOW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

function nonEmpty(list) {
  if (list.length === 0) throw new Error('Invalid key');
  return list;
}

export const asyncStorage = {
  getAllKeys: jest.fn(async () => [...inMemory.keys()]),
  getItem: jest.fn(async (key) => valueOf(key)),
  multiGet: jest.fn(async (keys) => keys.map((key) => [key, valueOf(key)])),
  multiSet: jest.fn(async (entries) =>
    commit(() => nonEmpty(entries).forEach(([key, value]) => inMemory.set(key, value))),
  ),
  multiRemove: jest.fn(async (keys) => commit(() => keys.forEach((key) => inMemory.delete(key)))),
};
