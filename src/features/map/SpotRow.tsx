import { router } from 'expo-router';
import { View } from 'react-native';

import { EntryRow } from '@/components/EntryRow';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { gramsAt, MarkIcon, markOf, type Spot } from '@/parts/map';
import { useFarm } from '@/stores/farm';

import { markLabel } from './Legend';

export function openSpot(spot: Spot): void {
  const pathname = 'weightG' in spot ? '/finds/[id]' : '/digs/[id]';
  router.push({ pathname, params: { id: spot.id } });
}

/** What was found, and when. */
export function useSpotWords() {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useFarm();
  return (spot: Spot) => {
    const condition = 'condition' in spot && spot.condition;
    const accuracyM = spot.accuracyM ?? 0;
    return {
      title: condition
        ? t(`fields.conditions.${condition}`)
        : `${format.grams(gramsAt(spot))} · ${markLabel(t, markOf(spot))}`,
      day: format.day(dayOf(spot.occurredAt, timeZone)),
      accuracy:
        accuracyM > LIMITS.warnAccuracyM
          ? t('harvest.accuracy', { metres: format.metres(accuracyM) })
          : null,
      tree: spot.tree && t('common.labelled', { label: t('fields.labels.tree'), value: spot.tree }),
    };
  };
}

interface Props {
  spot: Spot;
  /** How far away it is. */
  way?: string | undefined;
  onPress: () => void;
}

export function SpotRow({ spot, way, onPress }: Props) {
  const { title, day, accuracy, tree } = useSpotWords()(spot);
  return (
    <EntryRow
      icon={
        <View className="size-10 items-center justify-center rounded-chip border border-line bg-page">
          <MarkIcon mark={markOf(spot)} size={22} />
        </View>
      }
      title={title}
      aside={way ?? day}
      chips={[way && day, accuracy, tree]}
      onPress={onPress}
    />
  );
}
