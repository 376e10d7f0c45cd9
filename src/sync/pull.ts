import { nextTurn } from '@/core/serial';
import { tableOfChunk, type CacheIndex, type Position, type TableRows } from '@/db/cache';
import { unpackRows } from '@/domain/columns';
import { RELEASE } from '@/domain/declaration';
import { pick, sameIn } from '@/domain/edits';
import { canRead } from '@/domain/roles';
import { declarationOf, REFERENCES, TABLES } from '@/domain/rows';
import { hidesPositions, isHiddenFrom, SECRETS, TABLES_WITH_SECRETS } from '@/domain/secrets';
import { CURSOR, spanOf, type PullPage } from '@/domain/wire';

import { answered, unanswered, type Link } from './link';
import { noteOverrulings, redactNotices } from './notices';
import { createPager, fetchPage } from './pages';
import { resendPhotos } from './photos';
import { lostByServer } from './recovery';

const rowsOf = (page: PullPage): TableRows =>
  TABLES.flatMap((table): TableRows => {
    const columns = page.changes[table];
    return columns ? [[table, unpackRows(table, columns)]] : [];
  });

const positionAfter = ({ cursor, more, release = 1 }: PullPage): Position => ({
  cursor,
  complete: !more,
  serverRelease: release,
});

function authorsIn(tables: TableRows): string[] {
  const authors = new Set<string>();
  for (const [, rows] of tables) {
    for (const { createdBy, deletedBy } of rows) authors.add(createdBy).add(deletedBy ?? createdBy);
  }
  return [...authors];
}

async function store(link: Link, index: CacheIndex, rows: TableRows, position: Position) {
  const { local, farmId } = link;
  await link.learnAuthors?.(farmId, authorsIn(rows));
  const cache = local.cache(farmId);
  let attempts = 0;
  const written = await local
    .makingRoom(async (keepsFrom) => {
      if (attempts++ === 0) return cache.add(index, rows, position);
      const left = await cache.index();
      // The rows stored so far have lost their cursor, so the next pull starts afresh.
      if (index.manifest && !left.manifest) throw new Error('The cache gave way');
      return cache.add(left, rows, { ...position, keepsFrom });
    })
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
  const overruled = [...(page.overruled ?? [])];
  while (page.more) {
    page = await fetchPage({ ...link, receipts: [] }, page.cursor);
    rows = [...(page.reset ? [] : rows), ...rowsOf(page)];
    overruled.push(...(page.overruled ?? []));
  }
  await noteOverrulings(local, farmId, overruled);
  const lost = await lostByServer(link, index.names, rows, clockError);
  await resendPhotos(local, lost);
  await local.queue.addInFront(lost);
  await local.cache(farmId).clear();
  link.receipts = [];
  await store(link, { manifest: null, names: [] }, rows, positionAfter(page));
}

/** Blanks others' positions at once: the pull that replaces them may never get to its end. */
async function forgetSecrets(link: Link, stored: CacheIndex, page: PullPage) {
  const { local, farmId } = link;
  const member = { ...page, userId: local.userId };
  let index = stored;
  for (const table of TABLES_WITH_SECRETS) {
    const chunks = await local
      .cache(farmId)
      .read(index.names.filter((name) => tableOfChunk(name) === table));
    const blanked = [...chunks.values()]
      .flat()
      .filter((row) => isHiddenFrom(member, table, row))
      .map((row) => ({ ...row, ...pick({}, SECRETS[table]) }));
    await redactNotices(
      local,
      blanked.map(({ id }) => id),
      SECRETS[table],
    );
    // Under the old cursor, so that this is done again if it is cut short.
    if (index.manifest && blanked.length > 0)
      index = await store(link, index, [[table, blanked]], index.manifest);
  }
  return index;
}

/** Pulls the tables that an earlier release of the app moved the cursor past. */
async function pullSkippedTables(link: Link, stored: CacheIndex, last: PullPage) {
  const { release = RELEASE } = stored.manifest ?? {};
  if (release >= RELEASE) return;
  let index = stored;
  const skipped = TABLES.filter((table) => declarationOf(table).since > release);
  for (const table of skipped.filter((one) => one in last.changes)) {
    for (let since = '', more = true; more;) {
      const page = await fetchPage({ ...link, receipts: [] }, since, table);
      index = await store(link, index, rowsOf(page), positionAfter(last));
      ({ cursor: since, more } = page);
    }
  }
  await store(link, index, [], { ...positionAfter(last), release: RELEASE });
}

/** The small tables that entries name: without them a form has no plots, dogs or types to offer. */
const ESSENTIALS = TABLES.filter(
  (table) =>
    !declarationOf(table).large &&
    TABLES.some((other) => REFERENCES[other].some(([, target]) => target === table)),
);

/** Fetches those tables ahead of a long pull, which goes on from `reached` as if it had not. */
async function pullEssentials(link: Link, stored: CacheIndex, reached: PullPage) {
  const tables = ESSENTIALS.filter((table) => table in reached.changes);
  const { position } = spanOf(reached.cursor);
  let index = stored;
  for (let page = reached; page.more;) {
    page = await fetchPage({ ...link, receipts: [] }, page.cursor, ...tables);
    if (page.reset) return index;
    // It names the later commit, so that a restore which undoes these rows is noticed.
    const cursor = page.cursor.replace(CURSOR, `$1.$2.${position}.$4`);
    index = await store(link, index, rowsOf(page), { ...positionAfter(reached), cursor });
  }
  link.hasEssentials = true;
  return index;
}

/** Brings the cache up to date. True when it stopped because there is something to push first. */
export async function pullChanges(link: Link): Promise<boolean> {
  const cache = link.local.cache(link.farmId);
  let index = await cache.index();
  const waitingBefore = unanswered(link).length;
  let page = await fetchPage(link, index.manifest?.cursor ?? '');
  const pageAfter = createPager(link);
  for (;;) {
    if (page.reset === 'restore' || (!index.manifest && index.names.length > 0)) {
      await rebuild(link, index, page);
      return true;
    }
    const position = positionAfter(page);
    if (index.manifest && sameIn(Object.keys(position), position, index.manifest)) break;
    const isLong = page.more && !link.pace.down.isQuick;
    // On a quick line the next pages travel while this one is stored.
    let next = isLong ? undefined : pageAfter(page);
    if (next) await nextTurn();
    if (page.reset && hidesPositions(page)) index = await forgetSecrets(link, index, page);
    for (const table of TABLES) {
      if (!canRead(page.role, table)) index = await cache.dropTable(index, table);
    }
    await noteOverrulings(link.local, link.farmId, page.overruled ?? []);
    index = await store(link, index, rowsOf(page), position);
    if (isLong) {
      if (!link.hasEssentials && page.release) index = await pullEssentials(link, index, page);
      // A find saved meanwhile must not wait for the rest.
      if (unanswered(link).length > waitingBefore) return true;
      next = pageAfter({ ...page, cursor: index.manifest?.cursor ?? page.cursor });
    }
    if (!next) break;
    page = await next;
  }
  link.hasEssentials = false;
  await pullSkippedTables(link, index, page);
  return false;
}
