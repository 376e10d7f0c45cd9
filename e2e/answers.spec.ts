import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';

import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { addPlots, choose, IRRIGATION, pick, RAINFALL, TREATMENT } from './support/activities';
import { button, expect, openTab, test, text } from './support/fixtures';

const at = (day) => Date.parse(`${day}T10:00Z`);
const row = (page, table, name) =>
  page.getByRole('table', { name: table }).getByRole('row', { name }).getByRole('cell');

/** Opens the app on a given day, and cuts its connection once it could start without one. */
async function openOffline(openApp, farm, day, options) {
  const page = await openApp(farm, farm.owner, options);
  await page.clock.setSystemTime(at(day));
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
  await text(page, /finds?$/).waitFor();
  await expect(text(page, /only part of the farm/)).toBeHidden();
  await page.context().setOffline(true);
  return page;
}

async function created(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Create the file').click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('the Summary tells which plot pays and which trees produce', async ({ farm, openApp }) => {
  const [soto, loma] = await farm.add('plots', [
    { name: 'El Soto', polygon: PLOT_A, treeCount: 10 },
    { name: 'La Loma', polygon: PLOT_A },
  ]);
  const dug = (day, weightG, plotId, tree) =>
    aHarvest({ occurredAt: at(day), weightG, plotId, tree });
  await farm.add('harvests', [
    dug('2026-01-05', 700, soto, 'R3-1'),
    dug('2026-01-06', 300, soto, 'r3-01'),
    dug('2026-01-06', 500, soto, 'R3-10'),
    dug('2026-01-06', 40, loma, 'R3-1'),
    dug('2025-01-06', 100, soto, null),
    dug('2025-03-01', 200, soto, null),
  ]);
  const page = await openOffline(openApp, farm, '2026-02-10');

  await button(page, 'Summary').click();
  await expect(button(page, /^El Soto/)).toHaveAccessibleName(
    /1\.50 kg Truffles 3 Mean weight 500 g Per hectare 1\.47 kg\/ha .* 20% \(2 of 10\) .* 150 g/,
  );
  await expect(row(page, /by plot and season/, 'El Soto')).toHaveText(['1.50', '0.30']);
  await expect(row(page, /up to 10 Feb/, '2024/25')).toHaveText(['0.10 kg', '0.30 kg']);

  await button(page, /^La Loma/).click();
  await expect(text(page, /^1\sentry/)).toBeVisible();
  await page.goBack();
  await expect(button(page, /^El Soto/)).toBeVisible();

  await pick(page, 'Tree');
  await button(page, /^R3-1 · El Soto/).click();
  await expect(text(page, '2 entries · 1.00 kg')).toBeVisible();
  await button(page, 'Remove the filter R3-1').click();
  await expect(text(page, '3 entries · 1.50 kg')).toBeVisible();

  await openTab(page, 'Home');
  await button(page, 'Summary').click();
  await expect(button(page, /^La Loma/)).toBeVisible();
});

test('in summer Home shows the driest plots, each with its water by week', async ({
  farm,
  openApp,
}) => {
  const [soto] = await addPlots(farm, 'El Soto', 'La Loma');
  await farm.add('harvests', [aHarvest({ occurredAt: at('2026-01-05') })]);
  await farm.add('activities', [
    { typeId: RAINFALL, occurredAt: at('2026-07-01'), values: { mm: 4 } },
    { typeId: IRRIGATION, plotId: soto, occurredAt: at('2026-07-18'), values: { mm: 15 } },
    { typeId: IRRIGATION, plotId: soto, occurredAt: at('2026-07-17'), values: { minutes: 30 } },
  ]);
  const page = await openOffline(openApp, farm, '2026-07-20');

  await expect(button(page, /\d+ days$/)).toHaveText([/La Loma.*19 days/, /El Soto.*2 days/]);
  await button(page, /^El Soto/).click();
  await expect(row(page, /by week/, '14 Jul')).toHaveText(['–', '15*', '15*']);
  await expect(row(page, /by week/, '30 Jun')).toHaveText(['4', '–', '4']);
  await expect(row(page, /summer before/, '2026/27')).toHaveText(['–', '4', '15*']);
  await button(page, 'See its irrigations').click();
  await expect(text(page, /^2\sentries/)).toBeVisible();
});

test('every format is made offline, of what the Log’s filters show', async ({ farm, openApp }) => {
  const [plotId] = await addPlots(farm, 'Peña');
  const occurredAt = at('2026-01-05');
  await farm.add('harvests', [
    aHarvest({ occurredAt, plotId, tree: '3-12', ...PLOT_A[0] }),
    aHarvest({ occurredAt, ...PLOT_A[1] }),
  ]);
  await farm.add('activities', [
    {
      typeId: TREATMENT,
      plotId,
      occurredAt: at('2026-01-02'),
      values: { product: 'Dipel', dose: 0.75 },
    },
  ]);
  const page = await openOffline(openApp, farm, '2026-02-10', { locale: 'de-DE' });
  await openTab(page, 'Log');
  await choose(page, 'Plot:', 'Peña');
  await button(page, 'Export and restore').click();
  await button(page.getByRole('dialog'), 'Export').click();

  await button(page, /^Finds and activities/).click();
  const xlsx = await created(page);
  expect(xlsx.name).toBe('notebook-North-Oaks-2026-02-10.xlsx');
  expect((await readSheet(xlsx.bytes)).slice(1)).toEqual([
    expect.arrayContaining([85, '3-12']),
    expect.arrayContaining([0.75, 'Dipel']),
  ]);

  await button(page, /^Finds and activities/).click();
  await page.getByRole('checkbox', { name: 'Peña' }).click();
  await pick(page, 'CSV');
  const csv = Papa.parse((await created(page)).bytes.toString(), { delimiter: ';', header: true });
  expect(csv.data.map((line) => line['Treatment: Dose'])).toEqual(['', '', '0,75']);

  await button(page, /^Treatment register/).click();
  await expect(text(page, '1 entry lacks a required field.')).toBeVisible();
  await button(page, /Dipel.*Missing: Authorisation number/).click();
  await button(page, 'Back').click();
  const pdf = execFileSync('pdftotext', ['-', '-'], { input: (await created(page)).bytes });
  expect(pdf.toString()).toMatch(/Treatment register[^]*Dipel[^]*Peña/);

  await button(page, /^Map of finds/).click();
  await expect(text(page, /This file holds exact positions/)).toBeVisible();
  const { features } = JSON.parse((await created(page)).bytes.toString());
  expect(features.map(({ geometry }) => geometry.coordinates)).toEqual([[-0.82, 40.14]]);
});

test('a Worker cannot export positions, even by a link', async ({ farm, openApp, server }) => {
  await farm.add('harvests', [aHarvest(PLOT_A[0])]);
  const page = await openApp(farm, await farm.join('worker'));
  await page.goto(`${server.url}/export?what=positions`);
  await expect(button(page, /Excel|PDF|GeoJSON/)).toHaveText([
    /^Finds and activities/,
    /^Treatment register/,
    /^Season report/,
  ]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an export names a member who joined a moment ago', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await button(page, 'Export').click();
  await button(page, /^Finds and activities/).click();
  const worker = await farm.join('worker');
  await farm.add('harvests', [aHarvest()], worker);
  await expect(text(page, '1 entry')).toBeVisible();
  const [, find] = await readSheet((await created(page)).bytes);
  expect(find).toContain(worker.user.displayName);
});

test('an export shows its progress, and Cancel leaves no file', async ({ farm, openApp }) => {
  await farm.add('harvests', [aHarvest()]);
  const page = await openApp(farm);
  const offered = [];
  page.on('download', (download) => offered.push(download.suggestedFilename()));
  await button(page, 'Export').click();
  await button(page, /^Finds and activities/).click();
  await expect(text(page, '1 entry')).toBeVisible();

  // A stopped clock holds the export where it first lets the screen draw.
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Create the file').click();
  await expect(page.getByRole('progressbar', { name: 'Creating the file' })).toBeVisible();
  await button(page, 'Cancel').click();
  await page.clock.resume();
  await expect(button(page, 'Create the file')).toBeVisible();
  await expect(text(page, /could not be created/)).toBeHidden();

  await pick(page, 'CSV');
  await created(page);
  expect(offered).toEqual([expect.stringMatching(/\.csv$/)]);
});
