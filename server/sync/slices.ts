import { LIMITS } from '@/domain/limits';
import { declarationOf, TABLES, type Table } from '@/domain/rows';
import { bytesOf } from '@/domain/wire';

// The embedded database has one connection, and every server one thread. So a push or an import is
// applied in slices of some tens of milliseconds, with other requests between them.

const BYTES_PER_SLICE = 300_000;
/** Deleting a dog or a type looks through the farm's entries for a use of it. */
const SEARCHES_PER_SLICE = 3;
/** Their bytes cost more: a boundary is checked side against side, and a sale find by find. */
const COSTS: Partial<Record<Table, number>> = { plots: 10, transactions: 2 };

/** How much of a slice a change takes up. An edit costs as much as the row, whatever it says. */
export function shareOf(named: unknown, op: unknown, content: unknown): number {
  const table = TABLES.find((name) => name === named);
  const byLength = (bytesOf(content) * ((table && COSTS[table]) ?? 1)) / BYTES_PER_SLICE;
  if (!table || op === 'insert') return Math.max(byLength, 1 / LIMITS.batch);
  const searches = op === 'delete' && (table === 'dogs' || table === 'activityTypes');
  return byLength + (searches ? 1 / SEARCHES_PER_SLICE : 5 / declarationOf(table).rowsPerChunk);
}

/** In order. There is always one, since even an empty push has a receipt. */
export function inSlices<Item>(items: Item[], shareOfItem: (item: Item) => number): Item[][] {
  let slice: Item[] = [];
  const slices = [slice];
  let filled = 0;
  for (const item of items) {
    if (filled >= 1) {
      slices.push((slice = []));
      filled = 0;
    }
    slice.push(item);
    filled += shareOfItem(item);
  }
  return slices;
}
