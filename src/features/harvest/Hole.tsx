import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { LIMITS } from '@/domain/limits';
import type { Dig, Harvest } from '@/domain/rows';
import { isHiddenFrom } from '@/domain/secrets';
import { SpotMap } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { PhotoStrip, UnsentPhotoNotice } from '@/parts/photos';
import { useRow } from '@/stores/rows';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

import { positionOf } from './find';
import { useFindWords } from './useFindWords';

const WORST_FIRST = ['attention', 'waiting'] as const;

function useSyncState(id: string) {
  const { queue } = useWorkspace().local;
  return useLive(queue, () => {
    const states = queue.forRow(id).map((change) => queue.statusOf(change));
    return WORST_FIRST.find((state) => states.includes(state)) ?? 'sent';
  });
}

/** What the page of a find and the page of a dig both show. `children` say whose it is. */
export function Hole({ row, children }: { row: Harvest | Dig; children: ReactNode }) {
  const t = useT();
  const format = useFormat();
  const words = useFindWords();
  const plot = useRow('plots', row.plotId);
  const dog = useRow('dogs', row.dogId);
  const syncState = useSyncState(row.id);
  const position = positionOf(row);
  const hidden = isHiddenFrom(useFarm(), 'harvests', row);
  const { tree, count, notes } = row;
  const isTotal = 'isTotal' in row && row.isTotal;
  return (
    <>
      <PhotoStrip paths={row.photos} />
      <UnsentPhotoNotice paths={row.photos} />
      {position && <SpotMap point={position} grade={row.grade} />}
      <Notice
        tone="warning"
        message={(row.accuracyM ?? 0) > LIMITS.warnAccuracyM && t('harvest.positionHints.weak')}
      />
      <Group>
        {!isTotal && (
          <GroupRow
            label={t('harvest.position')}
            value={hidden ? t('members.hiddenFromYou') : words.position(position)}
          />
        )}
        <GroupRow label={t('common.plot')} value={plot?.name ?? t('common.noPlot')} />
        {tree !== null && (
          <GroupRow
            label={t('harvest.tree')}
            value={tree}
            onPress={() =>
              router.push({ pathname: '/trees', params: { plot: row.plotId ?? '', tree } })
            }
          />
        )}
        {dog && <GroupRow label={t('common.dog')} value={dog.name} />}
        {count !== null && <GroupRow label={t('finds.count')} value={format.number(count)} />}
        {row.inNest && <GroupRow label={t('finds.inNest')} value={t('fields.yes')} />}
        {notes !== null && <GroupRow label={t('common.notes')} value={notes} />}
      </Group>
      <Group>
        {children}
        <GroupRow
          label={t('sync.title')}
          value={t(`harvest.syncStates.${syncState}`)}
          onPress={syncState === 'sent' ? undefined : () => router.push('/sync')}
        />
      </Group>
    </>
  );
}
