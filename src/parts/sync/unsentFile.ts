import type { LocalData } from '@/db/localData';
import { toWire } from '@/domain/wire';
import { offerFile } from '@/services/files';

/** Hands over all that only this device has. */
export function saveUnsentFile({ queue, drafts }: LocalData): Promise<void> {
  const unsent = queue
    .list()
    .map(({ farmId, table, op, payload }) => ({ farmId, table, op, ...toWire(payload) }));
  const damaged = { ...queue.damaged(), ...drafts.damaged() };
  const text = JSON.stringify({ unsent, drafts: drafts.list(), damaged }, null, 2);
  return offerFile({ name: 'unsent-entries.json', mimeType: 'application/json', text });
}
