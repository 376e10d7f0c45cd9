import { sql } from 'drizzle-orm';

import type { Marks } from '@/domain/wire';

import { rowsOf, type Queries } from './engine';

/** Digests of all that these users' apps show. They tell that something changed, and not what. */
export async function readMarks(tx: Queries, userIds: string[]): Promise<Map<string, Marks>> {
  const rows = await rowsOf<Marks & { id: string }>(
    tx,
    sql`
    with watcher as (select unnest(string_to_array(${userIds.join()}, ',')::uuid[]) id),
    farm as materialized (
      select id,
        (select token from commits where farm_id = farms.id order by version desc limit 1) head,
        md5(farms::text || (
          select string_agg(memberships::text || display_name, '' order by user_id)
          from memberships join users on users.id = user_id where farm_id = farms.id
        )) team
      from farms where id in (select farm_id from memberships where user_id in (table watcher))
    )
    select watcher.id,
      left(md5(concat(string_agg(head, '' order by farm.id))), 16) as entries,
      left(md5(concat(
        string_agg(team, '' order by farm.id),
        (select string_agg(token_hash, '' order by token_hash) from sessions where user_id = watcher.id)
      )), 16) as team
    from watcher left join memberships on user_id = watcher.id left join farm on farm.id = farm_id
    group by watcher.id`,
  );
  return new Map(rows.map(({ id, ...marks }) => [id, marks]));
}
