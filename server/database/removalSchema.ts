import { sql } from 'drizzle-orm';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { farmId, role } from './farmSchema';

export const REMOVAL_KINDS = [
  'memberRemoved',
  'roleChanged',
  'positionsHidden',
  'farmDeleted',
  'accountDeleted',
  'signedOut',
  'inviteClosed',
] as const;

/** Each time that someone lost access, as noted by triggers. No request can read or write it. */
export const removals = pgTable(
  'removals',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    at: timestamp('at', { withTimezone: true })
      .notNull()
      .default(sql`clock_timestamp()`),
    kind: text('kind', { enum: REMOVAL_KINDS }).notNull(),
    farmId: uuid('farm_id'),
    /** The user's or the farm's id, the session's hash, or the invite's code. */
    subject: text('subject').notNull(),
    role: role('role'),
  },
  (table) => [index().on(table.at)],
).enableRLS();

/** Deleted farms whose rows are still being removed. They have no members. */
export const closedFarms = pgTable('closed_farms', { farmId: farmId().primaryKey() }).enableRLS();
