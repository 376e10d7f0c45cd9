import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { Feature, GeoJSON, Geometry } from 'geojson';

import type { ImportLimits } from '@/domain/imports';

import { checkUnpackedSize, extensionOf, unpack } from './archive';
import { readGml } from './gml';
import { decodeText } from './text';

/** The shapes of one map file, in the file's own coordinates. */
export interface Layer {
  name: string;
  features: Feature<Geometry | null>[];
  /** An EPSG name or well-known text. */
  system?: string | undefined;
  latitudeFirst?: boolean;
}

class NotGeoJson extends Error {}

function readGeoJson(bytes: Uint8Array) {
  const json = JSON.parse(decodeText(bytes)) as GeoJSON & {
    crs?: { properties?: { name?: string } };
  };
  const system = json.crs?.properties?.name;
  if (json.type === 'FeatureCollection') return { features: [...json.features], system };
  if (json.type === 'Feature') return { features: [json], system };
  if (!('coordinates' in json || 'geometries' in json)) throw new NotGeoJson('It is not GeoJSON.');
  return { features: [{ type: 'Feature', geometry: json, properties: {} } as const], system };
}

function readXml(bytes: Uint8Array) {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const document = parser.parseFromString(decodeText(bytes).trimStart(), 'text/xml');
  const root = document.documentElement?.localName;
  if (root === 'kml') return { features: kml(document).features };
  if (root === 'gpx') return { features: gpx(document).features };
  return readGml(document);
}

const READERS: Partial<Record<string, (bytes: Uint8Array) => Omit<Layer, 'name'>>> = {
  geojson: readGeoJson,
  json: readGeoJson,
  kml: readXml,
  gpx: readXml,
  gml: readXml,
  xml: readXml,
};

const SHAPEFILE = ['shp', 'dbf', 'prj', 'cpg'];

const isArchive = (name: string) => ['zip', 'kmz'].includes(extensionOf(name));

export const isMapFile = (name: string): boolean =>
  isArchive(name) || Object.hasOwn(READERS, extensionOf(name));

async function readShapefile(name: string, files: Map<string, Uint8Array>): Promise<Layer> {
  const beside = (extension: string) =>
    [...files].find(([path]) => path.toLowerCase() === name.toLowerCase().slice(0, -3) + extension);
  const [shp, dbf, prj, cpg] = SHAPEFILE.map((extension) => beside(extension)?.[1]);
  // The package is an ES module only, and the server is bundled as CommonJS.
  const shpjs = await import('shpjs');
  const table = dbf && shpjs.parseDbf(Buffer.from(dbf), Buffer.from(cpg ?? 'windows-1252'));
  const { features } = shpjs.combine([shpjs.parseShp(Buffer.from(shp ?? '')), table ?? []]);
  return { name, features, system: prj && decodeText(prj) };
}

const isLayer = (path: string) => /\.(geojson|json|kml|gpx|gml|shp)$/i.test(path);
const isWanted = (path: string) => isLayer(path) || SHAPEFILE.includes(extensionOf(path));

/** A cadastre's download may hold a zip for each place. Those share the one limit. */
function filesIn(bytes: Uint8Array, limits: ImportLimits): Map<string, Uint8Array> {
  const outer = [...unpack(bytes, limits, (path) => isWanted(path) || isArchive(path))];
  const inner = outer.filter(([path]) => isArchive(path));
  checkUnpackedSize([bytes, ...inner.map(([, zip]) => zip)], limits);
  return new Map([
    ...outer,
    ...inner.flatMap(([folder, zip]) =>
      [...unpack(zip, limits, isWanted)].map(
        ([path, file]) => [`${folder}/${path}`, file] as const,
      ),
    ),
  ]);
}

export async function readLayers(name: string, bytes: Uint8Array, limits: ImportLimits) {
  const isPacked = isArchive(name);
  const files = isPacked ? filesIn(bytes, limits) : new Map([[name, bytes]]);
  const layers: Layer[] = [];
  for (const [path, content] of files) {
    const read = READERS[extensionOf(path)];
    try {
      if (read) layers.push({ name: path, ...read(content) });
      else if (isLayer(path)) layers.push(await readShapefile(path, files));
    } catch (error) {
      // A download may describe itself in a JSON file beside its shapes.
      if (!(isPacked && error instanceof NotGeoJson)) throw error;
    }
  }
  return layers;
}
