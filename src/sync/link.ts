import type { LocalData } from '@/db/localData';
import type { PendingChange } from '@/db/queue';
import type { Api } from '@/services/api';

import type { Pace } from './pace';

export const SIDE_BY_SIDE = 3;

/** One farm's line to the server. */
export interface Link {
  local: LocalData;
  api: Api;
  farmId: string;
  /** Awaited before rows are stored, so that none shows without its author's name. */
  learnAuthors?: ((farmId: string, userIds: string[]) => Promise<void>) | undefined;
  /** Of the pushes that neither a later push nor a completed pull has confirmed. */
  receipts: string[];
  /** As the last pull gave it. */
  serverRelease?: number;
  pace: { up: Pace; down: Pace };
  /** Whether the pull under way has already fetched the plots, dogs and types. */
  hasEssentials?: boolean;
}

const waitingChanges = ({ local, farmId }: Link) =>
  local.queue.list().filter((change) => change.farmId === farmId && change.state === 'waiting');

export const unanswered = (link: Link): PendingChange[] =>
  waitingChanges(link).filter((change) => !link.local.queue.answerTo(change));

export const answered = (link: Link): PendingChange[] =>
  waitingChanges(link).filter((change) => link.local.queue.answerTo(change));
