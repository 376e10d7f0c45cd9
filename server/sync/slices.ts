import { declarationOf, TABLES } from '@/domain/rows';

import type { SentChange } from './pushBody';

// The embedded database has one connection, and every server one thread. So a push is applied in
// slices of some tens of milliseconds, each in a transaction of its own, with other requests between.

const BYTES_PER_SLICE = 300_000;
/** Deleting a dog or a type looks through the farm's entries for a use of it. */
const SEARCHES_PER_SLICE = 3;
/** A boundary is checked side against side, so its bytes cost this many times more. */
const PLOT_COST = 10;

/** How much of a slice a change takes up. An edit costs as much as the row, whatever it says. */
function shareOf(change: SentChange): number {
  const byLength = JSON.stringify(change).length / BYTES_PER_SLICE;
  const table = TABLES.find((name) => name === change.table);
  if (!table) return byLength;
  const { large, rowsPerChunk } = declarationOf(table);
  if (change.op === 'insert' && large) return byLength;
  const searches = change.op === 'delete' && (table === 'dogs' || table === 'activityTypes');
  const cost = table === 'plots' ? PLOT_COST : 1;
  return cost * byLength + (searches ? 1 / SEARCHES_PER_SLICE : 5 / rowsPerChunk);
}

/** In order. There is always one, since even an empty push has a receipt. */
export function inSlices(changes: SentChange[]): SentChange[][] {
  let slice: SentChange[] = [];
  const slices = [slice];
  let filled = 0;
  for (const change of changes) {
    if (filled >= 1) {
      slices.push((slice = []));
      filled = 0;
    }
    slice.push(change);
    filled += shareOf(change);
  }
  return slices;
}
