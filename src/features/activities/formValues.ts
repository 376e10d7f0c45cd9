import type { Format } from '@/core/format';
import type { Translate } from '@/core/i18n';
import { problemText, typedNumberText } from '@/core/problemText';
import { draftKind } from '@/db/drafts';
import { rangeOf, valueProblems, type FieldSet, type FieldValues } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import { numberToText, parseNumber } from '@/domain/numbers';

/** Prefixed, since a custom field may have any key, `notes` included. */
type InputName = `field:${string}`;
type Inputs = Record<InputName, string>;

export interface ActivityFormValues extends Inputs {
  occurredAt: number;
  plotIds: string[];
  notes: string;
}

export const ACTIVITY_DRAFT = draftKind<{
  typeId: string;
  sourceId: string | null;
  form: ActivityFormValues;
}>('activity');

export const inputName = (key: string): InputName => `field:${key}`;

export const inputsOf = (values: FieldValues, decimalMark: string): Inputs =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      inputName(key),
      typeof value === 'number' ? numberToText(value, decimalMark) : value,
    ]),
  );

/** What was typed as an entry's values, and a message for each input that is at fault. */
export function readForm(type: FieldSet, form: ActivityFormValues, t: Translate, format: Format) {
  const values: FieldValues = {};
  const errors: Record<string, string | undefined> = {};
  for (const { key, kind, whole } of type.fields) {
    const text = form[inputName(key)]?.trim();
    if (!text) continue;
    values[key] = text;
    if (kind !== 'number') continue;
    const typed = parseNumber(text, whole ? 'count' : 'decimal', format.decimalMark);
    if (typed.problem) errors[inputName(key)] = typedNumberText(t, typed);
    else values[key] = typed.value;
  }
  for (const { code, field: key = '' } of valueProblems(type, values)) {
    const field = type.fields.find((candidate) => candidate.key === key);
    const range = field && code === 'outOfRange' && rangeOf(field);
    errors[inputName(key)] ??= range
      ? t('common.numberRange', { min: format.number(range.min), max: format.number(range.max) })
      : problemText(t, code);
  }
  if (form.notes.trim().length > LIMITS.notes) errors.notes = problemText(t, 'tooLong');
  return { values, errors };
}

/** The values that a new entry may take over: none of a field or option since removed. */
export const stillOffered = ({ fields }: FieldSet, values: FieldValues): FieldValues =>
  Object.fromEntries(
    Object.entries(values).filter(([key, value]) =>
      fields.some(
        (field) =>
          field.key === key && !field.retired && !field.retiredOptions?.includes(String(value)),
      ),
    ),
  );
