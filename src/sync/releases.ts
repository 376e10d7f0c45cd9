import type { PendingChange } from '@/db/queue';
import { declarationOf } from '@/domain/rows';

/** The oldest server that stores this change whole. The first would drop what it does not know. */
export function releaseNeeded({ table, payload, needsRelease = 1 }: PendingChange): number {
  const { since, fields } = declarationOf(table);
  let needed = Math.max(needsRelease, since);
  for (const column in payload) {
    if (payload[column] !== null) needed = Math.max(needed, fields[column]?.since ?? 1);
  }
  return needed;
}
