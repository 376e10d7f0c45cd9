import type { Syncer } from './syncer';

const POLL_MS = 10_000;
/** While the server tells of news itself, asking is only a safeguard. */
const WATCHED_POLL_MS = 30 * 60_000;
/** Lets the form get ready for the next find first. */
const AFTER_SAVE_MS = 400;
const FIRST_RETRY_MS = 4000;
const LAST_RETRY_MS = 120_000;

/** Decides when to sync. */
export class SyncSchedule {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private failures = 0;
  private active = true;
  private savePending = false;
  private watched = false;

  constructor(private readonly sync: Syncer) {}

  /** Syncs at once, or straight after the run in progress. */
  readonly now = (): Promise<void> =>
    (this.next ??= this.running.then(() => {
      this.next = null;
      return (this.running = this.run());
    }));

  /** While the server is failing, a run of saves must not use up a change's attempts. */
  afterSave(): void {
    if (this.failures > 0 || this.savePending) return;
    this.savePending = true;
    this.wait(AFTER_SAVE_MS);
  }

  /** The timer runs only while the app is in front. */
  setActive(active: boolean): void {
    this.active = active;
    if (active || this.savePending) void this.now();
    else clearTimeout(this.timer);
  }

  setWatched(watched: boolean): void {
    const lostWatch = this.watched && !watched;
    this.watched = watched;
    if (lostWatch && this.active && this.failures === 0 && !this.savePending) this.wait(POLL_MS);
  }

  async stop(): Promise<void> {
    this.active = false;
    clearTimeout(this.timer);
    await (this.next ?? this.running);
  }

  private async run() {
    clearTimeout(this.timer);
    this.savePending = false;
    const progress = this.sync.progress();
    if (await this.sync()) this.failures = 0;
    else this.failures = this.sync.progress() > progress ? 1 : this.failures + 1;
    if (!this.active || this.savePending) return;
    const backOff = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LAST_RETRY_MS);
    this.wait(this.failures > 0 ? backOff : this.watched ? WATCHED_POLL_MS : POLL_MS);
  }

  private wait(delayMs: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.now(), delayMs);
  }
}
