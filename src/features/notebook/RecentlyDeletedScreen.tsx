import { FlashList } from '@shopify/flash-list';

import { EmptyState, Loading } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { useFarm } from '@/stores/farm';
import { useFarmStatus } from '@/stores/rows';
import { useLive } from '@/stores/useLive';

import { DeletedActivityRow, DeletedFindRow } from './DeletedRow';

const CONTENT = { flexGrow: 1, paddingTop: 16, paddingBottom: 64 };

function useDeleted<T extends 'harvests' | 'activities'>(table: T) {
  const rows = useFarm().view.table(table);
  return useLive(rows, rows.all).filter(({ deletedAt }) => deletedAt !== null);
}

export function RecentlyDeletedScreen() {
  const t = useT();
  const loading = useFarmStatus() === 'loading';
  const entries = [...useDeleted('harvests'), ...useDeleted('activities')].sort(
    (a, b) => Number(b.deletedAt) - Number(a.deletedAt),
  );
  return (
    <Screen title={t('notebook.deleted.title')}>
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'typeId' in item ? <DeletedActivityRow activity={item} /> : <DeletedFindRow find={item} />
        }
        contentContainerStyle={CONTENT}
        ListEmptyComponent={
          loading ? <Loading /> : <EmptyState icon="trash" message={t('notebook.deleted.empty')} />
        }
      />
    </Screen>
  );
}
