import { changesMeaning, keepRetired, type CustomField } from '@/domain/fields';

/** A field as it is typed, with one option on each line. */
export interface FieldInput extends Pick<CustomField, 'key' | 'label' | 'kind'> {
  unit: string;
  options: string;
}

export const fieldInputsOf = (fields: readonly CustomField[]): FieldInput[] =>
  fields
    .filter(({ retired }) => !retired)
    .map(({ key, label, kind, unit = '', options = [] }) => ({
      key,
      label,
      kind,
      unit,
      options: options.join('\n'),
    }));

function fieldOf({ key, label, kind, unit, options }: FieldInput): CustomField {
  const lines = options
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  return {
    key,
    label,
    kind,
    ...(kind === 'number' && unit.trim() && { unit: unit.trim() }),
    ...(kind === 'choice' && { options: [...new Set(lines)] }),
  };
}

/**
 * The fields to store: those typed, in their order, then the retired ones.
 * A new kind or unit makes a new field, so that 5 cm in an old entry never reads as 5 m.
 */
export function fieldsToSave(
  inputs: readonly FieldInput[],
  saved: readonly CustomField[],
  newKey: () => string,
): CustomField[] {
  const wanted = inputs
    .map(fieldOf)
    .map((field) =>
      saved.some((before) => changesMeaning(before, field)) ? { ...field, key: newKey() } : field,
    );
  return keepRetired(wanted, saved);
}
