import { useEffect, useEffectEvent } from 'react';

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

function useUnsaved<Value>(kind: DraftKind<Value>) {
  const { queue, drafts: stored } = useWorkspace().local;
  const { id: farmId, view } = useFarm();
  const isSaved = (id: string) =>
    queue.hasInsertOf(id) || TABLES.some((table) => view.table(table).get(id));
  const own = (drafts: readonly Draft[]) =>
    drafts.filter((draft) => kind.owns(draft)).filter((draft) => draft.farmId === farmId);

  // Left in storage, such a draft would come back whenever its entry is not in the cache.
  const sweep = useEffectEvent(() => {
    const saved = own(stored.list())
      .map(({ key }) => key)
      .filter(isSaved);
    if (saved.length > 0) stored.remove(saved).catch(() => undefined);
  });
  useEffect(() => sweep(), []);

  return (drafts: readonly Draft[]) => own(drafts).filter(({ key }) => !isSaved(key));
}

/** The open farm's drafts of one kind. Using it causes no render. */
export function useDraftShelf<Value>(kind: DraftKind<Value>): DraftShelf<Value> {
  const { drafts } = useWorkspace().local;
  const farmId = useFarm().id;
  const unsaved = useUnsaved(kind);
  return {
    read: () => unsaved(drafts.list()),
    put: (key, value) => drafts.put([{ key, farmId, kind: kind.name, value }]),
    remove: (...keys) => drafts.remove(keys),
  };
}

/** The same drafts, kept up to date. */
export function useDrafts<Value>(kind: DraftKind<Value>): Draft<Value>[] {
  const { drafts } = useWorkspace().local;
  return useUnsaved(kind)(useLive(drafts, drafts.list));
}
