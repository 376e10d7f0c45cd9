import { LIMITS } from '@/domain/limits';
import { ApiError } from '@/services/api';

/** Long enough to outweigh a slow round trip, and short enough that a cut loses little. */
const TARGET_MS = 6000;
const QUICK_MS = 1500;
/** In bytes of JSON. The first holds a day's finds, and passes on one bar of signal. */
const FIRST_BYTES = 100_000;
const LEAST_BYTES = 12_000;

/** How much one request in one direction should carry, learnt from those before it. */
export class Pace {
  bytes = FIRST_BYTES;
  /** On a slower line, requests side by side only take each other's share. */
  isQuick = false;
  /** Counts the full requests that got through: a long transfer is getting somewhere. */
  steps = 0;

  constructor(private readonly now: () => number) {}

  /** A request that was not full took mostly its round trip, which says nothing of the line. */
  async time<Reply>(request: () => Promise<Reply>, wasFull: (reply: Reply) => boolean) {
    const [bytes, startedAt] = [this.bytes, this.now()];
    const elapsed = () => Math.max(1, this.now() - startedAt);
    try {
      const reply = await request();
      if (wasFull(reply)) {
        this.steps++;
        this.isQuick = elapsed() < QUICK_MS;
        this.resize((bytes * TARGET_MS) / elapsed());
      }
      return reply;
    } catch (error) {
      const wasCut = error instanceof ApiError && error.status === 0 && elapsed() >= QUICK_MS;
      if (wasCut) {
        this.isQuick = false;
        this.resize(Math.min(bytes / 2, FIRST_BYTES));
      }
      throw error;
    }
  }

  private resize(bytes: number) {
    this.bytes = Math.round(Math.min(Math.max(bytes, LEAST_BYTES), LIMITS.pageBytes));
  }
}
