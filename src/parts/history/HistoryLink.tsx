import { router } from 'expo-router';

import { Group, GroupRow } from '@/components/Group';
import { useT } from '@/core/i18n';
import type { Table } from '@/domain/rows';

export const openHistory = (table: Table, id: string): void =>
  router.push({ pathname: '/history', params: { table, id } });

/** For an entry whose only page is its form. */
export function HistoryLink({ table, id }: { table: Table; id: string | undefined }) {
  const t = useT();
  if (!id) return null;
  return (
    <Group>
      <GroupRow icon="clock" label={t('history.title')} onPress={() => openHistory(table, id)} />
    </Group>
  );
}
