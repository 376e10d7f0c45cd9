import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { EmptyState, Loading } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import type { FarmView } from '@/db/farmView';
import { TABLES, type AnyRow } from '@/domain/rows';
import { useFarm } from '@/stores/farm';
import { useFarmStatus } from '@/stores/rows';
import { useLive } from '@/stores/useLive';

import { DeletedRow, type Deleted } from './DeletedRow';

const CONTENT = { flexGrow: 1, paddingTop: 16, paddingBottom: 64 };

/** The deleted rows of every table, newest first, worked out again only when a table changes. */
function watchDeleted(view: FarmView) {
  const tables = TABLES.map((table) => ({ table, rows: view.table(table) }));
  let seen: unknown[] = [];
  let deleted: Deleted[] = [];
  return {
    subscribe(listener: () => void) {
      const stops = tables.map(({ rows }) => rows.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
    read(this: void) {
      const lists = tables.map(({ rows }) => rows.all());
      if (lists.every((list, index) => list === seen[index])) return deleted;
      seen = lists;
      deleted = tables.flatMap(({ table, rows }) =>
        (rows.all() as unknown as AnyRow[])
          .filter(({ deletedAt, undone }) => deletedAt !== null && !undone)
          .map((row) => ({ table, row })),
      );
      return deleted.sort((a, b) => Number(b.row.deletedAt) - Number(a.row.deletedAt));
    },
  };
}

export function RecentlyDeletedScreen() {
  const t = useT();
  const { view } = useFarm();
  const loading = useFarmStatus() === 'loading';
  const deleted = useMemo(() => watchDeleted(view), [view]);
  return (
    <Screen title={t('history.bin.title')}>
      <FlashList
        data={useLive(deleted, deleted.read)}
        keyExtractor={({ row }) => row.id}
        renderItem={({ item }) => <DeletedRow {...item} />}
        contentContainerStyle={CONTENT}
        ListEmptyComponent={
          loading ? <Loading /> : <EmptyState icon="trash" message={t('history.bin.empty')} />
        }
      />
    </Screen>
  );
}
