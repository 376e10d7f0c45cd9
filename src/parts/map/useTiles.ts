import { QueryClient, queryOptions, useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { dataUriOf } from '@/domain/photos';
import { useImagery } from '@/stores/imagery';
import type { Imagery } from '@/sync/imagery';

import type { Frame } from './projection';
import { ancestorsOf, keyOf, placed, tilesIn, type Tile } from './tiles';

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 15_000;
/** A few tiles this much coarser come first, to show something while the sharp ones load. */
const BACKDROP_LEVELS = 2;

const clients = new WeakMap<Imagery, QueryClient>();

/** Apart from the app's own client, whose answers are all written to storage. */
function clientFor(imagery: Imagery): QueryClient {
  const queries = { staleTime: Infinity, retry: false, networkMode: 'always' } as const;
  const client = clients.get(imagery) ?? new QueryClient({ defaultOptions: { queries } });
  clients.set(imagery, client);
  return client;
}

const pictureOf = (bytes: Uint8Array | undefined) => (bytes?.length ? dataUriOf(bytes) : null);

const distinct = (tiles: Tile[]) => [...new Set(tiles.map(keyOf))];

/** The pictures for a frame. Where one is lacking, the deepest on the device is enlarged. */
export function useTiles(frame: Frame, maxZoom: number) {
  const imagery = useImagery();
  const client = clientFor(imagery);
  const inView = useIsFocused();
  const sharp = tilesIn(frame, maxZoom);

  const fetched = (key: string) =>
    queryOptions({
      queryKey: ['fetched', key],
      queryFn: ({ signal }) => imagery.look(key, signal).then(pictureOf),
      gcTime: 30_000,
      refetchInterval: ({ state }) =>
        inView &&
        state.data === undefined &&
        Math.min(SLOWEST_RETRY_MS, FIRST_RETRY_MS * 2 ** state.errorUpdateCount),
    });
  const wanted = distinct([
    ...sharp.flatMap((tile) => ancestorsOf(tile)[BACKDROP_LEVELS - 1] ?? []),
    ...sharp,
  ]);
  const answers = useQueries({ queries: wanted.map(fetched) }, client);
  const answerFor = (tile: Tile) => answers[wanted.indexOf(keyOf(tile))];

  const stored = (key: string) =>
    queryOptions({
      queryKey: ['stored', key],
      queryFn: () => imagery.stored(key).then(pictureOf),
      initialData: () => client.getQueryData(fetched(key).queryKey),
      gcTime: 0,
    });
  const coarser = distinct(sharp.filter((tile) => !answerFor(tile)?.data).flatMap(ancestorsOf));
  const standIns = useQueries({ queries: coarser.map(stored) }, client);
  const uriOf = (tile: Tile) =>
    answerFor(tile)?.data ?? standIns[coarser.indexOf(keyOf(tile))]?.data;

  const shown = new Map<string, { tile: Tile; uri: string }>();
  let isMissing = false;
  for (const own of sharp) {
    const tile = [own, ...ancestorsOf(own)].find(uriOf);
    const uri = tile && uriOf(tile);
    if (tile && uri) shown.set(keyOf(tile), { tile, uri });
    const isBlurred = !tile || own.zoom - tile.zoom > BACKDROP_LEVELS;
    isMissing ||= isBlurred && Boolean(answerFor(own)?.isFetched);
  }
  return {
    tiles: [...shown.values()].map(({ tile, uri }) => placed(frame, tile, uri)),
    isMissing,
  };
}
