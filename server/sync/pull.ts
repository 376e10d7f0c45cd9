import { RELEASE } from '@/domain/declaration';
import { canRead } from '@/domain/roles';
import { TABLES, type Table } from '@/domain/rows';
import type { PullPage } from '@/domain/wire';

import type { FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';
import { latestCommit, readCursor, scopeOf, wasRestored, writeCursor } from './commits';
import { overruledBetween } from './history';
import { selectColumns } from './tables';

/** Every written row takes its own version, so a span of versions bounds a page. */
const PAGE_VERSIONS = 5000;

interface PullQuery {
  since: string;
  receipt: string[];
  table?: Table | undefined;
  device?: string | undefined;
}

export async function pull(access: FarmAccess, query: PullQuery): Promise<PullPage> {
  const { role } = access;
  if (query.table && !canRead(role, query.table)) throw new Refusal(403, 'forbidden');

  const head = await latestCommit(access);
  const cursor = query.since ? readCursor(query.since) : null;
  let reset: PullPage['reset'];
  if (await wasRestored(access, [query.since, ...query.receipt], head)) reset = 'restore';
  else if (cursor && cursor.scope !== scopeOf(role)) reset = 'role';

  const from = reset ? 0 : (cursor?.position ?? 0);
  const to = Math.min(head.version, from + PAGE_VERSIONS);
  const changes: PullPage['changes'] = {};
  for (const table of query.table ? [query.table] : TABLES) {
    if (!canRead(role, table)) continue;
    const unchanged = from >= to || !head.rowCounts[table];
    changes[table] = unchanged ? {} : await selectColumns(access, table, { from, to });
  }
  const writers = [access.userId, ...(query.device ? [query.device] : [])];
  const overruled = from < to ? await overruledBetween(access, writers, { from, to }) : [];
  // Never the last page: read after the others, it holds any row that moved out of them meanwhile.
  const later: string[] = [];
  for (let start = to + PAGE_VERSIONS; start + PAGE_VERSIONS < head.version;) {
    later.push(writeCursor(head, start, role));
    start += PAGE_VERSIONS;
  }
  return {
    cursor: writeCursor(head, to, role),
    more: to < head.version,
    later,
    ...(reset && { reset }),
    role,
    now: new Date().toISOString(),
    release: RELEASE,
    changes,
    ...(overruled.length > 0 && { overruled }),
  };
}
