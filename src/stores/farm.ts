import { useQuery } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';

import { now } from '@/core/clock';
import { useT } from '@/core/i18n';
import type { FarmView } from '@/db/farmView';
import { dayOf, type Day } from '@/domain/calendar';
import type { Farm } from '@/domain/farm';

import { authorsQuery } from './queries';
import { useWorkspace } from './workspace';

/** The open farm, and the member who has it open. */
export interface OpenFarm extends Farm {
  userId: string;
  view: FarmView;
}

export const FarmContext = createContext<OpenFarm | null>(null);

export function useFarm(): OpenFarm {
  const farm = use(FarmContext);
  if (!farm) throw new Error('This screen belongs under app/(user)/(farm)');
  return farm;
}

function everyHalfMinute(tick: () => void) {
  const timer = setInterval(tick, 30_000);
  return () => clearInterval(timer);
}

/** Today at the farm, wherever the phone is. */
export function useToday(): Day {
  const { timeZone } = useFarm();
  return useSyncExternalStore(everyHalfMinute, () => dayOf(now(), timeZone));
}

/** Sync learns each author's name before storing their rows, so an unknown one has no account. */
export function useAuthorName(): (userId: string) => string {
  const t = useT();
  const { data: authors } = useQuery(authorsQuery(useWorkspace().api, useFarm().id));
  return (userId) => {
    if (!authors) return '…';
    const author = authors.find((candidate) => candidate.userId === userId);
    return author?.displayName ?? t('common.formerMember');
  };
}
