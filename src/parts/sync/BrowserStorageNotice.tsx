import { useEffect, useState } from 'react';

import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { mayStorageBeCleared } from '@/services/offline';
import { usePresence } from '@/stores/presence';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

/** Warns while entries are held up in a browser that has not promised to keep them. */
export function BrowserStorageNotice() {
  const t = useT();
  const { queue } = useWorkspace().local;
  const online = usePresence((presence) => presence.online);
  const heldUp = useLive(queue, () =>
    queue
      .list()
      .some(
        ({ state, attempts }) =>
          state === 'refused' || (state === 'waiting' && (attempts > 0 || !online)),
      ),
  );
  const [atRisk, setAtRisk] = useState(false);
  useEffect(() => {
    if (heldUp) void mayStorageBeCleared().then(setAtRisk);
  }, [heldUp]);
  return <Notice tone="warning" message={heldUp && atRisk && t('phone.storage.mayBeCleared')} />;
}
