import { useQuery } from '@tanstack/react-query';

import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { mergeDays } from '@/core/notebook/days';
import { createVocabulary } from '@/core/notebook/vocabulary';
import { useActivityTypes } from '@/features/activities';
import { useFarm } from '@/stores/farm';
import { authorsQuery } from '@/stores/queries';
import { useDays, useRowsById } from '@/stores/rows';
import { useWorkspace } from '@/stores/workspace';

export const useEveryDay = () =>
  mergeDays(useDays('harvests'), useDays('digs'), useDays('activities'));

export function useVocabulary() {
  const t = useT();
  const format = useFormat();
  const { id, timeZone } = useFarm();
  const types = useActivityTypes();
  const plots = useRowsById('plots');
  const dogs = useRowsById('dogs');
  const { data: members } = useQuery(authorsQuery(useWorkspace().api, id));
  return createVocabulary({ t, format, timeZone, types, plots, dogs, members: members ?? [] });
}
