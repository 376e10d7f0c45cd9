import { useCalendars } from 'expo-localization';
import { View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { NotebookDay } from '@/core/notebook/days';
import type { Day } from '@/domain/calendar';
import { useToday } from '@/stores/farm';

import { monthAround, sameMonth, weeksAround } from './monthGrid';
import { MonthTitle } from './MonthTitle';

/** As expo-localization counts, from 1 for Sunday. */
const MONDAY = 2;
const MARKS = { finds: 'size-1.5 rounded-full', activities: 'h-1 w-2.5' };
const KINDS = ['finds', 'activities'] as const;

interface CellProps {
  day: Day;
  entries: NotebookDay | undefined;
  chosen: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayCell({ day, entries, chosen, isToday, onPress }: CellProps) {
  const t = useT();
  const format = useFormat();
  const marks = KINDS.filter(
    (kind) => entries?.[kind].length || (kind === 'finds' && entries?.spoiled.length),
  );
  const name = [format.day(day, 'long'), ...marks.map((kind) => t(`notebook.calendar.${kind}`))];
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={name.join(', ')}
      onPress={onPress}
      className={`min-h-12 items-center justify-center rounded-chip border active:opacity-70 ${chosen ? 'bg-brand' : ''} ${isToday ? 'border-brand' : 'border-transparent'}`}
    >
      <Text variant={marks.length > 0 ? 'label' : 'secondary'} tone={chosen ? 'onbrand' : 'ink'}>
        {Number(day.slice(8))}
      </Text>
      <View className="h-2 flex-row items-center gap-1">
        {marks.map((kind) => (
          <View key={kind} className={`${MARKS[kind]} ${chosen ? 'bg-onbrand' : 'bg-brand'}`} />
        ))}
      </View>
    </Tappable>
  );
}

interface Props {
  /** What the filters let through, in any month. */
  days: readonly NotebookDay[];
  withToday: boolean;
  chosen: Day;
  onChoose: (day: Day) => void;
}

export function MonthCalendar({ days, withToday, chosen, onChoose }: Props) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [{ firstWeekday }] = useCalendars();
  const weeks = weeksAround(chosen, (firstWeekday ?? MONDAY) - 1);
  const month = format.day(chosen, 'monthAndYear');
  const byDay = new Map(monthAround(chosen, days).map((entries) => [entries.day, entries]));
  return (
    <View className="px-3">
      <MonthTitle days={days} withToday={withToday} chosen={chosen} onChoose={onChoose} />
      <View aria-hidden className="flex-row">
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" numberOfLines={1} className="flex-1 text-center">
            {format.day(day, 'weekday')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={month}>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((day) => (
              <View key={day} className="flex-1">
                {sameMonth(day, chosen) && (
                  <DayCell
                    day={day}
                    entries={byDay.get(day)}
                    chosen={day === chosen}
                    isToday={day === today}
                    onPress={() => onChoose(day)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-center gap-4">
        {KINDS.map((kind) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className={`${MARKS[kind]} bg-brand`} />
            <Text variant="caption">{t(`notebook.calendar.${kind}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
