import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { useSideways } from '@/components/useSideways';
import { useT } from '@/core/i18n';
import { canCreate } from '@/domain/roles';
import { hidesPositions } from '@/domain/secrets';
import { AddHarvestButton } from '@/features/harvest';
import { TabScreen, useSeason } from '@/parts/farm';
import type { Camera, MapHandle } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useTileSource } from '@/stores/imagery';
import { useDays } from '@/stores/rows';

import { FarmMap, LAYERS, type Layers } from './FarmMap';
import { NO_FILTER } from './filter';
import { Legend } from './Legend';
import { MapChips } from './MapChips';
import { ALL_DAYS, useFindIndex } from './useFindIndex';

const FIRST_LAYERS: Layers = { plots: true, hoses: true, harvests: true, heat: false };

export function MapScreen() {
  const t = useT();
  const farm = useFarm();
  const { role } = farm;
  const isSideways = useSideways();
  const hasImagery = Boolean(useTileSource());
  const { season, seasons, range, choose } = useSeason([
    ...useDays('harvests'),
    ...useDays('digs'),
  ]);
  const [showsAll, setShowsAll] = useState(false);
  const [filter, setFilter] = useState(NO_FILTER);
  const [layers, setLayers] = useState(FIRST_LAYERS);
  const finds = useFindIndex(showsAll ? ALL_DAYS : range, filter);
  const map = useRef<MapHandle>(null);
  // A grower who has found their land on the imagery should not have to find it again to draw it.
  const lookingAt = useRef<Camera>(undefined);
  const shown = showsAll ? 'all' : season;

  const chips = (
    <MapChips
      season={shown}
      seasons={seasons}
      onSeason={(picked) => {
        setShowsAll(picked === 'all');
        if (picked !== 'all') choose(picked);
      }}
      filter={filter}
      onFilter={setFilter}
      onGoTo={(places) => map.current?.show(places)}
    />
  );
  const toggles = LAYERS.map((layer) => (
    <Chip
      key={layer}
      role="checkbox"
      label={t(`map.layers.${layer}`)}
      selected={layers[layer]}
      onPress={() => setLayers({ ...layers, [layer]: !layers[layer] })}
    />
  ));
  const legend = (
    <>
      <Legend finds={finds} shown={layers.harvests || layers.heat} />
      <Notice message={hidesPositions(farm) && t('members.onlyYourPositions')} />
    </>
  );
  const buttons = (
    <View className="flex-row gap-2">
      {canCreate(role, 'plots') && (
        <Button
          kind="secondary"
          className="flex-1"
          label={t('plots.draw')}
          onPress={() => router.push({ pathname: '/plots/new', params: { ...lookingAt.current } })}
        />
      )}
      {canCreate(role, 'harvests') && <AddHarvestButton className="flex-1" />}
    </View>
  );

  return (
    <TabScreen
      wide
      title={t('common.tabs.map')}
      dock={
        isSideways ? (
          <>
            {buttons}
            <View className="flex-row flex-wrap gap-x-2">
              {chips}
              {toggles}
            </View>
            {legend}
          </>
        ) : (
          <>
            {legend}
            {buttons}
          </>
        )
      }
      crowded={hasImagery}
      actions={
        <>
          {hasImagery && (
            <IconButton
              icon="download"
              label={t('map.kept.title')}
              onPress={() => router.push('/offline-map')}
            />
          )}
          <IconButton
            icon="land-plot"
            label={t('common.allPlots')}
            onPress={() => router.push('/plots')}
          />
        </>
      }
    >
      {!isSideways && (
        <View className="w-full max-w-page self-center pb-1">
          <ChipRow>{chips}</ChipRow>
          <ChipRow>{toggles}</ChipRow>
        </View>
      )}
      <FarmMap
        map={map}
        finds={finds}
        season={shown}
        layers={layers}
        onMove={(camera) => (lookingAt.current = camera)}
      />
    </TabScreen>
  );
}
