import type { Fields } from '@/domain/edits';
import { changesKind, customFields, keepRetired, type CustomField } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';

import { validated } from '../http/input';
import { Refusal } from '../http/refusal';
import type { Step } from './merge';

// A custom type never loses a field or an option, since entries may already use them.

const fieldsIn = (type: Fields) => (type.fields ?? []) as CustomField[];
const liveIn = (type: Fields) => fieldsIn(type).filter(({ retired }) => !retired).length;

export function wantedFields(stored: Fields, wanted: Fields): CustomField[] {
  const [before, after] = [fieldsIn(stored), fieldsIn(wanted)];
  if (before.some((one) => after.some((other) => changesKind(one, other)))) {
    throw new Refusal(409, 'fieldInUse');
  }
  return keepRetired(after, before);
}

/** Where two members' new fields are too many together, those that came second lose. */
export function limitFields(stored: Fields, steps: Step[]): Step[] {
  const growth = ({ applied, before, after }: Step) =>
    applied ? liveIn(after) - liveIn(before) : 0;
  const freed = steps.reduce((sum, step) => sum - Math.min(0, growth(step)), 0);
  let room = LIMITS.fieldsPerType - liveIn(stored) + freed;
  return steps.map((step) => (growth(step) > 0 && --room < 0 ? { ...step, applied: false } : step));
}

/** The merged fields, with whatever only one side had kept as retired. */
export const fieldsAfter = (merged: Fields, stored: Fields, wanted: Fields) =>
  validated(customFields, [stored, wanted].map(fieldsIn).reduce(keepRetired, fieldsIn(merged)));
