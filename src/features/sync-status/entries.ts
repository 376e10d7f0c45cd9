import type { PendingChange, Queue } from '@/db/queue';

/** All that the queue holds about one entry, in one state. */
export interface QueuedEntry {
  key: string;
  state: 'conflict' | 'troubled' | 'waiting';
  changes: [PendingChange, ...PendingChange[]];
}

export function entriesOf(queue: Queue, changes: readonly PendingChange[]): QueuedEntry[] {
  const entries = new Map<string, QueuedEntry>();
  for (const change of changes) {
    const { id } = change.payload;
    const troubled = queue.troubledOf(id).length > 0;
    const state = change.state === 'conflict' ? 'conflict' : troubled ? 'troubled' : 'waiting';
    const key = `${state}/${id}`;
    if (!entries.get(key)?.changes.push(change))
      entries.set(key, { key, state, changes: [change] });
  }
  return [...entries.values()];
}
