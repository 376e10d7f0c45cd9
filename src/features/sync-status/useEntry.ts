import { entryTitle, type Wording } from '@/core/describe';
import { overlay } from '@/db/overlay';
import type { Fields } from '@/domain/edits';
import { BLANK_ROWS, type AnyRow } from '@/domain/rows';
import { useFarm } from '@/stores/farm';
import { useStoredRow } from '@/stores/rows';
import { useWording } from '@/stores/useWording';
import { useWorkspace } from '@/stores/workspace';

import type { QueuedEntry } from './entries';

/** An entry as the server has it and as its user left it, with the words for both. */
export function useEntry({ changes }: QueuedEntry) {
  const farm = useFarm();
  const inFarm = useWording();
  const { queue } = useWorkspace().local;
  const [{ table, payload, named }] = changes;
  const { id } = payload;

  const wording: Wording = {
    ...inFarm,
    // A dog or type that was refused is not in the farm, but its name is still in the queue.
    rowOf: (other, otherId) =>
      inFarm.rowOf(other, otherId) ?? named?.[otherId] ?? queue.forRow(otherId)[0]?.payload,
  };
  const cached = useStoredRow(table, id);
  const isNew = !cached && changes.some(({ op }) => op === 'insert');
  const stored = cached ?? ({ ...BLANK_ROWS[table], ...named?.[id], id } as AnyRow);
  const edits = changes.filter(({ state }) => state !== 'conflict');
  const typed: Fields = overlay(isNew ? undefined : stored, edits, farm.userId) ?? stored;
  return {
    farm,
    wording,
    table,
    id,
    isNew,
    stored,
    typed,
    title: entryTitle(wording, table, typed),
  };
}
