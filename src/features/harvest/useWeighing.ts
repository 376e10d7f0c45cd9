import equal from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { confirm } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { newId } from '@/services/ids';
import { useDrafts } from '@/stores/drafts';
import { useRepository } from '@/stores/rows';

import type { Find } from './find';
import { BAG, useBags, type Bag } from './useBags';
import { useFindForm } from './useFindForm';
import { useFindWords } from './useFindWords';
import { useReceipt } from './useReceipt';

/** The time and place of the hole are not stored on each change, as they cannot be typed again. */
const withTyped = (bag: Bag, { weight, grade, species, dogId, tree, notes }: Find): Bag => ({
  ...bag,
  ...{ weight, grade, species, dogId, tree, notes },
});

const repacked = (bag: Bag, find: Find): Bag => ({
  ...bag,
  ...find,
  source: 'fixed',
  capturing: false,
});

/** The run through the bags, lowest number first. `bag` is undefined once none is left. */
export function useWeighing(first: Bag) {
  const t = useT();
  const words = useFindWords();
  const harvests = useRepository('harvests');
  const bags = useBags();
  const [bag, setBag] = useState<Bag | undefined>(first);
  const form = useFindForm(() => first);
  const { receipt, isEcho, issue, clear } = useReceipt(form);
  const { find } = form;
  const leaving = useRef<string>(undefined);

  const keepTyped = useEffectEvent(() => {
    if (!form.touched || bag?.id !== find.id || leaving.current === bag.id) return;
    // The bag is safe without it, and a device that cannot write says so at Save.
    bags.put(withTyped(bag, find)).catch(() => undefined);
  });
  useEffect(() => keepTyped(), [find]);

  function show(next: Bag | undefined) {
    setBag(next);
    if (next) form.load(next);
  }
  function showNext() {
    const others = bags.inOrder().filter(({ id }) => id !== find.id);
    show(others.find(({ number }) => number > (bag?.number ?? 0)) ?? others[0]);
  }
  /** Keeps a late key press from writing the bag back. */
  async function takeOut(work: () => Promise<void>) {
    leaving.current = find.id;
    await work().catch((error: unknown) => {
      leaving.current = undefined;
      throw error;
    });
    showNext();
  }

  // Another tab may weigh this bag, and a weight typed here would then replace that one.
  const waiting = useDrafts(BAG);
  const gone = bag !== undefined && !waiting.some(({ key }) => key === bag.id);
  const moveOn = useEffectEvent(() => {
    if (leaving.current !== find.id) showNext();
  });
  useEffect(() => {
    if (gone) moveOn();
  }, [gone]);

  return {
    bag,
    count: waiting.length,
    form,
    receipt,
    changed: bag !== undefined && !equal(find, withTyped(bag, find)),
    skip: async () => {
      if (bag) await bags.put(repacked(bag, find));
      showNext();
    },
    save: async () => {
      const values = isEcho() ? undefined : await form.validated();
      if (!bag || !values) return;
      await takeOut(() => harvests.create({ ...values, id: bag.id }));
      issue({
        ...words.saved(values),
        detail: t('harvest.bag', { label: bag.label }),
        warns: false,
        undo: async () => {
          // The deleted harvest keeps its id.
          const again = { ...repacked(bag, find), id: newId() };
          await harvests.remove(bag.id);
          await bags.put(again);
          show(again);
          clear();
        },
      });
    },
    discard: async () => {
      const sure = await confirm({
        title: t('harvest.discardBag', { label: bag?.label ?? '' }),
        message: t('harvest.discardBagMessage'),
        action: t('common.discard'),
        destructive: true,
      });
      if (sure) await takeOut(() => bags.remove(find.id));
    },
  };
}
