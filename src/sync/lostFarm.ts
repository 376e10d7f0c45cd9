import type { FarmView } from '@/db/farmView';
import type { PendingChange } from '@/db/queue';
import { pick, type Fields } from '@/domain/edits';
import type { ProblemCode } from '@/domain/problems';
import { declarationOf, REFERENCES, type Table } from '@/domain/rows';

import type { Link } from './link';

const NO_MEMBERSHIP: (ProblemCode | undefined)[] = ['notMember', 'memberRemoved', 'farmDeleted'];

/** Just enough of the entry, and of what it names, to put the change into words. */
function namedBy({ table, payload }: PendingChange, view: FarmView) {
  const row: Fields = { ...view.table(table).get(payload.id), ...payload };
  const wanted: [Table, unknown][] = [
    [table, payload.id],
    ...REFERENCES[table].map(([column, other]): [Table, unknown] => [other, row[column]]),
  ];
  return Object.fromEntries(
    wanted.flatMap(([other, id]) => {
      const named = view.table(other).get(String(id));
      const columns = [...declarationOf(other).knownBy, 'fields'];
      return named ? [[named.id, pick({ ...named }, columns)]] : [];
    }),
  );
}

/** Drops a farm that the user no longer belongs to. What was not sent stays, and stays readable. */
export async function dropFarm({ local, farmId }: Link): Promise<void> {
  const unnamed = local.queue.list().filter((one) => one.farmId === farmId && !one.named);
  if (unnamed.length > 0) {
    const view = await local.readFarm(farmId);
    await local.queue.replace(unnamed.map((one) => ({ ...one, named: namedBy(one, view) })));
  }
  await local.photos.clear(farmId);
  await local.cache(farmId).clear();
  await local.viewOf(farmId)?.refresh();
}

/** For a member who is back. True when anything is lined up again. */
export async function resendAfterReturn({ local: { queue }, farmId }: Link): Promise<boolean> {
  if (queue.summary().attention === 0) return false;
  const stranded = queue
    .list()
    .filter((one) => one.farmId === farmId && NO_MEMBERSHIP.includes(one.lastError?.code));
  await queue.retry(stranded);
  return stranded.length > 0;
}
