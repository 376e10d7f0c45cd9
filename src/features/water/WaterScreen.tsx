import { useLocalSearchParams } from 'expo-router';

import { EmptyState, Loading } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { IncompleteNotice } from '@/parts/farm';
import { useFarmStatus, useRow, useRows } from '@/stores/rows';

import { DryPlots } from './DryPlots';
import { PlotWater } from './PlotWater';
import { SummersAndCrops } from './SummersAndCrops';

/** Every plot's days without water, or with `?plot=` one plot's history. */
export function WaterScreen() {
  const t = useT();
  const plot = useRow('plots', useLocalSearchParams<{ plot?: string }>().plot);
  const plots = useRows('plots');
  const loading = useFarmStatus() === 'loading';
  const title = t('water.title');
  return (
    <Screen title={plot ? t('common.labelled', { label: title, value: plot.name }) : title}>
      {loading ? (
        <Loading />
      ) : !plot && plots.length === 0 ? (
        <EmptyState icon="droplets" message={t('water.noPlots')} />
      ) : (
        <Page>
          <IncompleteNotice />
          {plot ? <PlotWater plot={plot} /> : <DryPlots />}
          <SummersAndCrops plot={plot} />
        </Page>
      )}
    </Screen>
  );
}
