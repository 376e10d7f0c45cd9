import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { newId } from '@/services/ids';
import { usePresence } from '@/stores/presence';

/** Not useKeepAwake: a browser may refuse the lock, and drops it whenever the page is hidden. */
export function useStayAwake(): void {
  const inFront = usePresence((presence) => presence.inFront);
  useEffect(() => {
    if (!inFront) return undefined;
    const tag = newId();
    const awake = activateKeepAwakeAsync(tag);
    awake.catch(() => undefined);
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [inFront]);
}
