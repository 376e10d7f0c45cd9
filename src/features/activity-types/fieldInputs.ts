import { changesKind, keepRetired, totalMethodOf, type CustomField } from '@/domain/fields';

/** A field as it is typed, with one option on each line. */
export interface FieldInput extends Pick<CustomField, 'key' | 'label' | 'kind' | 'total'> {
  unit: string;
  options: string;
}

export const fieldInputsOf = (fields: readonly CustomField[]): FieldInput[] =>
  fields
    .filter(({ retired }) => !retired)
    .map(({ key, label, kind, total, unit = '', options = [] }) => ({
      key,
      label,
      kind,
      // Spelt out, so that it stays when the unit is changed.
      ...(kind === 'number' && { total: total ?? totalMethodOf({ unit }) }),
      unit,
      options: options.join('\n'),
    }));

export function fieldOf({ key, label, kind, total, unit, options }: FieldInput): CustomField {
  const lines = options
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  return {
    key,
    label,
    kind,
    ...(kind === 'number' && unit.trim() && { unit: unit.trim() }),
    ...(kind === 'number' && total && total !== totalMethodOf({ unit: unit.trim() }) && { total }),
    ...(kind === 'choice' && { options: [...new Set(lines)] }),
  };
}

export interface UnitChange {
  before: CustomField;
  after: CustomField;
}

export const unitChanges = (fields: readonly CustomField[], saved: readonly CustomField[]) =>
  fields.flatMap((after): UnitChange[] => {
    const before = saved.find(({ key }) => key === after.key);
    return before?.kind === after.kind && before.unit !== after.unit ? [{ before, after }] : [];
  });

/**
 * The fields to store: those typed, in their order, then the retired ones. A new kind, or one of
 * the `newUnits`, makes a new field, so that 5 cm in an old entry never reads as 5 m.
 */
export function fieldsToSave(
  fields: readonly CustomField[],
  saved: readonly CustomField[],
  newUnits: readonly string[],
  newKey: () => string,
): CustomField[] {
  const isNew = (field: CustomField) =>
    newUnits.includes(field.key) || saved.some((before) => changesKind(before, field));
  const wanted = fields.map((field) => (isNew(field) ? { ...field, key: newKey() } : field));
  return keepRetired(wanted, saved);
}
