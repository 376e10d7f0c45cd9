import type { Notebook } from '@/db/notebook';
import type { PendingChange } from '@/db/queue';
import type { Api } from '@/services/api';

/** One farm's line to the server. */
export interface Link {
  notebook: Notebook;
  api: Api;
  farmId: string;
  /** Of the pushes that neither a later push nor a completed pull has confirmed. */
  receipts: string[];
}

const waitingChanges = ({ notebook, farmId }: Link) =>
  notebook.queue.list().filter((change) => change.farmId === farmId && change.state === 'waiting');

export const unanswered = (link: Link): PendingChange[] =>
  waitingChanges(link).filter((change) => !link.notebook.queue.answerTo(change));

export const answered = (link: Link): PendingChange[] =>
  waitingChanges(link).filter((change) => link.notebook.queue.answerTo(change));
