import { importLimits, type Destination, type ImportChoices } from '@/domain/imports';

import { isFarmArchive, planFarm } from '../archive/readArchive';
import { Refusal } from '../http/refusal';
import { extensionOf } from './files/archive';
import { isMapFile, readLayers, type Layer } from './files/layers';
import { readCsv, readWorkbook, type Sheet } from './files/sheets';
import { refuseFile } from './outcomes';
import { activityPlanner } from './plans/activities';
import { pointSheet, sheetOf } from './plans/features';
import { harvestPlanner } from './plans/harvests';
import type { FarmFacts, Plan } from './plans/plan';
import { areasIn, likeliestLayer, planPlots } from './plans/plots';
import { transactionPlanner } from './plans/transactions';
import { chooseSheets } from './table/chooseSheets';
import { Grid, namedHeadings } from './table/grid';

export interface Upload {
  into: Destination;
  name: string;
  bytes: Uint8Array;
  choices: ImportChoices;
}

const PLANNERS = {
  harvests: harvestPlanner,
  activities: activityPlanner,
  transactions: transactionPlanner,
};

const FORMATS = {
  plots: 'GeoJSON, KML, KMZ, GPX, GML or a zipped shapefile',
  harvests: 'CSV, .xlsx or GeoJSON',
  activities: 'CSV or .xlsx',
  transactions: 'CSV or .xlsx',
  farm: 'the zip of a whole farm',
};

const wrongFile = (into: Destination) =>
  refuseFile({ code: 'wrongFile' }, `Send ${FORMATS[into]}.`);

/** Whatever a format's library throws is the file's fault. */
async function opened<Content>(read: () => Content | Promise<Content>): Promise<Content> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const reason = error instanceof Error ? error.message.slice(0, 200) : '';
    throw refuseFile({ code: 'unreadableFile' }, reason);
  }
}

async function readSheets({ into, name, bytes, choices }: Upload): Promise<Sheet[]> {
  const limits = importLimits(into);
  const extension = extensionOf(name);
  if (['xlsx', 'xlsm'].includes(extension)) return readWorkbook(bytes, limits);
  if (['csv', 'tsv', 'txt', ''].includes(extension))
    return [readCsv(bytes, limits, namedHeadings(choices))];
  if (into !== 'harvests' || !isMapFile(name)) throw wrongFile(into);
  // Its map holds only the finds that have a position.
  if (extension === 'zip' && isFarmArchive(bytes)) throw new Refusal(422, 'wholeFarm');
  return (await readLayers(name, bytes, limits)).map((layer) => pointSheet(layer, choices.crs));
}

const renamed = <Value>(fields: Record<string, Value> = {}, aliases: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [
      Object.hasOwn(aliases, key) ? aliases[key] : key,
      value,
    ]),
  ) as Record<string, Value>;

async function planTable(upload: Upload, into: keyof typeof PLANNERS, farm: FarmFacts) {
  const planner = PLANNERS[into];
  const choices = {
    ...upload.choices,
    columns: renamed(upload.choices.columns, planner.aliases),
    fill: renamed(upload.choices.fill, planner.aliases),
  };
  const sheets = await opened(() => readSheets(upload));
  const chosen = chooseSheets(sheets, into, planner.targets, choices);
  const grid = new Grid(chosen, choices, importLimits(into));
  if (grid.lines.length + grid.skipped.length === 0) {
    throw new Refusal(422, 'emptyFile', { layout: grid.layout });
  }
  return { ...planner.plan(grid, farm), starts: grid.starts };
}

async function planParcels({ name, bytes, choices }: Upload, farm: FarmFacts) {
  if (!isMapFile(name)) throw wrongFile('plots');
  const limits = importLimits('plots');
  const layers = await readLayers(name, bytes, limits);
  const layer = layers.find((each) => each.name === choices.sheet) ?? likeliestLayer(layers);
  if (!layer?.features.length) throw new Refusal(422, 'emptyFile');
  const namesOf = (some: Layer[]) => some.map((each) => each.name);
  const unread = namesOf(layers.filter((each) => each !== layer && areasIn(each) > 0));
  const chosen = { names: namesOf(layers), read: [sheetOf(layer)], unread };
  return planPlots(new Grid(chosen, choices, limits), layer, farm);
}

/** Works out what a file would add. It reads no database and writes nothing. */
export async function planFile(upload: Upload, farm: FarmFacts): Promise<Plan> {
  const { into, name, bytes } = upload;
  if (bytes.length === 0) throw new Refusal(422, 'emptyFile');
  if (into === 'plots') return opened(() => planParcels(upload, farm));
  if (into !== 'farm') return planTable(upload, into, farm);
  if (extensionOf(name) !== 'zip') throw wrongFile(into);
  return opened(() => planFarm(bytes, farm));
}
