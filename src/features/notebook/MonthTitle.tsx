import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { OptionSheet } from '@/components/form/OptionSheet';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { NotebookDay } from '@/core/notebook/days';
import type { Day } from '@/domain/calendar';
import { useToday } from '@/stores/farm';

import { addMonths, latestOfEachMonth, sameMonth } from './monthGrid';

interface Props {
  days: readonly NotebookDay[];
  /** Offers this month even if it has no entries. */
  withToday: boolean;
  chosen: Day;
  onChoose: (day: Day) => void;
}

/** Steps a month at a time, or jumps to any month that has entries. */
export function MonthTitle({ days, withToday, chosen, onChoose }: Props) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [targets, setTargets] = useState<Day[] | null>(null);
  const monthName = (day: Day) => format.day(day, 'monthAndYear');
  const label = t('notebook.calendar.month');
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        repeats
        icon="chevron-left"
        label={t('notebook.calendar.earlier')}
        onPress={() => onChoose(addMonths(chosen, -1))}
      />
      <Tappable
        role="button"
        aria-label={t('common.labelled', { label, value: monthName(chosen) })}
        onPress={() =>
          setTargets(
            latestOfEachMonth([
              ...(withToday ? [today] : []),
              chosen,
              ...days.map(({ day }) => day),
            ]),
          )
        }
        className="min-h-12 shrink flex-row items-center gap-1 rounded-control px-3 active:bg-soft"
      >
        <Text variant="title" aria-live="polite" className="shrink">
          {monthName(chosen)}
        </Text>
        <Icon name="chevron-down" size={18} colour="muted" />
      </Tappable>
      <IconButton
        repeats
        icon="chevron-right"
        label={t('notebook.calendar.later')}
        onPress={() => onChoose(addMonths(chosen, 1))}
      />
      {targets && (
        <OptionSheet
          title={label}
          options={targets.map((day) => ({ value: day, label: monthName(day) }))}
          chosen={targets.filter((day) => sameMonth(day, chosen))}
          onClose={() => setTargets(null)}
          onPick={(day) => {
            setTargets(null);
            onChoose(day);
          }}
        />
      )}
    </View>
  );
}
