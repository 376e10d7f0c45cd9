import { BLANK_ROWS, fieldsOf, TABLES, type AnyRow, type Table } from './rows';

/** Each value, or the distinct values and the position of each row's value among them. */
type Column = unknown[] | { values: unknown[]; at: number[] };

/** Rows turned on their side: the compact form of a pull, and of the device's cache. */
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

export function packColumn(name: string, cells: unknown[]): Column {
  if (!REPETITIVE.has(name)) return cells;
  const positions = new Map<unknown, number>();
  const at = cells.map((cell) => {
    let position = positions.get(cell);
    if (position === undefined) positions.set(cell, (position = positions.size));
    return position;
  });
  return { values: [...positions.keys()], at };
}

/** The last row names the columns: rows cached before the server gained one lack it. */
export function packRows(rows: readonly StoredRow[]): Columns {
  const columns: Columns = {};
  for (const name of Object.keys(rows.at(-1) ?? {})) {
    columns[name] = packColumn(
      name,
      rows.map((row) => row[name] ?? null),
    );
  }
  return columns;
}

export function unpackRows(table: Table, columns: Columns): StoredRow[] {
  const names = Object.keys(columns);
  const cells = Object.values(columns).map((column) =>
    Array.isArray(column) ? column : column.at.map((position) => column.values[position]),
  );
  // Copies of one template share a shape, which keeps them small and quick to read.
  const template = {
    ...BLANK_ROWS[table],
    ...Object.fromEntries(names.map((name) => [name, null])),
  };
  const rows = (cells[0] ?? []).map(() => ({ ...template }));
  names.forEach((name, column) => {
    const values = cells[column] ?? [];
    for (let index = 0; index < rows.length; index++) {
      const value = values[index];
      if (value !== null) (rows[index] as Record<string, unknown>)[name] = value;
    }
  });
  return rows as StoredRow[];
}
