import { isEmpty, joinParts, sameIn, withParts, type Fields } from '@/domain/edits';
import type { Table } from '@/domain/rows';
import { fromWire, type HistoryStep } from '@/domain/wire';

/** What one change did to an entry or, if it lost, what it would have done. */
export interface HistoryEvent {
  key: string;
  at: number;
  by: string;
  applied: boolean;
  before: Fields;
  after: Fields;
  /** The entry as it then stood, whose type gives its values their labels. */
  row: Fields;
  /** The values that it replaced or failed to write, where putting them back would change anything. */
  recoverable: Fields | null;
}

/** Steps and events are both newest first. */
export function eventsOf(table: Table, current: Fields, steps: HistoryStep[]): HistoryEvent[] {
  const events = new Map<string, HistoryEvent>();
  let row = current;
  for (const { version, applied, at, by, ...step } of steps) {
    const key = `${version}.${applied}`;
    const known = events.get(key);
    const before = joinParts(table, known?.before ?? {}, fromWire(step.before));
    const after = joinParts(table, known?.after ?? {}, fromWire(step.after));
    const { deletedAt: _, ...values } = applied ? before : after;
    const fitsType = 'typeId' in values || !('values' in values) || row.typeId === current.typeId;
    const differs = !sameIn(Object.keys(values), current, withParts(table, current, values));
    const recoverable = !isEmpty(values) && fitsType && differs ? values : null;
    const event = { key, at: Date.parse(at), by, applied, before, after, recoverable };
    events.set(key, { ...event, row: known?.row ?? row });
    if (applied) row = withParts(table, row, before);
  }
  return [...events.values()];
}
