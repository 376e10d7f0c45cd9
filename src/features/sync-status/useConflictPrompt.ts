import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { ask } from '@/components/Dialog';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { createRepository } from '@/db/repository';
import type { PendingChange } from '@/db/queue';
import { useWorkspace } from '@/stores/workspace';

import { useChangeWords } from './useChangeWords';

/** Shows a conflict once. It waits for a tab or the Sync screen, so it never breaks into a form. */
export function useConflictPrompt(conflict: PendingChange | undefined): void {
  const t = useT();
  const { local } = useWorkspace();
  const words = useChangeWords();
  const segments: string[] = useSegments();
  const atRest = segments.includes('(tabs)') || segments.includes('sync');
  const asked = useRef<string>(undefined);

  const raise = useEffectEvent(async (notice: PendingChange) => {
    const { losing = {}, oursLost } = notice.lastError ?? {};
    const preferred = await ask({
      title: t('sync.conflictTitle'),
      message: [
        words.subject(notice),
        t(oursLost ? 'sync.oursLost' : 'sync.theirsLost'),
        words.values(notice, losing).join(' · '),
      ].join('\n'),
      answers: [
        { label: t('sync.keep'), value: false, kind: 'primary' },
        { label: t('sync.useLosing'), value: true },
      ],
    });
    const view = await local.readFarm(notice.farmId);
    if (preferred)
      await createRepository(local, view, notice.table).putBack(notice.payload.id, losing);
    await local.queue.remove([notice.key]);
  });

  useEffect(() => {
    if (!conflict || !atRest || asked.current === conflict.key) return;
    asked.current = conflict.key;
    raise(conflict).catch(toastFailure);
  }, [conflict, atRest]);
}
