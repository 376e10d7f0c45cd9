import { aHarvest } from '../__tests__/support/farm';
import { button, expect, openTab, test, text } from './support/fixtures';
import { openFromMore, setRole, storedKeys } from './support/team';

test('Acceptance 9: Worker permissions', async ({ farm, openApp }) => {
  await farm.add('harvests', [aHarvest()], await farm.join('manager'));
  const page = await openApp(farm, await farm.join('worker'));
  await openTab(page, 'More');
  await expect(button(page, /^Switch farm/)).toBeVisible();
  await expect(button(page, /Accounting/)).toHaveCount(0);
  await openTab(page, 'Harvest');
  await button(page, /^85 g/).click();
  await expect(text(page, 'Logged by')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await page.goto(`${page.url()}/edit`);
  await expect(text(page, /does not open this screen/)).toBeVisible();
});

test('promotion brings the old transactions, and demotion takes them off the device', async ({
  farm,
  openApp,
  server,
}) => {
  const date = new Date().toISOString().slice(0, 10);
  const sale = { date, kind: 'income', category: 'Restaurant', amountCents: 5000 };
  const [saleId] = await farm.add('transactions', [sale]);
  const member = await farm.join('worker');
  const page = await openApp(farm, member);
  await page.clock.install();
  async function become(role) {
    await setRole(farm, member, role);
    await page.clock.fastForward('00:16');
  }
  for (const path of [`accounting/${saleId}/edit`, 'accounting/new', 'accounting']) {
    await page.goto(`${server.url}/${path}`);
    await expect(text(page, /does not open this screen/)).toBeVisible();
  }
  await button(page, 'Back').click();

  await become('manager');
  await openFromMore(page, 'Accounting');
  await expect(button(page, /Restaurant/)).toBeVisible();
  expect(await storedKeys(page)).toContain('transactions');

  await become('viewer');
  await expect(text(page, /does not open this screen/)).toBeVisible();
  await expect.poll(() => storedKeys(page)).not.toContain('transactions');
});
