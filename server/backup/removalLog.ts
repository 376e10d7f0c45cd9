import { appendFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import * as v from 'valibot';

import { ROLES } from '@/domain/roles';
import { uuid } from '@/domain/values';

import { rowsOf } from '../database/database';
import { flush } from '../database/disk';
import { READ_ONLY, type Engine } from '../database/engine';
import { REMOVAL_KINDS } from '../database/removalSchema';
import { takeTurns } from '../turns';

// Triggers note each loss of access in the `removals` table. This copy of it lies outside the
// database, so that a restore, by whatever means, cannot turn it back.

const removal = v.object({
  id: uuid,
  at: v.pipe(v.string(), v.isoTimestamp()),
  kind: v.picklist(REMOVAL_KINDS),
  farmId: v.nullable(uuid),
  subject: v.string(),
  role: v.nullable(v.picklist(ROLES)),
});

export type Removal = v.InferOutput<typeof removal>;

const logIn = (folder: string) => path.join(folder, 'removals.jsonl');

/** A crash can leave half a line, which the next copy writes again. */
function readLine(line: string): Removal[] {
  try {
    return [v.parse(removal, JSON.parse(line))];
  } catch {
    return [];
  }
}

export async function readRemovalLog(folder: string): Promise<Removal[]> {
  const text = await readFile(logIn(folder), 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return '';
    throw error;
  });
  return text.split('\n').flatMap(readLine);
}

/** Longer than any transaction, since one that began earlier may commit later. */
const OVERLAP = sql`interval '1 hour'`;

/** Gives the function that appends the removals which the log lacks. */
export function removalCopier(engine: Engine, folder: string, logged: Removal[]) {
  const ids = new Set(logged.map(({ id }) => id));
  const inTurn = takeTurns();
  let newest = '-infinity';

  async function copy() {
    const query = sql`
      select id, to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"') as at, kind,
        farm_id as "farmId", subject, role
      from removals where at > ${newest}::text::timestamptz - ${OVERLAP} order by removals.at`;
    const recent = await engine.transact((tx) => rowsOf<Removal>(tx, query), READ_ONLY);
    const fresh = recent.filter(({ id }) => !ids.has(id));
    if (fresh.length > 0) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      const lines = fresh.map((one) => `\n${JSON.stringify(one)}`).join('');
      await appendFile(logIn(folder), lines, { mode: 0o600, flush: true });
      await flush(folder);
    }
    for (const { id } of fresh) ids.add(id);
    newest = recent.at(-1)?.at ?? newest;
  }
  return () => inTurn(copy);
}
