import type { Format } from '@/core/format';
import type { Day } from '@/domain/calendar';

export type Cell = string | number | null | undefined;

export interface Column<Row> {
  title: string;
  /** Text when left out. A day is `YYYY-MM-DD` and a time `HH:MM`. */
  kind?: 'number' | 'money' | 'day' | 'time';
  /** In characters. */
  width: number;
  /** A page is narrow: a column may stand under the one before it, or stay off it. */
  onPaper?: 'under' | 'never';
  cell: (row: Row) => Cell;
}

/** A table for any format. Its rows are made one at a time, and never all held at once. */
export interface Sheet {
  title: string;
  columns: readonly Omit<Column<never>, 'cell'>[];
  count: number;
  rows: () => Iterable<Cell[]>;
  /** Printed above the table. */
  notes?: readonly string[];
  /** Rows with anything in their last column are printed so that they stand out. */
  flagsRows?: boolean;
}

export function sheetOf<Row>(
  title: string,
  columns: readonly Column<Row>[],
  count: number,
  source: () => Iterable<Row>,
): Sheet {
  function* rows() {
    for (const row of source()) yield columns.map(({ cell }) => cell(row));
  }
  return { title, columns, count, rows };
}

export const withUnit = (label: string, unit: string | undefined) =>
  unit ? `${label} (${unit})` : label;

/** A cell as people read it. */
export function cellText(cell: Cell, kind: Column<never>['kind'], format: Format): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'number')
    return kind === 'money' ? format.number(cell, 2, 2) : format.number(cell);
  return kind === 'day' ? format.day(cell as Day) : cell;
}
