import type { LocalData } from '@/db/localData';
import type { PendingChange } from '@/db/queue';
import type { Api } from '@/services/api';

export const SIDE_BY_SIDE = 3;
/** On a slower line, requests side by side would time out where one at a time gets through. */
export const QUICK_REPLY_MS = 2000;

/** One farm's line to the server. */
export interface Link {
  local: LocalData;
  api: Api;
  farmId: string;
  /** Of the pushes that neither a later push nor a completed pull has confirmed. */
  receipts: string[];
  /** As the last pull gave it. */
  serverRelease?: number;
}

const waitingChanges = ({ local, farmId }: Link) =>
  local.queue.list().filter((change) => change.farmId === farmId && change.state === 'waiting');

export const unanswered = (link: Link): PendingChange[] =>
  waitingChanges(link).filter((change) => !link.local.queue.answerTo(change));

export const answered = (link: Link): PendingChange[] =>
  waitingChanges(link).filter((change) => link.local.queue.answerTo(change));
