import { builtInType } from '@/domain/builtInTypes';
import { areaM2 } from '@/domain/geometry';
import type { ImportReport } from '@/domain/imports';
import type { Problem } from '@/domain/problems';
import type { Values } from '@/domain/rows';
import { trufflesIn } from '@/domain/totals';
import { toWire } from '@/domain/wire';

import { skip } from './outcomes';
import type { Plan, Planned } from './plans/plan';

const FIRST_ROWS = 5;

/** Water is summed only as a check on a spreadsheet's column: a farm's is not a plain sum. */
function amountsOf({ table, values }: Planned, isSheet: boolean): Record<string, unknown> {
  if (table === 'harvests') {
    return { weightG: values.weightG, count: trufflesIn(values as Values<'harvests'>) };
  }
  if (table === 'transactions') return { [String(values.kind)]: values.amountCents };
  if (table === 'plots') {
    const { polygon, holes } = values as Values<'plots'>;
    return { areaM2: areaM2(polygon, holes) };
  }
  if (table !== 'activities' || !isSheet) return {};
  const { typeId, values: fields } = values as Values<'activities'>;
  const key = builtInType(typeId)?.key;
  if (key === 'rainfall') return { mm: fields.mm };
  return key === 'irrigation' ? { litres: fields.litres } : {};
}

/** Counts what an import adds and leaves out, alike for a preview and for the real thing. */
export class Tally {
  private readonly report: ImportReport;
  private latest: number | undefined;

  constructor(private readonly plan: Plan) {
    const { skipped, layout, photos, settings } = plan;
    this.report = {
      ...{ id: null, added: 0, skipped: [...skipped], addedTo: {}, sums: {} },
      ...{
        first: [],
        creates: [],
        notes: {},
        layout,
        photos: photos?.length,
        takesSettings: settings && true,
      },
    };
  }

  get added(): number {
    return this.report.added;
  }

  add(entry: Planned): void {
    const { row, table, values, notes = [] } = entry;
    // Brought along only because a live row names it.
    if (values.deletedAt) return;
    const { addedTo, sums, first, notes: noted } = this.report;
    this.report.added++;
    if (typeof values.occurredAt === 'number')
      this.latest = Math.max(this.latest ?? -Infinity, values.occurredAt);
    addedTo[table] = (addedTo[table] ?? 0) + 1;
    for (const note of notes) noted[note] = (noted[note] ?? 0) + 1;
    for (const [key, amount] of Object.entries(amountsOf(entry, this.plan.layout !== undefined))) {
      if (typeof amount === 'number') sums[key] = (sums[key] ?? 0) + amount;
    }
    if (first.length < FIRST_ROWS) first.push({ row, table, values: toWire(values) });
  }

  create({ table, id, values }: Planned): void {
    this.report.creates.push({ table, id, name: String(values.name) });
  }

  skip({ row, table, values }: Planned, problem: Problem): void {
    if (values.deletedAt) return;
    this.report.skipped.push({ ...skip(row, problem), ...(!this.plan.layout && { table }) });
  }

  finish(id: string | null): ImportReport {
    const sums = Object.entries(this.report.sums).map(
      ([key, sum]) => [key, Number(sum.toFixed(6))] as const,
    );
    if (this.plan.layout) this.report.skipped.sort((a, b) => a.row - b.row);
    const parcels = id === null ? this.plan.parcels : undefined;
    const inItsSheet = <One extends { row: number }>(one: One) => {
      const start = this.plan.starts?.findLast(({ after }) => after < one.row);
      return start ? { ...one, sheet: start.sheet, row: one.row - start.after } : one;
    };
    const [skipped, first] = [
      this.report.skipped.map(inItsSheet),
      this.report.first.map(inItsSheet),
    ];
    const latest = this.latest === undefined ? undefined : new Date(this.latest).toISOString();
    return { ...this.report, id, skipped, first, latest, sums: Object.fromEntries(sums), parcels };
  }
}
