import equal from 'fast-deep-equal';
import { useState } from 'react';

export type FieldErrors = Partial<Record<string, string | undefined>>;

/** A form's values and error messages. Changing a field clears its error. */
export function useFormValues<Values extends object>(initial: Values | (() => Values)) {
  const [opened] = useState(initial);
  const [values, setValues] = useState(opened);
  const [errors, setErrors] = useState<FieldErrors>({});

  function change(changes: Partial<Values>) {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))),
    );
  }

  return {
    values,
    change,
    changed: !equal(values, opened),
    errors,
    setErrors,
    /** Spread into a field: `<TextField label={…} {...form.field('name')} />`. */
    field: <Name extends keyof Values & string>(name: Name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value: Values[Name]) => change({ [name]: value } as unknown as Partial<Values>),
    }),
  };
}
