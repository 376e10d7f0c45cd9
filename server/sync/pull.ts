import { RELEASE } from '@/domain/declaration';
import { LIMITS } from '@/domain/limits';
import { canRead } from '@/domain/roles';
import { declarationOf, TABLES, type Table } from '@/domain/rows';
import type { PullPage } from '@/domain/wire';

import type { FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';
import { latestCommit, readCursor, scopeOf, wasRestored, writeCursor } from './commits';
import { overruledBetween } from './history';
import { pageEnd } from './pageEnd';
import { selectColumns } from './tables';

/** Every written row takes its own version, so a span of versions bounds a page. */
const PAGE_VERSIONS = 5000;
/** Where every other farm waits while a page is read. */
export const SHORT_PAGE_VERSIONS = 2000;
const MAX_LATER = 40;

interface PullQuery {
  since: string;
  receipt: string[];
  table?: Table[] | undefined;
  maxBytes?: number | undefined;
  device?: string | undefined;
}

export async function pull(
  access: FarmAccess,
  query: PullQuery,
  pageVersions = PAGE_VERSIONS,
): Promise<PullPage> {
  const { role } = access;
  if (query.table?.some((table) => !canRead(role, table))) throw new Refusal(403, 'forbidden');

  const head = await latestCommit(access);
  const cursor = query.since ? readCursor(query.since) : null;
  let reset: PullPage['reset'];
  if (await wasRestored(access, [query.since, ...query.receipt], head)) reset = 'restore';
  else if (cursor && cursor.scope !== scopeOf(access)) reset = 'role';

  const from = reset ? 0 : (cursor?.position ?? 0);
  const tables = TABLES.filter(
    (table) => canRead(role, table) && (query.table?.includes(table) ?? true),
  );
  const filled = from < head.version ? tables.filter((table) => head.rowCounts[table]) : [];
  // The few rows of small tables are spread over all the versions.
  const span = tables.some((table) => declarationOf(table).large) ? pageVersions : Infinity;
  const maxBytes = Math.min(query.maxBytes ?? Infinity, LIMITS.pageBytes);
  const furthest = Math.min(head.version, from + span);
  const to =
    filled.length > 0 ? await pageEnd(access, filled, { from, to: furthest, maxBytes }) : furthest;
  const changes: PullPage['changes'] = {};
  for (const table of tables) {
    changes[table] = filled.includes(table) ? await selectColumns(access, table, { from, to }) : {};
  }
  const writers = [access.userId, ...(query.device ? [query.device] : [])];
  const overruled = from < to ? await overruledBetween(access, writers, { from, to }) : [];
  const later: string[] = [];
  // Only a client that names a size knows that a page may end before the next one's start.
  const last = query.maxBytes === undefined ? 0 : head.version;
  for (let start = to + pageVersions; start < last && later.length < MAX_LATER;) {
    later.push(writeCursor(head, start, access));
    start += pageVersions;
  }
  return {
    cursor: writeCursor(head, to, access),
    more: to < head.version,
    later,
    ...(reset && { reset }),
    role,
    seesPositions: access.seesPositions,
    now: new Date().toISOString(),
    release: RELEASE,
    changes,
    ...(overruled.length > 0 && { overruled }),
  };
}
