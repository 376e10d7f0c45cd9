import Papa from 'papaparse';

import type { Translate } from '@/core/i18n';
import { timeOf } from '@/domain/calendar';
import type { FieldSet } from '@/domain/fields';
import { numberToText } from '@/domain/numbers';
import type { Activity, Harvest } from '@/domain/rows';

import type { NotebookDay } from './days';
import { HARVEST_TYPE, type Names } from './search';

/** Without it, Excel reads the file in a legacy encoding and breaks the accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** What a spreadsheet would run. A plain negative number is left a number. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

export interface CsvContext {
  t: Translate;
  timeZone: string;
  decimalMark: string;
  names: Names;
  types: readonly (FieldSet & { id: string; name: string })[];
  authorName: (userId: string) => string;
}

type Cell = string | number | null | undefined;

interface Column {
  title: string;
  cell: (entry: Harvest | Activity, day: string) => Cell;
}

function findColumns({ t, names }: CsvContext): Column[] {
  const column = (title: string, cell: (find: Harvest) => Cell): Column => ({
    title,
    cell: (entry) => ('weightG' in entry ? cell(entry) : null),
  });
  // Translated once for each grade, and not for each of many thousand finds.
  const grades = t('common.grades', { returnObjects: true });
  return [
    column(t('notebook.export.weight'), (find) => find.weightG),
    column(t('harvest.grade'), (find) => find.grade && grades[find.grade]),
    column(t('harvest.species'), (find) => find.species),
    column(t('common.dog'), (find) => find.dogId && names.get(find.dogId)),
    column(t('harvest.tree'), (find) => find.tree),
  ];
}

function fieldColumns(days: readonly NotebookDay[], { t, types }: CsvContext): Column[] {
  const entries = days.flatMap(({ activities }) => activities);
  const used = new Set(entries.map(({ typeId }) => typeId));
  const isHeld = (id: string, key: string) =>
    entries.some(({ typeId, values }) => typeId === id && key in values);
  return types
    .filter(({ id }) => used.has(id))
    .flatMap(({ id, name, fields }) =>
      fields
        .filter(({ key, retired }) => !retired || isHeld(id, key))
        .map(({ key, label, unit }): Column => ({
          title: t('common.labelled', { label: name, value: unit ? `${label} (${unit})` : label }),
          cell: (entry) => ('typeId' in entry && entry.typeId === id ? entry.values[key] : null),
        })),
    );
}

/** One row for each entry. Positions are left out, since this is the file that gets passed on. */
export function toCsv(days: readonly NotebookDay[], context: CsvContext): string {
  const { t, timeZone, decimalMark, names, authorName } = context;
  const columns: Column[] = [
    { title: t('common.date'), cell: (_, day) => day },
    { title: t('common.time'), cell: (entry) => timeOf(entry.occurredAt, timeZone) },
    {
      title: t('notebook.type'),
      cell: (entry) => names.get('typeId' in entry ? entry.typeId : HARVEST_TYPE),
    },
    { title: t('common.plot'), cell: (entry) => entry.plotId && names.get(entry.plotId) },
    ...(days.some(({ finds }) => finds.length > 0) ? findColumns(context) : []),
    ...fieldColumns(days, context),
    { title: t('common.notes'), cell: (entry) => entry.notes },
    { title: t('common.author'), cell: (entry) => authorName(entry.createdBy) },
  ];
  const written = (cell: Cell) =>
    typeof cell === 'number' && !Number.isInteger(cell) ? numberToText(cell, decimalMark) : cell;
  const rows = days.flatMap(({ day, finds, activities }) =>
    [...finds, ...activities]
      .sort((a, b) => b.occurredAt - a.occurredAt)
      .map((entry) => columns.map(({ cell }) => written(cell(entry, day)))),
  );
  // Where the comma marks decimals, spreadsheets split columns at semicolons.
  const delimiter = decimalMark === ',' ? ';' : ',';
  const table = [columns.map(({ title }) => title), ...rows];
  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: FORMULA });
}
