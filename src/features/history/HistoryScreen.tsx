import { useLocalSearchParams } from 'expo-router';

import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { entryTitle } from '@/core/describe';
import { TABLES, type Table } from '@/domain/rows';
import { Absent } from '@/parts/farm';
import { History } from '@/parts/history';
import { useRow } from '@/stores/rows';
import { useWording } from '@/stores/useWording';

export function HistoryScreen() {
  const wording = useWording();
  const params = useLocalSearchParams<{ table: Table; id: string }>();
  const table = TABLES.find((known) => known === params.table) ?? 'harvests';
  const row = useRow(table, params.id);
  const title = wording.t('history.title');
  if (!row) return <Absent title={title} />;
  return (
    <Screen title={title}>
      <Page>
        <Text variant="strong">{entryTitle(wording, table, { ...row })}</Text>
        <History table={table} id={row.id} bare />
      </Page>
    </Screen>
  );
}
