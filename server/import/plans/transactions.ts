import { dayOf } from '@/domain/calendar';
import { BY_SIGN } from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import { TRANSACTION_KINDS } from '@/domain/rows';
import { ratio } from '@/domain/totals';

import { RowProblem } from '../outcomes';
import { nameKey, textOf, wordsOf, type Cell } from '../table/cells';
import { dateColumn, holdsDates } from '../table/dates';
import type { Grid } from '../table/grid';
import type { Line } from '../table/lines';
import type { Target } from '../table/headings';
import { mostlyNumbers, numberColumn } from '../table/numbers';
import { HEADINGS, KIND_NAMES, meaningOf, unitOf, UNITS } from '../table/words';
import {
  ID_TARGET,
  nameColumn,
  planLines,
  prepare,
  required,
  wordColumn,
  type FarmFacts,
  type Planned,
  type Planner,
} from './plan';
import { askForUnit, orZero } from './weights';

const CENTS = 100;
const money = { units: UNITS.money, accepts: mostlyNumbers };

const isKind = (cell: Cell) => meaningOf(KIND_NAMES, wordsOf(textOf(cell))) !== undefined;

const TARGETS: Target[] = [
  ID_TARGET,
  { key: 'date', words: HEADINGS.date, loose: true, accepts: holdsDates },
  {
    key: 'kind',
    words: HEADINGS.kind,
    accepts: (cells) =>
      cells.slice(0, 200).filter(isKind).length > 0.7 * Math.min(cells.length, 200),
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

type Kind = (typeof TRANSACTION_KINDS)[number];

const KINDS = { ...KIND_NAMES, [BY_SIGN]: [BY_SIGN] };

/** Reads a row's amounts with their kinds: from a word, from the column that each is in, or from its sign. */
function amountReader(grid: Grid) {
  const cents = (key: string) => {
    const column = numberColumn(grid, key, { units: UNITS.money, threeDigits: 'thousands' });
    return (line: Line) => column.read(line, CENTS);
  };
  const [amountOf, incomeOf, expenseOf] = [cents('amountCents'), cents('income'), cents('expense')];
  const kindOf = wordColumn(grid, 'kind', KINDS);
  // Beside a column of amounts, a lone column of costs is not the other half of the accounts.
  const sides = TRANSACTION_KINDS.filter((kind) => grid.has(kind)).length;
  const inTwoColumns = sides > Number(grid.has('amountCents'));
  for (const key of inTwoColumns ? ['amountCents'] : TRANSACTION_KINDS)
    grid.layout.columns[key] = null;
  if (!inTwoColumns && !grid.has('amountCents')) throw grid.askForColumn('amountCents');
  function negativeShare(read: (line: Line) => number | null) {
    const amounts = grid.lines.map(orZero(read)).filter(Boolean);
    return ratio(amounts.filter((amount) => amount < 0).length, amounts.length) ?? 0;
  }
  // A few negative amounts may as well be refunds, in a list of expenses.
  const isSigned = negativeShare(amountOf) >= (grid.lines.length < 10 ? 0.5 : 0.3);
  if (!inTwoColumns && !isSigned && !grid.has('kind')) {
    const kinds = [...TRANSACTION_KINDS, ...(negativeShare(amountOf) > 0 ? [BY_SIGN] : [])];
    throw grid.ask('columnNeeded', {
      choice: 'fill',
      field: 'kind',
      answers: kinds.map((value) => ({ value })),
    });
  }

  function asWritten(line: Line): Partial<Record<Kind, number | null>> {
    if (inTwoColumns) return { income: incomeOf(line), expense: expenseOf(line) };
    const amount = required(amountOf(line), 'amountCents');
    const kind = required(kindOf(line) ?? (isSigned ? BY_SIGN : null), 'kind');
    if (kind !== BY_SIGN) return { [kind]: amount };
    return amount < 0 ? { expense: amount } : { income: amount };
  }
  // Some accounts write every expense with a minus. An amount against its kind's sign is a refund.
  const signs = {
    income: 1,
    expense: negativeShare((line) => asWritten(line).expense ?? 0) > 0.5 ? -1 : 1,
  };

  return (line: Line) => {
    const written = asWritten(line);
    const kinds = TRANSACTION_KINDS.filter((kind) => written[kind]);
    if (kinds.length === 0) throw new RowProblem({ code: 'required', field: 'amountCents' });
    return kinds.map((kind) => {
      const amount = (written[kind] ?? 0) * signs[kind];
      const isRefund = amount < 0;
      return {
        kind: isRefund === (kind === 'income') ? 'expense' : 'income',
        amount: Math.abs(amount),
        isRefund,
      };
    });
  };
}

function plan(grid: Grid, farm: FarmFacts) {
  const today = dayOf(farm.now, farm.timeZone);
  if (grid.starts?.every(({ sheet }) => isKind(sheet)))
    grid.implied.kind = grid.headings[0] ?? null;
  prepare(grid, TARGETS, 'date');
  if (!grid.has('date')) throw grid.askForColumn('date');
  const amountsOf = amountReader(grid);
  if (!grid.has('category') && !grid.has('description')) throw grid.askForColumn('category');

  const dateOf = dateColumn(grid, 'date', farm);
  const weights = numberColumn(grid, 'weightG', { units: UNITS.weight });
  const [bareWeight] = weights.withoutUnit();
  if (bareWeight !== undefined && !grid.choices.unit) throw askForUnit(grid, bareWeight);
  grid.layout.unit = grid.choices.unit;
  const named: Planned[] = [];
  const plotOf = nameColumn(grid, 'plots', farm, named);

  const entries = planLines(grid, 'transactions', (line) => {
    const { day, isMonth } = required(dateOf(line), 'date');
    const amounts = amountsOf(line);
    const grams = weights.read(line, unitOf(UNITS.weight, grid.choices.unit ?? 'g'));
    const [plot, description, buyer] = [
      plotOf(line),
      grid.text(line, 'description'),
      grid.text(line, 'buyer'),
    ];
    const words = [textOf(grid.own(line, 'category')), description, buyer].map(nameKey);
    return amounts.map(({ kind, amount, isRefund }) => ({
      values: {
        date: day,
        kind,
        category: grid.text(line, 'category') || description.slice(0, LIMITS.name),
        amountCents: Math.round(amount),
        description,
        plotId: plot.id,
        buyer,
        weightG: grams ? Math.round(grams) : null,
      },
      identity: [day, kind, Math.round(amount), plot.identity, ...words],
      notes: [
        !(Number.isInteger(amount) && Number.isInteger(grams ?? 0)) && 'rounded',
        day > today && 'future',
        isRefund && 'refund',
        isMonth === true && 'byMonth',
      ],
    }));
  });
  return { entries, named, skipped: grid.skipped, layout: grid.layout };
}

export const transactionPlanner: Planner = {
  targets: TARGETS,
  aliases: { amount: 'amountCents', weight: 'weightG', plot: 'plotId' },
  plan,
};
