import { searchText } from '@/core/searchText';
import {
  areaM2,
  byName,
  contains,
  plotAt,
  strayPoint,
  type Land,
  type LatLng,
} from '@/domain/geometry';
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
 * The finds that a boundary has left under the wrong plot, by where they are filed and where they
 * now lie. Those that it enclosed `before` too were filed elsewhere on purpose, and stay. Those of
 * the plots that it has `replaced` come to it unless they lie in another.
 */
export function movesFor<Row extends Filed>(
  saved: NamedLand,
  before: NamedLand | undefined,
  others: readonly NamedLand[],
  rows: readonly Row[],
  replaced: readonly string[] = [],
): Move<Row>[] {
  const moves = new Map<string, Move<Row>>();

  function destinationOf({ plotId, lat, lng, accuracyM }: Row) {
    const among = (...plots: NamedLand[]) =>
      lat === null || lng === null ? undefined : plotAt(plots, { lat, lng, accuracyM });
    const wasInside = () => before !== undefined && among(before) !== undefined;
    if (plotId === saved.id) return wasInside() && !among(saved) ? among(...others) : undefined;
    if (among(saved))
      return others.some(({ id }) => id === plotId) && wasInside() ? undefined : saved;
    return replaced.includes(plotId ?? '') && !among(...others) ? saved : undefined;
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
    const pointsIn = (plot: Land) => path.filter((point) => contains(plot, point)).length;
    const own = plots.find(({ id }) => id === plotId);
    const candidates = (own === saved ? plots : [saved]).filter(holds);
    if (own?.polygon.length === 0) return undefined;
    if (!own)
      return candidates.find((one) => plots.every((plot) => pointsIn(plot) <= pointsIn(one)));
    if (!holds(own)) return candidates[0];
    // Its own plot's margin may reach it still, though it now lies wholly in the next.
    return candidates.find((plot) => pointsIn(own) === 0 && pointsIn(plot) === path.length);
  }

  const destinations = hoses.map(destinationOf);
  return plots
    .map((to) => ({ to, rows: hoses.filter((_, index) => destinations[index] === to) }))
    .filter(({ rows }) => rows.length > 0);
}

const spelling = (name: string) => searchText(name).replace(/\s/g, '');

export const namesake = (name: string, plots: readonly NamedLand[]) =>
  plots.find((plot) => spelling(plot.name) === spelling(name));

/** A smaller part of a plot that was split is not the plot. */
const MOST_OF_IT = 0.75;

/** Whether a plot was drawn in a deleted one's place: under its name, or over most of it. */
export function replaces(drawn: NamedLand, { name, polygon }: NamedLand): boolean {
  const mean = (axis: keyof LatLng) => sumOf(polygon, (corner) => corner[axis]) / polygon.length;
  if (namesake(name, [drawn])) return true;
  return (
    polygon.length > 0 &&
    contains(drawn, { lat: mean('lat'), lng: mean('lng') }) &&
    areaM2(drawn.polygon) >= areaM2(polygon) * MOST_OF_IT
  );
}
