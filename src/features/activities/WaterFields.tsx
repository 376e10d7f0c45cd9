import { View } from 'react-native';

import { Segments } from '@/components/form/Segments';
import { useT } from '@/core/i18n';

import { inputName } from './formValues';
import type { ActivityForm } from './useActivityForm';
import { ValueField } from './ValueField';
import { WATER_INPUTS, type WaterInput } from './water';

interface Props {
  activity: ActivityForm;
  autoFocus: boolean;
}

/** An irrigation's water in the unit chosen, and its minutes. */
export function WaterFields({ activity, autoFocus }: Props) {
  const t = useT();
  const { type, form } = activity;
  const { waterInput } = form.values;
  const textOf = (key: string) => form.values[inputName(key)] ?? '';
  const fieldOf = (wanted: string) => type.fields.find(({ key }) => key === wanted);
  const chosen = fieldOf(waterInput);
  // An imported entry may hold both litres and millimetres.
  const others = type.fields.filter(
    ({ key }) => key === 'minutes' || (key !== waterInput && textOf(key)),
  );

  /** The number stays as it was typed, since the unit is often chosen after it. */
  function choose(next: WaterInput) {
    const moved = { [inputName(waterInput)]: '', [inputName(next)]: textOf(waterInput) };
    form.change({ ...(!textOf(next) && moved), waterInput: next });
  }

  return (
    <>
      <View className="gap-2">
        {chosen && <ValueField activity={activity} field={chosen} autoFocus={autoFocus} />}
        <Segments
          label={t('activities.fields.unit')}
          options={WATER_INPUTS.map((value) => ({ value, label: fieldOf(value)?.unit ?? '' }))}
          value={waterInput}
          onChange={choose}
        />
      </View>
      {others.map((field) => (
        <ValueField key={field.key} activity={activity} field={field} />
      ))}
    </>
  );
}
