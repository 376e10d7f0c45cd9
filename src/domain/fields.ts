import * as v from 'valibot';

import { LIMITS } from './limits';
import type { Problem, ProblemCode } from './problems';
import { storableText, text } from './values';

export const FIELD_KINDS = ['number', 'text', 'choice'] as const;

export const TOTAL_METHODS = ['sum', 'average'] as const;

const NUMBER_BOUND = 1e12;

const fieldKey = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9][\w-]{0,39}$/),
  v.check((key) => !(key in Object.prototype)),
);
const optionList = (max: number) =>
  v.exactOptional(v.pipe(v.array(text(LIMITS.name)), v.maxLength(max, 'tooMany')));

const customField = v.pipe(
  v.record(v.string(), v.unknown()),
  // Clients may send null or empty text for what they leave out.
  v.transform((field) =>
    Object.fromEntries(Object.entries(field).filter(([, value]) => value != null && value !== '')),
  ),
  v.object({
    key: fieldKey,
    label: text(LIMITS.name),
    kind: v.picklist(FIELD_KINDS),
    unit: v.exactOptional(text(20)),
    total: v.exactOptional(v.picklist(TOTAL_METHODS)),
    options: optionList(LIMITS.options),
    retiredOptions: optionList(LIMITS.optionsEver),
    retired: v.exactOptional(v.boolean()),
  }),
  v.check((field) => field.kind !== 'choice' || Boolean(field.options?.length), 'optionsNeeded'),
);

export type CustomField = v.InferOutput<typeof customField>;

/** One definition drives the form, the chips, validation and export. */
export interface FieldDefinition extends CustomField {
  required?: boolean;
  whole?: boolean;
  min?: number;
  max?: number;
  /** A larger number is allowed, but is questioned. */
  likelyMax?: number;
  /** With several plots: the same on each, as a depth of water is, or else each plot's own area. */
  perPlot?: 'same' | 'area';
  /** The fields that an earlier value of this one brings with it. */
  fills?: readonly string[];
  /** Stands below the plots and the date. */
  secondary?: boolean;
  /** What a whole number counts, so that it can read "40 trees". */
  counts?: 'trees' | 'nests';
  /** The text field in which this number's unit is typed. */
  unitField?: string;
  /** A list of values to offer besides the farm's earlier ones. */
  usual?: 'hostTrees' | 'doseUnits';
}

/** A temperature, a pressure, a share, a rate or a depth. */
const UNIT_OF_A_READING = /[°º%/]|^(ph|cm|ppm|[cm]?bar|[hkm]?pa|grad(os|i)|degr(ee|é)s)$/i;

/** Unless the type says otherwise, a reading does not add up. One without a unit, such as pH, is one. */
export const totalMethodOf = ({
  total,
  unit,
  counts,
}: Pick<FieldDefinition, 'total' | 'unit' | 'counts'>) =>
  total ?? (counts || (unit && !UNIT_OF_A_READING.test(unit)) ? 'sum' : 'average');

export interface FieldSet {
  fields: readonly FieldDefinition[];
  /** At least one of these fields must be filled. */
  anyOf?: { keys: readonly string[]; code: ProblemCode };
}

export const customFields = v.pipe(
  v.array(customField),
  v.maxLength(LIMITS.fieldsEver, 'tooMany'),
  v.check(
    (fields) => fields.filter((field) => !field.retired).length <= LIMITS.fieldsPerType,
    'tooManyFields',
  ),
  v.check(
    (fields) => new Set(fields.map(({ key }) => key)).size === fields.length,
    'repeatedField',
  ),
);

export type FieldValues = Record<string, number | string>;

export const fieldValues = v.pipe(
  v.custom<unknown>((values) => !Array.isArray(values)),
  v.record(
    fieldKey,
    v.nullish(v.union([v.number(), v.pipe(v.string(), v.transform(storableText))])),
  ),
  v.maxEntries(LIMITS.fieldsEver, 'tooMany'),
  v.transform((values) => {
    const filled: FieldValues = {};
    for (const [key, value] of Object.entries(values)) {
      if (value != null && value !== '') filled[key] = value;
    }
    return filled;
  }),
);

const everyOption = (field: CustomField) => [
  ...(field.options ?? []),
  ...(field.retiredOptions ?? []),
];

function valueProblem(field: FieldDefinition, value: unknown): ProblemCode | null {
  if (value === undefined) return field.required ? 'required' : null;
  if (field.kind === 'number') {
    if (typeof value !== 'number') return 'notANumber';
    if (field.whole && !Number.isInteger(value)) return 'wholeNumber';
    const { min, max } = rangeOf(field);
    return value >= min && value <= max ? null : 'outOfRange';
  }
  if (typeof value !== 'string') return 'invalid';
  if (field.kind === 'choice') return everyOption(field).includes(value) ? null : 'unknownOption';
  return value.length > LIMITS.shortText ? 'tooLong' : null;
}

export const rangeOf = ({ min = -NUMBER_BOUND, max = NUMBER_BOUND }: FieldDefinition) => ({
  min,
  max,
});

/** Retired fields and options stay valid, for entries made before a phone heard of the change. */
export function valueProblems({ fields, anyOf }: FieldSet, values: FieldValues): Problem[] {
  const problems: Problem[] = Object.keys(values)
    .filter((key) => !fields.some((field) => field.key === key))
    .map((field) => ({ code: 'unknownField', field }));
  for (const field of fields) {
    const code = valueProblem(field, values[field.key]);
    if (code) problems.push({ code, field: field.key });
  }
  if (anyOf?.keys.every((key) => values[key] === undefined)) {
    problems.push({ code: anyOf.code, field: anyOf.keys[0] ?? '' });
  }
  return problems;
}

export const changesKind = (before: CustomField, after: CustomField): boolean =>
  before.key === after.key && before.kind !== after.kind;

/** `wanted`, with every field and option that only `earlier` has kept as retired. */
export function keepRetired(
  wanted: readonly CustomField[],
  earlier: readonly CustomField[],
): CustomField[] {
  const kept = wanted.map((field) => {
    const before = earlier.find(({ key }) => key === field.key);
    if (!before || field.kind !== 'choice') return field;
    const { retiredOptions = [], ...rest } = field;
    const retired = [...new Set([...retiredOptions, ...everyOption(before)])].filter(
      (option) => !field.options?.includes(option),
    );
    return retired.length > 0 ? { ...rest, retiredOptions: retired } : rest;
  });
  const dropped = earlier.filter((field) => !wanted.some(({ key }) => key === field.key));
  return [...kept, ...dropped.map((field) => ({ ...field, retired: true }))];
}
