import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { ROLES } from '@/domain/roles';
import type { Table } from '@/domain/rows';
import type { ChangeResult } from '@/domain/wire';

import { instant, userId } from './accountSchema';

export const role = pgEnum('member_role', ROLES);

export const farms = pgTable('farms', {
  id: uuid('id').primaryKey(),
  name: text('name').notNull(),
  seasonStartMonth: integer('season_start_month').notNull(),
  currency: text('currency').notNull(),
  timeZone: text('time_zone').notNull(),
  createdBy: uuid('created_by').notNull(),
  createdAt: instant('created_at').notNull().defaultNow(),
});

export const farmId = () =>
  uuid('farm_id')
    .notNull()
    .references(() => farms.id, { onDelete: 'cascade' });

/** Whether a Worker or a Viewer sees where others dug. Owners and Managers always do. */
const seesPositions = () => boolean('sees_positions').notNull().default(true);

export const memberships = pgTable(
  'memberships',
  {
    farmId: farmId(),
    userId: userId(),
    role: role('role').notNull(),
    seesPositions: seesPositions(),
    joinedAt: instant('joined_at').notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.userId] }), index().on(table.userId)],
);

/** Lets the server say outright that a membership ended, which a missing row cannot. */
export const departures = pgTable(
  'departures',
  {
    farmId: uuid('farm_id').notNull(),
    userId: userId(),
    reason: text('reason', { enum: ['memberRemoved', 'farmDeleted'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.farmId] })],
);

export const invites = pgTable(
  'invites',
  {
    code: text('code').primaryKey(),
    farmId: farmId(),
    role: role('role').notNull(),
    seesPositions: seesPositions(),
    /** Chosen by the sender, so that asking again after a lost reply makes no second invite. */
    requestId: uuid('request_id'),
    /** An open invite past `expiresAt` is an expired one. */
    status: text('status', { enum: ['open', 'used', 'revoked'] })
      .notNull()
      .default('open'),
    expiresAt: instant('expires_at').notNull(),
    createdBy: uuid('created_by').notNull(),
    usedBy: uuid('used_by'),
  },
  (table) => [index().on(table.farmId)],
);

/** A farm's history. The random token tells this history from one that a restore cut off. */
export const commits = pgTable(
  'commits',
  {
    farmId: farmId(),
    version: integer('version').notNull(),
    token: text('token').notNull(),
    rowCounts: jsonb('row_counts').$type<Partial<Record<Table, number>>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.version] })],
);

export type RememberedOutcome = Omit<ChangeResult, 'id'> & { table?: Table };

export const appliedChanges = pgTable(
  'applied_changes',
  {
    farmId: farmId(),
    id: uuid('id').notNull(),
    userId: uuid('user_id').notNull(),
    /** Null for a plain success. */
    outcome: jsonb('outcome').$type<RememberedOutcome>(),
  },
  (table) => [primaryKey({ columns: [table.id, table.farmId, table.userId] })],
);

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const media = pgTable(
  'media',
  {
    farmId: farmId(),
    id: uuid('id').notNull(),
    contentType: text('content_type').notNull(),
    bytes: bytes('bytes').notNull(),
    /** When it was first found to be on no entry. */
    unusedSince: instant('unused_since'),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.id] })],
);
