import * as v from 'valibot';

import { LIMITS } from '@/domain/limits';
import { SCHEMAS } from '@/domain/rows';
import { SPECIES } from '@/domain/species';

import type { Draft } from './drafts';
import type { FarmView } from './farmView';
import type { Queue } from './queue';
import type { Records } from './records';

// Format 1 kept a bag as a draft, and held a find's time and place in other fields.

interface Stores {
  queue: Queue;
  drafts: Records<Draft>;
  readFarm(farmId: string): Promise<FarmView>;
}

const firstFind = v.looseObject({
  weight: v.string(),
  species: v.string(),
  tree: v.string(),
  notes: v.string(),
  occurredAt: v.nullable(v.number()),
  dated: v.boolean(),
  position: v.nullable(v.looseObject({})),
  source: v.string(),
  plot: v.nullable(v.looseObject({ id: v.nullable(v.string()) })),
});

type FirstFind = v.InferOutput<typeof firstFind>;

/** Format 1 checked a bag only when it was weighed, so its texts may be empty or too long. */
function digOf({ weight, species, tree, notes, position, plot, ...bag }: FirstFind) {
  const grams = Number(weight);
  return v.safeParse(SCHEMAS.digs, {
    ...bag,
    ...position,
    plotId: plot?.id,
    species: species.trim().slice(0, LIMITS.name) || SPECIES.melanosporum,
    tree: tree.slice(0, LIMITS.name),
    notes: notes.slice(0, LIMITS.notes),
    notedG: Number.isInteger(grams) && grams >= 1 && grams <= LIMITS.totalWeightG ? grams : null,
  });
}

function findOf({ id, weight, grade, species, dogId, tree, notes, ...first }: FirstFind) {
  const { occurredAt, dated, position, source, plot } = first;
  const given = source === 'fixed' || (dated && position !== null);
  return {
    ...{ id, weight, grade, species, dogId, tree, notes, position },
    time: dated ? occurredAt : null,
    heldAt: dated ? null : occurredAt,
    source: given ? 'given' : source === 'none' || dated ? 'none' : 'gps',
    plot: plot && { id: plot.id },
  };
}

async function sendBag(local: Stores, { key: id, farmId }: Draft, bag: FirstFind) {
  const dig = digOf(bag);
  if (!dig.success) return;
  const view = await local.readFarm(farmId);
  // A kill may have come between storing its find, or this very dig, and removing the draft.
  const stored = view.table('harvests').get(id) ?? view.table('digs').get(id);
  if (!stored && !local.queue.hasInsertOf(id))
    await local.queue.add([
      { farmId, table: 'digs', op: 'insert', payload: { ...dig.output, id } },
    ]);
  await local.drafts.remove([id]);
}

/** Turns format 1's bags into digs, and its half-typed finds into today's. Safe to repeat. */
export async function upgradeFinds(local: Stores): Promise<void> {
  for (const draft of local.drafts.list()) {
    const { value, kind } = draft;
    if ((kind !== 'bag' && kind !== 'find') || !v.is(firstFind, value)) continue;
    if (kind === 'bag') await sendBag(local, draft, value);
    else await local.drafts.put([{ ...draft, value: findOf(value) }]);
  }
}
