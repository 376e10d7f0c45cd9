import { router } from 'expo-router';

import { EntryRow } from '@/components/EntryRow';
import { useFormat } from '@/core/format';
import type { Activity } from '@/domain/rows';
import { useFarm } from '@/stores/farm';
import { useIsUnsent, useRow } from '@/stores/rows';

import { useActivityTypes } from './useActivityTypes';

interface Props {
  activity: Activity;
  /** Shown instead of the time, where no day heading stands above the row. */
  when?: string;
}

export function ActivityRow({ activity, when }: Props) {
  const format = useFormat();
  const { timeZone } = useFarm();
  const type = useActivityTypes().get(activity.typeId);
  const plot = useRow('plots', activity.plotId);
  const values = (type?.fields ?? []).flatMap(({ key, label, unit }) => {
    const value = activity.values[key];
    if (typeof value !== 'number') return value ?? [];
    return unit ? `${format.number(value)} ${unit}` : `${label} ${format.number(value)}`;
  });
  return (
    <EntryRow
      icon={type?.icon ?? 'shapes'}
      title={type?.name ?? ''}
      aside={when ?? format.time(activity.occurredAt, timeZone)}
      chips={[...values.slice(0, 3), plot?.name]}
      notes={activity.notes}
      unsent={useIsUnsent(activity.id)}
      onPress={() => router.push({ pathname: '/activities/[id]', params: { id: activity.id } })}
    />
  );
}
