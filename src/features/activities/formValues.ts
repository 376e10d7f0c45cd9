import * as v from 'valibot';

import type { Format } from '@/core/format';
import type { Translate } from '@/core/i18n';
import { issueText, problemText, typedNumberText } from '@/core/problemText';
import { draftKind } from '@/db/drafts';
import {
  rangeOf,
  valueProblems,
  type FieldDefinition,
  type FieldSet,
  type FieldValues,
} from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import { optionalText } from '@/domain/values';

import { inLitres, type WaterInput } from './water';

/** Prefixed, since a custom field may have any key, `notes` included. */
type InputName = `field:${string}`;
type Inputs = Record<InputName, string>;

export interface ActivityFormValues extends Inputs {
  occurredAt: number;
  plotIds: string[];
  /** With several plots: whether the amounts are shared between them, or are for each. */
  shared: boolean;
  waterInput: WaterInput;
  tree: string;
  notes: string;
  photos: string[] | null;
}

export const ACTIVITY_DRAFT = draftKind<{ typeId?: string; form: ActivityFormValues }>('activity');

export const inputName = (key: string): InputName => `field:${key}`;

export const inputsOf = (values: FieldValues, format: Format): Inputs =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      inputName(key),
      typeof value === 'number' ? format.numberInput(value) : value,
    ]),
  );

/** With several plots, each entry takes its own plot's area and none is typed. */
export const isAsked = ({ perPlot }: FieldDefinition, { plotIds }: ActivityFormValues) =>
  perPlot !== 'area' || plotIds.length < 2;

function lengthText(text: string, limit: number, t: Translate, format: Format) {
  const [issue] = v.safeParse(optionalText(limit), text).issues ?? [];
  return issue && issueText(t, format, issue);
}

/** What was typed as an entry's values, and a message for each input that is at fault. */
export function readForm(type: FieldSet, form: ActivityFormValues, t: Translate, format: Format) {
  const typed: FieldValues = {};
  const errors: Record<string, string | undefined> = {
    tree: lengthText(form.tree, LIMITS.name, t, format),
    notes: lengthText(form.notes, LIMITS.notes, t, format),
  };
  for (const field of type.fields) {
    const name = inputName(field.key);
    const text = form[name]?.trim();
    if (!text || !isAsked(field, form)) continue;
    typed[field.key] = text;
    if (field.kind !== 'number') {
      errors[name] = lengthText(text, LIMITS.shortText, t, format);
      continue;
    }
    const number = format.read(text, field.whole ? 'count' : 'decimal');
    if (number.problem) errors[name] = typedNumberText(t, number);
    else typed[field.key] = number.value;
  }
  for (const { code, field: key = '' } of valueProblems(type, typed)) {
    const field = type.fields.find((candidate) => candidate.key === key);
    const range = field && code === 'outOfRange' && rangeOf(field);
    errors[inputName(code === 'litresOrMinutes' ? form.waterInput : key)] ??= range
      ? t('common.numberRange', { min: format.number(range.min), max: format.number(range.max) })
      : problemText(t, code);
  }
  if ('litres' in typed && 'cubicMetres' in typed)
    errors[inputName('cubicMetres')] ??= t('activities.oneVolume');
  if (form.tree.trim() && form.plotIds.length > 1) errors.tree ??= t('activities.treeInOnePlot');
  return { values: inLitres(type, typed), errors };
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
