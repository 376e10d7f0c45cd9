import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { MomentField } from '@/components/form/DateFields';
import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { addDays, dayOf, instantAt, timeOf } from '@/domain/calendar';
import { useDayLabel } from '@/parts/farm';
import { useFarm, useToday } from '@/stores/farm';

interface Props {
  value: number;
  onChange: (instant: number) => void;
}

export function WhenField({ value, onChange }: Props) {
  const t = useT();
  const { timeZone } = useFarm();
  const today = useToday();
  const dayLabel = useDayLabel();
  const chosen = dayOf(value, timeZone);
  return (
    <View className="gap-1">
      <MomentField timeZone={timeZone} value={value} onChange={onChange} />
      <View className="flex-row gap-2">
        {[today, addDays(today, -1)].map((day) => (
          <Chip
            key={day}
            label={dayLabel(day)}
            selected={day === chosen}
            onPress={() => onChange(instantAt(day, timeOf(value, timeZone), timeZone))}
          />
        ))}
      </View>
      <Notice tone="warning" message={chosen > today && t('activities.future')} />
    </View>
  );
}
