import { useFormat } from '@/core/format';
import { harvestText } from '@/core/harvestText';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import type { Dig } from '@/domain/rows';
import { speciesKeyOf } from '@/domain/species';
import type { HarvestTotal } from '@/domain/totals';
import { useDayLabel } from '@/parts/farm';
import type { Position } from '@/services/locationTypes';
import { useFarm } from '@/stores/farm';

import type { Find } from './find';

/** Separate facts on one line. */
export const listed = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

export function useFindWords() {
  const t = useT();
  const format = useFormat();
  const dayLabel = useDayLabel();
  const { timeZone } = useFarm();

  const time = (instant: number) => format.time(instant, timeZone);
  const when = (instant: number) =>
    t('harvest.dayAndTime', {
      day: dayLabel(dayOf(instant, timeZone), 'short'),
      time: time(instant),
    });
  const position = (place: Pick<Position, 'accuracyM'> | null) => {
    if (!place) return t('harvest.noLocation');
    if (place.accuracyM === null) return t('harvest.pinned');
    return t('harvest.accuracy', { metres: format.metres(place.accuracyM) });
  };

  return {
    time,
    when,
    position,
    total: (total: HarvestTotal) => harvestText(total, t, format),
    species: (species: string) => {
      const key = speciesKeyOf(species);
      return key ? t(`harvest.commonNames.${key}`) : species || t('harvest.otherSpecies');
    },
    /** A weight as a total or a find is spoken of. */
    weight: (grams: number, isTotal: boolean | null) =>
      isTotal ? t('finds.totalOf', { weight: format.kilograms(grams) }) : format.grams(grams),
    dig: ({ condition, label }: Pick<Dig, 'condition' | 'label'>) =>
      condition
        ? t(`fields.conditions.${condition}`, { defaultValue: condition })
        : t('harvest.bag', { label: label ?? '' }).trim(),
    summary: ({ time, heldAt, weight, tree, notes }: Find) => {
      const instant = time ?? heldAt;
      return listed(instant !== null && when(instant), weight && `${weight} g`, tree, notes);
    },
  };
}
