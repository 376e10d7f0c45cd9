import type { LocalData } from '@/db/localData';
import type { NewChange, PendingChange } from '@/db/queue';
import { pick } from '@/domain/edits';

/** Puts the losing side of a conflict back, as a new edit on top of the one that won. */
export async function preferLosing(local: LocalData, notice: PendingChange): Promise<void> {
  const { farmId, table, payload, lastError } = notice;
  const { id } = payload;
  const losing = lastError?.losing ?? {};
  const current = local.viewOf(farmId)?.table(table).getCached(id) ?? {};
  const change: NewChange = losing.deletedAt
    ? { farmId, table, op: 'delete', payload: { id }, base: pick(current, ['updatedAt']) }
    : {
        farmId,
        table,
        op: 'update',
        payload: { ...losing, id },
        base: pick(current, Object.keys(losing)),
      };
  await local.queue.add([change]);
  await local.queue.remove([notice.key]);
}
