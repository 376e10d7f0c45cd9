import type { Harvest } from '@/domain/rows';

import type { NotebookDay } from './days';
import type { Names } from './search';

export const locatedFinds = (days: readonly NotebookDay[]): Harvest[] =>
  days.flatMap(({ finds }) => finds.filter(({ lat }) => lat !== null));

export function toGeoJson(finds: readonly Harvest[], names: Names): string {
  const nameOf = (id: string | null) => (id && names.get(id)) ?? null;
  return JSON.stringify({
    type: 'FeatureCollection',
    features: finds.map((find) => ({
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
        notes: find.notes,
      },
    })),
  });
}
