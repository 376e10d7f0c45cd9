import { useState } from 'react';

import { now } from '@/core/clock';
import { useFormat } from '@/core/format';
import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';
import { SPECIES } from '@/domain/species';
import { newId } from '@/services/ids';
import { useDraftShelf } from '@/stores/drafts';
import { useFarm, useToday } from '@/stores/farm';
import { useRepository, useRows } from '@/stores/rows';
import { useSession } from '@/stores/session';

import { BAG, EMPTY, LAST_FIND, nextFind, type Find } from './find';
import { useFindForm } from './useFindForm';

/** The second half of a double tap lands on the emptied form within this time. */
const DOUBLE_TAP_MS = 600;

export interface LastSaved {
  message: string;
  at: number;
  undo: () => Promise<unknown>;
}

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([letter]) => letter?.toUpperCase())
    .join('');

/** A morning's finds, one after another. */
export function useRun() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const farm = useFarm();
  const dogs = useRows('dogs');
  const harvests = useRepository('harvests');
  const bags = useDraftShelf(BAG);
  const memory = useDraftShelf(LAST_FIND);
  const userName = useSession((session) =>
    session.status === 'signedIn' ? session.user.displayName : '',
  );
  const [last, setLast] = useState<LastSaved>();

  const form = useFindForm(() => {
    const earlier = memory.read()[0]?.value;
    const carried = earlier?.day === today ? earlier : undefined;
    return {
      ...EMPTY,
      id: newId(),
      species: earlier?.species ?? SPECIES.melanosporum,
      grade: carried?.grade ?? 'first',
      dogId: dogs.find(({ id, active }) => active && id === carried?.dogId)?.id ?? null,
    };
  });

  function advance(saved: Find, message: string, undo: LastSaved['undo']) {
    const earlier = memory.read()[0]?.value;
    const usual = earlier?.day === today ? earlier.grade : 'first';
    const grade = saved.grade === 'broken' ? usual : saved.grade;
    const carried = { grade, species: saved.species, dogId: saved.dogId, day: today };
    memory.put(`last-${farm.id}`, carried).catch(() => undefined);
    const next = nextFind(saved, newId(), grade);
    form.update(() => next);
    setLast({ message, undo, at: now() });
    buzzSaved();
    return message;
  }
  const isEcho = () => form.find.weight === '' && now() - (last?.at ?? 0) < DOUBLE_TAP_MS;

  return {
    form,
    last,
    undo: async () => {
      await last?.undo();
      setLast(undefined);
    },
    /** Resolves to what to tell the user, once the find is stored. */
    save: async () => {
      const { find } = form;
      const values = isEcho() ? undefined : await form.validated();
      if (!values) return undefined;
      await harvests.create({ ...values, id: find.id });
      const weight = format.grams(values.weightG);
      const message = t(find.position ? 'harvest.lastSaved' : 'harvest.lastSavedNoPosition', {
        weight,
      });
      return advance(find, message, () => harvests.remove(find.id));
    },
    weighLater: async () => {
      if (isEcho()) return;
      const find = form.held();
      // A key of its own, so that a late write of the form's draft cannot replace the bag.
      const id = newId();
      const number = Math.max(0, ...bags.read().map(({ value }) => value.number)) + 1;
      const label = `${initialsOf(userName)}-${number}`;
      await bags.put(id, {
        ...find,
        id,
        number,
        label,
        source: 'fixed',
        plot: { id: form.plotId },
      });
      advance(find, t('harvest.bagKept', { label }), () => bags.remove(id));
      await bags.remove(find.id);
    },
  };
}
