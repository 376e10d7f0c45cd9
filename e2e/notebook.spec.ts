import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { BUILT_IN_TYPES } from '../src/domain/builtInTypes';
import { button, expect, field, openTab, test, text } from './support/fixtures';

const [IRRIGATION, RAINFALL] = BUILT_IN_TYPES;

async function downloaded(page, label) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, label).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('a grower filters, searches, exports and restores entries', async ({
  farm,
  openApp,
  server,
}) => {
  const occurredAt = Date.now();
  const [plotId] = await farm.add('plots', [{ name: 'Peña', polygon: PLOT_A }]);
  const [, , slip] = await farm.add('harvests', [
    aHarvest({ occurredAt, plotId, ...PLOT_A[0] }),
    aHarvest({ occurredAt, weightG: 115 }),
    aHarvest({ occurredAt, weightG: 300 }),
  ]);
  await farm.add('activities', [
    { typeId: IRRIGATION.id, plotId, occurredAt, values: { litres: 400 }, notes: 'Dry north edge' },
    { typeId: RAINFALL.id, occurredAt: occurredAt - 40 * 86_400_000, values: { mm: 12 } },
  ]);
  await farm.owner.api('POST', `${farm.path}/changes`, {
    changes: [{ id: randomUUID(), table: 'harvests', op: 'delete', payload: { id: slip } }],
  });
  const page = await openApp(farm);

  await openTab(page, 'Log');
  await expect(text(page, '4 entries · 0.20 kg · 400 L · 12 mm')).toBeVisible();
  await page.getByRole('button', { name: /2 finds · 0.20 kg/, expanded: false }).click();
  await expect(text(page, '115 g')).toBeVisible();

  await button(page, 'Dates: All dates').click();
  await page.getByRole('radio', { name: /Last 30 days/ }).click();
  await expect(text(page, '3 entries · 0.20 kg · 400 L')).toBeVisible();
  await button(page, 'Search').click();
  await field(page, 'Search').fill('PENA');
  await expect(text(page, '2 entries · 0.09 kg · 400 L')).toBeVisible();

  await button(page, 'Export and restore').click();
  expect((await downloaded(page, /CSV/)).split('\r\n')).toHaveLength(3);
  await button(page, 'Export and restore').click();
  await button(page, /GeoJSON/).click();
  const { features } = JSON.parse(await downloaded(page, 'Export'));
  expect(features.map(({ geometry }) => geometry.coordinates)).toEqual([[-0.82, 40.14]]);

  await button(page, 'Close search').click();
  await button(page, 'Clear').click();
  await button(page, 'Calendar').click();
  await expect(page.getByRole('radio', { name: /Finds, Activities/ })).toBeChecked();
  await button(page, 'Earlier month').click();
  await expect(text(page, 'Nothing logged on this day.')).toBeVisible();
  await expect(button(page, /\+ Activity on/)).toBeVisible();

  await button(page, 'Export and restore').click();
  await button(page, 'Recently deleted').click();
  await button(page, 'Restore').waitFor();
  await button(page, 'Restore').click();
  await expect.poll(async () => (await farm.rows('harvests'))[2].deletedAt).toBeNull();

  await page.goto(`${server.url}/log?plot=${plotId}`);
  await expect(text(page, '2 entries · 0.09 kg · 400 L')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(text(page, '5 entries · 0.50 kg · 400 L · 12 mm')).toBeVisible();
});
