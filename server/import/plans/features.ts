import type { Geometry } from 'geojson';

import type { Layer } from '../files/layers';
import type { Sheet } from '../files/sheets';
import { reprojection } from '../files/systems';
import { textOf, type Cell } from '../table/cells';

/** Registers that spread a parcel's reference over several columns: SIGPAC, then Télépac. */
const REFERENCE_PARTS: [columns: string[], joiner: string][] = [
  [['provincia', 'municipio', 'agregado', 'zona', 'poligono', 'parcela', 'recinto'], ':'],
  [['provincia', 'municipio', 'poligono', 'parcela', 'recinto'], ':'],
  [['numero_i', 'numero_p'], '-'],
  [['numero_si', 'numero'], '-'],
  [['num_ilot', 'num_parcel'], '-'],
];

type Properties = Record<string, unknown>;

const asCell = (value: unknown) =>
  (typeof value === 'object' && !(value instanceof Date) ? null : value) as Cell;

function officialReference(properties: Properties): Properties {
  const cells = new Map(
    Object.entries(properties).map(([key, value]) => [key.toLowerCase(), textOf(asCell(value))]),
  );
  // The French cadastre's open data calls it `id`.
  if (cells.has('section') && cells.has('commune') && cells.has('id'))
    return { reference: cells.get('id') };
  const [columns, joiner] =
    REFERENCE_PARTS.find(([keys]) => keys.every((key) => cells.get(key))) ?? [];
  return columns ? { reference: columns.map((key) => cells.get(key)).join(joiner) } : {};
}

export function partsOf(geometry: Geometry | null | undefined): Geometry[] {
  if (geometry?.type === 'GeometryCollection') return geometry.geometries.flatMap(partsOf);
  if (geometry?.type !== 'MultiPolygon') return geometry ? [geometry] : [];
  return geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
}

export function convertersOf(layer: Layer, crs: string | undefined) {
  const [part] = layer.features.flatMap(({ geometry }) => partsOf(geometry).slice(0, 1));
  const numbers = part && 'coordinates' in part ? (part.coordinates as unknown[]).flat(3) : [];
  return reprojection(layer, numbers.slice(0, 2).map(Number), crs);
}

/** A layer's properties as a table, so that its columns are guessed and chosen like a sheet's. */
export function sheetOf(layer: Layer, more: (index: number) => Properties = () => ({})): Sheet {
  const records = layer.features.map(({ id, properties }, index): Properties => ({
    ...(id !== undefined && { id }),
    ...officialReference(properties ?? {}),
    ...properties,
    ...more(index),
  }));
  const headings = [...new Set(records.flatMap((record) => Object.keys(record)))];
  const rows = records.map((record) => headings.map((heading) => asCell(record[heading])));
  return { name: layer.name, headings, rows };
}

/** Finds drawn as points. */
export function pointSheet(layer: Layer, crs: string | undefined): Sheet {
  const convert = convertersOf(layer, crs);
  return sheetOf(layer, (index) => {
    const geometry = layer.features[index]?.geometry;
    return geometry?.type === 'Point' ? { ...convert(geometry.coordinates) } : {};
  });
}
