import { nextTurn } from '@/core/serial';
import type { CacheIndex, TableRows } from '@/db/cache';
import { unpackRows } from '@/domain/columns';
import { canRead } from '@/domain/roles';
import { TABLES } from '@/domain/rows';
import type { PullPage } from '@/domain/wire';

import { answered, QUICK_REPLY_MS, type Link } from './link';
import { createPager, fetchPage } from './pages';
import { resendPhotos } from './photos';
import { lostByServer } from './recovery';

const rowsOf = (page: PullPage): TableRows =>
  TABLES.flatMap((table): TableRows => {
    const columns = page.changes[table];
    return columns ? [[table, unpackRows(table, columns)]] : [];
  });

async function store(link: Link, index: CacheIndex, rows: TableRows, page: PullPage) {
  const { local, farmId } = link;
  const written = await local
    .cache(farmId)
    .add(index, rows, { cursor: page.cursor, complete: !page.more })
    .catch((error: unknown) => {
      local.viewOf(farmId)?.markIncomplete();
      throw error;
    });
  await local.viewOf(farmId)?.refresh(written);
  return written.index;
}

/** Replaces a cache that may hold what the server has lost, once that is safe in the queue. */
async function rebuild(link: Link, index: CacheIndex, first: PullPage) {
  const { local, farmId } = link;
  const clockError = Date.parse(first.now) - local.device.now();
  // The server's word that it has these may date from before the restore.
  local.queue.setAnswers(answered(link).map((change) => [change, undefined]));

  let page = first;
  let rows = rowsOf(page);
  while (page.more) {
    page = await fetchPage({ ...link, receipts: [] }, page.cursor);
    rows = [...(page.reset ? [] : rows), ...rowsOf(page)];
  }
  const lost = await lostByServer(link, index.names, rows, clockError);
  await resendPhotos(local, lost);
  await local.queue.addInFront(lost);
  await local.cache(farmId).clear();
  link.receipts = [];
  await store(link, { manifest: null, names: [] }, rows, page);
}

/** Brings the cache up to date. True when it was rebuilt, which may have queued changes. */
export async function pullChanges(link: Link): Promise<boolean> {
  const cache = link.local.cache(link.farmId);
  let index = await cache.index();
  const askedAt = link.local.device.now();
  let page = await fetchPage(link, index.manifest?.cursor ?? '');
  const pageAfter = createPager(link, link.local.device.now() - askedAt < QUICK_REPLY_MS);
  for (;;) {
    if (page.reset === 'restore' || (!index.manifest && index.names.length > 0)) {
      await rebuild(link, index, page);
      return true;
    }
    if (page.cursor === index.manifest?.cursor && index.manifest.complete) return false;
    // The next pages travel while this one is stored.
    const next = pageAfter(page);
    if (next) await nextTurn();
    for (const table of TABLES) {
      if (!canRead(page.role, table)) index = await cache.dropTable(index, table);
    }
    index = await store(link, index, rowsOf(page), page);
    if (!next) return false;
    page = await next;
  }
}
