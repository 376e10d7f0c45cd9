import { View } from 'react-native';

import { Group } from '@/components/Group';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { plotName } from '@/core/notebook/vocabulary';
import { balanceOf } from '@/domain/accounts';
import type { Transaction } from '@/domain/rows';
import { groupBy } from '@/domain/totals';
import { useFarm } from '@/stores/farm';
import { useRowsById } from '@/stores/rows';

import { categoriesOf, centsOf } from './categories';

function Line({
  name,
  cents,
  variant,
}: {
  name: string;
  cents: number;
  variant: 'strong' | 'secondary';
}) {
  const format = useFormat();
  const { currency } = useFarm();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant={variant} className="max-w-full">
        {name}
      </Text>
      <Text variant={variant}>{format.money(cents, currency)}</Text>
    </View>
  );
}

function Side({ name, rows }: { name: string; rows: readonly Transaction[] }) {
  return (
    <View role="group" aria-label={name} className="gap-1 px-4 py-3">
      <Line variant="strong" name={name} cents={centsOf(rows)} />
      {categoriesOf(rows).map((category) => (
        <Line key={category.name} variant="secondary" {...category} />
      ))}
    </View>
  );
}

export function Totals({ rows }: { rows: readonly Transaction[] }) {
  const t = useT();
  const format = useFormat();
  const { currency } = useFarm();
  const income = rows.filter(({ kind }) => kind === 'income');
  const expenses = rows.filter(({ kind }) => kind === 'expense');
  const { balance } = balanceOf(rows);
  const plots = useRowsById('plots');
  const byPlot = [...groupBy(rows, ({ plotId }) => plots.get(plotId ?? ''))]
    .map(([plot, own]) => ({
      id: plot?.id ?? '',
      name: plot ? plotName(t, plot) : t('common.noPlot'),
      cents: balanceOf(own).balance,
    }))
    .sort((a, b) => b.cents - a.cents);
  return (
    <Group>
      <View className="px-4 py-3">
        <Text variant="label" tone="muted">
          {t('accounting.balance')}
        </Text>
        <Text variant="large" tone={balance < 0 ? 'danger' : 'ink'}>
          {format.money(balance, currency)}
        </Text>
      </View>
      <Side name={t('accounting.income')} rows={income} />
      <Side name={t('accounting.expenses')} rows={expenses} />
      {byPlot.some(({ id }) => id) && (
        <View role="group" aria-label={t('accounting.byPlot')} className="gap-1 px-4 py-3">
          <Text variant="strong">{t('accounting.byPlot')}</Text>
          {byPlot.map(({ id, ...line }) => (
            <Line key={id} variant="secondary" {...line} />
          ))}
        </View>
      )}
    </Group>
  );
}
