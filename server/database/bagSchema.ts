import { integer, pgTable, primaryKey, unique, uuid } from 'drizzle-orm/pg-core';

import { farmId } from './farmSchema';

/** Numbers a farm's devices, so that each labels its bags with letters of its own while offline. */
export const bagSeries = pgTable(
  'bag_series',
  {
    farmId: farmId(),
    deviceId: uuid('device_id').notNull(),
    number: integer('number').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.farmId, table.deviceId] }),
    unique().on(table.farmId, table.number),
  ],
);
