import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { type FieldDefinition, type FieldSet } from '@/domain/fields';

import { nameKey, wordsOf } from '../table/cells';
import type { Grid } from '../table/grid';
import type { Line } from '../table/lines';
import type { Target } from '../table/headings';
import { numberColumn } from '../table/numbers';
import { FIELD_HEADINGS, HEADINGS, TYPE_NAMES, unitOf, UNITS, type Units } from '../table/words';
import { type FarmFacts } from './plan';

// Each type of activity, and how its fields are found and read in a table.

export interface Type extends FieldSet {
  id: string;
  /** A built-in type's key, or a custom type's id. */
  handle: string;
  names: string[];
}

/** What weather services write for rain too slight to measure. */
const TRACE = /^(ip|tr?|trace|traces)$/i;

export const BUILT_IN: Type[] = BUILT_IN_TYPES.map((type) => ({
  ...type,
  handle: type.key,
  names: TYPE_NAMES[type.key] ?? [],
}));

/** The farm's own types come first, as their names mean what the farm says. */
export const typesOf = ({ activityTypes }: FarmFacts): Type[] => [
  ...activityTypes.map((type) => ({ ...type, handle: type.id, names: [wordsOf(type.name)] })),
  ...BUILT_IN,
];

function unitsOf(type: Type, { key, unit }: FieldDefinition): Units | undefined {
  const convertible = BUILT_IN.includes(type) ? (UNITS as Record<string, Units>)[key] : undefined;
  return convertible ?? (unit ? { [wordsOf(unit)]: 1 } : undefined);
}

export function fieldTarget(type: Type, field: FieldDefinition, key = field.key): Target {
  const isBuiltIn = BUILT_IN.includes(type);
  const label = wordsOf(field.label);
  const labels = isBuiltIn
    ? (FIELD_HEADINGS[field.label] ?? [label])
    : [label, wordsOf(`${label} ${field.unit ?? ''}`)];
  // The app's export heads them `Planting: Trees`.
  const prefixed = type.names.flatMap((name) => labels.map((words) => `${name} ${words}`));
  const onlyNumber = field.kind === 'number' && field.required ? HEADINGS.quantity : [];
  return {
    key,
    words: [...prefixed, ...labels, ...onlyNumber],
    units: unitsOf(type, field),
    loose: type.handle === 'rainfall',
    group: type.id,
  };
}

/** The one type whose essential field has a column, as rain has in a weather station's export. */
export function typeFromHeadings(grid: Grid, types: Type[]): Type {
  const isGiven = (type: Type, field: FieldDefinition) =>
    field.key in { ...grid.choices.columns } ||
    grid.candidates(fieldTarget(type, field)).length > 0;
  const fitting = types.filter((type) =>
    type.fields.some((field) => {
      // Millimetres alone are rain, though watering can be given in them too.
      const essential =
        field.required || (field.key !== 'mm' && type.anyOf?.keys.includes(field.key));
      return (essential || !BUILT_IN.includes(type)) && isGiven(type, field);
    }),
  );
  if (fitting[0] && fitting.length === 1) return fitting[0];
  throw askForType(grid, types);
}

export const askForType = (grid: Grid, types: Type[]) =>
  grid.ask('typeNeeded', {
    choice: 'type',
    answers: types.map(({ handle }) => ({ value: handle })),
  });

export function fieldReader(grid: Grid, type: Type, field: FieldDefinition, key: string) {
  if (field.kind === 'number') {
    const units = unitsOf(type, field);
    const column = numberColumn(grid, key, {
      units,
      anyUnit: field.unitField !== undefined,
      ...(field.whole && { threeDigits: 'thousands' }),
    });
    return (line: Line) =>
      type.handle === 'rainfall' && TRACE.test(grid.text(line, key))
        ? 0
        : column.read(line, unitOf(units ?? {}, wordsOf(grid.text(line, 'unit'))));
  }
  const options = [...(field.options ?? []), ...(field.retiredOptions ?? [])];
  return (line: Line) => {
    const text = grid.text(line, key);
    return options.find((option) => nameKey(option) === nameKey(text)) ?? (text || null);
  };
}
