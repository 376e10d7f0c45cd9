import type { Notebook } from '@/db/notebook';
import type { NewChange, PendingChange } from '@/db/queue';
import { pick } from '@/domain/edits';

/** Puts the losing side of a conflict back, as a new edit on top of the one that won. */
export async function preferLosing(notebook: Notebook, notice: PendingChange): Promise<void> {
  const { farmId, table, payload, lastError } = notice;
  const { id } = payload;
  const losing = lastError?.losing ?? {};
  const current = notebook.viewOf(farmId)?.table(table).getCached(id) ?? {};
  const change: NewChange = losing.deletedAt
    ? { farmId, table, op: 'delete', payload: { id }, base: pick(current, ['updatedAt']) }
    : {
        farmId,
        table,
        op: 'update',
        payload: { ...losing, id },
        base: pick(current, Object.keys(losing)),
      };
  await notebook.queue.add([change]);
  await notebook.queue.remove([notice.key]);
}
