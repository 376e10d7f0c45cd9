import type { Fields } from '@/domain/edits';
import type { ProblemCode } from '@/domain/problems';
import type { Change, ChangeResult } from '@/domain/wire';

import type { Device } from './device';
import { Records } from './records';

export const FLAG_AFTER_ATTEMPTS = 5;

export interface PendingChange extends Change {
  /** Sorts in the order of sending. */
  key: string;
  farmId: string;
  /** Only a waiting change is sent, or shown as part of the farm. */
  state: 'waiting' | 'refused' | 'conflict';
  attempts: number;
  lastError: { code: ProblemCode; losing?: Fields; oursLost?: boolean } | null;
}

export type NewChange = Omit<Change, 'id' | 'updatedAt'> & { farmId: string; updatedAt?: number };

export interface QueueSummary {
  waiting: number;
  attention: number;
}

const NONE: readonly PendingChange[] = [];
const ORDER_DIGITS = 15;

const orderOf = (change: PendingChange) => Number(change.key.slice(0, ORDER_DIGITS));

export class Queue extends Records<PendingChange> {
  private readonly byRow = new Map<string, PendingChange[]>();
  /** Not stored: after a restart the change is sent again, and gets the same answer. */
  private readonly answers = new Map<string, ChangeResult>();
  private readonly tally = { waiting: 0, attention: 0 };
  private shownTally = { ...this.tally };
  private lastOrder = 0;

  constructor(private readonly device: Device) {
    super(device.storage);
  }

  add(changes: NewChange[]): Promise<void> {
    const first = Math.max(this.lastOrder + 1, this.device.now());
    this.lastOrder = first + changes.length;
    return this.addFrom(first, changes);
  }

  /** For changes that those already queued depend on. */
  addInFront(changes: NewChange[]): Promise<void> {
    const [front] = this.list();
    return front ? this.addFrom(orderOf(front) - changes.length, changes) : this.add(changes);
  }

  forRow(rowId: string): readonly PendingChange[] {
    return this.byRow.get(rowId) ?? NONE;
  }

  hasInsertOf(rowId: string): boolean {
    return this.forRow(rowId).some((change) => change.op === 'insert');
  }

  answerTo(change: PendingChange): ChangeResult | undefined {
    return this.answers.get(change.key);
  }

  statusOf(change: PendingChange): keyof QueueSummary | 'sent' {
    if (change.state !== 'waiting') return 'attention';
    if (this.answers.has(change.key)) return 'sent';
    return change.attempts >= FLAG_AFTER_ATTEMPTS ? 'attention' : 'waiting';
  }

  /** Notes that the server has these changes or, with no answer, that it may no longer. */
  setAnswers(answers: [PendingChange, ChangeResult | undefined][]): void {
    for (const [{ key }, answer] of answers) {
      const change = this.get(key);
      if (!change) continue;
      this.count(change, -1);
      if (answer) this.answers.set(key, answer);
      else this.answers.delete(key);
      this.count(change, 1);
    }
    // No record has changed, so no row needs laying out again.
    if (answers.length > 0) this.notify([]);
  }

  readonly summary = (): QueueSummary => {
    const { tally, shownTally } = this;
    const same = tally.waiting === shownTally.waiting && tally.attention === shownTally.attention;
    return same ? shownTally : (this.shownTally = { ...tally });
  };

  /** The server remembers a refusal by the change's id, so another try needs a new one. */
  retry(changes: readonly PendingChange[]): Promise<void> {
    return this.replace(
      changes.map((change) => ({
        ...change,
        id: change.state === 'refused' ? this.device.newId() : change.id,
        state: 'waiting',
        attempts: 0,
        lastError: null,
      })),
    );
  }

  /** Edits to an entry go with the entry. */
  discard(change: PendingChange): Promise<void> {
    const isEntry = change.op === 'insert' && change.state !== 'conflict';
    const dropped = isEntry ? this.forRow(change.payload.id) : [change];
    return this.remove(dropped.map(({ key }) => key));
  }

  protected override reindex(before: PendingChange | undefined, after: PendingChange | null) {
    const change = after ?? before;
    if (!change) return;
    if (before) this.count(before, -1);
    if (after?.state !== 'waiting') this.answers.delete(change.key);
    const siblings = this.forRow(change.payload.id).filter(({ key }) => key !== change.key);
    if (after) {
      this.count(after, 1);
      this.lastOrder = Math.max(this.lastOrder, orderOf(after));
      siblings.push(after);
      siblings.sort((a, b) => (a.key < b.key ? -1 : 1));
    }
    if (siblings.length > 0) this.byRow.set(change.payload.id, siblings);
    else this.byRow.delete(change.payload.id);
  }

  private count(change: PendingChange, step: number) {
    const status = this.statusOf(change);
    if (status !== 'sent') this.tally[status] += step;
  }

  private addFrom(firstOrder: number, changes: NewChange[]) {
    return this.put(
      changes.map((change, index) => {
        const id = this.device.newId();
        // The id keeps two tabs' keys apart.
        const key = `${String(firstOrder + index).padStart(ORDER_DIGITS, '0')}-${id}`;
        const updatedAt = change.updatedAt ?? this.device.now();
        return { ...change, id, key, updatedAt, state: 'waiting', attempts: 0, lastError: null };
      }),
    );
  }
}
