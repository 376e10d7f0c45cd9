import type { Table } from '@/domain/rows';
import type { PullPage } from '@/domain/wire';
import { ApiError } from '@/services/api';

import { SIDE_BY_SIDE, type Link } from './link';

export async function fetchPage(link: Link, since: string, table?: Table): Promise<PullPage> {
  const { api, farmId, receipts, local } = link;
  const only = table ? `&table=${table}` : '';
  const query = `format=columns&since=${since}&receipt=${receipts.join()}&device=${local.deviceId}${only}`;
  const page = await api<PullPage | null>('GET', `/farms/${farmId}/changes?${query}`);
  if (typeof page?.cursor !== 'string') throw new ApiError(0, 'unreachable');
  link.serverRelease = page.release ?? 1;
  return page;
}

/** Gives the page after each page in turn, asking ahead for later ones if `asksAhead`. */
export function createPager(link: Link, asksAhead: boolean) {
  let starts: string[] = [];
  let open: Promise<PullPage>[] = [];

  return (page: PullPage): Promise<PullPage> | undefined => {
    if (!page.more) return undefined;
    if (page.reset || open.length === 0) {
      open = [];
      starts = [page.cursor, ...(asksAhead ? page.later : [])];
    }
    for (const since of starts.splice(0, SIDE_BY_SIDE - open.length)) {
      const coming = fetchPage(link, since);
      // Its failure counts when its turn comes, and that may be never.
      coming.catch(() => undefined);
      open.push(coming);
    }
    return open.shift();
  };
}
