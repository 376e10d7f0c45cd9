import type { PendingChange } from '@/db/queue';
import { declarationOf } from '@/domain/rows';

/** The oldest server that stores this change whole. The first would drop what it does not know. */
export function releaseNeeded({ table, payload, needsRelease = 1 }: PendingChange): number {
  const { since, fields } = declarationOf(table);
  const filled = Object.keys(payload).filter((column) => payload[column] !== null);
  return Math.max(needsRelease, since, ...filled.map((column) => fields[column]?.since ?? 1));
}
