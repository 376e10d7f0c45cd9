/** Each item's value, and when it can be read. */
export const keychainItems = new Map();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key) => keychainItems.get(key)?.value ?? null,
  /** As `SecureStoreModule.swift`: writing to an item that exists changes only its value. */
  async setItemAsync(key, value, { keychainAccessible = 'whenUnlocked' } = {}) {
    keychainItems.set(key, { keychainAccessible, ...keychainItems.get(key), value });
  },
  deleteItemAsync: async (key) => void keychainItems.delete(key),
};
