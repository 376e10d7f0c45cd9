import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FarmContext, type OpenFarm } from '@/stores/farm';
import { farmsQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

/** XXX is the code for no currency, which is truer than a guess. */
const FORGOTTEN = { name: '', timeZone: 'UTC', currency: 'XXX' };

/** Lets its children read any of the user's farms as the open one, even one that they have lost. */
export function InFarm({ farmId, children }: { farmId: string; children: ReactNode }) {
  const { api, local, userId } = useWorkspace();
  const { data: farms } = useQuery(farmsQuery(api));
  const { data: read } = useQuery({
    queryKey: ['view', farmId],
    queryFn: () => local.readFarm(farmId),
    enabled: !local.viewOf(farmId),
    networkMode: 'always',
    structuralSharing: false,
    gcTime: 0,
    meta: { stored: false },
  });
  const view = local.viewOf(farmId) ?? read;
  if (!view) return null;
  const lost = { ...(local.farms.get(farmId) ?? FORGOTTEN), id: farmId, role: 'viewer' };
  const farm = { ...(farms?.find(({ id }) => id === farmId) ?? lost), userId, view } as OpenFarm;
  return <FarmContext value={farm}>{children}</FarmContext>;
}
