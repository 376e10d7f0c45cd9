import type { Logger } from 'pino';

import type { Engine } from '../database/engine';
import type { Settings } from '../settings';
import { takeTurns } from '../turns';
import { backUpDaily, backUpNow } from './daily';
import { readRemovalLog, removalCopier } from './removalLog';
import { repeatRemovals } from './repeatRemovals';

const FIRST_CHECK_MS = 5000;
const CHECK_EVERY_MS = 10 * 60_000;

/** Looks after the backup folder while the server runs. A failure is logged, and tried again. */
export async function keepBackups(engine: Engine, { backups }: Settings, log: Logger) {
  const { folder, keep } = backups;
  const logged = await readRemovalLog(folder);
  for (const note of await repeatRemovals(engine, logged)) log.warn(note);

  const report = (what: string) => (error: Error) => {
    const { message } = error.cause instanceof Error ? error.cause : error;
    log.error({ folder, message }, what);
  };
  const copy = removalCopier(engine, folder, logged);
  const logRemovals = () => copy().catch(report('Removals could not be written to the folder'));
  const inTurn = takeTurns();

  async function check() {
    await logRemovals();
    const file = keep > 0 && (await inTurn(() => backUpDaily(engine, folder, keep)));
    if (file) log.info({ file }, 'Backed up');
  }
  const tick = () => void check().catch(report('The daily backup failed'));
  const timers = [setTimeout(tick, FIRST_CHECK_MS), setInterval(tick, CHECK_EVERY_MS)];

  return {
    logRemovals,
    backUpNow: (file: string) => inTurn(() => backUpNow(engine, folder, file)),
    stop: () => timers.forEach(clearTimeout),
  };
}
