import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { interceptBrowserBack } from './browserBack';

/** While mounted, the browser's Back does this instead of leaving the screen, as Android's does. */
export function useBrowserBack(onBack: () => void): void {
  const pathname = usePathname();
  const heard = useEffectEvent(onBack);
  useEffect(() => interceptBrowserBack(pathname, () => heard()), [pathname]);
}
