import { dayOf } from '@/domain/calendar';
import { plotAt } from '@/domain/geometry';
import { remembered } from '@/domain/remembered';
import { GRADES, HARVEST_FLAGS } from '@/domain/rows';
import { SPECIES, SPECIES_KEYS } from '@/domain/species';
import { treeKey } from '@/domain/trees';

import { RowProblem } from '../outcomes';
import { textOf, wordsOf, type Cell } from '../table/cells';
import { holdsDates, seasonIn } from '../table/dates';
import type { Grid } from '../table/grid';
import type { Target } from '../table/headings';
import type { Line } from '../table/lines';
import { mostlyNumbers, numberColumn } from '../table/numbers';
import {
  FLAG_NAMES,
  GRADE_FILLERS,
  GRADE_NAMES,
  HARVEST_NAMES,
  HEADINGS,
  HOST_TREE,
  meaningOf,
  SPECIES_NAMES,
  unitOf,
  UNITS,
} from '../table/words';
import { harvestDates } from './harvestDates';
import {
  ID_TARGET,
  nameColumn,
  notesWith,
  planLines,
  prepare,
  required,
  wordColumn,
  type FarmFacts,
  type Planned,
  type Planner,
} from './plan';
import { areTotals, leaveOutSums, orZero, weightColumn } from './weights';
import { unfoldColumns } from './wide';

const wordsIn = (cells: Cell[]) => [...new Set(cells.map(textOf))].map(wordsOf);
const areFlags = (cells: Cell[]) => wordsIn(cells).every((words) => meaningOf(FLAG_NAMES, words));
const areSeasons = (cells: Cell[]) =>
  cells.length > 0 && cells.filter(seasonIn).length * 2 >= cells.length;

const WEIGHT: Target = {
  key: 'weightG',
  words: HEADINGS.weight,
  units: UNITS.weight,
  loose: true,
  accepts: (cells) => cells.length === 0 || cells.some((cell) => mostlyNumbers([cell])),
};

const TARGETS: Target[] = [
  ID_TARGET,
  { key: 'occurredAt', words: HEADINGS.date, loose: true, accepts: holdsDates },
  { key: 'time', words: HEADINGS.time },
  { key: 'season', words: [...HEADINGS.season, ...HEADINGS.date], accepts: areSeasons },
  WEIGHT,
  {
    key: 'unit',
    words: HEADINGS.unit,
    accepts: (cells) => wordsIn(cells).some((word) => unitOf(UNITS.weight, word)),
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

function gradeNamed(text: string) {
  const words = wordsOf(text);
  const meaning =
    meaningOf(GRADE_NAMES, words) ??
    meaningOf(GRADE_NAMES, words.replace(GRADE_FILLERS, '').trim());
  return text ? (meaning ?? 'other') : 'none';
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

function plan(grid: Grid, farm: FarmFacts) {
  if (grid.starts?.every(({ sheet }) => seasonIn(sheet)))
    grid.implied.season = grid.headings[0] ?? null;
  unfoldColumns(grid, WEIGHT);
  prepare(grid, TARGETS, 'occurredAt');
  if (!grid.has('weightG')) throw grid.askForColumn('weightG');
  leaveOutActivities(grid);

  const dateOf = harvestDates(grid, farm);
  const gramsOf = weightColumn(grid);
  const counts = numberColumn(grid, 'count', { threeDigits: 'thousands' });
  leaveOutSums(grid, orZero(gramsOf));
  if (
    !grid.has('isTotal') &&
    areTotals(
      grid,
      orZero(gramsOf),
      orZero((line) => counts.read(line)),
    )
  )
    grid.layout.fill.isTotal = true;
  if (grid.lines.some((line) => !grid.text(line, 'species'))) {
    grid.layout.fill.species = farm.species ?? SPECIES.melanosporum;
  }

  const named: Planned[] = [];
  const plotOf = nameColumn(grid, 'plots', farm, named);
  const dogOf = nameColumn(grid, 'dogs', farm, named);
  const gradeOf = remembered(gradeNamed);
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

  function positionOf(line: Line) {
    const [lat, lng] = [lats.read(line), lngs.read(line)];
    // A receiver without a fix writes 0, 0.
    if (!lat && !lng) return null;
    if (lat === null || lng === null) throw new RowProblem({ code: 'halfPosition' });
    return { lat, lng, accuracyM: accuracies.read(line) };
  }

  const today = dayOf(farm.now, farm.timeZone);
  const bySeason = !grid.has('occurredAt');
  const entries = planLines(grid, 'harvests', (line) => {
    const moment = dateOf(line);
    const grams = required(gramsOf(line), 'weightG');
    if (grams === 0) throw new RowProblem({ code: 'zeroWeight' });
    const [plot, dog, word] = [plotOf(line), dogOf(line), gradeOf(grid.text(line, 'grade'))];
    const isWholeSeason = bySeason || isSeasonTotal(line);
    const total = isWholeSeason ?? moment.isMonth ?? isTotal(line);
    const position = positionOf(line);
    const values = {
      occurredAt: moment.instant,
      weightG: Math.round(grams),
      grade: GRADES.find((grade) => grade === word) ?? null,
      species: speciesOf(grid.text(line, 'species')),
      ...(!total && position),
      plotId: plot.id ?? (position && plotAt(farm.plots, position)?.id),
      dogId: dog.id,
      tree: grid.text(line, 'tree'),
      count: counts.read(line) || null,
      inNest: inNest(line),
      isTotal: total,
      isSeasonTotal: isWholeSeason,
      isShared: isShared(line),
      notes: word === 'other' ? notesWith(grid, line, ['grade']) : grid.text(line, 'notes'),
    };
    const ownSpecies = speciesOf(textOf(grid.own(line, 'species')));
    return [
      {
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
          word === 'none' && 'ungraded',
          word === 'other' && 'otherGrade',
          moment.day > today && 'future',
          total === true && 'total',
          bySeason && 'bySeason',
          moment.isMonth === true && 'byMonth',
        ],
      },
    ];
  });
  return { entries, named, skipped: grid.skipped, layout: grid.layout };
}

export const harvestPlanner: Planner = {
  targets: TARGETS,
  aliases: { date: 'occurredAt', weight: 'weightG', plot: 'plotId', dog: 'dogId' },
  plan,
};
