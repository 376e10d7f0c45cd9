import { use, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Draft, DraftKind } from '@/db/drafts';
import { TABLES } from '@/domain/rows';

import { FarmContext } from './farm';
import { useLive } from './useLive';
import { useWorkspace } from './workspace';

export interface DraftShelf<Value> {
  /** Leaves out a draft whose entry was saved just before the app was killed. */
  read(): Draft<Value>[];
  put(key: string, value: Value): Promise<void>;
  remove(...keys: string[]): Promise<void>;
}

/** A form outside any farm, such as the one that creates it, keeps its draft under no farm's id. */
const useFarmId = () => use(FarmContext)?.id ?? '';

function useUnsaved<Value>(kind: DraftKind<Value>) {
  const { queue, drafts: stored } = useWorkspace().local;
  const farmId = useFarmId();
  const view = use(FarmContext)?.view;
  const isSaved = (id: string) =>
    queue.hasInsertOf(id) || TABLES.some((table) => view?.table(table).get(id));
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
  const farmId = useFarmId();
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

/**
 * Keeps a form's value on the device while there is one, so that it outlives a kill. It takes the
 * place of the draft that it `replaces`. `failed` says that the device has refused to store it.
 */
export function useKeptDraft<Value>(
  kind: DraftKind<Value>,
  key: string,
  value: Value | null,
  replaces?: string,
) {
  const { drafts } = useWorkspace().local;
  const shelf = useDraftShelf(kind);
  const [failed, setFailed] = useState(false);
  const written = useRef<string>(undefined);
  const replaced = () => (replaces && replaces !== key && drafts.get(replaces) ? [replaces] : []);

  async function discard() {
    const keys = [...(written.current === key || replaces === key ? [key] : []), ...replaced()];
    written.current = undefined;
    if (keys.length > 0) await shelf.remove(...keys);
  }

  async function store(typed: Value) {
    written.current = key;
    await shelf.put(key, typed);
    if (replaced().length > 0) await shelf.remove(...replaced());
  }

  const keep = useEffectEvent(() =>
    (value === null ? discard() : store(value)).then(
      () => setFailed(false),
      () => setFailed(true),
    ),
  );
  const text = JSON.stringify(value);
  useEffect(() => void keep(), [key, text]);

  return { failed: failed && value !== null, discard };
}
