import { useQuery } from '@tanstack/react-query';

import { draftKind } from '@/db/drafts';
import { nextLabel, stopgapSeries } from '@/domain/bagLabels';
import { openBags } from '@/domain/digs';
import { canCreate } from '@/domain/roles';
import type { Dig } from '@/domain/rows';
import { rowsOf } from '@/domain/totals';
import { useDrafts, useDraftShelf } from '@/stores/drafts';
import { useFarm } from '@/stores/farm';
import { useDays, useFarmStatus } from '@/stores/rows';
import { useWorkspace } from '@/stores/workspace';

const DAY_MS = 86_400_000;

/** How this device labels its bags, and the last label of each kind that it gave. */
interface Labelling {
  typesOwn: boolean;
  lastOwn: string | null;
  lastGiven: string | null;
}

const LABELLING = draftKind<Labelling>('bagLabels');
const UNUSED: Labelling = { typesOwn: false, lastOwn: null, lastGiven: null };

/** Oldest first. None while the farm loads, when a weighed bag's find may be still to come. */
export function useOpenBags(): Dig[] {
  const [digs, harvests] = [useDays('digs'), useDays('harvests')];
  return useFarmStatus() === 'loading' ? [] : openBags(digs, harvests);
}

/** This device's letters on this farm. Asked for ahead of need, since there is no signal at the hole. */
export function useBagSeries(): string {
  const { api, local } = useWorkspace();
  const { id, role } = useFarm();
  const { data } = useQuery({
    queryKey: ['bagSeries', id, local.deviceId],
    queryFn: () => api<{ series: string }>('POST', `/farms/${id}/bag-series/${local.deviceId}`),
    enabled: canCreate(role, 'digs'),
    staleTime: DAY_MS,
  });
  return data?.series ?? stopgapSeries(local.deviceId);
}

export function useBagLabels() {
  const farm = useFarm();
  const series = useBagSeries();
  const shelf = useDraftShelf(LABELLING);
  const labelling = useDrafts(LABELLING)[0]?.value ?? UNUSED;
  return {
    ...labelling,
    next() {
      const digs = farm.view.table('digs');
      const { lastGiven } = labelling;
      // The remembered label spares a search of every season, and outlasts digs that are dropped.
      const goesOn = lastGiven?.replace(/\d+$/, '') === series;
      const given = goesOn ? rowsOf(digs.days().slice(0, 2)) : digs.all();
      return nextLabel(series, [...given.map(({ label }) => label), lastGiven]);
    },
    remember(changes: Partial<Labelling>) {
      // The bag itself is stored already.
      shelf.put(`bag-labels-${farm.id}`, { ...labelling, ...changes }).catch(() => undefined);
    },
  };
}
