import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { useT } from '@/core/i18n';
import type { DayRows } from '@/db/timeline';
import type { Day } from '@/domain/calendar';
import type { LatLng } from '@/domain/geometry';
import { canCreate } from '@/domain/roles';
import type { Harvest } from '@/domain/rows';
import { daysWithin } from '@/domain/totals';
import { SeasonStepper, TabScreen, useSeason } from '@/parts/farm';
import { AddHarvestButton } from '@/features/harvest';
import type { Camera } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useDays } from '@/stores/rows';

import { FarmMap } from './FarmMap';
import { Legend } from './Legend';

const LAYERS = ['plots', 'hoses', 'harvests', 'heat'] as const;

const isLocated = (find: Harvest): find is Harvest & LatLng => find.lat !== null;

const locatedFinds = (days: readonly DayRows<Harvest>[], from: Day, to: Day) =>
  daysWithin(days, { from, to }).flatMap(({ rows }) => rows.filter(isLocated));

export function MapScreen() {
  const t = useT();
  const { role } = useFarm();
  const days = useDays('harvests');
  const season = useSeason(days);
  const finds = locatedFinds(days, season.range.from, season.range.to);
  const [layers, setLayers] = useState({ plots: true, hoses: true, harvests: true, heat: false });
  // A grower who has found their land on the imagery should not have to find it again to draw it.
  const lookingAt = useRef<Camera>(undefined);
  return (
    <TabScreen
      wide
      title={t('common.tabs.map')}
      actions={
        <IconButton
          icon="land-plot"
          label={t('common.allPlots')}
          onPress={() => router.push('/plots')}
        />
      }
      dock={
        <>
          <Legend count={layers.harvests || layers.heat ? finds.length : 0} heat={layers.heat} />
          <View className="flex-row gap-2">
            {canCreate(role, 'plots') && (
              <Button
                kind="secondary"
                className="flex-1"
                label={t('plots.draw')}
                onPress={() =>
                  router.push({ pathname: '/plots/new', params: { ...lookingAt.current } })
                }
              />
            )}
            {canCreate(role, 'harvests') && <AddHarvestButton className="flex-1" />}
          </View>
        </>
      }
    >
      <View className="w-full max-w-page self-center pb-1">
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
      <FarmMap finds={finds} layers={layers} onMove={(camera) => (lookingAt.current = camera)} />
    </TabScreen>
  );
}
