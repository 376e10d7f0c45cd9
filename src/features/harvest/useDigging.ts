import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ask, confirm } from '@/components/Dialog';
import { toastFailure } from '@/components/Toast';
import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';
import { draftKind } from '@/db/drafts';
import type { Condition } from '@/domain/rows';
import { useDraftShelf, useKeptDraft } from '@/stores/drafts';
import { useFarm } from '@/stores/farm';
import { useRepository, useRow } from '@/stores/rows';
import { useWorkspace } from '@/stores/workspace';

import { digOf, factsOf, placeFactsOf, type Snapshot } from './entries';
import { isBlank, timeOf, type Find } from './find';
import type { Stored, StoredAs, Usual } from './runState';
import { useBagLabels } from './useBags';
import { useFindCheck } from './useFindCheck';
import { useFindForm } from './useFindForm';
import { useFindWords } from './useFindWords';

export const FIND_DRAFT = draftKind<Find>('find');
const USUAL = draftKind<Usual>('lastFind');

/** Stores what the run gives out, and keeps on the device what has to outlive a kill. */
export function useDigging() {
  const t = useT();
  const words = useFindWords();
  const farm = useFarm();
  const { queue } = useWorkspace().local;
  const [harvests, digs] = [useRepository('harvests'), useRepository('digs')];
  const labels = useBagLabels();
  const [drafts, usuals] = [useDraftShelf(FIND_DRAFT), useDraftShelf(USUAL)];
  const form = useFindForm({ usual: () => usuals.read()[0]?.value });
  const check = useFindCheck(form);
  const { find, run, send } = form;
  const draft = useKeptDraft(FIND_DRAFT, find.id, isBlank(find) ? null : find);
  useKeptDraft(USUAL, `last-${farm.id}`, run.usual);
  /** The hole whose bag waits for the user to type its label. */
  const [unlabelled, setUnlabelled] = useState<Snapshot>();

  const storing = useRef<string>(undefined);
  async function store(stored: Find, as: StoredAs, write: () => Promise<void>) {
    storing.current = stored.id;
    let isCleared = false;
    function clear() {
      if (!isCleared) send({ type: 'stored', find: stored, as });
      isCleared = true;
    }
    // The queue tells of it once it is on disk. Clearing then draws the form once, not twice.
    await write().finally(queue.subscribe(() => queue.hasInsertOf(stored.id) && clear()));
    clear();
    buzzSaved();
  }

  // Left in this form, a find that another tab has stored would be overwritten by the next.
  const rows = [useRow('harvests', find.id), useRow('digs', find.id)];
  const hasRow = rows.some(Boolean);
  const letGo = useEffectEvent(
    () => storing.current !== find.id && send({ type: 'storedElsewhere' }),
  );
  useEffect(() => void (hasRow && letGo()), [hasRow]);

  const settledId = run.last?.settled && run.last.find.id;
  const placeLast = useEffectEvent(async () => {
    if (!run.last?.settled) return;
    const place = placeFactsOf({ ...form.snapshot(), find: run.last.find });
    await (run.last.as === 'find' ? harvests : digs).edit(run.last.find.id)?.save(place);
  });
  useEffect(() => void placeLast().catch(toastFailure), [settledId]);

  async function bag(hole: Snapshot, label: string) {
    const bagged = { ...hole.find, label };
    await store(bagged, 'bag', () => digs.create(digOf({ ...hole, find: bagged }, null)));
  }

  function bagWithNextLabel(hole: Snapshot) {
    // A bag that came back by Undo has its label on it already.
    if (hole.find.label) return bag(hole, hole.find.label);
    const label = labels.next();
    return bag(hole, label).then(() => labels.remember({ lastGiven: label }));
  }

  /** No answer discards a find that a kill left, as the question comes up under a typing thumb. */
  const offerLeftBehind = useEffectEvent(async () => {
    const left = drafts.read().map(({ value }) => value);
    const [newest] = left.sort((a, b) => timeOf(b, 0) - timeOf(a, 0));
    if (!newest) return;
    const answer = await ask({
      title: t('harvest.resumeTitle'),
      message: `${words.summary(newest)}\n\n${t(newest.isTotal ? 'finds.totalWaits' : 'harvest.resumeMessage')}`,
      answers: [
        { label: t('harvest.resume'), value: 'resume', kind: 'primary' },
        { label: t('harvest.startNew'), value: 'startNew' },
      ],
    });
    if (answer === 'resume') send({ type: 'open', find: newest });
    if (answer !== 'startNew' || newest.isTotal) return;
    const present = form.snapshot();
    await bagWithNextLabel({
      ...present,
      find: newest,
      moment: { at: present.moment.at, here: null },
    });
  });
  useEffect(() => void offerLeftBehind().catch(toastFailure), []);

  return {
    form,
    labels,
    draft,
    save: async (): Promise<Stored | undefined> => {
      const hole = form.snapshot();
      const weightG = check.typedGrams();
      if (weightG === undefined) return undefined;
      const harvest = { ...factsOf(hole), weightG };
      if (!(await check.passes([harvest]))) return undefined;
      await store(hole.find, 'find', () => harvests.create(harvest));
      return { find: hole.find, as: 'find', at: hole.moment.at };
    },
    weighLater: async () => {
      const hole = form.snapshot();
      if (labels.typesOwn) setUnlabelled(hole);
      else await bagWithNextLabel(hole);
    },
    unlabelled,
    labelBag: async (label: string | null) => {
      setUnlabelled(undefined);
      if (!unlabelled || label === null) return;
      await bag(unlabelled, label);
      labels.remember({ lastOwn: label });
    },
    spoiled: async (condition: Condition) => {
      const hole = form.snapshot();
      await store(hole.find, condition, () => digs.create(digOf(hole, condition)));
    },
    undo: async () => {
      if (!run.last) return;
      await (run.last.as === 'find' ? harvests : digs).undo(run.last.find.id);
      send({ type: 'undone' });
    },
    discard: async () => {
      const question = { title: t('harvest.discardFind'), action: t('common.discard') };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await draft.discard();
      send({ type: 'discard' });
    },
  };
}

export type Digging = ReturnType<typeof useDigging>;
