import { readFileSync } from 'node:fs';

import writeExcelFile from 'write-excel-file/node';

import { createFarm } from '../__tests__/support/farm';
import { liveRows, parcelFile, square } from '../__tests__/support/importing';
import { button, expect, openTab, test, text } from './support/fixtures';

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

const READING = { timeout: 60_000 };

test('a new farm brings in a past season from Home, and takes it back', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await expect(button(page, '+ Harvest')).toBeVisible();
  await button(page, 'Bring in past seasons').click();
  await chooseFile(
    page,
    'cosecha.csv',
    'Fecha;Peso;Parcela;Quién\n03/01/24;85;Norte;Luna\n04/01/24;40,5;Norte;Luna\n05/01/24;0;Sur;',
  );

  await button(page, /3 Jan 2024|Jan 3, 2024/).click(READING);
  await expect(text(page, '1 new plot, without a boundary yet: Norte')).toBeVisible(READING);
  await expect(text(page, '1 row is rounded to whole grams or cents.')).toBeVisible();
  await expect(button(page, /Nothing was harvested.*Row 4/)).toBeVisible();

  await button(page, 'Show all fields').click();
  await button(page, /^Dog/).click();
  await button(page, /^Column in the file/).click();
  await page.getByRole('radio', { name: 'Quién' }).click();
  await button(page, 'Done').click();
  await expect(text(page, '1 new dog: Luna')).toBeVisible(READING);
  expect(await farm.rows('harvests')).toEqual([]);

  await button(page, 'Import 2 entries').click();
  await expect(text(page, 'Imported')).toBeVisible(READING);
  expect((await liveRows(farm, 'harvests')).map(({ weightG }) => weightG)).toEqual([85, 41]);
  await button(page, 'Close').click();
  await expect(button(page, 'Bring in past seasons')).toBeHidden();
  await expect(button(page, 'Draw or import your plots')).toBeVisible();

  await openTab(page, 'More');
  await button(page, 'Import and export').click();
  await button(page, 'Undo this import').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo this import' }).click();
  await expect.poll(() => liveRows(farm, 'harvests')).toEqual([]);
});

test('parcels are ticked on a map, and a farm is offered before it is deleted', async ({
  server,
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await openTab(page, 'More');
  await button(page, 'Plots').click();
  await button(page, 'Import from a file').click();
  await chooseFile(
    page,
    'a.geojson',
    parcelFile({
      West: [square(5, 44)],
      Neighbour: [square(5.001, 44)],
      East: [square(5.002, 44)],
    }),
  );
  await button(page, 'Tick yours on the map').click(READING);
  await page.getByRole('dialog').getByRole('group').first().click();
  await expect(text(page, 'Ticked: 2 of 3')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Import 2 plots').click();
  await button(page, 'See them').click(READING);
  await expect(button(page, /^East/)).toBeVisible();

  await page.goto(`${server.url}/farm/delete`);
  const download = page.waitForEvent('download', READING);
  await button(page, 'Download the farm').click();
  const zip = readFileSync(await (await download).path());

  const copy = await createFarm(server);
  const second = await openApp(copy);
  await second.goto(`${server.url}/import/new?into=farm`);
  await chooseFile(second, 'farm.zip', zip);
  await button(second, 'Import 2 entries').click(READING);
  await expect(text(second, 'Imported')).toBeVisible(READING);
  expect((await liveRows(copy, 'plots')).map(({ name }) => name)).toEqual(['West', 'East']);
});

test('a workbook’s other seasons and its merged dates are each one tap away', async ({
  farm,
  openApp,
}) => {
  const season = (year) => ({
    sheet: `Year ${year}`,
    data: [
      ['Date', 'Weight (g)'],
      [`${year}-12-15`, 60],
      [null, 45],
    ],
  });
  const page = await openApp(farm);
  await button(page, 'Bring in past seasons').click();
  await chooseFile(page, 'finds.xlsx', await writeExcelFile([2021, 2022].map(season)).toBuffer());
  await expect(text(page, '1 other part of the file is left out: Year 2022')).toBeVisible(READING);
  await button(page, 'Take these too').click();
  await expect(text(page, '2 skipped')).toBeVisible(READING);
  await button(page, 'Give rows without a date the one above').click();
  await button(page, 'Import 4 entries').click(READING);
  await button(page, 'See them').click(READING);
  await expect(text(page, '2 finds · 0.11 kg')).toBeVisible();
  await expect(page).toHaveURL(/charts\?day=2022-12-15/);
});
