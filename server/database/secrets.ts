import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { declarationOf, type Table } from '@/domain/rows';
import { SECRETS, TABLES_WITH_SECRETS } from '@/domain/secrets';

import * as schema from './syncedSchema';

// Row-level security hides rows, not columns. So no member may select a secret column. They read
// it through a view, which gives null where it is hidden from them.

const columnsIn = (table: Table): Record<string, PgColumn> => getTableColumns(schema[table]);

const namesIn = (table: Table, secret: boolean) =>
  Object.entries(columnsIn(table))
    .filter(([key]) => SECRETS[table].includes(key) === secret)
    .map(([, { name }]) => `"${name}"`);

const hiding = (farmId: string) => `${farmId} = any ((select farms_hiding_positions())::uuid[])`;

function isOwn(table: Table): string {
  const { secretsOf = 'createdBy' } = declarationOf(table);
  return `coalesce("${columnsIn(table)[secretsOf]?.name ?? secretsOf}", created_by) = (select me())`;
}

/** Where a member reads a table's whole rows. */
export const sourceOf = (table: Table): string =>
  getTableName(schema[table]) + (SECRETS[table].length > 0 ? '_seen' : '');

export const selectGrant = (table: Table): string =>
  SECRETS[table].length > 0 ? `select (${namesIn(table, false).join()})` : 'select';

/** The view runs as the table's owner, past its policies, so it repeats the one for reading. */
export function viewStatements(table: Table, mayRead: string): string[] {
  const view = sourceOf(table);
  const masked = namesIn(table, true).map(
    (name) => `case when not ${hiding('farm_id')} or ${isOwn(table)} then ${name} end as ${name}`,
  );
  return [
    `drop view if exists ${view}`,
    `create view ${view} with (security_barrier) as
      select ${[...namesIn(table, false), ...masked].join()}
      from ${getTableName(schema[table])} where ${mayRead}`,
    `grant select on ${view} to truffle_member`,
  ];
}

/** The condition on which a step of the history gives no secret away. */
export function tellsNoSecret(): string {
  const secretSteps = TABLES_WITH_SECRETS.map(
    (table) => `table_name = '${table}' and (before || after) ?| '{${SECRETS[table].join()}}'
      and not exists (
        select from ${getTableName(schema[table])} entry
        where entry.id = row_id and entry.farm_id = history.farm_id and ${isOwn(table)}
      )`,
  );
  return `not (${hiding('farm_id')} and (${secretSteps.join(' or ')}))`;
}

const definer = (name: string, body: string) =>
  `create or replace function ${name}() returns trigger
    language plpgsql security definer set search_path = public, pg_temp as $$ ${body} $$`;

/** Someone who weighs a bag without seeing its place can neither supply it nor erase it. */
export function weighingStatements(): string[] {
  const columns = [...namesIn('harvests', true), 'dug_by'];
  const assign = (from: (name: string) => string) =>
    columns.map((name) => `new.${name} := ${from(name)};`).join(' ');
  return [
    definer(
      'keep_hidden_place',
      `declare dig digs;
      begin
        if not ${hiding('new.farm_id')} then return new; end if;
        if tg_op = 'UPDATE' then
          ${assign((name) => `old.${name}`)}
        else
          select * into dig from digs where id = new.dig_id and farm_id = new.farm_id;
          ${assign((name) => `dig.${name === 'dug_by' ? 'created_by' : name}`)}
        end if;
        return new;
      end`,
    ),
    `create or replace trigger bag_weighed before insert on harvests for each row
      when (new.dug_by <> new.created_by) execute function keep_hidden_place()`,
    `create or replace trigger weighing_changed before update on harvests for each row
      when (old.dug_by <> old.created_by) execute function keep_hidden_place()`,
  ];
}

/** A conflict's reply is remembered for repeats, and may hold what its member no longer sees. */
export function outcomeStatements(): string[] {
  const paths = [...new Set(Object.values(SECRETS).flat())].flatMap((key) =>
    ['losing', 'displaced'].map((side) => `'{${side},${key}}'`),
  );
  return [
    definer(
      'forget_hidden_places',
      `begin
        update applied_changes set outcome = outcome #- ${paths.join(' #- ')}
          where farm_id = new.farm_id and user_id = new.user_id and outcome ? 'losing';
        return null;
      end`,
    ),
    `create or replace trigger positions_hidden after insert or update on memberships for each row
      when (new.role > 'manager' and not new.sees_positions) execute function forget_hidden_places()`,
  ];
}
