import { declarationOf, TABLES } from '@/domain/rows';

const LATER_TABLES = TABLES.filter((table) => declarationOf(table).since > 1);

/** Leaves a phone's caches as the first release's app would have: past rows that it skipped. */
export function asIfPulledByFirstRelease(values) {
  const isLater = (name) => LATER_TABLES.some((table) => name.includes(`${table}/`));
  for (const [key, text] of values) {
    if (!key.includes('/cache/')) continue;
    if (isLater(key)) values.delete(key);
    if (!key.endsWith('/cursor')) continue;
    const { cursor, complete, chunks, keepsFrom } = JSON.parse(text);
    const known = Object.fromEntries(Object.entries(chunks).filter(([name]) => !isLater(name)));
    // That release kept no cursor once it had dropped rows.
    if (keepsFrom) values.delete(key);
    else values.set(key, JSON.stringify({ cursor, complete, chunks: known }));
  }
}

/**
 * A line to a server that, until `upgrade`, does not name its release. A push of anything that
 * the first release would have acknowledged and then dropped is noted in `erased`.
 */
export function firstReleaseServer(server) {
  let upgraded = false;
  const erased = [];
  async function fetch(url, init) {
    const response = await server.fetch(url, init);
    if (upgraded || !response.ok || !url.includes('/changes')) return response;
    const { release: _, ...reply } = await response.json();
    if (init.method === 'POST') {
      for (const { table, payload } of JSON.parse(init.body).changes) {
        const { since, fields } = declarationOf(table);
        const isLater = (key) =>
          payload[key] !== null && Math.max(since, fields[key]?.since ?? 1) > 1;
        erased.push(...Object.keys(payload).filter(isLater));
      }
    }
    return Response.json(reply);
  }
  return { ...server, fetch, erased, upgrade: () => void (upgraded = true) };
}
