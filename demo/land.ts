import type { LatLng } from '@/domain/geometry';

import type { Authored, Plan } from './plan';

/** Farmland near Sarrión, in Teruel. */
const ORIGIN = { lat: 40.14, lng: -0.82 };
const METRES_PER_DEGREE = { lat: 111_040, lng: 85_200 };
const TREE_SPACING_M = 6;

/** Each plot's south-west corner and size, in metres from the origin. */
const LAYOUT = [
  { east: 0, north: 0, width: 168, depth: 120 },
  { east: 200, north: 20, width: 132, depth: 156 },
  { east: 24, north: 156, width: 144, depth: 96 },
  { east: 216, north: 210, width: 96, depth: 84 },
];

const pointAt = (east: number, north: number): LatLng => ({
  lat: Number((ORIGIN.lat + north / METRES_PER_DEGREE.lat).toFixed(7)),
  lng: Number((ORIGIN.lng + east / METRES_PER_DEGREE.lng).toFixed(7)),
});

export type Land = ReturnType<typeof generateLand>;

export function generateLand({ chance, words }: Plan) {
  return LAYOUT.map(({ east, north, width, depth }, index) => {
    const [rows, columns] = [depth / TREE_SPACING_M - 1, width / TREE_SPACING_M - 1];
    const verge = () => chance.between(0, 12);
    const plot: Authored<'plots'> = {
      id: chance.id(),
      by: 'owner',
      name: words.plots[index] ?? '',
      polygon: [
        pointAt(east - verge(), north - verge()),
        pointAt(east + width + verge(), north - verge()),
        pointAt(east + width + verge(), north + depth + verge()),
        pointAt(east + width / 2, north + depth + verge()),
        pointAt(east - verge(), north + depth + verge()),
      ],
      reference: `44:201:0:0:12:${31 + index}:1`,
      hostSpecies: words.hostTrees[0],
      treeCount: rows * columns,
      plantingYear: 2004 + index * 2,
    };
    const hoses = [1, 2, 3].map((line): Authored<'hoses'> => ({
      id: chance.id(),
      by: 'manager',
      plotId: plot.id,
      label: `${words.hose} ${line}`,
      path: [3, width - 3].map((along) => pointAt(east + along, north + (depth * line) / 4)),
      dripperSpacingCm: 75,
    }));
    // A plot's truffles come from a minority of its trees.
    const bearing = Array.from({ length: 60 }, () => ({
      row: chance.whole(1, rows),
      column: chance.whole(1, columns),
    }));
    function spotUnderTree() {
      const { row, column } = chance.oneOf(bearing);
      const near = (place: number) => place * TREE_SPACING_M + chance.between(-3, 3);
      return { ...pointAt(east + near(column), north + near(row)), tree: `R${row}-${column}` };
    }
    return { plot, hoses, spotUnderTree };
  });
}
