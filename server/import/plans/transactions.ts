import { dayOf } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { TRANSACTION_KINDS } from '@/domain/rows';

import { RowProblem } from '../outcomes';
import { nameKey, textOf, wordsOf } from '../table/cells';
import { dateColumn, holdsDates } from '../table/dates';
import type { Grid, Line } from '../table/grid';
import type { Target } from '../table/headings';
import { mostlyNumbers, numberColumn } from '../table/numbers';
import { HEADINGS, KIND_NAMES, meaningOf, unitOf, UNITS } from '../table/words';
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

const CENTS = 100;
const money = { units: UNITS.money, accepts: mostlyNumbers };

const TARGETS: Target[] = [
  ID_TARGET,
  { key: 'date', words: HEADINGS.date, loose: true, accepts: holdsDates },
  {
    key: 'kind',
    words: HEADINGS.kind,
    accepts: (cells) => cells.some((cell) => meaningOf(KIND_NAMES, wordsOf(textOf(cell)))),
  },
  { key: 'category', words: [...HEADINGS.category, ...HEADINGS.kind] },
  { key: 'income', words: HEADINGS.income, ...money },
  { key: 'expense', words: HEADINGS.expense, ...money },
  { key: 'weightG', words: HEADINGS.soldWeight, units: UNITS.weight },
  { key: 'amountCents', words: HEADINGS.amount, loose: true, ...money },
  { key: 'description', words: HEADINGS.description },
  { key: 'plotId', words: HEADINGS.plot },
  { key: 'buyer', words: HEADINGS.buyer },
];

/** Reads the amount with its kind: from a word, from the column that it is in, or from its sign. */
function amountReader(grid: Grid) {
  const cents = (key: string) => {
    const column = numberColumn(grid, key, { units: UNITS.money, threeDigits: 'thousands' });
    return (line: Line) => column.read(line, CENTS);
  };
  const [amountOf, incomeOf, expenseOf] = [cents('amountCents'), cents('income'), cents('expense')];
  const kindOf = wordColumn(grid, 'kind', KIND_NAMES);
  const inTwoColumns = grid.has('income') || grid.has('expense');
  if (!inTwoColumns && !grid.has('amountCents')) throw grid.askForColumn('amountCents');
  const isSigned = grid.lines.some((line) => /[-−–(]/.test(grid.text(line, 'amountCents')));
  if (!inTwoColumns && !isSigned && !grid.has('kind')) {
    const answers = TRANSACTION_KINDS.map((value) => ({ value }));
    throw grid.ask('columnNeeded', { choice: 'fill', field: 'kind', answers });
  }

  return (line: Line) => {
    const [income, expense] = [incomeOf(line), expenseOf(line)];
    if (income && expense)
      throw new RowProblem({ code: 'invalid', field: 'expense' }, grid.text(line, 'expense'));
    if (income) return { kind: 'income', amount: income };
    if (expense) return { kind: 'expense', amount: Math.abs(expense) };
    const amount = required(inTwoColumns ? (income ?? expense) : amountOf(line), 'amountCents');
    const bySign = isSigned || amount === 0 ? (amount < 0 ? 'expense' : 'income') : null;
    const kind = required(kindOf(line) ?? bySign, 'kind');
    return { kind, amount: kind === 'expense' ? Math.abs(amount) : amount };
  };
}

function plan(grid: Grid, farm: FarmFacts) {
  const { timeZone, now } = farm;
  grid.assign(TARGETS);
  leaveOutTotals(grid, 'date');
  if (!grid.has('date')) throw grid.askForColumn('date');
  const amountOf = amountReader(grid);
  if (!grid.has('category') && !grid.has('description')) throw grid.askForColumn('category');

  const dateOf = dateColumn(grid, 'date', timeZone, now);
  const weights = numberColumn(grid, 'weightG', { units: UNITS.weight });
  const [bareWeight] = weights.withoutUnit();
  if (bareWeight !== undefined && !grid.choices.unit) {
    const answers = [{ value: 'g' }, { value: 'kg' }];
    throw grid.ask('unitNeeded', {
      choice: 'unit',
      field: 'weightG',
      example: String(bareWeight),
      answers,
    });
  }
  grid.layout.unit = grid.choices.unit;
  const named: Planned[] = [];
  const plotOf = nameColumn(grid, 'plots', farm, named);

  const entries = planLines(grid, 'transactions', (line) => {
    const { day } = required(dateOf(line), 'date');
    const { kind, amount } = amountOf(line);
    const grams = weights.read(line, unitOf(UNITS.weight, grid.choices.unit ?? 'g'));
    const [plot, description] = [plotOf(line), grid.text(line, 'description')];
    const values = {
      date: day,
      kind,
      category: grid.text(line, 'category') || description.slice(0, LIMITS.name),
      amountCents: Math.round(amount),
      description,
      plotId: plot.id,
      buyer: grid.text(line, 'buyer'),
      weightG: grams ? Math.round(grams) : null,
    };
    const words = [textOf(grid.own(line, 'category')), description, values.buyer].map(nameKey);
    return {
      values,
      identity: [day, kind, values.amountCents, plot.identity, ...words],
      notes: [
        !(Number.isInteger(amount) && Number.isInteger(grams ?? 0)) && 'rounded',
        day > dayOf(now, timeZone) && 'future',
      ],
    };
  });
  return { entries, named, skipped: grid.skipped, layout: grid.layout };
}

export const transactionPlanner: Planner = {
  targets: TARGETS,
  aliases: { amount: 'amountCents', weight: 'weightG', plot: 'plotId' },
  plan,
};
