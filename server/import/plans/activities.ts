import { dayOf } from '@/domain/calendar';
import { valueProblems, type FieldDefinition, type FieldValues } from '@/domain/fields';
import { remembered } from '@/domain/remembered';
import { treeKey } from '@/domain/trees';

import { RowProblem } from '../outcomes';
import { textOf, wordsOf } from '../table/cells';
import { dateColumn, holdsDates } from '../table/dates';
import type { Grid } from '../table/grid';
import type { Line } from '../table/lines';
import type { Target } from '../table/headings';
import { mostlyNumbers, unitAfter } from '../table/numbers';
import { HARVEST_NAMES, HEADINGS } from '../table/words';
import {
  askForType,
  BUILT_IN,
  fieldReader,
  fieldTarget,
  typeFromHeadings,
  typesOf,
  type Type,
} from './activityFields';
import {
  checked,
  ID_TARGET,
  idFor,
  nameColumn,
  notesWith,
  planLines,
  prepare,
  required,
  type FarmFacts,
  type Planned,
  type Planner,
} from './plan';

/** Past this many, the column is free text. */
const MOST_NEW_TYPES = 20;

const COMMON: Target[] = [
  ID_TARGET,
  { key: 'occurredAt', words: HEADINGS.date, loose: true, accepts: holdsDates },
  { key: 'time', words: HEADINGS.time },
  { key: 'plotId', words: HEADINGS.plot },
  { key: 'tree', words: HEADINGS.tree },
  { key: 'notes', words: [...HEADINGS.notes, ...HEADINGS.description] },
];

/** Of the row's amount, whichever field that is. A treatment has the same column as a field. */
const UNIT: Target = {
  key: 'unit',
  words: HEADINGS.unit,
  group: 'unit',
  accepts: (cells) => !mostlyNumbers(cells),
};

const TYPES_WITH_KINDS = BUILT_IN.filter(({ handle }) =>
  ['irrigation', 'pruning', 'treatment'].includes(handle),
);

/** A caller may name a field without its type, or as `values.mm`. */
function spreadChoices(grid: Grid, targets: Target[]): void {
  for (const chosen of [grid.choices.columns, grid.choices.fill, grid.layout.fill]) {
    for (const [name, value] of Object.entries(chosen ?? {})) {
      const field = name.replace(/^values\./, '');
      const meant = targets.filter(({ key }) => key === field || key.endsWith(`.${field}`));
      if (!chosen || meant.length === 0 || meant.some(({ key }) => key === name)) continue;
      delete chosen[name];
      for (const { key } of meant) chosen[key] = value;
    }
  }
}

function plan(grid: Grid, farm: FarmFacts) {
  const today = dayOf(farm.now, farm.timeZone);
  const types = typesOf(farm);
  const typeNamed = remembered((text: string) =>
    types.find(
      ({ id, handle, names }) =>
        text === id ||
        text === handle ||
        names.includes(wordsOf(text)) ||
        // An earlier import's type is known by its id, whatever it has been renamed to.
        id === idFor('activityTypes', wordsOf(text)),
    ),
  );
  /** `Riego por aspersión` is irrigation. */
  const typeBegun = remembered((text: string) =>
    TYPES_WITH_KINDS.find(({ names }) => names.includes(wordsOf(text).split(' ')[0] ?? '')),
  );
  const isHarvest = (text: string) => HARVEST_NAMES.includes(wordsOf(text));
  const typeTarget: Target = {
    key: 'typeId',
    words: HEADINGS.type,
    // `Type` may be that of anything, but `Task` names the work.
    accepts: (cells, heading) =>
      (!HEADINGS.kind.includes(wordsOf(heading)) && !mostlyNumbers(cells)) ||
      cells.map(textOf).some((text) => typeNamed(text) ?? typeBegun(text) ?? isHarvest(text)),
  };
  const { type: wanted = grid.choices.fill?.typeId, columns = {} } = grid.choices;
  const mixed =
    'typeId' in columns ? columns.typeId !== null : grid.candidates(typeTarget).length > 0;
  const only =
    wanted === undefined
      ? mixed
        ? undefined
        : typeFromHeadings(grid, types)
      : typeNamed(String(wanted));
  if (wanted !== undefined && !only) throw askForType(grid, types);
  grid.layout.typeId = only?.id;

  const inPlay = only ? [only] : types;
  const keyOf = (type: Type, { key }: FieldDefinition) => (only ? key : `${type.handle}.${key}`);
  const fieldTargets = inPlay.flatMap((type) =>
    type.fields.map((field) => fieldTarget(type, field, keyOf(type, field))),
  );
  spreadChoices(grid, fieldTargets);
  const unit = fieldTargets.some(({ key }) => key === UNIT.key) ? [] : [UNIT];
  prepare(
    grid,
    [typeTarget, ...COMMON.slice(0, 3), ...fieldTargets, ...unit, ...COMMON.slice(3)],
    'occurredAt',
  );
  if (!grid.has('occurredAt')) throw grid.askForColumn('occurredAt');
  const essentials =
    only?.anyOf?.keys ?? only?.fields.filter((field) => field.required).map(({ key }) => key);
  if (essentials?.[0] && !essentials.some((key) => grid.has(key)))
    throw grid.askForColumn(essentials[0]);

  const dateOf = dateColumn(grid, 'occurredAt', farm);
  const named: Planned[] = [];
  const plotOf = nameColumn(grid, 'plots', farm, named);
  const readers = new Map(
    inPlay.map((type) => [
      type,
      type.fields.map(
        (field) => [field.key, fieldReader(grid, type, field, keyOf(type, field))] as const,
      ),
    ]),
  );

  const newType = remembered((words: string): Type => ({
    id: idFor('activityTypes', words),
    handle: words,
    names: [words],
    fields: [],
  }));

  function typeOf(line: Line): Type {
    const name = textOf(grid.own(line, 'typeId'));
    const type = name ? (typeNamed(name) ?? typeBegun(name)) : required(only ?? null, 'typeId');
    if (type && readers.has(type)) return type;
    if (only || isHarvest(name)) throw new RowProblem({ code: 'otherKind' }, name);
    const made = newType(wordsOf(name));
    if (!named.some(({ id }) => id === made.id)) {
      if (named.filter(({ table }) => table === 'activityTypes').length >= MOST_NEW_TYPES)
        throw new RowProblem({ code: 'unknownType' }, name);
      named.push({
        row: 0,
        table: 'activityTypes',
        id: made.id,
        values: checked('activityTypes', { name, icon: 'shapes' }),
      });
    }
    return made;
  }

  /** The cells that the row's type has no field for, and its own name for the type. */
  function keysLeftOver(line: Line, type: Type): string[] {
    const read = type.fields.map((field) => grid.headingOf(keyOf(type, field)));
    const others = fieldTargets
      .map(({ key }) => key)
      .filter((key) => !read.includes(grid.headingOf(key)));
    const name = grid.text(line, 'typeId');
    return !typeNamed(name) && typeBegun(name) ? ['typeId', ...others] : others;
  }

  const entries = planLines(grid, 'activities', (line) => {
    const type = typeOf(line);
    const moment = required(dateOf(line), 'occurredAt');
    const values: FieldValues = {};
    for (const [key, read] of readers.get(type) ?? []) {
      const value = read(line);
      if (value !== null) values[key] = value;
    }
    for (const field of type.fields) {
      const unit = field.unitField && unitAfter(grid.text(line, keyOf(type, field)));
      if (field.unitField && unit) values[field.unitField] = unit;
    }
    if (type.handle === 'rainfall' && values.mm === 0) throw new RowProblem({ code: 'dryDay' });
    const [problem] = valueProblems(type, values);
    if (problem) throw new RowProblem(problem, values[problem.field ?? '']?.toString());
    const [plot, tree, notes] = [
      plotOf(line),
      grid.text(line, 'tree'),
      notesWith(grid, line, keysLeftOver(line, type)),
    ];
    const said = Object.keys(values).length > 0 ? Object.entries(values).sort() : notes;
    return [
      {
        values: {
          typeId: type.id,
          plotId: plot.id,
          occurredAt: moment.instant,
          values,
          tree,
          notes,
        },
        identity: [type.id, moment.key, plot.identity, treeKey(tree), said],
        notes: [moment.day > today && 'future', moment.isMonth === true && 'byMonth'],
      },
    ];
  });
  return { entries, named, skipped: grid.skipped, layout: grid.layout };
}

export const activityPlanner: Planner = {
  targets: [
    ...COMMON,
    ...BUILT_IN.flatMap((type) => type.fields.map((field) => fieldTarget(type, field))),
  ],
  aliases: { date: 'occurredAt', plot: 'plotId', type: 'typeId' },
  plan,
};
