import type { ServerConfig } from '@/domain/account';

import { clamp, TILE_SIZE, type Frame } from './projection';

export interface Tile {
  url: string;
  left: number;
  top: number;
  size: number;
}

type Source = NonNullable<ServerConfig['tiles']>;

/** A few coarse tiles lie underneath, for the moments when the sharp ones are still loading. */
const BACKDROP_LEVELS = 2;

/** In the order of drawing. */
export function tilesFor(frame: Frame, source: Source): Tile[] {
  const sharp = Math.round(Math.log2(frame.scale / TILE_SIZE));
  const zooms = [sharp - BACKDROP_LEVELS, sharp].map((zoom) => clamp(zoom, 0, source.maxZoom));
  return [...new Set(zooms)].flatMap((zoom) => tilesAt(zoom, frame, source));
}

function tilesAt(zoom: number, frame: Frame, source: Source): Tile[] {
  const count = 2 ** zoom;
  const size = frame.scale / count;
  const covering = (centre: number, length: number) => {
    const edge = centre * frame.scale - length / 2;
    const first = Math.max(0, Math.floor(edge / size));
    const last = Math.min(count - 1, Math.floor((edge + length) / size));
    return Array.from({ length: last - first + 1 }, (_, step) => ({
      index: String(first + step),
      offset: (first + step) * size - edge,
    }));
  };
  return covering(frame.y, frame.height).flatMap((row) =>
    covering(frame.x, frame.width).map((column) => ({
      url: source.url
        .replace('{z}', String(zoom))
        .replace('{x}', column.index)
        .replace('{y}', row.index),
      left: column.offset,
      top: row.offset,
      size,
    })),
  );
}
