import writeExcelFile, { type Cell } from 'write-excel-file/node';

import { BUILT_IN_TYPES, builtInType } from '@/domain/builtInTypes';
import { utcMidnightOf, wallClockOf, type Day } from '@/domain/calendar';
import type { FieldDeclaration } from '@/domain/declaration';
import type { FieldValues } from '@/domain/fields';
import {
  declarationOf,
  fieldsOf,
  TABLES,
  type ActivityType,
  type AnyRow,
  type Table,
} from '@/domain/rows';

import type { FarmContents } from './format';

export type Rows = Record<Table, Map<string, AnyRow>>;

interface Column {
  heading: string;
  cell: (row: AnyRow) => unknown;
  dateFormat?: string;
  /** A map file has this in its geometry. */
  repeats?: boolean;
}

/** The most that a spreadsheet's cell holds. */
const CELL_LENGTH = 32_767;

/** A column for each field that the farm's activities use, headed as in the app's own export. */
function valueColumns(key: string, rows: Rows): Column[] {
  const custom = [...rows.activityTypes.values()] as unknown as ActivityType[];
  const types = [...BUILT_IN_TYPES.map((type) => ({ ...type, name: type.key })), ...custom];
  const used = new Set([...rows.activities.values()].map(({ typeId }) => typeId));
  return types
    .filter(({ id }) => used.has(id))
    .flatMap(({ id, name, fields }) =>
      fields.map((field) => ({
        heading: `${name}: ${field.label}${'unit' in field && field.unit ? ` (${field.unit})` : ''}`,
        cell: (row: AnyRow) => (row.typeId === id ? (row[key] as FieldValues)[field.key] : null),
      })),
    );
}

function columnsFor(
  [key, field]: [string, FieldDeclaration],
  rows: Rows,
  timeZone: string,
): Column[] {
  const column = <Value>(convert: (value: Value) => unknown, more: Partial<Column> = {}) => [
    {
      heading: key,
      cell: (row: AnyRow) => (row[key] == null ? null : convert(row[key] as Value)),
      ...more,
    },
  ];
  const nameOf = (id: string) =>
    (rows[field.refersTo as Table].get(id)?.name as string | undefined) ??
    builtInType(id)?.key ??
    id;
  if (field.kind === 'shape' || field.mergesWith === 'polygon') return [];
  if (field.kind === 'values') return valueColumns(key, rows);
  if (field.kind === 'money')
    return column((cents: number) => cents / 100, { heading: key.replace(/Cents$/, '') });
  if (field.kind === 'day')
    return column((day: Day) => new Date(utcMidnightOf(day)), { dateFormat: 'yyyy-mm-dd' });
  if (field.kind === 'instant') {
    return column((at: number) => new Date(wallClockOf(at, timeZone)), {
      dateFormat: 'yyyy-mm-dd hh:mm',
    });
  }
  if (field.kind === 'reference') {
    return column((ids: string | string[]) => [ids].flat().map(nameOf).join(' '), {
      heading: key.replace(/Id$/, ''),
    });
  }
  return column((value) => (typeof value === 'object' ? JSON.stringify(value) : value), {
    repeats: key === 'lat' || key === 'lng',
  });
}

/** A table as people read it: names for ids, the farm's own clock, and money in whole units. */
export const readableColumns = (
  table: Table,
  rows: Rows,
  { farm, authors }: FarmContents,
): Column[] => [
  ...fieldsOf(table).flatMap((field) => columnsFor(field, rows, farm.timeZone)),
  ...(declarationOf(table).serverSets ?? []).map((key) => ({
    heading: key,
    cell: (row: AnyRow) => row[key],
  })),
  { heading: 'author', cell: ({ createdBy }) => authors[createdBy] },
  { heading: 'id', cell: ({ id }) => id },
];

function toCell(value: unknown, format: string | undefined): Cell {
  if (value instanceof Date) return { value, type: Date, ...(format && { format }) };
  return (typeof value === 'string' ? value.slice(0, CELL_LENGTH) : value) as Cell;
}

export function toWorkbook(rows: Rows, contents: FarmContents): Promise<Buffer> {
  const sheets = TABLES.map((table) => {
    const columns = readableColumns(table, rows, contents);
    const live = [...rows[table].values()].filter(({ deletedAt }) => deletedAt === null);
    return {
      sheet: table,
      stickyRowsCount: 1,
      columns: columns.map(() => ({ width: 17 })),
      data: [
        columns.map(({ heading }): Cell => ({ value: heading, fontWeight: 'bold' })),
        ...live.map((row) => columns.map(({ cell, dateFormat }) => toCell(cell(row), dateFormat))),
      ],
    };
  });
  return writeExcelFile(sheets).toBuffer();
}
