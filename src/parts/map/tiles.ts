import type { LatLng } from '@/domain/geometry';

import { boundsOf, clamp, TILE_SIZE, type Frame } from './projection';

export interface Tile {
  zoom: number;
  column: number;
  row: number;
}

/** A picture and where it lies, in pixels of the frame. */
export interface PlacedTile {
  key: string;
  uri: string;
  left: number;
  top: number;
  size: number;
}

type Bounds = ReturnType<typeof boundsOf>;

/** Enlarged further than this, a tile is a patch of one colour. */
const MOST_ENLARGED = 7;

export const keyOf = ({ zoom, column, row }: Tile) => `${zoom}-${column}-${row}`;

function tilesOver({ left, top, right, bottom }: Bounds, zoom: number, margin = 0): Tile[] {
  const span = (from: number, to: number) => {
    const [first = 0, last = 0] = [from * 2 ** zoom - margin, to * 2 ** zoom + margin].map((edge) =>
      clamp(Math.floor(edge), 0, 2 ** zoom - 1),
    );
    return Array.from({ length: last - first + 1 }, (_, step) => first + step);
  };
  return span(top, bottom).flatMap((row) =>
    span(left, right).map((column) => ({ zoom, column, row })),
  );
}

/** The sharpest that the service has for a frame, from its middle outwards. */
export function tilesIn({ x, y, scale, width, height }: Frame, maxZoom: number): Tile[] {
  const zoom = clamp(Math.round(Math.log2(scale / TILE_SIZE)), 0, maxZoom);
  const [across, down] = [width / 2 / scale, height / 2 / scale];
  const away = ({ column, row }: Tile) =>
    Math.hypot(column + 0.5 - x * 2 ** zoom, row + 0.5 - y * 2 ** zoom);
  const bounds = { left: x - across, top: y - down, right: x + across, bottom: y + down };
  return tilesOver(bounds, zoom).sort((a, b) => away(a) - away(b));
}

/** The coarser tiles that hold this one, nearest first. */
export const ancestorsOf = ({ zoom, column, row }: Tile): Tile[] =>
  Array.from({ length: Math.min(zoom, MOST_ENLARGED) }, (_, step) => ({
    zoom: zoom - step - 1,
    column: column >> (step + 1),
    row: row >> (step + 1),
  }));

export function placed(frame: Frame, tile: Tile, uri: string): PlacedTile {
  const size = frame.scale / 2 ** tile.zoom;
  return {
    key: keyOf(tile),
    uri,
    left: tile.column * size - frame.x * frame.scale + frame.width / 2,
    top: tile.row * size - frame.y * frame.scale + frame.height / 2,
    size,
  };
}

const FIRST_KEPT_ZOOM = 10;
const LAST_KEPT_ZOOM = 20;
/** In tiles: enough to fill a phone's screen for someone who stands on the boundary. */
const AROUND = 2;
const MOST_KEPT = 10_000;

function countOver({ left, top, right, bottom }: Bounds, zoom: number) {
  const along = (length: number) => length * 2 ** zoom + 2 * AROUND + 1;
  return along(right - left) * along(bottom - top);
}

/**
 * The tiles over and around the outlines, coarsest first, so that half a download is already a
 * whole map. A zoom that would pass the limit is left out.
 */
export function tilesToKeep(outlines: readonly (readonly LatLng[])[], maxZoom: number): string[] {
  const areas = outlines.filter(({ length }) => length > 0).map(boundsOf);
  let keys: string[] = [];
  const last = Math.min(maxZoom, LAST_KEPT_ZOOM);
  for (let zoom = Math.min(FIRST_KEPT_ZOOM, last); zoom <= last; zoom++) {
    if (areas.some((area) => countOver(area, zoom) > MOST_KEPT)) break;
    const level = new Set(areas.flatMap((area) => tilesOver(area, zoom, AROUND).map(keyOf)));
    if (keys.length + level.size > MOST_KEPT) break;
    keys = [...keys, ...level];
  }
  return keys;
}
