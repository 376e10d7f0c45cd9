import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { MomentField } from '@/components/form/DateFields';
import { TextField } from '@/components/form/TextField';
import type { useFormValues } from '@/components/form/useFormValues';
import { useT } from '@/core/i18n';
import { addDays, dayOf, instantAt, timeOf } from '@/domain/calendar';
import { PlotField, useDayLabel } from '@/features/farm-parts';
import { useFarm, useToday } from '@/stores/farm';

import { inputName, type ActivityFormValues } from './formValues';
import { PlotsField } from './PlotsField';
import type { TypeInfo } from './useActivityTypes';
import { ValueField } from './ValueField';

interface Props {
  type: TypeInfo;
  form: ReturnType<typeof useFormValues<ActivityFormValues>>;
  isNew: boolean;
}

export function ActivityFields({ type, form, isNew }: Props) {
  const t = useT();
  const { timeZone } = useFarm();
  const today = useToday();
  const dayLabel = useDayLabel();
  const { occurredAt, plotIds } = form.values;
  const fields = type.fields.filter(
    ({ key, retired }) => !retired || inputName(key) in form.values,
  );
  return (
    <>
      {fields.map((field, index) => (
        <ValueField
          key={field.key}
          typeId={type.id}
          field={field}
          label={field.label}
          optional={!field.required && !type.anyOf?.keys.includes(field.key)}
          autoFocus={isNew && index === 0}
          {...form.field(inputName(field.key))}
          value={form.values[inputName(field.key)] ?? ''}
        />
      ))}
      {isNew ? (
        <PlotsField {...form.field('plotIds')} />
      ) : (
        <PlotField
          value={plotIds[0] ?? null}
          onChange={(id) => form.change({ plotIds: id ? [id] : [] })}
        />
      )}
      <View className="gap-1">
        <MomentField timeZone={timeZone} {...form.field('occurredAt')} />
        <View className="flex-row gap-2">
          {[today, addDays(today, -1)].map((day) => (
            <Chip
              key={day}
              label={dayLabel(day)}
              selected={day === dayOf(occurredAt, timeZone)}
              onPress={() =>
                form.change({ occurredAt: instantAt(day, timeOf(occurredAt, timeZone), timeZone) })
              }
            />
          ))}
        </View>
      </View>
      <TextField label={t('common.notes')} optional multiline {...form.field('notes')} />
    </>
  );
}
