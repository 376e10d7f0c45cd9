import { useState } from 'react';

import type { useFormValues } from '@/components/form/useFormValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { FieldSet, FieldValues } from '@/domain/fields';

import { inputName, readForm, type ActivityFormValues } from './formValues';

export type ActivityForm = ReturnType<typeof useFormValues<ActivityFormValues>>;

/** The first input at fault in the latest refused save. */
export interface Fault {
  input: string;
  attempt: number;
}

export function useCheckedForm(type: FieldSet, form: ActivityForm) {
  const t = useT();
  const format = useFormat();
  const [fault, setFault] = useState<Fault | null>(null);

  /** The entry's values, or null once the form shows what is wrong with them. */
  function check(): FieldValues | null {
    const { values, errors } = readForm(type, form.values, t, format);
    form.setErrors(errors);
    const inOrder = [...type.fields.map(({ key }) => inputName(key)), ...Object.keys(errors)];
    const input = inOrder.find((name) => errors[name]);
    if (!input) return values;
    setFault({ input, attempt: (fault?.attempt ?? 0) + 1 });
    return null;
  }

  return { check, fault };
}
