import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { dayOf, isDay } from '@/domain/calendar';
import type { FieldDeclaration } from '@/domain/declaration';
import type { Fields } from '@/domain/edits';
import type { CustomField, FieldValues } from '@/domain/fields';
import { declarationOf, fieldsOf, type ShownColumn, type Table } from '@/domain/rows';
import { speciesKeyOf } from '@/domain/species';

import { describeValues, translatedType } from './describeValues';
import type { Format } from './format';
import type { Translate } from './i18n';

/** What it takes to put a farm's rows into words. */
export interface Wording {
  t: Translate;
  format: Format;
  farm: { timeZone: string; currency: string };
  rowOf: (table: Table, id: string) => object | undefined;
}

export interface DescribedField {
  /** The column, or `values.<key>` for one of an activity's values. */
  key: string;
  label: string;
  text: string;
}

export const fieldLabel = (t: Translate, column: string): string =>
  t(`fields.labels.${column as ShownColumn}`);

function rowNamed({ t, rowOf }: Wording, table: Table, id: unknown): Fields | undefined {
  const builtIn = table === 'activityTypes' && BUILT_IN_TYPES.find((type) => type.id === id);
  return builtIn ? translatedType(builtIn, t) : (rowOf(table, String(id)) as Fields | undefined);
}

export const instantText = ({ format, farm: { timeZone } }: Wording, instant: number): string =>
  `${format.day(dayOf(instant, timeZone))} ${format.time(instant, timeZone)}`;

function numberText(wording: Wording, field: FieldDeclaration, value: number, row: Fields) {
  const { format, farm } = wording;
  switch (field.kind) {
    case 'grams':
      return format.grams(value);
    case 'money':
      return format.money(value, farm.currency);
    case 'instant':
      return instantText(wording, value);
    case 'position':
      return `${value.toFixed(5)},\u00a0${Number(row.lng).toFixed(5)}`;
    case 'year':
      return String(value);
    default:
      return field.unit ? `${format.number(value)}\u00a0${field.unit}` : format.number(value);
  }
}

function listText({ t }: Wording, { kind }: FieldDeclaration, list: unknown[]): string {
  if (kind === 'shape') return list.length > 0 ? t('fields.points', { count: list.length }) : '';
  if (kind === 'reference') return t('common.finds', { count: list.length });
  return (list as CustomField[])
    .filter(({ retired }) => !retired)
    .map(({ label, unit }) => (unit ? `${label} (${unit})` : label))
    .join(', ');
}

/** One field of a row as people read it, or '' when it is empty. */
export function fieldText(wording: Wording, table: Table, column: string, row: Fields): string {
  const { t, format } = wording;
  const field = declarationOf(table).fields[column];
  const value = row[column];
  if (!field || value === null || value === undefined) return '';
  if (field.kind === 'photo') {
    return Array.isArray(value) ? t('fields.photos', { count: value.length }) : t('fields.photo');
  }
  if (typeof value === 'number') return numberText(wording, field, value, row);
  if (typeof value === 'boolean') return t(value ? 'fields.yes' : 'fields.no');
  if (Array.isArray(value)) return listText(wording, field, value);
  if (typeof value !== 'string') return '';
  if (field.refersTo) {
    const target = field.refersTo as Table;
    const named = rowNamed(wording, target, value);
    const [first = ''] = declarationOf(target).knownBy;
    return named ? fieldText(wording, target, first, named) : t('fields.unknownRow');
  }
  // A later release may have added a choice that this one has no word for.
  if (field.words) return t(`${field.words}.${value}`, { defaultValue: value });
  if (field.kind === 'day' && isDay(value)) return format.day(value);
  const species = field.kind === 'species' && speciesKeyOf(value);
  return species ? t(`harvest.commonNames.${species}`) : value;
}

/** A row's filled fields in their declared order, an activity's values one by one. */
export function describeRow(wording: Wording, table: Table, row: Fields): DescribedField[] {
  const { t, format } = wording;
  return fieldsOf(table).flatMap(([column, { kind }]): DescribedField[] => {
    if (kind === 'hidden') return [];
    if (kind !== 'values') {
      const text = fieldText(wording, table, column, row);
      return text ? [{ key: column, label: fieldLabel(t, column), text }] : [];
    }
    const values = (row[column] ?? {}) as FieldValues;
    const known = (rowNamed(wording, 'activityTypes', row.typeId)?.fields ?? []) as CustomField[];
    // What was typed stays readable even when its type is not on this device.
    const unknown = Object.keys(values)
      .filter((key) => !known.some((field) => field.key === key))
      .map((key) => ({ key, label: fieldLabel(t, column), kind: 'text' as const }));
    return describeValues({ fields: [...known, ...unknown] }, values, t, format).map(
      ({ key, label, text }) => ({ key: `${column}.${key}`, label, text }),
    );
  });
}

/** What kind of entry it is, and what tells it from the others. */
export const entryTitle = (wording: Wording, table: Table, row: Fields): string =>
  [
    wording.t(`sync.tables.${table}`),
    ...declarationOf(table).knownBy.map((column) => fieldText(wording, table, column, row)),
  ]
    .filter(Boolean)
    .join(' · ');
