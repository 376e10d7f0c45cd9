import equal from 'fast-deep-equal';
import type { GenericSchema } from 'valibot';

import { createSerial } from '@/core/serial';

import type { Storage } from './device';
import { Observable } from './observable';
import { readStored } from './stored';

/**
 * Small records, each under its own key and all held in memory. Memory changes only after
 * storage has, so nothing is shown that a kill could take back. Listeners get the records touched.
 */
export class Records<Item extends { key: string }> extends Observable<Item[]> {
  private readonly items = new Map<string, Item>();
  private damagedTexts: Readonly<Record<string, string>> = {};
  private sorted: Item[] | null = null;
  private readonly inTurn = createSerial();

  constructor(
    private readonly storage: Storage,
    private readonly schema: GenericSchema,
  ) {
    super();
  }

  readonly list = (): readonly Item[] =>
    (this.sorted ??= [...this.items.values()].sort((a, b) => (a.key < b.key ? -1 : 1)));

  /** What could not be read, by its key. It stays in storage until it is removed. */
  readonly damaged = () => this.damagedTexts;

  get(key: string): Item | undefined {
    return this.items.get(key);
  }

  put(items: Item[]): Promise<void> {
    return this.inTurn(() => this.store(items));
  }

  /** Resolves once the writes under way have ended. */
  whenIdle(): Promise<void> {
    return this.inTurn(() => Promise.resolve());
  }

  /** Like `put`, but leaves alone what was removed in the meantime. */
  replace(items: Item[]): Promise<void> {
    return this.inTurn(() => this.store(items.filter(({ key }) => this.items.has(key))));
  }

  remove(keys: string[]): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.remove(keys);
      this.setDamaged(keys, []);
      this.apply(keys.map((key) => [key, null]));
    });
  }

  /** Reads these keys again or, given none, whichever have appeared or gone. */
  reload(keys?: string[]): Promise<void> {
    return this.inTurn(async () => {
      const stale = keys ?? (await this.unmatchedKeys());
      const texts = await this.storage.read(stale);
      const damaged: [string, string][] = [];
      const entries = stale.map((key, index): [string, Item | null] => {
        const text = texts[index];
        const item = readStored(this.schema, text) as Item | undefined;
        if (item?.key === key) return [key, item];
        if (typeof text === 'string') damaged.push([key, text]);
        return [key, null];
      });
      this.setDamaged(stale, damaged);
      this.apply(entries);
    });
  }

  /** Lets a subclass keep an index in step. */
  protected reindex?(before: Item | undefined, after: Item | null): void;

  private setDamaged(examined: string[], found: [key: string, text: string][]) {
    const before = Object.entries(this.damagedTexts);
    const after = Object.fromEntries([
      ...before.filter(([key]) => !examined.includes(key)),
      ...found,
    ]);
    if (equal(after, this.damagedTexts)) return;
    this.damagedTexts = after;
    this.notify([]);
  }

  private async unmatchedKeys() {
    const stored = new Set(await this.storage.keys(''));
    const gone = [...this.items.keys()].filter((key) => !stored.has(key));
    return [...gone, ...[...stored].filter((key) => !this.items.has(key))];
  }

  private async store(items: Item[]) {
    await this.storage.write(items.map((item) => [item.key, JSON.stringify(item)]));
    this.apply(items.map((item) => [item.key, item]));
  }

  private apply(entries: [string, Item | null][]) {
    const touched: Item[] = [];
    for (const [key, after] of entries) {
      const before = this.items.get(key);
      if (after) this.items.set(key, after);
      else this.items.delete(key);
      this.reindex?.(before, after);
      const item = after ?? before;
      if (item) touched.push(item);
    }
    if (touched.length === 0) return;
    this.sorted = null;
    this.notify(touched);
  }
}
