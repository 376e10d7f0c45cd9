import type { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import type { FieldDefinition, FieldSet, FieldValues } from '@/domain/fields';

import type { Format } from './format';
import type { Translate } from './i18n';

export const translatedType = (type: (typeof BUILT_IN_TYPES)[number], t: Translate) => ({
  ...type,
  name: t(`activities.builtIn.${type.key}`),
  fields: type.fields.map((field) => ({ ...field, label: t(`activities.fields.${field.label}`) })),
});

export interface DescribedValue {
  key: string;
  label: string;
  /** To stand beside the label. */
  text: string;
  /** To stand alone. */
  chip: string;
}

/** An entry's values in the order of its fields, retired ones included. */
export function describeValues(
  { fields }: FieldSet,
  values: FieldValues,
  t: Translate,
  format: Format,
): DescribedValue[] {
  const filled = fields.filter(({ key }) => values[key] !== undefined);
  const unitOf = ({ unit, unitField }: FieldDefinition) => (unitField ? values[unitField] : unit);

  function describe(field: FieldDefinition): DescribedValue {
    const { key, label, counts } = field;
    const value = values[key] ?? '';
    if (typeof value === 'string') return { key, label, text: value, chip: value };
    const unit = unitOf(field);
    const text = unit ? `${format.number(value)} ${unit}` : format.number(value);
    if (counts) return { key, label, text, chip: t(`activities.${counts}`, { count: value }) };
    // A lowest and a highest temperature cannot be told apart by their unit.
    const unitSaysIt = unit && filled.every((other) => other === field || unitOf(other) !== unit);
    const chip = unitSaysIt ? text : t('common.labelled', { label, value: text });
    return { key, label, text, chip };
  }

  return filled
    .filter(({ key }) => !filled.some(({ unitField }) => unitField === key))
    .map(describe);
}
