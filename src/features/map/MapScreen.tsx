import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';
import { canCreate } from '@/domain/roles';
import type { Harvest } from '@/domain/rows';
import { daysWithin } from '@/domain/totals';
import { SeasonStepper, TabScreen, useSeason } from '@/features/farm-parts';
import { AddHarvestButton } from '@/features/harvest';
import { useFarm } from '@/stores/farm';
import { useDays } from '@/stores/rows';

import { FarmMap } from './FarmMap';
import { Legend } from './Legend';

const LAYERS = ['plots', 'hoses', 'harvests', 'heat'] as const;

const isLocated = (find: Harvest): find is Harvest & LatLng => find.lat !== null;

export function MapScreen() {
  const t = useT();
  const { role } = useFarm();
  const days = useDays('harvests');
  const season = useSeason(days);
  const finds = daysWithin(days, season.range).flatMap(({ rows }) => rows.filter(isLocated));
  const [layers, setLayers] = useState({ plots: true, hoses: true, harvests: true, heat: false });
  return (
    <TabScreen
      wide
      title={t('common.tabs.map')}
      actions={
        <IconButton
          icon="land-plot"
          label={t('map.allPlots')}
          onPress={() => router.push('/plots')}
        />
      }
      dock={
        <>
          <Legend count={layers.harvests ? finds.length : 0} />
          <View className="flex-row gap-2">
            {canCreate(role, 'plots') && (
              <Button
                kind="secondary"
                className="flex-1"
                label={t('plots.draw')}
                onPress={() => router.push('/plots/new')}
              />
            )}
            {canCreate(role, 'harvests') && <AddHarvestButton className="flex-1" />}
          </View>
        </>
      }
    >
      <View className="w-full max-w-page self-center">
        <SeasonStepper {...season} />
        <ChipRow>
          {LAYERS.map((layer) => (
            <Chip
              key={layer}
              role="checkbox"
              label={t(`map.layers.${layer}`)}
              selected={layers[layer]}
              onPress={() => setLayers({ ...layers, [layer]: !layers[layer] })}
            />
          ))}
        </ChipRow>
      </View>
      <FarmMap finds={finds} layers={layers} />
    </TabScreen>
  );
}
