import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';

import * as v from 'valibot';

import { flush, freeBytes, MB } from '../database/disk';
import { ROOM_TO_WRITE } from '../database/embedded';
import { StartupError } from '../settings';

// A backup is gzipped lines of JSON: a header, pages of rows, and an end mark.

export const EXTENSION = '.jsonl.gz';
export const UNFINISHED = '.unfinished';
export const FORMAT = 'truffle-notebook backup';

const header = v.object({ format: v.literal(FORMAT), migration: v.number(), takenAt: v.string() });

/** Each value is PostgreSQL's own text for it, which reads back exactly. */
const page = v.object({
  table: v.string(),
  columns: v.array(v.string()),
  rows: v.custom<(string | null)[][]>(Array.isArray),
});

export type Header = v.InferOutput<typeof header>;
export type Page = v.InferOutput<typeof page>;

const END = '"end"';

/** A backup that shares the database's disk must not be what fills it. */
const ROOM_TO_LEAVE = ROOM_TO_WRITE + 32 * MB;

export class DiskTooFull extends StartupError {}

export type WriteLine = (json: string) => Promise<void>;

/** The file gets its name only once it is whole and on the disk. */
export async function writeBackupFile(file: string, fill: (write: WriteLine) => Promise<void>) {
  const folder = path.dirname(file);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const unfinished = `${file}.${randomUUID()}${UNFINISHED}`;
  const handle = await open(unfinished, 'wx', 0o600);
  const write: WriteLine = async (json) => {
    if ((await freeBytes(folder)) < ROOM_TO_LEAVE) {
      throw new DiskTooFull(`The disk of ${folder} is too full for a backup.`);
    }
    await handle.appendFile(await promisify(gzip)(`${json}\n`, { level: 3 }));
  };
  try {
    await fill(write)
      .then(() => write(END))
      .then(() => handle.sync())
      .finally(() => handle.close());
    await rename(unfinished, file);
    await flush(folder);
  } finally {
    await rm(unfinished, { force: true });
  }
}

async function* linesOf(file: string) {
  const input = pipeline(createReadStream(file), createGunzip(), () => undefined);
  for await (const line of createInterface({ input })) {
    if (line === END) return;
    yield JSON.parse(line) as unknown;
  }
  throw new Error('It ends too soon');
}

/** Reads the whole file, so that a damaged one is refused before anything is changed. */
export async function checkBackupFile(file: string): Promise<Header> {
  try {
    const lines = linesOf(file);
    const first = v.parse(header, (await lines.next()).value);
    for await (const line of lines) v.parse(page, line);
    return first;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const isUnreadable = code?.startsWith('E') && !code.startsWith('ERR');
    throw new StartupError(
      isUnreadable ? `Cannot read ${file}: ${code}.` : `${file} is not a whole backup.`,
    );
  }
}

export async function* pagesOf(file: string): AsyncGenerator<Page> {
  const lines = linesOf(file);
  await lines.next();
  for await (const line of lines) yield v.parse(page, line);
}
