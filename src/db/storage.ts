import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerial } from '@/core/serial';

import type { Storage } from './device';

export const storage: Storage = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async read(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  exclusively: createSerial(),
  onOutsideChange: () => () => undefined,
};
