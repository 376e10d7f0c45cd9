import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { LONG_LIST } from '@/components/longList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { centsPerKilogram, findsSoldBy } from '@/domain/accounts';
import { isWithin } from '@/domain/calendar';
import { manages } from '@/domain/roles';
import type { Transaction } from '@/domain/rows';
import { Allowed, DatesFilter, IncompleteNotice, SeasonStepper, useDayLabel } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useFarmStatus, useIsUnsent, useRow, useRows } from '@/stores/rows';

import { Totals } from './Totals';
import { useDatesOfAccounts } from './useDatesOfAccounts';
import { useLinkedFinds } from './useLinkedFinds';

const CONTENT = { ...LONG_LIST.contentContainerStyle, padding: 16, paddingTop: 0 };

function TransactionRow({ row }: { row: Transaction }) {
  const t = useT();
  const format = useFormat();
  const dayLabel = useDayLabel();
  const { currency } = useFarm();
  const income = row.kind === 'income';
  const { count, deleted } = useLinkedFinds(findsSoldBy(row));
  const price =
    row.weightG &&
    `${format.grams(row.weightG)} · ${format.money(centsPerKilogram(row.amountCents, row.weightG), currency)}/kg`;
  return (
    <EntryRow
      icon={income ? 'trending-up' : 'trending-down'}
      iconColour={income ? 'brand' : 'danger'}
      title={row.buyer ? `${row.category} · ${row.buyer}` : row.category}
      aside={dayLabel(row.date, 'short')}
      chips={[
        format.money(income ? row.amountCents : -row.amountCents, currency),
        price || null,
        useRow('plots', row.plotId)?.name,
        count ? t('common.finds', { count }) : null,
      ]}
      notes={row.description}
      unsent={useIsUnsent([row])}
      edited={row.editedAt !== null}
      onPress={() => router.push(`/accounting/${row.id}/edit`)}
    >
      {deleted > 0 && (
        <Text variant="secondary" tone="warning">
          {t('accounting.deletedFinds', { count: deleted })}
        </Text>
      )}
    </EntryRow>
  );
}

export function AccountingScreen() {
  const t = useT();
  const { role } = useFarm();
  const loading = useFarmStatus() === 'loading';
  const all = useRows('transactions');
  const { range, season, choose } = useDatesOfAccounts(all);
  const rows = all
    .filter(({ date }) => !range || isWithin(date, range))
    .sort((a, b) => b.date.localeCompare(a.date) || b.updatedAt - a.updatedAt);
  return (
    <Allowed when={manages(role)} title={t('accounting.title')}>
      <Screen
        title={t('accounting.title')}
        actions={
          <IconButton
            icon="download"
            label={t('exporting.title')}
            onPress={() =>
              router.push({ pathname: '/export', params: { what: 'accounts', ...range } })
            }
          />
        }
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
            loading ? (
              <Loading />
            ) : (
              <EmptyState
                icon="wallet"
                message={t(season ? 'accounting.empty' : 'accounting.emptyDates')}
              />
            )
          }
          ListHeaderComponent={
            <View className="gap-2 pb-2">
              {season && <SeasonStepper {...season} />}
              <View className="flex-row">
                <DatesFilter range={range} onChange={choose} />
              </View>
              <Totals rows={rows} />
              <IncompleteNotice />
            </View>
          }
        />
      </Screen>
    </Allowed>
  );
}
