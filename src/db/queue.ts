import { joinParts, type Fields } from '@/domain/edits';
import type { ProblemCode } from '@/domain/problems';
import type { Change, ChangeResult } from '@/domain/wire';

import type { Device } from './device';
import { Records } from './records';
import { storedChange } from './stored';

export const FLAG_AFTER_ATTEMPTS = 5;

export interface PendingChange extends Change {
  /** Sorts in the order of sending. */
  key: string;
  farmId: string;
  /** Only a waiting change is sent, or shown as part of the farm. */
  state: 'waiting' | 'refused' | 'conflict';
  attempts: number;
  lastError: ({ code: ProblemCode } & Partial<Conflict>) | null;
  /** An older server refused it, so it waits for one of this release. */
  needsRelease?: number;
  /** The rows that it names, kept when its farm left the device. */
  named?: Record<string, Fields>;
}

export interface Conflict {
  losing: Fields;
  oursLost: boolean;
  /** The member on the other side. */
  by?: string | undefined;
}

/** The row that a change or a notice is about. */
export type Subject = Pick<PendingChange, 'farmId' | 'table' | 'payload'>;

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
    super(device.storage, storedChange);
  }

  add(changes: NewChange[]): Promise<void> {
    return this.addFrom(this.takeOrders(changes.length), changes);
  }

  /** For changes that those already queued depend on. */
  addInFront(changes: NewChange[]): Promise<void> {
    const [front] = this.list();
    return front ? this.addFrom(orderOf(front) - changes.length, changes) : this.add(changes);
  }

  /** An entry has at most one notice of what this device lost, and one of what it replaced. */
  async noteConflict({ farmId, table, payload: { id } }: Subject, conflict: Conflict) {
    const known = this.forRow(id).find(
      ({ lastError }) => lastError?.oursLost === conflict.oursLost,
    );
    const losing = joinParts(table, known?.lastError?.losing ?? {}, conflict.losing);
    const lastError = { code: 'conflict', ...conflict, losing } as const;
    const notice =
      known ?? this.asPending(this.takeOrders(1), { farmId, table, op: 'update', payload: { id } });
    await this.put([{ ...notice, state: 'conflict', lastError }]);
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

  /** How many entries need attention, of those with a change that `matters`. */
  countTroubled(matters: (change: PendingChange) => boolean = () => true): number {
    if (this.tally.attention === 0) return 0;
    const changes = this.list().filter((one) => this.statusOf(one) === 'attention' && matters(one));
    return new Set(changes.map(({ payload }) => payload.id)).size;
  }

  /** The server remembers a refusal by the change's id, so another try needs a new one. */
  retry(changes: readonly PendingChange[]): Promise<void> {
    return this.replace(
      changes.map((change) => ({
        ...change,
        ...(change.state === 'refused' && { id: this.device.newId(), late: true as const }),
        state: 'waiting',
        attempts: 0,
        lastError: null,
      })),
    );
  }

  /** The entry's changes that have not reached the server, oldest first. */
  troubledOf(rowId: string): PendingChange[] {
    return this.forRow(rowId).filter(
      (change) => change.state !== 'conflict' && this.statusOf(change) === 'attention',
    );
  }

  /** Edits to an entry go with the entry. */
  discard(rowId: string): Promise<void> {
    const troubled = this.troubledOf(rowId);
    const dropped = troubled.some(({ op }) => op === 'insert') ? this.forRow(rowId) : troubled;
    // Newest first: were the app killed half-way, what is left still makes sense.
    return this.remove(dropped.map(({ key }) => key).reverse());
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

  private takeOrders(count: number) {
    const first = Math.max(this.lastOrder + 1, this.device.now());
    this.lastOrder = first + count;
    return first;
  }

  private asPending(order: number, change: NewChange): PendingChange {
    const id = this.device.newId();
    // The id keeps two tabs' keys apart.
    const key = `${String(order).padStart(ORDER_DIGITS, '0')}-${id}`;
    const updatedAt = change.updatedAt ?? this.device.now();
    return { ...change, id, key, updatedAt, state: 'waiting', attempts: 0, lastError: null };
  }

  private addFrom(firstOrder: number, changes: NewChange[]) {
    return this.put(changes.map((change, index) => this.asPending(firstOrder + index, change)));
  }
}
