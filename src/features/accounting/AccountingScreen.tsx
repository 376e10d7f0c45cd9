import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { Group, GroupRow } from '@/components/Group';
import { LONG_LIST } from '@/components/longList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { isWithin } from '@/domain/calendar';
import { manages } from '@/domain/roles';
import type { Transaction } from '@/domain/rows';
import { Allowed, IncompleteNotice, SeasonStepper, useDayLabel } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useFarmStatus, useIsUnsent, useRow, useRows } from '@/stores/rows';

import { useSeasonOfAccounts } from './useSeasonOfAccounts';

const CONTENT = { ...LONG_LIST.contentContainerStyle, padding: 16, paddingTop: 0 };

const centsOf = (rows: readonly Transaction[], kind: Transaction['kind']) =>
  rows.reduce((sum, row) => sum + (row.kind === kind ? row.amountCents : 0), 0);

function TransactionRow({ row }: { row: Transaction }) {
  const t = useT();
  const format = useFormat();
  const dayLabel = useDayLabel();
  const { currency } = useFarm();
  const income = row.kind === 'income';
  const count = row.harvestIds?.length;
  return (
    <EntryRow
      icon={income ? 'trending-up' : 'trending-down'}
      iconColour={income ? 'brand' : 'danger'}
      title={row.category}
      aside={dayLabel(row.date, 'short')}
      chips={[
        format.money(income ? row.amountCents : -row.amountCents, currency),
        useRow('plots', row.plotId)?.name,
        count ? t('common.finds', { count }) : null,
      ]}
      notes={row.description}
      unsent={useIsUnsent(row.id)}
      onPress={() => router.push(`/accounting/${row.id}/edit`)}
    />
  );
}

export function AccountingScreen() {
  const t = useT();
  const format = useFormat();
  const { role, currency } = useFarm();
  const loading = useFarmStatus() === 'loading';
  const all = useRows('transactions');
  const season = useSeasonOfAccounts(all);
  const rows = all
    .filter(({ date }) => isWithin(date, season.range))
    .sort((a, b) => b.date.localeCompare(a.date) || b.updatedAt - a.updatedAt);
  const [income, expenses] = [centsOf(rows, 'income'), centsOf(rows, 'expense')];
  return (
    <Allowed when={manages(role)} title={t('accounting.title')}>
      <Screen
        title={t('accounting.title')}
        dock={
          <Button
            icon="plus"
            label={t('accounting.add')}
            onPress={() => router.push('/accounting/new')}
          />
        }
      >
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          {...LONG_LIST}
          contentContainerStyle={CONTENT}
          renderItem={({ item }) => (
            <View className="pt-2">
              <TransactionRow row={item} />
            </View>
          )}
          ListEmptyComponent={
            loading ? <Loading /> : <EmptyState icon="wallet" message={t('accounting.empty')} />
          }
          ListHeaderComponent={
            <View className="gap-2 pb-2">
              <SeasonStepper {...season} />
              <Group>
                <View className="px-4 py-3">
                  <Text variant="label" tone="muted">
                    {t('accounting.balance')}
                  </Text>
                  <Text variant="large" tone={income < expenses ? 'danger' : 'ink'}>
                    {format.money(income - expenses, currency)}
                  </Text>
                </View>
                <GroupRow label={t('accounting.income')} value={format.money(income, currency)} />
                <GroupRow
                  label={t('accounting.expenses')}
                  value={format.money(expenses, currency)}
                />
              </Group>
              <IncompleteNotice />
            </View>
          }
        />
      </Screen>
    </Allowed>
  );
}
