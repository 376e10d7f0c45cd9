import { aHarvest } from '../__tests__/support/farm';
import { button, expect, field, openTab, test, text } from './support/fixtures';

test('a long list under another screen stays short, and keeps its place', async ({
  farm,
  openApp,
}) => {
  const finds = Array.from({ length: 300 }, (_, age) =>
    aHarvest({ weightG: age + 1, occurredAt: Date.now() - age }),
  );
  await farm.add('harvests', finds);
  const page = await openApp(farm);
  await openTab(page, 'Harvest');
  await button(page, /^2 g/).hover();
  await page.mouse.wheel(0, 2000);
  await expect(button(page, /^2 g/)).toHaveCount(0);
  const inView = await button(page, /^\d+ g/)
    .last()
    .elementHandle();
  await inView.click();
  await button(page, 'Edit').waitFor();
  expect(await page.getByText(/^\d+ g$/).count()).toBeLessThan(40);
  await page.goBack();
  await expect(button(page, /^\d+ g/).first()).toBeVisible();
  await expect(button(page, /^2 g/)).toHaveCount(0);
});

test('a form stays open while someone changes the time zone of the farm', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm, await farm.join('worker'));
  await button(page, '+ Harvest').click();
  await field(page, 'Weight').fill('62');
  await farm.owner.api('PATCH', farm.path, { timeZone: 'Australia/Perth' });
  await page.waitForResponse(
    async (reply) => reply.url().endsWith('/farms') && (await reply.text()).includes('Perth'),
  );
  await button(page, 'Save and next').click();
  await expect(text(page, /^Saved 62 g/)).toBeVisible();
  await expect(text(page, 'Today: 1 find · 62 g')).toBeVisible();
});
