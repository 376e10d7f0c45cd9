import { fieldLabel } from '@/core/describe';
import { describeValues } from '@/core/describeValues';
import type { Entry, NotebookDay } from '@/core/notebook/days';
import { FACETS } from '@/core/notebook/facets';
import type { Vocabulary } from '@/core/notebook/vocabulary';
import { dayOf, timeOf } from '@/domain/calendar';
import { HARVEST_FLAGS, type Activity, type Dig, type Harvest } from '@/domain/rows';
import { sumOf } from '@/domain/totals';

import { sheetOf, withUnit, type Cell, type Column, type Sheet } from './sheet';

type Days = readonly NotebookDay[];

export const ID: Column<Entry> = { title: 'Id', width: 36, onPaper: 'never', cell: ({ id }) => id };

export const whenColumns = ({ t, timeZone }: Vocabulary): Column<Entry>[] => [
  {
    title: t('common.date'),
    kind: 'day',
    width: 13,
    cell: (one) => dayOf(one.occurredAt, timeZone),
  },
  {
    title: t('common.time'),
    kind: 'time',
    width: 5,
    onPaper: 'under',
    cell: (one) => timeOf(one.occurredAt, timeZone),
  },
];

/** The columns that every entry fills, around those of its own kind. */
function framed<Row extends Entry>(own: Column<Row>[], vocabulary: Vocabulary): Column<Row>[] {
  const { t, names } = vocabulary;
  const formerMember = t('common.formerMember');
  return [
    ...whenColumns(vocabulary),
    {
      title: t('notebook.type'),
      width: 14,
      cell: (one) => names.get('condition' in one ? String(one.condition) : FACETS.typeId(one)),
    },
    { title: t('common.plot'), width: 16, cell: ({ plotId }) => plotId && names.get(plotId) },
    ...own,
    { title: t('common.notes'), width: 30, cell: ({ notes }) => notes },
    {
      title: t('common.author'),
      width: 16,
      cell: (one) => names.get(one.createdBy) ?? formerMember,
    },
    ID,
  ];
}

/** A later release's columns appear only where some find fills them. */
function findColumns(days: Days, { t, names }: Vocabulary): Column<Harvest | Activity>[] {
  const [yes, formerMember] = [t('fields.yes'), t('common.formerMember')];
  const isFilled = (key: keyof Harvest) =>
    days.some(({ finds }) => finds.some((find) => find[key]));
  const column = (
    title: string,
    width: number,
    cell: (find: Harvest) => Cell,
    kind?: 'number',
  ) => ({
    title,
    width,
    ...(kind && { kind }),
    cell: (entry: Harvest | Activity) => ('weightG' in entry ? cell(entry) : null),
  });
  const label = (key: keyof Harvest) => fieldLabel(t, key);
  const tree = { title: label('tree'), width: 8, cell: (entry: Entry) => entry.tree };
  if (!isFilled('id'))
    return days.some(({ activities }) => activities.some((one) => one.tree)) ? [tree] : [];
  return [
    column(withUnit(label('weightG'), 'g'), 8, (find) => find.weightG, 'number'),
    column(label('grade'), 10, ({ grade }) => grade && (names.get(grade) ?? grade)),
    column(label('species'), 20, (find) => find.species),
    column(label('dogId'), 12, ({ dogId }) => dogId && names.get(dogId)),
    tree,
    ...(isFilled('count') ? [column(label('count'), 6, (find) => find.count, 'number')] : []),
    ...HARVEST_FLAGS.filter(isFilled).map((key) =>
      column(label(key), 5, (find) => (find[key] ? yes : null)),
    ),
    ...(isFilled('dugBy')
      ? [
          column(
            t('exporting.dugBy'),
            16,
            ({ dugBy }) => dugBy && (names.get(dugBy) ?? formerMember),
          ),
        ]
      : []),
  ];
}

function fieldColumns(days: Days, { t, types }: Vocabulary): Column<Harvest | Activity>[] {
  const held = new Map<string, Set<string>>();
  for (const { activities } of days) {
    for (const { typeId, values } of activities) {
      const keys = held.get(typeId) ?? new Set();
      for (const key of Object.keys(values)) keys.add(key);
      held.set(typeId, keys);
    }
  }
  return [...types.values()].flatMap(({ id, name, fields }) =>
    fields
      .filter(({ key, retired }) => held.has(id) && (!retired || held.get(id)?.has(key)))
      .map(({ key, label, unit, kind }) => ({
        title: t('common.labelled', { label: name, value: withUnit(label, unit) }),
        width: 10,
        ...(kind === 'number' && { kind }),
        cell: (entry) => ('typeId' in entry && entry.typeId === id ? entry.values[key] : null),
      })),
  );
}

/** A page has no room for a column a field, so it has them all in one. */
function detailsColumn({ t, format, names, types }: Vocabulary): Column<Harvest | Activity> {
  const parts = (entry: Harvest | Activity) =>
    'typeId' in entry
      ? describeValues(types.get(entry.typeId) ?? { fields: [] }, entry.values, t, format).map(
          ({ chip }) => chip,
        )
      : [
          format.grams(entry.weightG),
          ...[entry.grade, entry.species, entry.dogId].map((id) => id && (names.get(id) ?? id)),
          entry.count &&
            t('common.labelled', {
              label: fieldLabel(t, 'count'),
              value: format.number(entry.count),
            }),
          ...HARVEST_FLAGS.map((flag) => entry[flag] && fieldLabel(t, flag)),
        ];
  return {
    title: t('exporting.details'),
    width: 50,
    cell: (entry) => [...parts(entry), entry.tree].filter(Boolean).join(' · '),
  };
}

/** One row for each entry, newest first. No positions, since this is the file that gets passed on. */
export function entriesSheet(days: Days, vocabulary: Vocabulary, onPaper = false): Sheet {
  const own = onPaper
    ? [detailsColumn(vocabulary)]
    : [...findColumns(days, vocabulary), ...fieldColumns(days, vocabulary)];
  function* entries() {
    for (const { finds, activities } of days) {
      yield* [...finds, ...activities].sort((a, b) => b.occurredAt - a.occurredAt);
    }
  }
  return sheetOf(
    vocabulary.t('exporting.subjects.entries.name'),
    framed(own, vocabulary),
    sumOf(days, ({ finds, activities }) => finds.length + activities.length),
    entries,
  );
}

/** Apart from the finds, so that nobody adds them to the harvest. */
export function spoiledSheet(days: Days, vocabulary: Vocabulary): Sheet {
  const { t, names } = vocabulary;
  const digs = days.flatMap(({ spoiled }) => spoiled);
  const own: Column<Dig>[] = [
    { title: fieldLabel(t, 'count'), kind: 'number', width: 8, cell: ({ count }) => count ?? 1 },
    { title: fieldLabel(t, 'species'), width: 20, cell: ({ species }) => species },
    { title: fieldLabel(t, 'dogId'), width: 12, cell: ({ dogId }) => dogId && names.get(dogId) },
    { title: fieldLabel(t, 'tree'), width: 8, cell: ({ tree }) => tree },
    {
      title: fieldLabel(t, 'inNest'),
      width: 8,
      cell: ({ inNest }) => (inNest ? t('fields.yes') : null),
    },
  ];
  return sheetOf(
    t('exporting.subjects.spoiled.name'),
    framed(own, vocabulary),
    digs.length,
    () => digs,
  );
}
