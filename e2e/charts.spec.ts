import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { BUILT_IN_TYPES } from '../src/domain/builtInTypes';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { drawn, tapMap } from './support/map';

const [, RAINFALL] = BUILT_IN_TYPES;
const at = Date.parse;
const bar = (page, name) => page.getByRole('img', { name, exact: true });

/** Opens the app with its clock in the middle of the season 2025/26. */
async function openInFebruary(openApp, farm) {
  const page = await openApp(farm);
  await page.clock.setSystemTime(at('2026-02-10T10:00Z'));
  await page.reload();
  return page;
}

test('Acceptance 5: December and February finds share a season on Map and Charts', async ({
  farm,
  openApp,
}) => {
  await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const page = await openInFebruary(openApp, farm);
  await button(page, 'Charts').click();
  await expect(text(page, 'No harvests this season.')).toBeVisible();
  await button(page, 'Back').click();

  for (const [day, grams, dx] of [
    ['2025-12-03', '100', -50],
    ['2026-02-10', '250', 50],
  ]) {
    await button(page, '+ Harvest').click();
    await field(page, 'Weight').fill(grams);
    await button(page, /^Details/).click();
    await page.getByLabel('Date', { exact: true }).fill(day);
    await button(page, 'Done').click();
    await button(page, /location|GPS/i)
      .first()
      .click();
    await button(page, 'Drop a pin').click();
    await tapMap(page, dx, 0);
    await button(page, 'Use this spot').click();
    await button(page, 'Save').click();
  }
  await openTab(page, 'Map');
  await expect(text(page, '2025/26')).toBeVisible();
  await expect(text(page, '2 finds on the map')).toBeVisible();
  await expect(drawn(page, 'first-pins')).toBeVisible();
  await openTab(page, 'Harvest');
  await button(page, 'Charts').click();
  await expect(bar(page, '2025/26, 0.35 kg')).toBeVisible();
  await expect(bar(page, 'Plot A, 0.35 kg')).toBeVisible();
  await expect(bar(page, 'Week of 29 Nov, 0.10 kg')).toBeVisible();
  await expect(bar(page, 'Week of 7 Feb, 0.25 kg')).toBeVisible();
});

test('the charts add up to Home and the notebook, rain included', async ({ farm, openApp }) => {
  const plots = await farm.add(
    'plots',
    ['A', 'B', 'C'].map((name) => ({ name, polygon: PLOT_A })),
  );
  await farm.add('harvests', [
    // Half past midnight on the season's first day, at the farm.
    aHarvest({ occurredAt: at('2025-10-31T23:30Z'), weightG: 400, plotId: plots[0] }),
    aHarvest({ occurredAt: at('2026-01-15T10:00Z'), weightG: 250, plotId: plots[1] }),
    aHarvest({ occurredAt: at('2026-01-16T10:00Z'), weightG: 130, grade: 'broken' }),
  ]);
  const rain = (day, mm, plotId = null) => ({
    typeId: RAINFALL.id,
    occurredAt: at(`${day}T08:00Z`),
    values: { mm },
    plotId,
  });
  await farm.add('activities', [
    ...plots.map((plotId) => rain('2026-01-05', 20, plotId)),
    rain('2026-01-20', 7.5),
    rain('2026-02-02', 4),
  ]);
  const page = await openInFebruary(openApp, farm);
  await expect(text(page, '0.78 kg')).toBeVisible();
  await openTab(page, 'Log');
  await expect(text(page, /0\.78\skg.*31\.5\smm/)).toBeVisible();

  await farm.add('harvests', [aHarvest({ occurredAt: at('2025-10-31T22:30Z'), weightG: 90 })]);
  await page.reload();
  await openTab(page, 'Home');
  await button(page, 'Charts').click();
  for (const name of [
    ...['2024/25, 0.09 kg', '2025/26, 0.78 kg'],
    ...['Week of 1 Nov, 0.40 kg', 'Week of 8 Nov, 0.00 kg', 'Week of 10 Jan, 0.38 kg'],
    ...['A, 0.40 kg', 'B, 0.25 kg', 'No plot, 0.13 kg'],
    ...['Extra, 0.00 kg', 'First, 0.65 kg', 'Broken, 0.13 kg'],
    ...['November 2025, not logged, 0.40 kg', 'December 2025, not logged, 0.00 kg'],
    ...['January 2026, 27.5 mm, 0.38 kg', 'February 2026, 4 mm, 0.00 kg'],
  ]) {
    await expect(bar(page, name)).toBeVisible();
  }
  await button(page, 'Earlier season').click();
  await expect(bar(page, 'October 2025, not logged, 0.09 kg')).toBeVisible();
});
