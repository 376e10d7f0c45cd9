import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const asleep = () => () => undefined;

/** Follows a store while this screen is in view, so that a save never redraws hidden screens. */
export function useLive<Value>(
  store: { subscribe: (listener: () => void) => () => void },
  read: () => Value,
): Value {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : asleep, read);
}
