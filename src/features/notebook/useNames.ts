import { useT } from '@/core/i18n';
import { useActivityTypes } from '@/features/activities';
import { useRowsById } from '@/stores/rows';

import { HARVEST_TYPE, type Names } from './search';

export function useNames(): Names {
  const t = useT();
  const types = useActivityTypes();
  const plots = useRowsById('plots');
  const dogs = useRowsById('dogs');
  const named = [
    { id: HARVEST_TYPE, name: t('notebook.harvest') },
    ...types.values(),
    ...plots.values(),
    ...dogs.values(),
  ];
  return new Map(named.map(({ id, name }) => [id, name]));
}
