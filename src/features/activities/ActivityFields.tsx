import { TextField } from '@/components/form/TextField';
import type { useFormValues } from '@/components/form/useFormValues';
import { useT } from '@/core/i18n';
import { PlotField } from '@/features/farm-parts';

import { inputName, type ActivityFormValues } from './formValues';
import { PlotsField } from './PlotsField';
import type { TypeInfo } from './useActivityTypes';
import { ValueField } from './ValueField';
import { WhenField } from './WhenField';

interface Props {
  type: TypeInfo;
  form: ReturnType<typeof useFormValues<ActivityFormValues>>;
  isNew: boolean;
}

export function ActivityFields({ type, form, isNew }: Props) {
  const t = useT();
  const fields = type.fields.filter(
    ({ key, retired }) => !retired || inputName(key) in form.values,
  );
  const eitherOr = type.anyOf?.keys ?? [];
  const textOf = (key: string) => form.values[inputName(key)] ?? '';

  function changeValue(key: string, text: string) {
    form.change({ [inputName(key)]: text });
    // "Give litres, minutes or both" stands under the first, and typing in either answers it.
    const [first] = eitherOr;
    if (first && first !== key && eitherOr.includes(key) && !textOf(first).trim())
      form.change({ [inputName(first)]: '' });
  }

  return (
    <>
      {fields.map((field, index) => (
        <ValueField
          key={field.key}
          typeId={type.id}
          field={field}
          label={field.label}
          optional={!field.required && !eitherOr.includes(field.key)}
          autoFocus={isNew && index === 0}
          value={textOf(field.key)}
          error={form.errors[inputName(field.key)]}
          onChange={(text) => changeValue(field.key, text)}
        />
      ))}
      {isNew ? (
        <PlotsField {...form.field('plotIds')} />
      ) : (
        <PlotField
          value={form.values.plotIds[0] ?? null}
          onChange={(id) => form.change({ plotIds: id ? [id] : [] })}
        />
      )}
      <WhenField {...form.field('occurredAt')} />
      <TextField label={t('common.notes')} optional multiline {...form.field('notes')} />
    </>
  );
}
