import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Fields } from '@/domain/edits';
import type { Table } from '@/domain/rows';

import { instant } from './accountSchema';
import { farmId } from './farmSchema';

/** One row for each part that an edit changed or tried to. A new entry needs none. */
export const history = pgTable(
  'history',
  {
    farmId: farmId(),
    tableName: text('table_name').$type<Table>().notNull(),
    rowId: uuid('row_id').notNull(),
    version: integer('version').notNull(),
    part: text('part').notNull(),
    at: instant('at').notNull(),
    author: uuid('author').notNull(),
    before: jsonb('before').$type<Fields>().notNull(),
    after: jsonb('after').$type<Fields>().notNull(),
    /** False when it lost to a later edit. */
    applied: boolean('applied').notNull(),
    /** The devices whose edit it replaced unseen, which have to be told. */
    overruled: uuid('overruled').array(),
  },
  (table) => [
    primaryKey({ columns: [table.rowId, table.farmId, table.version, table.part] }),
    index()
      .on(table.farmId, table.version)
      .where(sql`overruled is not null`),
  ],
);
