import { randomUUID } from 'node:crypto';

import { aHarvest } from '../__tests__/support/farm';
import { dayOf } from '../src/domain/calendar';
import {
  addPlots,
  choose,
  daysAgo,
  deleteOpenEntry,
  IRRIGATION,
  pick,
  PRUNING,
  RAINFALL,
  startEntry,
} from './support/activities';
import { button, expect, field, openTab, test, text } from './support/fixtures';

const dayBefore = (days) => dayOf(daysAgo(days), 'Europe/Madrid');
const setDate = (page, label, day) => page.getByLabel(label, { exact: true }).fill(day);

test('filters combine, stay while an entry is open, and clear in one tap', async ({
  farm,
  openApp,
  server,
}) => {
  const worker = await farm.join('worker');
  const [plotId] = await addPlots(farm, 'Peña');
  const watering = (litres, age) => ({
    typeId: IRRIGATION,
    plotId,
    occurredAt: daysAgo(age),
    values: { litres },
  });
  await farm.add('harvests', [aHarvest({ plotId }), aHarvest({ weightG: 115 })]);
  await farm.add('activities', [
    watering(400, 0),
    { typeId: RAINFALL, occurredAt: daysAgo(40), values: { mm: 12 } },
  ]);
  await farm.add('activities', [watering(30, 2), watering(5, 50)], worker);
  const page = await openApp(farm);
  const expectSums = (sums) => expect(text(page, sums)).toBeVisible();

  await openTab(page, 'Log');
  await expectSums('6 entries · 0.20 kg (200 g) · 435 L · 12 mm');
  await page.getByRole('button', { name: /2 finds · 0.20 kg/, expanded: false }).click();
  await expect(text(page, '115 g')).toBeVisible();

  await choose(page, 'Plot:', 'No plot');
  await expectSums('2 entries · 0.12 kg (115 g) · 12 mm');
  await choose(page, 'Plot:', 'Peña');
  await choose(page, 'Type:', 'Irrigation');
  await expectSums('3 entries · 435 L');
  await choose(page, 'Logged by:', worker.user.displayName);
  await expectSums('2 entries · 35 L');
  await choose(page, 'Dates:', /Last 30 days/);
  await button(page, /Irrigation.*30 L/).click();
  await button(page, 'Back').click();
  await expectSums('1 entry · 30 L');
  await choose(page, 'Dates:', 'Choose dates');
  await setDate(page, 'From', dayBefore(55));
  await setDate(page, 'To', dayBefore(45));
  await button(page, 'Done').click();
  await expectSums('1 entry · 5 L');

  await button(page, 'Clear').click();
  await button(page, 'Search').click();
  await field(page, 'Search').fill('PENA');
  await expectSums('4 entries · 0.09 kg (85 g) · 435 L');
  await field(page, 'Search').fill('boar');
  await button(page, 'Clear filters').click();
  await expectSums('6 entries · 0.20 kg (200 g) · 435 L · 12 mm');

  await page.goto(`${server.url}/log?plot=${plotId}`);
  await expectSums('4 entries · 0.09 kg (85 g) · 435 L');
});

test('a long notebook mounts few rows, and shows a saved entry wherever it falls', async ({
  farm,
  openApp,
}) => {
  const ages = [...Array(300).keys()];
  await farm.add(
    'activities',
    ages.map((age) => ({
      typeId: PRUNING,
      occurredAt: daysAgo(age),
      values: { treeCount: age + 1 },
    })),
  );
  await farm.add(
    'harvests',
    ages.map(() => aHarvest()),
  );
  const page = await openApp(farm);
  const expectFewRows = async () =>
    expect(await button(page, /Pruning|85 g/).count()).toBeLessThan(25);
  async function logRain(mm, day) {
    await startEntry(page, 'Rainfall');
    await field(page, 'Rain').fill(mm);
    if (day) await setDate(page, 'Date', day);
    await button(page, 'Save').click();
    await expect(button(page, new RegExp(`Rainfall.* ${mm} mm`))).toBeInViewport({ ratio: 0.9 });
  }

  await logRain('11', dayBefore(200));
  await expectFewRows();
  await logRain('22');
  await button(page, /300 finds/).click();
  await button(page, /85 g/).first().waitFor();
  await expectFewRows();

  await choose(page, 'Type:', 'Rainfall');
  await logRain('33', dayBefore(100));
  await expect(button(page, 'Type: Rainfall')).toBeVisible();
  await choose(page, 'Type:', 'Pruning');
  await logRain('44', dayBefore(150));
  await expect(button(page, 'Type: All types')).toBeVisible();

  await choose(page, 'Type:', 'Pruning');
  await expect(async () => {
    await page.mouse.move(180, 300);
    await page.mouse.wheel(0, 50_000);
    expect(await button(page, /300 trees/).count()).toBe(1);
  }).toPass({ intervals: [100] });
  await button(page, /300 trees/).click();
  await button(page, 'Back').click();
  await expect(button(page, /300 trees/)).toBeInViewport();
  await expectFewRows();

  // Searched while rows are still being measured, the list used to throw.
  await button(page, 'Search').click();
  for (const query of ['1', '', '29']) {
    for (let turn = 0; turn < 4; turn++) await page.mouse.wheel(0, 4000);
    await field(page, 'Search').fill(query);
  }
  await expect(button(page, /Pruning.* 29 trees/)).toBeInViewport();

  await button(page, 'Close search').click();
  await page.setViewportSize({ width: 740, height: 300 });
  await expect(button(page, /Pruning/).first()).toBeInViewport({ ratio: 0.9 });
});

test('the calendar marks days, jumps to a month and logs for a day', async ({ farm, openApp }) => {
  const occurredAt = Date.UTC(2024, 1, 10, 12);
  await farm.add('harvests', [aHarvest({ occurredAt })]);
  const page = await openApp(farm);
  await openTab(page, 'Log');
  await pick(page, 'Calendar');
  await choose(page, 'Month:', 'February 2024');
  await expect(page.getByRole('radio', { name: /10 February 2024, Finds$/ })).toBeChecked();
  await expect(button(page, /85 g/)).toBeVisible();

  await button(page, 'Later month').click();
  await pick(page, / 5 March 2024/);
  await expect(text(page, 'Nothing logged on this day.')).toBeVisible();
  await startEntry(page, 'Irrigation');
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2024-03-05');
  await field(page, 'Minutes').fill('90');
  await button(page, 'Save').click();
  await expect(button(page, /Irrigation.*90 min/)).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('radio', { name: / 5 March 2024, Activities$/ })).toBeChecked();
});

test('Recently deleted restores finds and activities', async ({ farm, openApp }) => {
  const [id] = await farm.add('harvests', [aHarvest()]);
  await farm.owner.api('POST', `${farm.path}/changes`, {
    changes: [{ id: randomUUID(), table: 'harvests', op: 'delete', payload: { id } }],
  });
  await farm.add('activities', [
    { typeId: PRUNING, occurredAt: Date.now(), values: { treeCount: 9 } },
  ]);
  const page = await openApp(farm);
  await openTab(page, 'Log');
  await button(page, /Pruning/).click();
  await deleteOpenEntry(page);

  await button(page, 'Export and restore').click();
  await button(page, 'Recently deleted').click();
  await expect(text(page, 'Trees: 9')).toBeVisible();
  await button(page, 'Restore').first().click();
  await expect(button(page, 'Restore')).toHaveCount(1);
  await button(page, 'Restore').click();
  await expect(text(page, /waits here/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '2 entries · 0.09 kg (85 g) · 9 trees pruned')).toBeVisible();
});

test('an old day opens from Home, the calendar keeps the dates, and a deleted plot its filter', async ({
  farm,
  openApp,
  server,
}) => {
  const [plotId] = await addPlots(farm, 'Peña');
  await farm.add('harvests', [
    aHarvest({ plotId, occurredAt: Date.UTC(2024, 1, 10, 12), weightG: 31 }),
    aHarvest({ occurredAt: Date.UTC(2024, 1, 10, 13), weightG: 32 }),
    aHarvest({ occurredAt: Date.UTC(2023, 11, 3, 12), weightG: 33 }),
  ]);
  await farm.owner.api('POST', `${farm.path}/changes`, {
    changes: [{ id: randomUUID(), table: 'plots', op: 'delete', payload: { id: plotId } }],
  });
  const page = await openApp(farm);
  await button(page, /2 finds/).click();
  await expect(button(page, 'Dates: 10 Feb 2024')).toBeVisible();
  await expect(button(page, /^3\d g/)).toHaveText([/^32 g/, /^31 g/]);

  await choose(page, 'Plot:', 'Peña (deleted)');
  await expect(text(page, '1 entry · 0.03 kg (31 g)')).toBeVisible();

  await page.goto(`${server.url}/log?from=2023-11-01&to=2024-01-31`);
  await pick(page, 'Calendar');
  await expect(button(page, 'Dates: 1 Nov 2023 – 31 Jan 2024')).toBeVisible();
  await expect(page.getByRole('radio', { name: / 3 December 2023, Finds$/ })).toBeChecked();
});
