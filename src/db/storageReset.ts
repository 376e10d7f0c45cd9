/** Holds a `StorageReset` from when the phone erased the app's storage until the user is told. */
export const RESET_KEY = 'reset';

export type StorageReset = 'restored' | 'partlyLost';
