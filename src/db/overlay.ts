import type { AnyRow } from '@/domain/rows';

import type { PendingChange } from './queue';

/** A row as it will be once these changes have reached the server. */
export function overlay(
  cached: AnyRow | undefined,
  changes: readonly PendingChange[],
  userId: string,
): AnyRow | undefined {
  return changes.reduce((row, { op, payload, updatedAt }) => {
    if (op === 'insert')
      return row ?? { createdBy: userId, updatedAt, deletedAt: null, ...payload };
    if (!row) return row;
    return op === 'delete' ? { ...row, deletedAt: updatedAt } : { ...row, ...payload };
  }, cached);
}
