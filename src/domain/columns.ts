import {
  BLANK_ROWS,
  columnsOf,
  declarationOf,
  fieldsOf,
  TABLES,
  type AnyRow,
  type Table,
} from './rows';

/** Each value, or the distinct values and the position of each row's value among them. */
type Column = unknown[] | { values: unknown[]; at: number[] };

/**
 * Rows turned on their side: the compact form of a pull, and of the device's cache. A column that
 * is left out is null in every row.
 */
export type Columns = Record<string, Column>;

/** A row as pulled. `ordinal` counts a table's rows in the order they were created. */
export type StoredRow = AnyRow & { ordinal: number };

const REPETITIVE_KINDS = ['text', 'species', 'choice', 'flag', 'reference'];

const REPETITIVE = new Set([
  ...['createdBy', 'deletedAt', 'deletedBy'],
  ...TABLES.flatMap(fieldsOf).flatMap(([name, { kind }]) =>
    REPETITIVE_KINDS.includes(kind) ? name : [],
  ),
]);

function packColumn(name: string, cells: unknown[]): Column {
  if (!REPETITIVE.has(name)) return cells;
  const positions = new Map<unknown, number>();
  const at = cells.map((cell) => {
    let position = positions.get(cell);
    if (position === undefined) positions.set(cell, (position = positions.size));
    return position;
  });
  return { values: [...positions.keys()], at };
}

export const packColumns = (columns: Record<string, unknown[] | null>): Columns =>
  Object.fromEntries(
    Object.entries(columns).flatMap(([name, cells]) =>
      cells?.some((cell) => cell !== null) ? [[name, packColumn(name, cells)]] : [],
    ),
  );

export function packRows(rows: readonly StoredRow[]): Columns {
  const columns: Record<string, unknown[]> = {};
  rows.forEach((row, index) => {
    for (const name in row) {
      const value = row[name];
      if (value !== null) (columns[name] ??= new Array(rows.length).fill(null))[index] = value;
    }
  });
  return packColumns(columns);
}

const cellsOf = (column: Column = []) =>
  Array.isArray(column) ? column : column.at.map((position) => column.values[position]);

export function unpackRows(table: Table, columns: Columns): StoredRow[] {
  // Copies of one template share a shape, which keeps them small and quick to read.
  // A spread is the quicker way only while it sees no more than a few shapes.
  const template: Record<string, unknown> = BLANK_ROWS[table];
  const blank = declarationOf(table).large
    ? () => ({ ...template })
    : () => Object.assign({}, template);
  const rows = cellsOf(columns.id).map(blank);
  for (const [name, column] of Object.entries(columns)) {
    const cells = cellsOf(column);
    for (let index = 0; index < rows.length; index++) {
      const value = cells[index];
      if (value !== null) (rows[index] as typeof template)[name] = value;
    }
  }
  return rows as StoredRow[];
}

/** With the columns that were left out. */
export function withBlanks(table: Table, columns: Columns): Columns {
  if (!columns.id) return columns;
  const blank = { values: [null], at: cellsOf(columns.id).map(() => 0) };
  return Object.fromEntries(columnsOf(table).map((name) => [name, columns[name] ?? blank]));
}
