import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * In a browser a covered screen has no size. A list left running there measures every row as
 * empty, mounts them all to fill itself, and loses its place.
 */
export function RestsWhenHidden({ children }: { children: ReactNode }) {
  const resting = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={resting ? 'hidden' : 'visible'}>{children}</Activity>;
}
