import { aHarvest } from '../__tests__/support/farm';
import { button, expect, openTab, test, text } from './support/fixtures';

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
