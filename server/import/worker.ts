import { parentPort, workerData } from 'node:worker_threads';

import { archiveFiles } from '../archive/writeArchive';
import { Refusal } from '../http/refusal';
import { inSlices } from '../sync/slices';
import type { Job, Reply } from './inWorker';
import { planFile } from './planFile';

// The thread in which files are read and written, so that the server's own goes on answering.

const ITEMS_A_PIECE = 500;

async function run(job: Job): Promise<Reply> {
  if (job.kind === 'archive') return { archive: await archiveFiles(job.contents) };
  const { entries, skipped, parcels, photos, ...rest } = await planFile(job.upload, job.farm);
  const lists = Object.entries({ entries, skipped, parcels });
  // As text in small pieces, since the server would stop for as long as one message takes to clone.
  const pieces = lists.flatMap(([key, list]) =>
    (list ? inSlices<unknown>(list, () => 1 / ITEMS_A_PIECE) : []).map((batch) =>
      JSON.stringify([key, batch]),
    ),
  );
  return { plan: { ...rest, entries: [], skipped: [], ...(photos && { photos }) }, pieces };
}

function refused(error: unknown): Reply {
  if (!(error instanceof Refusal)) throw error;
  return { refusal: { status: error.status, ...error.body.error } };
}

void run(workerData as Job)
  .catch(refused)
  .then((reply) => parentPort?.postMessage(reply));
