import { packRows, unpackRows, type Columns, type StoredRow } from '@/domain/columns';
import { declarationOf, type Table } from '@/domain/rows';

import type { Device } from './device';

const MANIFEST = 'cursor';

interface Manifest {
  cursor: string;
  /** Whether the last pull reached the end. */
  complete: boolean;
  /** Each chunk's name, with a mark that changes whenever it is rewritten. */
  chunks: Record<string, string>;
}

export interface CacheIndex {
  /** Null when there is none, or when a chunk that it lists is gone. */
  manifest: Manifest | null;
  names: string[];
}

export type TableRows = [Table, StoredRow[]][];
export type Chunks = Map<string, StoredRow[]>;

export const tableOfChunk = (name: string) => name.slice(0, name.indexOf('/')) as Table;

export const isBulky = (name: string): boolean => declarationOf(tableOfChunk(name)).large === true;

function intoChunks(tables: TableRows): Chunks {
  const chunks: Chunks = new Map();
  for (const [table, rows] of tables) {
    for (const row of rows) {
      const name = `${table}/${Math.floor(row.ordinal / declarationOf(table).rowsPerChunk)}`;
      if (!chunks.get(name)?.push(row)) chunks.set(name, [row]);
    }
  }
  return chunks;
}

function parseChunk(name: string, text: string | null | undefined): StoredRow[] | null {
  try {
    return text ? unpackRows(tableOfChunk(name), JSON.parse(text) as Columns) : null;
  } catch {
    return null;
  }
}

/** One farm's rows as the server last gave them. Nothing here is the only copy of anything. */
export class FarmCache {
  constructor(private readonly device: Device) {}

  async index(): Promise<CacheIndex> {
    const [text] = await this.device.storage.read([MANIFEST]);
    const names = new Set(await this.device.storage.keys(''));
    names.delete(MANIFEST);
    const manifest = JSON.parse(text ?? 'null') as Manifest | null;
    const whole = manifest && Object.keys(manifest.chunks).every((name) => names.has(name));
    return { manifest: whole ? manifest : null, names: [...names] };
  }

  /** Leaves out a chunk that is missing or damaged; a failed read throws. */
  async read(names: string[]): Promise<Chunks> {
    const texts = await this.device.storage.read(names);
    return new Map(
      names.flatMap((name, index) => {
        const rows = parseChunk(name, texts[index]);
        return rows ? [[name, rows] as const] : [];
      }),
    );
  }

  /** Adds a pulled page: the chunks first, so that the cursor never runs ahead of them. */
  async add(index: CacheIndex, tables: TableRows, position: Omit<Manifest, 'chunks'>) {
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

    // Plots, dogs and types go first: if space runs out, the forms still have them.
    const written = [...chunks].sort(([a], [b]) => Number(isBulky(a)) - Number(isBulky(b)));
    await this.device.storage.write(
      written.map(([name, rows]) => [name, JSON.stringify(packRows(rows))]),
    );
    const mark = this.device.newId().slice(-8);
    const marks = Object.fromEntries(written.map(([name]) => [name, mark]));
    const manifest = { ...position, chunks: { ...index.manifest?.chunks, ...marks } };
    await this.device.storage.write([[MANIFEST, JSON.stringify(manifest)]]);
    return { chunks, index: { manifest, names: [...new Set([...index.names, ...chunks.keys()])] } };
  }

  /** Forgets a table that the member may no longer read. */
  async dropTable({ manifest, names }: CacheIndex, table: Table): Promise<CacheIndex> {
    const stays = (name: string) => tableOfChunk(name) !== table;
    const chunks = Object.entries(manifest?.chunks ?? {}).filter(([name]) => stays(name));
    const rest = manifest && { ...manifest, chunks: Object.fromEntries(chunks) };
    if (names.every(stays)) return { manifest, names };
    // With the cursor kept, a promotion before the next pull would not bring the table back.
    await this.distrust();
    await this.device.storage.remove(names.filter((name) => !stays(name)));
    return { manifest: rest, names: names.filter(stays) };
  }

  /** Makes the next pull start afresh. */
  distrust(): Promise<void> {
    return this.device.storage.remove([MANIFEST]);
  }

  /** The cursor goes first, so that a half-cleared cache is never taken for a whole one. */
  async clear(which: (name: string) => boolean = () => true): Promise<void> {
    await this.distrust();
    await this.device.storage.remove((await this.device.storage.keys('')).filter(which));
  }
}
