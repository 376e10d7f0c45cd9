import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { draftKind } from '@/db/drafts';
import { useDrafts, useDraftShelf } from '@/stores/drafts';
import { useRow } from '@/stores/rows';

import { isBlank, type Find } from './find';
import { BAG, useBags } from './useBags';
import type { FindForm } from './useFindForm';

const FIND_DRAFT = draftKind<Find>('find');

/** Keeps the half-filled form on the device. `onTaken` hears that another tab saved or bagged it. */
export function useFindDraft({ find, held }: FindForm, onTaken: () => void) {
  const shelf = useDraftShelf(FIND_DRAFT);
  const bags = useBags();
  const [failed, setFailed] = useState(false);
  const written = useRef<string>(undefined);
  const handedOver = useRef<string>(undefined);

  // A bag has its draft's key, and another tab may have made one of this very find.
  const isOurs = (id: string) => id !== handedOver.current && !bags.has(id);
  const drop = async (id: string) => (isOurs(id) ? shelf.remove(id) : undefined);

  const keep = useEffectEvent(() => {
    if (!isBlank(find) && isOurs(find.id)) {
      written.current = find.id;
      shelf.put(find.id, held()).then(
        () => setFailed(false),
        () => setFailed(true),
      );
    } else if (written.current === find.id) {
      written.current = undefined;
      drop(find.id).catch(() => undefined);
    }
  });
  useEffect(() => keep(), [find]);

  // Left in this form, the find would be overwritten by whatever is typed next.
  const saved = useRow('harvests', find.id) !== undefined;
  const bagged = useDrafts(BAG).some(({ key }) => key === find.id);
  const letGo = useEffectEvent(() => {
    if (handedOver.current !== find.id) onTaken();
  });
  useEffect(() => {
    if (saved || bagged) letGo();
  }, [saved, bagged]);

  return {
    failed: failed && !isBlank(find),
    drop,
    /** The newest one that a kill left behind. */
    leftBehind: () =>
      shelf
        .read()
        .map(({ value }) => value)
        .sort((a, b) => (b.occurredAt ?? 0) - (a.occurredAt ?? 0))[0],
    /** Stops writing this find's draft, which would overwrite or outlive what `store` makes of it. */
    handOver: <Result>(store: () => Promise<Result>) => {
      handedOver.current = find.id;
      return store().catch((error: unknown) => {
        handedOver.current = undefined;
        throw error;
      });
    },
    /** Turns a bag back into the form's draft, in one write. */
    takeBack: async (bagged: Find) => {
      await shelf.put(bagged.id, bagged);
      handedOver.current = undefined;
    },
  };
}
