import type { Table } from '@/domain/rows';
import { spanOf, type PullPage } from '@/domain/wire';
import { ApiError } from '@/services/api';

import { SIDE_BY_SIDE, type Link } from './link';

export async function fetchPage(link: Link, since: string, ...tables: Table[]): Promise<PullPage> {
  const { api, farmId, receipts, local, pace } = link;
  const query = [
    `format=columns&blanks=omit&since=${since}&receipt=${receipts.join()}`,
    `device=${local.deviceId}&maxBytes=${pace.down.bytes}`,
    ...(tables.length > 0 ? [`table=${tables.join()}`] : []),
  ].join('&');
  const page = await pace.down.time(
    () => api<PullPage | null>('GET', `/farms/${farmId}/changes?${query}`),
    (reply) => reply?.more === true,
  );
  if (typeof page?.cursor !== 'string') throw new ApiError(0, 'unreachable');
  link.serverRelease = page.release ?? 1;
  return page;
}

/** Gives the page after each page in turn, asking ahead for later ones on a quick line. */
export function createPager(link: Link) {
  let starts: string[] = [];
  let open: { since: string; page: Promise<PullPage> }[] = [];
  let guessesHold = true;

  return (page: PullPage): Promise<PullPage> | undefined => {
    if (!page.more) return undefined;
    // Long rows end a page early, and the one asked for ahead would then leave a gap.
    if (open[0] && spanOf(open[0].since).position !== spanOf(page.cursor).position) {
      guessesHold = false;
      open = [];
    }
    if (page.reset || open.length === 0) {
      open = [];
      starts = [page.cursor, ...(guessesHold && link.pace.down.isQuick ? page.later : [])];
    }
    for (const since of starts.splice(0, SIDE_BY_SIDE - open.length)) {
      const isNext = open.length === 0;
      // One asked for ahead never ends the pull: a row may have moved on from a page read after it.
      const coming = fetchPage(link, since).then((reply) =>
        isNext ? reply : { ...reply, more: true },
      );
      // Its failure counts when its turn comes, and that may be never.
      coming.catch(() => undefined);
      open.push({ since, page: coming });
    }
    return open.shift()?.page;
  };
}
