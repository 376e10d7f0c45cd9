import { setImmediate as breathe } from 'node:timers/promises';

import { eq } from 'drizzle-orm';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { users } from '../database/accountSchema';
import { memberships } from '../database/farmSchema';
import type { FarmAccess } from '../http/access';
import { settingsOf } from '../import/farmFacts';
import { archiveInWorker } from '../import/inWorker';
import type { Step } from '../import/steps';
import { pull, SHORT_PAGE_VERSIONS } from '../sync/pull';
import type { FarmContents } from './format';
import { photoFiles } from './photos';

/** As much as is compressed between two chances for other requests. */
const SLICE_BYTES = 256 * 1024;

async function authorsOf({ tx, farmId }: FarmAccess) {
  const members = await tx
    .select({ id: users.id, name: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.farmId, farmId));
  return Object.fromEntries(members.map(({ id, name }) => [id, name]));
}

/** Read page by page as a phone reads it, which ends on one consistent state. */
async function contentsOf(step: Step): Promise<FarmContents> {
  const pages: string[] = [];
  for (let page = { more: true, cursor: '' }; page.more;) {
    const next = await step((access) =>
      pull(access, { since: page.cursor, receipt: [] }, SHORT_PAGE_VERSIONS),
    );
    pages.push(JSON.stringify(next.changes));
    page = next;
  }
  return { farm: await step(settingsOf), authors: await step(authorsOf), pages };
}

async function* zipped(
  ...sources: (AsyncIterable<[string, Uint8Array]> | [string, Uint8Array][])[]
) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for (const files of sources) {
    for await (const [path, bytes] of files) {
      const entry = path.endsWith('json') ? new ZipDeflate(path) : new ZipPassThrough(path);
      zip.add(entry);
      for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
        entry.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
        yield* ready.splice(0);
        await breathe();
      }
    }
  }
  zip.end();
  yield* ready;
}

/** The whole farm as a zip. A failure on the way breaks the stream, so no part passes for all. */
export async function exportFarm(
  step: Step,
  abandoned: AbortSignal,
): Promise<AsyncIterable<Uint8Array>> {
  const { files, photoIds } = await archiveInWorker(await contentsOf(step), abandoned);
  return zipped(Object.entries(files), photoFiles(step, photoIds));
}
