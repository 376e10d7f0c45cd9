import * as SecureStore from 'expo-secure-store';

const KEY = 'deviceSession';
/** Release 0.1.0's, which a backup could carry to another phone. An update cannot change that. */
const EARLIER_KEY = 'session';
/** Readable while the phone is locked, so that entries can be sent from a pocket. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function write(value: string): Promise<void> {
  await SecureStore.setItemAsync(KEY, value, OPTIONS);
  await SecureStore.deleteItemAsync(EARLIER_KEY);
}

export const keychain = {
  async read(): Promise<string | null> {
    const earlier = await SecureStore.getItemAsync(EARLIER_KEY);
    if (earlier) await write(earlier);
    return SecureStore.getItemAsync(KEY);
  },
  write,
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
