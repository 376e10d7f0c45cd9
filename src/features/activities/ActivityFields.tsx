import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { PlotField } from '@/parts/farm';

import { inputName } from './formValues';
import { PlotsField } from './PlotsField';
import type { TypeInfo } from './useActivityTypes';
import type { ActivityForm, Fault } from './useCheckedForm';
import { ValueField } from './ValueField';
import { WhenField } from './WhenField';

interface Props {
  type: TypeInfo;
  form: ActivityForm;
  fault: Fault | null;
  isNew: boolean;
}

export function ActivityFields({ type, form, fault, isNew }: Props) {
  const t = useT();
  const fields = type.fields.filter(
    ({ key, retired }) => !retired || inputName(key) in form.values,
  );
  const eitherOr = type.anyOf?.keys ?? [];
  const textOf = (key: string) => form.values[inputName(key)] ?? '';

  // An input at fault is mounted anew with the focus, which scrolls it into view.
  const keyOf = (input: string) => (input === fault?.input ? `${input} ${fault.attempt}` : input);
  const focused = fault?.input ?? (isNew && fields[0] && inputName(fields[0].key));

  function changeValue(key: string, text: string) {
    form.change({ [inputName(key)]: text });
    // "Give litres, minutes or both" stands under the first, and typing in either answers it.
    const [first] = eitherOr;
    if (first && first !== key && eitherOr.includes(key) && !textOf(first).trim())
      form.change({ [inputName(first)]: '' });
  }

  return (
    <>
      {fields.map((field) => (
        <ValueField
          key={keyOf(inputName(field.key))}
          typeId={type.id}
          field={field}
          label={field.label}
          optional={!field.required && !eitherOr.includes(field.key)}
          autoFocus={focused === inputName(field.key)}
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
      <TextField
        key={keyOf('notes')}
        autoFocus={focused === 'notes'}
        label={t('common.notes')}
        optional
        multiline
        {...form.field('notes')}
      />
    </>
  );
}
