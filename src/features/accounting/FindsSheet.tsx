import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { LONG_LIST } from '@/components/longList';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Day } from '@/domain/calendar';
import type { Harvest } from '@/domain/rows';
import { gramsOf } from '@/domain/totals';
import { useFarm } from '@/stores/farm';
import { useDays } from '@/stores/rows';

const CONTENT = { ...LONG_LIST.contentContainerStyle, padding: 16, paddingTop: 8 };

interface TickProps {
  label: string;
  detail: string;
  checked: boolean | 'mixed';
  disabled: boolean;
  onPress: () => void;
}

function TickRow({ label, detail, checked, disabled, onPress }: TickProps) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2 active:bg-soft"
    >
      <View
        className={`size-6 items-center justify-center rounded-chip border ${checked ? 'border-brand bg-brand' : disabled ? 'border-line bg-soft' : 'border-edge'}`}
      >
        {checked && <Icon name={checked === true ? 'check' : 'minus'} size={18} colour="onbrand" />}
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </Tappable>
  );
}

export interface LinksProps {
  soldOn: Day;
  value: string[];
  onChange: (ids: string[]) => void;
}

/** The days up to the sale, each ticked whole or unfolded to tick single finds. */
export function FindsSheet({
  soldOn,
  value,
  onChange,
  sold,
  onClose,
}: LinksProps & { sold: ReadonlySet<string>; onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useFarm();
  const [unfolded, setUnfolded] = useState<Day>();
  // A sale that was moved to an earlier date still shows the finds that it had.
  const [linkedAtFirst] = useState(() => new Set(value));
  const days = useDays('harvests').filter(
    ({ day, rows }) => day <= soldOn || rows.some(({ id }) => linkedAtFirst.has(id)),
  );
  const linked = new Set(value);

  const isTaken = ({ id }: Harvest) => sold.has(id) && !linked.has(id);

  function dayDetail(finds: readonly Harvest[]) {
    const free = finds.filter((find) => !isTaken(find));
    const count = finds.length - free.length;
    return [
      ...(free.length > 0
        ? [t('common.finds', { count: free.length }), format.grams(gramsOf(free))]
        : []),
      ...(count > 0 ? [t('accounting.soldCount', { count })] : []),
    ].join(' · ');
  }

  function tick(offered: readonly Harvest[]): Omit<TickProps, 'label' | 'detail'> {
    const finds = offered.filter((find) => !isTaken(find));
    const ids = new Set(finds.map(({ id }) => id));
    const count = finds.filter(({ id }) => linked.has(id)).length;
    const all = count > 0 && count === finds.length;
    return {
      disabled: finds.length === 0,
      checked: all || (count > 0 && 'mixed'),
      onPress: () => onChange([...value.filter((id) => !ids.has(id)), ...(all ? [] : ids)]),
    };
  }

  const drawDay = ({ day, rows }: (typeof days)[number]) => (
    <View className="mt-2 overflow-hidden rounded-control border border-line bg-card">
      <View className="flex-row items-center pr-1">
        <TickRow label={format.day(day)} detail={dayDetail(rows)} {...tick(rows)} />
        <IconButton
          icon={day === unfolded ? 'chevron-up' : 'chevron-down'}
          label={t(day === unfolded ? 'accounting.hideFinds' : 'accounting.showFinds', {
            day: format.day(day),
          })}
          onPress={() => setUnfolded(day === unfolded ? undefined : day)}
        />
      </View>
      {day === unfolded &&
        rows.map((find) => (
          <View key={find.id} className="flex-row border-t border-line pl-6">
            <TickRow
              label={`${format.grams(find.weightG)} · ${t(`common.grades.${find.grade ?? 'none'}`)}`}
              detail={[
                format.time(find.occurredAt, timeZone),
                ...(sold.has(find.id) ? [t('accounting.sold')] : []),
              ].join(' · ')}
              {...tick([find])}
            />
          </View>
        ))}
    </View>
  );

  return (
    <Sheet
      title={t('accounting.linked')}
      onClose={onClose}
      dock={<Button label={t('common.done')} onPress={onClose} />}
    >
      <FlashList
        data={days}
        keyExtractor={({ day }) => day}
        {...LONG_LIST}
        contentContainerStyle={CONTENT}
        renderItem={({ item }) => drawDay(item)}
        ListEmptyComponent={<EmptyState icon="truffle" message={t('accounting.noFinds')} />}
      />
    </Sheet>
  );
}
