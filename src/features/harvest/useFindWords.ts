import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { speciesKeyOf } from '@/domain/species';
import { useDayLabel } from '@/features/farm-parts';
import type { Position } from '@/services/locationTypes';
import { useFarm } from '@/stores/farm';

/** Phones that are allowed only approximate location report a kilometre or more. */
const APPROXIMATE_M = 1000;

export function useFindWords() {
  const t = useT();
  const format = useFormat();
  const dayLabel = useDayLabel();
  const { timeZone } = useFarm();
  return {
    when: (instant: number) =>
      `${dayLabel(dayOf(instant, timeZone), 'short')}, ${format.time(instant, timeZone)}`,
    species: (species: string) => {
      const key = speciesKeyOf(species);
      return key ? t(`harvest.commonNames.${key}`) : species;
    },
    position: (position: Position | null) => {
      if (!position) return t('harvest.noLocation');
      if (position.accuracyM === null) return t('harvest.pinned');
      const metres = format.metres(position.accuracyM);
      if (position.accuracyM >= APPROXIMATE_M) return t('harvest.approximate', { metres });
      return t(position.accuracyM > LIMITS.warnAccuracyM ? 'harvest.weakFix' : 'harvest.accuracy', {
        metres,
      });
    },
  };
}
