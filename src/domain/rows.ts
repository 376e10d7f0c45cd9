import equal from 'fast-deep-equal';
import * as v from 'valibot';

import type { FieldDeclaration, TableDeclaration } from './declaration';
import { DECLARATIONS, type CONDITIONS, type GRADES } from './tables';

// What follows from the declarations in tables.ts.

export { CARE_KINDS, CONDITIONS, GRADES, TRANSACTION_KINDS } from './tables';
export type Grade = (typeof GRADES)[number];
export type Condition = (typeof CONDITIONS)[number];

type Declarations = typeof DECLARATIONS;

export type Table = keyof Declarations;
export const TABLES = Object.keys(DECLARATIONS) as Table[];

export type LargeTable = {
  [T in Table]: Declarations[T] extends { large: true } ? T : never;
}[Table];

type ShownIn<Fields> = {
  [Column in keyof Fields]: Fields[Column] extends { kind: 'hidden' } ? never : Column;
}[keyof Fields];

/** The columns that need a label. */
export type ShownColumn = { [T in Table]: ShownIn<Declarations[T]['fields']> }[Table];

export const declarationOf = (table: Table): TableDeclaration => DECLARATIONS[table];

export const byTable = <Value>(make: (table: Table) => Value) =>
  Object.fromEntries(TABLES.map((table) => [table, make(table)])) as Record<Table, Value>;

export const fieldsOf = (table: Table): [column: string, field: FieldDeclaration][] =>
  Object.entries(declarationOf(table).fields);

export const writableColumns = (table: Table): string[] => Object.keys(DECLARATIONS[table].fields);

/** Each table's columns that name a row of another. */
export const REFERENCES = byTable((table) =>
  fieldsOf(table).flatMap(([column, { refersTo }]) =>
    refersTo ? [[column, refersTo as Table] as const] : [],
  ),
);

type SchemasOf<Fields> = {
  -readonly [Column in keyof Fields]: Fields[Column] extends { schema: v.GenericSchema }
    ? Fields[Column]['schema']
    : never;
};

function schemaOf(table: Table, columns: string[], rest?: Record<string, unknown>) {
  const judged = fieldsOf(table).filter(([column]) => columns.includes(column));
  const rules = (declarationOf(table).rules ?? []).filter(({ fields }) =>
    fields.some((field) => columns.includes(field)),
  );
  return v.pipe(
    v.object(Object.fromEntries(judged.map(([column, { schema }]) => [column, schema]))),
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed || dataset.issues) return;
      const input = rest ? { ...rest, ...dataset.value } : dataset.value;
      for (const rule of rules) {
        if (rule.holds(input)) continue;
        const [key] = rule.fields;
        const place = { type: 'object', origin: 'value', input, key, value: input[key] } as const;
        addIssue({ message: rule.code, path: [place] });
      }
    }),
  );
}

/** What a member may write in each table. */
export const SCHEMAS = byTable((table) => schemaOf(table, writableColumns(table))) as unknown as {
  [T in Table]: v.ObjectSchema<SchemasOf<Declarations[T]['fields']>, undefined>;
};

/** Judges and gives only what differs from the row, so a later release's values survive an edit. */
export const editSchema = (
  table: Table,
  row: Record<string, unknown>,
  values: Record<string, unknown>,
) =>
  schemaOf(
    table,
    writableColumns(table).filter(
      (column) => column in values && !equal(values[column], row[column]),
    ),
    row,
  );

export type Values<T extends Table> = v.InferOutput<(typeof SCHEMAS)[T]>;

/** What the server sets on every row. */
export interface RowHeader {
  id: string;
  createdBy: string;
  updatedAt: number;
  /** When one of its fields was last changed. */
  editedAt: number | null;
  deletedAt: number | null;
  deletedBy: string | null;
  /** Its author took it back straight after saving it, which is no deletion to tell of. */
  undone: boolean | null;
}

export const HEADER_COLUMNS = [
  ...['id', 'createdBy', 'updatedAt', 'editedAt', 'deletedAt', 'deletedBy', 'undone'],
  'ordinal',
] as const;

/** Every column of a pulled row. */
export const columnsOf = (table: Table): string[] => [
  ...HEADER_COLUMNS,
  ...writableColumns(table),
  ...(declarationOf(table).serverSets ?? []),
];

/** A row stored by an earlier release lacks the later fields, which read as null. */
export const BLANK_ROWS = byTable((table) =>
  Object.fromEntries([...HEADER_COLUMNS, ...writableColumns(table)].map((key) => [key, null])),
);

export type Row<T extends Table> = Values<T> & RowHeader;

/** A row of any table, for the code that moves rows without looking into them. */
export type AnyRow = RowHeader & Record<string, unknown>;

export type Plot = Row<'plots'>;
export type Hose = Row<'hoses'>;
export type ActivityType = Row<'activityTypes'>;
export type Dog = Row<'dogs'>;
export type Activity = Row<'activities'>;
export type Dig = Row<'digs'>;
export type Harvest = Row<'harvests'>;
export type CareEvent = Row<'careEvents'>;
export type Transaction = Row<'transactions'>;

export const HARVEST_FLAGS = ['inNest', 'isTotal', 'isSeasonTotal', 'isShared'] as const;
