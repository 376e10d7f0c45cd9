import type { Wording } from '@/core/describe';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';

import { useFarm } from './farm';

/** For putting the open farm's rows into words. */
export function useWording(): Wording {
  const farm = useFarm();
  return {
    t: useT(),
    format: useFormat(),
    farm,
    rowOf: (table, id) => farm.view.table(table).get(id),
  };
}
