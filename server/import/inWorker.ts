import { once } from 'node:events';
import { setImmediate as breathe } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import type { ProblemCode } from '@/domain/problems';

import type { Archive, FarmContents } from '../archive/format';
import { MB } from '../database/disk';
import { Refusal } from '../http/refusal';
import { IMPORT_WORKER } from '../paths';
import { refuseFile } from './outcomes';
import type { Upload } from './planFile';
import type { FarmFacts, Plan } from './plans/plan';

const TIME_MS = 180_000;

/** On a small machine the file is refused, before the system would end the whole server. */
const heapMegabytes = () => Math.min(Math.max((0.6 * process.availableMemory()) / MB, 256), 1536);

export type Job =
  { kind: 'plan'; upload: Upload; farm: FarmFacts } | { kind: 'archive'; contents: FarmContents };

export interface Reply {
  refusal?: { status: Refusal['status']; code: ProblemCode };
  plan?: Plan;
  pieces?: string[];
  archive?: Archive;
}

/** A thread for each job: one that runs away is ended, and takes its memory with it. */
async function inWorker(job: Job, abandoned: AbortSignal): Promise<Reply> {
  const worker = new Worker(IMPORT_WORKER.file, {
    execArgv: IMPORT_WORKER.execArgv,
    workerData: job,
    resourceLimits: { maxOldGenerationSizeMb: heapMegabytes() },
  });
  const signal = AbortSignal.any([abandoned, AbortSignal.timeout(TIME_MS)]);
  try {
    const [reply] = (await once(worker, 'message', { signal })) as [Reply];
    if (!reply.refusal) return reply;
    const { status, ...details } = reply.refusal;
    throw new Refusal(status, details.code, details);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw refuseFile({ code: 'fileTooLarge' }, 'It takes too long or too much memory.');
  } finally {
    await worker.terminate();
  }
}

export async function planInWorker(upload: Upload, farm: FarmFacts, abandoned: AbortSignal) {
  const { plan, pieces = [] } = await inWorker({ kind: 'plan', upload, farm }, abandoned);
  const lists = plan as unknown as Record<string, unknown[]>;
  for (let piece; (piece = pieces.shift());) {
    const [key, items] = JSON.parse(piece) as [string, unknown[]];
    (lists[key] ??= []).push(...items);
    await breathe();
  }
  return plan as Plan;
}

export const archiveInWorker = async (contents: FarmContents, abandoned: AbortSignal) =>
  (await inWorker({ kind: 'archive', contents }, abandoned)).archive as Archive;
