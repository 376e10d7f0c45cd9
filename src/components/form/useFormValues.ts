import equal from 'fast-deep-equal';
import { useState } from 'react';
import * as v from 'valibot';

import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { issueText, typedNumberText } from '@/core/problemText';
import type { NumberKind } from '@/domain/numbers';
import { faultsOf } from '@/domain/problems';

export type FieldErrors = Partial<Record<string, string | undefined>>;

/**
 * A form's values and error messages. Changing a field clears its error.
 * `typed` is laid over the initial values, as if the user had typed it.
 */
export function useFormValues<Values extends object>(
  initial: Values | (() => Values),
  typed?: Partial<Values>,
) {
  const t = useT();
  const format = useFormat();
  const [opened] = useState(initial);
  const [values, setValues] = useState<Values>({ ...opened, ...typed });
  const [errors, setErrors] = useState<FieldErrors>({});

  function change(changes: Partial<Values>) {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))),
    );
  }

  /**
   * The values to store, or null once each field shows what is wrong with it.
   * `numbers` names the inputs that hold a typed number; a blank one is null.
   */
  function check<Schema extends v.GenericSchema>(
    schema: Schema,
    input: object = values,
    numbers: Record<string, NumberKind> = {},
  ): v.InferOutput<Schema> | null {
    const read: Record<string, unknown> = { ...input };
    const found: FieldErrors = {};
    for (const [name, kind] of Object.entries(numbers)) {
      const number = format.read(String(read[name]), kind);
      read[name] = number.problem ? null : number.value;
      if (number.problem && number.problem !== 'required') found[name] = typedNumberText(t, number);
    }
    const result = v.safeParse(schema, read);
    for (const issue of faultsOf(result)) {
      found[v.getDotPath(issue)?.split('.')[0] ?? ''] ??= issueText(t, format, issue);
    }
    setErrors(found);
    return Object.keys(found).length === 0 ? result.output : null;
  }

  return {
    opened,
    values,
    change,
    changed: !equal(values, opened),
    reset() {
      setValues(opened);
      setErrors({});
    },
    errors,
    setErrors,
    check,
    /** Spread into a field: `<TextField label={…} {...form.field('name')} />`. */
    field: <Name extends keyof Values & string>(name: Name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value: Values[Name]) => change({ [name]: value } as unknown as Partial<Values>),
    }),
  };
}
