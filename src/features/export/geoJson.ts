import type { Harvest } from '@/domain/rows';

import { inBatches, writeText, type Output } from './output';

export async function writeGeoJson(
  finds: readonly Harvest[],
  names: ReadonlyMap<string, string>,
  output: Output,
): Promise<void> {
  const nameOf = (id: string | null) => (id && names.get(id)) ?? null;
  const feature = (find: Harvest) =>
    JSON.stringify({
      type: 'Feature',
      id: find.id,
      geometry: { type: 'Point', coordinates: [find.lng, find.lat] },
      properties: {
        occurredAt: new Date(find.occurredAt).toISOString(),
        weightG: find.weightG,
        grade: find.grade,
        species: find.species,
        accuracyM: find.accuracyM,
        plot: nameOf(find.plotId),
        dog: nameOf(find.dogId),
        tree: find.tree,
        count: find.count ?? null,
        inNest: find.inNest ?? null,
        notes: find.notes,
      },
    });
  writeText(output, '{"type":"FeatureCollection","features":[');
  await inBatches({ items: finds, count: finds.length }, output, (batch, before) =>
    writeText(output, (before > 0 ? ',' : '') + batch.map(feature).join(',')),
  );
  writeText(output, ']}');
}
