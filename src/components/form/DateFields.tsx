import { View } from 'react-native';

import { useT } from '@/core/i18n';
import { dayOf, instantAt, isDay, timeOf, type Day } from '@/domain/calendar';

import { IconButton } from '../Button';
import { ClockInput } from './ClockInput';
import { Field, type FieldProps } from './Field';

interface DayProps extends FieldProps {
  value: Day | null;
  /** Null only from an optional field. */
  onChange: (day: Day | null) => void;
}

export function DayField({ value, onChange, ...field }: DayProps) {
  const t = useT();
  const clear = field.optional ? () => onChange(null) : undefined;
  return (
    <Field {...field}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <ClockInput
            mode="date"
            label={field.label}
            value={value}
            onChange={(day) => isDay(day) && onChange(day)}
            onClear={clear}
          />
        </View>
        {clear && value && <IconButton icon="x" label={t('common.clear')} onPress={clear} />}
      </View>
    </Field>
  );
}

interface MomentProps {
  value: number;
  timeZone: string;
  onChange: (instant: number) => void;
}

/** A date and a time on the farm's clock. */
export function MomentField({ value, timeZone, onChange }: MomentProps) {
  const t = useT();
  const [day, time] = [dayOf(value, timeZone), timeOf(value, timeZone)];
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow basis-[170px] web:basis-auto">
        <DayField
          label={t('common.date')}
          value={day}
          onChange={(picked) => picked && onChange(instantAt(picked, time, timeZone))}
        />
      </View>
      <View className="grow basis-[140px] web:basis-auto">
        <Field label={t('common.time')}>
          <ClockInput
            mode="time"
            label={t('common.time')}
            value={time}
            onChange={(picked) => onChange(instantAt(day, picked, timeZone))}
          />
        </Field>
      </View>
    </View>
  );
}
