import * as v from 'valibot';

import { isDay, type Day } from './calendar';
import type { ProblemCode } from './problems';

const FIRST_INSTANT = Date.UTC(1900, 0, 2);
const LAST_INSTANT = Date.UTC(2199, 11, 30);

/** PostgreSQL stores neither NUL nor half a surrogate pair. */
export function storableText(text: string): string {
  if (!/[\0\uD800-\uDFFF]/.test(text)) return text.trim();
  return text
    .replaceAll('\0', '')
    .replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (unit) =>
      unit.length === 2 ? unit : '\uFFFD',
    )
    .trim();
}

const boundedText = (max: number) =>
  v.pipe(v.string(), v.transform(storableText), v.maxLength(max, 'tooLong'));

export const text = (max: number) => v.pipe(boundedText(max), v.nonEmpty('required'));

/** Left out and null are the same thing, and come out as null. */
export const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);

export const optionalText = (max: number) =>
  orNull(
    v.pipe(
      boundedText(max),
      v.transform((value) => value || null),
    ),
  );

export const numberIn = (min: number, max: number, code: ProblemCode = 'outOfRange') =>
  v.pipe(v.number(), v.minValue(min, code), v.maxValue(max, code));

export const wholeIn = (min: number, max: number, code: ProblemCode = 'outOfRange') =>
  v.pipe(numberIn(min, max, code), v.integer('wholeNumber'));

export const uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());

/** Milliseconds since 1970. */
export const instant = v.pipe(
  v.number('invalidDate'),
  v.minValue(FIRST_INSTANT, 'invalidDate'),
  v.maxValue(LAST_INSTANT, 'invalidDate'),
  v.transform(Math.round),
);

export const day = v.custom<Day>(isDay, 'invalidDate');
