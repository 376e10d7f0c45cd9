import type { Day } from '@/domain/calendar';
import { treeKey } from '@/domain/trees';

interface AtATree {
  plotId: string | null;
  tree: string | null;
}

/** The days on which something was logged at one tree, with only that tree's rows. */
export function daysAtTree<Row extends AtATree>(
  days: readonly { day: Day; rows: readonly Row[] }[],
  { plotId, tree }: AtATree,
) {
  const wanted = treeKey(tree);
  // A plot has far fewer labels than finds.
  const verdicts = new Map<string, boolean>();
  function isHere(row: Row) {
    if (row.plotId !== plotId || !row.tree) return false;
    if (!verdicts.has(row.tree)) verdicts.set(row.tree, treeKey(row.tree) === wanted);
    return verdicts.get(row.tree);
  }
  return days
    .map(({ day, rows }) => ({ day, rows: rows.filter(isHere) }))
    .filter(({ rows }) => rows.length > 0);
}
