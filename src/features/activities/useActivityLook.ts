import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Activity } from '@/domain/rows';
import { useRow } from '@/stores/rows';

import { describeValues } from '@/core/describeValues';
import { useActivityTypes } from './useActivityTypes';

/** Leaves the last of a row's four chips to the plot. */
const VALUE_CHIPS = 3;

/** How an activity reads in an `EntryRow`. */
export function useActivityLook({ typeId, plotId, values, tree, notes }: Activity) {
  const t = useT();
  const format = useFormat();
  const type = useActivityTypes().get(typeId);
  const plot = useRow('plots', plotId);
  const described = type ? describeValues(type, values, t, format) : [];
  return {
    icon: type?.icon ?? 'shapes',
    title: type?.name ?? t('activities.title'),
    chips: [
      ...described.slice(0, VALUE_CHIPS).map(({ chip }) => chip),
      [plot?.name, tree].filter(Boolean).join(' · '),
    ],
    notes,
  };
}
