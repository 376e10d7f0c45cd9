import { byName, contains, plotAt, strayPoint, type Land, type LatLng } from '@/domain/geometry';
import { sumOf } from '@/domain/totals';

export type NamedLand = Land & { id: string; name: string };

interface Filed {
  plotId: string | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
}

export interface Move<Row> {
  from: string | null;
  to: NamedLand;
  rows: Row[];
}

/**
 * The finds that a new boundary has left under the wrong plot, by where they are filed and where
 * they now lie. Those that it enclosed `before` too were filed elsewhere on purpose, and stay.
 */
export function movesFor<Row extends Filed>(
  saved: NamedLand,
  before: Land | undefined,
  others: readonly NamedLand[],
  rows: readonly Row[],
): Move<Row>[] {
  const moves = new Map<string, Move<Row>>();
  const liesIn = (land: Land | undefined, position: LatLng & Pick<Filed, 'accuracyM'>) =>
    land !== undefined && plotAt([{ ...land, name: '' }], position) !== undefined;

  function destinationOf({ plotId, lat, lng, accuracyM }: Row) {
    if (lat === null || lng === null) return undefined;
    const position = { lat, lng, accuracyM };
    if (!liesIn(saved, position)) {
      return plotId === saved.id && liesIn(before, position) ? plotAt(others, position) : undefined;
    }
    if (plotId === saved.id) return undefined;
    const hasPlot = others.some(({ id }) => id === plotId);
    return hasPlot && liesIn(before, position) ? undefined : saved;
  }

  for (const row of rows) {
    const to = destinationOf(row);
    if (!to) continue;
    const key = `${row.plotId} ${to.id}`;
    const move = moves.get(key) ?? { from: row.plotId, to, rows: [] };
    moves.set(key, move);
    move.rows.push(row);
  }
  return [...moves.values()];
}

/**
 * The hoses that a new boundary takes in from a plot that no longer holds them, and those that it
 * leaves to another plot. A plot without a boundary keeps its hoses.
 */
export function hoseMovesFor<Hose extends { plotId: string; path: readonly LatLng[] }>(
  saved: NamedLand,
  others: readonly NamedLand[],
  hoses: readonly Hose[],
): Omit<Move<Hose>, 'from'>[] {
  const plots = [saved, ...[...others].sort(byName)];

  function destinationOf({ plotId, path }: Hose) {
    const holds = ({ polygon }: Land) => polygon.length > 0 && !strayPoint(path, polygon);
    const own = plots.find(({ id }) => id === plotId);
    const to = (own === saved ? plots : [saved]).find(holds);
    return to && own && (own.polygon.length === 0 || holds(own)) ? undefined : to;
  }

  const destinations = hoses.map(destinationOf);
  return plots
    .map((to) => ({ to, rows: hoses.filter((_, index) => destinations[index] === to) }))
    .filter(({ rows }) => rows.length > 0);
}

/** Whether a plot was drawn in a deleted one's place: under its name, or over its middle. */
export function replaces(drawn: NamedLand, { name, polygon }: NamedLand): boolean {
  const mean = (axis: keyof LatLng) => sumOf(polygon, (corner) => corner[axis]) / polygon.length;
  if (name.toLowerCase() === drawn.name.toLowerCase()) return true;
  return polygon.length > 0 && contains(drawn, { lat: mean('lat'), lng: mean('lng') });
}
