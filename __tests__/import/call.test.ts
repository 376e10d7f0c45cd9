import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { expect, onTestFinished, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { pick } from '@/domain/edits';
import { photoPath } from '@/domain/photos';
import { TABLES, writableColumns } from '@/domain/rows';
import { asRanges, importPath } from '@/features/import/choices';

import { fillEveryTable, pushAs } from '../support/everyTable';
import { aHarvest, createFarm, PLOT_A } from '../support/farm';
import { importFile, liveRows, manyFinds, parcelFile, square } from '../support/importing';
import { bytesOf, jpeg } from '../support/photos';
import { expectRefusal, serverForFile } from '../support/server';
import { startStandIn } from '../support/standIn';

const server = serverForFile();

const FINDS =
  'Fecha;Peso;Parcela;Perro\n13/12/2024;85;Norte;Luna\n13/12/2024;85;Norte;Luna\n14/12/2024;0;Sur;Luna\n';
const undo = (farm, { id }) => farm.owner.api('DELETE', `${farm.path}/imports/${id}`);
const weights = async (farm) => (await liveRows(farm, 'harvests')).map(({ weightG }) => weightG);
const send = (path, member, init = {}) =>
  server.app.request(path, {
    ...init,
    headers: { Authorization: `Bearer ${member.token}`, ...init.headers },
  });

test('a preview writes nothing, and the import adds what it showed', async () => {
  const farm = await createFarm(server);
  const choices = { fill: { species: 'Tuber aestivum' } };
  const preview = await importFile(farm, FINDS, { ...choices, preview: 1 });
  expect(preview).toMatchObject({
    id: null,
    added: 2,
    sums: { weightG: 170 },
    creates: [
      { table: 'plots', name: 'Norte' },
      { table: 'dogs', name: 'Luna' },
    ],
    skipped: [{ row: 4, code: 'zeroWeight', message: 'Nothing was harvested.' }],
  });
  expect(await farm.rows('plots')).toEqual([]);

  expect(await importFile(farm, FINDS, choices)).toEqual({ ...preview, id: expect.any(String) });
  const [[plot], [dog]] = [await farm.rows('plots'), await farm.rows('dogs')];
  const stored = {
    plotId: plot.id,
    dogId: dog.id,
    species: 'Tuber aestivum',
    createdBy: farm.owner.user.id,
  };
  expect(await farm.rows('harvests')).toMatchObject([stored, stored]);
});

test('a longer version adds only its new rows, and does not bring back a deleted one', async () => {
  const farm = await createFarm(server);
  await Promise.all([importFile(farm, FINDS), importFile(farm, FINDS)]);
  const [first] = await farm.rows('harvests');
  await pushAs(farm.owner, farm, [['harvests', 'delete', { id: first.id }]]);

  const { added, skipped, creates } = await importFile(
    farm,
    `${FINDS}13/12/2024;85;norte;Luna\n15/12/2024;40;Norte;`,
  );
  expect([added, creates]).toEqual([2, []]);
  expect(skipped.map(({ code }) => code)).toEqual([
    'deletedSince',
    'alreadyImported',
    'zeroWeight',
  ]);
  expect(await weights(farm)).toEqual([85, 85, 40]);
});

test('a column that is chosen or filled in later adds nothing twice, yet another plot’s rows come in', async () => {
  const farm = await createFarm(server);
  const file = 'Fecha;Peso (g);Quién;Parcela\n15/12/2024;80;Luna;Norte\n15/12/2024;80;Sol;Norte\n';
  await importFile(farm, file);
  const again = await importFile(farm, `${file}15/12/2024;80;Sol;Norte`, {
    columns: { dogId: 'Quién' },
  });
  const other = await importFile(farm, file.replaceAll('Norte', 'Sur'));
  expect([again.added, again.skipped.length, other.added]).toEqual([1, 2, 2]);
});

test('rows skipped from several sheets are named by sheet', async () => {
  const sheet = (name) => ({
    sheet: name,
    data: [
      ['Date', 'Weight (g)'],
      ['2025-01-03', 85],
      ['2025-01-04', 0],
    ],
  });
  const workbook = await writeExcelFile([sheet('North'), sheet('South')]).toBuffer();
  const choices = { name: 'a.xlsx', sheet: '*', columns: { plotId: 'North | South' } };
  expect(await importFile(await createFarm(server), workbook, choices)).toMatchObject({
    creates: [{ name: 'North' }, { name: 'South' }],
    skipped: [
      { sheet: 'North', row: 3 },
      { sheet: 'South', row: 3 },
    ],
  });
});

test('a Manager who is demoted during an import leaves all of it', async () => {
  const farm = await createFarm(server);
  const manager = await farm.join('manager');
  const init = { method: 'POST', body: manyFinds(3000), headers: { Accept: 'text/event-stream' } };
  const { body } = await send(
    importPath(farm.id, { into: 'harvests', name: 'a.csv' }),
    manager,
    init,
  );
  const progress = body.getReader();
  await progress.read();
  const demotion = farm.owner.api('PATCH', `${farm.path}/members/${manager.user.id}`, {
    role: 'worker',
  });
  progress.releaseLock();
  await body.pipeTo(new WritableStream());
  expect((await demotion).role).toBe('worker');
  expect(await weights(farm)).toHaveLength(3000);
});

test('one boundary under two names is two plots, once', async () => {
  const farm = await createFarm(server);
  const file = parcelFile({ Barley: [square(5, 44)], Oaks: [square(5, 44)] });
  const choices = { into: 'plots', name: 'a.geojson' };
  expect((await importFile(farm, file, choices)).added).toBe(2);
  expect((await importFile(farm, file, choices)).added).toBe(0);
});

test('undo takes back all but what later entries name, and the file can then come in again', async () => {
  const farm = await createFarm(server);
  const imported = await importFile(farm, FINDS);
  const [dog] = await farm.rows('dogs');
  await farm.add('harvests', [aHarvest({ weightG: 7, dogId: dog.id })]);

  expect(await undo(farm, imported)).toEqual({ removed: 3, kept: 1 });
  expect(await undo(farm, imported)).toEqual({ removed: 0, kept: 0 });
  expect([await weights(farm), await liveRows(farm, 'plots')]).toEqual([[7], []]);
  expect((await farm.rows('harvests'))[0].undone).toBe(true);
  const { imports } = await farm.owner.api('GET', `${farm.path}/imports`);
  expect(imports).toMatchObject([{ name: 'finds.csv', added: 2, undoneAt: expect.any(String) }]);

  expect((await importFile(farm, FINDS)).added).toBe(2);
  expect(await weights(farm)).toEqual([85, 85, 7]);
  expect(await liveRows(farm, 'plots')).toHaveLength(1);
});

test('a plot that was worked on outlasts an undo, and no import blanks it', async () => {
  const farm = await createFarm(server);
  const file = 'Fecha;Peso;Parcela\n13/12/2024;85;Norte\n13/12/2024;60;Sur\n13/12/2024;40;Este\n';
  const imported = await importFile(farm, file);
  const norte = (await farm.rows('plots')).find(({ name }) => name === 'Norte');
  const change = (op, payload) =>
    farm.owner.api('POST', `${farm.path}/changes`, {
      changes: [{ id: randomUUID(), table: 'plots', op, payload: { id: norte.id, ...payload } }],
    });
  await change('update', { polygon: PLOT_A, treeCount: 300 });
  await importFile(farm, parcelFile({ Sur: [square(5, 44)] }), {
    into: 'plots',
    name: 'a.geojson',
  });
  const plots = async () =>
    (await liveRows(farm, 'plots'))
      .map((one) => `${one.name} ${one.polygon.length} ${one.treeCount}`)
      .sort();

  expect(await undo(farm, imported)).toEqual({ removed: 4, kept: 2 });
  expect(await plots()).toEqual(['Norte 4 300', 'Sur 4 null']);
  await change('delete');
  await importFile(farm, file);
  expect(await plots()).toEqual(['Este 0 null', 'Norte 4 300', 'Sur 4 null']);
});

test('ticked parcels come in, and give a named plot its boundary', async () => {
  const farm = await createFarm(server);
  await importFile(farm, FINDS);
  const file = parcelFile({
    NORTE: [square(5, 44)],
    Vecino: [square(5.1, 44)],
    Alto: [square(5.2, 44)],
  });
  const imported = await importFile(farm, file, {
    into: 'plots',
    name: 'a.geojson',
    parcels: asRanges([3, 1]),
  });
  const corners = async () =>
    (await liveRows(farm, 'plots')).map(({ name, polygon }) => [name, polygon.length]);
  expect(await corners()).toEqual([
    ['Norte', 4],
    ['Alto', 4],
  ]);
  await undo(farm, imported);
  expect(await corners()).toEqual([['Norte', 0]]);
});

test('only Owners and Managers import, and only Owners take the farm out', async () => {
  const [farm, other] = [await createFarm(server), await createFarm(server)];
  const [manager, worker] = [await farm.join('manager'), await farm.join('worker')];
  await expectRefusal(importFile(farm, FINDS, {}, worker), 403, 'forbidden');
  await expectRefusal(importFile(farm, FINDS, { preview: 1 }, other.owner), 403, 'notMember');
  const imported = await importFile(farm, FINDS, {}, manager);
  await expectRefusal(
    worker.api('DELETE', `${farm.path}/imports/${imported.id}`),
    403,
    'forbidden',
  );
  await expectRefusal(undo(other, imported), 404, 'notFound');
  await expectRefusal(manager.api('GET', `${farm.path}/export`), 403, 'forbidden');
});

test('a question is a 422, and a file past the limit a 413', async () => {
  const farm = await createFarm(server);
  await expect(importFile(farm, 'Date,Weight\n03/04/25,85')).rejects.toMatchObject({
    status: 422,
    details: { message: expect.stringContaining('Set dates to one of: dmy (2025-04-03)') },
  });
  await expectRefusal(importFile(farm, FINDS, { columns: 'Peso' }), 422, 'invalid');
  const path = importPath(farm.id, { into: 'harvests', name: 'a.csv' });
  const response = await send(path, farm.owner, {
    method: 'POST',
    body: new Uint8Array(26 * 2 ** 20),
  });
  expect([response.status, (await response.json()).error.code]).toEqual([413, 'fileTooLarge']);
});

test('progress comes as events, and the report last, of an undo too', async () => {
  const farm = await createFarm(server);
  async function eventsOf(method, path, body = undefined) {
    const init = { method, body, headers: { Accept: 'text/event-stream' } };
    const stream = await (await send(path, farm.owner, init)).text();
    return stream
      .trim()
      .split('\n\n')
      .map((event) => JSON.parse(event.slice('data: '.length)));
  }
  const halves = [{ progress: 0.5 }, { progress: 1 }];
  const path = importPath(farm.id, { into: 'harvests', name: 'a.csv' });
  const events = await eventsOf('POST', path, manyFinds(1000));
  expect(events).toMatchObject([...halves, { report: { added: 1000 } }]);
  expect(await eventsOf('DELETE', `/farms/${farm.id}/imports/${events[2].report.id}`)).toEqual([
    ...halves,
    { report: { removed: 1007, kept: 0 } },
  ]);
});

test('an import that fails on the way leaves nothing', async () => {
  const small = await startStandIn({ env: { MAX_ENTRIES: '700' } });
  onTestFinished(() => small.stop());
  const farm = await createFarm(small);
  await expectRefusal(importFile(farm, manyFinds(1200), { preview: 1 }), 507, 'farmFull');
  await expectRefusal(importFile(farm, manyFinds(1200)), 507, 'farmFull');
  expect([await weights(farm), await liveRows(farm, 'plots')]).toEqual([[], []]);
});

test('a farm’s zip gives the same farm on another server, and adds nothing twice', async () => {
  const farm = await createFarm(server, {
    seasonStartMonth: 5,
    currency: 'AUD',
    timeZone: 'Australia/Perth',
  });
  const { plots, digs } = await fillEveryTable(farm);
  const [photoId, photo] = [randomUUID(), bytesOf(jpeg('truffle'))];
  const [, gone] = await farm.add('harvests', [
    aHarvest({ digId: digs.id, photos: [photoPath(farm.id, photoId)] }),
    aHarvest(),
  ]);
  await farm.owner.api('POST', `${farm.path}/media?id=${photoId}`, photo);
  const [felled] = await farm.add('plots', [{ name: 'Felled', polygon: [] }]);
  await farm.add('harvests', [
    aHarvest({ plotId: felled, weightG: 12_000, isTotal: true, grade: null }),
  ]);
  await pushAs(farm.owner, farm, [
    ['harvests', 'delete', { id: gone }],
    ['plots', 'delete', { id: felled }],
  ]);

  const zip = new Uint8Array(await (await send(`${farm.path}/export`, farm.owner)).arrayBuffer());
  const files = unzipSync(zip);
  const sheets = await readExcelFile(Buffer.from(files['farm.xlsx']));
  expect(sheets.map(({ sheet }) => sheet)).toEqual(TABLES);
  expect(sheets.find(({ sheet }) => sheet === 'harvests').data).toHaveLength(1 + 3);
  const features = (table) => JSON.parse(strFromU8(files[`${table}.geojson`])).features;
  expect(features('plots')).toMatchObject([{ properties: { name: plots.name } }]);
  expect([features('hoses').length, features('harvests').length]).toEqual([1, 2]);

  const elsewhere = await startStandIn();
  onTestFinished(() => elsewhere.stop());
  const copy = await createFarm(elsewhere);
  const imported = await importFile(copy, zip, { into: 'farm', name: 'farm.zip' });
  expect(imported.skipped).toEqual([]);
  for (const table of TABLES) {
    const columns = ['id', ...writableColumns(table).filter((column) => column !== 'dugBy')];
    const contents = async (of) =>
      JSON.stringify((await liveRows(of, table)).map((row) => pick(row, columns))).replaceAll(
        of.id,
        '',
      );
    expect(await contents(copy)).toBe(await contents(farm));
  }
  expect(await copy.owner.api('GET', photoPath(copy.id, photoId))).toEqual(photo);
  expect((await copy.owner.api('GET', '/farms')).farms).toMatchObject([
    pick(farm, ['seasonStartMonth', 'currency', 'timeZone']),
  ]);
  expect((await importFile(copy, zip, { into: 'farm', name: 'farm.zip' })).added).toBe(0);

  await undo(copy, imported);
  for (const table of TABLES) expect(await liveRows(copy, table)).toEqual([]);
  const again = await importFile(copy, zip, { into: 'farm', name: 'farm.zip' });
  expect([again.added, again.skipped]).toEqual([imported.added, []]);

  const fromWorkbook = await importFile(await createFarm(elsewhere), files['farm.xlsx'], {
    name: 'farm.xlsx',
    preview: 1,
  });
  expect(fromWorkbook.sums.weightG).toBe(12_170);
  const work = { into: 'activities', name: 'farm.xlsx', preview: 1 };
  expect((await importFile(farm, files['farm.xlsx'], work)).layout.sheet).toBe('activities');
  await expectRefusal(importFile(copy, zip, { name: 'farm.zip' }), 422, 'wholeFarm');
});
