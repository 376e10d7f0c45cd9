import { aHarvest } from '../__tests__/support/farm';
import { dayOf } from '../src/domain/calendar';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { confirmWith, openFromMore } from './support/team';

test('Acceptance 8: Profitability', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await openFromMore(page, 'Accounting');
  for (const [kind, amount, category] of [
    ['Income', '1,200.00', 'Truffle sales'],
    ['Expense', '300.00', 'Fencing'],
  ]) {
    await button(page, 'Add transaction').click();
    await page.getByRole('radio', { name: kind }).click();
    await field(page, 'Amount').fill(amount);
    await field(page, 'Category').fill(category);
    await button(page, 'Save').click();
  }
  await expect(text(page, '€900.00')).toBeVisible();
});

test('offline in Santiago, a sale keeps its date and cents, is linked, edited and deleted', async ({
  farm,
  openApp,
}) => {
  const on = (day, weightG) => aHarvest({ occurredAt: Date.parse(`${day}T10:00Z`), weightG });
  const finds = [on('2026-01-14', 10), on('2026-01-14', 20), on('2026-01-13', 40)];
  await farm.add('harvests', [...finds, on('2026-01-13', 80), on('2026-01-16', 160)]);
  const page = await openApp(farm, farm.owner, { timezoneId: 'America/Santiago' });
  await expect(button(page, /16 Jan 2026/)).toBeVisible();
  await page.context().setOffline(true);
  await openFromMore(page, 'Accounting');
  await button(page, 'Add transaction').click();
  await field(page, 'Category').fill('Market');
  for (const [amount, message] of [
    ['0', /must be above 0/],
    ['19.9999', /at most two decimals/],
    ['10,000,000.01', /at most 10,000,000/],
  ]) {
    await field(page, 'Amount').fill(amount);
    await button(page, 'Save').click();
    await expect(text(page, message)).toBeVisible();
  }
  await field(page, 'Amount').fill('19.99');
  await page.getByLabel('Date', { exact: true }).fill('2026-01-15');

  const tick = (name) => page.getByRole('checkbox', { name });
  await button(page, /^Linked harvests/).click();
  await tick('14 Jan').click();
  await button(page, 'Show the finds of 13 Jan 2026').click();
  await tick(/^40 g/).click();
  await expect(tick('13 Jan')).toHaveAttribute('aria-checked', 'mixed');
  await expect(tick('16 Jan')).toBeHidden();
  await button(page, 'Done').click();
  await expect(text(page, '3 finds · 70 g')).toBeVisible();
  await button(page, 'Save').click();

  await expect(text(page, '2025/26')).toBeVisible();
  await button(page, /Market.*15 Jan 2026.*3 finds/).click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2026-01-15');
  await expect(field(page, 'Amount')).toHaveValue('19.99');
  await field(page, 'Description').fill('Paid in cash');
  await button(page, 'Save').click();
  await page.context().setOffline(false);
  await expect
    .poll(() => farm.rows('transactions'))
    .toMatchObject([{ date: '2026-01-15', amountCents: 1999, description: 'Paid in cash' }]);
  const [{ harvestIds }] = await farm.rows('transactions');
  expect(harvestIds.sort()).toEqual(finds.map(({ id }) => id).sort());

  await button(page, /Market/).click();
  await field(page, 'Amount').fill('5');
  await button(page, 'Delete').click();
  await confirmWith(page, 'Delete');
  await expect(text(page, /No income or expenses/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Market.*€19\.99/)).toBeVisible();
});

test('a sale has a buyer and a price, and no find is sold twice or deleted unawares', async ({
  farm,
  openApp,
}) => {
  const finds = [200, 100, 85, 40].map((weightG, index) =>
    aHarvest({ weightG, occurredAt: Date.now() - index }),
  );
  const ids = await farm.add('harvests', finds);
  const sale = {
    kind: 'income',
    date: dayOf(Date.now(), farm.timeZone),
    category: 'truffle SALES',
  };
  await farm.add('transactions', [
    { ...sale, amountCents: 2000, harvestIds: [ids[3]] },
    { ...sale, amountCents: 100, date: '2024-12-01' },
  ]);
  const page = await openApp(farm);
  await openFromMore(page, 'Accounting');
  await button(page, 'Earlier season').click();
  await button(page, 'Add transaction').click();
  await field(page, 'Amount').fill('308');
  await button(page, 'truffle SALES').click();
  await field(page, 'Buyer').fill('Casa Pepe');
  await button(page, /^Linked harvests/).click();
  await page.getByRole('checkbox', { name: /3 finds · 385 g · 1 sold/ }).click();
  await button(page, 'Done').click();
  await expect(field(page, 'Weight')).toHaveValue('385');
  await field(page, 'Category').fill('Truffle sales');
  await button(page, 'Save').click();
  await expect(text(page, /^Saved in the/)).toBeVisible();
  await expect(button(page, /Casa Pepe.*385 g · €800\.00\/kg.*3 finds/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Income' })).toHaveText(
    'Income€328.00Truffle sales€328.00',
  );

  await button(page, 'Back').click();
  await openTab(page, 'Harvest');
  await button(page, /^200 g/).click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(/This find was sold on .*Casa Pepe/);
  await confirmWith(page, 'Delete');
  await openFromMore(page, 'Accounting');
  await button(page, /Casa Pepe.*2 finds.*1 linked find was deleted/).click();
  await expect(text(page, '2 finds · 185 g')).toBeVisible();
});
