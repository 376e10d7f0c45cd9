import { useState, useSyncExternalStore } from 'react';

import { createRepository, type Editing, type Repository } from '@/db/repository';
import type { LargeTable, Row, Table } from '@/domain/rows';

import { useFarm } from './farm';
import { useLive } from './useLive';
import { useWorkspace } from './workspace';

// The open farm's rows, unsent changes included. Every value is immutable, and keeps its
// identity until it changes.

/** A large table is read by day or by id, never as one long list. */
type SmallTable = Exclude<Table, LargeTable>;

const useTable = <T extends Table>(table: T) => useFarm().view.table(table);

/** Without deleted rows, in no set order. */
export function useRows<T extends SmallTable>(table: T) {
  const rows = useTable(table);
  return useLive(rows, rows.live);
}

/** With deleted rows, whose names old entries still show. */
export function useRowsById<T extends SmallTable>(table: T) {
  const rows = useTable(table);
  return useLive(rows, rows.byId);
}

/** Newest day first. A day keeps its identity until one of its rows changes. */
export function useDays<T extends LargeTable>(table: T) {
  const rows = useTable(table);
  return useLive(rows, rows.days);
}

/** Even if deleted. */
export function useRow<T extends Table>(table: T, id: string | null | undefined) {
  const rows = useTable(table);
  return useLive(rows, (): Row<T> | undefined => (id ? rows.get(id) : undefined));
}

/** As the server last gave it, without unsent changes. */
export function useStoredRow(table: Table, id: string) {
  const rows = useTable(table);
  return useLive(rows, () => rows.getCached(id));
}

export function useFarmStatus() {
  const { view } = useFarm();
  return useLive(view, view.status);
}

/** Whether any of these rows has a change that the server has not taken yet. */
export function useIsUnsent(rows: readonly { id: string }[]): boolean {
  const { queue } = useWorkspace().local;
  // Not `useLive`: every row of a list would be drawn again whenever its screen is covered.
  return useSyncExternalStore(queue.subscribe, () =>
    rows.some(({ id }) =>
      queue.forRow(id).some((change) => change.state === 'waiting' && !queue.answerTo(change)),
    ),
  );
}

export function useRepository<T extends Table>(table: T): Repository<T> {
  return createRepository(useWorkspace().local, useFarm().view, table);
}

/**
 * The entry as it was when the form opened, so that saving sends only the user's own edits.
 * None if it was deleted by then.
 */
export function useEditing<T extends Table>(table: T, id: string): Editing<T> | undefined {
  const repository = useRepository(table);
  const [opened, setOpened] = useState(() => repository.edit(id));
  // Opened by a link, the form may be there before its row has been read.
  const row = useRow(table, id);
  if (!opened && row) setOpened(repository.edit(id));
  return opened?.row.deletedAt === null ? opened : undefined;
}
