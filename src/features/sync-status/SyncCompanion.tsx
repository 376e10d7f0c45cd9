import { useQuery } from '@tanstack/react-query';
import equal from 'fast-deep-equal';
import { useEffect } from 'react';

import { dropQuestions } from '@/components/Dialog';
import { farmsQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

/** Keeps the farm list and roles fresh, and syncs when they change. */
export function SyncCompanion() {
  const { api, local, syncNow } = useWorkspace();
  const { data: farms } = useQuery(farmsQuery(api));
  useEffect(() => void syncNow(), [farms, syncNow]);

  useEffect(() => {
    const changed = (farms ?? [])
      .map(({ id, name, timeZone, currency }) => ({ key: id, name, timeZone, currency }))
      .filter((farm) => !equal(farm, local.farms.get(farm.key)));
    local.farms.put(changed).catch(() => undefined);
  }, [farms, local]);

  // A question must not stay over Sign in, and then write to the data of a user who has left.
  useEffect(() => dropQuestions, []);
  return null;
}
