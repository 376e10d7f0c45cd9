import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { confirm } from '@/components/Dialog';
import { toastFailure } from '@/components/Toast';
import { now } from '@/core/clock';
import { useT } from '@/core/i18n';
import { newId } from '@/services/ids';
import { useToday } from '@/stores/farm';
import { useRepository } from '@/stores/rows';

import { blankFind, isBlank, nextFind, reopened, type Find } from './find';
import { useBags } from './useBags';
import { useCarryOver } from './useCarryOver';
import { useFindDraft } from './useFindDraft';
import { useFindForm } from './useFindForm';
import { useFindWords } from './useFindWords';
import { useReceipt, type Receipt } from './useReceipt';
import { useResumeOffer } from './useResumeOffer';

/** A morning's finds, one after another. */
export function useRun() {
  const t = useT();
  const words = useFindWords();
  const today = useToday();
  const harvests = useRepository('harvests');
  const bags = useBags();
  const carryOver = useCarryOver();
  const firstOfRun = () => blankFind(newId(), carryOver.recall());
  const form = useFindForm(firstOfRun);
  const { receipt, isEcho, issue, tell, clear } = useReceipt(form);
  const [reopenedId, setReopenedId] = useState<string>();
  const { find } = form;
  const startOver = () => form.load(nextFind(find, newId(), carryOver.recall().grade));
  const draft = useFindDraft(form, () => {
    startOver();
    tell({ icon: 'check', title: t('harvest.otherTab'), detail: words.summary(find) });
  });

  function advance(stored: Receipt) {
    form.load(nextFind(find, newId(), carryOver.remember(find).grade));
    issue(stored);
  }

  function reopen(earlier: Find, id: string) {
    form.load(reopened(earlier, id));
    setReopenedId(id);
    clear();
  }

  useResumeOffer(draft.leftBehind, {
    resume: (left) => reopen(left, left.id),
    startNew: async (left) => {
      const { label } = await bags.add(left);
      tell({ ...words.bagged(label), detail: t('harvest.earlierKept') });
    },
  });

  // The form may have stayed open overnight.
  const runDay = useRef(today);
  const startDay = useEffectEvent(() => {
    if (runDay.current === today) return;
    runDay.current = today;
    if (!isBlank(find) || find.dated) return;
    form.load(firstOfRun());
    clear();
  });
  useEffect(() => startDay(), [today]);

  return {
    form,
    receipt,
    draftFailed: draft.failed,
    /** When the find in the form was made, if it came back from an Undo or a kill. */
    reopenedFrom: reopenedId === find.id ? (find.occurredAt ?? now()) : undefined,
    dropDraft: () => draft.drop(find.id).catch(toastFailure),
    discard: async () => {
      const sure = await confirm({
        title: t('harvest.discardFind'),
        action: t('common.discard'),
        destructive: true,
      });
      if (!sure) return;
      await draft.drop(find.id);
      startOver();
    },
    /** Resolves to the harvest once it is stored. */
    save: async () => {
      const values = isEcho() ? undefined : await form.validated();
      if (!values) return undefined;
      await draft.handOver(() => harvests.create({ ...values, id: find.id }));
      advance({
        ...words.saved(values),
        undo: async () => {
          await harvests.remove(find.id);
          // The deleted harvest keeps its id.
          reopen(find, newId());
        },
      });
      return values;
    },
    weighLater: async () => {
      if (isEcho()) return;
      const held = form.held();
      const { label } = await draft.handOver(() => bags.add(held));
      advance({
        ...words.bagged(label),
        undo: async () => {
          await draft.takeBack(held);
          reopen(held, held.id);
        },
      });
    },
  };
}
