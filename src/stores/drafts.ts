import type { Draft, DraftKind } from '@/db/drafts';
import { TABLES } from '@/domain/rows';

import { useFarm } from './farm';
import { useLive } from './useLive';
import { useWorkspace } from './workspace';

export interface DraftShelf<Value> {
  /** Leaves out a draft whose entry was saved just before the app was killed. */
  read(): Draft<Value>[];
  put(key: string, value: Value): Promise<void>;
  remove(...keys: string[]): Promise<void>;
}

/** The open farm's drafts of one kind. Using it causes no render. */
export function useDraftShelf<Value>(kind: DraftKind<Value>): DraftShelf<Value> {
  const { drafts, queue } = useWorkspace().notebook;
  const { id: farmId, view } = useFarm();
  const isSaved = (id: string) =>
    queue.hasInsertOf(id) || TABLES.some((table) => view.table(table).get(id));
  return {
    read: () =>
      drafts
        .list()
        .filter((draft) => kind.owns(draft))
        .filter((draft) => draft.farmId === farmId && !isSaved(draft.key)),
    put: (key, value) => drafts.put([{ key, farmId, kind: kind.name, value }]),
    remove: (...keys) => drafts.remove(keys),
  };
}

/** How many drafts of a kind there are, kept up to date. */
export function useDraftCount<Value>(kind: DraftKind<Value>): number {
  const shelf = useDraftShelf(kind);
  return useLive(useWorkspace().notebook.drafts, () => shelf.read().length);
}
