import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { button, expect, field, openTab, test, text } from './support/fixtures';

const spot = (step = 0) => ({ latitude: 40.1401 + step / 50_000, longitude: -0.8195, accuracy: 5 });
const WITH_GPS = { permissions: ['geolocation'], geolocation: spot() };

async function tapDigits(page, grams) {
  for (const digit of String(grams)) await button(page, digit).click();
}

test('Acceptance 3: Harvest inside a plot, offline, seen on a second device', async ({
  farm,
  openApp,
}) => {
  const [plotId] = await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const colleague = await openApp(farm, await farm.join('viewer'));
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await button(page, '+ Harvest').click();
  await expect(text(page, '±5 m · Plot A')).toBeVisible();
  await page.context().setOffline(true);
  await tapDigits(page, 85);
  await button(page, 'Save').click();
  await expect(button(page, '1 waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(colleague, '85 g · 1 find')).toBeVisible();
  await expect(button(colleague, '+ Harvest')).toHaveCount(0);
  expect(await farm.rows('harvests')).toMatchObject([
    { weightG: 85, grade: 'first', plotId, lat: 40.1401 },
  ]);
  await openTab(page, 'Harvest');
  await button(page, /^85 g/).click();
  await expect(page.getByRole('img', { name: 'Where it was found' })).toBeVisible();
});

test('Acceptance 4: Harvest without location', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await button(page, '+ Harvest').click();
  await field(page, 'Weight').fill('35,5');
  await button(page, 'Save').click();
  await expect(text(page, 'Weight is in whole grams.')).toBeVisible();
  await field(page, 'Weight').fill('40');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved 40 g, without a position')).toBeVisible();
  await expect.poll(() => farm.rows('harvests')).toMatchObject([{ weightG: 40, lat: null }]);
});

test('30 finds along a track survive an offline reload', async ({ farm, openApp }) => {
  const [plotId] = await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await button(page, '+ Harvest').click();
  await expect(text(page, '±5 m · Plot A')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  const steps = Array.from({ length: 30 }, (_, step) => step);
  for (const step of steps) {
    const accuracy = 6 + (step % 2);
    await page.context().setGeolocation({ ...spot(step), accuracy });
    await expect(text(page, `±${accuracy} m · Plot A`)).toBeVisible();
    await tapDigits(page, step + 1);
    await button(page, 'Save and next').click();
    await expect(text(page, `Saved ${step + 1} g`)).toBeVisible();
  }
  await page.reload();
  await expect(text(page, 'Today: 30 finds · 465 g')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => farm.rows('harvests'))
    .toMatchObject(steps.map((step) => ({ weightG: step + 1, lat: spot(step).latitude, plotId })));
});

test('a killed form and a bag both keep the place of their hole', async ({ farm, openApp }) => {
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await button(page, '+ Harvest').click();
  await expect(text(page, '±5 m')).toBeVisible();
  await button(page, 'Weigh later').click();
  await expect(text(page, /stays on this phone/)).toBeVisible();
  await tapDigits(page, 62);
  await button(page, /^Details/).click();
  await button(page, 'Done').click();
  await page.context().setGeolocation(spot(2000));
  await page.reload();
  await button(page, 'Resume').click();
  await button(page, 'Save').click();
  await openTab(page, 'Harvest');
  await button(page, '1 to weigh').last().click();
  await tapDigits(page, 30);
  await button(page, 'Save and next').click();
  await expect(text(page, 'Every bag is weighed.')).toBeVisible();
  await expect
    .poll(() => farm.rows('harvests'))
    .toMatchObject([
      { weightG: 62, lat: 40.1401 },
      { weightG: 30, lat: 40.1401 },
    ]);
});

test('December and February fall in one season', async ({ farm, openApp }) => {
  const dates = ['2025-12-03T10:00:00Z', '2026-02-10T10:00:00Z'];
  await farm.add(
    'harvests',
    dates.map((occurredAt) => aHarvest({ occurredAt })),
  );
  const page = await openApp(farm);
  await openTab(page, 'Harvest');
  await button(page, 'Earlier season').click();
  await expect(text(page, '2025/26')).toBeVisible();
  await expect(text(page, '2 finds · 0.17 kg')).toBeVisible();
});

test('a double tap saves once, Broken does not carry over, and Undo takes a find back', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await button(page, '+ Harvest').click();
  await page.getByRole('radio', { name: 'Extra' }).click();
  await tapDigits(page, 50);
  await button(page, 'Save and next').dblclick();
  await page.getByRole('radio', { name: 'Broken' }).click();
  await tapDigits(page, 7);
  await button(page, 'Save and next').click();
  await expect(text(page, 'Today: 2 finds · 57 g')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Extra' })).toBeChecked();
  await button(page, 'Undo').click();
  await expect(text(page, 'Today: 1 find · 50 g')).toBeVisible();
});
