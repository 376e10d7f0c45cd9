import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSideways } from '@/components/useSideways';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { addDays } from '@/domain/calendar';
import { distanceM, type LatLng } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import { hidesPositions } from '@/domain/secrets';
import { IncompleteNotice, useSeason } from '@/parts/farm';
import {
  clustersIn,
  Halo,
  isSpot,
  Lands,
  Lines,
  MapCanvas,
  NEARBY_M,
  nearestTo,
  Pins,
  spotsUnder,
  toScreen,
  useFarmOutline,
  useMyPosition,
  wayTo,
  type Spot,
} from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useRow, useRows } from '@/stores/rows';

import { openSpot, SpotRow, useSpotWords } from './SpotRow';
import { ALL_DAYS, useFindIndex } from './useFindIndex';

/** The list keeps its order, and the map its view, until the walker has gone this far. */
const STRIDE_M = 10;
/** How many of the nearest the map opens on. */
const FRAMED = 12;

/** The finds of earlier seasons round where the user stands, and the way to one of them. */
export function NearbyScreen() {
  const t = useT();
  const format = useFormat();
  const wordsOf = useSpotWords();
  const isSideways = useSideways();
  const plots = useRows('plots');
  const farm = useFarmOutline();
  const finds = useFindIndex({ ...ALL_DAYS, to: addDays(useSeason([]).range.from, -1) });
  const position = useMyPosition(true);
  const [chosenId, choose] = useState<string>();
  const rows = [useRow('harvests', chosenId), useRow('digs', chosenId)];
  const chosen = rows.find((row): row is Spot => row?.deletedAt === null && isSpot(row));
  const isHidden = hidesPositions(useFarm());
  const here = position.fix;
  const [origin, setOrigin] = useState<LatLng>();
  if (here && (!origin || distanceM(origin, here) > STRIDE_M)) setOrigin(here);
  const nearest = origin ? nearestTo(origin, finds) : [];
  const framed = chosen ? [chosen] : nearest.slice(0, FRAMED);
  const accuracyM = here?.accuracyM ?? 0;

  function wayText(find: Spot) {
    if (!here) return undefined;
    const { metres, wind } = wayTo(here, find);
    return metres < 1
      ? t('map.nearby.arrived')
      : t('map.nearby.way', { distance: format.metres(metres), wind: t(`map.winds.${wind}`) });
  }

  const notices = (
    <>
      <Notice message={position.problem} />
      <Notice
        tone="warning"
        message={
          accuracyM > LIMITS.warnAccuracyM &&
          t('map.where.vague', { accuracy: format.metres(accuracyM) })
        }
      />
    </>
  );
  const guide = chosen && (
    <View className="gap-2 p-4">
      {notices}
      <View className="flex-row items-center gap-3">
        {here && (
          <View style={{ transform: [{ rotate: `${wayTo(here, chosen).degrees}deg` }] }}>
            <Icon name="navigation-2" size={40} colour="danger" />
          </View>
        )}
        <View className="flex-1">
          <Text variant="large" aria-live="polite">
            {wayText(chosen)}
          </Text>
          <Text variant="secondary">
            {Object.values(wordsOf(chosen)).filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption">{t('map.nearby.northIsUp')}</Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          kind="secondary"
          className="flex-1"
          label={t('map.nearby.another')}
          onPress={() => choose(undefined)}
        />
        <Button
          kind="secondary"
          className="flex-1"
          label={t('map.nearby.open')}
          onPress={() => openSpot(chosen)}
        />
      </View>
    </View>
  );

  return (
    <Screen wide title={t('map.nearby.title')}>
      <View className={`flex-1 ${isSideways ? 'flex-row' : ''}`}>
        <MapCanvas
          fit={origin ? [origin, ...framed] : farm}
          position={position}
          onTap={(place, frame) =>
            choose(spotsUnder(clustersIn(frame, finds), toScreen(frame, place))[0]?.id ?? chosenId)
          }
          draw={(frame) => (
            <>
              <Lands frame={frame} kind="plot" lands={plots} />
              {chosen && here && <Lines frame={frame} kind="way" lines={[[here, chosen]]} />}
              <Pins clusters={clustersIn(frame, finds)} />
              {chosen && <Halo frame={frame} place={chosen} colour="danger" />}
            </>
          )}
        />
        <View
          className={
            isSideways ? 'flex-1' : `w-full max-w-page self-center ${guide ? '' : 'flex-1'}`
          }
        >
          {guide ?? (
            <FlatList
              data={nearest}
              extraData={here}
              keyExtractor={({ id }) => id}
              contentContainerClassName="gap-2 p-4"
              ListHeaderComponentClassName="gap-2"
              ListHeaderComponent={
                <>
                  {notices}
                  <IncompleteNotice />
                  <Notice message={isHidden && t('members.onlyYourPositions')} />
                  <Notice
                    message={
                      origin &&
                      !(isHidden && nearest.length === 0) &&
                      t(nearest.length > 0 ? 'map.nearby.choose' : 'map.nearby.none', {
                        distance: format.metres(NEARBY_M),
                      })
                    }
                  />
                </>
              }
              renderItem={({ item }) => (
                <SpotRow spot={item} way={wayText(item)} onPress={() => choose(item.id)} />
              )}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
