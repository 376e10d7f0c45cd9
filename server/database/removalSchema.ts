import { sql } from 'drizzle-orm';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { role } from './farmSchema';

export const REMOVAL_KINDS = [
  'memberRemoved',
  'roleChanged',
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
