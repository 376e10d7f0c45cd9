import { dayOf, timeOf } from '@/domain/calendar';
import { importPath } from '@/features/import/choices';

import { planFile } from '../../server/import/planFile';

export const FARM = {
  id: '11111111-1111-4111-8111-111111111111',
  name: 'North Oaks',
  seasonStartMonth: 11,
  currency: 'EUR',
  timeZone: 'Europe/Madrid',
  plots: [],
  dogs: [],
  activityTypes: [],
  isEmpty: true,
  now: Date.parse('2026-03-01T12:00Z'),
};

const asBytes = (content) => Uint8Array.from(Buffer.from(content));

/** What a file would add, without a server: its rows' values, and why others are left out. */
export async function read(into, content, { name = 'file.csv', farm = {}, ...choices } = {}) {
  const plan = await planFile(
    { into, name, bytes: asBytes(content), choices },
    { ...FARM, ...farm },
  );
  const names = new Map([...plan.named.map(({ id, values }) => [id, values.name])]);
  return {
    ...plan,
    rows: plan.entries.map(({ values }) => ({
      ...values,
      plot: names.get(values.plotId),
      dog: names.get(values.dogId),
      day: values.occurredAt && dayOf(values.occurredAt, FARM.timeZone),
      time: values.occurredAt && timeOf(values.occurredAt, FARM.timeZone),
    })),
    reasons: plan.skipped.map(({ row, code }) => [row, code]).sort(([a], [b]) => a - b),
  };
}

/** The refusal that reading a file ends in. */
export const refusalOf = (reading) =>
  reading.then(
    () => undefined,
    (refusal) => refusal.body.error,
  );

export const importFile = (farm, content, parameters = {}, member = farm.owner) =>
  member.api(
    'POST',
    importPath(farm.id, { into: 'harvests', name: 'finds.csv', ...parameters }),
    asBytes(content),
  );

export const liveRows = async (farm, table) =>
  (await farm.rows(table)).filter(({ deletedAt }) => deletedAt === null);

/** A file of as many finds, over five seasons. */
export const manyFinds = (count) =>
  `Date,Weight (g),Plot\n${Array.from({ length: count }, (_, at) => `${2020 + (at % 5)}-12-${10 + (at % 19)},${20 + (at % 97)},Plot ${at % 7}`).join('\n')}`;

export const square = (lng, lat, side = 0.001) => [
  [lng, lat],
  [lng + side, lat],
  [lng + side, lat + side],
  [lng, lat + side],
  [lng, lat],
];

export const parcelFile = (parcels, more = {}) =>
  JSON.stringify({
    type: 'FeatureCollection',
    ...more,
    features: Object.entries(parcels).map(([name, coordinates]) => ({
      type: 'Feature',
      properties: { name },
      geometry: { type: 'Polygon', coordinates },
    })),
  });
