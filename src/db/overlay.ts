import { withUpdate } from '@/domain/edits';
import { BLANK_ROWS, type AnyRow } from '@/domain/rows';

import type { PendingChange } from './queue';

/** A row as it will be once these changes have reached the server. */
export function overlay(
  cached: AnyRow | undefined,
  changes: readonly PendingChange[],
  userId: string,
): AnyRow | undefined {
  return changes.reduce((row, { table, op, payload, base = {}, updatedAt }) => {
    if (op === 'insert') {
      return row ?? ({ ...BLANK_ROWS[table], createdBy: userId, updatedAt, ...payload } as AnyRow);
    }
    if (!row) return row;
    if (op === 'delete') return { ...row, ...payload, deletedAt: updatedAt, deletedBy: userId };
    const edits = Object.keys(payload).some((column) => column !== 'id' && column !== 'deletedAt');
    return { ...withUpdate(table, row, payload, base), ...(edits && { editedAt: updatedAt }) };
  }, cached);
}
