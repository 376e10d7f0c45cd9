import type { InferOutput } from 'valibot';

import { packRows, unpackRows, type Columns, type StoredRow } from '@/domain/columns';
import { RELEASE } from '@/domain/declaration';
import { declarationOf, TABLES, type Table } from '@/domain/rows';
import { groupBy } from '@/domain/totals';
import { spanOf } from '@/domain/wire';

import type { Device } from './device';
import type { Holding } from './holdings';
import { readStored, storedChunk, storedManifest } from './stored';

const MANIFEST = 'cursor';

type Manifest = InferOutput<typeof storedManifest>;

export type Position = Pick<Manifest, 'cursor' | 'complete' | 'serverRelease'> &
  Partial<Pick<Manifest, 'release' | 'keepsFrom'>>;

export interface CacheIndex {
  /** Null when there is none, or when a chunk that it lists is gone. */
  manifest: Manifest | null;
  names: string[];
}

export type TableRows = [Table, StoredRow[]][];
export type Chunks = Map<string, StoredRow[]>;

export const tableOfChunk = (name: string) => name.slice(0, name.indexOf('/')) as Table;
/** Later chunks hold the rows that were created later. */
export const numberOfChunk = (name: string) => Number(name.slice(name.indexOf('/') + 1));

const isChunk = (name: string) => TABLES.includes(tableOfChunk(name));

export const isBulky = (name: string): boolean =>
  isChunk(name) && declarationOf(tableOfChunk(name)).large === true;

function intoChunks(tables: TableRows): Chunks {
  const chunks: Chunks = new Map();
  for (const [table, rows] of tables) {
    const { rowsPerChunk } = declarationOf(table);
    for (const [number, own] of groupBy(rows, (row) => Math.floor(row.ordinal / rowsPerChunk))) {
      const name = `${table}/${number}`;
      chunks.set(name, chunks.get(name)?.concat(own) ?? own);
    }
  }
  return chunks;
}

const isOlder = (row: StoredRow, instant: number) => Number(row.occurredAt) < instant;

function shareRead(cursor: string) {
  const { position, head } = spanOf(cursor);
  return position / head;
}

const holdingOf = (manifest: Manifest | null): Holding => ({
  pulled: manifest !== null && manifest.complete && manifest.release >= RELEASE,
  progress: manifest && !manifest.complete ? shareRead(manifest.cursor) : null,
  keepsFrom: manifest?.keepsFrom,
});

/** Whether the device has all that the server had at the last pull. */
export function isWhole({ manifest }: CacheIndex): boolean {
  const { pulled, keepsFrom } = holdingOf(manifest);
  return pulled && !keepsFrom;
}

/** One farm's rows as the server last gave them. Nothing here is the only copy of anything. */
export class FarmCache {
  constructor(
    private readonly device: Device,
    private readonly report: (holding: Holding) => void,
  ) {}

  async index(): Promise<CacheIndex> {
    const [text] = await this.device.storage.read([MANIFEST]);
    const names = new Set((await this.device.storage.keys('')).filter(isChunk));
    const manifest = readStored(storedManifest, text);
    const whole = manifest && Object.keys(manifest.chunks).every((name) => names.has(name));
    this.report(holdingOf(whole ? manifest : null));
    return { manifest: whole ? manifest : null, names: [...names] };
  }

  /** Leaves out a chunk that is missing or damaged; a failed read throws. */
  async read(names: string[]): Promise<Chunks> {
    const texts = await this.device.storage.read(names);
    return new Map(
      names.flatMap((name, index) => {
        const columns = readStored(storedChunk, texts[index]) as Columns | undefined;
        return columns ? [[name, unpackRows(tableOfChunk(name), columns)] as const] : [];
      }),
    );
  }

  /** Adds a pulled page: the chunks first, so that the cursor never runs ahead of them. */
  async add(index: CacheIndex, tables: TableRows, position: Position) {
    const chunks = intoChunks(tables);
    const existing = index.names.filter((name) => chunks.has(name));
    const earlier = await this.read(existing);
    if (earlier.size < existing.length) {
      await this.distrust();
      throw new Error('A cached chunk is damaged');
    }
    for (const [name, rows] of earlier) {
      const pulled = chunks.get(name) ?? [];
      const replaced = new Set(pulled.map(({ id }) => id));
      chunks.set(name, [...rows.filter(({ id }) => !replaced.has(id)), ...pulled]);
    }

    const cutOff = Math.max(position.keepsFrom ?? 0, index.manifest?.keepsFrom ?? 0);
    let keepsFrom = index.manifest?.keepsFrom;
    for (const [name, rows] of cutOff > 0 ? chunks : []) {
      const recent = isBulky(name) ? rows.filter((row) => !isOlder(row, cutOff)) : rows;
      if (recent.length < rows.length) keepsFrom = cutOff;
      if (recent.length > 0 || earlier.has(name)) chunks.set(name, recent);
      else chunks.delete(name);
    }

    // Plots, dogs and types go first: if space runs out, the forms still have them.
    const written = [...chunks].sort(([a], [b]) => Number(isBulky(a)) - Number(isBulky(b)));
    await this.device.storage.write(
      written.map(([name, rows]) => [name, JSON.stringify(packRows(rows))]),
    );
    const mark = this.device.newId().slice(-8);
    const marks = Object.fromEntries(written.map(([name]) => [name, mark]));
    const manifest = {
      release: index.manifest?.release ?? RELEASE,
      ...position,
      keepsFrom,
      chunks: { ...index.manifest?.chunks, ...marks },
    };
    await this.writeManifest(manifest);
    return { chunks, index: { manifest, names: [...new Set([...index.names, ...chunks.keys()])] } };
  }

  /** Forgets a table that the member may no longer read. */
  async dropTable(index: CacheIndex, table: Table): Promise<CacheIndex> {
    const dropped = index.names.filter((name) => tableOfChunk(name) === table);
    // With the cursor kept, a promotion before the next pull would not bring the table back.
    return dropped.length > 0 ? this.drop(index, dropped) : index;
  }

  /** Frees the chunks that hold only older rows. The cursor stays, so they are not pulled again. */
  async keepFrom(instant: number): Promise<void> {
    const index = await this.index();
    const old: string[] = [];
    for (const name of index.names.filter(isBulky)) {
      const rows = (await this.read([name])).get(name);
      if (rows?.every((row) => isOlder(row, instant))) old.push(name);
    }
    if (old.length === 0) return;
    const { manifest } = await this.drop(index, old);
    if (!manifest) return;
    const keepsFrom = Math.max(instant, manifest.keepsFrom ?? 0);
    await this.writeManifest({ ...manifest, keepsFrom });
  }

  private async writeManifest(manifest: Manifest) {
    await this.device.storage.write([[MANIFEST, JSON.stringify(manifest)]]);
    this.report(holdingOf(manifest));
  }

  private async drop({ manifest, names }: CacheIndex, dropped: string[]): Promise<CacheIndex> {
    await this.distrust();
    await this.device.storage.remove(dropped);
    const stays = (name: string) => !dropped.includes(name);
    const chunks = Object.entries(manifest?.chunks ?? {}).filter(([name]) => stays(name));
    return {
      manifest: manifest && { ...manifest, chunks: Object.fromEntries(chunks) },
      names: names.filter(stays),
    };
  }

  /** Makes the next pull start afresh. */
  distrust(): Promise<void> {
    this.report(holdingOf(null));
    return this.device.storage.remove([MANIFEST]);
  }

  /** The cursor goes first, so that a half-cleared cache is never taken for a whole one. */
  async clear(which: (name: string) => boolean = () => true): Promise<void> {
    await this.distrust();
    await this.device.storage.remove((await this.device.storage.keys('')).filter(which));
  }
}
