import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import type { Values } from '@/domain/rows';
import { speciesKeyOf } from '@/domain/species';
import type { HarvestTotal } from '@/domain/totals';
import { useDayLabel } from '@/parts/farm';
import type { Position } from '@/services/locationTypes';
import { useFarm } from '@/stores/farm';

import type { Find } from './find';
import type { Receipt } from './useReceipt';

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
    when,
    position,
    total: ({ count, grams }: HarvestTotal) =>
      listed(t('common.finds', { count }), format.kilograms(grams)),
    species: (species: string) => {
      const key = speciesKeyOf(species);
      return key ? t(`harvest.commonNames.${key}`) : species || t('harvest.otherSpecies');
    },
    summary: ({ occurredAt, weight, tree, notes }: Find) =>
      listed(occurredAt !== null && when(occurredAt), weight && `${weight} g`, tree, notes),
    saved: (harvest: Values<'harvests'>): Receipt => ({
      icon: 'check',
      title: t('harvest.saved', { weight: format.grams(harvest.weightG) }),
      detail:
        harvest.lat === null
          ? t('harvest.withoutPosition')
          : listed(t(`common.grades.${harvest.grade ?? 'none'}`), position(harvest)),
      warns: harvest.lat === null,
    }),
    bagged: (label: string): Receipt => ({
      icon: 'tag',
      title: t('harvest.bag', { label }),
      detail: t('harvest.bagKept'),
    }),
  };
}
