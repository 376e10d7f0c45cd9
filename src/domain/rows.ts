import * as v from 'valibot';

import { customFields, fieldValues } from './fields';
import { distinctCorners, polygonProblem, withoutRepeats } from './geometry';
import { LIMITS } from './limits';
import { day, instant, numberIn, optionalText, orNull, text, uuid, wholeIn } from './values';

export const GRADES = ['extra', 'first', 'second', 'broken'] as const;
export const CARE_KINDS = ['vaccination', 'treatment', 'vet', 'other'] as const;
export const TRANSACTION_KINDS = ['income', 'expense'] as const;

export type Grade = (typeof GRADES)[number];

const latitude = numberIn(-90, 90);
const longitude = numberIn(-180, 180);
const points = v.pipe(
  v.array(v.object({ lat: latitude, lng: longitude })),
  // One more than the limit, for a ring that repeats its first corner.
  v.maxLength(LIMITS.vertices + 1, 'tooManyVertices'),
);
const notes = optionalText(LIMITS.notes);

const plots = v.object({
  name: text(LIMITS.name),
  polygon: v.pipe(
    points,
    v.transform((ring) => distinctCorners(ring)),
    v.rawCheck(({ dataset, addIssue }) => {
      const message = dataset.typed && polygonProblem(dataset.value);
      if (message) addIssue({ message });
    }),
  ),
  treeCount: orNull(wholeIn(0, LIMITS.trees)),
  plantingYear: orNull(wholeIn(1800, 2199)),
});

const hoses = v.object({
  plotId: uuid,
  label: text(LIMITS.name),
  path: v.pipe(
    points,
    v.transform((path) => withoutRepeats(path)),
    v.minLength(2, 'tooFewPoints'),
    v.maxLength(LIMITS.vertices, 'tooManyVertices'),
  ),
  dripperSpacingCm: orNull(wholeIn(1, 10_000)),
});

const activityTypes = v.object({
  key: v.nullish(text(LIMITS.name), 'custom'),
  name: text(LIMITS.name),
  icon: text(LIMITS.name),
  fields: v.nullish(customFields, []),
  archived: v.nullish(v.boolean(), false),
});

const dogs = v.object({
  name: text(LIMITS.name),
  birthDate: orNull(day),
  breed: optionalText(LIMITS.name),
  chipId: optionalText(LIMITS.name),
  active: v.nullish(v.boolean(), true),
  // Only a path on this server, so a row cannot make a phone contact anyone else.
  photoUrl: orNull(v.pipe(v.string(), v.regex(/^\/farms\/[\da-f-]{36}\/media\/[\da-f-]{36}$/))),
});

const activities = v.object({
  typeId: uuid,
  plotId: orNull(uuid),
  occurredAt: instant,
  values: v.nullish(fieldValues, {}),
  notes,
});

const harvests = v.pipe(
  v.object({
    occurredAt: instant,
    weightG: v.pipe(numberIn(1, LIMITS.weightG, 'weightRange'), v.integer('wholeGrams')),
    grade: v.picklist(GRADES),
    species: text(LIMITS.name),
    lat: orNull(latitude),
    lng: orNull(longitude),
    accuracyM: orNull(numberIn(0, 40_000_000)),
    plotId: orNull(uuid),
    dogId: orNull(uuid),
    tree: optionalText(LIMITS.name),
    notes,
  }),
  v.check(({ lat, lng }) => (lat === null) === (lng === null), 'halfPosition'),
);

const careEvents = v.object({
  dogId: uuid,
  kind: v.picklist(CARE_KINDS),
  date: day,
  product: optionalText(LIMITS.shortText),
  notes,
  nextDueDate: orNull(day),
});

const transactions = v.object({
  date: day,
  kind: v.picklist(TRANSACTION_KINDS),
  category: text(LIMITS.name),
  amountCents: wholeIn(1, LIMITS.amountCents, 'amountRange'),
  description: notes,
  plotId: orNull(uuid),
  harvestIds: orNull(v.pipe(v.array(uuid), v.maxLength(LIMITS.linkedHarvests, 'tooMany'))),
});

/** What a member may write in each table. A table comes after those that it refers to. */
export const SCHEMAS = {
  plots,
  hoses,
  activityTypes,
  dogs,
  activities,
  harvests,
  careEvents,
  transactions,
};

export type Table = keyof typeof SCHEMAS;
export const TABLES = Object.keys(SCHEMAS) as Table[];

export type Values<T extends Table> = v.InferOutput<(typeof SCHEMAS)[T]>;

/** What the server sets on every row. */
export interface RowHeader {
  id: string;
  createdBy: string;
  updatedAt: number;
  deletedAt: number | null;
}

export type Row<T extends Table> = Values<T> & RowHeader;

/** A row of any table, for the code that moves rows without looking into them. */
export type AnyRow = RowHeader & Record<string, unknown>;

export type Plot = Row<'plots'>;
export type Hose = Row<'hoses'>;
export type ActivityType = Row<'activityTypes'>;
export type Dog = Row<'dogs'>;
export type Activity = Row<'activities'>;
export type Harvest = Row<'harvests'>;
export type CareEvent = Row<'careEvents'>;
export type Transaction = Row<'transactions'>;

/** Columns that name a row of another table. */
export const REFERENCES: Record<string, Table> = {
  plotId: 'plots',
  dogId: 'dogs',
  typeId: 'activityTypes',
  harvestIds: 'harvests',
};

export const writableColumns = (table: Table): string[] => Object.keys(SCHEMAS[table].entries);
