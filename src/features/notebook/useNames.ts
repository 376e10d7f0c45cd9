import { useT } from '@/core/i18n';
import { SPECIES, SPECIES_KEYS } from '@/domain/species';
import { useActivityTypes } from '@/features/activities';
import { useRowsById } from '@/stores/rows';

import { HARVEST_TYPE, type Names } from './search';

export function useNames(): Names {
  const t = useT();
  const types = useActivityTypes();
  const plots = useRowsById('plots');
  const dogs = useRowsById('dogs');
  const named = [
    { id: HARVEST_TYPE, name: t('harvest.title') },
    ...SPECIES_KEYS.map((key) => ({ id: SPECIES[key], name: t(`harvest.commonNames.${key}`) })),
    ...types.values(),
    ...plots.values(),
    ...dogs.values(),
  ];
  return new Map(named.map(({ id, name }) => [id, name]));
}
