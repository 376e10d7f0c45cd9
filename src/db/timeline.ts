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
  private ordered: DayRows<Row>[] = [];

  constructor(private readonly timeZone: string) {}

  add(row: Row): void {
    this.rowsToEdit(row).push(row);
  }

  remove(row: Row): void {
    const rows = this.rowsToEdit(row);
    rows.splice(rows.indexOf(row), 1);
  }

  /** Newest day first. */
  days(): readonly DayRows<Row>[] {
    if (this.edited.size === 0) return this.ordered;
    const untouched = this.ordered.filter(({ day }) => !this.edited.has(day));
    const touched: DayRows<Row>[] = [];
    for (const [day, rows] of this.edited) {
      const group = { day, rows: rows.sort(newestFirst) };
      this.settled.set(day, group);
      if (rows.length > 0) touched.push(group);
    }
    this.edited.clear();
    this.ordered = [...touched, ...untouched].sort((a, b) => (a.day < b.day ? 1 : -1));
    return this.ordered;
  }

  private rowsToEdit(row: Row) {
    const day = dayOf(row.occurredAt, this.timeZone);
    let rows = this.edited.get(day);
    if (!rows) this.edited.set(day, (rows = [...(this.settled.get(day)?.rows ?? [])]));
    return rows;
  }
}
