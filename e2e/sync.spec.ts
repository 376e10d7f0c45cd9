import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { openPhone } from '../__tests__/support/phone';
import { isPush } from '../__tests__/support/standIn';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { addPlotA, logFind, WITH_GPS } from './support/harvest';
import { tapMap } from './support/map';

test('a refused find with a dropped pin stays readable, and can be sent again', async ({
  server,
  farm,
  openApp,
}) => {
  const [plotId] = await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const page = await openApp(farm);
  server.misbehave({ status: 403, when: isPush, times: 1 });
  await button(page, '+ Harvest').click();
  await button(page, /Searching for GPS|Location is not allowed/).click();
  await button(page, 'Drop a pin').click();
  await tapMap(page, 0, 0);
  await button(page, 'Use this spot').click();
  await field(page, 'Weight').fill('620');
  await button(page, 'Save').click();
  await button(page.getByRole('dialog'), 'Save').click();
  await button(page, '1 needs attention').click();
  await expect(text(page, /Harvest · 620 g/)).toBeVisible();
  await expect(text(page, 'Your role does not allow this.')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(text(page, /has reached the server/)).toBeVisible();
  expect(await farm.rows('harvests')).toMatchObject([{ weightG: 620, plotId, accuracyM: null }]);
});

test('a lost conflict is shown once, and its value can be used instead', async ({
  server,
  farm,
  openApp,
}) => {
  const [id] = await farm.add('harvests', [aHarvest({ weightG: 40 })]);
  const page = await openApp(farm);
  await openTab(page, 'Harvest');
  await button(page, /^40 g/).click();
  await page.context().setOffline(true);
  await button(page, 'Edit').click();
  await field(page, 'Weight').fill('45');
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  // Clock correction is only as exact as a request is quick, so a minute passes on the phone.
  await page.evaluate(() => {
    const realNow = Date.now;
    Date.now = () => realNow() + 60_000;
  });
  const other = await openPhone(server, farm, await farm.join('manager'));
  await other.sync();
  await other.write('harvests').update(other.row('harvests', id), { weightG: 50 });
  await other.sync();
  await page.context().setOffline(false);
  await button(page, '1 entry was changed in two places').click();
  await button(page, 'Use the other version').click();
  await button(page, 'Back').click();
  const weights = async () => (await farm.rows('harvests')).map(({ weightG }) => weightG);
  await expect(button(page, 'All sent').last()).toBeVisible();
  await expect.poll(weights).toEqual([45]);
});

test('of two refused finds, one is corrected and one discarded', async ({
  server,
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  server.misbehave({ status: 409, when: isPush });
  for (const grams of ['11', '22']) {
    await button(page, '+ Harvest').click();
    await field(page, 'Weight').fill(grams);
    await button(page, 'Save').click();
  }
  await button(page, '2 need attention').click();
  server.behave();
  await button(page, 'Discard').first().click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(button(page, 'Correct')).toHaveCount(1);
  await button(page, 'Correct').click();
  await field(page, 'Weight').fill('23');
  await button(page, 'Save').click();
  await expect(text(page, /has reached the server/)).toBeVisible();
  expect(await farm.rows('harvests')).toMatchObject([{ weightG: 23 }]);
});

test('a long first pull shows how far it is, and a find is logged meanwhile', async ({
  server,
  farm,
  openApp,
}) => {
  await farm.add(
    'harvests',
    Array.from({ length: 1500 }, () => aHarvest({ weightG: 10 })),
  );
  const plotId = await addPlotA(farm);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  // The first page is slow, and the later ones wait. Plots are asked for by table.
  server.misbehave({
    slowMs: 1600,
    async when({ url }) {
      const query = new URL(url).searchParams;
      if (query.has('maxBytes') && query.get('since') && !query.has('table')) await held;
      return query.get('since') === '';
    },
  });
  const page = await openApp(farm, farm.owner, WITH_GPS);
  const notice = text(page, /^[1-9]\d?% of the farm is downloaded/);
  await expect(notice).toBeVisible();
  await button(page, '+ Harvest').click();
  await expect(button(page, /Plot A/)).toBeVisible();
  await logFind(page, 120);
  await button(page, 'Close').click();
  await expect(notice).toBeVisible();

  release();
  await expect(text(page, /15\.12/)).toBeVisible();
  await expect(notice).toBeHidden();
  await expect
    .poll(async () => (await farm.rows('harvests')).slice(1500))
    .toMatchObject([{ weightG: 120, plotId }]);
});
