import { dayOf, type Day } from '@/domain/calendar';

interface Dated {
  id: string;
  occurredAt: number;
}

/** One farm day's rows, newest first. The object is replaced only when that day changes. */
export interface DayRows<Row> {
  day: Day;
  rows: readonly Row[];
}

const newestFirst = (a: Dated, b: Dated) => b.occurredAt - a.occurredAt || (a.id < b.id ? 1 : -1);

/** Rows by farm day. A change costs as much as its day, however long the history is. */
export class Timeline<Row extends Dated> {
  private readonly settled = new Map<Day, DayRows<Row>>();
  private readonly edited = new Map<Day, Row[]>();
  private ordered: DayRows<Row>[] | null = null;

  constructor(private readonly timeZone: string) {}

  add(row: Row): void {
    this.rowsToEdit(row).push(row);
  }

  remove(row: Row): void {
    const rows = this.rowsToEdit(row);
    rows.splice(rows.indexOf(row), 1);
  }

  /** Puts the days that changed in order. Done as rows come in, it leaves little to the first reader. */
  settle(): void {
    for (const [day, rows] of this.edited) {
      if (rows.length > 0) this.settled.set(day, { day, rows: rows.sort(newestFirst) });
      else this.settled.delete(day);
      this.ordered = null;
    }
    this.edited.clear();
  }

  /** Newest day first. */
  days(): readonly DayRows<Row>[] {
    this.settle();
    return (this.ordered ??= [...this.settled.values()].sort((a, b) => (a.day < b.day ? 1 : -1)));
  }

  private rowsToEdit(row: Row) {
    const day = dayOf(row.occurredAt, this.timeZone);
    let rows = this.edited.get(day);
    if (!rows) this.edited.set(day, (rows = [...(this.settled.get(day)?.rows ?? [])]));
    return rows;
  }
}
