import { boolean, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { DESTINATIONS } from '@/domain/imports';
import type { Table } from '@/domain/rows';

import { instant } from './accountSchema';
import { farmId } from './farmSchema';

export const imports = pgTable(
  'imports',
  {
    farmId: farmId(),
    id: uuid('id').notNull(),
    name: text('name').notNull(),
    into: text('destination', { enum: DESTINATIONS }).notNull(),
    added: integer('added').notNull().default(0),
    createdAt: instant('created_at').notNull().defaultNow(),
    undoneAt: instant('undone_at'),
    /** False while it is being applied or undone, by `actor`. */
    settled: boolean('settled').notNull().default(false),
    actor: uuid('actor').notNull(),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.id] })],
);

/** A row that an import added, or a plot that it only gave a boundary. */
export type Written = [table: Table, id: string, outlined?: true];

/** What undoing an import has to take back. */
export const importBatches = pgTable(
  'import_batches',
  {
    farmId: farmId(),
    importId: uuid('import_id').notNull(),
    position: integer('position').notNull(),
    written: jsonb('written').$type<Written[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.importId, table.position] })],
);
