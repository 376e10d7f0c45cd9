import { useQuery } from '@tanstack/react-query';

import { photoIdsOf } from '@/domain/photos';
import type { Table } from '@/domain/rows';
import { useFarm } from '@/stores/farm';
import { useDays, useRows } from '@/stores/rows';
import { useWorkspace } from '@/stores/workspace';
import { keepPhotos } from '@/sync/photos';

import { PHOTO_QUERY } from './usePhoto';

const RECENT_DAYS = 7;
const RECENT_PHOTOS = 12;

/** Days and their rows come newest first. */
const recent = (table: Table, days: readonly { rows: readonly object[] }[]) =>
  days
    .slice(0, RECENT_DAYS)
    .flatMap(({ rows }) => rows.flatMap((row) => photoIdsOf(table, row)))
    .slice(0, RECENT_PHOTOS);

/** Fetches the dogs' photos and the latest entries' ahead of need, for where there is no signal. */
export function KeptPhotos(): null {
  const workspace = useWorkspace();
  const farmId = useFarm().id;
  const ids = [
    ...useRows('dogs').flatMap((dog) => photoIdsOf('dogs', dog)),
    ...recent('harvests', useDays('harvests')),
    ...recent('digs', useDays('digs')),
    ...recent('activities', useDays('activities')),
  ];
  useQuery({
    ...PHOTO_QUERY,
    queryKey: ['keptPhotos', farmId, ids],
    queryFn: ({ signal }) => keepPhotos(workspace, farmId, ids, signal).then(() => null),
    enabled: ids.length > 0,
    notifyOnChangeProps: [],
  });
  return null;
}
