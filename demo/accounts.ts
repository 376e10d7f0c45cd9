import { dayOf, type Day } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';

import { FARM, spreadOver, type Authored, type Plan } from './plan';

/** A sale for each day's finds, and a cost or two a month. */
export function generateAccounts(plan: Plan, harvests: Authored<'harvests'>[]) {
  const { chance, words } = plan;
  const findsByDay = new Map<Day, Authored<'harvests'>[]>();
  for (const find of harvests) {
    const day = dayOf(find.occurredAt, FARM.timeZone);
    if (!findsByDay.get(day)?.push(find)) findsByDay.set(day, [find]);
  }
  const sales = [...findsByDay].map(([date, finds]): Authored<'transactions'> => ({
    id: chance.id(),
    by: 'manager',
    date,
    kind: 'income',
    category: words.sales,
    amountCents: finds.reduce((grams, find) => grams + find.weightG, 0) * chance.whole(45, 85),
    harvestIds: finds.slice(0, LIMITS.linkedHarvests).map(({ id }) => id),
  }));
  const costs = spreadOver(plan.days, Math.round(plan.days.length / 20), plan).map(
    (date): Authored<'transactions'> => ({
      id: chance.id(),
      by: 'owner',
      date,
      kind: 'expense',
      category: chance.oneOf(words.costs),
      amountCents: chance.whole(4000, 90_000),
    }),
  );
  return [...sales, ...costs];
}
