import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toastFailure } from '@/components/Toast';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import { SEEN_LIMIT_BYTES } from '@/db/tiles';
import { Lands, StillMap, tilesToKeep } from '@/parts/map';
import { ApiError } from '@/services/api';
import { useImagery, useTileSource } from '@/stores/imagery';
import { useRows } from '@/stores/rows';

import { useKeptMap } from './useKeptMap';

function KeptMap({ keys }: { keys: readonly string[] }) {
  const t = useT();
  const format = useFormat();
  const imagery = useImagery();
  const plots = useRows('plots');
  const map = useKeptMap(keys);
  if (!map) return <Screen title={t('map.kept.title')}>{null}</Screen>;

  const { done, running, failure } = map;
  const percent = Math.floor((100 * done) / keys.length);
  const isWhole = done === keys.length;
  const size = (bytes: number) =>
    t('map.kept.megabytes', {
      size: format.number(Math.ceil(bytes / 1e5) / 10, bytes < 1e7 ? 1 : 0),
    });
  async function remove() {
    const question = { title: t('map.kept.removeTitle'), message: t('map.kept.removeMessage') };
    if (await confirm({ ...question, action: t('map.kept.remove'), destructive: true })) {
      await imagery.remove().catch(toastFailure);
    }
  }

  return (
    <Screen
      title={t('map.kept.title')}
      dock={
        running ? (
          <Button kind="secondary" label={t('map.kept.pause')} onPress={() => imagery.stop()} />
        ) : (
          !isWhole && (
            <Button
              icon="download"
              label={t(done > 0 ? 'map.kept.resume' : 'map.kept.keep')}
              onPress={() => imagery.keep(keys)}
            />
          )
        )
      }
    >
      <Page>
        <View className="gap-2">
          <Text variant="strong">
            {isWhole
              ? t('map.kept.whole')
              : done > 0 || running
                ? t('map.kept.partly', { percent })
                : t('map.kept.offer')}
          </Text>
          {(done > 0 || running) && (
            <View
              role="progressbar"
              aria-label={t('map.kept.title')}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              className="h-2 overflow-hidden rounded-chip bg-line"
            >
              <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
            </View>
          )}
          <Notice
            tone="danger"
            message={
              Boolean(failure) &&
              (failure instanceof ApiError ? failureText(t, failure) : t('map.kept.noRoom'))
            }
          />
        </View>
        <Group>
          {!isWhole && (
            <GroupRow
              label={t('map.kept.toGo')}
              value={t('map.kept.about', { size: size(map.bytesToGo) })}
            />
          )}
          {map.keptBytes > 0 && !running && (
            <GroupRow label={t('map.kept.kept')} value={size(map.keptBytes)} />
          )}
          <GroupRow
            label={t('map.kept.seen', { limit: size(SEEN_LIMIT_BYTES) })}
            value={size(map.seenBytes)}
          />
        </Group>
        <StillMap
          label={t('map.canvas')}
          fit={plots.flatMap(({ polygon }) => polygon)}
          draw={(frame) => <Lands frame={frame} kind="plot" lands={plots} />}
        />
        <Notice message={t('map.kept.givesWay')} />
        {!running && map.keptBytes + map.seenBytes > 0 && (
          <Button kind="danger" icon="trash" label={t('map.kept.remove')} onPress={remove} />
        )}
      </Page>
    </Screen>
  );
}

export function OfflineMapScreen() {
  const t = useT();
  const source = useTileSource();
  const plots = useRows('plots');
  const maxZoom = source?.maxZoom ?? 0;
  const keys = useMemo(
    () =>
      tilesToKeep(
        plots.map(({ polygon }) => polygon),
        maxZoom,
      ),
    [plots, maxZoom],
  );
  if (source?.storeAs && keys.length > 0) return <KeptMap keys={keys} />;
  const reason = !source ? 'noService' : source.storeAs ? 'noPlots' : 'forbidden';
  return (
    <Screen title={t('map.kept.title')}>
      <Page>
        <EmptyState icon="map" message={t(`map.kept.${reason}`)} />
      </Page>
    </Screen>
  );
}
