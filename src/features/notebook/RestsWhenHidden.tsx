import { useIsFocused } from 'expo-router';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';

const NEVER = new Promise<void>(() => undefined);

function Gate({ resting, children }: { resting: boolean; children: ReactNode }) {
  if (resting) use(NEVER);
  return children;
}

/**
 * In a browser a covered screen has no size. A list left running there measures every row as
 * empty, mounts them all to fill itself, and loses its place.
 * React's `Activity` will not do: FlashList takes it for an unmount, and then fails on fewer rows.
 */
export function RestsWhenHidden({ children }: { children: ReactNode }) {
  const resting = !useIsFocused() && Platform.OS === 'web';
  return (
    <Suspense>
      <Gate resting={resting}>{children}</Gate>
    </Suspense>
  );
}
