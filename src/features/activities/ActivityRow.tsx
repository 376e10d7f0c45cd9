import { router } from 'expo-router';

import { EntryRow } from '@/components/EntryRow';
import { useFormat } from '@/core/format';
import type { Activity } from '@/domain/rows';
import { useFarm } from '@/stores/farm';
import { useIsUnsent } from '@/stores/rows';

import { useActivityLook } from './useActivityLook';

interface Props {
  activity: Activity;
  /** Shown instead of the time, where no day heading stands above the row. */
  when?: string;
}

export function ActivityRow({ activity, when }: Props) {
  const format = useFormat();
  const { timeZone } = useFarm();
  return (
    <EntryRow
      {...useActivityLook(activity)}
      aside={when ?? format.time(activity.occurredAt, timeZone)}
      unsent={useIsUnsent([activity])}
      edited={activity.editedAt !== null}
      onPress={() => router.push({ pathname: '/activities/[id]', params: { id: activity.id } })}
    />
  );
}
