import { useDeferredValue, type ReactNode } from 'react';

/** What lies below a page's first screenful is drawn right after it, and gives way to taps. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
