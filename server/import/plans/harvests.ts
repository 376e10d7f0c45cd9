import { dayOf, seasonLabel, seasonOf, seasonRange } from '@/domain/calendar';
import { plotAt } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import { remembered } from '@/domain/remembered';
import { HARVEST_FLAGS } from '@/domain/rows';
import { SPECIES, SPECIES_KEYS } from '@/domain/species';
import { treeKey } from '@/domain/trees';

import { RowProblem } from '../outcomes';
import { textOf, wordsOf, type Cell } from '../table/cells';
import { dateColumn, momentOn, holdsDates, seasonIn } from '../table/dates';
import type { Grid, Line } from '../table/grid';
import type { Target } from '../table/headings';
import { median, mostlyNumbers, numberColumn, type NumberColumn } from '../table/numbers';
import {
  FLAG_NAMES,
  GRADE_FILLERS,
  GRADE_NAMES,
  HARVEST_NAMES,
  HEADINGS,
  HOST_TREE,
  meaningOf,
  SPECIES_NAMES,
  UNITS,
} from '../table/words';
import {
  ID_TARGET,
  leaveOutTotals,
  nameColumn,
  planLines,
  required,
  wordColumn,
  type FarmFacts,
  type Planned,
  type Planner,
} from './plan';

const SEASONS_OFFERED = 12;
/** Below this, a typical unlabelled weight is as likely a basket in kilograms as a truffle. */
const SURELY_GRAMS = 10;

const wordsIn = (cells: Cell[]) => [...new Set(cells.map(textOf))].map(wordsOf);
const areFlags = (cells: Cell[]) => wordsIn(cells).every((words) => meaningOf(FLAG_NAMES, words));
const areSeasons = (cells: Cell[]) =>
  cells.length > 0 && cells.filter(seasonIn).length * 2 >= cells.length;

const TARGETS: Target[] = [
  ID_TARGET,
  { key: 'occurredAt', words: HEADINGS.date, loose: true, accepts: holdsDates },
  { key: 'time', words: HEADINGS.time },
  { key: 'season', words: [...HEADINGS.season, ...HEADINGS.date], accepts: areSeasons },
  {
    key: 'weightG',
    words: HEADINGS.weight,
    units: UNITS.weight,
    loose: true,
    accepts: (cells) => cells.length === 0 || cells.some((cell) => mostlyNumbers([cell])),
  },
  { key: 'grade', words: HEADINGS.grade },
  {
    key: 'species',
    words: HEADINGS.species,
    // In a table by plot and host, the species is the tree's.
    accepts: (cells) =>
      !mostlyNumbers(cells) && !wordsIn(cells).some((words) => HOST_TREE.test(words)),
  },
  { key: 'plotId', words: HEADINGS.plot },
  { key: 'dogId', words: HEADINGS.dog },
  { key: 'tree', words: HEADINGS.tree },
  { key: 'count', words: HEADINGS.count, accepts: mostlyNumbers },
  ...HARVEST_FLAGS.map((key) => ({ key, words: HEADINGS[key], accepts: areFlags })),
  { key: 'lat', words: HEADINGS.lat },
  { key: 'lng', words: HEADINGS.lng },
  { key: 'accuracyM', words: HEADINGS.accuracy },
  { key: 'notes', words: HEADINGS.notes },
];

function speciesNamed(text: string): string {
  const words = wordsOf(text);
  const key =
    SPECIES_KEYS.find((latin) => new RegExp(`^((t|tuber) )?${latin}( vitt(ad)?)?$`).test(words)) ??
    meaningOf(SPECIES_NAMES, words);
  return key ? SPECIES[key] : text;
}

function askForSeason(grid: Grid, { now, timeZone, seasonStartMonth }: FarmFacts) {
  const current = seasonOf(dayOf(now, timeZone), seasonStartMonth);
  const answers = Array.from({ length: SEASONS_OFFERED }, (_, back) => ({
    value: seasonLabel(current - back, seasonStartMonth),
  }));
  return grid.ask('seasonNeeded', { choice: 'fill', field: 'season', answers });
}

/** The app's own export mixes finds with activities, and says which is which. */
function leaveOutActivities(grid: Grid): void {
  const isHarvest = remembered((text: string) => HARVEST_NAMES.includes(wordsOf(text)));
  const [column] = grid.candidates({ key: 'type', words: HEADINGS.type });
  if (!column) return;
  grid.leaveOut((line) => {
    const type = textOf(line.cells[column.place]);
    return type !== '' && !isHarvest(type) && !grid.text(line, 'weightG') && 'otherKind';
  });
}

/** Grams in one of the column's unit, for the weights that name none. */
function assumedUnit(grid: Grid, weights: NumberColumn): number {
  const bare = weights.withoutUnit();
  if (bare.length === 0) return 1;
  const typical = median(bare);
  const plainlyGrams = typical >= SURELY_GRAMS && (grid.has('occurredAt') || typical > 1000);
  const unit = grid.choices.unit ?? (plainlyGrams ? 'g' : undefined);
  if (!unit) {
    const answers = [{ value: 'g' }, { value: 'kg' }];
    throw grid.ask('unitNeeded', {
      choice: 'unit',
      field: 'weightG',
      example: String(typical),
      answers,
    });
  }
  grid.layout.unit = unit;
  return unit === 'kg' ? 1000 : 1;
}

function readableWeights(grid: Grid, gramsOf: (line: Line) => number | null): number[] {
  return grid.lines.map((line) => {
    try {
      return gramsOf(line) ?? 0;
    } catch {
      return 0;
    }
  });
}

/** A last row of nothing but numbers, whose weight is that of all the others. */
function leaveOutBareSum(grid: Grid, weights: number[]): void {
  const last = grid.lines.at(-1);
  const others = weights.slice(0, -1).reduce((sum, grams) => sum + grams, 0);
  const isBare =
    last && ['occurredAt', 'season', 'plotId'].every((key) => !textOf(grid.own(last, key)));
  if (isBare && weights.length > 2 && Math.abs(others - (weights.at(-1) ?? 0)) < 1) {
    grid.leaveOut((line) => line === last && 'totalsRow');
  }
}

/** Where most rows outweigh all but the rarest truffle, they are baskets. */
function areTotals(grid: Grid, weights: number[]): boolean {
  const weighed = weights.filter((grams) => grams > 0);
  const isTelling = weighed.length >= 3 || weighed.some((grams) => grams > LIMITS.weightG);
  const mayBeBaskets = isTelling && !grid.has('lat') && !grid.has('id');
  return mayBeBaskets && median(weighed) > LIMITS.confirmWeightG;
}

function plan(grid: Grid, farm: FarmFacts) {
  const { timeZone, seasonStartMonth, now } = farm;
  grid.assign(TARGETS);
  leaveOutTotals(grid, 'occurredAt');
  if (!grid.has('weightG')) throw grid.askForColumn('weightG');
  if (!grid.has('occurredAt') && !grid.has('season')) throw askForSeason(grid, farm);
  leaveOutActivities(grid);

  const dateOf = dateColumn(grid, 'occurredAt', timeZone, now);
  const weights = numberColumn(grid, 'weightG', { units: UNITS.weight });
  const unit = assumedUnit(grid, weights);
  const allWeights = readableWeights(grid, (line) => weights.read(line, unit));
  leaveOutBareSum(grid, allWeights);
  if (!grid.has('isTotal') && areTotals(grid, allWeights)) grid.layout.fill.isTotal = true;
  if (grid.lines.some((line) => !grid.text(line, 'species'))) {
    grid.layout.fill.species = farm.species ?? SPECIES.melanosporum;
  }

  const named: Planned[] = [];
  const plotOf = nameColumn(grid, 'plots', farm, named);
  const dogOf = nameColumn(grid, 'dogs', farm, named);
  const gradeOf = wordColumn(grid, 'grade', GRADE_NAMES, GRADE_FILLERS);
  const speciesOf = remembered(speciesNamed);
  const flag = (key: string) => {
    const wordOf = wordColumn(grid, key, FLAG_NAMES);
    return (line: Line) => wordOf(line) === 'yes' || null;
  };
  const [inNest, isShared] = [flag('inNest'), flag('isShared')];
  const [isTotal, isSeasonTotal] = [flag('isTotal'), flag('isSeasonTotal')];
  const decimals = (key: string) =>
    numberColumn(grid, key, { threeDigits: 'decimals', units: { m: 1 } });
  const [lats, lngs, accuracies] = [decimals('lat'), decimals('lng'), decimals('accuracyM')];
  const counts = numberColumn(grid, 'count', { threeDigits: 'thousands' });

  function seasonStart(line: Line) {
    const text = required(grid.text(line, 'season') || null, 'occurredAt');
    const season = seasonIn(text);
    if (!season) throw new RowProblem({ code: 'invalidDate', field: 'season' }, text);
    return momentOn(seasonRange(season, seasonStartMonth).from, timeZone);
  }

  function positionOf(line: Line) {
    const [lat, lng] = [lats.read(line), lngs.read(line)];
    // A receiver without a fix writes 0, 0.
    if (!lat && !lng) return null;
    if (lat === null || lng === null) throw new RowProblem({ code: 'halfPosition' });
    return { lat, lng, accuracyM: accuracies.read(line) };
  }

  const today = dayOf(now, timeZone);
  const entries = planLines(grid, 'harvests', (line) => {
    const date = dateOf(line);
    const moment = date ?? seasonStart(line);
    const grams = required(weights.read(line, unit), 'weightG');
    if (grams === 0) throw new RowProblem({ code: 'zeroWeight' });
    const [plot, dog, word] = [plotOf(line), dogOf(line), gradeOf(line)];
    const bySeason = !date || isSeasonTotal(line);
    const total = bySeason || isTotal(line);
    const position = positionOf(line);
    const values = {
      occurredAt: moment.instant,
      weightG: Math.round(grams),
      grade: word === 'none' ? null : word,
      species: speciesOf(grid.text(line, 'species')),
      ...(!total && position),
      plotId: plot.id ?? (position && plotAt(farm.plots, position)?.id),
      dogId: dog.id,
      tree: grid.text(line, 'tree'),
      count: counts.read(line) || null,
      inNest: inNest(line),
      isTotal: total,
      isSeasonTotal: bySeason,
      isShared: isShared(line),
      notes: grid.text(line, 'notes'),
    };
    const ownSpecies = speciesOf(textOf(grid.own(line, 'species')));
    return {
      values,
      identity: [
        moment.key,
        values.weightG,
        values.grade,
        ownSpecies,
        plot.identity,
        dog.identity,
        treeKey(values.tree),
      ],
      notes: [
        values.weightG !== grams && 'rounded',
        values.grade === null && 'ungraded',
        moment.day > today && 'future',
        total === true && 'total',
        !date && 'bySeason',
      ],
    };
  });
  return { entries, named, skipped: grid.skipped, layout: grid.layout };
}

export const harvestPlanner: Planner = {
  targets: TARGETS,
  aliases: { date: 'occurredAt', weight: 'weightG', plot: 'plotId', dog: 'dogId' },
  plan,
};
