import { labelKey } from '@/domain/bagLabels';
import { dayOf } from '@/domain/calendar';
import type { Dig } from '@/domain/rows';
import { groupBy } from '@/domain/totals';

/** Day by day and digger by digger, as the baskets stand in the shed. `bags` come oldest first. */
export const basketsOf = (bags: readonly Dig[], timeZone: string) =>
  [...groupBy(bags, ({ occurredAt }) => dayOf(occurredAt, timeZone))].flatMap(([day, ofDay]) =>
    [...groupBy(ofDay, ({ createdBy }) => createdBy)].map(([digger, own]) => ({
      day,
      digger,
      bags: own,
    })),
  );

/** "15" finds K15 and A15. Only when no label is just that does it find K150 too. */
export function withLabel(bags: readonly Dig[], typed: string): readonly Dig[] {
  const wanted = labelKey(typed);
  if (!wanted) return bags;
  const containing = bags.filter(({ label }) => labelKey(label).includes(wanted));
  const exact = containing.filter(({ label }) =>
    [labelKey(label), labelKey(label).replace(/^\D+/, '')].includes(wanted),
  );
  return exact.length > 0 ? exact : containing;
}

/** The bag that follows `done` in the baskets' order, going round to those that were skipped. */
export function bagAfter(order: readonly Dig[], done: readonly Dig[]): Dig | undefined {
  const isDone = (bag: Dig) => done.some(({ id }) => id === bag.id);
  const place = order.findIndex(isDone);
  return [...order.slice(place + 1), ...order].find((bag) => !isDone(bag));
}
