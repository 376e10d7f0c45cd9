import { strToU8 } from 'fflate';
import type { Geometry } from 'geojson';

import { unpackRows } from '@/domain/columns';
import { RELEASE } from '@/domain/declaration';
import { pick } from '@/domain/edits';
import { ringsOf, type LatLng } from '@/domain/geometry';
import { photoIdsOf } from '@/domain/photos';
import {
  byTable,
  declarationOf,
  fieldsOf,
  REFERENCES,
  TABLES,
  writableColumns,
  type AnyRow,
  type Plot,
  type Table,
} from '@/domain/rows';
import { toWire } from '@/domain/wire';

import { DATA_FILE, WORKBOOK_FILE, type Archive, type FarmContents, type Page } from './format';
import { readableColumns, toWorkbook, type Rows } from './workbook';

/** The live rows, and the deleted ones that those still name. */
function keptRows(pages: string[]): Rows {
  const all = byTable(() => new Map<string, AnyRow>());
  for (const page of pages) {
    for (const [table, columns] of Object.entries(JSON.parse(page) as Page)) {
      for (const row of unpackRows(table as Table, columns)) all[table as Table].set(row.id, row);
    }
  }
  const named = new Set<unknown>();
  for (const table of [...TABLES].reverse()) {
    for (const row of all[table].values()) {
      if (row.deletedAt !== null && !named.has(row.id)) all[table].delete(row.id);
      else
        for (const [column] of REFERENCES[table])
          for (const id of [row[column]].flat()) named.add(id);
    }
  }
  return all;
}

const position = ({ lat, lng }: LatLng) => [lng, lat];

function geometryOf(row: AnyRow): Geometry | null {
  if (typeof row.lat === 'number')
    return { type: 'Point', coordinates: position(row as unknown as LatLng) };
  if (row.path) return { type: 'LineString', coordinates: (row.path as LatLng[]).map(position) };
  const plot = row as unknown as Partial<Plot>;
  if (!plot.polygon?.length) return null;
  const rings = ringsOf(plot as Plot).map((ring) => [...ring, ...ring.slice(0, 1)].map(position));
  return { type: 'Polygon', coordinates: rings };
}

function toGeoJson(table: Table, rows: Rows, contents: FarmContents) {
  const columns = readableColumns(table, rows, contents).filter(({ repeats }) => !repeats);
  const features = [...rows[table].values()].flatMap((row) => {
    const geometry = row.deletedAt === null && geometryOf(row);
    if (!geometry) return [];
    const cells = Object.fromEntries(
      columns.map(({ heading, cell }) => [heading, cell(row) ?? null]),
    );
    const properties = {
      ...cells,
      ...toWire(pick(row, 'occurredAt' in row ? ['occurredAt'] : [])),
    };
    return [{ type: 'Feature', id: row.id, geometry, properties }];
  });
  return { type: 'FeatureCollection', features };
}

const isOnTheMap = (table: Table) =>
  fieldsOf(table).some(([, { kind }]) => kind === 'shape' || kind === 'position');

/** All of a farm's zip but its photos. The tables and fields follow from their declarations. */
export async function archiveFiles(contents: FarmContents): Promise<Archive> {
  const rows = keptRows(contents.pages);
  const tables = byTable((table) => {
    const { serverSets = [] } = declarationOf(table);
    const columns = ['id', ...writableColumns(table), ...serverSets, 'createdBy', 'deletedAt'];
    return [...rows[table].values()].map((row) => toWire(pick(row, columns)));
  });
  const { farm, authors } = contents;
  const json = (value: unknown) => strToU8(JSON.stringify(value));
  const files = {
    [WORKBOOK_FILE]: await toWorkbook(rows, contents),
    [DATA_FILE]: json({ release: RELEASE, farm, authors, tables }),
    ...Object.fromEntries(
      TABLES.filter(isOnTheMap).map((table) => [
        `${table}.geojson`,
        json(toGeoJson(table, rows, contents)),
      ]),
    ),
  };
  const photoIds = TABLES.flatMap((table) =>
    tables[table].flatMap((row) => photoIdsOf(table, row)),
  );
  return { files, photoIds: [...new Set(photoIds)] };
}
