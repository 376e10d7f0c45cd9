import type { Position } from 'geojson';
import proj4 from 'proj4';

import type { LatLng } from '@/domain/geometry';
import type { Answer } from '@/domain/imports';

import { ask } from '../outcomes';
import type { Layer } from './layers';

type Bounds = [west: number, south: number, east: number, north: number];

interface System {
  code: number;
  name: string;
  definition: string;
  /** Where it is used. It is offered for a file only if the parcels then land there. */
  bounds?: Bounds;
}

const DEGREES = '+proj=longlat +datum=WGS84';
const GRS80 = '+ellps=GRS80 +towgs84=0,0,0';
const ED50 = '+ellps=intl +towgs84=-131,-100.3,-163.4,-1.244,-0.02,-1.144,9.39';
const ROME40 = '+ellps=intl +towgs84=-104.1,-49.1,-9.9,0.971,-2.917,0.714,-11.68';
const FRANCE: Bounds = [-5.5, 41, 10, 51.5];

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

function utm(code: number, datum: string, zone: number, shape: string, within?: [number, number]) {
  const meridian = zone * 6 - 183;
  return {
    code,
    name: `${datum} / UTM ${zone}`,
    definition: `+proj=utm +zone=${zone} ${shape}`,
    // Countries stretch a zone over their whole territory.
    ...(within && { bounds: [meridian - 7, within[0], meridian + 7, within[1]] as Bounds }),
  };
}

const gaussBoaga = (code: number, side: string, meridian: number, easting: number): System => ({
  code,
  name: `Gauss-Boaga ${side}`,
  definition: `+proj=tmerc +lon_0=${meridian} +k=0.9996 +x_0=${easting} ${ROME40}`,
  bounds: [meridian - 4, 36, meridian + 4, 47.2],
});

const SYSTEMS: System[] = [
  ...[4326, 4258, 4171, 4081, 4283, 4269, 6706, 7844].map((code) => ({
    code,
    name: 'WGS 84',
    definition: DEGREES,
  })),
  {
    code: 2154,
    name: 'Lambert-93',
    definition: `+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 ${GRS80}`,
    bounds: FRANCE,
  },
  {
    code: 27572,
    name: 'Lambert II étendu',
    definition:
      '+proj=lcc +lat_1=46.8 +lat_0=46.8 +lon_0=0 +k_0=0.99987742 +x_0=600000 +y_0=2200000 ' +
      '+a=6378249.2 +b=6356515 +towgs84=-168,-60,320 +pm=paris',
    bounds: FRANCE,
  },
  ...range(42, 50).map((zone) => ({
    code: 3900 + zone,
    name: `Lambert CC${zone}`,
    definition:
      `+proj=lcc +lat_0=${zone} +lon_0=3 +lat_1=${zone - 0.75} +lat_2=${zone + 0.75} ` +
      `+x_0=1700000 +y_0=${(zone - 41) * 1e6 + 200_000} ${GRS80}`,
    bounds: [-5.5, zone - 1, 10, zone + 1] as Bounds,
  })),
  ...range(29, 35).map((zone) => utm(25800 + zone, 'ETRS89', zone, GRS80, [35, 55])),
  ...range(29, 31).map((zone) => utm(23000 + zone, 'ED50', zone, ED50, [35, 44])),
  ...range(32, 34).flatMap((zone) =>
    [6675, 7759].map((base) => utm(base + zone, 'RDN2008', zone, GRS80)),
  ),
  gaussBoaga(3003, 'Ovest', 9, 1_500_000),
  gaussBoaga(3004, 'Est', 15, 2_520_000),
  utm(4083, 'REGCAN95', 28, GRS80, [27, 30]),
  ...range(50, 56).flatMap((zone) =>
    [28300, 7800].map((base) => utm(base + zone, 'GDA', zone, `+south ${GRS80}`)),
  ),
  ...range(1, 60).flatMap((zone) => [
    utm(32600 + zone, 'WGS 84', zone, '+datum=WGS84'),
    utm(32700 + zone, 'WGS 84', zone, '+south +datum=WGS84'),
  ]),
  { code: 3857, name: 'Web Mercator', definition: 'EPSG:3857', bounds: [-180, -60, 180, 70] },
];

function definitionOf(system: string): string | undefined {
  if (system.includes('[')) return system;
  if (/CRS:?84$/i.test(system)) return DEGREES;
  const code = Number(/(\d+)$/.exec(system.trim())?.[1]);
  return SYSTEMS.find((known) => known.code === code)?.definition;
}

function converter(definition: string, latitudeFirst = false) {
  const projection = proj4(definition, DEGREES);
  return (position: Position): LatLng => {
    // Some exports write their numbers as text.
    const [x = NaN, y = NaN] = position.map((value) => parseFloat(String(value)));
    if (definition === DEGREES) return latitudeFirst ? { lat: x, lng: y } : { lat: y, lng: x };
    if (!Number.isFinite(x + y)) return { lat: NaN, lng: NaN };
    const [lng = NaN, lat = NaN] = projection.forward([x, y]);
    // To the millimetre: further digits are the projection's noise.
    return { lat: Number(lat.toFixed(8)), lng: Number(lng.toFixed(8)) };
  };
}

const landings = (point: Position): Answer[] =>
  SYSTEMS.flatMap(({ code, name, definition, bounds }) => {
    if (!bounds) return [];
    const [west, south, east, north] = bounds;
    const landsAt = converter(definition)(point);
    const { lat, lng } = landsAt;
    const fits = lng >= west && lng <= east && lat >= south && lat <= north;
    return fits ? [{ value: `EPSG:${code}`, reading: name, landsAt }] : [];
  });

const inDegrees = ([x = 0, y = 0]: Position) => !(Math.abs(x) > 180 || Math.abs(y) > 180);

/** From a layer's coordinates to latitude and longitude. `point` is any one of them. */
export function reprojection(layer: Layer, point: Position, chosen: string | undefined) {
  const system = chosen ?? layer.system;
  const definition = system ? definitionOf(system) : DEGREES;
  if (definition && (definition !== DEGREES || inDegrees(point))) {
    return converter(definition, layer.latitudeFirst);
  }
  const example = point.slice(0, 2).join(' ');
  throw ask('systemNeeded', { choice: 'crs', example, answers: landings(point) });
}
