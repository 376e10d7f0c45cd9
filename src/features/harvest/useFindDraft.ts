import { useEffect, useEffectEvent } from 'react';

import { ask } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { useDraftShelf } from '@/stores/drafts';

import { FIND_DRAFT } from './find';
import type { FindForm } from './useFindForm';
import { useFindWords } from './useFindWords';

/** Keeps the half-filled form on the device, and offers back one that a kill left behind. */
export function useFindDraft({ find, update }: FindForm) {
  const t = useT();
  const words = useFindWords();
  const shelf = useDraftShelf(FIND_DRAFT);
  const changed = find.weight !== '' || find.notes !== '' || find.tree !== '';
  // A draft that cannot be stored must not stop the typing; Save reports the same fault.
  const drop = (id = find.id) => void shelf.remove(id).catch(() => undefined);

  const keep = useEffectEvent(() => {
    if (changed) shelf.put(find.id, find).catch(() => undefined);
    else if (shelf.read().some(({ key }) => key === find.id)) drop();
  });
  useEffect(() => keep(), [find]);

  const offer = useEffectEvent(async () => {
    const [left] = shelf.read().map(({ value }) => value);
    if (!left) return;
    const resume = await ask({
      title: t('harvest.resumeTitle', {
        when: left.occurredAt ? words.when(left.occurredAt) : '…',
      }),
      message: [left.weight && `${left.weight} g`, left.notes].filter(Boolean).join(' · '),
      answers: [
        { label: t('harvest.resume'), value: true, kind: 'primary' },
        { label: t('harvest.startNew'), value: false },
      ],
    });
    // The phone may be anywhere by now, so it takes no new fix.
    if (resume) update(() => ({ ...left, source: left.source === 'gps' ? 'fixed' : left.source }));
    else if (resume === false) drop(left.id);
  });
  useEffect(() => void offer(), []);

  return { changed, drop };
}
