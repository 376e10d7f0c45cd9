import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { SESSION_ENDINGS } from '@/domain/account';

export const instant = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  displayName: text('display_name').notNull(),
  createdAt: instant('created_at').notNull().defaultNow(),
});

export const userId = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const identities = pgTable(
  'identities',
  { issuer: text('issuer').notNull(), subject: text('subject').notNull(), userId: userId() },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: userId(),
    expiresAt: instant('expires_at').notNull(),
    /** Such as "Android" or "Safari, macOS". Null until the token is first used. */
    device: text('device'),
  },
  (table) => [index().on(table.userId)],
);

/** Lets the server tell a device to drop its copy, which a missing session cannot. */
export const endedSessions = pgTable('ended_sessions', {
  tokenHash: text('token_hash').primaryKey(),
  ending: text('ending', { enum: SESSION_ENDINGS }).notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tries: integer('tries').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

/** The properties have the names that rate-limiter-flexible asks for. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key_hash').primaryKey(),
  points: integer('count').notNull(),
  expire: instant('expires_at').notNull(),
});
