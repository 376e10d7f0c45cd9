import type { QueryClient } from '@tanstack/react-query';

import type { Api } from '@/services/api';

import { authorsQuery } from './queries';

/** Fetches a farm's names again when rows come from someone who is not among them. */
export function createAuthorLearner(api: Api, queryClient: QueryClient) {
  // A deleted account is never in the answer, so each author is asked about once.
  const asked = new Set<string>();
  return async (farmId: string, userIds: string[]): Promise<void> => {
    const query = authorsQuery(api, farmId);
    const known = new Set(queryClient.getQueryData(query.queryKey)?.map(({ userId }) => userId));
    const strangers = userIds.filter((id) => !known.has(id) && !asked.has(farmId + id));
    if (strangers.length === 0) return;
    // A request already under way may be from before they joined.
    await queryClient.cancelQueries(query);
    await queryClient.fetchQuery({ ...query, networkMode: 'always' });
    for (const id of strangers) asked.add(farmId + id);
  };
}
