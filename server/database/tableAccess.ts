import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { ROLES, type Role } from '@/domain/roles';
import { columnsOf, declarationOf, TABLES, type Table } from '@/domain/rows';
import { TABLES_WITH_SECRETS } from '@/domain/secrets';

import type { Queries } from './database';
import {
  outcomeStatements,
  selectGrant,
  tellsNoSecret,
  viewStatements,
  weighingStatements,
} from './secrets';
import * as schema from './syncedSchema';

/** Nobody may change whose a row is. */
const FIXED_COLUMNS = ['id', 'createdBy', 'ordinal'];
/** The server's own record of a row's writes, which no pull carries. */
export const INTERNAL_COLUMNS = ['version', 'stamps'];

// The sub-select makes PostgreSQL ask once for a statement, not once for a row.
const hasRole = (least: Role) => `farm_id = any ((select farms_as('${least}'))::uuid[])`;

const access = (name: string, grants: string, policies: Record<string, string>) => [
  `alter table ${name} enable row level security`,
  `revoke all on ${name} from truffle_member`,
  `grant ${grants} on ${name} to truffle_member`,
  ...Object.entries(policies).flatMap(([policy, rule]) => [
    `drop policy if exists ${policy} on ${name}`,
    `create policy ${policy} on ${name} ${rule}`,
  ]),
];

function statementsFor(table: Table): string[] {
  const name = getTableName(schema[table]);
  const columns: Record<string, PgColumn> = getTableColumns(schema[table]);
  const changeable = [...columnsOf(table), ...INTERNAL_COLUMNS]
    .filter((key) => !FIXED_COLUMNS.includes(key))
    .map((key) => `"${columns[key]?.name ?? key}"`);
  const { readers, writers } = declarationOf(table);
  const isOwn = `${hasRole(writers)} and created_by = (select me())`;
  const policies = {
    read: `for select to truffle_member using (${hasRole(readers)})`,
    add: `for insert to truffle_member with check (${isOwn})`,
    edit: `for update to truffle_member using (${hasRole('manager')} or ${isOwn})`,
  };
  return access(name, `${selectGrant(table)}, insert, update (${changeable.join()})`, policies);
}

/** Whoever reads or writes a table reads or adds to its history. Nobody alters it. */
function historyStatements(): string[] {
  const byRole = (side: 'readers' | 'writers') =>
    ROLES.map((role) => {
      const tables = TABLES.filter((table) => declarationOf(table)[side] === role);
      return `table_name = any ('{${tables.join()}}') and ${hasRole(role)}`;
    }).join(' or ');
  // A Worker's entry can bring back a deleted dog or type.
  const revives = `part = 'deletedAt' and table_name in ('dogs', 'activityTypes') and ${hasRole('worker')}`;
  return access('history', 'select, insert', {
    read: `for select to truffle_member using ((${byRole('readers')}) and ${tellsNoSecret()})`,
    add: `for insert to truffle_member
      with check (author = (select me()) and (${byRole('writers')} or ${revives}))`,
  });
}

/**
 * Makes the synced tables' grants and policies follow their declarations. Each table has a
 * transaction of its own, so that this cannot deadlock with another server's pushes.
 */
export async function applyTableAccess(connection: Queries): Promise<void> {
  const groups = [
    ...TABLES_WITH_SECRETS.map((table) =>
      viewStatements(table, hasRole(declarationOf(table).readers)),
    ),
    ...TABLES.map(statementsFor),
    historyStatements(),
    weighingStatements(),
    outcomeStatements(),
  ];
  for (const statements of groups) {
    await connection.transaction(async (tx) => {
      for (const statement of statements) await tx.execute(sql.raw(statement));
    });
  }
}
