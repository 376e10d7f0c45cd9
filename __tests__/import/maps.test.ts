import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { areaM2, contains } from '@/domain/geometry';

import { unpack } from '../../server/import/files/archive';
import { readLayers } from '../../server/import/files/layers';
import { parcelFile, read, refusalOf, square } from '../support/importing';

const plots = (name, content, choices) => read('plots', content, { name, ...choices });
const near = ({ lat, lng }) => ({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });
const circle = (points, turns = 1, wobble = 0) =>
  Array.from({ length: points }, (_, at) => {
    const angle = (at / points) * turns * 2 * Math.PI;
    const radius = 0.001 + wobble * Math.sin(at * 2.3);
    return [5 + radius * Math.cos(angle), 44 + radius * Math.sin(angle)];
  });

/** One polygon and one text column, written out as the shapefile specification lays them. */
function shapefile(ring, name, more = {}) {
  const shp = Buffer.alloc(156 + ring.length * 16);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(5, 32);
  shp.writeInt32BE(1, 100);
  shp.writeInt32BE((shp.length - 108) / 2, 104);
  shp.writeInt32LE(5, 108);
  shp.writeInt32LE(1, 144);
  shp.writeInt32LE(ring.length, 148);
  [...ring]
    .reverse()
    .flat()
    .forEach((value, at) => shp.writeDoubleLE(value, 156 + at * 8));
  const dbf = Buffer.alloc(65 + 21);
  dbf.set([3, 125, 1, 1, 1, 0, 0, 0, 65, 0, 21]);
  dbf.write('NOM', 32);
  dbf.write('C', 43);
  dbf[48] = 20;
  dbf.write(`\r ${name.padEnd(20)}`, 64, 'latin1');
  return zipSync({ 'x/Parcelles.SHP': shp, 'x/Parcelles.DBF': dbf, ...more });
}

test('a hole counts for the area and for finding the plot', async () => {
  const { rows, parcels } = await plots(
    'a.geojson',
    parcelFile({ Peña: [square(5, 44), square(5.00025, 44.00025, 0.0005)] }),
  );
  expect(rows[0].name).toBe('Peña');
  expect(parcels[0].areaM2 / areaM2(rows[0].polygon)).toBeCloseTo(0.75, 3);
  expect(contains(rows[0], { lat: 44.0005, lng: 5.0005 })).toBe(false);
});

test('a boundary of 900 corners is simplified, and the area that it had is told', async () => {
  const { parcels } = await plots('a.json', parcelFile({ Round: [circle(900, 1, 0.000002)] }));
  const [{ polygon, areaM2: area, originalAreaM2 }] = parcels;
  expect(polygon.length).toBeGreaterThan(100);
  expect(polygon.length).toBeLessThanOrEqual(200);
  expect(Math.abs(area / originalAreaM2 - 1)).toBeLessThan(0.003);
});

test('KML and KMZ: a parcel in two parts is two plots, and a pin is reported', async () => {
  const polygon = (lng) =>
    `<Polygon><outerBoundaryIs><LinearRing><coordinates>${square(lng, 44).join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
  const kml = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
    <Placemark><name>Combe</name><MultiGeometry>${polygon(5)}${polygon(5.01)}</MultiGeometry></Placemark>
    <Placemark><name>Gate</name><Point><coordinates>5,44</coordinates></Point></Placemark></Document></kml>`;
  for (const file of [plots('a.kml', kml), plots('a.kmz', zipSync({ 'doc.kml': strToU8(kml) }))]) {
    const { rows, reasons } = await file;
    expect(rows.map(({ name }) => name)).toEqual(['Combe (1)', 'Combe (2)']);
    expect(reasons).toEqual([[3, 'notAnArea']]);
  }
});

test('a walk that overshoots its start is a plot, and one that goes elsewhere is not', async () => {
  const track = (points) =>
    `<trk><trkseg>${points.map(([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('')}</trkseg></trk>`;
  const gpx = `<gpx xmlns="http://www.topografix.com/GPX/1/1">${track(circle(120, 1.05, 0.00002))}${track(circle(50, 0.3))}</gpx>`;
  const { parcels, reasons } = await plots('walk.gpx', gpx);
  expect(parcels[0].areaM2 / 27_940).toBeCloseTo(1, 1);
  expect(reasons).toEqual([[2, 'notAnArea']]);
});

test.each([
  // Zone 30's central meridian, at 40° N.
  [
    'http://www.opengis.net/def/crs/EPSG/0/25830',
    square(500_000, 4_427_757.22, 100),
    { lat: 40, lng: -3 },
  ],
  ['urn:ogc:def:crs:EPSG::6706', square(43.5, 12.25), { lat: 43.5, lng: 12.25 }],
])('cadastral GML in %s keeps its reference', async (system, ring, corner) => {
  const gml = `<FeatureCollection xmlns:gml="http://www.opengis.net/gml/3.2" xmlns:cp="urn:cp"><member><cp:CadastralParcel>
    <cp:geometry><gml:MultiSurface srsName="${system}"><gml:Polygon><gml:exterior><gml:LinearRing>
    <gml:posList>${ring.flat().join(' ')}</gml:posList></gml:LinearRing></gml:exterior></gml:Polygon></gml:MultiSurface></cp:geometry>
    <cp:nationalCadastralReference>44222A01000017</cp:nationalCadastralReference>
    </cp:CadastralParcel></member></FeatureCollection>`;
  const { rows } = await plots('a.gml', gml);
  expect(rows[0]).toMatchObject({ name: '44222A01000017', reference: '44222A01000017' });
  expect(rows[0].polygon[0]).toEqual(near(corner));
});

test('a shapefile is read in its own system, and asked about when it names none', async () => {
  // The origin of Lambert-93.
  const [ring, origin] = [square(700_000, 6_600_000, 100), near({ lat: 46.5, lng: 3 })];
  const { question } = await refusalOf(plots('a.zip', shapefile(ring, 'Chênaie')));
  expect(question.answers[0]).toEqual({
    value: 'EPSG:2154',
    reading: 'Lambert-93',
    landsAt: origin,
  });

  const prj = strToU8(
    'PROJCS["RGF93_Lambert_93",GEOGCS["GCS_RGF_1993",DATUM["D_RGF_1993",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Lambert_Conformal_Conic"],PARAMETER["False_Easting",700000.0],PARAMETER["False_Northing",6600000.0],PARAMETER["Central_Meridian",3.0],PARAMETER["Standard_Parallel_1",49.0],PARAMETER["Standard_Parallel_2",44.0],PARAMETER["Latitude_Of_Origin",46.5],UNIT["Meter",1.0]]',
  );
  for (const file of [
    plots('a.zip', shapefile(ring, 'Chênaie'), { crs: 'EPSG:2154' }),
    plots('a.zip', shapefile(ring, 'Chênaie', { 'x/Parcelles.prj': prj })),
  ]) {
    const [{ name, polygon }] = (await file).rows;
    expect([name, polygon[0]]).toEqual(['Chênaie', origin]);
  }
});

test('a zip’s other files are passed over, and its folders may be written as on Windows', async () => {
  const zip = zipSync({
    'metadata.json': strToU8('{"licence":"open"}'),
    'farm\\._a.json': new Uint8Array(4),
    'farm\\a.json': strToU8(parcelFile({ Combe: [square(5, 44)] })),
  });
  expect((await plots('a.zip', zip)).rows).toMatchObject([{ name: 'Combe' }]);
  expect([...unpack(zip, {}, () => true).keys()]).toEqual(['metadata.json', 'farm/a.json']);
});

test('zips within a zip are read, and count towards one limit', async () => {
  const inner = (name) =>
    zipSync({ 'a.json': strToU8(parcelFile({ [name]: [square(5, 44)] }).padEnd(2000)) });
  const zip = zipSync({ 'Alba.zip': inner('Alba'), 'Bra.zip': inner('Bra') });
  expect((await plots('Cuneo.zip', zip, { sheet: 'Bra.zip/a.json' })).rows).toMatchObject([
    { name: 'Bra' },
  ]);
  await expect(readLayers('Cuneo.zip', zip, { unpackedBytes: 3500 })).rejects.toThrow(
    'past the limits',
  );
});

test('a zip that unpacks past the limit is refused unread', () => {
  const zip = zipSync({ 'a.kml': new Uint8Array(600), 'b.png': new Uint8Array(600) });
  expect(() => unpack(zip, { unpackedBytes: 1000 }, () => false)).toThrow('past the limits');
});

test('finds from GeoJSON keep their position, and take the plot that they lie in', async () => {
  const [plot] = (await plots('a.geojson', parcelFile({ A: [square(5, 44)] }))).entries;
  const point = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [5.0005, 44.0005] },
    properties: { date: '2025-01-13', poids: 85 },
  };
  const farm = { plots: [{ id: plot.id, ...plot.values }] };
  const { rows } = await read('harvests', JSON.stringify(point), { name: 'a.geojson', farm });
  expect(rows).toMatchObject([{ lat: 44.0005, lng: 5.0005, weightG: 85, plotId: plot.id }]);
});
