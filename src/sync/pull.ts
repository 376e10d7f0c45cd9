import { nextTurn } from '@/core/serial';
import type { CacheIndex, TableRows } from '@/db/cache';
import { unpackRows } from '@/domain/columns';
import { canRead } from '@/domain/roles';
import { TABLES } from '@/domain/rows';
import type { PullPage } from '@/domain/wire';
import { ApiError } from '@/services/api';

import { answered, type Link } from './link';
import { lostByServer } from './recovery';

async function fetchPage({ api, farmId, receipts }: Link, since: string): Promise<PullPage> {
  const query = `format=columns&since=${since}&receipt=${receipts.join()}`;
  const page = await api<PullPage | null>('GET', `/farms/${farmId}/changes?${query}`);
  if (typeof page?.cursor !== 'string') throw new ApiError(0, 'unreachable');
  return page;
}

const rowsOf = (page: PullPage): TableRows =>
  TABLES.flatMap((table): TableRows => {
    const columns = page.changes[table];
    return columns ? [[table, unpackRows(columns)]] : [];
  });

async function store(link: Link, index: CacheIndex, rows: TableRows, page: PullPage) {
  const { notebook, farmId } = link;
  const written = await notebook
    .cache(farmId)
    .add(index, rows, { cursor: page.cursor, complete: !page.more })
    .catch((error: unknown) => {
      notebook.viewOf(farmId)?.markIncomplete();
      throw error;
    });
  await notebook.viewOf(farmId)?.refresh(written);
  return written.index;
}

/** Replaces a cache that may hold what the server has lost, once that is safe in the queue. */
async function rebuild(link: Link, index: CacheIndex, first: PullPage) {
  const { notebook, farmId } = link;
  const clockError = Date.parse(first.now) - notebook.device.now();
  // The server's word that it has these may date from before the restore.
  notebook.queue.setAnswers(answered(link).map((change) => [change, undefined]));

  let page = first;
  let rows = rowsOf(page);
  while (page.more) {
    page = await fetchPage({ ...link, receipts: [] }, page.cursor);
    rows = [...(page.reset ? [] : rows), ...rowsOf(page)];
  }
  await notebook.queue.addInFront(await lostByServer(link, index.names, rows, clockError));
  await notebook.cache(farmId).clear();
  link.receipts = [];
  await store(link, { manifest: null, names: [] }, rows, page);
}

/** Brings the cache up to date. True when it was rebuilt, which may have queued changes. */
export async function pullChanges(link: Link): Promise<boolean> {
  const cache = link.notebook.cache(link.farmId);
  let index = await cache.index();
  let page = await fetchPage(link, index.manifest?.cursor ?? '');
  for (;;) {
    if (page.reset === 'restore' || (!index.manifest && index.names.length > 0)) {
      await rebuild(link, index, page);
      return true;
    }
    if (page.cursor === index.manifest?.cursor && index.manifest.complete) return false;
    // The next page travels while this one is stored.
    const next = page.more ? fetchPage(link, page.cursor) : null;
    next?.catch(() => undefined);
    if (next) await nextTurn();
    if (!canRead(page.role, 'transactions')) index = await cache.dropTable(index, 'transactions');
    index = await store(link, index, rowsOf(page), page);
    if (!next) return false;
    page = await next;
  }
}
