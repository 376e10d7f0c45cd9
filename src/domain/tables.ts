import * as v from 'valibot';

import type { TableDeclaration } from './declaration';
import { customFields, fieldValues } from './fields';
import { holesProblem, type Land } from './geometry';
import { LIMITS } from './limits';
import { holes, latitude, longitude, path, polygon } from './shapes';
import { day, instant, numberIn, optionalText, orNull, text, uuid, wholeIn } from './values';

export const GRADES = ['extra', 'first', 'second', 'broken'] as const;
export const CONDITIONS = ['rotten', 'unripe'] as const;
export const CARE_KINDS = ['vaccination', 'treatment', 'vet', 'other'] as const;
export const TRANSACTION_KINDS = ['income', 'expense'] as const;

const name = { kind: 'text', schema: text(LIMITS.name) } as const;
const shortName = { kind: 'text', schema: optionalText(LIMITS.name) } as const;
const notes = { kind: 'text', schema: optionalText(LIMITS.notes) } as const;
const occurredAt = { kind: 'instant', schema: instant } as const;
const flag = { kind: 'flag', schema: orNull(v.boolean()) } as const;
const plotId = { kind: 'reference', refersTo: 'plots', schema: orNull(uuid) } as const;
const dogId = { kind: 'reference', refersTo: 'dogs', schema: orNull(uuid) } as const;
const position = {
  lat: { kind: 'position', secret: true, schema: orNull(latitude) },
  lng: { kind: 'hidden', mergesWith: 'lat', secret: true, schema: orNull(longitude) },
  accuracyM: {
    kind: 'hidden',
    mergesWith: 'lat',
    secret: true,
    schema: orNull(numberIn(0, 40_000_000)),
  },
} as const;
const grade = {
  kind: 'choice',
  words: 'common.grades',
  schema: orNull(v.picklist(GRADES)),
} as const;
const species = { ...name, kind: 'species' } as const;
const count = { kind: 'number', schema: orNull(wholeIn(1, 1_000_000)) } as const;
const hiddenId = { kind: 'hidden', schema: orNull(uuid) } as const;
// Only a path on this server, so a row cannot make a phone contact anyone else.
const photoPath = v.pipe(v.string(), v.regex(/^\/farms\/[\da-f-]{36}\/media\/[\da-f-]{36}$/));
const photos = {
  kind: 'photo',
  schema: orNull(v.pipe(v.array(photoPath), v.maxLength(LIMITS.photos, 'tooMany'))),
  since: 2,
} as const;
const tree = { ...shortName, secret: true } as const;
const wholePosition = {
  fields: ['lat', 'lng'],
  code: 'halfPosition',
  holds: ({ lat, lng }: Record<string, unknown>) => (lat === null) === (lng === null),
} as const;

const MANAGED = { readers: 'viewer', writers: 'manager' } as const;
const LOGGED = { readers: 'viewer', writers: 'worker', large: true } as const;

/** Every synced table, each after those that it refers to. */
export const DECLARATIONS = {
  plots: {
    ...MANAGED,
    since: 1,
    rowsPerChunk: 100,
    knownBy: ['name'],
    serverSets: ['areaM2'],
    rules: [
      {
        fields: ['holes', 'polygon'],
        code: 'strayHole',
        holds: (row: object) => !holesProblem(row as Land),
      },
    ],
    fields: {
      name,
      polygon: { kind: 'shape', schema: polygon },
      holes: { kind: 'hidden', mergesWith: 'polygon', schema: orNull(holes), since: 2 },
      treeCount: { kind: 'number', schema: orNull(wholeIn(0, LIMITS.trees)) },
      plantingYear: { kind: 'year', schema: orNull(wholeIn(1800, 2199)) },
      reference: { ...shortName, since: 2 },
      hostSpecies: { ...shortName, since: 2 },
      flowLitresPerHour: {
        kind: 'number',
        unit: 'L/h',
        schema: orNull(numberIn(1, 1_000_000)),
        since: 2,
      },
    },
  },
  hoses: {
    ...MANAGED,
    since: 1,
    rowsPerChunk: 100,
    knownBy: ['label', 'plotId'],
    serverSets: ['lengthM'],
    fields: {
      plotId: { ...plotId, schema: uuid },
      label: name,
      path: { kind: 'shape', schema: path },
      dripperSpacingCm: { kind: 'number', unit: 'cm', schema: orNull(wholeIn(1, 10_000)) },
    },
  },
  activityTypes: {
    ...MANAGED,
    since: 1,
    rowsPerChunk: 25,
    knownBy: ['name'],
    fields: {
      key: { kind: 'hidden', schema: v.nullish(text(LIMITS.name), 'custom') },
      name,
      icon: { kind: 'hidden', schema: text(LIMITS.name) },
      fields: { kind: 'fieldList', mergesByKey: true, schema: v.nullish(customFields, []) },
      archived: { kind: 'flag', schema: v.nullish(v.boolean(), false) },
    },
  },
  dogs: {
    ...MANAGED,
    since: 1,
    rowsPerChunk: 250,
    knownBy: ['name'],
    fields: {
      name,
      birthDate: { kind: 'day', schema: orNull(day) },
      breed: shortName,
      chipId: shortName,
      active: { kind: 'flag', schema: v.nullish(v.boolean(), true) },
      photoUrl: { kind: 'photo', schema: orNull(photoPath) },
    },
  },
  activities: {
    ...LOGGED,
    since: 1,
    rowsPerChunk: 100,
    knownBy: ['typeId', 'occurredAt'],
    fields: {
      typeId: { kind: 'reference', refersTo: 'activityTypes', schema: uuid },
      plotId,
      occurredAt,
      values: {
        kind: 'values',
        mergesWith: 'typeId',
        mergesByKey: true,
        schema: v.nullish(fieldValues, {}),
      },
      tree: { ...tree, since: 2 },
      notes,
      photos,
    },
  },
  // A hole that has no weight: a bag for the scale, or with a `condition` a truffle that was no good.
  digs: {
    ...LOGGED,
    since: 2,
    rowsPerChunk: 250,
    knownBy: ['label', 'condition', 'occurredAt'],
    fields: {
      occurredAt,
      label: shortName,
      condition: {
        kind: 'choice',
        words: 'fields.conditions',
        schema: orNull(v.picklist(CONDITIONS)),
      },
      // Typed before it was bagged. It is offered at the scale, and counts in no sum.
      notedG: { kind: 'grams', schema: orNull(wholeIn(1, LIMITS.totalWeightG)) },
      grade,
      species,
      ...position,
      plotId,
      dogId,
      tree,
      count,
      inNest: flag,
      notes,
      photos,
    },
    rules: [wholePosition],
  },
  harvests: {
    ...LOGGED,
    since: 1,
    rowsPerChunk: 250,
    knownBy: ['weightG', 'occurredAt'],
    secretsOf: 'dugBy',
    fields: {
      occurredAt,
      weightG: {
        kind: 'grams',
        schema: v.pipe(numberIn(1, LIMITS.totalWeightG, 'weightRange'), v.integer('wholeGrams')),
      },
      grade,
      species,
      ...position,
      plotId,
      dogId,
      tree,
      count: { ...count, since: 2 },
      inNest: { ...flag, since: 2 },
      isTotal: { ...flag, since: 2 },
      // A total that was dug in no one week or month. Its date only names its season.
      isSeasonTotal: { ...flag, since: 2 },
      isShared: { ...flag, since: 2 },
      digId: { ...hiddenId, refersTo: 'digs', since: 2 },
      weighingId: { ...hiddenId, since: 2 },
      // The server sets it from the dig. A phone does too, so that it shows before it is sent.
      dugBy: { ...hiddenId, since: 2 },
      notes,
      photos,
    },
    rules: [
      wholePosition,
      {
        fields: ['weightG', 'isTotal'],
        code: 'weightRange',
        holds: ({ weightG, isTotal }) => isTotal === true || Number(weightG) <= LIMITS.weightG,
      },
      {
        fields: ['lat', 'isTotal'],
        code: 'invalid',
        holds: ({ lat, isTotal }) => isTotal !== true || lat === null,
      },
      {
        fields: ['isSeasonTotal', 'isTotal'],
        code: 'invalid',
        holds: ({ isSeasonTotal, isTotal }) => isSeasonTotal !== true || isTotal === true,
      },
    ],
  },
  careEvents: {
    ...MANAGED,
    since: 1,
    rowsPerChunk: 200,
    knownBy: ['kind', 'dogId', 'date'],
    fields: {
      dogId: { ...dogId, schema: uuid },
      kind: { kind: 'choice', words: 'dogs.kinds', schema: v.picklist(CARE_KINDS) },
      date: { kind: 'day', schema: day },
      product: { kind: 'text', schema: optionalText(LIMITS.shortText) },
      notes,
      nextDueDate: { kind: 'day', schema: orNull(day) },
      // Null in care from 0.1.0, which did not say what it settled.
      dismissed: { ...flag, since: 2 },
      settlesId: { kind: 'hidden', schema: orNull(uuid), since: 2 },
    },
  },
  transactions: {
    readers: 'manager',
    writers: 'manager',
    since: 1,
    rowsPerChunk: 25,
    knownBy: ['category', 'amountCents', 'date'],
    fields: {
      date: { kind: 'day', schema: day },
      kind: { kind: 'choice', words: 'accounting.kinds', schema: v.picklist(TRANSACTION_KINDS) },
      category: name,
      amountCents: { kind: 'money', schema: wholeIn(1, LIMITS.amountCents, 'amountRange') },
      description: notes,
      plotId,
      buyer: { ...shortName, since: 2 },
      weightG: { kind: 'grams', schema: orNull(wholeIn(1, LIMITS.totalWeightG)), since: 2 },
      harvestIds: {
        kind: 'reference',
        refersTo: 'harvests',
        mergesWith: 'kind',
        schema: orNull(v.pipe(v.array(uuid), v.maxLength(LIMITS.linkedHarvests, 'tooMany'))),
      },
    },
  },
} as const satisfies Record<string, TableDeclaration>;
