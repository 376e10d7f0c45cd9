import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS_DIR } from '../paths';
import { rowsOf, type Queries } from './database';

const ABOUT_ACCESS = /truffle_(member|gate)|^\s*(revoke|drop policy|alter policy)/m;

async function isBroken(tx: Queries): Promise<boolean> {
  const [state] = await rowsOf<{ broken: boolean }>(
    tx,
    sql`select to_regclass('farms') is not null and not exists (
          select from pg_roles, pg_policies
          where rolname = 'truffle_member' and rolname = any (roles)
            and pg_has_role(oid, 'member') and has_table_privilege(oid, to_regclass('farms'), 'select')
        ) broken`,
  );
  return state?.broken === true;
}

/**
 * A dump holds no roles, so restored into a new cluster it loses every grant and policy.
 * This runs those statements of the applied migrations again.
 */
export async function repairAccess(tx: Queries): Promise<void> {
  if (!(await isBroken(tx))) return;
  const drops = await rowsOf<{ statement: string }>(
    tx,
    sql`select format('drop policy %I on %I', policyname, tablename) statement
        from pg_policies where schemaname = current_schema()`,
  );
  const [applied] = await rowsOf<{ upTo: string }>(
    tx,
    sql`select max(created_at) "upTo" from drizzle.__drizzle_migrations`,
  );
  const statements = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR })
    .filter(({ folderMillis }) => folderMillis <= Number(applied?.upTo))
    .flatMap((migration) => migration.sql)
    .filter((statement) => ABOUT_ACCESS.test(statement));
  for (const statement of [...drops.map((drop) => drop.statement), ...statements]) {
    await tx.execute(sql.raw(statement));
  }
}
