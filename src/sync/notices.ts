import type { LocalData } from '@/db/localData';
import type { PendingChange } from '@/db/queue';
import { readStored, storedIds } from '@/db/stored';
import { isEmpty, pick, withoutRewritten } from '@/domain/edits';
import { fromWire, type ChangeResult, type Overruling } from '@/domain/wire';

// A conflict stays in the queue, as a notice, until its user has seen it.

/** Outside the cache, so that pulling a farm afresh does not tell of them again. */
const TOLD = 'told';
const MOST_REMEMBERED = 2000;

/** Tells of edits from this device that the server had taken, and that lost afterwards. */
export async function noteOverrulings(local: LocalData, farmId: string, all: Overruling[]) {
  if (all.length === 0) return;
  const [stored] = await local.storage.read([TOLD]);
  const told = readStored(storedIds, stored) ?? [];
  const news = all.filter(({ id }) => !told.includes(id));
  for (const { table, rowId, by, losing } of news) {
    const subject = { farmId, table, payload: { id: rowId } };
    await local.queue.noteConflict(subject, { losing: fromWire(losing), oursLost: true, by });
  }
  const ids = [...told, ...news.map(({ id }) => id)].slice(-MOST_REMEMBERED);
  await local.storage.write([[TOLD, JSON.stringify(ids)]]);
}

/** Tells of the conflicts that a change met. A lost value that it corrected is no longer news. */
export async function noteAnswer(
  { queue }: LocalData,
  change: PendingChange,
  answer: ChangeResult,
) {
  const { table, payload, base = {} } = change;
  const notice = queue.forRow(payload.id).find(({ lastError }) => lastError?.oursLost);
  if (notice?.lastError?.losing && change.op === 'update') {
    const losing = withoutRewritten(table, notice.lastError.losing, base, payload);
    if (isEmpty(losing)) await queue.remove([notice.key]);
    else await queue.replace([{ ...notice, lastError: { ...notice.lastError, losing } }]);
  }
  const { status, losing, displaced, by } = answer;
  const note = (values: object, oursLost: boolean) =>
    queue.noteConflict(change, { losing: fromWire(values), oursLost, by });
  if (losing) await note(losing, status !== 200);
  if (displaced) await note(displaced, false);
}

/** Takes these columns out of the notices about these rows. */
export async function redactNotices({ queue }: LocalData, rowIds: string[], columns: string[]) {
  for (const notice of rowIds.flatMap((id) => queue.forRow(id))) {
    const { lastError } = notice;
    if (!lastError?.losing) continue;
    const losing = pick(
      lastError.losing,
      Object.keys(lastError.losing).filter((key) => !columns.includes(key)),
    );
    if (isEmpty(losing)) await queue.remove([notice.key]);
    else await queue.replace([{ ...notice, lastError: { ...lastError, losing } }]);
  }
}
