import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';

import { BUILT_IN_ID_PREFIX } from '@/domain/builtInTypes';

import { instant } from './accountSchema';
import { farmId } from './farmSchema';

const syncColumns = () => ({
  farmId: farmId(),
  id: uuid('id').notNull(),
  createdBy: uuid('created_by').notNull(),
  updatedAt: instant('updated_at').notNull(),
  editedAt: instant('edited_at'),
  deletedAt: instant('deleted_at'),
  deletedBy: uuid('deleted_by'),
  undone: boolean('undone'),
  ordinal: integer('ordinal').notNull(),
  /** The farm's counter at the last write. */
  version: integer('version').notNull(),
  /** Who wrote each field last, and when. */
  stamps: jsonb('stamps').notNull(),
});

interface Keyed {
  farmId: PgColumn;
  id: PgColumn;
}

// Each index fits one kind of query only. Without statistics, which the embedded database never
// gathers, the planner would otherwise walk a whole farm to find one id.
const syncKeys = (table: Keyed & { version: PgColumn }) => [
  primaryKey({ columns: [table.id, table.farmId] }),
  index()
    .on(table.farmId, table.version)
    .where(sql`version > 0`),
];

const withPhotos = (table: Keyed) =>
  index()
    .on(table.farmId)
    .where(sql`photos is not null`);

const withinFarm = (name: string, table: Keyed, column: PgColumn, target: Keyed) =>
  foreignKey({ name, columns: [table.farmId, column], foreignColumns: [target.farmId, target.id] });

export const plots = pgTable(
  'plots',
  {
    ...syncColumns(),
    name: text('name').notNull(),
    polygon: jsonb('polygon').notNull(),
    areaM2: doublePrecision('area_m2').notNull(),
    treeCount: integer('tree_count'),
    plantingYear: integer('planting_year'),
    holes: jsonb('holes'),
    reference: text('reference'),
    hostSpecies: text('host_species'),
    flowLitresPerHour: doublePrecision('flow_litres_per_hour'),
  },
  syncKeys,
);

export const hoses = pgTable(
  'hoses',
  {
    ...syncColumns(),
    plotId: uuid('plot_id').notNull(),
    label: text('label').notNull(),
    path: jsonb('path').notNull(),
    lengthM: doublePrecision('length_m').notNull(),
    dripperSpacingCm: integer('dripper_spacing_cm'),
  },
  (table) => [...syncKeys(table), withinFarm('hoses_plot', table, table.plotId, plots)],
);

export const activityTypes = pgTable(
  'activity_types',
  {
    ...syncColumns(),
    key: text('key').notNull(),
    name: text('name').notNull(),
    icon: text('icon').notNull(),
    fields: jsonb('fields').notNull(),
    archived: boolean('archived').notNull(),
  },
  syncKeys,
);

export const dogs = pgTable(
  'dogs',
  {
    ...syncColumns(),
    name: text('name').notNull(),
    birthDate: date('birth_date'),
    breed: text('breed'),
    chipId: text('chip_id'),
    active: boolean('active').notNull(),
    photoUrl: text('photo_url'),
  },
  syncKeys,
);

export const activities = pgTable(
  'activities',
  {
    ...syncColumns(),
    typeId: uuid('type_id').notNull(),
    /** Built-in types have no row, so the foreign key needs a column without them. */
    customTypeId: uuid('custom_type_id').generatedAlwaysAs(
      sql.raw(`case when type_id::text not like '${BUILT_IN_ID_PREFIX}%' then type_id end`),
    ),
    plotId: uuid('plot_id'),
    occurredAt: instant('occurred_at').notNull(),
    values: jsonb('values').notNull(),
    tree: text('tree'),
    notes: text('notes'),
    photos: text('photos').array(),
  },
  (table) => [
    ...syncKeys(table),
    withPhotos(table),
    withinFarm('activities_plot', table, table.plotId, plots),
    withinFarm('activities_type', table, table.customTypeId, activityTypes),
  ],
);

const holeColumns = () => ({
  occurredAt: instant('occurred_at').notNull(),
  grade: text('grade'),
  species: text('species').notNull(),
  lat: doublePrecision('lat'),
  lng: doublePrecision('lng'),
  accuracyM: doublePrecision('accuracy_m'),
  plotId: uuid('plot_id'),
  dogId: uuid('dog_id'),
  tree: text('tree'),
  count: integer('count'),
  inNest: boolean('in_nest'),
  notes: text('notes'),
  photos: text('photos').array(),
});

export const digs = pgTable(
  'digs',
  {
    ...syncColumns(),
    ...holeColumns(),
    label: text('label'),
    condition: text('condition'),
    notedG: integer('noted_g'),
  },
  (table) => [
    ...syncKeys(table),
    withPhotos(table),
    withinFarm('digs_plot', table, table.plotId, plots),
    withinFarm('digs_dog', table, table.dogId, dogs),
  ],
);

export const harvests = pgTable(
  'harvests',
  {
    ...syncColumns(),
    ...holeColumns(),
    weightG: integer('weight_g').notNull(),
    isTotal: boolean('is_total'),
    isSeasonTotal: boolean('is_season_total'),
    isShared: boolean('is_shared'),
    digId: uuid('dig_id'),
    weighingId: uuid('weighing_id'),
    dugBy: uuid('dug_by'),
  },
  (table) => [
    ...syncKeys(table),
    withPhotos(table),
    withinFarm('harvests_plot', table, table.plotId, plots),
    withinFarm('harvests_dog', table, table.dogId, dogs),
    withinFarm('harvests_dig', table, table.digId, digs),
    index()
      .on(table.digId)
      .where(sql`dig_id is not null`),
  ],
);

export const careEvents = pgTable(
  'care_events',
  {
    ...syncColumns(),
    dogId: uuid('dog_id').notNull(),
    kind: text('kind').notNull(),
    date: date('date').notNull(),
    product: text('product'),
    notes: text('notes'),
    nextDueDate: date('next_due_date'),
    dismissed: boolean('dismissed'),
    settlesId: uuid('settles_id'),
  },
  (table) => [...syncKeys(table), withinFarm('care_events_dog', table, table.dogId, dogs)],
);

export const transactions = pgTable(
  'transactions',
  {
    ...syncColumns(),
    date: date('date').notNull(),
    kind: text('kind').notNull(),
    category: text('category').notNull(),
    amountCents: integer('amount_cents').notNull(),
    description: text('description'),
    plotId: uuid('plot_id'),
    buyer: text('buyer'),
    weightG: integer('weight_g'),
    harvestIds: uuid('harvest_ids').array(),
  },
  (table) => [...syncKeys(table), withinFarm('transactions_plot', table, table.plotId, plots)],
);
