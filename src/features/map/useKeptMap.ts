import { useEffect, useState, useSyncExternalStore } from 'react';

import type { FileEntry } from '@/db/fileTypes';
import { sizeOf } from '@/db/tiles';
import { useFarm } from '@/stores/farm';
import { useImagery } from '@/stores/imagery';

/** An aerial JPEG, for as long as the device has seen too few to know better. */
const USUAL_TILE_BYTES = 25_000;
const ENOUGH_TO_JUDGE = 4;
const SAMPLES = 6;

/** How much of the farm's map, the tiles in `keys`, is on the device, and what the rest weighs. */
export function useKeptMap(keys: readonly string[]) {
  const imagery = useImagery();
  const farmId = useFarm().id;
  const download = useSyncExternalStore(imagery.subscribe, imagery.download);
  const [shelves, setShelves] = useState<Record<'kept' | 'seen', FileEntry[]>>();
  const [sampled, setSampled] = useState<number[]>([]);
  const atRest = !download.running && download;

  useEffect(() => {
    // Most tiles are of the deepest zoom, which comes last.
    const asked = keys.slice(-SAMPLES).map((key) => imagery.look(key));
    Promise.all(asked).then(
      (tiles) => setSampled(tiles.map(({ length }) => length).filter(Boolean)),
      () => undefined,
    );
  }, [imagery, keys]);

  useEffect(() => {
    const { store } = imagery;
    Promise.all([store.listKept(farmId), store.listSeen()]).then(
      ([kept, seen]) => setShelves({ kept, seen }),
      () => setShelves({ kept: [], seen: [] }),
    );
  }, [imagery, farmId, atRest, sampled]);

  if (!shelves) return undefined;
  const names = new Set(shelves.kept.map(({ name }) => name));
  const done = Math.max(
    download.running ? download.done : 0,
    keys.filter((key) => names.has(key)).length,
  );
  const tileBytes =
    sampled.length >= ENOUGH_TO_JUDGE
      ? sampled.reduce((sum, bytes) => sum + bytes) / sampled.length
      : USUAL_TILE_BYTES;
  return {
    ...download,
    done,
    bytesToGo: (keys.length - done) * tileBytes,
    keptBytes: sizeOf(shelves.kept),
    seenBytes: sizeOf(shelves.seen),
  };
}
